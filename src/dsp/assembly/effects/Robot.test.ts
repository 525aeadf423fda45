import { describe, expect, it } from 'vitest'
import { measureVowelShift } from '../../../../tests/dsp-probes/measureVowelShift'
import {
  applyEffect,
  measureSegmentDb,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import {
  computeCents,
  computeQuantile,
  createNoise,
  createSpeech,
  trackF0,
} from '../../../../tests/support/signals'

const CARRIER_HZ = 110

describe('Robot', () => {
  it.each([80, 150, 420])(
    'puts 90%% of the voiced frames of a %d Hz talker within 50 cents of the carrier',
    async (f0Hz) => {
      const output = await applyEffect(
        'robot',
        createSpeech({ sampleRate, durationSeconds: 3, f0Hz })
      )
      const errorsCents = trackF0(output, sampleRate, { minHz: 60 })
        .filter(Number.isFinite)
        .map((hz) => Math.abs(computeCents(hz, CARRIER_HZ)))
      expect(errorsCents.length).toBeGreaterThan(60)
      expect(computeQuantile(errorsCents, 0.9)).toBeLessThan(50)
    }
  )

  it.each([44100, 48000])('keeps the formants at %d Hz', async (sampleRate) => {
    const shift = await measureVowelShift(140, {
      sampleRate,
      effectId: 'robot',
    })
    expect(shift.envelopeRatio).toBeCloseTo(1, 1)
  })

  it('moves the pitch halfway to the carrier at intensity 20', async () => {
    const shift = await measureVowelShift(2 * CARRIER_HZ, {
      sampleRate,
      effectId: 'robot',
      intensity: 20,
    })
    expect(Math.abs(shift.shiftCents + 600)).toBeLessThan(10)
  })

  it('leaves unvoiced sound unvoiced and at its level', async () => {
    const input = createNoise({ sampleRate, durationSeconds: 1.5 })
    const output = await applyEffect('robot', input)
    expect(trackF0(output, sampleRate).filter(Number.isFinite)).toEqual([])
    expect(
      Math.abs(measureSegmentDb(output, 0.5) - measureSegmentDb(input, 0.5))
    ).toBeLessThan(2)
  })
})
