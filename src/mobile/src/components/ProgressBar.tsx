import { StyleSheet, View } from 'react-native'
import { palette, radius, spacing } from './tokens'

export function ProgressBar({
  label,
  percent,
}: {
  label: string
  percent: number
}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: palette.outline,
  },
  fill: { flex: 1, borderRadius: radius.full, backgroundColor: palette.accent },
})
