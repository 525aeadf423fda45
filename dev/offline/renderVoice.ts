import { MIC_FADE_MS } from '@belter/dsp'
import {
  concatenateSignals,
  convertDbToGain,
  createSilence,
} from '../../tests/support/signals'
import {
  createOfflineMixer,
  type OfflineProcessorOptions,
} from './createOfflineProcessor'

const MAX_TAIL_SECONDS = 5
const TAIL_END_MAGNITUDE = convertDbToGain(-70)

/**
 * Processes a whole clip, with the mic's fade-in already complete. Returns two channels if the
 * effect is stereo and otherwise one. They are as long as `samples`, or with `includesTail` last
 * until the effect has decayed.
 */
export async function renderVoice(
  samples: Float32Array,
  options: OfflineProcessorOptions & { includesTail?: boolean }
): Promise<Float32Array[]> {
  const { sampleRate, includesTail } = options
  const mixer = await createOfflineMixer(options)
  mixer.processSignal(
    createSilence({ sampleRate, durationSeconds: MIC_FADE_MS / 1000 })
  )
  const tail = createSilence({
    sampleRate,
    durationSeconds: includesTail ? MAX_TAIL_SECONDS : 0,
  })
  const [left, right] = mixer.processSignal(
    concatenateSignals(samples, tail)
  ).output
  const audibleFrameCount =
    left.findLastIndex((sample) => Math.abs(sample) > TAIL_END_MAGNITUDE) + 1
  const isMono = left.every((sample, index) => sample === right[index])
  return (isMono ? [left] : [left, right]).map((channel) =>
    channel.subarray(0, Math.max(samples.length, audibleFrameCount))
  )
}
