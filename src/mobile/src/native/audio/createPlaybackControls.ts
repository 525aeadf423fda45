import { createNanoEvents } from 'nanoevents'
import {
  PlaybackNotificationManager,
  type PlaybackControlName,
} from 'react-native-audio-api'
import type {
  PlaybackControls,
  PlaybackControlsEvents,
} from '@/services/PlaybackControls'

/** iOS starts with all of these enabled, and Android with none. */
const CONTROL_STATES: [name: PlaybackControlName, isEnabled: boolean][] = [
  ['play', true],
  ['pause', true],
  ['nextTrack', true],
  ['seekTo', true],
  ['previousTrack', false],
  ['skipForward', false],
  ['skipBackward', false],
]

const EVENT_NAMES = [
  ['playbackNotificationPlay', 'play'],
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationNextTrack', 'skip'],
] as const

export function createPlaybackControls(): PlaybackControls {
  const events = createNanoEvents<PlaybackControlsEvents>()
  let areControlsConfigured = false

  for (const [notificationEvent, event] of EVENT_NAMES) {
    PlaybackNotificationManager.addEventListener(notificationEvent, () =>
      events.emit(event)
    )
  }
  PlaybackNotificationManager.addEventListener(
    'playbackNotificationSeekTo',
    ({ value: positionSeconds }) => events.emit('seek', positionSeconds * 1000)
  )

  return {
    async publish(info) {
      if (!info) {
        // Android resets the controls when the notification is hidden.
        areControlsConfigured = false
        return PlaybackNotificationManager.hide()
      }
      await PlaybackNotificationManager.show({
        title: info.title,
        // An omitted field would keep the previous track's value.
        artist: info.artist ?? '',
        duration: info.durationMs / 1000,
        elapsedTime: info.positionMs / 1000,
        speed: info.isPlaying ? 1 : 0,
        state: info.isPlaying ? 'playing' : 'paused',
      })
      if (areControlsConfigured) return
      for (const [name, isEnabled] of CONTROL_STATES) {
        await PlaybackNotificationManager.enableControl(name, isEnabled)
      }
      areControlsConfigured = true
    },
    events,
  }
}
