import { expect, test } from 'vitest'
import {
  prepareScenario,
  simulateLoop,
} from '../../../../tests/dsp-probes/simulateLoop'
import {
  createTestVoice,
  LOOP_SAMPLE_RATE,
} from '../../../../tests/support/room'
import { createNoise } from '../../../../tests/support/signals'

const MAX_ROUND_TRIP_ERROR_MS = 5
const DISTANCE_MS = 4
const voice = createTestVoice(4)
const LOOP = { voice, room: { distanceMs: DISTANCE_MS }, getGainDb: () => 6 }

test.each([
  [24, 24],
  [200, 160],
  [200, 240],
  [700, 0],
])(
  'a round trip of %i ms that is reported as %i ms is measured',
  async (loopDelayMs, roundTripLatencyMs) => {
    const { statuses } = await simulateLoop({
      ...LOOP,
      loopDelayMs,
      roundTripLatencyMs,
    })
    const valuesMs = new Set(
      statuses.map((status) => status.measuredRoundTripMs)
    )
    valuesMs.delete(null)
    expect(statuses.at(-1).measuredRoundTripMs).not.toBeNull()
    for (const valueMs of valuesMs)
      expect(Math.abs(valueMs - loopDelayMs - DISTANCE_MS)).toBeLessThan(
        MAX_ROUND_TRIP_ERROR_MS
      )
  }
)

test.each([
  [
    'where reflections hide the direct sound',
    { directToReverberantDb: -30 },
    { getGainDb: () => 15 },
  ],
  [
    'in a diffuse room while walking',
    { directToReverberantDb: -20 },
    { swayMetres: 0.1, getGainDb: () => 8 },
  ],
  [
    'to the next room',
    { directToReverberantDb: -30, reverberationSeconds: 1.2, buildUpMs: 70 },
    { getGainDb: () => 15 },
  ],
  [
    'through an effect with no treble',
    {},
    { effectId: 'fighter-pilot', swayMetres: 0.03, getGainDb: () => 12 },
  ],
])('the round trip is measured %s', async (_, room, options) => {
  const { statuses } = await simulateLoop({
    voice: createTestVoice(6),
    room: { distanceMs: DISTANCE_MS, ...room },
    loopDelayMs: 200,
    roundTripLatencyMs: 180,
    ...options,
  })
  expect(
    Math.abs(statuses.at(-1).measuredRoundTripMs - 200 - DISTANCE_MS)
  ).toBeLessThan(MAX_ROUND_TRIP_ERROR_MS)
})

test('a loudspeaker that changes its buffering is measured again', async () => {
  const { statuses } = await simulateLoop({
    ...LOOP,
    voice: createTestVoice(5),
    loopDelayMs: 200,
    events: [
      {
        atSeconds: 2.5,
        slipFrames: -0.06 * LOOP_SAMPLE_RATE,
        isUnreported: true,
      },
    ],
  })
  const valuesMs = statuses
    .map((status) => status.measuredRoundTripMs)
    .filter((valueMs, index, values) => valueMs !== values[index - 1])
  expect(valuesMs).toEqual([
    null,
    expect.closeTo(200 + DISTANCE_MS, -1),
    null,
    expect.closeTo(260 + DISTANCE_MS, -1),
  ])
})

test.each([
  ['speech', voice],
  [
    'a quiet room',
    createNoise({
      sampleRate: LOOP_SAMPLE_RATE,
      durationSeconds: 2,
      rmsDb: -65,
    }),
  ],
])(
  'on headphones with %s, the round trip stays unknown and the margin becomes ample',
  async (_, sound) => {
    const { statuses } = await simulateLoop({
      voice: sound,
      voiceCleanupEnabled: true,
      loopDelayMs: 24,
      getGainDb: () => -Infinity,
    })
    expect(
      statuses.every((status) => status.measuredRoundTripMs === null)
    ).toBe(true)
    expect([
      ...new Set(statuses.map((status) => status.feedbackMargin)),
    ]).toEqual(['unknown', 'ample'])
    expect(statuses.at(-1).feedbackMargin).toBe('ample')
  }
)

test('the recording delays the music by the measured round trip, not the reported one', async () => {
  const framesPerMs = LOOP_SAMPLE_RATE / 1000
  const music = createNoise({
    sampleRate: LOOP_SAMPLE_RATE,
    durationSeconds: 4,
    rmsDb: -30,
  })
  const { recording } = await simulateLoop({
    ...LOOP,
    music: [music, music],
    loopDelayMs: 200,
    roundTripLatencyMs: 160,
  })
  const start = recording.length - 2000
  const correlations = Array.from({ length: 250 * framesPerMs }, (_, lag) =>
    recording
      .subarray(start)
      .reduce((sum, sample, index) => sum + sample * music[start + index - lag])
  )
  const delayMs = correlations.indexOf(Math.max(...correlations)) / framesPerMs
  expect(Math.abs(delayMs - 200 - DISTANCE_MS)).toBeLessThan(
    MAX_ROUND_TRIP_ERROR_MS
  )
})

test.each([
  ['talk', 9, 'ample'],
  ['talk', 17, 'low'],
  ['talk', 28, 'exceeded'],
  ['hall', 1, 'ample'],
  ['hall', 11, 'low'],
] as const)(
  'in %s at %i dB, the margin settles at %s',
  async (name, gainDb, expectedMargin) => {
    const { statuses } = await (await prepareScenario(name, 9))(gainDb)
    const margins = statuses
      .filter((status) => status.seconds > 6.5)
      .map((status) => status.feedbackMargin)
    expect(new Set(margins)).toEqual(new Set([expectedMargin]))
  }
)
