import { Linking, Platform } from 'react-native'
import NativeAudioSession from '@/native/specs/NativeAudioSession'
import NativeBilling from '@/native/specs/NativeBilling'
import NativeDevice from '@/native/specs/NativeDevice'
import NativeStreamingLibrary from '@/native/specs/NativeStreamingLibrary'
import NativeSystemControls from '@/native/specs/NativeSystemControls'
import type { WakeLock } from '@/services/Device'
import { createAudioRouting } from './createAudioRouting'
import { createPermissions } from './createPermissions'
import { createStoreBilling } from './createStoreBilling'
import { createStreamingLibrary } from './createStreamingLibrary'
import { createSystemControls } from './createSystemControls'

/** The services that Swift and Kotlin implement. Call it once per JavaScript runtime. */
export function createPlatformServices() {
  const wakeLock: WakeLock = {
    setEnabled: (isEnabled) => NativeDevice.setKeepAwake(isEnabled),
  }
  return {
    audioRouting: createAudioRouting(NativeAudioSession),
    permissions: createPermissions(NativeDevice, () => Linking.openSettings()),
    wakeLock,
    billing: createStoreBilling(NativeBilling),
    streamingLibrary: createStreamingLibrary(NativeStreamingLibrary, {
      device: NativeDevice,
      hasGainControl: Platform.OS === 'android',
    }),
    systemControls: createSystemControls(NativeSystemControls),
  }
}
