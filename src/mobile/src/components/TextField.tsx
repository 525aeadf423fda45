import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { palette, radius, spacing, textStyles } from './tokens'

export function TextField({
  isInvalid,
  style,
  ...props
}: TextInputProps & { isInvalid?: boolean }) {
  return (
    <TextInput
      placeholderTextColor={palette.onSurfaceVariant}
      selectionColor={palette.accentMuted}
      {...props}
      style={[styles.field, isInvalid && styles.invalid, style]}
    />
  )
}

const styles = StyleSheet.create({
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
})
