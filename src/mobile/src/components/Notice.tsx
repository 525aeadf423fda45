import { StyleSheet } from 'react-native'
import { Icon } from './Icon'
import { Row } from './Layout'
import { usePalette } from './theme'
import { radius, spacing } from './tokens'
import { Typography } from './Typography'

export function Notice({
  message,
  isWarning,
  isNarrow,
}: {
  message: string
  isWarning?: boolean
  /** Omits the icon, to leave the width to the text. */
  isNarrow?: boolean
}) {
  const palette = usePalette()
  const color = isWarning ? 'warning' : 'accent'
  const backgroundColor =
    palette[isWarning ? 'warningContainer' : 'accentContainer']
  return (
    <Row
      gap="sm"
      aria-live="polite"
      style={[styles.notice, { backgroundColor }]}
    >
      {!isNarrow && (
        <Icon
          name={isWarning ? 'triangle-alert' : 'info'}
          size={18}
          color={color}
        />
      )}
      <Typography variant="labelSmall" color={color} isCentered={isNarrow}>
        {message}
      </Typography>
    </Row>
  )
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
})
