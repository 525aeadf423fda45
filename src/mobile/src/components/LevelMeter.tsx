import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedProps,
  type DerivedValue,
} from 'react-native-reanimated'
import Svg, { G, Path } from 'react-native-svg'
import { usePalette } from './theme'

const TICK_COUNT = 40
const SWEEP_RADIANS = 1.5 * Math.PI
const INNER_RADIUS = 38.5
const OUTER_RADIUS = 44.5
const ZONE_RADIUS = 48.8

/** The diameter for `children`, relative to `size`. */
export const METER_CONTENT_RATIO = 0.66
/** The ring is open at the bottom, so its height is this fraction of `size`. */
export const METER_HEIGHT_RATIO = 0.88

function formatPoint(level: number, radius: number): string {
  const angle = (level - 0.5) * SWEEP_RADIANS
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`
}

const TICK_PATHS = Array.from({ length: TICK_COUNT }, (_, index) => {
  const level = (index + 0.5) / TICK_COUNT
  return `M${formatPoint(level, INNER_RADIUS)}L${formatPoint(level, OUTER_RADIUS)}`
})

const AnimatedPath = Animated.createAnimatedComponent(Path)

/** Both are in [0, 1]. */
export interface MeterLevels {
  level: number
  peakLevel: number
}

export interface MeterProps {
  label: string
  /** A change redraws the meter without a React render. */
  levels: DerivedValue<MeterLevels>
  /** Marked on the scale. Levels above it have the warning colour. */
  targetZone: { minLevel: number; maxLevel: number }
  isMuted?: boolean
}

interface LitTicksProps extends Pick<MeterProps, 'levels'> {
  startIndex: number
  endIndex: number
  color: string
}

function LitTicks({ levels, startIndex, endIndex, color }: LitTicksProps) {
  const animatedProps = useAnimatedProps(() => {
    const { level, peakLevel } = levels.get()
    const litCount = Math.round(level * TICK_COUNT)
    const peakIndex = Math.round(peakLevel * TICK_COUNT) - 1
    const paths = TICK_PATHS.filter(
      (_, index) =>
        index >= startIndex &&
        index < endIndex &&
        (index < litCount || index === peakIndex)
    )
    return { d: `M0 0${paths.join('')}` }
  })
  return (
    <AnimatedPath
      testID="meter-ticks"
      animatedProps={animatedProps}
      stroke={color}
    />
  )
}

/** A ring of ticks of width `size`, around `children`. */
export function LevelMeter({
  label,
  levels,
  targetZone: { minLevel, maxLevel },
  isMuted,
  size,
  children,
}: MeterProps & { size: number; children: ReactNode }) {
  const palette = usePalette()
  const normalColor = isMuted ? palette.outlineStrong : palette.meterNormal
  const highColor = isMuted ? palette.outlineStrong : palette.meterHigh
  const firstHighIndex = Math.round(maxLevel * TICK_COUNT)
  const zonePath = `M${formatPoint(minLevel, ZONE_RADIUS)}A${ZONE_RADIUS} ${ZONE_RADIUS} 0 0 1 ${formatPoint(maxLevel, ZONE_RADIUS)}`
  const height = size * METER_HEIGHT_RATIO
  return (
    <View
      style={[styles.meter, { width: size, height, paddingTop: size - height }]}
    >
      <View
        accessible
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
      >
        <Svg
          width={size}
          height={height}
          viewBox={`-50 -50 100 ${100 * METER_HEIGHT_RATIO}`}
        >
          <G strokeWidth={2.3} strokeLinecap="round" fill="none">
            <Path d={zonePath} stroke={normalColor} strokeWidth={1} />
            <Path d={TICK_PATHS.join('')} stroke={palette.outline} />
            <LitTicks
              levels={levels}
              startIndex={0}
              endIndex={firstHighIndex}
              color={normalColor}
            />
            <LitTicks
              levels={levels}
              startIndex={firstHighIndex}
              endIndex={TICK_COUNT}
              color={highColor}
            />
          </G>
        </Svg>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
})
