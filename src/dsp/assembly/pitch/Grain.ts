import {
  applySmoothstep,
  clampValue,
  interpolateLinear,
} from '../primitives/math'
import { computeSine } from '../primitives/SineOscillator'
import { MIN_READ_DELAY_FRAMES, ResamplingBuffer } from './ResamplingBuffer'

/** A windowed, resampled segment of the input. It is read while it arrives, and is never copied. */
export class Grain {
  /** Output frames since the centre of the window; negative before it. */
  elapsedFrames: f32 = 0
  /** Delay of the read position at the centre of the window. */
  centerDelayFrames: f32 = 0
  /** Reciprocal of the length of the current half of the window. */
  private windowSlope: f32 = 1
  /** `elapsedFrames` at which the current slope meets the full height. */
  private windowPeakFrames: f32 = 0
  private readRate: f32 = 1
  /** Additional delay of the adjacent period that the grain is interpolated toward. */
  private neighborOffsetFrames: f32 = 0
  private neighborWeight: f32 = 0
  private sineAmplitude: f32 = 0
  /** In cycles, at the centre of the window. */
  private sinePhase: f32 = 0
  private sinePhaseIncrement: f32 = 0

  reset(readRate: f32): void {
    this.readRate = readRate
    this.neighborWeight = 0
    this.sineAmplitude = 0
  }

  /** @param peakPhase Cycles from the centre of the window to the sinusoid's maximum. */
  addSinusoid(amplitude: f32, peakPhase: f32, periodFrames: f32): void {
    this.sineAmplitude = amplitude
    this.sinePhase = 0.25 - peakPhase
    this.sinePhaseIncrement = 1 / periodFrames
  }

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

  /** Without `startFadeOut`, the window is symmetric. */
  startFadeIn(fadeFrames: f32): void {
    this.windowSlope = 1 / fadeFrames
    this.windowPeakFrames = 0
  }

  /**
   * Continues from the window's current height, at the slope of a fade of `fadeFrames`, or faster
   * if a read position would otherwise overtake the input.
   */
  startFadeOut(fadeFrames: f32): void {
    const windowPosition = this.windowPosition
    if (windowPosition <= 0) return
    let headroomFrames = this.delayFrames - MIN_READ_DELAY_FRAMES / 2
    if (this.neighborWeight > 0)
      headroomFrames += Mathf.min(0, this.neighborOffsetFrames)
    this.windowSlope = Mathf.max(
      1 / fadeFrames,
      (windowPosition * (this.readRate - 1)) / headroomFrames
    )
    this.windowPeakFrames =
      this.elapsedFrames - (1 - windowPosition) / this.windowSlope
  }

  @inline
  private get windowPosition(): f32 {
    return (
      1 - abs(this.elapsedFrames - this.windowPeakFrames) * this.windowSlope
    )
  }

  @inline
  private get delayFrames(): f32 {
    return this.centerDelayFrames + this.elapsedFrames * (1 - this.readRate)
  }

  @inline
  generateSample(buffer: ResamplingBuffer): f32 {
    const windowPosition = this.windowPosition
    const delayFrames = this.delayFrames
    const elapsedFrames = this.elapsedFrames++
    if (windowPosition <= 0) return 0
    let sample = buffer.readSample(delayFrames)
    if (this.neighborWeight > 0) {
      const neighbor = buffer.readSample(
        delayFrames + this.neighborOffsetFrames
      )
      sample = interpolateLinear(sample, neighbor, this.neighborWeight)
    }
    if (this.sineAmplitude > 0)
      sample +=
        this.sineAmplitude *
        computeSine(this.sinePhase + this.sinePhaseIncrement * elapsedFrames)
    return sample * applySmoothstep(windowPosition)
  }
}
