import { useTranslation } from 'react-i18next'
import { Icon, type IconName } from '@/components/Icon'
import { Row } from '@/components/Layout'
import { createStylesHook } from '@/components/theme'
import { spacing, type ColorName } from '@/components/tokens'
import { TouchTarget } from '@/components/TouchTarget'
import { LimitedTextScale, Typography } from '@/components/Typography'
import type { Selection } from './useSelection'

export interface SelectionAction {
  icon: IconName
  label: string
  color?: ColorName
  onPress(): unknown
}

function ActionButton({
  icon,
  label,
  color = 'accent',
  ...props
}: SelectionAction & { disabled: boolean }) {
  const styles = useStyles()
  return (
    <TouchTarget {...props} aria-label={label} style={styles.action}>
      <Icon name={icon} color={color} />
      <Typography variant="labelSmall" color={color} isCentered>
        {label}
      </Typography>
    </TouchTarget>
  )
}

interface SelectionBarProps<Item extends { id: string }> {
  selection: Selection<Item>
  /** What "Select all" selects: the items that match the search. */
  listedItems: Item[]
  actions: SelectionAction[]
  /** Resolves to whether the user confirmed. */
  onDelete(items: Item[]): Promise<boolean>
}

export function SelectionBar<Item extends { id: string }>({
  selection,
  listedItems,
  actions,
  onDelete,
}: SelectionBarProps<Item>) {
  const { t } = useTranslation()
  const styles = useStyles()
  const selectAllAction = useSelectAllAction(selection, listedItems)
  const deleteAction: SelectionAction = {
    icon: 'trash-2',
    label: t('common.delete'),
    color: 'live',
    async onPress() {
      if (await onDelete(selection.selectedItems)) selection.endSelection()
    },
  }
  return (
    <LimitedTextScale>
      <Row style={styles.bar}>
        <ActionButton icon="list-checks" {...selectAllAction} />
        {[...actions, deleteAction].map((action) => (
          <ActionButton
            key={action.label}
            {...action}
            disabled={selection.selectedItems.length === 0}
          />
        ))}
      </Row>
    </LimitedTextScale>
  )
}

export function useSelectAllAction<Item extends { id: string }>(
  selection: Selection<Item>,
  listedItems: Item[]
) {
  const { t } = useTranslation()
  const disabled = listedItems.length === 0
  const isComplete = !disabled && listedItems.every(selection.isSelected)
  return {
    disabled,
    label: t(isComplete ? 'selection.selectNone' : 'selection.selectAll'),
    onPress: () =>
      isComplete ? selection.selectNone() : selection.selectItems(listedItems),
  }
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    alignItems: 'stretch',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
}))
