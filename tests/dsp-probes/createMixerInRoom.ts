import type { DspParameters } from '@belter/dsp'
import {
  createOfflineMixer,
  type OfflineProcessorOptions,
} from '../../dev/offline/createOfflineProcessor'
import { BlockConvolver } from '../support/room/BlockConvolver'
import { convertDbToGain } from '../support/signals'

const BLOCK_FRAMES = 256

export interface AcousticPath {
  response: Float32Array
  /** At least one block. */
  delayMs: number
  /** Can change between calls of `processSignal`. */
  gainDb: number
}

/** A mixer whose output returns to its mic along `path`, or with no `path` plays on headphones. */
export async function createMixerInRoom(
  options: OfflineProcessorOptions,
  parameters: Partial<DspParameters>,
  path?: AcousticPath
) {
  const mixer = await createOfflineMixer(options)
  mixer.setParameters(parameters)
  const convolver = path && new BlockConvolver([path.response], BLOCK_FRAMES)
  const echo = new Float32Array(
    path ? Math.round((path.delayMs * options.sampleRate) / 1000) : BLOCK_FRAMES
  )

  /** Processes the whole blocks of `sound`, which is all that the mic picks up but the output. */
  function processSignal(sound: Float32Array, music?: Float32Array) {
    const output = new Float32Array(sound.length)
    const recording = new Float32Array(sound.length)
    const playbacks: { startSeconds: number; endSeconds: number }[] = []
    let wasPlaying = false
    for (let end = BLOCK_FRAMES; end <= sound.length; end += BLOCK_FRAMES) {
      const start = end - BLOCK_FRAMES
      const musicBlock = music?.subarray(start, end)
      const buses = mixer.processSignal(
        sound.subarray(start, end).map((sample, index) => sample + echo[index]),
        { music: musicBlock && [musicBlock, musicBlock] }
      )
      output.set(buses.output[0], start)
      recording.set(buses.recording[0], start)
      if (convolver) {
        const echoBlock = convolver.processBlock(buses.output[0], [
          convertDbToGain(path.gainDb),
        ])
        echo
          .copyWithin(0, BLOCK_FRAMES)
          .set(echoBlock, echo.length - BLOCK_FRAMES)
      }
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
