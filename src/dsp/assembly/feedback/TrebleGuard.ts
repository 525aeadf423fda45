import { smoothValues } from '../primitives/arrays'
import { clampValue, convertDbToGain } from '../primitives/math'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { convertDbToPower } from './dimensions'
import { computeTrebleBin } from './ResidualSuppressor'

class Config {
  static readonly averagingMs: f32 = 100
  /** A fricative spreads over hundreds of bins; one bin with this part of the treble is a tone. */
  static readonly minToneFraction: f32 = 0.025
  /** Longer than a whistled s. */
  static readonly minToneSeconds: f32 = 0.2
  /** Quieter tones are in the room, from a screen or a power supply. */
  static readonly minToneDbfs: f32 = -55
  static readonly minSustainRatio: f32 = 0.7
  static readonly minGrowthDb: f32 = 10
  static readonly attackDbPerSecond: f32 = 30
  static readonly releaseDbPerSecond: f32 = 0.5
  static readonly maxCutDb: f32 = 30
}

/** Lowers the band above the canceller's while a tone dominates it, which no voice does. */
export class TrebleGuard {
  private readonly meanPowers: StaticArray<f32>
  private readonly trebleBin: i32
  private readonly hopSeconds: f32
  private cutDb: f32 = 0
  private toneSeconds: f32 = 0
  private onsetPower: f32 = 0
  private hasTone: bool = false

  constructor(grid: SpectralGrid) {
    this.meanPowers = grid.createBinArray()
    this.trebleBin = computeTrebleBin(grid)
    this.hopSeconds = 1 / grid.hopsPerSecond
  }

  get isHowling(): bool {
    return this.hasTone
  }

  /** Without `hasCoupling`, only a tone that keeps growing is lowered. */
  multiplyGains(
    powers: StaticArray<f32>,
    hasCoupling: bool,
    gains: StaticArray<f32>
  ): void {
    const tonePower = this.measureTone(powers)
    this.toneSeconds = clampValue(
      this.toneSeconds + (tonePower > 0 ? this.hopSeconds : -this.hopSeconds),
      0,
      2 * Config.minToneSeconds
    )
    if (this.toneSeconds <= Config.minToneSeconds) this.onsetPower = tonePower
    const minPower =
      convertDbToPower(Config.minToneDbfs) +
      (hasCoupling ? 0 : convertDbToPower(Config.minGrowthDb) * this.onsetPower)
    this.hasTone =
      this.toneSeconds > Config.minToneSeconds && tonePower > minPower
    const dbPerSecond = this.hasTone
      ? Config.attackDbPerSecond
      : -Config.releaseDbPerSecond
    this.cutDb = clampValue(
      this.cutDb + dbPerSecond * this.hopSeconds,
      0,
      Config.maxCutDb
    )
    if (this.cutDb == 0) return
    const gain = convertDbToGain(-this.cutDb)
    for (let bin = this.trebleBin; bin < gains.length; bin++) gains[bin] *= gain
  }

  /** 0 if there is none, or if it is already dying away. */
  private measureTone(powers: StaticArray<f32>): f32 {
    const meanPowers = this.meanPowers
    smoothValues(
      meanPowers,
      powers,
      (this.hopSeconds * 1000) / Config.averagingMs
    )
    let peakBin = this.trebleBin
    let totalPower: f32 = 0
    for (let bin = this.trebleBin; bin < meanPowers.length; bin++) {
      totalPower += meanPowers[bin]
      if (meanPowers[bin] > meanPowers[peakBin]) peakBin = bin
    }
    // In digital silence the averages would decay into the denormal range.
    if (totalPower < 1e-20) meanPowers.fill(0)
    const peakPower = meanPowers[peakBin]
    return peakPower > Config.minToneFraction * totalPower &&
      powers[peakBin] > Config.minSustainRatio * peakPower
      ? peakPower
      : 0
  }
}
