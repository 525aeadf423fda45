import {
  computeSmoothingCoefficient,
  convertDbToGain,
  DENORMAL_OFFSET,
} from '../primitives/math'
import {
  addProduct,
  LANE_COUNT,
  loadVector,
  storeVector,
} from '../primitives/vector'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { createHighpassWeights, interpolateVectors } from './binMath'

/** Tuned. Deeper valleys between harmonics shift their phase more than they remove noise. */
const MAX_ATTENUATION_DB: f32 = 11
/** Tuned: +1.5 dB. The gain is halfway at this ratio of a bin's power to its noise. */
const MIDPOINT_SNR: f32 = 1.4
/** The lowest pitch. Below it a bin needs a higher ratio, since wind outruns the estimate there. */
const LOW_CORNER_HZ: f32 = 90
/** Without a minimum, the lowest bins would form a fixed high-pass that smears a clean voice. */
const MIN_LOW_WEIGHT: f32 = 0.2
/** Above this the attenuation doubles: hiss is most audible there, and the voice has little energy. */
const HISS_CORNER_HZ: f32 = 3000
/** Tuned: a harmonic opens its bin within a hop, and noise peaks are averaged over a few. */
const ATTACK_MS: f32 = 4
const RELEASE_MS: f32 = 16
/** The time in which an onset reaches the middle of the analysis window. */
const FADE_IN_MS: f32 = 25

/** A smoothed Wiener-like gain per bin, SNR / (SNR + midpoint), with no hard threshold to cause musical noise. */
export class NoiseSuppressor {
  private readonly weights: StaticArray<f32>
  private readonly hissWeights: StaticArray<f32>
  private readonly snrs: StaticArray<f32>
  private readonly attackCoefficient: f32
  private readonly releaseCoefficient: f32
  private readonly fadeStep: f32
  private depth: f32 = 0

  constructor(grid: SpectralGrid) {
    const hopsPerSecond = grid.hopsPerSecond
    const weights = createHighpassWeights(grid, LOW_CORNER_HZ)
    for (let bin = 0; bin < weights.length; bin++)
      weights[bin] = Mathf.max(weights[bin] * weights[bin], MIN_LOW_WEIGHT)
    this.weights = weights
    this.hissWeights = createHighpassWeights(grid, HISS_CORNER_HZ)
    this.snrs = grid.createBinArray()
    this.attackCoefficient = computeSmoothingCoefficient(
      ATTACK_MS,
      hopsPerSecond
    )
    this.releaseCoefficient = computeSmoothingCoefficient(
      RELEASE_MS,
      hopsPerSecond
    )
    this.fadeStep = 1000 / (FADE_IN_MS * hopsPerSecond)
  }

  /** @param maxDepth In [0, 1]. Scales the attenuation in decibels; 0 leaves `gains` unchanged. */
  multiplyGains(
    powers: StaticArray<f32>,
    noisePowers: StaticArray<f32>,
    maxDepth: f32,
    gains: StaticArray<f32>
  ): void {
    this.depth = Mathf.min(maxDepth, this.depth + this.fadeStep)
    if (this.depth == 0) return
    const snrs = this.snrs
    const weights = this.weights
    const attack = f32x4.splat(this.attackCoefficient)
    const release = f32x4.splat(this.releaseCoefficient)
    const minGain = f32x4.splat(
      convertDbToGain(-MAX_ATTENUATION_DB * this.depth)
    )
    for (let bin = 0; bin < gains.length; bin += LANE_COUNT) {
      const latest = addProduct(
        f32x4.splat(DENORMAL_OFFSET),
        loadVector(weights, bin),
        f32x4.div(loadVector(powers, bin), loadVector(noisePowers, bin))
      )
      const previous = loadVector(snrs, bin)
      const coefficient = v128.bitselect(
        attack,
        release,
        f32x4.gt(latest, previous)
      )
      const snr = interpolateVectors(previous, latest, coefficient)
      const fraction = f32x4.div(snr, f32x4.add(snr, f32x4.splat(MIDPOINT_SNR)))
      const lowGain = interpolateVectors(minGain, f32x4.splat(1), fraction)
      const gain = interpolateVectors(
        lowGain,
        f32x4.mul(lowGain, lowGain),
        loadVector(this.hissWeights, bin)
      )
      storeVector(snrs, bin, snr)
      storeVector(gains, bin, f32x4.mul(loadVector(gains, bin), gain))
    }
  }
}
