import { describe, expect, it } from 'vitest'
import { measureVowelShift } from '../../../../tests/dsp-probes/measureVowelShift'
import {
  applyEffect,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import {
  computeCents,
  computeQuantile,
  createSilence,
  createSinging,
  trackF0,
} from '../../../../tests/support/signals'

const trackCents = (samples: Float32Array) =>
  trackF0(samples, sampleRate, { minHz: 80 })
    .filter(Number.isFinite)
    .map((f0Hz) => computeCents(f0Hz, 220))

const measureDetuneCents = (samples: Float32Array) =>
  computeQuantile(
    trackCents(samples).map((cents) =>
      Math.abs(cents - 100 * Math.round(cents / 100))
    ),
    0.8
  )

describe('Auto-Tune', () => {
  it.each([112, 335])(
    'tunes 80%% of a melody around %d Hz to within 20 cents at intensity 100',
    async (f0Hz) => {
      const input = createSinging({ sampleRate, durationSeconds: 4, f0Hz })
      expect(measureDetuneCents(input)).toBeGreaterThan(30)
      expect(
        measureDetuneCents(await applyEffect('auto-tune', input, 100))
      ).toBeLessThan(20)
    }
  )

  it('corrects half of the error at intensity 35 and keeps the formants', async () => {
    const shift = await measureVowelShift(110 * 2 ** (40 / 1200), {
      sampleRate,
      effectId: 'auto-tune',
      intensity: 35,
    })
    expect(Math.abs(shift.shiftCents + 20)).toBeLessThan(3)
    expect(shift.envelopeRatio).toBeCloseTo(1, 1)
  })

  it('holds one note while the pitch oscillates around the midpoint of two', async () => {
    let phase = 0
    const input = createSilence({ sampleRate, durationSeconds: 2 }).map(
      (_, index) => {
        const cents = 50 + 8 * Math.sin((2 * Math.PI * 3 * index) / sampleRate)
        phase += (2 * Math.PI * 220 * 2 ** (cents / 1200)) / sampleRate
        return 0.1 * Math.sin(phase)
      }
    )
    const cents = trackCents(await applyEffect('auto-tune', input, 100)).slice(
      15
    )
    expect(Math.max(...cents) - Math.min(...cents)).toBeLessThan(8)
  })
})
