import { createNanoEvents } from 'nanoevents'
import type { Player, PlayerEvents } from '@/services/Player'

/** A silent player whose clock advances only through `advanceTime`. */
export function createFakePlayer(getDurationMs: (source: string) => number) {
  const events = createNanoEvents<PlayerEvents>()
  const emptyState = {
    source: null as string | null,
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
    async load(source) {
      const durationMs = getDurationMs(source)
      await updateState({ ...emptyState, source, durationMs })
      return { durationMs }
    },
    play: () => updateState({ isPlaying: true }),
    pause: () => updateState({ isPlaying: false }),
    seek: (positionMs) => updateState({ positionMs }),
    unload: () => updateState(emptyState),
  } satisfies Player

  return {
    ...player,
    state,
    advanceTime(elapsedMs: number) {
      if (!state.isPlaying) return
      state.positionMs += elapsedMs
      state.isPlaying = state.positionMs < state.durationMs
      if (state.isPlaying) events.emit('progress', state.positionMs)
      else events.emit('ended')
    },
  }
}
