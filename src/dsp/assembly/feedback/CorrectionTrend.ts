import { addScaledValues, copyValues, scaleValues } from '../primitives/arrays'
import { computeHopCoefficient, EARLY_TAPS } from './dimensions'

class Config {
  /** Tuned. */
  static readonly decayMs: f32 = 22
}

/**
 * The decaying sum of the early taps' corrections. It leaves out the latest, whose window shares
 * most of its samples, and so its noise, with the next.
 */
export class CorrectionTrend {
  readonly taps: StaticArray<f32> = new StaticArray<f32>(EARLY_TAPS)
  private readonly latestCorrection: StaticArray<f32> = new StaticArray<f32>(
    EARLY_TAPS
  )

  reset(): void {
    this.taps.fill(0)
    this.latestCorrection.fill(0)
  }

  pushCorrection(correction: StaticArray<f32>): void {
    scaleValues(this.taps, 1 - computeHopCoefficient(Config.decayMs))
    addScaledValues(this.taps, this.latestCorrection, 1)
    copyValues(correction, 0, this.latestCorrection, 0, EARLY_TAPS)
  }
}
