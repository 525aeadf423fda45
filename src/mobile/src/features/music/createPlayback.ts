import pLimit from 'p-limit'
import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import type { SessionFeature } from '@/features/session/createSession'
import { t } from '@/i18n'
import type { Player } from '@/services/Player'
import type { SongLibrary } from './createSongLibrary'
import { isOfflineError } from './isOfflineError'
import type { Track } from './track'

interface PlaybackState {
  track: Track | null
  /** The list that `track` and `upcomingTracks` come from, if it can change during playback. */
  listId: string | null
  upcomingTracks: Track[]
  /** The requested state: it is true while the track is still loading. */
  isPlaying: boolean
  positionMs: number
  durationMs: number
}

/** The background music queue. It advances on player events, so it runs with the screen off. */
export function createPlayback(
  { services, core, session }: CoreContext & { session: SessionFeature },
  library: SongLibrary
) {
  const { musicPlayer, streamingLibrary } = services
  const store = createStore<PlaybackState>(() => ({
    track: null,
    listId: null,
    upcomingTracks: [],
    isPlaying: false,
    positionMs: 0,
    durationMs: 0,
  }))
  const enqueueCall = pLimit(1)
  let loadedPlayer: Player | null = null
  let loadedGeneration = 0
  /** Incremented at each track change, to discard calls and events of the previous track. */
  let trackGeneration = 0

  function describeTrack(track: Track) {
    const source = track.streamingRef ?? library.findSong(track.songId)
    return {
      title: source?.title ?? t('music.untitled'),
      artist: source?.artist ?? null,
    }
  }

  function handleFailure(error: unknown) {
    const { track } = store.getState()
    if (!track) return
    core.reportError('music', 'playback-failed', error)
    core.toasts.showToast(
      t(isOfflineError(error) ? 'music.playOffline' : 'common.playFailed', {
        name: describeTrack(track).title,
      })
    )
    skipTrack()
  }

  function callPlayer(operation: (isCurrent: () => boolean) => unknown) {
    const generation = trackGeneration
    const isCurrent = () => generation === trackGeneration
    return enqueueCall(async () => {
      try {
        if (isCurrent()) await operation(isCurrent)
      } catch (error) {
        if (isCurrent()) handleFailure(error)
      }
    })
  }

  async function applyPlayState() {
    if (!store.getState().isPlaying) return loadedPlayer?.pause()
    await loadedPlayer?.play()
    // Starting the streams can set the mute, and the route can be lost while they start.
    if (store.getState().isPlaying) await session.unmuteOutput()
  }

  function loadQueue([track, ...upcomingTracks]: Track[], isPlaying: boolean) {
    trackGeneration++
    store.setState({
      track: track ?? null,
      upcomingTracks,
      isPlaying: isPlaying && track !== undefined,
      positionMs: 0,
      durationMs: 0,
    })
    return callPlayer(async (isCurrent) => {
      const player = track?.streamingRef ? streamingLibrary.player : musicPlayer
      if (!track || player !== loadedPlayer) await loadedPlayer?.unload()
      loadedPlayer = track ? player : null
      if (!track) return
      const source = track.streamingRef
        ? track.streamingRef.id
        : library.findSong(track.songId)?.filePath
      if (!source) throw new Error(`songId=${track.songId} does not exist`)
      const { durationMs } = await player.load(source)
      if (!isCurrent()) return
      loadedGeneration = trackGeneration
      store.setState({ durationMs })
      await applyPlayState()
    })
  }

  function skipTrack() {
    const { upcomingTracks, isPlaying } = store.getState()
    void loadQueue(upcomingTracks, isPlaying)
  }

  function setPlaying(isPlaying: boolean) {
    if (!store.getState().track) return
    store.setState({ isPlaying })
    void callPlayer(applyPlayState)
  }

  for (const player of [musicPlayer, streamingLibrary.player]) {
    const isActive = () =>
      player === loadedPlayer && loadedGeneration === trackGeneration
    player.events.on('progress', (positionMs) => {
      if (isActive()) store.setState({ positionMs })
    })
    player.events.on('playingChanged', (isPlaying) => {
      // An event that arrives during a call predates that call.
      if (isActive() && enqueueCall.activeCount === 0)
        store.setState({ isPlaying })
    })
    player.events.on('ended', () => isActive() && skipTrack())
    player.events.on('failed', (error) => isActive() && handleFailure(error))
  }
  session.events.on('outputSuspended', () => setPlaying(false))
  library.events.on('songDeleted', (deletedSongId) => {
    const { track, upcomingTracks } = store.getState()
    store.setState({
      upcomingTracks: upcomingTracks.filter(
        ({ songId }) => songId !== deletedSongId
      ),
    })
    if (track?.songId === deletedSongId) skipTrack()
  })

  return {
    store,
    describeTrack,
    setPlaying,
    skipTrack,
    playTracks(tracks: Track[], listId: string | null = null) {
      store.setState({ listId })
      return loadQueue(tracks, true)
    },
    stopPlayback: () => loadQueue([], false),
    seekTo(positionMs: number) {
      store.setState({ positionMs })
      return callPlayer(() => loadedPlayer?.seek(positionMs))
    },
    /** Follows an edit of the list that is playing. The current track plays to its end. */
    updateList(listId: string, tracks: Track[]) {
      const state = store.getState()
      if (state.listId !== listId || !state.track) return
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
