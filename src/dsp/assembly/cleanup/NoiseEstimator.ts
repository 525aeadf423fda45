import {
  computeSmoothingCoefficient,
  interpolateLinear,
} from '../primitives/math'
import {
  addProduct,
  computeDotProduct,
  LANE_COUNT,
  loadVector,
  storeVector,
} from '../primitives/vector'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { createHighpassWeights, interpolateVectors } from './binMath'
import { SpectralMinimum } from './SpectralMinimum'

/** −150 dBFS per bin, which keeps ratios finite in digital silence. */
const MIN_POWER: f32 = 1e-15
/** Short enough that the power falls to the noise in the gaps between words. */
const SMOOTHING_MS: f32 = 30
/** +5 dB. A bin further above its estimate probably holds the voice. */
const PRESENCE_RATIO: f32 = 3
/** Keeps the fourth power of that comparison within the normal range of an f32. */
const PRESENCE_RANGE: f32 = 1e4
/** Tuned: follows a gust of wind, and takes in little of the voice. */
const TRACKING_SECONDS: f32 = 0.3
const VOICED_TRACKING_SECONDS: f32 = 1.3
/** Longer than any consonant, and while voiced longer than any breath. */
const WINDOW_SECONDS: f32 = 1.5
const VOICED_WINDOW_SECONDS: f32 = 30
/** Covers the decay of the smoothed power after a vowel. */
const VOICING_RELEASE_SECONDS: f32 = 0.06
/** Tuned: the ratio of a noise's mean to its minimum, from below a fan's to above that of gusts. */
const MIN_MEAN_RATIO: f32 = 3
const MAX_MEAN_RATIO: f32 = 50
/** As in `RmsDetector`, with which `rms` is compared. */
const RUMBLE_CUTOFF_HZ: f32 = 90

function clampVector(vector: v128, minimum: v128, maximum: v128): v128 {
  return f32x4.pmin(f32x4.pmax(vector, minimum), maximum)
}

/**
 * Averages each bin's power while the voice is absent from it, within bounds set by its recent
 * minimum, which find a noise that starts or stops. Voicing nearly freezes both, so that a held
 * note is not taken for noise.
 */
export class NoiseEstimator {
  /** On the scale of `SpectrumAnalyzer.powers`, and always positive. */
  readonly powers: StaticArray<f32>
  rms: f32 = Mathf.sqrt(MIN_POWER)
  private readonly smoothedPowers: StaticArray<f32>
  private readonly minimum: SpectralMinimum
  private readonly rmsWeights: StaticArray<f32>
  private readonly hopSeconds: f32
  private readonly smoothingCoefficient: f32
  private heldVoicing: f32 = 0

  constructor(grid: SpectralGrid) {
    this.powers = grid.createBinArray().fill(MIN_POWER)
    this.smoothedPowers = grid.createBinArray()
    this.minimum = new SpectralMinimum(grid)
    this.rmsWeights = createHighpassWeights(grid, RUMBLE_CUTOFF_HZ)
    this.hopSeconds = 1 / grid.hopsPerSecond
    this.smoothingCoefficient = computeSmoothingCoefficient(
      SMOOTHING_MS,
      grid.hopsPerSecond
    )
  }

  /** Call once per hop. @param voicing In [0, 1]. */
  updateEstimate(inputPowers: StaticArray<f32>, voicing: f32): void {
    this.heldVoicing = Mathf.max(
      voicing,
      this.heldVoicing - this.hopSeconds / VOICING_RELEASE_SECONDS
    )
    this.trackPowers(
      inputPowers,
      this.computeHopFraction(TRACKING_SECONDS, VOICED_TRACKING_SECONDS)
    )
    this.minimum.pushValues(
      this.smoothedPowers,
      this.computeHopFraction(WINDOW_SECONDS, VOICED_WINDOW_SECONDS)
    )
    this.rms = Mathf.sqrt(
      computeDotProduct(this.powers, 0, this.rmsWeights, 0, this.powers.length)
    )
  }

  private computeHopFraction(unvoicedSeconds: f32, voicedSeconds: f32): f32 {
    return (
      this.hopSeconds *
      interpolateLinear(
        1 / unvoicedSeconds,
        1 / voicedSeconds,
        this.heldVoicing
      )
    )
  }

  private trackPowers(inputPowers: StaticArray<f32>, coefficient: f32): void {
    const powers = this.powers
    const smoothedPowers = this.smoothedPowers
    const minima = this.minimum.minima
    const minPower = f32x4.splat(MIN_POWER)
    const smoothingCoefficient = f32x4.splat(this.smoothingCoefficient)
    for (let bin = 0; bin < powers.length; bin += LANE_COUNT) {
      const input = f32x4.pmax(loadVector(inputPowers, bin), minPower)
      const minimum = f32x4.pmax(loadVector(minima, bin), minPower)
      const noise = loadVector(powers, bin)
      const smoothed = interpolateVectors(
        loadVector(smoothedPowers, bin),
        input,
        smoothingCoefficient
      )
      const ratio = clampVector(
        f32x4.div(smoothed, f32x4.mul(noise, f32x4.splat(PRESENCE_RATIO))),
        f32x4.splat(1 / PRESENCE_RANGE),
        f32x4.splat(PRESENCE_RANGE)
      )
      const square = f32x4.mul(ratio, ratio)
      const fraction = f32x4.div(
        f32x4.splat(coefficient),
        addProduct(f32x4.splat(1), square, square)
      )
      const estimate = clampVector(
        interpolateVectors(noise, input, fraction),
        f32x4.mul(minimum, f32x4.splat(MIN_MEAN_RATIO)),
        f32x4.mul(minimum, f32x4.splat(MAX_MEAN_RATIO))
      )
      storeVector(smoothedPowers, bin, smoothed)
      storeVector(powers, bin, estimate)
    }
  }
}
