import pTimeout from 'p-timeout'
import { AudioManager } from 'react-native-audio-api'
import NativeAudioSession from '@/native/specs/NativeAudioSession'

/** A call that never settles would block the queue of stream calls. */
const CALL_TIMEOUT_MS = 6000

/**
 * Activates the iOS audio session or, with `isMicNeeded`, starts Android's microphone foreground
 * service. Call it before opening any stream; call it again to change `isMicNeeded`, to resume
 * after an interruption or to read the rate of a new route.
 *
 * Rejects with `code: 'background-start-refused'` if the system requires the app to be visible.
 */
export async function activateAudioSession(options: {
  isMicNeeded: boolean
}): Promise<{ sampleRate: number }> {
  // Otherwise the library applies its own iOS category each time its engine starts.
  AudioManager.disableSessionManagement()
  const sampleRate = await pTimeout(
    NativeAudioSession.activate(options.isMicNeeded),
    { milliseconds: CALL_TIMEOUT_MS }
  )
  return { sampleRate }
}

/** Call it after every stream has stopped. Idempotent. */
export function deactivateAudioSession(): Promise<void> {
  return pTimeout(NativeAudioSession.deactivate(), {
    milliseconds: CALL_TIMEOUT_MS,
  })
}
