import { createNanoEvents } from 'nanoevents'
import pLimit from 'p-limit'
import pTimeout from 'p-timeout'
import type { CoreContext } from '@/features/core/createCore'
import type { SessionFeature } from '@/features/session/createSession'
import type { Player, PlayerEvents } from '@/services/Player'
import type { SongLibrary } from './createSongLibrary'
import type { SongLoudness } from './createSongLoudness'
import { PROVIDER_TIMEOUT_MS } from './getProviderFailure'
import type { Track } from './track'

interface TrackPlayerEvents extends Omit<PlayerEvents, 'failed'> {
  loaded(durationMs: number): void
  failed(error: unknown): void
}

interface TrackPlayerOptions {
  library: SongLibrary
  loudness: SongLoudness
  isPlayRequested(): boolean
}

/** Each player has its own queue, so that a streaming call that hangs cannot block a song. */
function createCallQueue(player: Player, timeoutMs: number) {
  const enqueueCall = pLimit(1)
  return {
    player,
    isBusy: () => enqueueCall.activeCount > 0,
    enqueueCall: (call: () => Promise<void>) =>
      enqueueCall(() => pTimeout(call(), { milliseconds: timeoutMs })),
  }
}

/** Plays one track on the file player or the streaming player, and emits only that track's events. */
export function createTrackPlayer(
  { services, core, session }: CoreContext & { session: SessionFeature },
  { library, loudness, isPlayRequested }: TrackPlayerOptions
) {
  const events = createNanoEvents<TrackPlayerEvents>()
  const fileQueue = createCallQueue(services.musicPlayer, Infinity)
  const streamingQueue = createCallQueue(
    services.streamingLibrary.player,
    PROVIDER_TIMEOUT_MS
  )
  /** Replaced at each track change, which discards the previous track's calls and events. */
  let current: { queue: typeof fileQueue; isLoaded: boolean } | undefined

  async function callPlayer(
    operation: (player: Player, isCurrent: () => boolean) => Promise<void>
  ) {
    const request = current
    const isCurrent = () => request === current
    try {
      await request?.queue.enqueueCall(async () => {
        if (isCurrent()) await operation(request.queue.player, isCurrent)
      })
    } catch (error) {
      if (isCurrent()) events.emit('failed', error)
    }
  }

  async function applyPlayState(player: Player) {
    if (!isPlayRequested()) return player.pause()
    await player.play()
    // A call that answers after its timeout has missed the `unload`.
    if (player !== current?.queue.player) return player.unload()
    // Starting the streams can set the mute, and the route can be lost while they start.
    if (isPlayRequested()) await session.unmuteOutput()
  }

  async function resolveSource({ songId, streamingRef }: Track) {
    if (streamingRef) return { source: streamingRef.id, gain: 1 }
    const song = library.findSong(songId)
    if (!song) throw new Error(`songId=${songId} does not exist`)
    return { source: song.filePath, gain: await loudness.getGain(song) }
  }

  async function loadTrack(track: Track | undefined) {
    const previousQueue = current?.queue
    const queue = track?.streamingRef ? streamingQueue : fileQueue
    const request = { queue, isLoaded: false }
    current = track && request
    const unloading =
      previousQueue !== current?.queue &&
      previousQueue
        ?.enqueueCall(() => previousQueue.player.unload())
        .catch((error) => core.reportError('music', 'playback-failed', error))
    if (!track) return void (await unloading)
    await callPlayer(async (player, isCurrent) => {
      if (previousQueue === fileQueue) await unloading
      const { source, gain } = await resolveSource(track)
      if (!isCurrent()) return
      const { durationMs } = await player.load(source, { gain })
      if (!isCurrent()) return
      request.isLoaded = true
      events.emit('loaded', durationMs)
      await applyPlayState(player)
    })
  }

  for (const queue of [fileQueue, streamingQueue]) {
    const playerEvents = queue.player.events
    const isActive = () => current?.queue === queue && current.isLoaded
    playerEvents.on('progress', (positionMs) => {
      if (isActive()) events.emit('progress', positionMs)
    })
    playerEvents.on('playingChanged', (isPlaying) => {
      // An event that arrives during a call predates that call.
      if (isActive() && !queue.isBusy()) {
        events.emit('playingChanged', isPlaying)
      }
    })
    playerEvents.on('ended', () => isActive() && events.emit('ended'))
    playerEvents.on('failed', (error) => {
      if (isActive()) events.emit('failed', error)
    })
  }

  return {
    events,
    loadTrack,
    applyPlayState: () => callPlayer(applyPlayState),
    seekTo: (positionMs: number) =>
      callPlayer((player) => player.seek(positionMs)),
  }
}
