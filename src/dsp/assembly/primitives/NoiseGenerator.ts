/** Seeded white noise (xorshift32), uniform in [−1, 1], so its RMS is 1/√3. */
export class NoiseGenerator {
  private state: u32 = 0

  /** @param seed Any value but 0. */
  constructor(private readonly seed: u32) {
    this.reset()
  }

  reset(): void {
    // An odd multiplier spreads a small seed over all bits and never yields the fixed point 0.
    this.state = this.seed * 0x9e3779b1
  }

  @inline
  generateSample(): f32 {
    let state = this.state
    state ^= state << 13
    state ^= state >> 17
    state ^= state << 5
    this.state = state
    return f32(i32(state)) / 2147483648
  }
}

/** Gain that gives `NoiseGenerator` an RMS of 1 within any band that is `bandwidthHz` wide. */
export function computeNoiseNormalization(
  sampleRate: f32,
  bandwidthHz: f32
): f32 {
  return Mathf.sqrt((1.5 * sampleRate) / bandwidthHz)
}
