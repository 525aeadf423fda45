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
  const unload = () => void Object.assign(state, emptyState)

  function requireSource() {
    if (state.source === null) throw new Error('the player has no file loaded')
  }

  const player = {
    events,
    async load(source, { gain = 1 } = {}) {
      unload()
      const durationMs = getDurationMs(source)
      Object.assign(state, { source, gain, durationMs })
      return { durationMs }
    },
    async play() {
      requireSource()
      if (!state.isPlaying && state.positionMs >= state.durationMs)
        state.positionMs = 0
      state.isPlaying = true
    },
    async pause() {
      state.isPlaying = false
    },
    async seek(positionMs) {
      requireSource()
      if (Number.isNaN(positionMs))
        throw new RangeError('positionMs must be a number, got NaN')
      state.positionMs = Math.min(Math.max(positionMs, 0), state.durationMs)
    },
    unload: async () => unload(),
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
