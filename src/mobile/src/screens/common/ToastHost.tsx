import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { Column } from '@/components/Layout'
import { Toast } from '@/components/Toast'
import { spacing } from '@/components/tokens'
import { WindowOverlay } from '@/components/WindowOverlay'
import { useFeatures } from '@/features/FeaturesContext'
import { useIsForeground } from './useIsForeground'

/** A toast raised in the background waits until the user can see it. */
export function ToastHost() {
  const { toasts } = useFeatures().core
  const { messages } = useStore(toasts.store)
  const isForeground = useIsForeground()
  const insets = useSafeAreaInsets()
  if (messages.length === 0 || !isForeground) return null
  return (
    <WindowOverlay isModal={false}>
      <Column
        gap="sm"
        style={[styles.toasts, { top: insets.top + spacing.sm }]}
      >
        {messages.map((message) => (
          <Toast
            key={message}
            message={message}
            onDismiss={toasts.dismissToast}
          />
        ))}
      </Column>
    </WindowOverlay>
  )
}

const styles = StyleSheet.create({
  toasts: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
})
