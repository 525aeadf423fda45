import { createNanoEvents } from 'nanoevents'
import type { Spec as DeviceSpec } from '@/native/specs/NativeDevice'
import type { Spec } from '@/native/specs/NativeStreamingLibrary'
import type { PlayerEvents } from '@/services/Player'
import type {
  StreamingLibrary,
  StreamingTrack,
} from '@/services/StreamingLibrary'

/** The Apple Music catalogue rejects a search with a larger limit. */
const MAX_PAGE_SIZE = 25

export function createStreamingLibrary(
  nativeModule: Spec,
  { device, hasGainControl }: { device: DeviceSpec; hasGainControl: boolean }
): StreamingLibrary {
  const events = createNanoEvents<PlayerEvents>()
  nativeModule.onProgress((positionMs) => events.emit('progress', positionMs))
  nativeModule.onPlayingChanged((isPlaying) =>
    events.emit('playingChanged', isPlaying)
  )
  nativeModule.onEnded(() => events.emit('ended'))
  nativeModule.onFailed((message) => events.emit('failed', new Error(message)))

  return {
    getPermission: () => device.getPermission('musicLibrary'),
    requestPermission: () => device.requestPermission('musicLibrary'),
    hasSubscription: () => nativeModule.hasSubscription(),
    openSubscriptionOffer: () => nativeModule.openSubscriptionOffer(),

    async findTracks(query, { offset, limit }) {
      const tracks: StreamingTrack[] = []
      while (tracks.length < limit) {
        const pageSize = Math.min(MAX_PAGE_SIZE, limit - tracks.length)
        const pageOffset = offset + tracks.length
        const page = await nativeModule.findTracks(query, pageOffset, pageSize)
        tracks.push(...page)
        if (page.length < pageSize) break
      }
      return tracks
    },

    player: {
      load: async (trackId) => ({
        durationMs: await nativeModule.loadTrack(trackId),
      }),
      play: () => nativeModule.play(),
      pause: () => nativeModule.pause(),
      seek: (positionMs) => nativeModule.seek(positionMs),
      unload: () => nativeModule.unloadTrack(),
      events,
    },
    setGain: hasGainControl ? (gain) => nativeModule.setGain(gain) : null,
  }
}
