import { EnvelopeFollower } from '../../primitives/EnvelopeFollower'
import { clampValue } from '../../primitives/math'
import { Quantizer } from '../../primitives/SampleAndHold'

const ATTACK_MS: f32 = 0.2
/** Slower than a syllable's decay, which therefore ends in the coarse steps of an old sampler. */
const RELEASE_MS: f32 = 160
const HEADROOM: f32 = 1.5

/** Uniform mid-tread quantiser whose full scale follows the peak level, so quiet words keep their bits. */
export class TrackingQuantizer extends Quantizer {
  /** Greater than 0. Keeps the steps coarse in pauses, so that faint room noise becomes silence. */
  minFullScale: f32 = 1
  readonly peakEnvelope: EnvelopeFollower
  private maxCode: f32 = 1

  constructor(sampleRate: f32) {
    super()
    this.peakEnvelope = new EnvelopeFollower(sampleRate, ATTACK_MS, RELEASE_MS)
  }

  /** `bitCount` includes the sign and may be fractional. */
  setBitCount(bitCount: f32): void {
    this.maxCode = Mathf.pow(2, bitCount - 1)
  }

  quantizeSample(sample: f32): f32 {
    const step =
      Mathf.max(HEADROOM * this.peakEnvelope.value, this.minFullScale) /
      this.maxCode
    return (
      step *
      clampValue(nearest<f32>(sample / step), -this.maxCode, this.maxCode)
    )
  }
}
