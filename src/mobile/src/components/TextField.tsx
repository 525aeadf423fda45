import { TextInput, type TextInputProps } from 'react-native'
import { createStylesHook, usePalette } from './theme'
import { radius, spacing, textStyles } from './tokens'

export function TextField({
  isInvalid,
  style,
  ...props
}: TextInputProps & { isInvalid?: boolean }) {
  const palette = usePalette()
  const styles = useStyles()
  return (
    <TextInput
      placeholderTextColor={palette.onSurfaceVariant}
      selectionColor={palette.textSelection}
      {...props}
      style={[styles.field, isInvalid && styles.invalid, style]}
    />
  )
}

const useStyles = createStylesHook((palette) => ({
  field: {
    ...textStyles.body,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.outlineStrong,
    backgroundColor: palette.surface,
    color: palette.onSurface,
  },
  invalid: { borderColor: palette.live },
}))
