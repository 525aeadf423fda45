import {
  computePowerSpectrum,
  computeRmsDb,
  concatenateSignals,
  createNoise,
  createSine,
  measureToneDb,
  mixSignals,
} from '../../support/signals'
import { findExcerptOffset } from '../../support/drivers/analyzeMix'
import { encodeWav } from '../../support/wav'
import { expect, test } from './test'

const CODEC_SAMPLE_RATE = 44_100

test.beforeEach(async ({ app, page }) => {
  await page.goto('/')
  await expect(app.getButton('Skip')).toBeVisible()
})

test('the decoder resamples to the exact length without aliasing', async ({
  page,
}) => {
  const options = { sampleRate: 96_000, durationSeconds: 1 }
  const [audible, ultrasonic] = [1000, 30_000].map((frequencyHz) =>
    createSine({ ...options, frequencyHz })
  )
  const wav = encodeWav([mixSignals(audible, ultrasonic)], options.sampleRate)

  const [left, right] = await page.evaluate(async (bytes) => {
    const { audioCodec, fileSystem } = window.services
    const uri = URL.createObjectURL(new Blob([bytes]))
    await fileSystem.copyPickedFile(
      { uri, name: 'tones.wav', sizeBytes: null },
      'tones.wav'
    )
    return (await audioCodec.openReader('tones.wav')).readFrames(100_000)
  }, new Uint8Array(wav))

  for (const samples of [left, right]) {
    const spectrum = computePowerSpectrum(samples, CODEC_SAMPLE_RATE)
    expect(samples).toHaveLength(CODEC_SAMPLE_RATE)
    expect(measureToneDb(spectrum, 1000)).toBeCloseTo(-20, 1)
    expect(measureToneDb(spectrum, CODEC_SAMPLE_RATE - 30_000)).toBeLessThan(
      -100
    )
  }
})

test('the encoder completes on loud transients that follow near-silence', async ({
  page,
}) => {
  const sampleRate = CODEC_SAMPLE_RATE
  // Without dither, the encoder never returns from this signal.
  const input = concatenateSignals(
    ...Array.from({ length: 40 }, (_, seed) => [
      createSine({
        sampleRate,
        durationSeconds: 0.06,
        rmsDb: -120 - seed,
        frequencyHz: 1000,
      }),
      createNoise({ sampleRate, durationSeconds: 0.02, rmsDb: -10, seed }),
    ]).flat()
  )

  const [output] = await page.evaluate(async (samples) => {
    const { audioCodec } = window.services
    const writer = await audioCodec.openWriter('transients.m4a')
    await writer.writeFrames([samples, samples])
    await writer.close()
    return (await audioCodec.openReader('transients.m4a')).readFrames(
      samples.length
    )
  }, input)

  expect(output).toHaveLength(input.length)
  expect(Math.abs(computeRmsDb(output) - computeRmsDb(input))).toBeLessThan(1.5)
  expect(findExcerptOffset(output, input.subarray(2048, -2048))).toBe(2048)
})
