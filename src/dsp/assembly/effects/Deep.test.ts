import { describe, expect, it } from 'vitest'
import { measureVowelShift } from '../../../../tests/dsp-probes/measureVowelShift'
import {
  applyEffect,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import {
  computePowerSpectrum,
  createNoise,
  measureBandDb,
} from '../../../../tests/support/signals'

describe('Deep', () => {
  it('lowers the pitch by 5.04 semitones and the formants by 10.5% at the default intensity', async () => {
    const shift = await measureVowelShift(120, { sampleRate, effectId: 'deep' })
    expect(Math.abs(shift.shiftCents + 504)).toBeLessThan(5)
    expect(shift.envelopeRatio / 0.895).toBeCloseTo(1, 1)
  })

  it('emphasises the chest band', async () => {
    const output = await applyEffect(
      'deep',
      createNoise({ sampleRate, durationSeconds: 6 })
    )
    const spectrum = computePowerSpectrum(output, sampleRate)
    expect(
      measureBandDb(spectrum, 100, 200) - measureBandDb(spectrum, 1000, 1100)
    ).toBeGreaterThan(1.5)
  })
})
