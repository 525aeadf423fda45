import { describe, expect, test } from 'vitest'
import { createMixerInRoom } from '../../../../tests/dsp-probes/createMixerInRoom'
import {
  computeEnvelopeDb,
  computePeak,
  computeRmsDb,
  concatenateSignals,
  createNoise,
  createSilence,
  createSinging,
  createSpeech,
  createVowel,
  estimateF0,
  mixSignals,
  scaleToRmsDb,
  sliceSeconds,
} from '../../../../tests/support/signals'

const sampleRate = 16000
const APP_CHAIN = { feedbackControlEnabled: true, voiceCleanupEnabled: true }
const ROOMS = {
  home: {},
  hall: { reverberationSeconds: 1.5, directToReverberantDb: -6 },
}

const createPause = (durationSeconds) =>
  createSilence({ sampleRate, durationSeconds })
const createPhrase = (durationSeconds, options?) =>
  createSpeech({ sampleRate, durationSeconds, ...options })
const createNote = (durationSeconds) =>
  createVowel({ sampleRate, durationSeconds, f0Hz: 150 })
const createRoomNoise = (durationSeconds, rmsDb = -65) =>
  createNoise({ sampleRate, durationSeconds, rmsDb, cutoffHz: 300 })
const addSound = (background, startSeconds, sound) =>
  mixSignals(background, concatenateSignals(createPause(startSeconds), sound))
const findOnsetIndex = (samples) =>
  samples.findIndex((sample) => Math.abs(sample) > 0.03)

function createEnsemble(createVoice, voiceCount, rmsDb) {
  const [first, ...others] = Array.from({ length: voiceCount }, (_, index) =>
    createVoice({
      sampleRate,
      durationSeconds: 9,
      seed: 10 + index,
      f0Hz: 110 + 37 * index,
    })
  )
  return scaleToRmsDb(mixSignals(first, ...others), rmsDb)
}

const createRepeater = (options = {}, route?) =>
  createMixerInRoom(
    { sampleRate, effectId: 'none', ...options },
    { micUsage: 'repeat' },
    route
  )

describe('detection', () => {
  test('plays the phrase unchanged after it ends, with its soft first consonant', async () => {
    const consonant = createNoise({
      sampleRate,
      durationSeconds: 0.15,
      rmsDb: -52,
    })
    const phrase = concatenateSignals(
      consonant,
      createPause(0.06),
      createPhrase(0.6),
      createPause(0.45),
      createPhrase(0.6)
    )
    const { processSignal } = await createRepeater()
    const { output, playbacks } = processSignal(
      addSound(createRoomNoise(7, -75), 1, phrase)
    )
    const startIndex = findOnsetIndex(output) - findOnsetIndex(phrase)
    const getEnvelope = (samples) => computeEnvelopeDb(samples, sampleRate / 20)
    const outputEnvelope = getEnvelope(output.subarray(startIndex))
    expect(playbacks).toHaveLength(1)
    expect((startIndex - phrase.length) / sampleRate - 1).toBeCloseTo(0.7, 1)
    getEnvelope(phrase).forEach((levelDb, index) => {
      if (levelDb > -55) expect(outputEnvelope[index]).toBeCloseTo(levelDb, 0)
    })
  })

  test.each([
    [
      'a quiet voice',
      3,
      () => createPhrase(2, { rmsDb: -52 }),
      () => createRoomNoise(9, -70),
    ],
    [
      'a voice 6 dB above a fan',
      3,
      () => createPhrase(2),
      () => createRoomNoise(9, -26),
    ],
    [
      'a voice 10 dB above a crowd',
      3,
      () => createPhrase(2),
      () => createEnsemble(createSpeech, 5, -30),
    ],
    [
      'a voice that starts with the mic',
      0,
      () => createPhrase(2),
      () => createRoomNoise(6),
    ],
    ['one short word', 1, () => createNote(0.2), () => createRoomNoise(3)],
    ['a held note', 1, () => createNote(5), () => createRoomNoise(13, -45)],
  ])(
    'repeats %s once and whole',
    async (_name, startSeconds, createSound, createBackground) => {
      const sound = createSound()
      const { processSignal } = await createRepeater()
      const { playbacks } = processSignal(
        addSound(createBackground(), startSeconds, sound)
      )
      expect(playbacks).toHaveLength(1)
      const extraSeconds =
        playbacks[0].endSeconds -
        playbacks[0].startSeconds -
        sound.length / sampleRate
      expect(extraSeconds).toBeGreaterThan(0)
      expect(extraSeconds).toBeLessThan(1.3)
    }
  )

  test.each([
    [
      'taps',
      () =>
        createRoomNoise(5).map((sample, index) =>
          index % 6000 === 5999 ? 0.9 : sample
        ),
    ],
    [
      'noise after leading zeros',
      () => concatenateSignals(createPause(0.2), createRoomNoise(8, -30)),
    ],
    [
      'a fan that starts',
      () => addSound(createRoomNoise(20, -55), 1, createRoomNoise(19, -43)),
    ],
  ])('ignores %s', async (_name, createSound) => {
    const { mixer, processSignal } = await createRepeater()
    expect(computePeak(processSignal(createSound()).output)).toBe(0)
    expect(mixer.getStatus().phraseState).toBe('listening')
  })

  test.each([
    ['repeat', 20],
    ['preview', 5],
  ])('%s ends a phrase after %i s', async (micUsage, maxSeconds) => {
    const { mixer, processSignal } = await createRepeater()
    mixer.setParameters({ micUsage })
    const second = createPhrase(1)
    const speech = concatenateSignals(
      createPause(1),
      createNote(0.5),
      ...Array(maxSeconds + 1).fill(second)
    )
    const { output, playbacks } = processSignal(speech)
    const { startSeconds } = playbacks[0]
    expect(startSeconds - 1).toBeCloseTo(maxSeconds, 0)
    expect(
      estimateF0(
        sliceSeconds(output, sampleRate, startSeconds, startSeconds + 0.5),
        sampleRate
      )
    ).toBeCloseTo(150, 0)
  })
})

describe('self-triggering', () => {
  test.each([
    ['none', 'home', 24, 24, 20],
    ['echo', 'home', 200, 0, 15],
    ['reverb', 'hall', 400, 40, 15],
    ['echo', 'hall', 2000, 2000, 5],
    ['none', 'home', 2000, 0, 15],
    ['robot', 'hall', 2300, 20, -5],
    ['fighter-pilot', 'home', 1200, 0, 10],
  ])(
    '%s plays once in a %s, %i ms late with %i ms reported and a gain of %i dB',
    async (effectId, room, delayMs, roundTripLatencyMs, gainDb) => {
      const { processSignal } = await createRepeater(
        { ...APP_CHAIN, effectId, intensity: 100, roundTripLatencyMs },
        { room: ROOMS[room], delayMs, gainDb }
      )
      expect(
        processSignal(addSound(createRoomNoise(8), 0.3, createPhrase(0.7)))
          .playbacks
      ).toHaveLength(1)
    }
  )

  test('ignores the mic until the playback has made the reported round trip', async () => {
    const { processSignal } = await createRepeater({ roundTripLatencyMs: 2000 })
    const sound = [0.5, 3.5, 6].reduce(
      (mix, startSeconds, seed) =>
        addSound(mix, startSeconds, createPhrase(0.6, { seed })),
      createRoomNoise(8)
    )
    const { playbacks } = processSignal(sound)
    expect(
      playbacks.map(({ startSeconds }) => Math.round(startSeconds))
    ).toEqual([2, 7])
  })

  test.each([
    ['headphones', undefined],
    ['a loud speaker', { delayMs: 24, gainDb: 15 }],
  ])(
    'on %s, takes a new phrase 0.6 s after the playback',
    async (_name, route) => {
      const { processSignal } = await createRepeater({}, route)
      const sound = addSound(
        addSound(createRoomNoise(6), 0.3, createPhrase(1)),
        3.7,
        createPhrase(0.8, { seed: 5 })
      )
      expect(processSignal(sound).playbacks).toHaveLength(2)
    }
  )

  test.each([50, 2000])(
    'music that is %i ms late is no phrase, nor is a jump of its volume, but a voice over it is',
    async (delayMs) => {
      const music = createEnsemble(createSinging, 3, -20)
      const route = { delayMs, gainDb: -20 }
      const { processSignal } = await createRepeater({}, route)
      processSignal(createRoomNoise(1))
      expect(processSignal(createRoomNoise(9), music).playbacks).toEqual([])
      route.gainDb = -6
      expect(processSignal(createRoomNoise(9), music).playbacks).toEqual([])
      expect(
        processSignal(addSound(createRoomNoise(4), 1, createPhrase(1)), music)
          .playbacks
      ).toHaveLength(1)
    }
  )
})

describe('stored phrase', () => {
  const note = addSound(createRoomNoise(3), 0.5, createNote(0.6))

  test.each([2, 3])(
    'replays in another effect within 150 ms of a request at %i s',
    async (seconds) => {
      const { mixer, processSignal } = await createRepeater(APP_CHAIN)
      processSignal(sliceSeconds(note, sampleRate, 0, seconds))
      mixer.setParameters({
        effectId: 'chipmunk',
        effectIntensity: 100,
        replayNumber: 1,
      })
      const { output } = processSignal(createRoomNoise(1))
      expect(findOnsetIndex(output) / sampleRate).toBeLessThan(0.1)
      expect(
        estimateF0(sliceSeconds(output, sampleRate, 0.1, 0.15), sampleRate, {
          minHz: 100,
        })
      ).toBeCloseTo(300, -1)
      expect(
        computeRmsDb(sliceSeconds(output, sampleRate, 0.5, 0.6))
      ).toBeGreaterThan(-36)
    }
  )

  test.each([
    [{ isMicOpen: false }, { isMicOpen: true }],
    [{ micUsage: 'preview' }, { micUsage: 'repeat' }],
    [{ phraseNumber: 1 }, {}],
  ])('is gone after %j', async (parameters, laterParameters) => {
    const { mixer, processSignal } = await createRepeater()
    processSignal(note)
    expect(mixer.getStatus().hasPhrase).toBe(true)
    mixer.setParameters(parameters)
    processSignal(createRoomNoise(0.1))
    mixer.setParameters({ ...laterParameters, replayNumber: 1 })
    expect(computePeak(processSignal(createRoomNoise(1)).output)).toBe(0)
    expect(mixer.getStatus().hasPhrase).toBe(false)
  })

  test('never holds what was said while muted', async () => {
    const { mixer, processSignal } = await createRepeater()
    mixer.setParameters({ isMuted: true })
    processSignal(sliceSeconds(note, sampleRate, 0, 1.2))
    mixer.setParameters({ isMuted: false })
    expect(computePeak(processSignal(createRoomNoise(2)).output)).toBe(0)
  })

  test('a preview takes one phrase, and its effect reaches neither the recording nor the live mic', async () => {
    const { mixer, processSignal } = await createRepeater()
    mixer.setParameters({
      micUsage: 'preview',
      previewEffectId: 'chipmunk',
      previewEffectIntensity: 100,
    })
    const { output, recording, playbacks } = processSignal(
      concatenateSignals(note, createRoomNoise(2), note)
    )
    expect(playbacks).toHaveLength(1)
    expect(
      estimateF0(sliceSeconds(output, sampleRate, 2, 2.3), sampleRate)
    ).toBeCloseTo(300, -1)
    expect(computePeak(recording)).toBe(0)

    mixer.setParameters({ previewEffectId: 'reverb', replayNumber: 1 })
    processSignal(createPause(0.4))
    mixer.setParameters({ micUsage: 'live' })
    const transition = processSignal(createPause(0.2))
    expect(computePeak(transition.recording)).toBeLessThan(1e-6)
    expect(
      computePeak(sliceSeconds(transition.output, sampleRate, 0.03))
    ).toBeLessThan(1e-6)
    mixer.setParameters({ previewEffectId: 'chipmunk' })
    expect(
      estimateF0(processSignal(createNote(0.3)).output, sampleRate)
    ).toBeCloseTo(150, 0)
  })
})

test.each([
  [
    { micUsage: 'live', isMuted: true },
    { isMuted: false, micUsage: 'repeat' },
  ],
  [{ micUsage: 'preview' }, { isMuted: true, micUsage: 'live' }],
  [{ micUsage: 'speaker-test' }, { isMuted: true, micUsage: 'live' }],
])('no live voice is output in a change from %j to %j', async (...steps) => {
  const { mixer, processSignal } = await createRepeater({ effectId: 'echo' })
  for (const parameters of steps) {
    mixer.setParameters(parameters)
    expect(computePeak(processSignal(createNote(0.3)).output)).toBe(0)
  }
})
