import pTimeout from 'p-timeout'
import { Platform } from 'react-native'
import { AudioManager } from 'react-native-audio-api'
import {
  activateAudioSession,
  deactivateAudioSession,
} from '@/native/platform/audioSession'
import NativeAudioEngine from '@/native/specs/NativeAudioEngine'
import { createAudioCodec } from './createAudioCodec'
import { createAudioEngine } from './createAudioEngine'
import { createDeviceStreams } from './createDeviceStreams'
import {
  createFilePlayer,
  MUSIC_PLAYER_INDEX,
  RECORDING_PLAYER_INDEX,
} from './createFilePlayer'
import { createMixRecorder } from './createMixRecorder'
import { createPlaybackControls } from './createPlaybackControls'

const DEFAULT_INPUT_DEVICE_ID = 0
/** A query that never settles would block every later stream call. */
const DEVICE_QUERY_TIMEOUT_MS = 5000

/** Android's default input can be a Bluetooth speaker's mic. On iOS the session selects the input. */
async function findInputDeviceId(): Promise<number> {
  if (Platform.OS !== 'android') return DEFAULT_INPUT_DEVICE_ID
  const { availableInputs } = await pTimeout(AudioManager.getDevicesInfo(), {
    milliseconds: DEVICE_QUERY_TIMEOUT_MS,
  })
  const builtInMic = availableInputs.find(
    ({ category }) => category === 'Built-in Mic'
  )
  return Number(builtInMic?.id ?? DEFAULT_INPUT_DEVICE_ID)
}

export function createNativeAudioServices() {
  const streams = createDeviceStreams({
    engine: NativeAudioEngine,
    activateAudioSession,
    deactivateAudioSession,
    findInputDeviceId,
  })
  return {
    audioEngine: createAudioEngine(streams),
    musicPlayer: createFilePlayer(streams, MUSIC_PLAYER_INDEX),
    recordingPlayer: createFilePlayer(streams, RECORDING_PLAYER_INDEX),
    playbackControls: createPlaybackControls(),
    mixRecorder: createMixRecorder(),
    audioCodec: createAudioCodec(),
  }
}
