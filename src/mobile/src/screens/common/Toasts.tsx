import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useIsInert } from '@/components/InertView'
import { Toast } from '@/components/Toast'
import { spacing } from '@/components/tokens'
import { useFeatures } from '@/features/FeaturesContext'
import { useIsForeground } from './useIsForeground'

const BASE_DURATION_MS = 2500
const BASE_DURATION_WITH_ACTION_MS = 6000
const DURATION_PER_CHARACTER_MS = 50
const MAX_VISIBLE_MESSAGE_COUNT = 2

/** A toast raised in the background waits until the user can see it. */
function useForegroundMessages(): string[] {
  const { messages } = useStore(useFeatures().core.toasts.store)
  return useIsForeground() ? messages : []
}

function ToastTimer({ message }: { message: string }) {
  const { store, dismissToast } = useFeatures().core.toasts
  const action = useStore(store, (state) => state.actionsByMessage.get(message))
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message)
    const timeoutId = setTimeout(
      () => dismissToast(message),
      (action ? BASE_DURATION_WITH_ACTION_MS : BASE_DURATION_MS) +
        DURATION_PER_CHARACTER_MS * message.length
    )
    return () => clearTimeout(timeoutId)
  }, [message, action, dismissToast])
  return null
}

/** Announces and dismisses each toast once, whichever screens show it meanwhile. */
export function ToastTimers() {
  return useForegroundMessages().map((message) => (
    <ToastTimer key={message} message={message} />
  ))
}

/** Returns the content of the toast, or null if there is none or another layer shows it. */
export function useToastContent() {
  const { core, session } = useFeatures()
  const messages = useForegroundMessages()
  const { actionsByMessage } = useStore(core.toasts.store)
  const isLocked = useStore(session.store, (state) => state.isLocked)
  const lastMessage = messages.at(-1)
  if (useIsInert() || lastMessage === undefined) return null

  const action = actionsByMessage.get(lastMessage)
  if (!action || isLocked)
    return { messages: messages.slice(-MAX_VISIBLE_MESSAGE_COUNT) }
  return {
    messages: [lastMessage],
    action: {
      label: action.label,
      onPress() {
        core.toasts.dismissToast(lastMessage)
        action.onPress()
      },
    },
  }
}

/** Takes its own space in the layout, so it covers nothing. */
export function DockedToast() {
  const content = useToastContent()
  if (!content) return null
  return (
    <View style={styles.dock}>
      <Toast {...content} maxLineCount={6} />
    </View>
  )
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
