import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import type { SessionFeature } from '@/features/session/createSession'
import { t } from '@/i18n'
import type { SongLibrary } from './createSongLibrary'
import type { SongLoudness } from './createSongLoudness'
import { createTrackPlayer } from './createTrackPlayer'
import { getProviderFailure } from './getProviderFailure'
import type { Track } from './track'

interface PlaybackState {
  track: Track | null
  /** The list that `track` and `upcomingTracks` come from, if it can change during playback. */
  listId: string | null
  upcomingTracks: Track[]
  isLoading: boolean
  /** The requested state: it is true while the track is still loading. */
  isPlaying: boolean
  positionMs: number
  durationMs: number
}

/** The background music queue. It advances on player events, so it runs with the screen off. */
export function createPlayback(
  context: CoreContext & { session: SessionFeature },
  library: SongLibrary,
  loudness: SongLoudness
) {
  const { core, session } = context
  const store = createStore<PlaybackState>(() => ({
    track: null,
    listId: null,
    upcomingTracks: [],
    isLoading: false,
    isPlaying: false,
    positionMs: 0,
    durationMs: 0,
  }))
  const player = createTrackPlayer(context, {
    library,
    loudness,
    isPlayRequested: () => store.getState().isPlaying,
  })
  /** Consecutive failures give one message and one report. */
  let hasPreviousTrackFailed = false
  /** Set while a call holds the music, until the user plays, pauses or changes the track. */
  let isResumable = false

  function describeTrack(track: Track) {
    const source = track.streamingRef ?? library.findSong(track.songId)
    return {
      title: source?.title ?? t('music.untitled'),
      artist: source?.artist ?? null,
    }
  }

  function loadQueue([track, ...upcomingTracks]: Track[], isPlaying: boolean) {
    isResumable = false
    store.setState({
      track: track ?? null,
      upcomingTracks,
      isLoading: track !== undefined,
      isPlaying: isPlaying && track !== undefined,
      positionMs: 0,
      durationMs: 0,
    })
    return player.loadTrack(track)
  }

  /** Continues at the first upcoming track for which `isPlayable` holds. */
  function advanceQueue(isPlayable: (track: Track) => boolean = () => true) {
    const { upcomingTracks, isPlaying } = store.getState()
    const index = upcomingTracks.findIndex(isPlayable)
    void loadQueue(index < 0 ? [] : upcomingTracks.slice(index), isPlaying)
  }

  function setPlaying(isPlaying: boolean) {
    if (!store.getState().track) return
    isResumable = false
    store.setState({ isPlaying })
    void player.applyPlayState()
  }

  function handleFailure(error: unknown) {
    const { track } = store.getState()
    if (!track) return
    const providerFailure = getProviderFailure(error)
    if (!hasPreviousTrackFailed) {
      const name = describeTrack(track).title
      core.toasts.showToast(
        providerFailure
          ? t(`music.providerFailures.${providerFailure}`, { name })
          : t('common.playFailed', { name })
      )
      if (providerFailure !== 'offline') {
        core.reportError('music', 'playback-failed', error)
      }
    }
    hasPreviousTrackFailed = true
    advanceQueue(({ songId }) => !providerFailure || songId !== null)
  }

  player.events.on('loaded', (durationMs) => {
    store.setState({ durationMs, isLoading: false })
    const nextSongId = store.getState().upcomingTracks[0]?.songId
    const nextSong = nextSongId && library.findSong(nextSongId)
    if (nextSong) loudness.prepareSong(nextSong)
  })
  player.events.on('progress', (positionMs) => {
    hasPreviousTrackFailed = false
    store.setState({ positionMs })
  })
  player.events.on('playingChanged', (isPlaying) =>
    store.setState({ isPlaying })
  )
  player.events.on('ended', () => advanceQueue())
  player.events.on('failed', handleFailure)
  store.subscribe(({ isPlaying }) => session.setPlaying('music', isPlaying))
  session.events.on('outputSuspended', (deferResume) => {
    if (!store.getState().isPlaying) return
    setPlaying(false)
    isResumable = true
    deferResume(() => isResumable && setPlaying(true))
  })
  library.events.on('songsDeleted', (songIds) => {
    const isKept = ({ songId }: Track) => !songId || !songIds.has(songId)
    const { track, upcomingTracks } = store.getState()
    store.setState({ upcomingTracks: upcomingTracks.filter(isKept) })
    if (track && !isKept(track)) advanceQueue()
  })

  return {
    store,
    describeTrack,
    setPlaying,
    skipTrack: () => advanceQueue(),
    playTracks(tracks: Track[], listId: string | null = null) {
      hasPreviousTrackFailed = false
      store.setState({ listId })
      return loadQueue(tracks, true)
    },
    stopPlayback: () => loadQueue([], false),
    seekTo(positionMs: number) {
      store.setState({ positionMs })
      return player.seekTo(positionMs)
    },
    /** Follows an edit of the list that is playing. The current track plays to its end. */
    updateList(tracks: Track[]) {
      const state = store.getState()
      if (!state.track) return
      const indexById = new Map(tracks.map(({ id }, index) => [id, index]))
      const currentIndex = indexById.get(state.track.id)
      const nextIndex =
        currentIndex === undefined
          ? state.upcomingTracks.reduce(
              (minimum, { id }) =>
                Math.min(minimum, indexById.get(id) ?? minimum),
              tracks.length
            )
          : currentIndex + 1
      store.setState({ upcomingTracks: tracks.slice(nextIndex) })
    },
  }
}

export type Playback = ReturnType<typeof createPlayback>
