import { expect, test } from 'vitest'
import {
  addFanNoise,
  applyCleanup,
  createPause,
  createPhrase,
} from '../../../../tests/dsp-probes/probeCleanup'
import {
  measureSegmentDb,
  sampleRate,
} from '../../../../tests/dsp-probes/probeEffect'
import {
  applyGainDb,
  computeEnvelopeDb,
  concatenateSignals,
  createNoise,
  createVowel,
  mixSignals,
} from '../../../../tests/support/signals'

const createHandover = (firstDb: number, secondDb: number) =>
  concatenateSignals(
    createPhrase({ rmsDb: firstDb }),
    createPause(1),
    createPhrase({ rmsDb: secondDb, f0Hz: 210, seed: 2 })
  )

test.each([
  [-20, -40],
  [-40, -20],
])(
  'evens out the first phrases of talkers at %i and %i dBFS',
  async (firstDb, secondDb) => {
    const { output } = await applyCleanup(createHandover(firstDb, secondDb))
    expect(
      Math.abs(measureSegmentDb(output, 0, 2) - measureSegmentDb(output, 3))
    ).toBeLessThan(6)
  }
)

test("limits a loud talker's first syllable", async () => {
  const { output } = await applyCleanup(createHandover(-40, -15))
  expect(Math.max(...computeEnvelopeDb(output, sampleRate / 20))).toBeLessThan(
    -18.5
  )
})

test('keeps the dynamics within a phrase', async () => {
  const notes = [-20, -20, -20, -20, -28, -16].map((rmsDb) =>
    createVowel({ sampleRate, durationSeconds: 0.5, rmsDb })
  )
  const { measureGainDb } = await applyCleanup(concatenateSignals(...notes))
  expect(
    Math.abs(measureGainDb(2, 0.5) - measureGainDb(2.5, 0.5))
  ).toBeLessThan(1)
})

test('keeps its gain across a handclap in a pause', async () => {
  const phrase = createPhrase({ rmsDb: -26 })
  const clap = createNoise({ sampleRate, durationSeconds: 0.02, rmsDb: -8 })
  const { measureGainDb } = await applyCleanup(
    concatenateSignals(
      phrase,
      createPause(0.7),
      clap,
      createPause(0.28),
      phrase
    )
  )
  expect(
    Math.abs(measureGainDb(3, 0.3) - measureGainDb(1.5, 0.5))
  ).toBeLessThan(1.5)
})

test('boosts a quiet talker by 6 dB, and not the noise that follows', async () => {
  const { measureGainDb } = await applyCleanup(
    concatenateSignals(
      createPhrase({ rmsDb: -44 }),
      addFanNoise(createPause(1), -54)
    )
  )
  expect(measureGainDb(1, 1)).toBeCloseTo(6, 0)
  expect(measureGainDb(2.3, 0.7)).toBeLessThan(0.1)
})

test.each([-36, -27, -18])(
  'gives a talker at %i dBFS the same gain with an echo 12 dB down',
  async (rmsDb) => {
    const voice = createHandover(rmsDb, rmsDb)
    const echo = concatenateSignals(createPause(0.45), applyGainDb(voice, -12))
    const dry = await applyCleanup(voice)
    const wet = await applyCleanup(mixSignals(voice, echo))
    for (const startSeconds of [0, 1, 3, 4])
      expect(
        Math.abs(
          wet.measureGainDb(startSeconds, 1) -
            dry.measureGainDb(startSeconds, 1)
        )
      ).toBeLessThan(1)
  }
)
