import { computeMean } from '../primitives/arrays'
import { clampValue } from '../primitives/math'
import { Spectrum } from '../primitives/Spectrum'
import { LANE_COUNT, loadVector, storeVector } from '../primitives/vector'
import {
  BIN_COUNT,
  BIN_HZ,
  computeHopCoefficient,
  convertDbToPower,
  LOW_EDGE_BIN,
  MIN_BIN_POWER,
  NOMINAL_RATE,
  WINDOW_SAMPLES,
} from './dimensions'
import { computeOverlapCompensation, WindowTransform } from './WindowTransform'

class Config {
  /** Tuned. Noise reaches a correlation of about 0.2 by chance. */
  static readonly minCorrelation: f32 = 0.42
  static readonly maxCorrelation: f32 = 0.6
  /** Measured. Feedback blurs a note to less than these, in one window and on average. */
  static readonly maxBlurredCorrelation: f32 = 0.75
  static readonly maxBlurredAverage: f32 = 0.67
  static readonly purityRange: f32 = 0.2
  static readonly purityMs: f32 = 300
  static readonly sustainMs: f32 = 70
  /** Tuned. */
  static readonly strongPartialHz: f32 = 700
  /** Tuned. A dark vowel is measured in the bands above this floor, but in at least this part of all. */
  static readonly floorDb: f32 = -30
  static readonly minWidth: f32 = 0.4
  /** Tuned. It must then be steady for about this long, in a loop that is weaker than this. */
  static readonly levelMs: f32 = 400
  static readonly howlLoopPower: f32 = 0.3
}

/** Periods of 70 to 330 Hz. A higher voice has a multiple of its period among them. */
const MIN_LAG: i32 = i32(NOMINAL_RATE) / 330
const MAX_LAG: i32 = i32(NOMINAL_RATE) / 70
/** 4 kHz. Above it, vibrato smears the harmonics. */
const END_BIN: i32 = BIN_COUNT / 2
/** The correlation at lag 0 when every band counts. */
const FULL_WIDTH_POWER: f32 = f32(END_BIN - LOW_EDGE_BIN) / f32(BIN_COUNT)
/** The envelope is a mean over 500 Hz, which spans at least one harmonic. */
const ENVELOPE_RADIUS_BINS: i32 = LOW_EDGE_BIN

/**
 * Measures how much of a spectrum's width, regardless of its envelope, holds one harmonic series:
 * 0 for noise and for the few tones of a howl, and 1 for a clean voice.
 */
export class Harmonicity {
  private readonly powers: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  private readonly flattened: Spectrum = new Spectrum(WINDOW_SAMPLES)
  private readonly correlations: StaticArray<f32> = new StaticArray<f32>(
    WINDOW_SAMPLES
  )
  private readonly meanCorrelations: StaticArray<f32> = new StaticArray<f32>(
    MAX_LAG + 1
  )
  private meanPower: f32 = 0
  private peakCorrelation: f32 = 0
  private peakMeanCorrelation: f32 = 0
  private wideCorrelation: f32 = 0
  private meanWideCorrelation: f32 = 0

  constructor(private readonly transform: WindowTransform) {}

  /** Of the latest window. */
  get present(): f32 {
    return scaleCorrelation(this.peakCorrelation)
  }

  /** Counts only a pitch that has stayed the same, as in a held note. */
  get sustained(): f32 {
    return scaleCorrelation(this.peakMeanCorrelation)
  }

  /** 1 during and just after a note so regular that its vibrato passes for an echo. */
  get purity(): f32 {
    const excess = Mathf.max(
      this.wideCorrelation - Config.maxBlurredCorrelation,
      this.meanWideCorrelation - Config.maxBlurredAverage
    )
    return clampValue(1 + excess / Config.purityRange, 0, 1)
  }

  /** `sustained`, fading out above the partials that carry a note's level, where howls start. */
  getSustainedAt(bin: i32): f32 {
    return (
      this.sustained *
      clampValue(2 - (f32(bin) * BIN_HZ) / Config.strongPartialHz, 0, 1)
    )
  }

  /** @param residualLoopPower What the canceller is expected to leave of the loop, in the voice's band. */
  analyzeSpectrum(spectrum: Spectrum, residualLoopPower: f32): void {
    spectrum.computePowers(this.powers)
    const power = computeMean(this.powers, 0, BIN_COUNT)
    this.meanPower +=
      computeHopCoefficient(Config.levelMs) * (power - this.meanPower)
    this.correlateFlattened(
      MIN_BIN_POWER + convertDbToPower(Config.floorDb) * power
    )
    const correlations = this.correlations
    // A howl is as narrow as a dark vowel, but it needs a strong residual and starts by growing.
    const howlRisk = Mathf.max(
      residualLoopPower / Config.howlLoopPower,
      (Config.minWidth * power) / (this.meanPower + MIN_BIN_POWER)
    )
    const width = Mathf.max(
      correlations[0] / FULL_WIDTH_POWER,
      clampValue(howlRisk, Config.minWidth, 1)
    )
    const meanCorrelations = this.meanCorrelations
    const coefficient = computeHopCoefficient(Config.sustainMs)
    this.peakCorrelation = 0
    this.peakMeanCorrelation = 0
    for (let lag = MIN_LAG; lag <= MAX_LAG; lag++) {
      const correlation =
        (computeOverlapCompensation(lag) * correlations[lag]) /
        (FULL_WIDTH_POWER * width)
      meanCorrelations[lag] +=
        coefficient * (correlation - meanCorrelations[lag])
      this.peakCorrelation = Mathf.max(this.peakCorrelation, correlation)
      this.peakMeanCorrelation = Mathf.max(
        this.peakMeanCorrelation,
        meanCorrelations[lag]
      )
    }
    this.updateWideCorrelation()
  }

  /** Over every band, however weak. */
  private updateWideCorrelation(): void {
    this.correlateFlattened(MIN_BIN_POWER)
    let peak: f32 = 0
    for (let lag = MIN_LAG; lag <= MAX_LAG; lag++)
      peak = Mathf.max(
        peak,
        computeOverlapCompensation(lag) * this.correlations[lag]
      )
    this.wideCorrelation = peak / (this.correlations[0] + 0.01)
    this.meanWideCorrelation +=
      computeHopCoefficient(Config.purityMs) *
      (this.wideCorrelation - this.meanWideCorrelation)
  }

  /** Writes the `correlations` of `powers` over their envelope. Bands under `floorPower` drop out. */
  private correlateFlattened(floorPower: f32): void {
    const powers = this.powers
    for (let bin = LOW_EDGE_BIN; bin < END_BIN; bin += LANE_COUNT) {
      const envelope = computeMean(
        powers,
        bin - ENVELOPE_RADIUS_BINS,
        bin + LANE_COUNT + ENVELOPE_RADIUS_BINS
      )
      storeVector(
        this.flattened.real,
        bin,
        f32x4.div(loadVector(powers, bin), f32x4.splat(envelope + floorPower))
      )
    }
    this.transform.computeSamples(this.flattened, this.correlations)
  }
}

function scaleCorrelation(correlation: f32): f32 {
  return clampValue(
    (correlation - Config.minCorrelation) /
      (Config.maxCorrelation - Config.minCorrelation),
    0,
    1
  )
}
