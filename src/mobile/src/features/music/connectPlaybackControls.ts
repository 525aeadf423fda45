import pLimit from 'p-limit'
import { shallow } from 'zustand/shallow'
import type { CoreContext } from '@/features/core/createCore'
import type { PlaybackInfo } from '@/services/PlaybackControls'
import type { Playback } from './createPlayback'

/** The system extrapolates the position, so only a larger step than this is published. */
const SEEK_THRESHOLD_MS = 1500

function isSameInfo(first: PlaybackInfo | null, second: PlaybackInfo | null) {
  if (!first || !second) return first === second
  return (
    Math.abs(first.positionMs - second.positionMs) < SEEK_THRESHOLD_MS &&
    shallow(first, { ...second, positionMs: first.positionMs })
  )
}

export function connectPlaybackControls(
  { services: { playbackControls }, core }: CoreContext,
  playback: Playback
) {
  const enqueuePublish = pLimit(1)
  let previousInfo: PlaybackInfo | null = null

  playback.store.subscribe(({ track, isPlaying, positionMs, durationMs }) => {
    const info = track && {
      ...playback.describeTrack(track),
      isPlaying,
      positionMs,
      durationMs,
    }
    if (!isSameInfo(info, previousInfo)) {
      enqueuePublish(() => playbackControls.publish(info)).catch((error) =>
        core.reportError('music', 'publish-failed', error)
      )
    }
    previousInfo = info
  })

  playbackControls.events.on('play', () => playback.setPlaying(true))
  playbackControls.events.on('pause', () => playback.setPlaying(false))
  playbackControls.events.on('skip', playback.skipTrack)
  playbackControls.events.on('seek', playback.seekTo)
}
