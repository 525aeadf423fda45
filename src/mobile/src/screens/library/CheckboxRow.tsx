import { ListRow, type ListRowProps } from '@/components/ListRow'

export interface SelectableProps<Item> {
  item: Item
  isSelected: boolean
  onToggle(item: Item): void
}

export function CheckboxRow<Item>({
  item,
  isSelected,
  onToggle,
  ...props
}: SelectableProps<Item> & ListRowProps) {
  return (
    <ListRow
      {...props}
      role="checkbox"
      aria-checked={isSelected}
      icon={isSelected ? 'check' : 'circle'}
      isHighlighted={isSelected}
      onPress={() => onToggle(item)}
    />
  )
}
