import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedProps,
  type DerivedValue,
} from 'react-native-reanimated'
import Svg, { G, Path } from 'react-native-svg'
import { usePalette } from './theme'

const TICK_COUNT = 37
/** Ticks from this index on are above −12 dBFS. */
const FIRST_HIGH_TICK_INDEX = 30
const SWEEP_RADIANS = 1.5 * Math.PI
const INNER_RADIUS = 41
const OUTER_RADIUS = 48

const TICK_PATHS = Array.from({ length: TICK_COUNT }, (_, index) => {
  const angle = (index / (TICK_COUNT - 1) - 0.5) * SWEEP_RADIANS
  const formatPoint = (radius: number) =>
    `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`
  return `M${formatPoint(INNER_RADIUS)}L${formatPoint(OUTER_RADIUS)}`
})

const AnimatedPath = Animated.createAnimatedComponent(Path)

export interface MeterLevels {
  level: number
  peakLevel: number
}

function LitTicks({
  levels,
  isHigh,
}: {
  levels: DerivedValue<MeterLevels>
  isHigh: boolean
}) {
  const palette = usePalette()
  const animatedProps = useAnimatedProps(() => {
    const { level, peakLevel } = levels.get()
    const litCount = Math.round(level * TICK_COUNT)
    const peakIndex = Math.round(peakLevel * TICK_COUNT) - 1
    const paths = TICK_PATHS.filter(
      (_, index) =>
        index >= FIRST_HIGH_TICK_INDEX === isHigh &&
        (index < litCount || index === peakIndex)
    )
    return { d: `M0 0${paths.join('')}` }
  })
  return (
    <AnimatedPath
      testID="meter-ticks"
      animatedProps={animatedProps}
      stroke={isHigh ? palette.meterHigh : palette.meterNormal}
    />
  )
}

interface LevelMeterProps {
  label: string
  size: number
  /** Both levels are in [0, 1]. A change redraws the ticks without a React render. */
  levels: DerivedValue<MeterLevels>
  /** Centred inside the ring. */
  children: ReactNode
}

export function LevelMeter({ label, size, levels, children }: LevelMeterProps) {
  const palette = usePalette()
  return (
    <View style={[styles.meter, { width: size, height: size }]}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <G strokeWidth={2.6} strokeLinecap="round" fill="none">
            <Path d={TICK_PATHS.join('')} stroke={palette.outline} />
            <LitTicks levels={levels} isHigh={false} />
            <LitTicks levels={levels} isHigh />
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
