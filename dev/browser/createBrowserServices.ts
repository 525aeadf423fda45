import type { Services } from '@/services/Services'
import { version } from '../../src/mobile/package.json'
import { createFakeAudioRouting } from '../fakes/createFakeAudioRouting'
import { createFakeBilling } from '../fakes/createFakeBilling'
import { createFakeDevice } from '../fakes/createFakeDevice'
import { createFakeStreamingLibrary } from '../fakes/createFakeStreamingLibrary'
import { createFakeSystemControls } from '../fakes/createFakeSystemControls'
import { createBrowserInferenceRuntime } from './separation/createBrowserInferenceRuntime'
import { createBrowserAudioServices } from './audio/createBrowserAudioServices'
import { createBrowserFileServices } from './files/createBrowserFileServices'
import { createSimulatedRoom } from './room/createSimulatedRoom'

const FAKE_STORE_KEY = 'fake-store'

/** A real store remembers purchases across launches. */
function createPersistentFakeBilling() {
  const billing = createFakeBilling()
  billing.store.setState(
    JSON.parse(localStorage.getItem(FAKE_STORE_KEY) ?? '{}')
  )
  billing.store.subscribe((state) =>
    localStorage.setItem(FAKE_STORE_KEY, JSON.stringify(state))
  )
  return billing
}

/** Real audio and files, and a fake for everything that a browser lacks. */
export function createBrowserServices() {
  const files = createBrowserFileServices()
  const { controls: audioControls, ...audio } =
    createBrowserAudioServices(files)
  const streamingLibrary = createFakeStreamingLibrary()
  streamingLibrary.player.startClock()

  const services = {
    ...createFakeDevice(),
    ...audio,
    fileSystem: files.fileSystem,
    filePicker: files.filePicker,
    sharing: files.sharing,
    streamingLibrary,
    audioRouting: createFakeAudioRouting(audioControls.setRouteMuted),
    billing: createPersistentFakeBilling(),
    inferenceRuntime: createBrowserInferenceRuntime(),
    systemControls: createFakeSystemControls(audioControls.closeMicNatively),
    keyValueStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    locale: { languageTag: navigator.language, uses24HourClock: false },
    config: {
      platform: 'web',
      appVersion: version,
      backendUrl: location.origin,
    },
  } satisfies Services

  return {
    ...services,
    audioControls,
    roomStore: createSimulatedRoom(audioControls),
    fileControls: files.controls,
  }
}

export type BrowserServices = ReturnType<typeof createBrowserServices>

declare global {
  interface Window {
    /** For end-to-end tests, benchmarks and the console. */
    services: BrowserServices
  }
}
