import { createNanoEvents } from 'nanoevents'
import type {
  NativeInterruption,
  NativeRoutingState,
  Spec,
} from '@/native/specs/NativeAudioSession'
import {
  MIC_PATTERNS,
  type AudioRouting,
  type AudioRoutingEvents,
  type RoutingState,
} from '@/services/AudioRouting'
import { createLatencyEstimator } from './createLatencyEstimator'

export function createAudioRouting(nativeModule: Spec): AudioRouting {
  const events = createNanoEvents<AudioRoutingEvents>()
  const latencyEstimator = createLatencyEstimator(nativeModule, emitChange)
  /** One call or alarm can raise several sources, which end in any order. */
  const activeSources = new Set<NativeInterruption['source']>()

  function convertState(state: NativeRoutingState): RoutingState {
    const { currentRoute, routes, roundTripLatencyMs, micPatterns } = state
    const routesById = new Map(
      [currentRoute, ...routes].map((route) => [route.id, route])
    )
    return {
      currentRoute,
      availableRoutes: [...routesById.values()],
      roundTripLatencyMs:
        roundTripLatencyMs > 0
          ? roundTripLatencyMs
          : latencyEstimator.requestLatencyMs(currentRoute.id),
      micPatterns: MIC_PATTERNS.filter((pattern) =>
        micPatterns.includes(pattern)
      ),
      canOpenCastSettings: state.canOpenCastSettings,
    }
  }

  function emitChange(state: NativeRoutingState) {
    events.emit('changed', convertState(state))
  }

  nativeModule.onRoutingChanged(emitChange)
  nativeModule.onRouteLost(({ lostRoute, state }) =>
    events.emit('routeLost', lostRoute, convertState(state))
  )
  nativeModule.onStreamsInvalidated(() => events.emit('streamsInvalidated'))
  nativeModule.onInterruptionChanged(({ source, isActive }) => {
    if (isActive) {
      activeSources.add(source)
      return events.emit('interruptionBegan')
    }
    activeSources.delete(source)
    if (activeSources.size === 0) events.emit('interruptionEnded')
  })
  nativeModule.startObserving()

  return {
    getState: async () => convertState(await nativeModule.getRoutingState()),
    showRoutePicker: () => nativeModule.showRoutePicker(),
    openCastSettings: () => nativeModule.openCastSettings(),
    setExclusive(isExclusive) {
      // A permanent loss has no end event, and must not hold back the end of a later call.
      activeSources.delete('session')
      return nativeModule.setExclusive(isExclusive)
    },
    setMicPattern: (pattern) => nativeModule.setMicPattern(pattern ?? ''),
    events,
  }
}
