import { DelayLine } from '../primitives/DelayLine'
import {
  computeSmoothingCoefficient,
  convertMsToFrames,
} from '../primitives/math'
import { SlidingMinimum } from '../primitives/SlidingMinimum'
import { sanitizeSample } from './sanitizeSample'
import { StereoBuffer } from './StereoBuffer'

/** Just under −1 dBFS, also after rounding to 16 bits. */
const CEILING: f32 = 0.89
const LOOK_AHEAD_MS: f32 = 1
/** Longer than a pitch period, so that the gain does not ripple and distort a low voice. */
const HOLD_MS: f32 = 20
const RELEASE_MS: f32 = 80

/**
 * Stereo-linked look-ahead peak limiter. The gain is a moving average of the sliding minimum of
 * the required gain, so it arrives at that gain no later than the peak does. Below the ceiling
 * the gain is exactly 1. Adds `LOOK_AHEAD_MS` of delay.
 */
export class Limiter {
  private readonly lookAheadFrames: i32
  private readonly releaseCoefficient: f64
  private readonly leftDelay: DelayLine
  private readonly rightDelay: DelayLine
  private readonly gainHistory: DelayLine
  private readonly minimumGain: SlidingMinimum
  private releasedGain: f64 = 1
  /** Sums of f32 gains are exact in f64, so the running sum does not drift. */
  private gainSum: f64

  constructor(sampleRate: f32) {
    const lookAheadFrames = convertMsToFrames(LOOK_AHEAD_MS, sampleRate)
    this.lookAheadFrames = lookAheadFrames
    this.releaseCoefficient = computeSmoothingCoefficient(
      RELEASE_MS,
      sampleRate
    )
    this.leftDelay = new DelayLine(lookAheadFrames)
    this.rightDelay = new DelayLine(lookAheadFrames)
    this.gainHistory = new DelayLine(lookAheadFrames)
    this.minimumGain = new SlidingMinimum(
      convertMsToFrames(HOLD_MS, sampleRate)
    )
    this.gainSum = f64(lookAheadFrames)
    for (let index = 0; index < lookAheadFrames; index++)
      this.gainHistory.writeSample(1)
  }

  /** Consumes one input frame and writes one frame of `output` at `outputIndex`. */
  processFrame(
    left: f32,
    right: f32,
    output: StereoBuffer,
    outputIndex: i32
  ): void {
    const leftMagnitude = Mathf.abs(left)
    const rightMagnitude = Mathf.abs(right)
    const gain = this.computeGain(
      leftMagnitude > rightMagnitude ? leftMagnitude : rightMagnitude
    )
    this.leftDelay.writeSample(left)
    this.rightDelay.writeSample(right)
    output.left[outputIndex] = sanitizeSample(
      gain * this.leftDelay.readSample(this.lookAheadFrames),
      CEILING
    )
    output.right[outputIndex] = sanitizeSample(
      gain * this.rightDelay.readSample(this.lookAheadFrames),
      CEILING
    )
  }

  @inline
  private computeGain(peak: f32): f32 {
    const isReleased = this.gainSum == f64(this.lookAheadFrames)
    if (isReleased && peak <= CEILING) return 1
    const heldGain = f64(
      this.minimumGain.pushValue(peak > CEILING ? CEILING / peak : 1)
    )
    const difference = heldGain - this.releasedGain
    this.releasedGain +=
      difference < 0 ? difference : difference * this.releaseCoefficient
    const gain = f32(this.releasedGain)
    this.gainHistory.writeSample(gain)
    this.gainSum +=
      f64(gain) - f64(this.gainHistory.readSample(this.lookAheadFrames))
    return f32(this.gainSum) / f32(this.lookAheadFrames)
  }
}
