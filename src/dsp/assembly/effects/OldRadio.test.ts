import { expect, test } from 'vitest'
import {
  applyEffect,
  measureAttenuationDb,
  measureSegmentDb,
  measureSineSpectrum,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import {
  computeEnvelopeDb,
  computeMean,
  computeMedian,
  computePowerSpectrum,
  concatenateSignals,
  createSilence,
  createSine,
  createSpeech,
  measureBandDb,
  measureToneDb,
} from '../../../../tests/support/signals'

async function applyToSine(frequencyHz: number, durationSeconds: number) {
  const output = await applyEffect(
    'old-radio',
    createSine({ sampleRate, durationSeconds, frequencyHz })
  )
  return output.subarray(sampleRate)
}

test.each([100, 8000])('attenuates %i Hz by 15 dB', async (frequencyHz) => {
  expect(await measureAttenuationDb('old-radio', frequencyHz)).toBeGreaterThan(
    15
  )
})

test('adds a second harmonic that exceeds the third', async () => {
  const spectrum = await measureSineSpectrum('old-radio', 500)
  const [firstDb, secondDb, thirdDb] = [500, 1000, 1500].map((hz) =>
    measureToneDb(spectrum, hz)
  )
  expect(secondDb).toBeGreaterThan(firstDb - 26)
  expect(secondDb).toBeGreaterThan(thirdDb + 10)
})

test('fades by several decibels at under 2 Hz', async () => {
  const envelopeRate = 20
  const envelopeDb = computeEnvelopeDb(
    await applyToSine(1000, 8),
    sampleRate / envelopeRate
  )
  const meanDb = computeMean(envelopeDb)
  const spectrum = computePowerSpectrum(
    Float32Array.from(envelopeDb, (levelDb) => levelDb - meanDb),
    envelopeRate,
    128
  )
  expect(Math.max(...envelopeDb) - Math.min(...envelopeDb)).toBeGreaterThan(3)
  expect(measureBandDb(spectrum, 0, 2)).toBeGreaterThan(
    measureBandDb(spectrum, 2, 10) + 20
  )
})

test('adds mains hum that stands out from the hiss', async () => {
  const spectrum = computePowerSpectrum(
    await applyToSine(2000, 4),
    sampleRate,
    32768
  )
  expect(measureToneDb(spectrum, 240)).toBeGreaterThan(
    measureToneDb(spectrum, 270) + 10
  )
})

test.each([-20, -40])(
  'hiss and crackle follow a voice at %i dBFS, and fade after it',
  async (rmsDb) => {
    const output = await applyEffect(
      'old-radio',
      concatenateSignals(
        createSpeech({ sampleRate, durationSeconds: 2, rmsDb }),
        createSilence({ sampleRate, durationSeconds: 2 })
      )
    )
    const staticDb = computeEnvelopeDb(
      output.subarray(2.05 * sampleRate, 2.6 * sampleRate),
      96
    )
    const hissDb = computeMedian(staticDb)
    expect(hissDb - rmsDb).toBeGreaterThan(-38)
    expect(hissDb - rmsDb).toBeLessThan(-22)
    expect(
      Math.max(
        ...staticDb.slice(1).map((levelDb, index) => levelDb - staticDb[index])
      )
    ).toBeGreaterThan(12)
    expect(measureSegmentDb(output, 3.5)).toBeLessThan(hissDb - 20)
  }
)
