import { Quantizer } from '../../primitives/SampleAndHold'

const MU: f32 = 255
/** ln(1 + MU). */
const LOG_RANGE: f32 = 5.5451774

/** The continuous μ-law characteristic that G.711 approximates: its noise follows the signal. */
export class MuLawQuantizer extends Quantizer {
  private logStep: f32 = 1

  /** `bitCount` includes the sign and may be fractional. */
  setBitCount(bitCount: f32): void {
    this.logStep = LOG_RANGE / Mathf.pow(2, bitCount - 1)
  }

  quantizeSample(sample: f32): f32 {
    const code = nearest<f32>(
      Mathf.log(1 + MU * Mathf.abs(sample)) / this.logStep
    )
    return copysign<f32>((Mathf.exp(code * this.logStep) - 1) / MU, sample)
  }
}
