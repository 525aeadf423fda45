import { expect, test } from 'vitest'
import {
  applyEffect,
  measureSegmentDb,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import {
  computeLoudnessDb,
  concatenateSignals,
  createNoise,
  createSine,
  createSpeech,
  createVowel,
  mixSignals,
} from '../../../../tests/support/signals'

const createTalker = (rmsDb: number, durationSeconds: number) =>
  createSpeech({ sampleRate, durationSeconds, rmsDb })

/** Fighter Pilot compresses so hard that its output level shows the estimate. */
async function measureLevelErrorDb(
  history: Float32Array[],
  voice: Float32Array
): Promise<number> {
  const output = await applyEffect(
    'fighter-pilot',
    concatenateSignals(...history, voice)
  )
  return Math.abs(
    computeLoudnessDb(output.subarray(-voice.length), sampleRate) -
      computeLoudnessDb(voice, sampleRate)
  )
}

test.each([-18, -45])(
  'finds a voice at %i dBFS within its first half second',
  async (rmsDb) => {
    const talker = createTalker(rmsDb, 3)
    const output = await applyEffect(
      'fighter-pilot',
      concatenateSignals(talker, talker)
    )
    expect(
      Math.abs(
        measureSegmentDb(output, 0, 0.5) - measureSegmentDb(output, 3, 3.5)
      )
    ).toBeLessThan(3)
  }
)

test('finds the first talker in a noisy room', async () => {
  const createRoomNoise = (durationSeconds: number) =>
    createNoise({ sampleRate, durationSeconds, rmsDb: -35, cutoffHz: 800 })
  const voice = mixSignals(createTalker(-22, 1), createRoomNoise(1))
  expect(await measureLevelErrorDb([createRoomNoise(3)], voice)).toBeLessThan(3)
})

test('finds a singer who swells out of a distant voice', async () => {
  const note = { sampleRate, durationSeconds: 1.1, rmsDb: -24 }
  const swell = createVowel(note).map(
    (sample, index) =>
      sample *
      Math.min(1, Math.max(0.17, 0.17 + 4 * (index / sampleRate - 0.6)))
  )
  const voice = createVowel({ ...note, durationSeconds: 1 })
  const history = [createVowel(note)]
  expect(
    (await measureLevelErrorDb([swell], voice)) -
      (await measureLevelErrorDb(history, voice))
  ).toBeLessThan(1.3)
})

test('is frozen during 10 s of room noise', async () => {
  const noise = createNoise({ sampleRate, durationSeconds: 10, rmsDb: -55 })
  const wordErrorDb = await measureLevelErrorDb(
    [createTalker(-22, 3), noise],
    createTalker(-32, 0.3)
  )
  expect(wordErrorDb).toBeGreaterThan(7)
})

test.each([
  { firstDb: -18, secondDb: -38, settlingSeconds: 3 },
  { firstDb: -38, secondDb: -18, settlingSeconds: 1 },
])(
  'follows a change of talker from $firstDb to $secondDb dBFS',
  async ({ firstDb, secondDb, settlingSeconds }) => {
    const history = [
      createTalker(firstDb, 5),
      createTalker(secondDb, settlingSeconds),
    ]
    expect(
      await measureLevelErrorDb(history, createTalker(secondDb, 1))
    ).toBeLessThan(3)
  }
)

test('returns to the voice within 1 s of a short howl', async () => {
  const howl = createSine({
    sampleRate,
    durationSeconds: 0.7,
    frequencyHz: 1200,
    rmsDb: -9,
  })
  const history = [createTalker(-35, 3), howl, createTalker(-35, 1)]
  expect(await measureLevelErrorDb(history, createTalker(-35, 1))).toBeLessThan(
    3
  )
})
