import { describe, expect, test } from 'vitest'
import { computePeak, createSine } from '../support/signals'
import {
  createMicCommand,
  createParameterCommands,
  findLargestStep,
  renderOutput,
  runHarness,
  setUpHarness,
  type Command,
  type HarnessEvent,
} from './testHarness'

setUpHarness()

const FRAMES_PER_MS = 48
const TOLERANCE_FRAMES = 5 * FRAMES_PER_MS
const QUANTUM_FRAMES = 128
/** One short read repeats at most this many frames. More inserted frames include silence. */
const MAX_CONCEALED_FRAMES = QUANTUM_FRAMES + 32
const STALL_FAULTS = ['output-stalled', 'input-late', 'input-lost']

const createStallCommands = (fault: string, durationMs: number): Command[] => [
  ['set-fault', fault],
  ['advance', durationMs],
  ['set-fault', 'none'],
]

/** Returns the measurement of the first steady second, then those that `commands` take. */
function measureLoopback(setupCommands: Command[], commands: Command[]) {
  const { getEvents } = runHarness([
    ...setupCommands,
    ['open-loopback'],
    ['measure-latency', 500],
    ['measure-latency', 1000],
    ...commands,
  ])
  return getEvents('latency').slice(1)
}

/** Prints the figures of docs/latency.md. */
function printMilliseconds(label: string, frameCount: number) {
  if (!process.env.PRINT_LATENCY) return
  const { currentTestName } = expect.getState()
  const milliseconds = (frameCount / FRAMES_PER_MS).toFixed(2)
  process.stdout.write(`${currentTestName}: ${label} ${milliseconds} ms\n`)
}

const getLatencyChange = (start: HarnessEvent, later: HarnessEvent) =>
  Math.max(later.maxFrames - start.minFrames, start.maxFrames - later.minFrames)

describe.each([96, 240, 256, 1024, 4096])(
  'with %i-frame bursts',
  (burstFrames) => {
    test.each(
      STALL_FAULTS.flatMap((fault) =>
        [100, 1000].map((durationMs) => ({ fault, durationMs }))
      )
    )(
      'latency and echo alignment return within 2 s of $durationMs ms of $fault',
      ({ fault, durationMs }) => {
        const [start, recovered] = measureLoopback(
          [['set-burst-range', burstFrames, burstFrames]],
          [
            ...createStallCommands(fault, durationMs),
            ['advance', 2000],
            ['measure-latency', 10_000],
          ]
        )
        printMilliseconds('change', getLatencyChange(start, recovered))
        expect(getLatencyChange(start, recovered)).toBeLessThanOrEqual(
          TOLERANCE_FRAMES
        )
        // The feedback canceller shifts its reference by the reported frames.
        expect(recovered.insertedFrames - recovered.droppedFrames).toBe(
          recovered.minFrames - start.minFrames
        )
      }
    )
  }
)

describe('recurring stalls', () => {
  /** Each measurement covers one stall and the interval after it. */
  const createRecurringStalls = (
    fault: string,
    durationMs: number,
    intervalsMs: number[]
  ) =>
    Array.from({ length: 20 }, (_, index): Command[] => [
      ...createStallCommands(fault, durationMs),
      ['measure-latency', intervalsMs[index % intervalsMs.length]],
    ]).flat()

  test.each(
    [96, 240, 256, 960].flatMap((burstFrames) =>
      [
        [200],
        [650],
        [1000],
        [3000],
        [10_000],
        [25_000],
        [1500, 18_000, 4000, 700, 9000],
      ].map((intervalsMs) => ({ burstFrames, intervalsMs }))
    )
  )(
    'at most 3 of 20 drop out with $burstFrames-frame bursts and intervals of $intervalsMs ms, and latency then returns',
    ({ burstFrames, intervalsMs }) => {
      const [start, ...stalls] = measureLoopback(
        [['set-burst-range', burstFrames, burstFrames]],
        [
          ...createRecurringStalls('input-late', 40, intervalsMs),
          ['advance', Math.max(10_000, 3 * Math.max(...intervalsMs)) + 2000],
          ['measure-latency', 1000],
        ]
      )
      const reportedShift = stalls.reduce(
        (sum, { insertedFrames, droppedFrames }) =>
          sum + insertedFrames - droppedFrames,
        0
      )
      const recovered = stalls.pop()!
      const dropoutCount = stalls.filter(
        ({ insertedFrames }) => insertedFrames > MAX_CONCEALED_FRAMES
      ).length
      printMilliseconds(
        `${dropoutCount} dropouts, reserve`,
        stalls.at(-1)!.maxFrames - start.maxFrames
      )
      expect(dropoutCount).toBeLessThanOrEqual(3)
      expect(getLatencyChange(start, recovered)).toBeLessThanOrEqual(
        TOLERANCE_FRAMES
      )
      expect(reportedShift).toBe(recovered.minFrames - start.minFrames)
    }
  )

  test.each([
    ['input-late', 40, 40_000],
    ['input-late', 300, 3000],
    ['input-lost', 40, 3000],
    ['output-stalled', 40, 3000],
  ])(
    '%s for %i ms every %i ms keeps no reserve',
    (fault, durationMs, intervalMs) => {
      const measurements = measureLoopback(
        [],
        [
          ...createRecurringStalls(fault, durationMs, [intervalMs]),
          ...createStallCommands(fault, durationMs),
          ['advance', 2000],
          ['measure-latency', 1000],
        ]
      )
      expect(
        getLatencyChange(measurements[0], measurements.at(-1)!)
      ).toBeLessThanOrEqual(TOLERANCE_FRAMES)
    }
  )
})

test.each([
  [200, 96],
  [-200, 96],
  [200, 256],
  [-200, 256],
])(
  'latency holds for three hours at %i ppm with %i-frame bursts',
  (driftPpm, burstFrames) => {
    const durationMs = 3 * 3_600_000
    const [start, drifting] = measureLoopback(
      [
        ['set-drift', driftPpm],
        ['set-burst-range', burstFrames, burstFrames],
      ],
      [['measure-latency', durationMs]]
    )
    printMilliseconds('change', getLatencyChange(start, drifting))
    expect(getLatencyChange(start, drifting)).toBeLessThanOrEqual(
      TOLERANCE_FRAMES
    )
    const driftFrames = (durationMs * FRAMES_PER_MS * driftPpm) / 1e6
    expect(
      Math.abs(drifting.droppedFrames - drifting.insertedFrames - driftFrames)
    ).toBeLessThan(TOLERANCE_FRAMES)
    expect(drifting.alteredQuantumCount).toBeLessThan(durationMs / 3000)
  }
)

test.each([
  96, 100, 127, 128, 129, 144, 192, 240, 256, 441, 480, 960, 1024, 2047, 4096,
])(
  'bursts of %i frames lose no samples and add at most one burst and two quanta',
  (burstFrames) => {
    const { getEvents } = runHarness([
      ['set-burst-range', burstFrames, burstFrames],
      ['open-loopback'],
      // The phase between bursts and quanta takes up to 128 bursts to reach its worst case.
      ['measure-latency', 6000],
      ['measure-latency', 60_000],
    ])
    const [settling, steady] = getEvents('latency')
    printMilliseconds('latency', steady.maxFrames)
    expect(settling.droppedFrames).toBe(0)
    expect(steady).toMatchObject({
      droppedFrames: 0,
      insertedFrames: 0,
      alteredQuantumCount: 0,
    })
    expect(steady.maxFrames).toBeLessThanOrEqual(
      burstFrames + 2 * QUANTUM_FRAMES
    )
  }
)

test('bursts of random sizes from 96 to 4096 frames lose no samples', () => {
  const measurements = measureLoopback(
    [['set-burst-range', 96, 4096]],
    [['measure-latency', 600_000]]
  )
  expect(measurements.map(({ droppedFrames }) => droppedFrames)).toEqual([0, 0])
})

test('trims and underruns make no click', () => {
  const sine = createSine({
    sampleRate: 48_000,
    durationSeconds: 1,
    frequencyHz: 217,
  })
  const { output } = renderOutput([
    createMicCommand(sine),
    ['open-loopback'],
    ['advance', 1500],
    ...createStallCommands('input-late', 100),
    ['advance', 1500],
    ...createStallCommands('input-lost', 100),
    ['set-drift', -2000],
    ['advance', 5000],
    ['set-drift', 2000],
    ['advance', 8000],
  ])
  expect(computePeak(output[0])).toBeGreaterThanOrEqual(computePeak(sine))
  expect(findLargestStep(output[0])).toBeLessThan(2.5 * findLargestStep(sine))
})

test.each([false, true])(
  'an impulse crosses the whole graph in at most 3 ms, before and after a stall, with isVoiceCleanupEnabled %s',
  (isVoiceCleanupEnabled) => {
    const impulseFrame = 24_000
    const micSamples = new Float32Array(48_000)
    micSamples[impulseFrame] = 0.5
    const { output } = renderOutput([
      createMicCommand(micSamples),
      ...createParameterCommands({ effectId: 'none', isVoiceCleanupEnabled }),
      ['open-mic', 48_000],
      ['advance', 1000],
      ...createStallCommands('output-stalled', 1000),
      ['advance', 2000],
    ])
    const [delayBefore, delayAfter] = [0, 3].map((second) => {
      const response = output[0]
        .subarray(second * 48_000 + impulseFrame)
        .subarray(0, 20_000)
      return response.indexOf(computePeak(response))
    })
    printMilliseconds('delay', delayBefore)
    expect(delayBefore).toBeGreaterThan(0)
    expect(delayBefore).toBeLessThanOrEqual(3 * FRAMES_PER_MS)
    expect(delayAfter).toBe(delayBefore)
  }
)

test('the DSP module is told of inserted frames, and of their trim', () => {
  const { getEvents } = runHarness(
    [
      ['open-mic', 48_000],
      ['advance', 1000],
      ...createStallCommands('input-late', 80),
      ['read-measurement', 0],
      ['advance', 2000],
      ['read-measurement', 0],
    ],
    { executable: 'trapping-harness' }
  )
  const [duringStall, afterTrim] = getEvents('measurement').map(
    ({ value }) => value
  )
  expect(Math.abs(duringStall + 80 * FRAMES_PER_MS)).toBeLessThan(
    QUANTUM_FRAMES
  )
  expect(afterTrim).toBe(0)
})
