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

/** Android has the settings screen or lacks it. With null, the picker lists TVs, as on iOS. */
export const CAST_SETTINGS_STATES = [null, 'available', 'missing'] as const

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
    castSettings: null as (typeof CAST_SETTINGS_STATES)[number],
    isPickerOpen: false,
    isCastSettingsOpen: false,
    isExclusive: false,
    isOtherAppPlaying: false,
  }))

  const listPickerTypes = () =>
    ROUTE_TYPES.filter(
      (type) => type !== 'cast' || !store.getState().castSettings
    )

  function getRoutingState(): RoutingState {
    const { currentType, disconnectedType, hasMicPatterns, castSettings } =
      store.getState()
    const isListed = ({ type }: OutputRoute) =>
      type === currentType ||
      (type !== disconnectedType && listPickerTypes().includes(type))
    return {
      currentRoute: createRoute(currentType),
      availableRoutes: [
        ...ROUTE_TYPES.map((type) => createRoute(type)),
        createRoute('bluetooth', true),
      ].filter(isListed),
      roundTripLatencyMs: FAKE_DEVICES[currentType].latencyMs,
      micPatterns: hasMicPatterns ? [...MIC_PATTERNS] : [],
      canOpenCastSettings: castSettings !== null,
    }
  }

  store.subscribe((state, previous) => {
    if (
      state.hasMicPatterns !== previous.hasMicPatterns ||
      state.castSettings !== previous.castSettings
    ) {
      events.emit('changed', getRoutingState())
    }
    // A music app takes the output permanently, so no end event follows.
    if (state.isOtherAppPlaying && state.isExclusive) {
      store.setState({ isExclusive: false })
      events.emit('interruptionBegan')
    }
  })

  const audioRouting = {
    events,
    getState: async () => getRoutingState(),
    showRoutePicker: async () => store.setState({ isPickerOpen: true }),
    async openCastSettings() {
      const isAvailable = store.getState().castSettings === 'available'
      store.setState({ isCastSettingsOpen: isAvailable })
      return isAvailable
    },
    setExclusive: async (isExclusive) =>
      store.setState(({ isOtherAppPlaying }) => ({
        isExclusive,
        isOtherAppPlaying: isOtherAppPlaying && !isExclusive,
      })),
    setMicPattern: async (micPattern) => store.setState({ micPattern }),
  } satisfies AudioRouting

  return {
    ...audioRouting,
    store,
    listPickerTypes,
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
