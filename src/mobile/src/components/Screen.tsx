import { use, type ReactNode } from 'react'
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { InertView } from './InertView'
import { Column } from './Layout'
import { ScreenSlotsContext } from './ScreenSlotsContext'
import { usePalette } from './theme'
import { spacing } from './tokens'

interface ScreenProps {
  children: ReactNode
  /** A sheet or dialog. While it is shown, the content is inert. */
  overlay?: ReactNode
  /** A bar docked below the content. It stays in position when a toast appears. */
  footer?: ReactNode
  /** The content itself shows the session and the toasts, so neither is docked. */
  hasOwnStatus?: boolean
}

export function Screen({
  children,
  overlay,
  footer,
  hasOwnStatus,
}: ScreenProps) {
  const palette = usePalette()
  const { toasts, liveBar } = use(ScreenSlotsContext)
  return (
    <Column isFlexible style={{ backgroundColor: palette.background }}>
      <InertView isInert={Boolean(overlay)} style={StyleSheet.absoluteFill}>
        <SafeAreaView style={styles.safeArea}>
          {children}
          {!hasOwnStatus && toasts}
          {footer}
          {!hasOwnStatus && liveBar}
        </SafeAreaView>
      </InertView>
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
