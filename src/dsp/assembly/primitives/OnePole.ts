import { computeSmoothingCoefficient, DENORMAL_OFFSET } from './math'

/** First-order impulse-invariant filter, for smoothing and gentle tone shaping. Always stable. */
export class OnePole {
  /** The latest low-pass output. */
  value: f32 = 0
  private coefficient: f32 = 1

  constructor(private readonly sampleRate: f32) {}

  reset(): void {
    this.value = 0
  }

  setCutoff(frequencyHz: f32): void {
    this.setTimeConstant(1000 / (2 * Mathf.PI * frequencyHz))
  }

  setTimeConstant(timeConstantMs: f32): void {
    this.coefficient = computeSmoothingCoefficient(
      timeConstantMs,
      this.sampleRate
    )
  }

  @inline
  processLowpass(sample: f32): f32 {
    this.value += this.coefficient * (sample + DENORMAL_OFFSET - this.value)
    return this.value
  }

  @inline
  processHighpass(sample: f32): f32 {
    // The mean of two successive outputs has a zero at half the sample rate: unity passband gain.
    const previous = this.value
    return sample - 0.5 * (previous + this.processLowpass(sample))
  }

  /** Low-pass filters the square of `sample`, which makes `value` a running mean square. */
  @inline
  accumulateSquare(sample: f32): void {
    const magnitude = Mathf.abs(sample) + DENORMAL_OFFSET
    this.processLowpass(magnitude * magnitude)
  }

  accumulateSquares(samples: StaticArray<f32>, frameCount: i32): void {
    for (let index = 0; index < frameCount; index++) {
      this.accumulateSquare(samples[index])
    }
  }
}
