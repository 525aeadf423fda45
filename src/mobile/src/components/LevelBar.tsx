import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import type { MeterProps } from './LevelMeter'
import { createStylesHook, usePalette } from './theme'
import { radius, spacing } from './tokens'

/** The horizontal form of `LevelMeter`. */
export function LevelBar({
  label,
  levels,
  targetZone: { minLevel, maxLevel },
  isMuted,
}: MeterProps) {
  const styles = useStyles()
  const { meterNormal, meterHigh, outlineStrong } = usePalette()
  const fillStyle = useAnimatedStyle(() => {
    const { level } = levels.get()
    const color = level > maxLevel ? meterHigh : meterNormal
    return {
      transform: [{ scaleX: level }],
      backgroundColor: isMuted ? outlineStrong : color,
    }
  })
  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      <View
        style={[
          styles.zone,
          {
            left: `${100 * minLevel}%`,
            width: `${100 * (maxLevel - minLevel)}%`,
            backgroundColor: isMuted ? outlineStrong : meterNormal,
          },
        ]}
      />
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  bar: { flexGrow: 1, minWidth: spacing.xxl },
  zone: { position: 'absolute', top: -5, height: 2, borderRadius: radius.full },
  track: {
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: palette.outline,
  },
  fill: { flex: 1, transformOrigin: 'left' },
}))
