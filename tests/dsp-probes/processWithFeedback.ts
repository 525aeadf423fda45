import type { StereoChannels } from '@belter/dsp/loader'
import type { OfflineMixer } from '../../dev/offline/OfflineMixer'

export const FEEDBACK_DELAY_MS = 30
const FEEDBACK_GAIN = 0.8

/**
 * Processes `voice` while the output returns to the mic. Another build of the DSP
 * module can repeat the run from the returned `micSamples`, with no loop of its own.
 */
export function processWithFeedback(
  mixer: OfflineMixer,
  sampleRate: number,
  voice: Float32Array,
  music?: StereoChannels
) {
  const delayFrames = Math.round((FEEDBACK_DELAY_MS * sampleRate) / 1000)
  const micSamples = voice.slice()
  const output = [0, 1].map(() => new Float32Array(voice.length))
  for (let start = 0; start < voice.length; start += delayFrames) {
    const end = start + delayFrames
    const { output: block } = mixer.processSignal(
      micSamples.subarray(start, end),
      { music: music && [music[0].subarray(start), music[1].subarray(start)] }
    )
    block.forEach((samples, channel) => output[channel].set(samples, start))
    const nextMicBlock = micSamples.subarray(end, end + delayFrames)
    for (let index = 0; index < nextMicBlock.length; index++)
      nextMicBlock[index] +=
        (FEEDBACK_GAIN * (block[0][index] + block[1][index])) / 2
  }
  return { micSamples, output }
}
