import {
  addValueProducts,
  scaleValues,
  smoothValues,
} from '../primitives/arrays'
import { interpolateLinear } from '../primitives/math'
import { Spectrum } from '../primitives/Spectrum'
import {
  addProduct,
  addProducts,
  LANE_COUNT,
  loadVector,
  storeVector,
  subtractProducts,
  sumLanes,
} from '../primitives/vector'
import {
  BAND_EDGE_BIN,
  BIN_COUNT,
  computeHopCoefficient,
  convertDbToPower,
  HOP_SECONDS,
  MIN_BIN_POWER,
  WINDOW_SAMPLES,
} from './dimensions'
import { Harmonicity } from './Harmonicity'
import { PartialPredictor } from './PartialPredictor'
import { WindowTransform } from './WindowTransform'

/** All tuned. */
class Config {
  /** Observation noise, relative to the error's power. */
  static readonly noiseRatio: f32 = 0.68
  static readonly noiseReleaseMs: f32 = 9
  /** More noise for a steady partial, per unit of its prediction gain. */
  static readonly tonalNoiseRatio: f32 = 0.56
  /** And more again in a held note. */
  static readonly harmonicNoiseRatio: f32 = 8
  static readonly maxPredictionGainDb: f32 = 23
  /** The discount also grows with the square of a partial's age, which bounds the bias from hum. */
  static readonly minSteadyGain: f32 = 5
  static readonly agingSeconds: f32 = 0.5
  static readonly predictionMs: f32 = 64
  /** A partial counts as the voice's as far as it swells no faster than this, alone or in a note. */
  static readonly toneSwellDbPerSecond: f32 = 1
  static readonly noteSwellDbPerSecond: f32 = 20
  /** It also does if more than this part of it is unpredictable, as at an onset. */
  static readonly minOnsetRatio: f32 = 0.2
  static readonly minHarmonicOnsetRatio: f32 = 0.05
  static readonly onsetWeight: f32 = 4
  /** A tone of this age that has outgrown that part by this ratio is a howl. */
  static readonly minToneAgeSeconds: f32 = 0.15
  static readonly howlGrowthRatio: f32 = 4
  /** An error that is this much stronger than the mic is the filter's own output. */
  static readonly divergenceRatio: f32 = 2
}

/**
 * The error spectrum of one analysis window, and the weight that each of its bins deserves.
 *
 * The voice is the observation noise. A held note also correlates with its own delayed copy in the
 * reference, and the filter would learn to cancel it, so a partial is discounted by how well its
 * last two hops predict it. A howl is as predictable, but grows smoothly and gets no discount.
 */
export class Observation {
  readonly mic: Spectrum = new Spectrum(WINDOW_SAMPLES)
  readonly error: Spectrum = new Spectrum(WINDOW_SAMPLES)
  /** The part of the error's power that the filter's own variances explain. */
  readonly residualPowers: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  readonly harmonicity: Harmonicity
  /** The reciprocal of each bin's expected power. */
  private readonly weights: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  private readonly predictor: PartialPredictor = new PartialPredictor()
  private readonly missedPowers: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private readonly powers: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT + LANE_COUNT
  )
  private readonly noisePowers: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private readonly meanPowers: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private readonly meanMicPowers: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private readonly unpredictedPowers: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private readonly steadySeconds: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private readonly partialPowers: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )

  constructor(transform: WindowTransform) {
    this.harmonicity = new Harmonicity(transform)
  }

  /** Call once `mic`, `error`, `residualPowers` and `harmonicity` are up to date. */
  updateWeights(): void {
    const residualPowers = this.residualPowers
    const powers = this.powers
    const noisePowers = this.noisePowers
    const partialPowers = this.partialPowers
    const release = computeHopCoefficient(Config.noiseReleaseMs)
    const minUnpredictedRatio = convertDbToPower(-Config.maxPredictionGainDb)
    const swellFactor = convertDbToPower(
      (Config.toneSwellDbPerSecond +
        Config.noteSwellDbPerSecond * this.harmonicity.present) *
        HOP_SECONDS
    )
    this.updatePowers()
    const minOnsetRatio = interpolateLinear(
      Config.minOnsetRatio,
      Config.minHarmonicOnsetRatio,
      this.harmonicity.present
    )
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const power: f32 =
        0.5 * powers[bin] + 0.25 * (powers[abs(bin - 1)] + powers[bin + 1])
      const meanPower = this.meanPowers[bin]
      const unpredictedPower = this.unpredictedPowers[bin]
      noisePowers[bin] += release * (power - noisePowers[bin])
      const onsetPower =
        Config.onsetWeight *
        Mathf.max(0, unpredictedPower - minOnsetRatio * meanPower)
      partialPowers[bin] = Mathf.min(
        swellFactor * partialPowers[bin] + onsetPower,
        1.5 * Mathf.max(power, meanPower)
      )
      const predictionGain =
        meanPower /
        (unpredictedPower + minUnpredictedRatio * meanPower + MIN_BIN_POWER)
      const steadySeconds: f32 =
        predictionGain > Config.minSteadyGain
          ? this.steadySeconds[bin] + HOP_SECONDS
          : 0.5 * this.steadySeconds[bin] + HOP_SECONDS
      const age = steadySeconds / Config.agingSeconds
      this.steadySeconds[bin] = steadySeconds
      const harmonicity = this.harmonicity.getSustainedAt(bin)
      const tonalNoiseRatio: f32 = this.isGrowing(bin)
        ? 0
        : Config.tonalNoiseRatio *
          (1 + Config.harmonicNoiseRatio * harmonicity * harmonicity)
      const noisePower =
        Config.noiseRatio * Mathf.max(power, noisePowers[bin]) +
        tonalNoiseRatio *
          predictionGain *
          (1 + age * age) *
          Mathf.min(power, partialPowers[bin])
      this.weights[bin] = 1 / (residualPowers[bin] + noisePower + MIN_BIN_POWER)
    }
  }

  /** For a window that the linear model does not describe. */
  clearWeights(): void {
    this.weights.fill(0)
  }

  /** For the vector of bins from `bin`: 1 for noise, and near 0 for a steady partial. */
  computeNoisiness(bin: i32): f32 {
    const meanPower = sumLanes(loadVector(this.meanPowers, bin)) + MIN_BIN_POWER
    return Mathf.min(
      1,
      (2 * sumLanes(loadVector(this.unpredictedPowers, bin))) / meanPower
    )
  }

  /** The variances do not explain the error in `bin`, although no voice can have caused it. */
  isVarianceUnderestimated(bin: i32): bool {
    return (
      this.meanPowers[bin] > this.residualPowers[bin] &&
      (this.isGrowing(bin) || this.isDiverging(bin))
    )
  }

  /** The real part of the weighted inner product, over the cancelled band. */
  computeInnerProduct(first: Spectrum, second: Spectrum): f32 {
    let sum = f32x4.splat(0)
    for (let bin = 0; bin < BAND_EDGE_BIN; bin += LANE_COUNT)
      sum = f32x4.add(sum, this.multiplyWeighted(first, second, bin))
    return sumLanes(sum)
  }

  /** The error's correlation with `signal`, in standard deviations of what chance gives. A held note does not count. */
  computeStandardScore(signal: Spectrum, startBin: i32, endBin: i32): f32 {
    let sum = f32x4.splat(0)
    let squareSum = f32x4.splat(1e-20)
    for (let bin = startBin; bin < endBin; bin += LANE_COUNT) {
      const term = this.multiplyWeighted(this.error, signal, bin)
      sum = addProduct(
        sum,
        term,
        f32x4.splat(1 - this.harmonicity.getSustainedAt(bin))
      )
      squareSum = addProduct(squareSum, term, term)
    }
    // The window makes neighbouring bins correlate, which doubles the sum's variance.
    return (
      ((1 - this.harmonicity.sustained) * sumLanes(sum)) /
      Mathf.sqrt(2 * sumLanes(squareSum))
    )
  }

  /** Per bin: `stepSize` · weight · conj(`reference`) · error. */
  computeCorrelation(
    reference: Spectrum,
    stepSize: f32,
    correlation: Spectrum
  ): void {
    const error = this.error
    for (let bin = 0; bin < BIN_COUNT; bin += LANE_COUNT) {
      const weight = f32x4.mul(
        f32x4.splat(stepSize),
        loadVector(this.weights, bin)
      )
      const errorReal = f32x4.mul(weight, loadVector(error.real, bin))
      const errorImag = f32x4.mul(weight, loadVector(error.imag, bin))
      const real = loadVector(reference.real, bin)
      const imag = loadVector(reference.imag, bin)
      storeVector(
        correlation.real,
        bin,
        addProducts(real, errorReal, imag, errorImag)
      )
      storeVector(
        correlation.imag,
        bin,
        subtractProducts(real, errorImag, imag, errorReal)
      )
    }
  }

  /** Per bin: `scale` · weight · `referencePowers`. */
  computeInformation(
    referencePowers: StaticArray<f32>,
    scale: f32,
    information: StaticArray<f32>
  ): void {
    addValueProducts(information.fill(0), this.weights, referencePowers)
    scaleValues(information, scale)
  }

  private isGrowing(bin: i32): bool {
    return (
      this.steadySeconds[bin] > Config.minToneAgeSeconds &&
      this.meanPowers[bin] > Config.howlGrowthRatio * this.partialPowers[bin]
    )
  }

  /** Not for a steady partial, which its own feedback can cancel in the mic. */
  private isDiverging(bin: i32): bool {
    return (
      this.steadySeconds[bin] < Config.minToneAgeSeconds &&
      (1 - this.harmonicity.sustained) * this.meanPowers[bin] >
        Config.divergenceRatio * this.meanMicPowers[bin]
    )
  }

  @inline
  private multiplyWeighted(first: Spectrum, second: Spectrum, bin: i32): v128 {
    return f32x4.mul(
      loadVector(this.weights, bin),
      addProducts(
        loadVector(first.real, bin),
        loadVector(second.real, bin),
        loadVector(first.imag, bin),
        loadVector(second.imag, bin)
      )
    )
  }

  private updatePowers(): void {
    const coefficient = computeHopCoefficient(Config.predictionMs)
    this.mic.computePowers(this.powers)
    smoothValues(this.meanMicPowers, this.powers, coefficient)
    this.error.computePowers(this.powers)
    this.predictor.computeMissedPowers(this.error, this.missedPowers)
    smoothValues(this.unpredictedPowers, this.missedPowers, coefficient)
    smoothValues(this.meanPowers, this.powers, coefficient)
  }
}
