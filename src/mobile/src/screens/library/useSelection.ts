import { useMemo, useState } from 'react'

/** The select mode of a list. It ends by itself when `items` becomes empty. */
export function useSelection<Item extends { id: string }>(items: Item[]) {
  /** In the order of selection. Null outside select mode. */
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null)
  if (selectedIds && items.length === 0) setSelectedIds(null)

  const selectedItems = useMemo(() => {
    if (!selectedIds) return []
    const itemsById = new Map(items.map((item) => [item.id, item]))
    return [...selectedIds].flatMap((id) => itemsById.get(id) ?? [])
  }, [items, selectedIds])

  return {
    isActive: selectedIds !== null,
    selectedItems,
    isSelected: ({ id }: Item) => selectedIds?.has(id) ?? false,
    toggleItem({ id }: Item) {
      const ids = new Set(selectedIds)
      if (!ids.delete(id)) ids.add(id)
      setSelectedIds(ids)
    },
    selectItems: (addedItems: Item[]) =>
      setSelectedIds(
        new Set([...(selectedIds ?? []), ...addedItems.map(({ id }) => id)])
      ),
    selectNone: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
  }
}

export type Selection<Item extends { id: string }> = ReturnType<
  typeof useSelection<Item>
>

/** Returns the props that make a `ListRow` the checkbox of `item`. */
export function getCheckboxProps<Item extends { id: string }>(
  selection: Selection<Item>,
  item: Item
) {
  const isSelected = selection.isSelected(item)
  return {
    role: 'checkbox',
    'aria-checked': isSelected,
    icon: isSelected ? 'check' : 'circle',
    isHighlighted: isSelected,
    onPress: () => selection.toggleItem(item),
  } as const
}
