import { expect, test } from 'vitest'
import {
  applyEffect,
  measureAttenuationDb,
  measureLevelStepDb,
  measureSineSpectrum,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import {
  computePowerSpectrum,
  createNoise,
  measureBandDb,
  measureToneDb,
} from '../../../../tests/support/signals'

test.each([120, 6000])('attenuates %i Hz by 30 dB', async (frequencyHz) => {
  expect(await measureAttenuationDb('telephone', frequencyHz)).toBeGreaterThan(
    30
  )
})

test('passes 300–3400 Hz', async () => {
  const output = await applyEffect(
    'telephone',
    createNoise({ sampleRate, durationSeconds: 3 })
  )
  const spectrum = computePowerSpectrum(output, sampleRate)
  const measureLevelDb = (hz: number) =>
    measureBandDb(spectrum, hz - 25, hz + 25)
  for (const frequencyHz of [300, 500, 2000, 3400]) {
    expect(
      Math.abs(measureLevelDb(frequencyHz) - measureLevelDb(1000))
    ).toBeLessThan(6)
  }
})

test('adds companding noise 25–40 dB below the signal', async () => {
  const spectrum = await measureSineSpectrum('telephone', 1873)
  const signalToNoiseDb =
    measureToneDb(spectrum, 1873) - measureBandDb(spectrum, 300, 1800)
  expect(signalToNoiseDb).toBeGreaterThan(25)
  expect(signalToNoiseDb).toBeLessThan(40)
})

test('compresses a 12 dB step lightly', async () => {
  const stepDb = await measureLevelStepDb('telephone')
  expect(stepDb).toBeGreaterThan(6)
  expect(stepDb).toBeLessThan(10)
})
