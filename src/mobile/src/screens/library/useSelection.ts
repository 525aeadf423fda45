import { useCallback, useMemo, useState } from 'react'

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

  const isSelected = ({ id }: Item) => selectedIds?.has(id) ?? false
  const toggleItem = useCallback(({ id }: Item) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds)
      if (!ids.delete(id)) ids.add(id)
      return ids
    })
  }, [])

  return {
    isActive: selectedIds !== null,
    selectedItems,
    isSelected,
    getRowProps: (item: Item) => ({
      item,
      isSelected: isSelected(item),
      onToggle: toggleItem,
    }),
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
