import { interpolateLinear, roundUpToPowerOfTwo } from './math'

/** Ring buffer. A delay of 0 reads the most recently written sample. */
export class DelayLine {
  private readonly buffer: StaticArray<f32>
  private readonly indexMask: i32
  private writeIndex: i32 = 0

  constructor(maxDelayFrames: i32) {
    // Cubic interpolation reads two frames beyond the delay.
    const length = roundUpToPowerOfTwo(maxDelayFrames + 3)
    this.buffer = new StaticArray<f32>(length)
    this.indexMask = length - 1
  }

  reset(): void {
    this.buffer.fill(0)
  }

  @inline
  writeSample(sample: f32): void {
    this.writeIndex = (this.writeIndex + 1) & this.indexMask
    this.buffer[this.writeIndex] = sample
  }

  @inline
  readSample(delayFrames: i32): f32 {
    return this.buffer[(this.writeIndex - delayFrames) & this.indexMask]
  }

  /** Catmull-Rom interpolation. `delayFrames` is at least 1. */
  @inline
  readCubic(delayFrames: f32): f32 {
    const wholeFrames = i32(delayFrames)
    const fraction = delayFrames - f32(wholeFrames)
    const before = this.readSample(wholeFrames - 1)
    const start = this.readSample(wholeFrames)
    const end = this.readSample(wholeFrames + 1)
    const after = this.readSample(wholeFrames + 2)
    const curvature = interpolateLinear(
      before - 2 * start + end,
      start - 2 * end + after,
      fraction
    )
    return (
      interpolateLinear(start, end, fraction) -
      0.5 * fraction * (1 - fraction) * curvature
    )
  }
}
