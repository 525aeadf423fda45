import { describe, expect, test } from 'vitest'
import {
  renderOpenLoop,
  simulateLoop,
  type SimulationOptions,
} from '../../../../tests/dsp-probes/simulateLoop'
import {
  createSchedule,
  createTestVoice,
  measureFidelity,
} from '../../../../tests/support/room'
import {
  computeRmsDb,
  concatenateSignals,
  createCrowd,
  createNoise,
  createSine,
  createSinging,
  createVowel,
  mixSignals,
  sliceSeconds,
} from '../../../../tests/support/signals'
import { createAccompaniment } from '../../../../tests/support/signals/addAccompaniment'

// Each limit lies between the results with and without the mechanism that the test names.

/** The canceller's own rate, at which the room costs least. */
const sampleRate = 16000

const createVoice = (durationSeconds, options?) =>
  createTestVoice(durationSeconds, { sampleRate, ...options })
const createHiss = (durationSeconds, rmsDb, options?) =>
  createNoise({ sampleRate, durationSeconds, rmsDb, ...options })

function createMusic(durationSeconds, rmsDb) {
  const channel = mixSignals(
    createAccompaniment({ sampleRate, durationSeconds, rmsDb }),
    createHiss(durationSeconds, rmsDb - 21, { seed: 4 })
  )
  return [channel, channel] as const
}

/** Compares the output with the open loop's, from `startSeconds` on. */
async function measureLoop(startSeconds: number, loop: SimulationOptions) {
  const options = { sampleRate, ...loop }
  const { output } = await simulateLoop(options)
  const expected = await renderOpenLoop(options)
  const error = output.map((sample, index) => sample - expected[index])
  return {
    ...measureFidelity(output, expected, startSeconds, options.sampleRate),
    errorDb: computeRmsDb(
      sliceSeconds(error, options.sampleRate, startSeconds)
    ),
  }
}

describe('a changing path', () => {
  test("the gain's fall reveals a room that changes within a second", async () => {
    const { sdrDb } = await measureLoop(5, {
      sampleRate: 48000,
      voice: createTestVoice(7),
      loopDelayMs: 24,
      getGainDb: () => 22,
      getRoomChange: createSchedule([5, 0], [5.7, 1]),
    })
    expect(sdrDb).toBeGreaterThan(1)
  })

  test('the band scores follow a room that changes in a pause', async () => {
    const { errorDb } = await measureLoop(3, {
      voice: mixSignals(createHiss(7, -60), createVoice(2)),
      room: { directToReverberantDb: -10, reverberationSeconds: 0.9 },
      loopDelayMs: 200,
      getGainDb: () => 20,
      getRoomChange: createSchedule([3, 0], [5, 1]),
    })
    expect(errorDb).toBeLessThan(-50)
  })

  test('variance inflation corrects taps that hum has biased before the volume rises', async () => {
    const { errorDb } = await measureLoop(10, {
      voice: mixSignals(
        createVoice(13, { f0Hz: 200 }),
        createSine({
          sampleRate,
          durationSeconds: 5,
          frequencyHz: 60,
          rmsDb: -55,
        }),
        createHiss(5, -55, { cutoffHz: 20, seed: 3 })
      ),
      loopDelayMs: 24,
      getGainDb: createSchedule([0, -3], [10, 26]),
    })
    expect(errorDb).toBeLessThan(-29)
  })

  test("the process noise starts at a hand's, and stays there while the filter is new", async () => {
    const { sdrDb } = await measureLoop(1, {
      voice: concatenateSignals(
        createHiss(1, -70),
        createVoice(2, { f0Hz: 250, formantRatio: 1.3 })
      ),
      swayMetres: 0.15,
      room: { seed: 3, directToReverberantDb: -8 },
      loopDelayMs: 100,
      getGainDb: () => 9,
    })
    expect(sdrDb).toBeGreaterThan(4.5)
  })
})

describe('finding feedback', () => {
  test('loop noise finds a loudspeaker that is turned up from silence', async () => {
    const { sdrDb } = await measureLoop(6, {
      voice: createVoice(10),
      room: { directToReverberantDb: -15 },
      loopDelayMs: 24,
      getGainDb: createSchedule([6, -100], [6, -5], [8, 10]),
    })
    expect(sdrDb).toBeGreaterThan(8)
  })

  test('coherence finds a weak loop in a crowd, before the filter cancels anything', async () => {
    const { errorDb } = await measureLoop(0, {
      voice: createCrowd({ sampleRate, durationSeconds: 3, rmsDb: -50 }),
      voiceCleanupEnabled: true,
      room: { directToReverberantDb: 6, reverberationSeconds: 1.5 },
      loopDelayMs: 24,
      getGainDb: () => 3,
    })
    expect(errorDb).toBeLessThan(-50.5)
  })

  test('strong cancellation finds a pure note that circles the loop', async () => {
    const { errorDb } = await measureLoop(0.6, {
      voice: mixSignals(
        createHiss(3, -75),
        createSinging({
          sampleRate,
          durationSeconds: 0.4,
          f0Hz: 200,
          rmsDb: -30,
          seed: 2,
        })
      ),
      voiceCleanupEnabled: true,
      limiterThreshold: 0.05,
      room: { seed: 2, directToReverberantDb: 3 },
      loopDelayMs: 200,
      getGainDb: () => 14,
    })
    expect(errorDb).toBeLessThan(-43)
  })

  test('the bass prior holds a room that booms from the start', async () => {
    const { errorDb } = await measureLoop(0, {
      voice: createHiss(2, -60),
      room: { seed: 2, lowHz: 60, highHz: 450 },
      loopDelayMs: 120,
      getGainDb: () => 24,
    })
    expect(errorDb).toBeLessThan(-43)
  })

  test("a wall's echo of the voice does not pass for a shorter loop", async () => {
    const speech = createTestVoice(4)
    const { sdrDb } = await measureLoop(2, {
      sampleRate: 48000,
      voiceCleanupEnabled: true,
      voice: speech.map(
        (sample, index) => sample + 0.4 * (speech[index - 2400] ?? 0)
      ),
      loopDelayMs: 200,
      getGainDb: () => 16,
    })
    expect(sdrDb).toBeGreaterThan(10)
  })

  test('taps that cancel nothing do not raise the prior', async () => {
    const { sdrDb } = await measureLoop(2, {
      voice: concatenateSignals(createHiss(2, -70), createVoice(2)),
      room: { directToReverberantDb: 6, reverberationSeconds: 1.2 },
      loopDelayMs: 24,
      getGainDb: () => -2,
    })
    expect(sdrDb).toBeGreaterThan(15)
  })
})

test('harmonicity in a narrow band keeps a held "oo" at its level', async () => {
  const { levelErrorDb } = await measureLoop(6, {
    voice: concatenateSignals(
      createVoice(4),
      createVoice(4, { synthesize: createVowel, vowel: 'u', f0Hz: 147 })
    ),
    loopDelayMs: 24,
    getGainDb: createSchedule([0, -3], [3.5, 12]),
  })
  expect(levelErrorDb).toBeLessThan(3)
})

test('the treble limit holds the band that is not cancelled', async () => {
  const { sdrDb } = await measureLoop(2, {
    sampleRate: 48000,
    voice: createTestVoice(6),
    room: { highHz: 24000 },
    loopDelayMs: 200,
    getGainDb: () => 15,
  })
  expect(sdrDb).toBeGreaterThan(13)
})

describe('with cleanup', () => {
  test('the leveller does not lift what is left of the music', async () => {
    const { errorDb } = await measureLoop(2, {
      voice: createHiss(6, -70),
      music: createMusic(6, -24),
      voiceCleanupEnabled: true,
      swayMetres: 0.02,
      room: { seed: 2 },
      loopDelayMs: 200,
      getGainDb: () => 16,
    })
    expect(errorDb).toBeLessThan(-46)
  })

  test('a quiet voice gets no boost until the margin is known', async () => {
    const voice = createVoice(4, { synthesize: createSinging, rmsDb: -42 })
    const { output, statuses } = await simulateLoop({
      sampleRate,
      voice,
      voiceCleanupEnabled: true,
      loopDelayMs: 200,
      getGainDb: () => -Infinity,
    })
    const { seconds } = statuses.find(
      (status) => status.feedbackMargin === 'ample'
    )
    const measureGainDb = (startSeconds, endSeconds) =>
      computeRmsDb(sliceSeconds(output, sampleRate, startSeconds, endSeconds)) -
      computeRmsDb(sliceSeconds(voice, sampleRate, startSeconds, endSeconds))
    expect(measureGainDb(0, seconds)).toBeLessThan(0.5)
    expect(measureGainDb(seconds + 0.2, 4)).toBeGreaterThan(3)
  })
})
