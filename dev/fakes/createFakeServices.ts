import { createNanoEvents } from 'nanoevents'
import type { AppConfig } from '@/services/AppConfig'
import type { PermissionStatus } from '@/services/Permissions'
import type {
  PlaybackControlsEvents,
  PlaybackInfo,
} from '@/services/PlaybackControls'
import type { Services } from '@/services/Services'
import { createFakeAudioEngine } from './createFakeAudioEngine'
import { createFakeAudioRouting } from './createFakeAudioRouting'
import { createFakeBilling } from './createFakeBilling'
import { createFakeDevice } from './createFakeDevice'
import { createFakeFiles } from './createFakeFiles'
import { createFakeStreamingLibrary } from './createFakeStreamingLibrary'
import { createFakeSystemControls } from './createFakeSystemControls'

/** A whole device in memory, for tests that build the app with `createFeatures`. */
export function createFakeServices(storedValues = new Map<string, string>()) {
  const files = createFakeFiles()
  const audioEngine = createFakeAudioEngine([
    files.musicPlayer,
    files.recordingPlayer,
  ])
  const micPermission = {
    status: 'granted' as PermissionStatus,
    answer: 'granted' as PermissionStatus,
  }
  const publishedPlaybackInfos: (PlaybackInfo | null)[] = []

  const services = {
    ...createFakeDevice(),
    ...files,
    audioEngine,
    audioRouting: createFakeAudioRouting(audioEngine.setRouteMuted),
    billing: createFakeBilling(),
    streamingLibrary: createFakeStreamingLibrary(),
    systemControls: createFakeSystemControls(audioEngine.closeMic),
    config: {
      platform: 'android',
      appVersion: '1.0.0',
      backendUrl: null,
    } as AppConfig,
    locale: { languageTag: 'en-US', uses24HourClock: false },
    inferenceRuntime: {
      async createSession(model) {
        // Loading ONNX Runtime is slow, and most tests never use it.
        const { createNodeInferenceRuntime } =
          await import('./separation/createNodeInferenceRuntime')
        return createNodeInferenceRuntime('generated').createSession(model)
      },
    },
    keyValueStorage: {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
    },
    permissions: {
      getMicPermission: async () => micPermission.status,
      requestMicPermission: async () =>
        (micPermission.status = micPermission.answer),
      openAppSettings: async () => {},
    },
    playbackControls: {
      events: createNanoEvents<PlaybackControlsEvents>(),
      publish: async (info) => void publishedPlaybackInfos.push(info),
    },
  } satisfies Services

  return { ...services, storedValues, micPermission, publishedPlaybackInfos }
}

export type FakeServices = ReturnType<typeof createFakeServices>
