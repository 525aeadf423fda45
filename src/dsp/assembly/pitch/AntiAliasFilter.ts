import { BiquadCascade } from '../primitives/BiquadCascade'

/** The analogue prototype is 51 dB down at this multiple of its cutoff. */
const STOPBAND_RATIO: f32 = 1.95
/** Keeps every section below the frequency at which `Biquad` would clamp it. */
const MAX_NORMALIZED_STOPBAND: f32 = 0.484

/** Pole frequencies relative to the cutoff, and their Qs. */
const POLE_RATIOS: StaticArray<f32> = [0.3962, 0.7681, 1.0114]
const POLE_QS: StaticArray<f32> = [0.6836, 1.8104, 6.5128]

/** Sixth-order Chebyshev type I low-pass with 0.5 dB of ripple, by the bilinear transform. */
export class AntiAliasFilter extends BiquadCascade {
  constructor(private readonly sampleRate: f32) {
    super(sampleRate, POLE_QS.length)
  }

  /** @param normalizedFrequency Start of the stopband, as a fraction of the sample rate. */
  setStopband(normalizedFrequency: f32): void {
    const warpedCutoff =
      Mathf.tan(
        Mathf.PI * Mathf.min(normalizedFrequency, MAX_NORMALIZED_STOPBAND)
      ) / STOPBAND_RATIO
    for (let index = 0; index < POLE_QS.length; index++)
      this.sections[index].setLowpass(
        this.unwarpFrequency(POLE_RATIOS[index] * warpedCutoff),
        POLE_QS[index]
      )
  }

  private unwarpFrequency(warpedFrequency: f32): f32 {
    return (this.sampleRate / Mathf.PI) * Mathf.atan(warpedFrequency)
  }
}
