import { describe, expect, it } from 'vitest'
import {
  createPitchProbe,
  sampleRate,
  type ShiftMeasurement,
} from '../../../../../tests/dsp-probes/probePitchMode'
import { measureVowelShift } from '../../../../../tests/dsp-probes/measureVowelShift'
import {
  applyGainDb,
  computePowerSpectrum,
  concatenateSignals,
  createSilence,
  createSpeech,
  createVowel,
  measureBandDb,
  measureToneDb,
  mixSignals,
} from '../../../../../tests/support/signals'
import { createAccompaniment } from '../../../../../tests/support/signals/addAccompaniment'

const pitchMode = 'adaptive'
const RANGES = {
  girl: { minHz: 200, maxHz: 320, direction: 1 },
  deep: { minHz: 68, maxHz: 135, direction: -1 },
}

const createTalker = (f0Hz: number, durationSeconds: number, rmsDb = -22) =>
  createSpeech({
    sampleRate,
    durationSeconds,
    f0Hz,
    rmsDb,
    formantRatio: f0Hz > 160 ? 1.17 : 1,
    seed: f0Hz,
  })

function expectInRange(
  { medianOutputHz, medianSemitones }: ShiftMeasurement,
  effectId: keyof typeof RANGES
) {
  const { minHz, maxHz, direction } = RANGES[effectId]
  expect(medianOutputHz).toBeGreaterThanOrEqual(minHz)
  expect(medianOutputHz).toBeLessThanOrEqual(maxHz)
  expect(direction * medianSemitones).toBeGreaterThanOrEqual(2)
}

describe.each([80, 110, 150, 200, 270])('a %d Hz talker', (f0Hz) => {
  const talker = createTalker(f0Hz, 4)

  it.each([
    ['girl', 'baby-voice'],
    ['deep', 'monster'],
  ] as const)(
    'gets a steady %s in its range after 1 s, and %s beyond it',
    async (effectId, extremeEffectId) => {
      const [shift, extremeShift] = await Promise.all(
        [effectId, extremeEffectId].map(async (effectId) =>
          (await createPitchProbe({ effectId, pitchMode })).measureShift(
            talker,
            1
          )
        )
      )
      expectInRange(shift, effectId)
      expect(shift.deviationSemitones).toBeLessThan(0.1)
      expect(
        RANGES[effectId].direction *
          (extremeShift.medianSemitones - shift.medianSemitones)
      ).toBeGreaterThan(2)
    }
  )
})

describe.each(['girl', 'deep'] as const)('%s', (effectId) => {
  it.each([
    { firstHz: 90, secondHz: 240, secondRmsDb: -22 },
    { firstHz: 240, secondHz: 90, secondRmsDb: -22 },
    { firstHz: 110, secondHz: 150, secondRmsDb: -22 },
    { firstHz: 110, secondHz: 210, secondRmsDb: -40 },
  ])(
    'follows within 3 s when $firstHz Hz is replaced by $secondHz Hz at $secondRmsDb dBFS',
    async ({ firstHz, secondHz, secondRmsDb }) => {
      const talker = createTalker(secondHz, 4.5, secondRmsDb)
      const probe = await createPitchProbe({ effectId, pitchMode })
      const expected = probe.measureShift(talker, 3)
      probe.processSignal(createTalker(firstHz, 6))
      const actual = probe.measureShift(talker, 3)
      expectInRange(actual, effectId)
      expect(actual.deviationSemitones).toBeLessThan(0.1)
      expect(
        Math.abs(actual.medianSemitones - expected.medianSemitones)
      ).toBeLessThan(2)
    }
  )

  it.each([90, 240])(
    'puts a first phrase of 0.6 s at %d Hz in range',
    async (f0Hz) => {
      const probe = await createPitchProbe({ effectId, pitchMode })
      expectInRange(probe.measureShift(createTalker(f0Hz, 0.6)), effectId)
    }
  )

  it('ignores music 12 dB under the voice, before, during and after speech', async () => {
    const music = createAccompaniment({
      sampleRate,
      durationSeconds: 8,
      rmsDb: -34,
    })
    const probe = await createPitchProbe({ effectId, pitchMode })
    const talker = createTalker(190, 1.5)
    const syllable = createTalker(190, 0.3)
    const referenceProbe = await createPitchProbe({ effectId, pitchMode })
    referenceProbe.processSignal(talker)
    const expected = referenceProbe.measureShift(syllable).medianSemitones
    probe.processSignal(music)
    for (const input of [
      mixSignals(talker, music.subarray(0, talker.length)),
      music,
    ]) {
      probe.processSignal(input)
      expect(
        Math.abs(probe.measureShift(syllable).medianSemitones - expected)
      ).toBeLessThan(1)
    }
  })

  it('ignores its own output, returning 18 dB down in each pause', async () => {
    const phrase = createTalker(150, 1)
    const probe = await createPitchProbe({ effectId, pitchMode })
    const expected = probe.measureShift(concatenateSignals(phrase, phrase), 1)
    for (let count = 0; count < 4; count++) {
      const output = probe.processSignal(phrase)
      probe.processSignal(applyGainDb(output.subarray(sampleRate / 2), -18))
    }
    expect(
      probe.measureShift(createTalker(150, 0.3)).medianSemitones
    ).toBeCloseTo(expected.medianSemitones, 0)
  })

  it('shifts further with each rise of the intensity', async () => {
    const talker = createTalker(140, 1.2)
    const probe = await createPitchProbe({ effectId, pitchMode })
    probe.processSignal(talker)
    let previousSemitones = 0
    for (const effectIntensity of [10, 40, 70, 100]) {
      probe.setParameters({ effectIntensity })
      const semitones = Math.abs(
        probe.measureShift(talker, 0.4).medianSemitones
      )
      expect(semitones).toBeGreaterThan(previousSemitones + 1)
      previousSemitones = semitones
    }
  })

  it('moves the formants further for the talker whose pitch it moves further', async () => {
    const [low, high] = await Promise.all(
      [95, 200].map((f0Hz) =>
        measureVowelShift(f0Hz, { sampleRate: 48000, effectId, pitchMode })
      )
    )
    expect(low.envelopeRatio / high.envelopeRatio).toBeGreaterThan(1.05)
  })
})

it('keeps the talker across a change of effect and a restart of the mic', async () => {
  const probe = await createPitchProbe({ effectId: 'echo', pitchMode })
  const pause = createSilence({ sampleRate, durationSeconds: 0.2 })
  probe.processSignal(createTalker(85, 2))
  probe.setParameters({ isMicOpen: false })
  probe.processSignal(pause)
  probe.setParameters({
    isMicOpen: true,
    effectId: 'girl',
    effectIntensity: 75,
  })
  probe.processSignal(pause)
  // A stressed syllable, which a new estimate would take for a higher talker.
  const syllable = createVowel({ sampleRate, durationSeconds: 0.2, f0Hz: 130 })
  expect(probe.measureShift(syllable).medianSemitones).toBeCloseTo(16.8, 1)
})

it.each([80, 270])(
  "keeps Chipmunk's fixed ratio for a %d Hz talker",
  async (f0Hz) => {
    const probe = await createPitchProbe({ effectId: 'chipmunk', pitchMode })
    expect(
      probe.measureShift(createTalker(f0Hz, 1.5)).medianSemitones
    ).toBeCloseTo(9, 0.7)
  }
)

it.each([
  { effectId: 'girl', f0Hz: 80, semitones: 16.8 },
  { effectId: 'baby-voice', f0Hz: 80, semitones: 19 },
  { effectId: 'deep', f0Hz: 270, semitones: -13 },
  { effectId: 'deep', f0Hz: 270, semitones: -19, intensity: 100 },
] as const)(
  'keeps all but the harmonics 25 dB down at $semitones semitones',
  async ({ f0Hz, semitones, ...options }) => {
    const probe = await createPitchProbe({ ...options, pitchMode })
    const output = probe.processSignal(
      createVowel({ sampleRate, durationSeconds: 2, f0Hz })
    )
    const spectrum = computePowerSpectrum(
      output.subarray(sampleRate),
      sampleRate
    )
    const outputHz = f0Hz * 2 ** (semitones / 12)
    const totalDb = measureBandDb(spectrum, 0, sampleRate / 2)
    for (let harmonicHz = 0; harmonicHz < 3000; harmonicHz += outputHz)
      expect(
        measureBandDb(spectrum, harmonicHz + 10, harmonicHz + outputHz - 10)
      ).toBeLessThan(totalDb - 25)
    expect(measureToneDb(spectrum, outputHz), 'fundamental').toBeGreaterThan(
      totalDb - 20
    )
  }
)
