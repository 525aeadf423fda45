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

export type RenderOptions = OfflineProcessorOptions & { includesTail?: boolean }

const MAX_TAIL_SECONDS = 5
const TAIL_END_MAGNITUDE = convertDbToGain(-70)

/** Processes consecutive blocks of a voice into stereo, with the mic's fade-in already complete. */
export async function createVoiceRenderer(options: RenderOptions) {
  const { sampleRate, includesTail } = options
  const mixer = await createOfflineMixer(options)
  const renderBlock = (samples: Float32Array) => [
    ...mixer.processSignal(samples).output,
  ]
  const renderSilence = (durationSeconds: number) =>
    renderBlock(createSilence({ sampleRate, durationSeconds }))
  renderSilence(MIC_FADE_MS / 1000)

  return {
    renderBlock,
    /** Returns the effect's decay after the last block, which is empty without `includesTail`. */
    renderTail() {
      const channels = renderSilence(includesTail ? MAX_TAIL_SECONDS : 0)
      const lastAudibleIndex = channels[0].findLastIndex(
        (sample) => Math.abs(sample) > TAIL_END_MAGNITUDE
      )
      return channels.map((samples) =>
        samples.subarray(0, lastAudibleIndex + 1)
      )
    },
  }
}

/**
 * Processes a whole clip. Returns two channels if the effect is stereo and otherwise one. They are
 * as long as `samples`, or with `includesTail` last until the effect has decayed.
 */
export async function renderVoice(
  samples: Float32Array,
  options: RenderOptions
): Promise<Float32Array[]> {
  const renderer = await createVoiceRenderer(options)
  const channels = renderer.renderBlock(samples)
  const [left, right] = renderer
    .renderTail()
    .map((tail, index) => concatenateSignals(channels[index], tail))
  const isMono = left.every((sample, index) => sample === right[index])
  return isMono ? [left] : [left, right]
}
