import type { EffectId } from '@belter/dsp'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { IconBadge, type IconName } from '@/components/Icon'
import { palette } from '@/components/tokens'

const EFFECT_ICONS: Record<EffectId, IconName> = {
  echo: 'repeat',
  reverb: 'church',
  monster: 'skull',
  underwater: 'droplets',
  'baby-voice': 'baby',
  'auto-tune': 'music',
  robot: 'bot',
  chipmunk: 'squirrel',
  deep: 'arrow-down-to-line',
  girl: 'venus',
  megaphone: 'megaphone',
  telephone: 'phone',
  'old-radio': 'radio',
  '8-bit-retro': 'gamepad-2',
  'fighter-pilot': 'plane',
}

const SIZE = 46
const CENTER = SIZE / 2
const RING_RADIUS = CENTER - 1
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS

interface EffectIconProps {
  effectId: EffectId
  intensity: number
  isSelected: boolean
}

/** The selected effect's icon is filled, inside a ring that shows its intensity. */
export function EffectIcon({
  effectId,
  intensity,
  isSelected,
}: EffectIconProps) {
  return (
    <View aria-hidden style={styles.container}>
      {isSelected && (
        <Svg width={SIZE} height={SIZE} style={styles.ring}>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={RING_RADIUS}
            fill="none"
            stroke={palette.accent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * intensity) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        </Svg>
      )}
      <IconBadge
        name={EFFECT_ICONS[effectId]}
        size={38}
        color={isSelected ? 'onAccent' : 'accent'}
        backgroundColor={isSelected ? 'accent' : 'accentContainer'}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute' },
})
