import { separateMix } from '../support/drivers/analyzeMix'
import { computeRms, createSine } from '../support/signals'

/** The level of the mic signal, and of the song. */
export const SOURCE_RMS_DB = -26

export const MIC_SAMPLE_RATE = 48_000
export const MIC_SAMPLES = createSine({
  sampleRate: MIC_SAMPLE_RATE,
  durationSeconds: 0.1,
  frequencyHz: 500,
  rmsDb: SOURCE_RMS_DB,
})

/** The linear gains of the mic signal and of the song in `mix`. */
export function measureGains(mix: { left: Float32Array; right: Float32Array }) {
  const { voice, music } = separateMix(mix)
  const sourceRms = 10 ** (SOURCE_RMS_DB / 20)
  return {
    voice: computeRms(voice) / sourceRms,
    music: computeRms(music) / sourceRms,
  }
}
