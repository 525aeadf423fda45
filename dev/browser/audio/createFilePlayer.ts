import { createNanoEvents } from 'nanoevents'
import pLimit from 'p-limit'
import type { Player, PlayerEvents } from '@/services/Player'
import { getFile } from '../files/opfs'
import type { AudioDevice } from './graph/AudioDevice'

interface Track {
  path: string
  gain: number
  element: HTMLAudioElement
  /** Connects `element` to the graph from its first playback on. */
  gainNode?: GainNode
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
 * @param busName The node of the graph that it plays into.
 */
export function createFilePlayer(
  device: AudioDevice,
  busName: 'musicInput' | 'output'
): Player {
  const client = Symbol(busName)
  const events = createNanoEvents<PlayerEvents>()
  // The caller serialises its own calls, but a graph replacement can arrive between them.
  const runExclusive = pLimit(1)
  let currentTrack: Track | null = null

  function getTrack() {
    if (!currentTrack) throw new Error('the player has no file loaded')
    return currentTrack
  }

  function pause() {
    currentTrack?.element.pause()
    device.releaseGraph(client)
  }

  function unload() {
    if (!currentTrack) return
    pause()
    const { element, gainNode } = currentTrack
    currentTrack = null
    element.ontimeupdate = element.onended = element.onerror = null
    gainNode?.disconnect()
    URL.revokeObjectURL(element.src)
    // Releases the decoder and its buffers without waiting for garbage collection.
    element.removeAttribute('src')
    element.load()
  }

  async function load(path: string, gain: number) {
    unload()
    const element = new Audio(URL.createObjectURL(await getFile(path)))
    const track = (currentTrack = { path, gain, element })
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
    const graph = await device.acquireGraph(client)
    if (!track.gainNode) {
      track.gainNode = new GainNode(graph.context, { gain: track.gain })
      graph.context
        .createMediaElementSource(track.element)
        .connect(track.gainNode)
        .connect(graph[busName])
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
    if (!currentTrack?.gainNode) return
    const { paused, currentTime } = currentTrack.element
    await load(currentTrack.path, currentTrack.gain)
    await seek(currentTime * 1000)
    if (!paused) await play()
  }

  device.events.on('failed', () => void runExclusive(pause))
  device.events.on('graphReplaced', () => {
    runExclusive(reloadTrack).catch((error) => events.emit('failed', error))
  })

  return {
    events,
    load: (path, { gain = 1 } = {}) => runExclusive(load, path, gain),
    play: () => runExclusive(play),
    pause: () => runExclusive(pause),
    seek: (positionMs) => runExclusive(seek, positionMs),
    unload: () => runExclusive(unload),
  }
}
