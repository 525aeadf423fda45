import { createNanoEvents } from 'nanoevents'
import NativeAudioEngine from '@/native/specs/NativeAudioEngine'
import { resolveStoragePath } from '@/native/storagePath'
import type { Player, PlayerEvents } from '@/services/Player'
import type { DeviceStreams } from './createDeviceStreams'

/** Plays into the DSP module's music channels. */
export const MUSIC_PLAYER_INDEX = 0
/** Plays to the output, outside the volumes and the recording bus. */
export const RECORDING_PLAYER_INDEX = 1

export function createFilePlayer(
  streams: DeviceStreams,
  playerIndex: number
): Player {
  const events = createNanoEvents<PlayerEvents>()
  // An event that predates a call arrives before that call's result.
  let pendingChange: 'file' | 'position' | null = null

  async function applyChange<Result>(
    change: 'file' | 'position',
    result: Promise<Result>
  ) {
    pendingChange = change
    try {
      return await result
    } finally {
      pendingChange = null
    }
  }

  const isOfCurrentFile = (eventPlayerIndex: number) =>
    eventPlayerIndex === playerIndex && pendingChange !== 'file'

  NativeAudioEngine.onPlayerProgress((event) => {
    if (event.playerIndex === playerIndex && !pendingChange) {
      events.emit('progress', event.positionMs)
    }
  })
  NativeAudioEngine.onPlayerEnd((eventPlayerIndex) => {
    if (isOfCurrentFile(eventPlayerIndex)) events.emit('ended')
  })
  NativeAudioEngine.onPlayerFailure((event) => {
    if (isOfCurrentFile(event.playerIndex)) {
      events.emit('failed', new Error(event.message))
    }
  })

  return {
    load: async (source, { gain = 1 } = {}) => ({
      durationMs: Math.round(
        await applyChange(
          'file',
          NativeAudioEngine.loadPlayer(
            playerIndex,
            resolveStoragePath(source),
            gain
          )
        )
      ),
    }),
    play: () => streams.startPlayer(playerIndex),
    pause: () => NativeAudioEngine.pausePlayer(playerIndex),
    seek: (positionMs) =>
      applyChange(
        'position',
        NativeAudioEngine.seekPlayer(playerIndex, positionMs)
      ),
    unload: () =>
      applyChange('file', NativeAudioEngine.unloadPlayer(playerIndex)),
    events,
  }
}
