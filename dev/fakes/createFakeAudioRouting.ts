import { createNanoEvents } from 'nanoevents'
import { createStore } from 'zustand'
import {
  MIC_PATTERNS,
  type AudioRouting,
  type AudioRoutingEvents,
  type MicPattern,
  type OutputRoute,
  type RouteType,
  type RoutingState,
} from '@/services/AudioRouting'

export const FAKE_DEVICES = {
  wired: { name: 'Wired speaker', latencyMs: 20 },
  bluetooth: { name: 'Party speaker', latencyMs: 200 },
  cast: { name: 'Living room TV', latencyMs: 2000 },
  usb: { name: 'USB speaker', latencyMs: null },
  builtin: { name: 'Phone speaker', latencyMs: 20 },
} satisfies Record<RouteType, unknown>

export const ROUTE_TYPES = Object.keys(FAKE_DEVICES) as RouteType[]

function createRoute(type: RouteType, isHandsFree = false): OutputRoute {
  const id = isHandsFree ? `${type}-hands-free` : type
  return { id, type, name: FAKE_DEVICES[type].name, isHandsFree }
}

/** @param muteEngine The native mute that precedes every route event on a phone. */
export function createFakeAudioRouting(muteEngine: () => void) {
  const events = createNanoEvents<AudioRoutingEvents>()
  const store = createStore(() => ({
    currentType: 'wired' as RouteType,
    disconnectedType: null as RouteType | null,
    hasMicPatterns: true,
    micPattern: null as MicPattern | null,
    isPickerOpen: false,
  }))

  function getRoutingState(): RoutingState {
    const { currentType, disconnectedType, hasMicPatterns } = store.getState()
    return {
      currentRoute: createRoute(currentType),
      availableRoutes: [
        ...ROUTE_TYPES.map((type) => createRoute(type)),
        createRoute('bluetooth', true),
      ].filter(({ type }) => type !== disconnectedType),
      roundTripLatencyMs: FAKE_DEVICES[currentType].latencyMs,
      micPatterns: hasMicPatterns ? [...MIC_PATTERNS] : [],
    }
  }

  store.subscribe(({ hasMicPatterns }, previous) => {
    if (hasMicPatterns !== previous.hasMicPatterns) {
      events.emit('changed', getRoutingState())
    }
  })

  const audioRouting = {
    events,
    getState: async () => getRoutingState(),
    showRoutePicker: async () => store.setState({ isPickerOpen: true }),
    setMicPattern: async (micPattern) => store.setState({ micPattern }),
  } satisfies AudioRouting

  return {
    ...audioRouting,
    store,
    selectRoute(currentType: RouteType) {
      if (currentType !== store.getState().currentType) muteEngine()
      store.setState({ currentType, disconnectedType: null })
      events.emit('changed', getRoutingState())
    },
    disconnectRoute() {
      const { currentType } = store.getState()
      if (currentType === 'builtin') return
      muteEngine()
      store.setState({ currentType: 'builtin', disconnectedType: currentType })
      events.emit('routeLost', createRoute(currentType), getRoutingState())
    },
  }
}
