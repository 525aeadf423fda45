import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, IconBadge, type IconName } from './Icon'
import { Column, Row } from './Layout'
import { useCardStyles } from './theme'
import { spacing } from './tokens'
import { TouchTarget, type TouchTargetProps } from './TouchTarget'
import { Typography } from './Typography'

export interface ListRowProps extends TouchTargetProps {
  title: string
  subtitle?: string
  /** Follows the title, on the next line if there is no room. */
  value?: string
  icon?: IconName
  isHighlighted?: boolean
  /** Limits user-supplied text, which can be of any length. */
  maxLineCount?: number
  /** Shown at the end of the row, inside its touch target. */
  trailing?: ReactNode
  /** Controls of their own, beside the row's touch target. */
  actions?: ReactNode
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  isHighlighted,
  maxLineCount,
  trailing,
  actions,
  style,
  ...props
}: ListRowProps) {
  const cardStyles = useCardStyles()
  const content = (
    <>
      {icon && (
        <IconBadge
          name={icon}
          color={isHighlighted ? 'onFill' : 'accent'}
          backgroundColor={isHighlighted ? 'accentFill' : 'accentContainer'}
        />
      )}
      <Column isFlexible>
        <Row style={styles.titleRow}>
          <Typography variant="label" numberOfLines={maxLineCount}>
            {title}
          </Typography>
          {value && <Typography variant="label">{value}</Typography>}
        </Row>
        {subtitle ? (
          <Typography variant="caption" numberOfLines={maxLineCount}>
            {subtitle}
          </Typography>
        ) : null}
      </Column>
      {trailing}
    </>
  )
  return (
    <Row style={[cardStyles.card, isHighlighted && cardStyles.selected, style]}>
      {props.onPress ? (
        <TouchTarget {...props} style={styles.content}>
          {content}
        </TouchTarget>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </Row>
  )
}

/** A row that leads to another screen. */
export function LinkRow(props: ListRowProps) {
  return (
    <ListRow
      {...props}
      trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
    />
  )
}

const styles = StyleSheet.create({
  titleRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
})
