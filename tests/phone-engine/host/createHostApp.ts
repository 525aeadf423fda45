import { createFeatures } from '@/features/createFeatures'
import { createNativeAudioServices } from '@/native/audio/createNativeAudioServices'
import { fileServices } from '@/native/fileServices'
import type { Services } from '@/services/Services'
import { createFakeAudioRouting } from '../../../dev/fakes/createFakeAudioRouting'
import { createFakeBilling } from '../../../dev/fakes/createFakeBilling'
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice'
import { createFakeStreamingLibrary } from '../../../dev/fakes/createFakeStreamingLibrary'
import { createFakeSystemControls } from '../../../dev/fakes/createFakeSystemControls'
import type { HostPlatform } from './installGlobals'

// The functions of BelterAudioControl.h, which Swift and Kotlin call on a phone.
declare function setRouteMuted(): void
declare function closeMicNatively(): void

/** The phone's audio and file services, and a fake for what Swift and Kotlin implement. */
export function createHostApp({ keyValueStorage }: HostPlatform) {
  const services = {
    ...createFakeDevice(),
    ...createNativeAudioServices(),
    ...fileServices,
    keyValueStorage,
    audioRouting: createFakeAudioRouting(setRouteMuted),
    billing: createFakeBilling(),
    streamingLibrary: createFakeStreamingLibrary(),
    systemControls: createFakeSystemControls(closeMicNatively),
    config: { platform: 'android', appVersion: '1.0.0', backendUrl: null },
    locale: { languageTag: 'en-US', uses24HourClock: false },
    inferenceRuntime: {
      createSession: () =>
        Promise.reject(new Error('The host has no ONNX Runtime')),
    },
    permissions: {
      getMicPermission: async () => 'granted',
      requestMicPermission: async () => 'granted',
      openAppSettings: async () => {},
    },
  } satisfies Services

  return {
    services,
    setRouteMuted,
    closeMicNatively,
    createFeatures: () => createFeatures(services),
  }
}
