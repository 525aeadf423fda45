import { computeMean } from '../primitives/arrays'
import { clampValue } from '../primitives/math'
import { Spectrum } from '../primitives/Spectrum'
import { LANE_COUNT, loadVector, storeVector } from '../primitives/vector'
import {
  BIN_COUNT,
  computeHopCoefficient,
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
  static readonly sustainMs: f32 = 70
  /** Tuned. */
  static readonly strongPartialHz: f32 = 700
  /** Above it, vibrato smears the harmonics. */
  static readonly maxHarmonicHz: f32 = 4000
}

/** Periods of 70 to 330 Hz. A higher voice has a multiple of its period among them. */
const MIN_LAG: i32 = i32(NOMINAL_RATE) / 330
const MAX_LAG: i32 = i32(NOMINAL_RATE) / 70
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
  private peakCorrelation: f32 = 0
  private peakMeanCorrelation: f32 = 0

  constructor(private readonly transform: WindowTransform) {}

  /** Of the latest window. */
  get present(): f32 {
    return scaleCorrelation(this.peakCorrelation)
  }

  /** Counts only a pitch that has stayed the same, as in a held note. */
  get sustained(): f32 {
    return scaleCorrelation(this.peakMeanCorrelation)
  }

  /** `sustained`, fading out above the partials that carry a note's level, where howls start. */
  getSustainedAt(bin: i32): f32 {
    const frequencyHz = (f32(bin) * NOMINAL_RATE) / f32(WINDOW_SAMPLES)
    return (
      this.sustained *
      clampValue(2 - frequencyHz / Config.strongPartialHz, 0, 1)
    )
  }

  analyzeSpectrum(spectrum: Spectrum): void {
    const powers = this.powers
    spectrum.computePowers(powers)
    const endBin = i32(
      (Config.maxHarmonicHz * f32(WINDOW_SAMPLES)) / NOMINAL_RATE
    )
    for (let bin = LOW_EDGE_BIN; bin < endBin; bin += LANE_COUNT) {
      const envelope = computeMean(
        powers,
        bin - ENVELOPE_RADIUS_BINS,
        bin + LANE_COUNT + ENVELOPE_RADIUS_BINS
      )
      storeVector(
        this.flattened.real,
        bin,
        f32x4.div(
          loadVector(powers, bin),
          f32x4.splat(envelope + MIN_BIN_POWER)
        )
      )
    }
    const correlations = this.correlations
    this.transform.computeSamples(this.flattened, correlations)
    const meanCorrelations = this.meanCorrelations
    const coefficient = computeHopCoefficient(Config.sustainMs)
    this.peakCorrelation = 0
    this.peakMeanCorrelation = 0
    for (let lag = MIN_LAG; lag <= MAX_LAG; lag++) {
      const correlation =
        (computeOverlapCompensation(lag) * correlations[lag]) /
        (correlations[0] + 0.01)
      meanCorrelations[lag] +=
        coefficient * (correlation - meanCorrelations[lag])
      this.peakCorrelation = Mathf.max(this.peakCorrelation, correlation)
      this.peakMeanCorrelation = Mathf.max(
        this.peakMeanCorrelation,
        meanCorrelations[lag]
      )
    }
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
