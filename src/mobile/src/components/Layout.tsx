import { StyleSheet, View, type ViewProps } from 'react-native'
import { useCardStyles } from './theme'
import { spacing } from './tokens'

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing
  /** Takes the free space of its parent. */
  isFlexible?: boolean
}

export function Column({ gap, isFlexible, style, ...props }: LayoutProps) {
  return (
    <View
      {...props}
      style={[
        gap && { gap: spacing[gap] },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  )
}

export function Row({ style, ...props }: LayoutProps) {
  return <Column {...props} style={[styles.row, style]} />
}

/** Centred buttons that wrap when large text makes them too wide. */
export function ButtonRow({ style, ...props }: LayoutProps) {
  return <Row gap="sm" {...props} style={[styles.buttonRow, style]} />
}

export function Card({ style, ...props }: LayoutProps) {
  const cardStyles = useCardStyles()
  return <Column {...props} style={[cardStyles.card, styles.card, style]} />
}

const styles = StyleSheet.create({
  buttonRow: { flexWrap: 'wrap', justifyContent: 'center' },
  card: { padding: spacing.md },
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
})
