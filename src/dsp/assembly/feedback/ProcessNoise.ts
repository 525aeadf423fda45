import { addScaledValues } from '../primitives/arrays'
import { clampValue } from '../primitives/math'
import { Spectrum } from '../primitives/Spectrum'
import {
  BAND_EDGE_BIN,
  BIN_COUNT,
  computeHopCoefficient,
  convertDbToPower,
  HOP_SECONDS,
} from './dimensions'
import { Observation } from './Observation'
import { Partition, SQUARED_FREQUENCIES } from './Partition'

/** The level is the change of the path per hop at 4 kHz, relative to its power. All tuned. */
class Config {
  /** A phone in the hand. */
  static readonly initialLevelDb: f32 = -17
  /** A phone on a stand, and one whose path cannot be followed at 4 kHz. */
  static readonly minLevelDb: f32 = -38
  static readonly maxLevelDb: f32 = 0
  static readonly dbPerSecondPerScore: f32 = 9.5
  /** The level settles where the filter lags by this standard score. */
  static readonly targetScore: f32 = 0.4
  /** A new filter's taps are mostly noise, so it scores far lower even while the phone moves. */
  static readonly minScore: f32 = 0
  /** The part of the change that does not depend on frequency. */
  static readonly broadbandRatio: f32 = 0.0014
  /** A band that lags by more than `maxBandScore` has its variances multiplied. */
  static readonly maxBandScore: f32 = 0.95
  static readonly bandScoreMs: f32 = 67
  static readonly growthPerHopPerScore: f32 = 0.28
}

/** Octaves from 625 Hz, each with enough bins for a score of its own. */
const BAND_START_BINS: StaticArray<i32> = [0, 40, 80, 160, 280, BIN_COUNT]

/**
 * Estimates how fast the path changes in ways that the motion model misses. An optimal filter's
 * error is uncorrelated with its earlier corrections. While they keep explaining the next error,
 * the filter lags and its variances are too low.
 */
export class ProcessNoise {
  private readonly relativeNoise: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private readonly growthRates: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private readonly bandScores: StaticArray<f32> = new StaticArray<f32>(
    BAND_START_BINS.length - 1
  )
  private levelDb: f32 = 0

  reset(): void {
    this.levelDb = Config.initialLevelDb
    this.clearGrowth()
    this.setLevel(this.levelDb)
  }

  clearGrowth(): void {
    this.bandScores.fill(0)
    this.growthRates.fill(0)
  }

  /** Until the next `updateEstimate`. */
  setLevel(levelDb: f32): void {
    const level = convertDbToPower(levelDb)
    addScaledValues(
      this.relativeNoise.fill(Config.broadbandRatio * level),
      SQUARED_FREQUENCIES,
      level
    )
  }

  addTo(partition: Partition): void {
    partition.addProcessNoise(this.relativeNoise, this.growthRates)
  }

  /** @param trend The reference through the filter's recent corrections. */
  updateEstimate(observation: Observation, trend: Spectrum): void {
    const excessScore =
      Mathf.max(
        Config.minScore,
        observation.computeStandardScore(trend, 0, BAND_EDGE_BIN)
      ) - Config.targetScore
    this.levelDb = clampValue(
      this.levelDb + Config.dbPerSecondPerScore * HOP_SECONDS * excessScore,
      Config.minLevelDb,
      Config.maxLevelDb
    )
    this.setLevel(this.levelDb)
    const scores = this.bandScores
    for (let band = 0; band < scores.length; band++) {
      const startBin = BAND_START_BINS[band]
      const endBin = BAND_START_BINS[band + 1]
      const score = observation.computeStandardScore(
        trend,
        startBin,
        min(endBin, BAND_EDGE_BIN)
      )
      scores[band] +=
        computeHopCoefficient(Config.bandScoreMs) * (score - scores[band])
      const growthRate =
        Config.growthPerHopPerScore *
        Mathf.max(0, scores[band] - Config.maxBandScore)
      this.growthRates.fill(growthRate, startBin, endBin)
    }
  }
}
