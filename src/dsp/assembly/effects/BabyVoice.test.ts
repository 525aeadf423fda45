import { describe, expect, it } from 'vitest'
import { measureVowelShift } from '../../../../tests/dsp-probes/measureVowelShift'

describe('Baby Voice', () => {
  it('raises the formants further than the pitch', async () => {
    const shift = await measureVowelShift(120, {
      sampleRate: 48000,
      effectId: 'baby-voice',
    })
    expect(Math.abs(shift.shiftCents - 560)).toBeLessThan(5)
    expect(shift.envelopeRatio).toBeCloseTo(1.49, 1)
  })
})
