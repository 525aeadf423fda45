import {
  applySmoothstep,
  clampValue,
  interpolateLinear,
} from '../primitives/math'
import { MIN_READ_DELAY_FRAMES, ResamplingBuffer } from './ResamplingBuffer'

/** A windowed, resampled segment of the input. It is read while it arrives, and is never copied. */
export class Grain {
  /** Output frames since the centre of the window; negative before it. */
  elapsedFrames: f32 = 0
  /** Delay of the read position at the centre of the window. */
  centerDelayFrames: f32 = 0
  readRate: f32 = 1
  /** Reciprocal of the length of the current half of the window. */
  windowSlope: f32 = 1
  /** Additional delay of the adjacent period that the grain is interpolated toward. */
  neighborOffsetFrames: f32 = 0
  neighborWeight: f32 = 0

  /**
   * Blends in the adjacent period on the side of `meanDelay`, which avoids the roughness of
   * repeating or skipping a period. The blend narrows as far as `minDelay` requires.
   */
  interpolateToward(meanDelay: f32, minDelay: f32, period: f32): void {
    const offsetPeriods = (meanDelay - this.centerDelayFrames) / period
    const blendPeriods = Mathf.min(1, (2 * (meanDelay - minDelay)) / period - 1)
    this.neighborOffsetFrames = copysign(period, offsetPeriods)
    if (
      blendPeriods <= 0 ||
      this.centerDelayFrames + this.neighborOffsetFrames < minDelay
    )
      return
    this.neighborWeight = clampValue(
      0.5 + (abs(offsetPeriods) - 0.5) / blendPeriods,
      0,
      1
    )
  }

  /** Shortens the fade if a read position would overtake the input within `fadeFrames`. */
  startFadeOut(fadeFrames: f32): void {
    let headroomFrames = this.centerDelayFrames - MIN_READ_DELAY_FRAMES / 2
    if (this.neighborWeight > 0)
      headroomFrames += Mathf.min(0, this.neighborOffsetFrames)
    this.windowSlope = Mathf.max(
      1 / fadeFrames,
      (this.readRate - 1) / headroomFrames
    )
  }

  @inline
  generateSample(buffer: ResamplingBuffer): f32 {
    const elapsedFrames = this.elapsedFrames
    this.elapsedFrames = elapsedFrames + 1
    const windowPosition: f32 = 1 - abs(elapsedFrames) * this.windowSlope
    if (windowPosition <= 0) return 0
    const delayFrames =
      this.centerDelayFrames + elapsedFrames * (1 - this.readRate)
    let sample = buffer.readSample(delayFrames)
    if (this.neighborWeight > 0) {
      const neighbor = buffer.readSample(
        delayFrames + this.neighborOffsetFrames
      )
      sample = interpolateLinear(sample, neighbor, this.neighborWeight)
    }
    return sample * applySmoothstep(windowPosition)
  }
}
