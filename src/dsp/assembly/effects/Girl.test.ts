import { describe, expect, it } from 'vitest'
import { measureVowelShift } from '../../../../tests/dsp-probes/measureVowelShift'
import {
  measureSineSpectrum,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import {
  DEFAULT_RMS_DB,
  measureBandDb,
} from '../../../../tests/support/signals'

describe('Girl', () => {
  it('raises the pitch by 9 semitones and the formants by 18% at the default intensity', async () => {
    const shift = await measureVowelShift(120, { sampleRate, effectId: 'girl' })
    expect(Math.abs(shift.shiftCents - 900)).toBeLessThan(5)
    expect(shift.envelopeRatio / 1.18).toBeCloseTo(1, 1)
  })

  it('adds breath noise 30 to 45 dB under the voice', async () => {
    const breathDb =
      measureBandDb(await measureSineSpectrum('girl', 200), 2000, 6000) -
      DEFAULT_RMS_DB
    expect(breathDb).toBeGreaterThan(-45)
    expect(breathDb).toBeLessThan(-30)
  })
})
