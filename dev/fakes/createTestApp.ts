import { setImmediate } from 'node:timers/promises'
import { createFeatures } from '@/features/createFeatures'
import type { AudioFileInfo } from '@/services/AudioCodec'
import { createAudioFile } from './createFakeFiles'
import { createFakeServices, type FakeServices } from './createFakeServices'

/** Resolves after every pending promise callback. It does not depend on timers. */
export const flushPromises = () => setImmediate()

/** Builds the app on fake services, and adds the user steps that many tests share. */
export async function createTestApp({
  services = createFakeServices(),
  isPro = false,
} = {}) {
  if (isPro) services.billing.setOwnedProduct('lifetime')
  const features = await createFeatures(services)
  await flushPromises()

  return {
    ...features,
    services,
    getToasts: () => features.core.toasts.store.getState().messages,

    /** Answers the question that `action` raises, and resolves to the question. */
    async answerConfirmation(action: Promise<unknown>, isConfirmed = true) {
      await flushPromises()
      const { confirmation } = features.core.confirmations.store.getState()
      features.core.confirmations.answerConfirmation(isConfirmed)
      await action
      await flushPromises()
      return confirmation
    },

    /** Resolves to the new songs, in the order of `titles`. */
    async importSongs(titles: string[], info?: Partial<AudioFileInfo>) {
      services.disk.pickableFiles = new Map(
        titles.map((title) => [`${title}.mp3`, createAudioFile(info)])
      )
      await features.music.songImport.importSongs()
      const { songs } = features.music.library.store.getState()
      return songs.slice(0, titles.length)
    },
  }
}

/** Returns new services with a copy of the stored values and files of `source`. */
export function copyStorage(source: FakeServices): FakeServices {
  const services = createFakeServices(new Map(source.storedValues))
  for (const entry of source.disk.files) services.disk.files.set(...entry)
  return services
}

/** Starts a second app on a copy of the storage, as after a kill. */
export async function relaunchTestApp(app: { services: FakeServices }) {
  await flushPromises()
  return createTestApp({ services: copyStorage(app.services) })
}
