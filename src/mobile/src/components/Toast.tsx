import { Column, Row } from './Layout'
import { createStylesHook } from './theme'
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens'
import { TouchTarget } from './TouchTarget'
import { LimitedTextScale, Typography } from './Typography'

interface ToastProps {
  messages: string[]
  /** The messages share this number of lines. */
  maxLineCount: number
  action?: { label: string; onPress(): unknown }
}

export function Toast({ messages, maxLineCount, action }: ToastProps) {
  const styles = useStyles()
  return (
    <LimitedTextScale>
      <Row role="status" style={styles.toast}>
        <Column isFlexible style={styles.messages}>
          {messages.map((message) => (
            <Typography
              key={message}
              variant="labelSmall"
              color="onInverseSurface"
              numberOfLines={Math.floor(maxLineCount / messages.length)}
              isCentered={!action}
            >
              {message}
            </Typography>
          ))}
        </Column>
        {action && (
          <TouchTarget onPress={action.onPress} style={styles.action}>
            <Typography variant="label" color="inverseAccent">
              {action.label}
            </Typography>
          </TouchTarget>
        )}
      </Row>
    </LimitedTextScale>
  )
}

const useStyles = createStylesHook((palette) => ({
  toast: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.control,
    backgroundColor: palette.inverseSurface,
  },
  messages: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  action: { justifyContent: 'center', paddingHorizontal: spacing.md },
}))
