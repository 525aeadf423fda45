import { clampValue, convertMsToFrames } from '../primitives/math'
import { SlidingMinimum } from '../primitives/SlidingMinimum'

/** −64 dBFS. */
export const MIN_NOISE_FLOOR_RMS: f32 = 0.00064
const WINDOW_MS: f32 = 1500
/** −24 dB relative to speech. A higher minimum may be a phrase that is sung without a breath. */
const MAX_TRUSTED_RATIO: f32 = 0.06
/** 5 dB per second, above the trusted ratio. */
const MAX_RISE_PER_SECOND: f32 = 0.6

/** Estimates the room noise as the recent minimum of the short-term RMS. */
export class NoiseFloorEstimator {
  private floorRms: f32 = MIN_NOISE_FLOOR_RMS
  private readonly recentMinimum: SlidingMinimum
  private readonly maxRiseFactor: f32

  constructor(updateRate: f32) {
    this.recentMinimum = new SlidingMinimum(
      convertMsToFrames(WINDOW_MS, updateRate)
    )
    this.maxRiseFactor = 1 + MAX_RISE_PER_SECOND / updateRate
  }

  /** Returns the RMS of the noise floor. */
  updateEstimate(rms: f32, speechRms: f32): f32 {
    const maxRms = Mathf.max(
      this.floorRms * this.maxRiseFactor,
      MAX_TRUSTED_RATIO * speechRms
    )
    this.floorRms = clampValue(
      this.recentMinimum.pushValue(rms),
      MIN_NOISE_FLOOR_RMS,
      maxRms
    )
    return this.floorRms
  }
}
