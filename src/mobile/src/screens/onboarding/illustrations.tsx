import type { EffectId } from '@belter/dsp'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { EffectPortrait } from '@/components/EffectPortrait'
import { IconBadge } from '@/components/Icon'
import { Column, Row } from '@/components/Layout'
import { LevelMeter, METER_CONTENT_RATIO } from '@/components/LevelMeter'
import { usePalette } from '@/components/theme'
import { radius } from '@/components/tokens'
import { TARGET_ZONE } from '@/features/meter/levelAdvice'

/** Each illustration fits a square of this side. */
interface IllustrationProps {
  size: number
}

export function MicIllustration({ size }: IllustrationProps) {
  const level = useSharedValue(0)
  const levels = useDerivedValue(() => ({ level: level.get(), peakLevel: 0 }))
  useEffect(() => level.set(withTiming(0.72, { duration: 700 })), [level])
  return (
    <LevelMeter label="" size={size} levels={levels} targetZone={TARGET_ZONE}>
      <IconBadge
        name="mic"
        size={size * METER_CONTENT_RATIO}
        color="onFill"
        backgroundColor="accentFill"
      />
    </LevelMeter>
  )
}

const BAR_HEIGHT_RATIOS = [0.1, 0.26, 0.16, 0.4]

export function KaraokeIllustration({ size }: IllustrationProps) {
  const backgroundColor = usePalette().accent
  const bars = BAR_HEIGHT_RATIOS.map((ratio) => (
    <View
      key={ratio}
      style={[
        styles.bar,
        { width: size / 40, height: size * ratio, backgroundColor },
      ]}
    />
  ))
  return (
    <Row style={{ gap: size / 36 }}>
      {bars}
      <IconBadge
        name="music"
        size={size * 0.58}
        color="onFill"
        backgroundColor="accentFill"
      />
      {[...bars].reverse()}
    </Row>
  )
}

const PORTRAIT_ROWS: EffectId[][] = [
  ['chipmunk', 'auto-tune'],
  ['robot', 'monster', 'girl'],
  ['megaphone', 'underwater'],
]

export function VoicesIllustration({ size }: IllustrationProps) {
  return (
    <Column style={styles.portraits}>
      {PORTRAIT_ROWS.map((effectIds, index) => (
        <Row key={index} style={{ gap: size * 0.045 }}>
          {effectIds.map((effectId) => (
            <EffectPortrait
              key={effectId}
              effectId={effectId}
              size={size * 0.3}
            />
          ))}
        </Row>
      ))}
    </Column>
  )
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.full },
  portraits: { alignItems: 'center' },
})
