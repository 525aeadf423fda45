import { join } from 'node:path'
import { expect, onTestFinished, vi } from 'vitest'
import { separateMix } from '../support/drivers/analyzeMix'
import {
  computeRmsDb,
  concatenateSignals,
  createNoise,
  createSpeech,
} from '../support/signals'
import { writeWav } from '../support/wav'
import { startPhoneHost, type PhoneHost } from './startPhoneHost'

/** Above `MAX_ROUND_TRIP_LATENCY_MS`, or feedback control would cancel the mic's repetitions. */
export const VOICE_DURATION_MS = 5000
export const VOICE = concatenateSignals(
  ...Array.from({ length: VOICE_DURATION_MS / 1000 }, (_, index) =>
    createSpeech({ sampleRate: 48_000, durationSeconds: 1, seed: index + 1 })
  )
)

export const waitUntil = (assert: () => unknown) =>
  vi.waitFor(assert, { timeout: 30_000 })

export function measureStems(mix: Parameters<typeof separateMix>[0]) {
  const { voice, music } = separateMix(mix)
  return { voiceDb: computeRmsDb(voice), musicDb: computeRmsDb(music) }
}

/** A phone whose mic repeats `VOICE`. A crash or a sanitizer report fails the test. */
export async function startTestPhone(
  options?: Parameters<typeof startPhoneHost>[0]
) {
  const phone = await startPhoneHost({ micSamples: VOICE, ...options })
  onTestFinished(phone.stop)
  return phone
}

/** Launches or reloads the app on a Bluetooth speaker, and adds the user steps that tests share. */
export async function launchFeatures(phone: PhoneHost, { isPro = false } = {}) {
  const { services, createFeatures } = await phone.launchApp()
  if (isPro) await services.billing.setOwnedProduct('lifetime')
  await services.audioRouting.selectRoute('bluetooth')
  const features = await createFeatures()
  const { session, music } = features

  return {
    ...features,
    services,

    async goLive() {
      await session.toggleSession()
      expect(await session.store.getState()).toMatchObject({ state: 'live' })
    },

    /** Imports a song with its channels in antiphase, which `separateMix` tells from the voice. */
    async playAntiphaseSong() {
      const sampleRate = 8000
      const left = createNoise({
        sampleRate,
        durationSeconds: 60,
        cutoffHz: 200,
        rmsDb: -26,
      })
      const path = join(phone.storageDirectory, 'Antiphase.wav')
      await writeWav(path, {
        sampleRate,
        channels: [left, left.map((sample) => -sample)],
      })
      phone.platformState.pickedPaths = [path]
      await music.songImport.importSongs()
      const {
        songs: [{ id }],
      } = await music.library.store.getState()
      await music.playback.playTracks([{ id, songId: id, streamingRef: null }])
    },

    async expectNoErrorReports() {
      expect(await services.deviceStore.getState()).toMatchObject({
        isCrashReporterStarted: true,
        capturedErrors: [],
      })
    },
  }
}
