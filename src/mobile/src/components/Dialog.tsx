import type { ReactNode } from 'react'
import { KeyboardAvoidingView } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Column } from './Layout'
import { ScrollContent } from './Screen'
import { createStylesHook } from './theme'
import { radius, spacing } from './tokens'
import { Typography } from './Typography'
import { useHardwareBack } from './useHardwareBack'

interface DialogProps {
  title: string
  /** Called for the system's Back and escape actions. A tap outside does nothing. */
  onCancel(): void
  children: ReactNode
  actions: ReactNode
}

export function Dialog({ title, onCancel, children, actions }: DialogProps) {
  const styles = useStyles()
  useHardwareBack(onCancel)
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onCancel}
      style={styles.scrim}
    >
      <SafeAreaView style={styles.safeArea}>
        <ScrollContent contentContainerStyle={styles.scrollContent}>
          <Column gap="md" style={styles.dialog}>
            <Typography role="heading" variant="title">
              {title}
            </Typography>
            {children}
            <Column gap="xs" style={styles.actions}>
              {actions}
            </Column>
          </Column>
        </ScrollContent>
      </SafeAreaView>
    </KeyboardAvoidingView>
  )
}

const useStyles = createStylesHook((palette) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  safeArea: { flex: 1 },
  scrollContent: { justifyContent: 'center', paddingTop: spacing.lg },
  dialog: {
    padding: spacing.xl,
    paddingBottom: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  actions: { marginTop: spacing.sm },
}))
