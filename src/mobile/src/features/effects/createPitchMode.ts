import type { CoreContext } from '@/features/core/createCore'
import type { MusicFeature } from '@/features/music/createMusic'
import type { SessionFeature } from '@/features/session/createSession'

export interface PitchModeContext extends CoreContext {
  session: SessionFeature
  music: MusicFeature
}

/**
 * Selects `in-key` while a song is loaded and `adaptive` otherwise. The user's override lasts
 * until the song changes.
 */
export function createPitchMode(
  { services: { audioEngine }, session, music }: PitchModeContext,
  onChange: (isStayInTune: boolean) => void
) {
  const isSongLoaded = () => music.playback.store.getState().track !== null
  let songNumber = 0

  function markNewSong() {
    audioEngine.setParameters({ songNumber: ++songNumber })
  }

  function applyMode(isStayInTune: boolean) {
    audioEngine.setParameters({
      pitchMode: isStayInTune ? 'in-key' : 'adaptive',
    })
    onChange(isStayInTune)
  }

  applyMode(isSongLoaded())
  music.playback.store.subscribe(({ track }, previous) => {
    if (track === previous.track) return
    if (track) markNewSong()
    applyMode(track !== null)
  })
  // The songs of another app are unknown, so each session and each override counts as one.
  session.store.subscribe(({ startedAtMs }, previous) => {
    const hasStarted = startedAtMs !== null && previous.startedAtMs === null
    if (hasStarted && !isSongLoaded()) markNewSong()
  })

  return {
    setStayInTune(isStayInTune: boolean) {
      if (isStayInTune && !isSongLoaded()) markNewSong()
      applyMode(isStayInTune)
    },
  }
}
