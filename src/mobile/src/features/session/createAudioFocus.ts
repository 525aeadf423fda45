import type { AudioRouting } from '@/services/AudioRouting'

export type PlaybackSource = 'music' | 'recording'

/**
 * Makes the output exclusive only while the app plays a song or a recording. The mic alone mixes
 * with other apps, so that it can be used over their music.
 */
export function createAudioFocus(
  audioRouting: AudioRouting,
  onError: (error: unknown, isExclusive: boolean) => void
) {
  const playingSources = new Set<PlaybackSource>()
  /** Android reports the end of an interruption only to an app that has kept its focus request. */
  let isRetained = false

  function applyFocus() {
    const isExclusive = playingSources.size > 0
    isRetained = false
    audioRouting
      .setExclusive(isExclusive)
      .catch((error) => onError(error, isExclusive))
  }

  return {
    setPlaying(source: PlaybackSource, isPlaying: boolean) {
      if (isPlaying === playingSources.has(source)) return
      if (isPlaying) playingSources.add(source)
      else playingSources.delete(source)
      if (isPlaying || !isRetained) applyFocus()
    },
    beginInterruption() {
      isRetained = true
    },
    endInterruption() {
      if (isRetained) applyFocus()
    },
  }
}
