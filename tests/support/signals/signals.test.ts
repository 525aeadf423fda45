import { expect, test } from 'vitest'
import {
  computeCents,
  computeLoudnessDb,
  computePowerSpectrum,
  computeRmsDb,
  concatenateSignals,
  createNoise,
  createSine,
  createSpeech,
  createVowel,
  estimateDelayMs,
  estimateF0,
  measureThd,
  measureToneDb,
  mixSignals,
  resampleSignal,
} from './index'

const sampleRate = 48000
const options = { sampleRate, durationSeconds: 0.5 }

test('a full-scale 997 Hz sine reads −3.01 LKFS, as BS.1770 specifies', () => {
  const sine = createSine({ ...options, frequencyHz: 997, rmsDb: -3.0103 })
  expect(computeLoudnessDb(sine, sampleRate)).toBeCloseTo(-3.01, 2)
})

test('a third harmonic 20 dB down is 10% THD', () => {
  const spectrum = computePowerSpectrum(
    mixSignals(
      createSine({ ...options, frequencyHz: 700 }),
      createSine({ ...options, frequencyHz: 2100, rmsDb: -40 })
    ),
    sampleRate
  )
  expect(measureToneDb(spectrum, 700)).toBeCloseTo(-20, 2)
  expect(measureThd(spectrum, 700)).toBeCloseTo(0.1, 3)
})

test.each([70, 220, 800])(
  'estimates a vowel at %i Hz within 3 cents',
  (f0Hz) => {
    expect(
      Math.abs(
        computeCents(
          estimateF0(createVowel({ ...options, f0Hz }), sampleRate),
          f0Hz
        )
      )
    ).toBeLessThan(3)
  }
)

test('noise has no fundamental frequency', () => {
  expect(estimateF0(createNoise(options), sampleRate)).toBeNaN()
})

test('estimates a delay of 7.25 ms', () => {
  const speech = createSpeech(options)
  expect(
    estimateDelayMs(
      speech,
      concatenateSignals(new Float32Array(348), speech),
      sampleRate
    )
  ).toBeCloseTo(7.25, 1)
})

test('resampling keeps the passband and removes what would alias', () => {
  const resampleSine = (frequencyHz: number) =>
    resampleSignal(
      createSine({ ...options, frequencyHz }),
      sampleRate,
      10000
    ).subarray(100, -100)
  expect(
    measureToneDb(computePowerSpectrum(resampleSine(4000), 10000, 4096), 4000)
  ).toBeCloseTo(-20, 1)
  expect(computeRmsDb(resampleSine(6000))).toBeLessThan(-80)
})
