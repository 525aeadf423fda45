import {
  addScaledValues,
  addValueProducts,
  computeMean,
  createArrays,
  scaleValues,
} from '../primitives/arrays'
import { interpolateLinear } from '../primitives/math'
import { Spectrum } from '../primitives/Spectrum'
import {
  addProduct,
  LANE_COUNT,
  loadVector,
  storeVector,
} from '../primitives/vector'
import {
  BIN_COUNT,
  BIN_HZ,
  BLOCK_SAMPLES,
  computeHopCoefficient,
} from './dimensions'

class Config {
  /** Tuned. The path's power per bin rises and falls with these time constants. */
  static readonly powerAttackMs: f32 = 130
  static readonly powerReleaseMs: f32 = 380
  /** Tuned. Process noise stops at this variance, relative to the path's power; a lost path gives 2. */
  static readonly maxRelativeVariance: f32 = 1.55
  /** Tuned. Prior variance of a gradient at 4 kHz, relative to the path's power. */
  static readonly gradientVariance: f32 = 2
  /** Tuned. The part of that prior that returns per hop, since the phone does not stay in one place. */
  static readonly gradientNoise: f32 = 0.0003
  /** Tuned. A room's modes stand far above its mean response, so the bass starts with more variance. */
  static readonly bassPriorRatio: f32 = 3
  static readonly bassCornerHz: f32 = 140
  /** One observation lowers a variance by at most 10 dB, which also keeps it positive. */
  static readonly maxVarianceReduction: f32 = 0.9
}

/** The prior is raised in bands of 500 Hz, over which a room's response averages out. */
const PRIOR_BAND_BINS: i32 = 32
const BINS_PER_BAND: i32 = BIN_COUNT / BLOCK_SAMPLES

/** (frequency / 4 kHz)², to which the effect of a small displacement is proportional. */
export const SQUARED_FREQUENCIES = new StaticArray<f32>(BIN_COUNT)
for (let bin = 0; bin < BIN_COUNT; bin++)
  SQUARED_FREQUENCIES[bin] = Mathf.pow(f32(bin) / f32(BIN_COUNT / 2), 2)

const BASS_PRIORS = new StaticArray<f32>(BIN_COUNT)
for (let bin = 0; bin < BIN_COUNT; bin++)
  BASS_PRIORS[bin] =
    Config.bassPriorRatio /
    (1 + Mathf.pow((f32(bin) * BIN_HZ) / Config.bassCornerHz, 2))

/**
 * The Kalman covariances of one partition of the filter, per bin: of its response, and of that
 * response's gradient along each axis of the phone's motion. Bins and axes count as independent.
 */
export class Partition {
  private readonly powers: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  private readonly variances: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  /** Per axis. Relative to the gradient's prior, which grows as the path's power is learnt. */
  private readonly gradientVariances: StaticArray<StaticArray<f32>>
  /** Per axis, between the response and the gradient. */
  private readonly covariances: StaticArray<StaticArray<f32>>
  /** Per band, the variance that has been assumed so far. */
  private readonly priorVariances: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT / PRIOR_BAND_BINS
  )

  /** @param updateHops Hops from one update to the next. */
  constructor(
    private readonly axisCount: i32,
    readonly updateHops: f32
  ) {
    this.gradientVariances = createArrays(axisCount, BIN_COUNT)
    this.covariances = createArrays(axisCount, BIN_COUNT)
  }

  reset(variance: f32): void {
    this.powers.fill(0)
    addScaledValues(this.variances.fill(variance), BASS_PRIORS, variance)
    this.priorVariances.fill(variance)
    for (let axis = 0; axis < this.axisCount; axis++) {
      this.gradientVariances[axis].fill(1)
      this.covariances[axis].fill(0)
    }
  }

  computeMeanPower(startBin: i32, endBin: i32): f32 {
    return computeMean(this.powers, startBin, endBin)
  }

  addPowersTo(sums: StaticArray<f32>): void {
    addScaledValues(sums, this.powers, 1)
  }

  addVariancesTo(sums: StaticArray<f32>): void {
    addScaledValues(sums, this.variances, 1)
  }

  /** Adds the power that this partition's error is expected to leave of `referencePowers`. */
  addResidualTo(
    sums: StaticArray<f32>,
    referencePowers: StaticArray<f32>
  ): void {
    addValueProducts(sums, this.variances, referencePowers)
  }

  addFeedbackTo(
    sums: StaticArray<f32>,
    referencePowers: StaticArray<f32>
  ): void {
    addValueProducts(sums, this.powers, referencePowers)
  }

  /** Follows a step in the loudspeaker's volume. */
  scalePath(powerFactor: f32, varianceFactor: f32): void {
    scaleValues(this.powers, powerFactor)
    scaleValues(this.priorVariances, powerFactor)
    scaleValues(this.variances, varianceFactor)
  }

  scaleVariance(bin: i32, factor: f32): void {
    this.variances[bin] *= factor
  }

  addVariance(variance: f32, startBin: i32 = 0, endBin: i32 = BIN_COUNT): void {
    const variances = this.variances
    for (let bin = startBin; bin < endBin; bin += LANE_COUNT)
      storeVector(
        variances,
        bin,
        f32x4.add(loadVector(variances, bin), f32x4.splat(variance))
      )
  }

  /** Reverberation decays smoothly, so the prior is at least these multiples of a neighbour's power and (up to `maxPrior`) prior. */
  raisePrior(
    neighbor: Partition,
    powerRatio: f32,
    priorRatio: f32,
    maxPrior: f32
  ): void {
    for (let band = 0; band < this.priorVariances.length; band++) {
      const startBin = band * PRIOR_BAND_BINS
      const endBin = startBin + PRIOR_BAND_BINS
      const prior = Mathf.max(
        powerRatio * computeMean(neighbor.powers, startBin, endBin),
        priorRatio * Mathf.min(neighbor.priorVariances[band], maxPrior)
      )
      const increase = prior - this.priorVariances[band]
      if (increase <= 0) continue
      this.priorVariances[band] += increase
      this.addVariance(increase, startBin, endBin)
    }
  }

  /** Per hop, `relativeNoise` is in proportion to the path's power, and `growthRates` to the variance. */
  addProcessNoise(
    relativeNoise: StaticArray<f32>,
    growthRates: StaticArray<f32>
  ): void {
    const powers = this.powers
    const variances = this.variances
    const zero = f32x4.splat(0)
    const hopCount = f32x4.splat(this.updateHops)
    const saturation = f32x4.splat(-1 / Config.maxRelativeVariance)
    for (let bin = 0; bin < BIN_COUNT; bin += LANE_COUNT) {
      const variance = loadVector(variances, bin)
      const headroom = f32x4.pmax(
        zero,
        addProduct(loadVector(powers, bin), saturation, variance)
      )
      const noise = addProduct(
        f32x4.mul(headroom, loadVector(relativeNoise, bin)),
        variance,
        loadVector(growthRates, bin)
      )
      storeVector(
        variances,
        bin,
        f32x4.add(variance, f32x4.pmin(headroom, f32x4.mul(hopCount, noise)))
      )
    }
  }

  /** The prediction step for a move by `displacement` along `axis`. */
  addDisplacement(axis: i32, displacement: f32): void {
    const powers = this.powers
    const variances = this.variances
    const covariances = this.covariances[axis]
    const gradientVariances = this.gradientVariances[axis]
    const distance = f32x4.splat(displacement)
    for (let bin = 0; bin < BIN_COUNT; bin += LANE_COUNT) {
      const gradientVariance = f32x4.mul(
        loadVector(gradientVariances, bin),
        computeGradientPrior(powers, bin)
      )
      const previous = loadVector(covariances, bin)
      const covariance = addProduct(previous, distance, gradientVariance)
      const previousVariance = loadVector(variances, bin)
      const variance = f32x4.abs(
        addProduct(previousVariance, distance, f32x4.add(previous, covariance))
      )
      // A linear model would let the variance grow without bound.
      const maxVariance = f32x4.pmax(
        previousVariance,
        f32x4.mul(
          f32x4.splat(Config.maxRelativeVariance),
          loadVector(powers, bin)
        )
      )
      const scale = f32x4.pmin(f32x4.splat(1), f32x4.div(maxVariance, variance))
      storeVector(covariances, bin, f32x4.mul(scale, covariance))
      storeVector(variances, bin, f32x4.mul(scale, variance))
    }
  }

  /** The Kalman correction of the response, from the weighted `correlation` of reference and error. */
  computeResponseChange(correlation: Spectrum, change: Spectrum): void {
    multiplyBins(correlation, this.variances, change)
  }

  computeGradientChange(
    axis: i32,
    correlation: Spectrum,
    change: Spectrum
  ): void {
    multiplyBins(correlation, this.covariances[axis], change)
  }

  /** @param information Per bin, the reference's power over the error's expected power. */
  reduceVariances(information: StaticArray<f32>): void {
    const variances = this.variances
    for (let axis = 0; axis < this.axisCount; axis++)
      this.reduceGradientVariances(axis, information)
    for (let bin = 0; bin < BIN_COUNT; bin += LANE_COUNT)
      storeVector(
        variances,
        bin,
        f32x4.mul(
          loadVector(variances, bin),
          computeRetention(variances, information, bin)
        )
      )
  }

  /** @param bandPowers The partition's power response, from `BlockPredictor.setPartition`. */
  updatePowers(bandPowers: StaticArray<f32>): void {
    const powers = this.powers
    const attack = f32x4.splat(
      computeHopCoefficient(Config.powerAttackMs / this.updateHops)
    )
    const release = f32x4.splat(
      computeHopCoefficient(Config.powerReleaseMs / this.updateHops)
    )
    for (let bin = 0; bin < BIN_COUNT; bin += LANE_COUNT) {
      const band = bin / BINS_PER_BAND
      const fraction =
        f32((bin % BINS_PER_BAND) + LANE_COUNT / 2) / f32(BINS_PER_BAND)
      const power = loadVector(powers, bin)
      const change = f32x4.sub(
        f32x4.splat(
          interpolateLinear(bandPowers[band], bandPowers[band + 1], fraction)
        ),
        power
      )
      storeVector(
        powers,
        bin,
        f32x4.add(
          power,
          f32x4.pmax(f32x4.mul(attack, change), f32x4.mul(release, change))
        )
      )
    }
  }

  private reduceGradientVariances(
    axis: i32,
    information: StaticArray<f32>
  ): void {
    const powers = this.powers
    const variances = this.variances
    const covariances = this.covariances[axis]
    const gradientVariances = this.gradientVariances[axis]
    const noise = f32x4.splat(Config.gradientNoise)
    for (let bin = 0; bin < BIN_COUNT; bin += LANE_COUNT) {
      const covariance = loadVector(covariances, bin)
      const reduction = f32x4.mul(
        f32x4.mul(covariance, loadVector(information, bin)),
        f32x4.div(covariance, computeGradientPrior(powers, bin))
      )
      const reduced = f32x4.pmax(
        f32x4.splat(0),
        f32x4.sub(loadVector(gradientVariances, bin), reduction)
      )
      storeVector(
        gradientVariances,
        bin,
        f32x4.pmin(f32x4.splat(1), f32x4.add(reduced, noise))
      )
      storeVector(
        covariances,
        bin,
        f32x4.mul(covariance, computeRetention(variances, information, bin))
      )
    }
  }
}

function multiplyBins(
  spectrum: Spectrum,
  factors: StaticArray<f32>,
  product: Spectrum
): void {
  for (let bin = 0; bin < BIN_COUNT; bin += LANE_COUNT) {
    const factor = loadVector(factors, bin)
    storeVector(
      product.real,
      bin,
      f32x4.mul(factor, loadVector(spectrum.real, bin))
    )
    storeVector(
      product.imag,
      bin,
      f32x4.mul(factor, loadVector(spectrum.imag, bin))
    )
  }
}

/** Positive even for a path with no power. */
function computeGradientPrior(powers: StaticArray<f32>, bin: i32): v128 {
  const weights = f32x4.mul(
    f32x4.splat(Config.gradientVariance),
    loadVector(SQUARED_FREQUENCIES, bin)
  )
  return addProduct(f32x4.splat(1e-10), weights, loadVector(powers, bin))
}

/** The part of a variance that remains after an observation. */
function computeRetention(
  variances: StaticArray<f32>,
  information: StaticArray<f32>,
  bin: i32
): v128 {
  const reduction = f32x4.mul(
    loadVector(variances, bin),
    loadVector(information, bin)
  )
  return f32x4.sub(
    f32x4.splat(1),
    f32x4.pmin(f32x4.splat(Config.maxVarianceReduction), reduction)
  )
}
