import { createNanoEvents } from 'nanoevents'
import type {
  PlaybackControls,
  PlaybackControlsEvents,
} from '@/services/PlaybackControls'

/** The browser's media notification and the keyboard's media keys. */
export function createMediaSessionControls(): PlaybackControls {
  const events = createNanoEvents<PlaybackControlsEvents>()
  const handlers: [MediaSessionAction, MediaSessionActionHandler][] = [
    ['play', () => events.emit('play')],
    ['pause', () => events.emit('pause')],
    ['nexttrack', () => events.emit('skip')],
    ['seekto', ({ seekTime = 0 }) => events.emit('seek', seekTime * 1000)],
  ]

  return {
    events,

    async publish(info) {
      const { mediaSession } = navigator
      for (const [action, handler] of handlers) {
        mediaSession.setActionHandler(action, info && handler)
      }
      if (!info) {
        mediaSession.metadata = null
        mediaSession.playbackState = 'none'
        mediaSession.setPositionState()
        return
      }
      const { title, artist, isPlaying, positionMs, durationMs } = info
      mediaSession.metadata = new MediaMetadata({ title, artist: artist ?? '' })
      mediaSession.playbackState = isPlaying ? 'playing' : 'paused'
      mediaSession.setPositionState({
        duration: durationMs / 1000,
        position: Math.min(positionMs, durationMs) / 1000,
      })
    },
  }
}
