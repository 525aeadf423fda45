import { PITCH_MODES, type EffectId } from '@belter/dsp'
import { describe, expect, it } from 'vitest'
import { measureClickRatio } from '../../../../../tests/dsp-probes/measureClickRatio'
import { measureVowelShift } from '../../../../../tests/dsp-probes/measureVowelShift'
import {
  createPitchProbe,
  sampleRate,
  type ShiftMeasurement,
} from '../../../../../tests/dsp-probes/probePitchMode'
import {
  computeCents,
  computeMedian,
  computeQuantile,
  createSinging,
  createSpeech,
} from '../../../../../tests/support/signals'
import { createAccompaniment } from '../../../../../tests/support/signals/addAccompaniment'

const pitchMode = 'in-key'
const SINGER_PITCHES_HZ = [100, 150, 250, 420]
/** For each of `SINGER_PITCHES_HZ`. */
const EXPECTED_OCTAVES = {
  robot: [0, -1, -1, -1],
  chipmunk: [1, 1, 1, 1],
  deep: [0, -1, -1, -1],
  girl: [1, 1, 0, 0],
  monster: [-1, -1, -1, -1],
  'baby-voice': [1, 1, 1, 0],
}
const PITCH_EFFECT_IDS = Object.keys(
  EXPECTED_OCTAVES
) as (keyof typeof EXPECTED_OCTAVES)[]
const SHIFTER_IDS = PITCH_EFFECT_IDS.filter((effectId) => effectId !== 'robot')

/** With this seed, the melody starts on `f0Hz`. */
const createSinger = (f0Hz: number, rmsDb = -22) =>
  createSinging({ sampleRate, durationSeconds: 2, f0Hz, rmsDb, seed: 12 })

function expectOctave({ frames }: ShiftMeasurement, octave: number) {
  const errors = frames.map(({ semitones }) =>
    Math.abs(semitones - 12 * octave)
  )
  expect(errors.length).toBeGreaterThan(40)
  expect(computeQuantile(errors, 0.9)).toBeLessThan(0.6)
}

const measureVowel = (effectId: EffectId, f0Hz: number, intensity?: number) =>
  measureVowelShift(f0Hz, { sampleRate: 48000, effectId, pitchMode, intensity })

describe.each(PITCH_EFFECT_IDS)('%s', (effectId) => {
  it.each(SINGER_PITCHES_HZ)(
    'keeps a %d Hz singer in key, in the octave that suits them',
    async (f0Hz) => {
      const probe = await createPitchProbe({ effectId, pitchMode })
      expectOctave(
        probe.measureShift(createSinger(f0Hz)),
        EXPECTED_OCTAVES[effectId][SINGER_PITCHES_HZ.indexOf(f0Hz)]
      )
    }
  )

  it('makes no click when the mode changes', async () => {
    const measureRatio = (modeIndices: number[]) =>
      measureClickRatio(
        effectId,
        170,
        modeIndices.map((index) => ({ pitchMode: PITCH_MODES[index] }))
      )
    // Breath and growl have a large second difference of their own.
    const steadyRatios = await Promise.all(
      [0, 1, 2].map((index) => measureRatio([index, index]))
    )
    expect(await measureRatio([0, 1, 2, 1, 0, 2, 0])).toBeLessThan(
      Math.max(0.005, 1.5 * Math.max(...steadyRatios))
    )
  })
})

it.each(SHIFTER_IDS)(
  'moves the formants of %s with the intensity, and not its pitch',
  async (effectId) => {
    const [weak, strong] = await Promise.all(
      [20, 70].map((intensity) => measureVowel(effectId, 140, intensity))
    )
    expect(Math.abs(strong.shiftCents - weak.shiftCents)).toBeLessThan(15)
    expect(
      Math.sign(weak.shiftCents) *
        computeCents(strong.envelopeRatio, weak.envelopeRatio)
    ).toBeGreaterThan(150)
  }
)

// Monster's growl sets it apart, and flattens the envelope that this measures.
it.each([100, 150, 250])(
  'separates the shifters of a %d Hz singer by an octave, or by 2 semitones in the formants',
  async (f0Hz) => {
    const shifts = await Promise.all(
      (['auto-tune', 'chipmunk', 'deep', 'girl', 'baby-voice'] as const).map(
        async (effectId) => ({
          effectId,
          ...(await measureVowel(effectId, f0Hz)),
        })
      )
    )
    for (const [index, first] of shifts.entries()) {
      for (const second of shifts.slice(index + 1)) {
        expect(
          Math.max(
            Math.abs(first.shiftCents - second.shiftCents),
            Math.abs(computeCents(first.envelopeRatio, second.envelopeRatio))
          ),
          `${first.effectId} and ${second.effectId}`
        ).toBeGreaterThan(200)
      }
    }
  }
)

it("snaps Robot's carrier to semitones", async () => {
  const probe = await createPitchProbe({ effectId: 'robot', pitchMode })
  const errorsCents = probe
    .measureShift(createSinger(222))
    .frames.map(({ outputHz }) => computeCents(outputHz, 440))
    .map((cents) => Math.abs(cents - 100 * Math.round(cents / 100)))
  expect(computeMedian(errorsCents)).toBeLessThan(3)
})

describe('the octave', () => {
  const createGirlProbe = () =>
    createPitchProbe({ effectId: 'girl', pitchMode })

  it('stays for a high, loud chorus and is chosen again for the next song', async () => {
    const probe = await createGirlProbe()
    expectOctave(probe.measureShift(createSinger(130, -40)), 1)
    expectOctave(probe.measureShift(createSinger(330, -18)), 1)
    probe.setParameters({ songNumber: 1 })
    expectOctave(probe.measureShift(createSinger(330)), 0)
    expectOctave(probe.measureShift(createSinger(130)), 0)
    probe.setParameters({ songNumber: 2 })
    expectOctave(probe.measureShift(createSinger(330)), 0)
  })

  it('stays when the singer talks, or tries another effect, during the song', async () => {
    const probe = await createGirlProbe()
    probe.processSignal(createSinger(250))
    probe.setParameters({ effectId: 'echo', pitchMode: 'adaptive' })
    probe.processSignal(
      createSpeech({ sampleRate, durationSeconds: 3, f0Hz: 120 })
    )
    probe.setParameters({ effectId: 'girl', pitchMode })
    expectOctave(probe.measureShift(createSinger(130)), 0)
  })

  it('is chosen for the singer, not for the introduction in the mic', async () => {
    const probe = await createGirlProbe()
    probe.processSignal(
      createAccompaniment({ sampleRate, durationSeconds: 5, rmsDb: -34 })
    )
    expectOctave(probe.measureShift(createSinger(330)), 0)
  })
})
