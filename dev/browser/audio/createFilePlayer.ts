import { createNanoEvents } from 'nanoevents'
import pLimit from 'p-limit'
import type { Player, PlayerEvents } from '@/services/Player'
import { getFile } from '../files/opfs'
import type { AudioDevice } from './graph/AudioDevice'

interface Track {
  path: string
  element: HTMLAudioElement
  /** Connects `element` to the graph from its first playback on. */
  sourceNode?: MediaElementAudioSourceNode
}

function createMediaError({ path, element: { error } }: Track) {
  return new Error(`Cannot play "${path}": ${error?.message || error?.code}`)
}

async function waitForMediaEvent(track: Track, type: 'loadeddata' | 'seeked') {
  const listeners = new AbortController()
  await new Promise((resolve, reject) => {
    const { signal } = listeners
    const rejectWithError = () => reject(createMediaError(track))
    track.element.addEventListener(type, resolve, { signal })
    track.element.addEventListener('error', rejectWithError, { signal })
    if (track.element.error) rejectWithError()
  }).finally(() => listeners.abort())
}

/**
 * Streams a file from OPFS through a media element, which decodes and resamples off the page's
 * thread.
 *
 * @param device Plays into the music channels of its graph. If omitted, straight to the output.
 */
export function createFilePlayer(device?: AudioDevice): Player {
  const events = createNanoEvents<PlayerEvents>()
  // The caller serialises its own calls, but a graph replacement can arrive between them.
  const runExclusive = pLimit(1)
  let currentTrack: Track | null = null

  function getTrack() {
    if (!currentTrack) throw new Error('The player has no loaded source')
    return currentTrack
  }

  function pause() {
    currentTrack?.element.pause()
    device?.releaseGraph('music')
  }

  function unload() {
    if (!currentTrack) return
    pause()
    const { element, sourceNode } = currentTrack
    currentTrack = null
    element.ontimeupdate = element.onended = element.onerror = null
    sourceNode?.disconnect()
    URL.revokeObjectURL(element.src)
    // Releases the decoder and its buffers without waiting for garbage collection.
    element.removeAttribute('src')
    element.load()
  }

  async function load(path: string) {
    unload()
    const element = new Audio(URL.createObjectURL(await getFile(path)))
    const track = (currentTrack = { path, element })
    try {
      await waitForMediaEvent(track, 'loadeddata')
    } catch (error) {
      unload()
      throw error
    }
    element.ontimeupdate = () => {
      if (!element.paused) events.emit('progress', element.currentTime * 1000)
    }
    element.onended = () => {
      pause()
      events.emit('ended')
    }
    element.onerror = () => {
      pause()
      events.emit('failed', createMediaError(track))
    }
    return { durationMs: Math.round(element.duration * 1000) }
  }

  async function play() {
    const track = getTrack()
    const graph = await device?.acquireGraph('music')
    if (graph && !track.sourceNode) {
      track.sourceNode = graph.context.createMediaElementSource(track.element)
      track.sourceNode.connect(graph.musicInput)
    }
    await track.element.play()
  }

  async function seek(positionMs: number) {
    const track = getTrack()
    track.element.currentTime = positionMs / 1000
    await waitForMediaEvent(track, 'seeked')
  }

  /** An element belongs to one audio context for good, so a new graph needs a new element. */
  async function reloadTrack() {
    if (!currentTrack?.sourceNode) return
    const { paused, currentTime } = currentTrack.element
    await load(currentTrack.path)
    await seek(currentTime * 1000)
    if (!paused) await play()
  }

  device?.events.on('graphReplaced', () => {
    runExclusive(reloadTrack).catch((error) => events.emit('failed', error))
  })

  return {
    events,
    load: (path) => runExclusive(load, path),
    play: () => runExclusive(play),
    pause: () => runExclusive(pause),
    seek: (positionMs) => runExclusive(seek, positionMs),
    unload: () => runExclusive(unload),
  }
}
