import { describe, expect, it } from 'vitest'
import { addAccompaniment } from '../../../../tests/support/signals/addAccompaniment'
import { measureClickRatio } from '../../../../tests/dsp-probes/measureClickRatio'
import {
  applyEffect,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import { renderVoice } from '../../../../dev/offline/renderVoice'
import {
  computeCents,
  computePowerSpectrum,
  computeQuantile,
  createNoise,
  createSilence,
  createSpeech,
  createVowel,
  estimateDelayMs,
  estimateF0,
  measureBandDb,
  measureToneDb,
  sliceSeconds,
} from '../../../../tests/support/signals'
import { synthesizeSyllables } from '../../../../tests/support/signals/synthesizeSyllables'

const measureErrorCents = (
  samples: Float32Array,
  expectedHz: number,
  rate = sampleRate
) =>
  Math.abs(
    computeCents(
      estimateF0(samples, rate, {
        minHz: expectedHz / 2.5,
        maxHz: expectedHz * 2.5,
      }),
      expectedHz
    )
  )

describe.each([
  { effectId: 'chipmunk', octaveRatio: 2, maxDelayMs: 8 },
  { effectId: 'girl', octaveRatio: 2, maxDelayMs: 10 },
  { effectId: 'deep', octaveRatio: 0.5, maxDelayMs: 12.5 },
] as const)('$effectId', ({ effectId, octaveRatio, maxDelayMs }) => {
  it.each([
    { f0Hz: 60, sampleRate: 48000, rmsDb: -20 },
    { f0Hz: 131, sampleRate: 16000, rmsDb: -20 },
    { f0Hz: 173, sampleRate: 48000, rmsDb: -55 },
    { f0Hz: 220, sampleRate: 96000, rmsDb: -20 },
    { f0Hz: 311, sampleRate: 22050, rmsDb: -20 },
    { f0Hz: 415, sampleRate: 44100, rmsDb: -20 },
    { f0Hz: 1000, sampleRate: 48000, rmsDb: -20 },
  ])(
    'shifts $f0Hz Hz at $rmsDb dBFS, sampled at $sampleRate Hz, by an octave at intensity 100',
    async (options) => {
      const input = createVowel({ ...options, durationSeconds: 0.4 })
      const [output] = await renderVoice(input, {
        sampleRate: options.sampleRate,
        effectId,
        intensity: 100,
      })
      expect(
        measureErrorCents(
          output,
          octaveRatio * options.f0Hz,
          options.sampleRate
        )
      ).toBeLessThan(3)
    }
  )

  it.each([
    [110, 220],
    [110, 440],
    [330, 110],
  ])(
    'follows a legato leap from %d to %d Hz within 60 ms',
    async (firstHz, secondHz) => {
      const input = createSilence({ sampleRate, durationSeconds: 1.3 })
      const getF0Hz = (seconds: number) => (seconds < 1 ? firstHz : secondHz)
      synthesizeSyllables(
        input,
        [
          {
            startSeconds: 0,
            durationSeconds: 1.3,
            vowel: 'a',
            gain: 0.05,
            getF0Hz,
          },
        ],
        { sampleRate, seed: 1, formantRatio: 1 }
      )
      const output = sliceSeconds(
        await applyEffect(effectId, input, 100),
        sampleRate,
        1.06,
        1.14
      )
      expect(measureErrorCents(output, octaveRatio * secondHz)).toBeLessThan(10)
    }
  )

  it('shifts the voice, not the accompaniment 12 dB under it', async () => {
    const f0Hz = 233
    const voice = createVowel({ sampleRate, durationSeconds: 4, f0Hz })
    const [expectedDb, actualDb] = await Promise.all(
      [voice, addAccompaniment(voice, sampleRate, -12)].map(async (input) =>
        measureToneDb(
          computePowerSpectrum(
            await applyEffect(effectId, input, 100),
            sampleRate
          ),
          3 * octaveRatio * f0Hz
        )
      )
    )
    expect(Math.abs(actualDb - expectedDb)).toBeLessThan(2)
  })

  it.each([100, 260])(
    `delays a %d Hz talker by at most ${maxDelayMs} ms`,
    async (f0Hz) => {
      const input = createSpeech({ sampleRate, durationSeconds: 4, f0Hz })
      const [output] = await renderVoice(input, { sampleRate, effectId })
      expect(estimateDelayMs(input, output, sampleRate)).toBeLessThanOrEqual(
        maxDelayMs
      )
    }
  )

  it('adds no comb pattern to noise', async () => {
    const spectrum = computePowerSpectrum(
      await applyEffect(
        effectId,
        createNoise({ sampleRate, durationSeconds: 6 })
      ),
      sampleRate
    )
    const bandWidthHz = 8 * spectrum.binWidthHz
    const levelsDb = Array.from({ length: 80 }, (_, index) =>
      measureBandDb(
        spectrum,
        2000 + index * bandWidthHz,
        2000 + (index + 1) * bandWidthHz
      )
    )
    expect(
      computeQuantile(levelsDb, 1) - computeQuantile(levelsDb, 0)
    ).toBeLessThan(3)
  })

  it('makes no click while the intensity jumps between its extremes', async () => {
    const steps = Array.from({ length: 26 }, (_, index) => ({
      effectIntensity: index % 2 === 0 ? 1 : 100,
    }))
    expect(await measureClickRatio(effectId, 90, steps)).toBeLessThan(0.005)
  })
})
