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

describe('Chipmunk', () => {
  it('raises pitch and formants by 9 semitones at the default intensity', async () => {
    const shift = await measureVowelShift(120, {
      sampleRate,
      effectId: 'chipmunk',
    })
    expect(Math.abs(shift.shiftCents - 900)).toBeLessThan(4)
    expect(shift.envelopeRatio / 2 ** 0.75).toBeCloseTo(1, 1)
  })

  it('removes a tone that would alias', async () => {
    const spectrum = await measureSineSpectrum('chipmunk', 15000)
    expect(measureBandDb(spectrum, 0, sampleRate / 2)).toBeLessThan(
      DEFAULT_RMS_DB - 50
    )
  })
})
