import type { Core } from '@/features/core/createCore'
import type { Playback } from '@/features/music/createPlayback'
import { t } from '@/i18n'

/**
 * Resolves to whether recording may start. With a streaming track it asks first, and the question
 * is declined when `signal` aborts or no streaming track is loaded any more.
 */
export async function confirmVoiceOnly(
  core: Core,
  { store }: Playback,
  signal: AbortSignal
): Promise<boolean> {
  if (!store.getState().track?.streamingRef) return true
  if (signal.aborted) return false
  const controller = new AbortController()
  const closeQuestion = () => controller.abort()
  signal.addEventListener('abort', closeQuestion)
  const unsubscribe = store.subscribe(({ track }) => {
    if (!track?.streamingRef) closeQuestion()
  })
  const isConfirmed = await core.confirmations.requestConfirmation(
    {
      title: t('recorder.streamingTitle'),
      message: t('recorder.streamingMessage'),
      confirmLabel: t('recorder.streamingConfirm'),
    },
    controller.signal
  )
  unsubscribe()
  signal.removeEventListener('abort', closeQuestion)
  return isConfirmed
}
