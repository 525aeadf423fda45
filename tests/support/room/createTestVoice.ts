import {
  createNoise,
  createSpeech,
  mixSignals,
  type VoiceOptions,
} from '../signals'
import { LOOP_SAMPLE_RATE } from './runLoop'

/** Leaves the mic room for feedback that is 20 dB louder than the voice. */
export const LOOP_VOICE_RMS_DB = -30
const NOISE_MARGIN_DB = 40

/** A synthetic voice, speech by default, over room noise. */
export function createTestVoice(
  durationSeconds: number,
  {
    synthesize = createSpeech,
    ...overrides
  }: Partial<VoiceOptions> & {
    synthesize?: (options: VoiceOptions) => Float32Array
  } = {}
): Float32Array {
  const options = {
    sampleRate: LOOP_SAMPLE_RATE,
    rmsDb: LOOP_VOICE_RMS_DB,
    ...overrides,
    durationSeconds,
  }
  return mixSignals(
    synthesize(options),
    createNoise({
      ...options,
      seed: 99,
      cutoffHz: 500,
      rmsDb: options.rmsDb - NOISE_MARGIN_DB,
    })
  )
}
