import {
  Lucide,
  type LucideIconName,
} from '@react-native-vector-icons/lucide/static'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { palette, radius, type ColorName } from './tokens'

export type IconName = LucideIconName

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

export function Icon({ name, size = 22, color = 'onSurface' }: IconProps) {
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
      color="onDark"
      backgroundColor="darkBackground"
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
