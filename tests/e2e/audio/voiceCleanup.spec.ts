import { FAKE_MIC_SAMPLE_RATE as sampleRate } from '../../support/drivers/micLoop'
import {
  computeEnvelopeDb,
  computeMedian,
  concatenateSignals,
  createNoise,
  createSpeech,
  mixSignals,
} from '../../support/signals'
import { encodeWav } from '../../support/wav'
import { expect, test } from './test'

const WORD_INTERVAL_SECONDS = 2

// Each interval has its own seed, because feedback control cancels a sound that repeats this soon.
const wordsBesideFan = [1, 2, 3, 4, 5].map((seed) =>
  mixSignals(
    createNoise({
      sampleRate,
      durationSeconds: WORD_INTERVAL_SECONDS,
      rmsDb: -45,
      cutoffHz: 400,
      seed,
    }),
    createSpeech({ sampleRate, durationSeconds: 0.4, rmsDb: -32, seed })
  )
)

test.use({
  micWav: encodeWav([concatenateSignals(...wordsBesideFan)], sampleRate),
})

test('"Clean up my voice" is on by default, and takes a fan out of the output', async ({
  app,
  audio,
}) => {
  async function measureLevels() {
    const capture = await audio.captureOutput(1000 * WORD_INTERVAL_SECONDS)
    const envelopeDb = computeEnvelopeDb(capture.left, capture.sampleRate / 10)
    return {
      voiceDb: Math.max(...envelopeDb),
      noiseDb: computeMedian(envelopeDb),
    }
  }
  await app.launch()
  await app.goLive()
  await app.tapButtons(/^Volume: /)
  const cleanupSwitch = app.phone.getByRole('switch', {
    name: 'Clean up my voice',
  })
  await expect(cleanupSwitch).toBeChecked()

  await cleanupSwitch.click()
  await expect(cleanupSwitch).not.toBeChecked()
  const raw = await measureLevels()

  await cleanupSwitch.click()
  // Suppression starts once feedback control has found that there is no feedback.
  await expect(async () => {
    const cleaned = await measureLevels()
    expect(cleaned.noiseDb).toBeLessThan(raw.noiseDb - 20)
    expect(cleaned.voiceDb).toBeGreaterThan(raw.voiceDb - 4)
  }).toPass({ timeout: 30_000 })
})
