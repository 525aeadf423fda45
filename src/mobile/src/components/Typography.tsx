import { createContext, use } from 'react'
import {
  StyleSheet,
  Text,
  View,
  type TextProps,
  type ViewProps,
} from 'react-native'
import { usePalette } from './theme'
import { textStyles, type ColorName } from './tokens'

/** Upper limit of the system's text scale. */
const MaxFontScaleContext = createContext(2)

/** For headers and docked bars. Like the systems' own bars, they scale less than the content. */
export function LimitedTextScale(props: ViewProps) {
  return (
    <MaxFontScaleContext value={1.3}>
      <View testID="limited-text-scale" {...props} />
    </MaxFontScaleContext>
  )
}

export interface TypographyProps extends TextProps {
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
  const palette = usePalette()
  return (
    <Text
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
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
