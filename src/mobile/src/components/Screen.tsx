import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Column } from './Layout'
import { usePalette } from './theme'
import { spacing } from './tokens'

interface ScreenProps {
  children: ReactNode
  /** A sheet or dialog. While it is shown, the content is hidden from screen readers. */
  overlay?: ReactNode
  /** A bar docked below the content. It stays in position when a toast appears. */
  footer?: ReactNode
}

export function Screen({ children, overlay, footer }: ScreenProps) {
  const palette = usePalette()
  return (
    <Column isFlexible style={{ backgroundColor: palette.background }}>
      <Column isFlexible collapsable={false} aria-hidden={Boolean(overlay)}>
        <SafeAreaView style={styles.safeArea}>
          {children}
          {footer}
        </SafeAreaView>
      </Column>
      {overlay}
    </Column>
  )
}

export function ScrollContent({
  contentContainerStyle,
  ...props
}: ScrollViewProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
    />
  )
}

const styles = StyleSheet.create({
  safeArea: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
})
