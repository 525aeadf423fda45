import { View } from 'react-native'
import { createStylesHook } from './theme'
import { radius, spacing } from './tokens'

export function ProgressBar({
  label,
  percent,
}: {
  label: string
  percent: number
}) {
  const styles = useStyles()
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

const useStyles = createStylesHook((palette) => ({
  track: {
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: palette.outline,
  },
  fill: { flex: 1, borderRadius: radius.full, backgroundColor: palette.accent },
}))
