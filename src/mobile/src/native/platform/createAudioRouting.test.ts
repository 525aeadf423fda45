import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import type {
  NativeRoute,
  NativeRoutingState,
  Spec,
} from '@/native/specs/NativeAudioSession'
import { createFakeTurboModule } from '../../../../../tests/support/createFakeTurboModule'
import { createAudioRouting } from './createAudioRouting'

const createRoute = (type: NativeRoute['type']): NativeRoute => ({
  id: type,
  type,
  name: 'Speaker',
  isHandsFree: false,
})

const BUILT_IN = createRoute('builtin')
const A2DP = createRoute('bluetooth')
const HANDS_FREE = { ...A2DP, id: 'sco', isHandsFree: true }
const STATE: NativeRoutingState = {
  currentRoute: A2DP,
  routes: [BUILT_IN],
  roundTripLatencyMs: 180,
  micPatterns: [],
  canOpenCastSettings: false,
}

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

function createFixture(
  fields: Partial<NativeRoutingState> = {},
  sampleLatency: Spec['sampleLatency'] = async () => null
) {
  const { nativeModule, emitEvent } = createFakeTurboModule<Spec>(
    {
      getRoutingState: async () => ({ ...STATE, ...fields }),
      sampleLatency,
      setExclusive: async () => {},
    },
    [
      'onRoutingChanged',
      'onRouteLost',
      'onStreamsInvalidated',
      'onInterruptionChanged',
    ]
  )
  return { routing: createAudioRouting(nativeModule), emitEvent }
}

test.each([
  { routes: [BUILT_IN], expected: [A2DP, BUILT_IN] },
  {
    routes: [HANDS_FREE, A2DP, BUILT_IN],
    expected: [A2DP, HANDS_FREE, BUILT_IN],
  },
])(
  'lists the current route first and once (%#)',
  async ({ routes, expected }) => {
    const { routing } = createFixture({ routes })
    expect((await routing.getState()).availableRoutes).toEqual(expected)
  }
)

test.each([0, -3, NaN])('a latency of %d is unknown', async (latencyMs) => {
  const { routing } = createFixture({ roundTripLatencyMs: latencyMs })
  expect((await routing.getState()).roundTripLatencyMs).toBeNull()
})

test('offers each known pattern once', async () => {
  const { routing } = createFixture({
    micPatterns: ['cardioid', 'stereo', 'front', 'cardioid'],
  })
  expect((await routing.getState()).micPatterns).toEqual(['front', 'cardioid'])
})

test('translates every native event, in order', async () => {
  const { routing, emitEvent } = createFixture()
  const state = await routing.getState()
  const expected = [
    ['routeLost', HANDS_FREE, state],
    ['changed', state],
    ['streamsInvalidated'],
    ['interruptionBegan'],
    ['interruptionEnded'],
  ] as const
  const received: unknown[] = []
  for (const [name] of expected) {
    routing.events.on(name, (...args: unknown[]) =>
      received.push([name, ...args])
    )
  }

  emitEvent('onRouteLost', { lostRoute: HANDS_FREE, state: STATE })
  emitEvent('onRoutingChanged', STATE)
  emitEvent('onStreamsInvalidated')
  emitEvent('onInterruptionChanged', { source: 'session', isActive: true })
  emitEvent('onInterruptionChanged', { source: 'session', isActive: false })
  expect(received).toEqual(expected)
})

describe('interruption sources', () => {
  function createInterruptionFixture() {
    const { routing, emitEvent } = createFixture()
    const handleEnd = vi.fn()
    routing.events.on('interruptionEnded', handleEnd)
    const setSource = (source: string, isActive: boolean) =>
      emitEvent('onInterruptionChanged', { source, isActive })
    return { routing, handleEnd, setSource }
  }

  test('an interruption ends with its last source', () => {
    const { handleEnd, setSource } = createInterruptionFixture()
    for (const source of ['alarm', 'session', 'call']) setSource(source, true)
    setSource('session', false)
    setSource('alarm', false)
    expect(handleEnd).not.toHaveBeenCalled()
    setSource('call', false)
    expect(handleEnd).toHaveBeenCalledOnce()
  })

  test('a call ends although an earlier focus loss was permanent', async () => {
    const { routing, handleEnd, setSource } = createInterruptionFixture()
    setSource('session', true)
    await routing.setExclusive(false)
    setSource('call', true)
    setSource('call', false)
    expect(handleEnd).toHaveBeenCalledOnce()
  })
})

describe('a latency that the system does not report', () => {
  const SAMPLES_MS = [900, 201, -40, 199, 200, 3, 202, 198]

  /** Resolves to the latency in the last `changed` event. */
  async function measureLatency(sampleLatency, fields = {}) {
    const { routing } = createFixture(
      Object.assign(fields, { roundTripLatencyMs: 0 }),
      sampleLatency
    )
    let latencyMs = null
    routing.events.on(
      'changed',
      (state) => (latencyMs = state.roundTripLatencyMs)
    )
    for (let readIndex = 0; readIndex < 2; readIndex++) {
      await routing.getState()
      await vi.runAllTimersAsync()
    }
    return latencyMs
  }

  test('is the median of the timestamps, measured once', async () => {
    const sampleLatency = vi.fn().mockResolvedValue(SAMPLES_MS)
    expect(await measureLatency(sampleLatency)).toBe(200)
    expect(sampleLatency).toHaveBeenCalledOnce()
  })

  test('is measured again after a failure and after too few timestamps', async () => {
    const sampleLatency = vi
      .fn()
      .mockRejectedValueOnce(new Error('no track'))
      .mockResolvedValueOnce([900])
      .mockResolvedValue(SAMPLES_MS)
    expect(await measureLatency(sampleLatency)).toBe(200)
  })

  test('stays unknown after three attempts', async () => {
    const sampleLatency = vi.fn().mockResolvedValue([])
    expect(await measureLatency(sampleLatency)).toBeNull()
    expect(sampleLatency).toHaveBeenCalledTimes(3)
  })

  test('is discarded if the output moved during the measurement', async () => {
    const fields = { currentRoute: A2DP }
    const sampleLatency = vi
      .fn()
      .mockResolvedValue(null)
      .mockImplementationOnce(async () => {
        fields.currentRoute = BUILT_IN
        return SAMPLES_MS
      })
    expect(await measureLatency(sampleLatency, fields)).toBeNull()
  })
})
