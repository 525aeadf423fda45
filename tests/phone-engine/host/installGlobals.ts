import { AbortController } from 'abort-controller/dist/abort-controller'
import { fromByteArray, toByteArray } from 'base64-js'
import type { KeyValueStorage } from '@/services/Device'

/** What the test process supplies in place of the operating system. */
export interface HostPlatform {
  nativeModules: Record<string, object>
  keyValueStorage: KeyValueStorage
  sleep(durationMs: number): Promise<void>
}

/** Defines what Hermes, React Native and react-native-audio-api add to a bare runtime. */
export function installGlobals({ nativeModules, sleep }: HostPlatform) {
  const activeTimerIds = new Set<number>()
  let timerCount = 0

  function setTimeout(callback: () => void, delayMs = 0) {
    const id = ++timerCount
    activeTimerIds.add(id)
    void sleep(delayMs).then(() => activeTimerIds.delete(id) && callback())
    return id
  }

  Object.assign(globalThis, {
    nativeModuleProxy: nativeModules,
    AudioEventEmitter: { addAudioEventListener: () => 'subscription-id' },
    AbortController,
    setTimeout,
    clearTimeout: (id: number) => activeTimerIds.delete(id),
    queueMicrotask: (callback: () => void) => Promise.resolve().then(callback),
    atob: (base64: string) =>
      Array.from(toByteArray(base64), (code) => String.fromCharCode(code)).join(
        ''
      ),
    btoa: (text: string) =>
      fromByteArray(
        Uint8Array.from(text, (character) => character.charCodeAt(0))
      ),
  })
}
