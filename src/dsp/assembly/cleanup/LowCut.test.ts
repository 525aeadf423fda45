import { expect, test } from 'vitest'
import {
  applyCleanup,
  createPause,
  createPhrase,
  createVoiceOptions,
} from '../../../../tests/dsp-probes/probeCleanup'
import { sampleRate } from '../../../../tests/dsp-probes/probeEffect'
import {
  computePowerSpectrum,
  concatenateSignals,
  createPop,
  createSine,
  createThump,
  createVowel,
  measureToneDb,
  mixSignals,
} from '../../../../tests/support/signals'

/** In the last half second of `input`. */
async function measureToneGainDb(input: Float32Array, frequencyHz: number) {
  const { output } = await applyCleanup(input)
  const [inputDb, outputDb] = [input, output].map((samples) =>
    measureToneDb(
      computePowerSpectrum(samples.subarray(-sampleRate / 2), sampleRate),
      frequencyHz
    )
  )
  return outputDb - inputDb
}

test.each(Object.entries({ pop: createPop, thump: createThump }))(
  'removes a %s, and leaves the next word whole',
  async (_, createTransient) => {
    const transient = createTransient({
      sampleRate,
      durationSeconds: 0.15,
      rmsDb: -18,
    })
    const { measureGainDb } = await applyCleanup(
      concatenateSignals(
        createPhrase(),
        createPause(0.1),
        transient,
        createPhrase()
      )
    )
    const voiceGainDb = measureGainDb(1, 1)
    expect(measureGainDb(2.09, 0.16) - voiceGainDb).toBeLessThan(-18)
    expect(measureGainDb(2.25, 0.2) - voiceGainDb).toBeGreaterThan(-1)
  }
)

test('removes a lasting rumble from under the voice', async () => {
  const rumble = createSine({
    sampleRate,
    durationSeconds: 1,
    frequencyHz: 30,
    rmsDb: -22,
  })
  const input = mixSignals(
    createPhrase(),
    concatenateSignals(createPause(1), rumble)
  )
  expect(await measureToneGainDb(input, 30)).toBeLessThan(-15)
})

test('keeps the fundamental of a bass voice', async () => {
  const note = createVowel({ ...createVoiceOptions(1), f0Hz: 75, vowel: 'u' })
  expect(await measureToneGainDb(note, 75)).toBeGreaterThan(-0.3)
})

test('lets a loud hum through after a soft phrase', async () => {
  const hum = createSine({
    sampleRate,
    durationSeconds: 0.5,
    frequencyHz: 110,
    rmsDb: -12,
  })
  const { measureGainDb } = await applyCleanup(
    concatenateSignals(createPhrase({ rmsDb: -40 }), hum)
  )
  // The leveller takes 18 dB.
  expect(measureGainDb(2.2, 0.2)).toBeGreaterThan(-19)
})
