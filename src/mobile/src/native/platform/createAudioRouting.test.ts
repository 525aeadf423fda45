import { expect, test } from 'vitest'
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
}

function createFixture(fields: Partial<NativeRoutingState> = {}) {
  const { nativeModule, emitEvent } = createFakeTurboModule<Spec>(
    { getRoutingState: async () => ({ ...STATE, ...fields }) },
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
  emitEvent('onInterruptionChanged', true)
  emitEvent('onInterruptionChanged', false)
  expect(received).toEqual(expected)
})
