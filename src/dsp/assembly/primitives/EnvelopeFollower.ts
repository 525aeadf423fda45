import { computeSmoothingCoefficient, DENORMAL_OFFSET } from './math'

/** Follows the magnitude of a signal, with separate time constants for rising and falling. */
export class EnvelopeFollower {
  value: f32 = 0
  private readonly attackCoefficient: f32
  private readonly releaseCoefficient: f32

  constructor(sampleRate: f32, attackMs: f32, releaseMs: f32) {
    this.attackCoefficient = computeSmoothingCoefficient(attackMs, sampleRate)
    this.releaseCoefficient = computeSmoothingCoefficient(releaseMs, sampleRate)
  }

  reset(): void {
    this.value = 0
  }

  @inline
  processSample(sample: f32): f32 {
    const difference = Mathf.abs(sample) + DENORMAL_OFFSET - this.value
    this.value +=
      difference *
      (difference > 0 ? this.attackCoefficient : this.releaseCoefficient)
    return this.value
  }
}
