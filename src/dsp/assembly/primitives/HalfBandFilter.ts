import { DENORMAL_OFFSET } from './math'

/** Two first-order all-pass sections in series, run at the lower rate. */
class AllpassBranch {
  private input: f32 = 0
  private middle: f32 = 0
  private output: f32 = 0

  constructor(
    private readonly firstCoefficient: f32,
    private readonly secondCoefficient: f32
  ) {}

  reset(): void {
    this.input = 0
    this.middle = 0
    this.output = 0
  }

  @inline
  processSample(sample: f32): f32 {
    const middle = this.input + this.firstCoefficient * (sample - this.middle)
    this.output = this.middle + this.secondCoefficient * (middle - this.output)
    this.middle = middle
    this.input = sample + DENORMAL_OFFSET
    return this.output
  }
}

/**
 * Ninth-order elliptic half-band filter as two polyphase all-pass branches: flat to 0.4 of the
 * lower rate and 70 dB down from 0.6. An instance serves one direction. Adds about one frame of
 * delay at the lower rate.
 */
export class HalfBandFilter {
  private readonly evenBranch: AllpassBranch = new AllpassBranch(
    0.07986643,
    0.54535365
  )
  private readonly oddBranch: AllpassBranch = new AllpassBranch(
    0.28382934,
    0.83441189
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
