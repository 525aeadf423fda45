import type { DspParameters } from '@belter/dsp'
import {
  createOfflineMixer,
  type OfflineProcessorOptions,
} from '../../dev/offline/createOfflineProcessor'
import type { RoomOptions } from '../support/room'
import { AcousticPath } from '../support/room/AcousticPath'

const BLOCK_FRAMES = 256

interface Route {
  room?: RoomOptions
  /** More than one block. */
  delayMs: number
  /** Can change between calls of `processSignal`. */
  gainDb: number
}

const HEADPHONES: Route = { delayMs: 100, gainDb: -Infinity }

/** A mixer whose output returns to its mic along `route`, across several signals. */
export async function createMixerInRoom(
  options: OfflineProcessorOptions,
  parameters: Partial<DspParameters>,
  route = HEADPHONES
) {
  const mixer = await createOfflineMixer(options)
  mixer.setParameters(parameters)
  const path = new AcousticPath({
    sampleRate: options.sampleRate,
    blockFrames: BLOCK_FRAMES,
    room: route.room,
    getGainDb: () => route.gainDb,
  })
  const delayFrames = Math.round((route.delayMs * options.sampleRate) / 1000)
  let elapsedFrames = 0

  /** Processes the whole blocks of `sound`, which is all that the mic picks up but the output. */
  function processSignal(sound: Float32Array, music?: Float32Array) {
    const output = new Float32Array(sound.length)
    const recording = new Float32Array(sound.length)
    const playbacks: { startSeconds: number; endSeconds: number }[] = []
    let wasPlaying = false
    for (let end = BLOCK_FRAMES; end <= sound.length; end += BLOCK_FRAMES) {
      const start = end - BLOCK_FRAMES
      const musicBlock = music?.subarray(start, end)
      const echo = path.readBlock(elapsedFrames, () => delayFrames)
      const buses = mixer.processSignal(
        sound.subarray(start, end).map((sample, index) => sample + echo[index]),
        { music: musicBlock && [musicBlock, musicBlock] }
      )
      output.set(buses.output[0], start)
      recording.set(buses.recording[0], start)
      path.pushBlock(elapsedFrames, buses.output)
      elapsedFrames += BLOCK_FRAMES
      const seconds = end / options.sampleRate
      const isPlaying = mixer.getStatus().phraseState === 'playing'
      if (isPlaying && !wasPlaying)
        playbacks.push({ startSeconds: seconds, endSeconds: seconds })
      if (isPlaying) playbacks.at(-1)!.endSeconds = seconds
      wasPlaying = isPlaying
    }
    return { output, recording, playbacks }
  }

  return { mixer, processSignal }
}
