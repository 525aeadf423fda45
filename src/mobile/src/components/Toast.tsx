import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { Row } from './Layout'
import { createStylesHook } from './theme'
import { radius, spacing } from './tokens'
import { Typography } from './Typography'

const BASE_DURATION_MS = 2500
const DURATION_PER_CHARACTER_MS = 50

interface ToastProps {
  message: string
  onDismiss(message: string): void
}

export function Toast({ message, onDismiss }: ToastProps) {
  const styles = useStyles()
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message)
    const timeoutId = setTimeout(
      () => onDismiss(message),
      BASE_DURATION_MS + DURATION_PER_CHARACTER_MS * message.length
    )
    return () => clearTimeout(timeoutId)
  }, [message, onDismiss])

  return (
    <Row role="status" style={styles.toast}>
      <Typography variant="labelSmall" color="onInverseSurface" isCentered>
        {message}
      </Typography>
    </Row>
  )
}

const useStyles = createStylesHook((palette) => ({
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: palette.inverseSurface,
  },
}))
