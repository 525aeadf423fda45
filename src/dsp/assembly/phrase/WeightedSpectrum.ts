import { DENORMAL_OFFSET } from '../primitives/math'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { SpectrumAnalyzer } from '../spectral/SpectrumAnalyzer'

/** Phrase detection advances in steps of about 16 ms. */
const HOPS_PER_STEP: i32 = 4
/** Wind and rumble lie below a voice's formants, and clinks and hiss above them. */
const LOW_CORNER_HZ: f32 = 400
const HIGH_CORNER_HZ: f32 = 4500
const MAX_FREQUENCY_HZ: f32 = 7800

export function getStepFrames(grid: SpectralGrid): i32 {
  return HOPS_PER_STEP * grid.hopFrames
}

export function getStepRate(grid: SpectralGrid): f32 {
  return grid.hopsPerSecond / f32(HOPS_PER_STEP)
}

export function getBinCount(grid: SpectralGrid): i32 {
  return i32(MAX_FREQUENCY_HZ / grid.binHz)
}

/** A signal's mean power spectrum over each step, weighted toward the band of a voice. */
export class WeightedSpectrum {
  readonly powers: StaticArray<f32>
  totalPower: f32 = 0
  private readonly weights: StaticArray<f32>
  private readonly analyzer: SpectrumAnalyzer
  private hopIndex: i32 = 0

  constructor(grid: SpectralGrid) {
    const weights = new StaticArray<f32>(getBinCount(grid))
    // Bins 0 and 1 hold the mic's DC offset.
    for (let bin = 2; bin < weights.length; bin++) {
      const low = Mathf.pow((f32(bin) * grid.binHz) / LOW_CORNER_HZ, 2)
      const high = Mathf.pow((f32(bin) * grid.binHz) / HIGH_CORNER_HZ, 4)
      weights[bin] = low / ((1 + low) * (1 + high) * f32(HOPS_PER_STEP))
    }
    this.weights = weights
    this.powers = new StaticArray<f32>(weights.length)
    this.analyzer = new SpectrumAnalyzer(grid)
  }

  reset(): void {
    this.analyzer.reset()
    this.hopIndex = 0
  }

  pushBlock(samples: StaticArray<f32>, frameCount: i32): void {
    this.analyzer.pushBlock(samples, frameCount)
  }

  /** Call at every control-block boundary. Returns whether a step has ended and the powers are complete. */
  updatePowers(): bool {
    if (!this.analyzer.updatePowers()) return false
    const powers = this.powers
    const weights = this.weights
    const hopPowers = this.analyzer.powers
    if (this.hopIndex == 0) powers.fill(DENORMAL_OFFSET)
    let totalPower: f32 = 0
    for (let bin = 0; bin < powers.length; bin++) {
      powers[bin] += weights[bin] * hopPowers[bin]
      totalPower += powers[bin]
    }
    this.totalPower = totalPower
    this.hopIndex = (this.hopIndex + 1) % HOPS_PER_STEP
    return this.hopIndex == 0
  }
}
