import { createNanoEvents } from 'nanoevents'
import type {
  NativeRoutingState,
  Spec,
} from '@/native/specs/NativeAudioSession'
import {
  MIC_PATTERNS,
  type AudioRouting,
  type AudioRoutingEvents,
  type RoutingState,
} from '@/services/AudioRouting'

function convertState(state: NativeRoutingState): RoutingState {
  const { currentRoute, routes, roundTripLatencyMs, micPatterns } = state
  const routesById = new Map(
    [currentRoute, ...routes].map((route) => [route.id, route])
  )
  return {
    currentRoute,
    availableRoutes: [...routesById.values()],
    roundTripLatencyMs: roundTripLatencyMs > 0 ? roundTripLatencyMs : null,
    micPatterns: MIC_PATTERNS.filter((pattern) =>
      micPatterns.includes(pattern)
    ),
  }
}

export function createAudioRouting(nativeModule: Spec): AudioRouting {
  const events = createNanoEvents<AudioRoutingEvents>()

  nativeModule.onRoutingChanged((state) =>
    events.emit('changed', convertState(state))
  )
  nativeModule.onRouteLost(({ lostRoute, state }) =>
    events.emit('routeLost', lostRoute, convertState(state))
  )
  nativeModule.onStreamsInvalidated(() => events.emit('streamsInvalidated'))
  nativeModule.onInterruptionChanged((hasBegun) =>
    events.emit(hasBegun ? 'interruptionBegan' : 'interruptionEnded')
  )
  nativeModule.startObserving()

  return {
    getState: async () => convertState(await nativeModule.getRoutingState()),
    showRoutePicker: () => nativeModule.showRoutePicker(),
    setMicPattern: (pattern) => nativeModule.setMicPattern(pattern ?? ''),
    events,
  }
}
