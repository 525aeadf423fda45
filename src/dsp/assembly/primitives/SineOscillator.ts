/** sin(2π · `phase`) as a seventh-order odd polynomial, with an error below 0.00001. */
export function computeSine(phase: f32): f32 {
  const shifted = phase + 0.25
  const triangle: f32 = 4 * Mathf.abs(shifted - nearest<f32>(shifted)) - 1
  const square = triangle * triangle
  return (
    triangle *
    (1.570791 +
      square * (-0.6458928 + square * (0.0794343 - square * 0.0043331)))
  )
}

/** Phase-accumulating sine oscillator, for audio and modulation rates. */
export class SineOscillator {
  /** In cycles. An f32 would round away the increment of a slow modulation. */
  private phase: f64 = 0
  private phaseIncrement: f64 = 0

  constructor(
    private readonly sampleRate: f32,
    frequencyHz: f32
  ) {
    this.setFrequency(frequencyHz)
  }

  reset(): void {
    this.phase = 0
  }

  setFrequency(frequencyHz: f32): void {
    this.phaseIncrement = f64(frequencyHz) / f64(this.sampleRate)
  }

  @inline
  generateSample(): f32 {
    this.phase += this.phaseIncrement
    if (this.phase >= 1) this.phase -= 1
    return computeSine(f32(this.phase))
  }
}
