import { expect, test } from 'vitest'
import {
  applyEffect,
  measureAttenuationDb,
  measureSegmentDb,
  measureSineSpectrum,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import {
  createNoise,
  createSilence,
  measureThd,
  mixSignals,
} from '../../../../tests/support/signals'

test.each([150, 9000])('attenuates %i Hz by 15 dB', async (frequencyHz) => {
  expect(await measureAttenuationDb('megaphone', frequencyHz)).toBeGreaterThan(
    15
  )
})

test('distorts a quiet and a loud 800 Hz sine equally, by more than 8%', async () => {
  const loudThd = measureThd(
    await measureSineSpectrum('megaphone', 800, -20),
    800
  )
  const quietThd = measureThd(
    await measureSineSpectrum('megaphone', 800, -40),
    800
  )
  expect(loudThd).toBeGreaterThan(0.08)
  expect(quietThd / loudThd).toBeCloseTo(1, 1)
})

test('adds a short reflection and no reverberant tail', async () => {
  const burst = mixSignals(
    createSilence({ sampleRate, durationSeconds: 1 }),
    createNoise({ sampleRate, durationSeconds: 0.5 })
  )
  const output = await applyEffect('megaphone', burst)
  const reflectionDb =
    measureSegmentDb(output, 0.53, 0.56) - measureSegmentDb(output, 0.4, 0.5)
  expect(reflectionDb).toBeGreaterThan(-22)
  expect(reflectionDb).toBeLessThan(-10)
  expect(measureSegmentDb(output, 0.7)).toBeLessThan(-90)
})
