/** A sinusoid, as the sums of a signal times the cosine and the sine of a reference phase. */
export class Phasor {
  amplitude: f32 = 0
  /** Reference phase of the sinusoid's maximum, in cycles in [−0.5, 0.5]. */
  peakPhase: f32 = 0

  setComponents(cosine: f32, sine: f32): void {
    this.amplitude = Mathf.hypot(cosine, sine)
    this.peakPhase = Mathf.atan2(sine, cosine) / (2 * Mathf.PI)
  }
}
