import type { EffectId } from '@belter/dsp'
import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G } from 'react-native-svg'
import { EFFECT_ARTWORK } from './effectArtwork'
import { LockBadge } from './Icon'
import { createStylesHook } from './theme'
import { radius, spacing } from './tokens'

interface EffectPortraitProps {
  effectId: EffectId
  /** Diameter. The selection ring and the lock badge extend 4 pt beyond it. */
  size: number
  isSelected?: boolean
  isLocked?: boolean
}

/** Decorative: the control around it carries the label and the state. */
export const EffectPortrait = memo(function EffectPortrait({
  effectId,
  size,
  isSelected,
  isLocked,
}: EffectPortraitProps) {
  const styles = useStyles()
  const { backgroundColor, shapes } = EFFECT_ARTWORK[effectId]
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Circle cx={32} cy={32} r={32} fill={backgroundColor} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {shapes}
        </G>
      </Svg>
      {isSelected && <View style={styles.ring} />}
      {isLocked && <LockBadge inset={-spacing.xs} />}
    </View>
  )
})

const useStyles = createStylesHook((palette) => ({
  ring: {
    position: 'absolute',
    inset: -spacing.xs,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: palette.accent,
  },
}))
