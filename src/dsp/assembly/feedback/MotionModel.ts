import { addScaledValues, copyValues, createArrays } from '../primitives/arrays'
import { clampValue } from '../primitives/math'
import { computeSine } from '../primitives/SineOscillator'
import {
  addProduct,
  LANE_COUNT,
  loadVector,
  storeVector,
} from '../primitives/vector'
import {
  computeHopCoefficient,
  DIRECT_TAP,
  EARLY_TAPS,
  HOP_SECONDS,
  WINDOW_SAMPLES,
} from './dimensions'
import { Regression, Regressor } from './Regression'

/** Displacements are in radians of phase at 4 kHz (1.4 cm), and rates in those per hop. */
class Config {
  /** Tuned. Prior deviation of a hop's correction, and the part of it that goes into the rate. */
  static readonly axisDeviation: f32 = 0.085
  static readonly axisRateGain: f32 = 0.33
  static readonly directDeviation: f32 = 0.2
  static readonly directRateGain: f32 = 0.75
  /** Clock drift is constant, so it is followed over several seconds. */
  static readonly driftDeviation: f32 = 0.022
  static readonly driftDamping: f32 = 4
  static readonly driftRateGain: f32 = 0.04
  /** Tuned. A hand keeps its velocity for about this long. */
  static readonly rateDecayMs: f32 = 180
  /** 34 cm/s. The second-order delay below is inaccurate beyond it. */
  static readonly maxRate: f32 = 0.4
  /** Tuned. Rates and gradients are each learnt from the other, so a dither starts them. */
  static readonly ditherPerHop: f32 = 0.0004
  /** Each axis has its own dither frequency, of the order of a hand's motion. */
  static readonly ditherHz: f32 = 0.19
  static readonly ditherSpacingHz: f32 = 0.17
  /** The direct sound, with the loudspeaker's own ringing, lasts this long. */
  static readonly directTaps: f32 = 48
}

/** Three for a position in space, and one for what is not linear in it. */
export const AXIS_COUNT: i32 = 4
const DIRECT_INDEX: i32 = AXIS_COUNT
const DRIFT_INDEX: i32 = AXIS_COUNT + 1
export const MOTION_TERM_COUNT: i32 = AXIS_COUNT + 2

/** Half of a windowed ideal differentiator, per radian at 4 kHz. Accurate up to 6 kHz. */
const DIFFERENTIATOR = new StaticArray<f32>(8)
for (let index = 0; index < DIFFERENTIATOR.length; index++) {
  const window =
    1 + Math.cos((Math.PI * (index + 1)) / (DIFFERENTIATOR.length + 1))
  DIFFERENTIATOR[index] = f32(
    (index % 2 == 0 ? window : -window) / (Math.PI * (index + 1))
  )
}

/** Leaves the ends of `derivative`, where the kernel does not fit, as they are. */
function differentiateTaps(
  taps: StaticArray<f32>,
  derivative: StaticArray<f32>
): void {
  const radius = DIFFERENTIATOR.length
  for (let tap = radius; tap < EARLY_TAPS - radius; tap += LANE_COUNT) {
    let sum = f32x4.splat(0)
    for (let distance = 1; distance <= radius; distance++) {
      const difference = f32x4.sub(
        loadVector(taps, tap + distance),
        loadVector(taps, tap - distance)
      )
      sum = addProduct(
        sum,
        f32x4.splat(DIFFERENTIATOR[distance - 1]),
        difference
      )
    }
    storeVector(derivative, tap, sum)
  }
}

/**
 * Predicts how the early part of the path changes as the phone moves. Thousands of taps change,
 * but along few directions: a learnt gradient for each axis of motion, a delay of the direct
 * sound, and a delay of everything by clock drift. One rate for each is quick to estimate.
 */
export class MotionModel {
  /** The change of the taps per unit of each term. `PathFilter` corrects those of the axes. */
  readonly gradients: StaticArray<StaticArray<f32>> = createArrays(
    MOTION_TERM_COUNT,
    EARLY_TAPS
  )
  private readonly regressors: Regressor[] = []
  private readonly rates: StaticArray<f32> = new StaticArray<f32>(
    MOTION_TERM_COUNT
  )
  private readonly corrections: StaticArray<f32> = new StaticArray<f32>(
    MOTION_TERM_COUNT
  )
  private readonly secondDerivative: StaticArray<f32> = new StaticArray<f32>(
    EARLY_TAPS
  )
  private directTap: i32 = DIRECT_TAP
  private elapsedSeconds: f64 = 0

  constructor() {
    this.gradients[DIRECT_INDEX] = new StaticArray<f32>(WINDOW_SAMPLES)
    for (let axis = 0; axis < AXIS_COUNT; axis++)
      this.regressors.push(new Regressor(Config.axisDeviation))
    this.regressors.push(new Regressor(Config.directDeviation))
    this.regressors.push(
      new Regressor(Config.driftDeviation, Config.driftDamping)
    )
  }

  /** In the order of `gradients`. */
  listRegressors(): Regressor[] {
    return this.regressors
  }

  getRate(axis: i32): f32 {
    return this.rates[axis]
  }

  reset(): void {
    this.rates.fill(0)
    this.secondDerivative.fill(0)
    for (let index = 0; index < MOTION_TERM_COUNT; index++)
      this.gradients[index].fill(0)
  }

  /** Call once per hop. */
  advanceRates(): void {
    this.elapsedSeconds += HOP_SECONDS
    for (let index = 0; index <= DIRECT_INDEX; index++)
      this.rates[index] *= 1 - computeHopCoefficient(Config.rateDecayMs)
    for (let axis = 0; axis < AXIS_COUNT; axis++) {
      const cycles =
        this.elapsedSeconds *
        (Config.ditherHz + f32(axis) * Config.ditherSpacingHz)
      this.rates[axis] += Config.ditherPerHop * computeSine(f32(cycles % 1))
    }
  }

  /** Derives the two delay gradients from the latest `taps`. */
  updateDerivatives(taps: StaticArray<f32>, directTap: i32): void {
    const derivative = this.gradients[DRIFT_INDEX]
    const directDerivative = this.gradients[DIRECT_INDEX]
    this.directTap = directTap
    differentiateTaps(taps, derivative)
    differentiateTaps(derivative, this.secondDerivative)
    for (let tap = 0; tap < directDerivative.length; tap += LANE_COUNT)
      storeVector(
        directDerivative,
        tap,
        f32x4.mul(
          f32x4.splat(this.computeDirectWeight(tap)),
          loadVector(derivative, tap)
        )
      )
  }

  /** Writes to `movedTaps`, which may be `taps`, the early taps as they will be after `hopCount` hops. */
  extrapolateTaps(
    taps: StaticArray<f32>,
    hopCount: f32,
    movedTaps: StaticArray<f32>
  ): void {
    copyValues(taps, 0, movedTaps, 0, EARLY_TAPS)
    this.displaceTaps(movedTaps, this.rates, hopCount)
  }

  applyFit(regression: Regression, taps: StaticArray<f32>): void {
    for (let index = 0; index < MOTION_TERM_COUNT; index++) {
      const correction = regression.getEstimate(this.regressors[index])
      const gain =
        index == DRIFT_INDEX
          ? Config.driftRateGain
          : index == DIRECT_INDEX
            ? Config.directRateGain
            : Config.axisRateGain
      this.corrections[index] = correction
      this.rates[index] = clampValue(
        this.rates[index] + gain * correction,
        -Config.maxRate,
        Config.maxRate
      )
    }
    this.displaceTaps(taps, this.corrections, 1)
  }

  /** Falls from 1 to 0 over the millisecond in which the direct sound ends. */
  private computeDirectWeight(tap: i32): f32 {
    return clampValue(
      (f32(this.directTap - tap) + Config.directTaps) / 16 + 0.5,
      0,
      1
    )
  }

  private displaceTaps(
    taps: StaticArray<f32>,
    displacements: StaticArray<f32>,
    scale: f32
  ): void {
    const derivative = this.gradients[DRIFT_INDEX]
    const secondDerivative = this.secondDerivative
    const driftAdvance = scale * displacements[DRIFT_INDEX]
    const directAdvance = scale * displacements[DIRECT_INDEX]
    for (let tap = 0; tap < EARLY_TAPS; tap += LANE_COUNT) {
      const advance =
        driftAdvance + directAdvance * this.computeDirectWeight(tap)
      const slope = addProduct(
        loadVector(derivative, tap),
        f32x4.splat(advance / 2),
        loadVector(secondDerivative, tap)
      )
      storeVector(
        taps,
        tap,
        addProduct(loadVector(taps, tap), f32x4.splat(advance), slope)
      )
    }
    for (let axis = 0; axis < AXIS_COUNT; axis++)
      addScaledValues(taps, this.gradients[axis], scale * displacements[axis])
  }
}
