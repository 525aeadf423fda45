import { createNanoEvents } from 'nanoevents'
import type { Player, PlayerEvents } from '@/services/Player'

const CLOCK_INTERVAL_MS = 500

/** A silent player. Its position advances through `advanceTime`, or after `startClock`. */
export function createFakePlayer(getDurationMs: (source: string) => number) {
  const events = createNanoEvents<PlayerEvents>()
  const emptyState = {
    source: null as string | null,
    gain: 1,
    isPlaying: false,
    positionMs: 0,
    durationMs: 0,
  }
  const state = { ...emptyState }
  const updateState = async (changes: Partial<typeof state>) => {
    Object.assign(state, changes)
  }

  const player = {
    events,
    async load(source, { gain = 1 } = {}) {
      const durationMs = getDurationMs(source)
      await updateState({ ...emptyState, source, gain, durationMs })
      return { durationMs }
    },
    play: () => updateState({ isPlaying: true }),
    pause: () => updateState({ isPlaying: false }),
    seek: (positionMs) => updateState({ positionMs }),
    unload: () => updateState(emptyState),
  } satisfies Player

  function advanceTime(elapsedMs: number) {
    if (!state.isPlaying) return
    state.positionMs += elapsedMs
    state.isPlaying = state.positionMs < state.durationMs
    if (state.isPlaying) events.emit('progress', state.positionMs)
    else events.emit('ended')
  }

  return {
    ...player,
    state,
    advanceTime,
    startClock: () =>
      setInterval(() => advanceTime(CLOCK_INTERVAL_MS), CLOCK_INTERVAL_MS),
  }
}
