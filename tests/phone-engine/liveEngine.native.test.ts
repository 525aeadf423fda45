import { EFFECT_IDS, MeasurementId } from '@belter/dsp'
import { beforeAll, describe, expect, test } from 'vitest'
import { computePeak, computeRms, createSine } from '../support/signals'
import {
  createMicCommand,
  createParameterCommands,
  createScratchPath,
  createWavFile,
  findLargestStep,
  renderOutput,
  runHarness,
  setUpHarness,
  type Command,
} from './testHarness'

setUpHarness()

const VOICE = createSine({
  sampleRate: 48_000,
  durationSeconds: 1,
  frequencyHz: 200,
})
const SONG = createSine({
  sampleRate: 48_000,
  durationSeconds: 10,
  frequencyHz: 300,
})
const CLOSED = { isInputOpen: false, isOutputOpen: false }
const LIVE = { isInputOpen: true, isOutputOpen: true }

let songPath: string
beforeAll(async () => {
  songPath = await createWavFile(48_000, SONG)
})

const createPlayCommands = (playerIndex: number): Command[] => [
  ['load', playerIndex, songPath],
  ['play', playerIndex],
]

/** Runs `commands` half a second after going live. */
const runLive = (...[commands, options]: Parameters<typeof renderOutput>) =>
  renderOutput(
    [
      createMicCommand(VOICE),
      // The howl detector would attenuate a steady sine.
      ...createParameterCommands({ isFeedbackControlEnabled: false }),
      ['open-mic', 48_000],
      ['advance', 500],
      ...commands,
    ],
    options
  )

describe('closing the mic', () => {
  test('fades the voice out, releases both streams and ends the 10 Hz status', () => {
    const { getEvents, output } = runLive([
      ['advance', 1550],
      ['close-mic'],
      ['close-mic'],
      ['read-device'],
      ['advance', 1000],
      ['read-measurement', MeasurementId.Level],
    ])
    expect(getEvents('device')).toMatchObject([CLOSED])
    expect(getEvents('status')).toHaveLength(20)
    expect(getEvents('measurement')).toMatchObject([{ value: 0 }])
    expect(computePeak(output[0])).toBeCloseTo(computePeak(VOICE), 1)
    expect(findLargestStep(output[0])).toBeLessThan(
      1.2 * findLargestStep(VOICE)
    )
  })

  test('leaves the music playing, and the output is reported idle 3 s after it pauses', () => {
    const { getEvents, segments } = runLive([
      ...createPlayCommands(0),
      ['close-mic'],
      ['close-idle-output'],
      ['read-device'],
      ['advance', 4000],
      ['pause', 0],
      ['read-device'],
      ['advance', 8000],
      ['close-idle-output'],
      ['read-device'],
    ])
    const [playing, paused, released] = getEvents('device')
    expect(playing).toMatchObject({ isInputOpen: false, isOutputOpen: true })
    expect(computeRms(segments[1])).toBeCloseTo(computeRms(SONG), 3)
    expect(
      getEvents('idle').map(({ timeMs }) =>
        Math.round((timeMs - paused.timeMs) / 1000)
      )
    ).toEqual([3])
    expect(released).toMatchObject(CLOSED)
  })
})

describe('route mute', () => {
  test.each<Command>([['set-route-muted'], ['notify-stream-restart']])(
    '%s silences the voice and both players, across a restart, until it is cleared',
    (...muteCommand) => {
      const { segments } = runLive([
        ...createPlayCommands(0),
        ...createPlayCommands(1),
        ['advance', 200],
        ['read-device'],
        muteCommand,
        ['advance', 2000],
        ['restart-streams', 48_000],
        ['advance', 2000],
        ['read-device'],
        ['clear-route-mute'],
        ['advance', 500],
      ])
      const [before, muted, unmuted] = segments
      expect(computePeak(muted)).toBe(0)
      expect(computeRms(unmuted)).toBeGreaterThan(computeRms(VOICE))
      expect(findLargestStep(unmuted)).toBeLessThan(
        1.2 * findLargestStep(before)
      )
    }
  )

  test("the library's own restart is reported once, and only if the mute still holds", () => {
    const { getEvents } = runLive([
      ['notify-stream-restart'],
      ['clear-route-mute'],
      ['advance', 1000],
      ['read-device'],
      ['notify-stream-restart'],
      ['notify-stream-restart'],
      ['advance', 2000],
    ])
    const reports = getEvents('streams-restarted')
    expect(reports).toHaveLength(1)
    expect(
      reports[0].timeMs - getEvents('device')[0].timeMs
    ).toBeGreaterThanOrEqual(300)
  })
})

test('a restart at another rate keeps the mic, the parameters and the song position', () => {
  const { getEvents, segments } = runLive([
    ...createParameterCommands({ masterVolume: 60 }),
    ...createPlayCommands(0),
    ['read-device'],
    ['advance', 2000],
    ['restart-streams', 44_100],
    ['clear-route-mute'],
    ['read-device'],
    ['advance', 2000],
  ])
  const [start, restarted] = getEvents('device')
  const progress = getEvents('progress').at(-1)!
  expect(restarted).toMatchObject({ ...LIVE, sampleRate: 44_100 })
  expect(computeRms(segments[2]) / computeRms(segments[1])).toBeCloseTo(1, 1)
  expect(progress.positionMs).toBeCloseTo(progress.timeMs - start.timeMs, 0)
})

test('a restart that a restart causes leaves the streams running', () => {
  const { getEvents } = runLive([
    ['restart-streams', 48_000],
    ['advance', 400],
    // Reopening the input would now fail.
    ['set-fault', 'input-refused'],
    ['restart-streams', 48_000],
    ['read-device'],
  ])
  expect(getEvents('device')).toMatchObject([LIVE])
})

test('the mic reopens on an output that an interruption stopped', () => {
  const { getEvents, segments } = runLive([
    ...createPlayCommands(0),
    ['interrupt-output'],
    ['close-mic'],
    ['pause', 0],
    ['open-mic', 48_000],
    ['read-device'],
    ['advance', 5000],
  ])
  expect(getEvents('failure')).toEqual([])
  expect(computeRms(segments[1])).toBeCloseTo(computeRms(VOICE), 1)
})

describe('failures', () => {
  test('a trap mutes the output, closes the streams and is reported; a new start works', () => {
    const { getEvents, segments } = runLive(
      [
        ['read-device'],
        ['set-parameter', 0, 1],
        ['advance', 1000],
        ['read-device'],
        ['set-parameter', 0, 0],
        ['open-mic', 48_000],
        ['advance', 500],
      ],
      { executable: 'trapping-harness' }
    )
    expect(segments.map(computePeak)).toEqual([
      computePeak(VOICE),
      0,
      computePeak(VOICE),
    ])
    expect(getEvents('failure')).toMatchObject([
      { message: 'DSP module trapped: out-of-bounds memory access' },
    ])
    expect(getEvents('device')).toMatchObject([LIVE, CLOSED])
  })

  test.each([
    [
      'output-refused',
      48_000,
      /^the output stream did not start at sampleRate 48000$/,
    ],
    ['input-refused', 48_000, /^Failed to start native recorder$/],
    [
      'input-lost',
      48_000,
      /^the input stream delivered no frames within 3000 ms$/,
    ],
    [
      'none',
      8000,
      /^DSP module aborted at .*index\.ts:\d+: sampleRate must be/,
    ],
  ])(
    'a start with fault %s at %i Hz rejects and leaves the mic closed',
    (fault, sampleRate, expectedMessage) => {
      const { getEvents } = runLive(
        [
          ['close-mic'],
          ['set-fault', fault],
          ['open-mic', sampleRate],
          ['read-device'],
          ['set-fault', 'none'],
          ['open-mic', 48_000],
          ['read-device'],
        ],
        { expectsRejection: true }
      )
      expect(getEvents('rejection')).toMatchObject([
        { message: expect.stringMatching(expectedMessage) },
      ])
      expect(getEvents('device')).toMatchObject([{ isInputOpen: false }, LIVE])
    }
  )

  test.each<[string, Command, string]>([
    [
      'output-stalled',
      ['advance', 4000],
      'the output stream stopped requesting frames',
    ],
    [
      'input-lost',
      ['advance', 4000],
      'the input stream stopped delivering frames',
    ],
    [
      'input-refused',
      ['restart-streams', 48_000],
      'Failed to start native recorder',
    ],
  ])(
    'fault %s while live is reported and closes both streams',
    (fault, command, message) => {
      const { getEvents } = runLive(
        [['set-fault', fault], command, ['read-device']],
        { expectsRejection: true }
      )
      expect(getEvents('failure')).toMatchObject([{ message }])
      expect(getEvents('device')).toMatchObject([CLOSED])
    }
  )
})

test('the audio callbacks do not allocate during effect changes, seeks and recording', () => {
  const { getEvents } = runLive([
    ['read-device'],
    ...createParameterCommands({ isFeedbackControlEnabled: true }),
    ...createPlayCommands(0),
    ['start-recording', createScratchPath('take.m4a')],
    ...EFFECT_IDS.flatMap((effectId): Command[] => [
      ...createParameterCommands({ effectId, effectIntensity: 80 }),
      ['seek', 0, 1000],
      ['advance', 200],
    ]),
    ['read-device'],
  ])
  const [start, end] = getEvents('device')
  // The library allocates when it connects nodes, which shows that the counter works.
  expect(start.callbackAllocationCount).toBeGreaterThan(0)
  expect(end.callbackAllocationCount).toBe(start.callbackAllocationCount)
})

test('the control thread stops ticking when asked, and the next task restarts the ticks', () => {
  const { getEvents } = runHarness([['run-serial-queue']])
  expect(getEvents('queue')).toMatchObject([
    { message: 'task tick tick task tick tick ' },
  ])
})
