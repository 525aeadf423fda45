import { DENORMAL_OFFSET } from './math'

/** Three first-order all-pass sections in series, run at the lower rate. */
class AllpassBranch {
  private input: f32 = 0
  private firstOutput: f32 = 0
  private secondOutput: f32 = 0
  private thirdOutput: f32 = 0

  constructor(
    private readonly firstCoefficient: f32,
    private readonly secondCoefficient: f32,
    private readonly thirdCoefficient: f32
  ) {}

  reset(): void {
    this.input = 0
    this.firstOutput = 0
    this.secondOutput = 0
    this.thirdOutput = 0
  }

  @inline
  processSample(sample: f32): f32 {
    const first =
      this.input + this.firstCoefficient * (sample - this.firstOutput)
    const second =
      this.firstOutput + this.secondCoefficient * (first - this.secondOutput)
    const third =
      this.secondOutput + this.thirdCoefficient * (second - this.thirdOutput)
    this.input = sample + DENORMAL_OFFSET
    this.firstOutput = first
    this.secondOutput = second
    this.thirdOutput = third
    return third
  }
}

/**
 * Elliptic half-band filter of order 13 as two polyphase all-pass branches: flat to 0.45 of the
 * lower rate and 80 dB down from 0.55. An instance serves one direction. Adds about 1.5 frames of
 * delay at the lower rate.
 */
export class HalfBandFilter {
  private readonly evenBranch: AllpassBranch = new AllpassBranch(
    0.06029739,
    0.41259072,
    0.77271565
  )
  private readonly oddBranch: AllpassBranch = new AllpassBranch(
    0.21597144,
    0.60435863,
    0.92388614
  )

  reset(): void {
    this.evenBranch.reset()
    this.oddBranch.reset()
  }

  upsampleBlock(
    input: StaticArray<f32>,
    output: StaticArray<f32>,
    inputFrameCount: i32
  ): void {
    for (let index = 0; index < inputFrameCount; index++) {
      output[2 * index] = this.evenBranch.processSample(input[index])
      output[2 * index + 1] = this.oddBranch.processSample(input[index])
    }
  }

  downsampleBlock(
    input: StaticArray<f32>,
    output: StaticArray<f32>,
    outputFrameCount: i32
  ): void {
    for (let index = 0; index < outputFrameCount; index++) {
      output[index] =
        0.5 *
        (this.evenBranch.processSample(input[2 * index + 1]) +
          this.oddBranch.processSample(input[2 * index]))
    }
  }
}
