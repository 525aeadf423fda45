import type { ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet } from 'react-native'
import { Column } from './Layout'
import { ModalLayer } from './ModalLayer'
import { ScrollContent } from './Screen'
import { createStylesHook } from './theme'
import { radius, spacing } from './tokens'
import { Typography } from './Typography'

interface DialogProps {
  title: string
  /** Called for the system's Back and escape actions. A tap outside does nothing. */
  onCancel(): void
  children: ReactNode
  actions: ReactNode
}

export function Dialog({ title, onCancel, children, actions }: DialogProps) {
  const styles = useStyles()
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <Column isFlexible>
        <ModalLayer
          role="alertdialog"
          label={title}
          onEscape={onCancel}
          panelStyle={styles.dialog}
          isCentered
        >
          <ScrollContent contentContainerStyle={styles.content}>
            <Typography role="heading" variant="title">
              {title}
            </Typography>
            {children}
            <Column gap="sm" style={styles.actions}>
              {actions}
            </Column>
          </ScrollContent>
        </ModalLayer>
      </Column>
    </KeyboardAvoidingView>
  )
}

const useStyles = createStylesHook((palette) => ({
  dialog: {
    marginHorizontal: spacing.lg,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  actions: { marginTop: spacing.sm },
}))
