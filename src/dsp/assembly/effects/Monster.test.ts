import { describe, expect, it } from 'vitest'
import { measureVowelShift } from '../../../../tests/dsp-probes/measureVowelShift'
import {
  applyEffect,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import {
  computeEnvelopeDb,
  computePowerSpectrum,
  createVowel,
  sliceSeconds,
} from '../../../../tests/support/signals'
import { VOWEL_FORMANTS } from '../../../../tests/support/signals/synthesizeSyllables'

describe('Monster', () => {
  it('lowers the pitch by 9.8 semitones at the default intensity', async () => {
    const shift = await measureVowelShift(150, {
      sampleRate,
      effectId: 'monster',
    })
    expect(Math.abs(shift.shiftCents + 980)).toBeLessThan(15)
  })

  // The growl's harmonics flatten the whole envelope, so one formant is located instead.
  it('lowers the second formant by 28% at the default intensity', async () => {
    const output = await applyEffect(
      'monster',
      createVowel({ sampleRate, durationSeconds: 1, f0Hz: 110, vowel: 'i' })
    )
    const { powers, binWidthHz } = computePowerSpectrum(output, sampleRate)
    const peakPower = Math.max(...powers.subarray(1000 / binWidthHz))
    expect(
      (powers.indexOf(peakPower) * binWidthHz) / VOWEL_FORMANTS.i[1]
    ).toBeCloseTo(0.72, 1)
  })

  it('modulates the level of a steady vowel', async () => {
    const output = await applyEffect(
      'monster',
      createVowel({ sampleRate, durationSeconds: 1.2, f0Hz: 220 })
    )
    const outputPeriodFrames = Math.round(sampleRate / (220 * 2 ** (-9.8 / 12)))
    const levelsDb = computeEnvelopeDb(
      sliceSeconds(output, sampleRate, 0.6, 1),
      outputPeriodFrames
    )
    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeGreaterThan(6)
  })
})
