import {
  Lucide,
  type LucideIconName,
} from '@react-native-vector-icons/lucide/static'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { usePalette } from './theme'
import { radius, type ColorName } from './tokens'

export type IconName = LucideIconName

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

export function Icon({ name, size = 22, color = 'onSurface' }: IconProps) {
  const palette = usePalette()
  return <Lucide aria-hidden name={name} size={size} color={palette[color]} />
}

/** An icon on a filled circle of diameter `size`. */
export function IconBadge({
  name,
  size = 40,
  color = 'accent',
  backgroundColor = 'accentContainer',
  style,
}: IconProps & { backgroundColor?: ColorName; style?: StyleProp<ViewStyle> }) {
  const palette = usePalette()
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          backgroundColor: palette[backgroundColor],
        },
        style,
      ]}
    >
      <Icon name={name} size={Math.max(12, size / 2)} color={color} />
    </View>
  )
}

/** Marks a paid control, at `inset` from the top right corner of its parent. */
export function LockBadge({ inset }: { inset: number }) {
  return (
    <IconBadge
      name="lock"
      size={20}
      color="onInverseSurface"
      backgroundColor="inverseSurface"
      style={[styles.lockBadge, { top: inset, right: inset }]}
    />
  )
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  lockBadge: { position: 'absolute', pointerEvents: 'none' },
})
