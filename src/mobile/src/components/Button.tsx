import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { usePalette } from './theme'
import { radius, spacing, type ColorName } from './tokens'
import { TouchTarget, type TouchTargetProps } from './TouchTarget'
import { Typography } from './Typography'

const VARIANT_COLORS = {
  filled: ['accentFill', 'onFill'],
  tonal: ['accentContainer', 'accent'],
  text: ['transparent', 'accent'],
  destructive: ['liveContainer', 'live'],
} satisfies Record<string, [background: ColorName, content: ColorName]>

interface ButtonProps extends TouchTargetProps {
  label: string
  icon?: IconName
  variant?: keyof typeof VARIANT_COLORS
  isCompact?: boolean
  isBusy?: boolean
}

export function Button({
  label,
  icon,
  variant = 'filled',
  isCompact,
  isBusy,
  style,
  ...props
}: ButtonProps) {
  const palette = usePalette()
  const [backgroundColor, color] = VARIANT_COLORS[variant]
  return (
    <TouchTarget
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        style,
      ]}
    >
      <View
        style={[
          isCompact ? styles.compactShape : styles.regularShape,
          { backgroundColor: palette[backgroundColor] },
        ]}
      />
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <Typography
        variant={isCompact ? 'labelSmall' : 'label'}
        color={color}
        isCentered
      >
        {label}
      </Typography>
    </TouchTarget>
  )
}

export function IconButton({
  icon,
  label,
  color,
  style,
  ...props
}: TouchTargetProps & { icon: IconName; label: string; color?: ColorName }) {
  return (
    <TouchTarget aria-label={label} {...props} style={[styles.button, style]}>
      <Icon name={icon} color={color} />
    </TouchTarget>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  regular: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  regularShape: { position: 'absolute', inset: 0, borderRadius: radius.card },
  compact: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  compactShape: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: radius.sheet,
  },
})
