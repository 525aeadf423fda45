import { AudioManager } from 'react-native-audio-api'
import NativeAudioSession from '@/native/specs/NativeAudioSession'

/**
 * Activates the iOS audio session, or takes Android's audio focus and, with `isMicNeeded`, starts
 * the microphone foreground service. Call it before opening any stream; call it again to change
 * `isMicNeeded`, to resume after an interruption or to read the rate of a new route.
 *
 * Rejects with `code: 'background-start-refused'` if the system requires the app to be visible.
 */
export async function activateAudioSession(options: {
  isMicNeeded: boolean
}): Promise<{ sampleRate: number }> {
  // Otherwise the library applies its own iOS category each time its engine starts.
  AudioManager.disableSessionManagement()
  return { sampleRate: await NativeAudioSession.activate(options.isMicNeeded) }
}

/** Call it after every stream has stopped. Idempotent. */
export function deactivateAudioSession(): Promise<void> {
  return NativeAudioSession.deactivate()
}
