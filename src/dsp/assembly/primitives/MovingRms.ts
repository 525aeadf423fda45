import { DelayLine } from './DelayLine'

/**
 * RMS over a rectangular window of variable length. A window of whole periods has no ripple and
 * lags by half its length, less than any low-pass filter that removes the same ripple.
 */
export class MovingRms {
  private readonly squares: DelayLine
  /** An f64, so that the rounding errors of adding and subtracting f32 squares stay negligible. */
  private sum: f64 = 0
  private windowFrames: i32 = 1

  constructor(maxWindowFrames: i32) {
    this.squares = new DelayLine(maxWindowFrames)
  }

  reset(): void {
    this.squares.reset()
    this.sum = 0
    this.windowFrames = 1
  }

  /** The window moves toward `targetWindowFrames` (at least 1) by one frame per sample. */
  @inline
  processSample(sample: f32, targetWindowFrames: i32): f32 {
    const windowFrames = max(
      this.windowFrames - 1,
      min(this.windowFrames + 1, targetWindowFrames)
    )
    let sum = this.sum + f64(sample * sample)
    this.squares.writeSample(sample * sample)
    for (let delay = windowFrames; delay <= this.windowFrames; delay++) {
      sum -= f64(this.squares.readSample(delay))
    }
    this.sum = max<f64>(sum, 0)
    this.windowFrames = windowFrames
    return Mathf.sqrt(f32(this.sum) / f32(windowFrames))
  }
}
