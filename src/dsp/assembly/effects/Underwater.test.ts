import { expect, test } from 'vitest'
import {
  applyEffect,
  measureAttenuationDb,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import {
  computeCents,
  computeEnvelopeDb,
  computeQuantile,
  createSine,
  trackF0,
} from '../../../../tests/support/signals'

async function applyToSine(frequencyHz: number) {
  const output = await applyEffect(
    'underwater',
    createSine({ sampleRate, durationSeconds: 3, frequencyHz })
  )
  return output.subarray(sampleRate / 2)
}

test('attenuates 4 kHz by 25 dB', async () => {
  expect(await measureAttenuationDb('underwater', 4000)).toBeGreaterThan(25)
})

test('sweeps its cutoff', async () => {
  const envelopeDb = computeEnvelopeDb(await applyToSine(1300), sampleRate / 10)
  expect(Math.max(...envelopeDb) - Math.min(...envelopeDb)).toBeGreaterThan(8)
})

test('adds a vibrato around the original pitch', async () => {
  const deviationsCents = trackF0(await applyToSine(300), sampleRate).map(
    (f0Hz) => computeCents(f0Hz, 300)
  )
  expect(computeQuantile(deviationsCents, 0.05)).toBeLessThan(-35)
  expect(computeQuantile(deviationsCents, 0.95)).toBeGreaterThan(35)
})
