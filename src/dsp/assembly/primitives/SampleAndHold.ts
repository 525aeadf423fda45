import { interpolateLinear } from './math'

export abstract class Quantizer {
  abstract quantizeSample(sample: f32): f32
}

/**
 * A converter pair at a lower rate: samples, quantises and holds. The sampling instants and the
 * steps fall between frames by interpolation, so the images lie at multiples of the hold rate and
 * sound the same at every host rate. Adds half a hold period of delay.
 */
export class SampleAndHold {
  private phase: f32 = 0
  private phaseIncrement: f32 = 1
  private previousSample: f32 = 0
  private heldSample: f32 = 0

  constructor(
    private readonly sampleRate: f32,
    private readonly quantizer: Quantizer
  ) {}

  reset(): void {
    this.phase = 0
    this.previousSample = 0
    this.heldSample = 0
  }

  /** @param rateHz At most the sample rate. */
  setHoldRate(rateHz: f32): void {
    this.phaseIncrement = rateHz / this.sampleRate
  }

  @inline
  processSample(sample: f32): f32 {
    const previousSample = this.previousSample
    const previousHeldSample = this.heldSample
    this.previousSample = sample
    this.phase += this.phaseIncrement
    if (this.phase < 1) return previousHeldSample
    this.phase -= 1
    const framesSinceInstant = this.phase / this.phaseIncrement
    this.heldSample = this.quantizer.quantizeSample(
      interpolateLinear(sample, previousSample, framesSinceInstant)
    )
    return interpolateLinear(
      previousHeldSample,
      this.heldSample,
      framesSinceInstant
    )
  }
}
