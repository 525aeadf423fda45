import { StyleSheet, Text, type TextProps } from 'react-native'
import { palette, textStyles, type ColorName } from './tokens'

const MAX_FONT_SCALE = 2

interface TypographyProps extends TextProps {
  variant?: keyof typeof textStyles
  color?: ColorName
  isCentered?: boolean
}

export function Typography({
  variant = 'body',
  color = variant === 'caption' ? 'onSurfaceVariant' : 'onSurface',
  isCentered,
  style,
  ...props
}: TypographyProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles.text,
        textStyles[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
})
