import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Column } from './Layout'
import { palette, spacing, type ColorName } from './tokens'

interface ScreenProps {
  children: ReactNode
  /** A sheet or dialog. While it is shown, the content is hidden from screen readers. */
  overlay?: ReactNode
  backgroundColor?: ColorName
}

export function Screen({
  children,
  overlay,
  backgroundColor = 'background',
}: ScreenProps) {
  return (
    <Column isFlexible style={{ backgroundColor: palette[backgroundColor] }}>
      <Column isFlexible collapsable={false} aria-hidden={Boolean(overlay)}>
        <SafeAreaView style={styles.safeArea}>{children}</SafeAreaView>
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
