import { addScaledValues } from '../primitives/arrays'
import { Spectrum } from '../primitives/Spectrum'
import { computeDotProduct } from '../primitives/vector'
import { CorrectionTrend } from './CorrectionTrend'
import {
  EARLY_PARTITION_COUNT,
  EARLY_SEGMENT_COUNT,
  EARLY_TAPS,
  HOP_SAMPLES,
} from './dimensions'
import { AXIS_COUNT, MotionModel } from './MotionModel'
import { Observation } from './Observation'
import { Partition } from './Partition'
import { PathFilter, shiftTaps } from './PathFilter'
import { ProcessNoise } from './ProcessNoise'
import { Regression, Regressor } from './Regression'
import { WindowConvolver } from './WindowConvolver'
import { WindowTransform } from './WindowTransform'

class Config {
  /** A version is fully in use four hops after its window's centre. Less, because rates decay. */
  static readonly extrapolationHops: f32 = 3.5
  /** Tuned. The direct sound is the first tap within 10 dB of the largest, which can be a reflection. */
  static readonly directRatio: f32 = 0.3
  /** Tuned. The response starts in the first window with this part of the strongest one's energy. */
  static readonly onsetRatio: f32 = 0.7
}

/** 8 ms, over which the noise of the taps averages out. */
const ONSET_TAPS: i32 = 128

function createEarlyPartitions(): Partition[] {
  const partitions: Partition[] = []
  while (partitions.length < EARLY_PARTITION_COUNT)
    partitions.push(new Partition(AXIS_COUNT, 1))
  return partitions
}

/** A `PathFilter` whose early part adapts on every hop and follows a `MotionModel` in between. */
export class MovingPathFilter extends PathFilter {
  private readonly motion: MotionModel = new MotionModel()
  private readonly trend: CorrectionTrend = new CorrectionTrend()
  private readonly correction: StaticArray<f32> = new StaticArray<f32>(
    EARLY_TAPS
  )
  private readonly extrapolatedTaps: StaticArray<f32> = new StaticArray<f32>(
    EARLY_TAPS
  )

  constructor(
    segmentCount: i32,
    transform: WindowTransform,
    convolver: WindowConvolver
  ) {
    super(segmentCount, createEarlyPartitions(), transform, convolver)
  }

  listRegressors(): Regressor[] {
    return this.motion.listRegressors()
  }

  reset(variance: f32): void {
    super.reset(variance)
    this.motion.reset()
    this.trend.reset()
    this.correction.fill(0)
  }

  shiftPath(tapCount: i32): void {
    super.shiftPath(tapCount)
    this.trend.reset()
    const gradients = this.motion.gradients
    for (let index = 0; index < gradients.length; index++)
      shiftTaps(gradients[index], tapCount)
  }

  findDirectTap(): i32 {
    const taps = this.taps
    const startTap = max(0, this.findOnsetTap() - ONSET_TAPS)
    let peak: f32 = 0
    for (let tap = startTap; tap < startTap + 2 * HOP_SAMPLES; tap++)
      if (Mathf.abs(taps[tap]) > peak) peak = Mathf.abs(taps[tap])
    let directTap = startTap
    while (Mathf.abs(taps[directTap]) < Config.directRatio * peak) directTap++
    return directTap
  }

  /** Moves the taps to the centre of the new analysis window. */
  predictTaps(): void {
    this.motion.advanceRates()
    this.motion.extrapolateTaps(this.taps, 1, this.taps)
    for (let index = 0; index < EARLY_SEGMENT_COUNT; index++)
      this.transformSegment(index)
  }

  predictVariances(partitionIndex: i32, processNoise: ProcessNoise): void {
    const partition = this.partitions[partitionIndex]
    for (let axis = 0; axis < AXIS_COUNT; axis++)
      partition.addDisplacement(axis, this.motion.getRate(axis))
    processNoise.addTo(partition)
  }

  /** Also adds to `slopes` how much this term changes the window's feedback per hop. */
  computeMotionRegressor(termIndex: i32, slopes: StaticArray<f32>): void {
    this.computeResponse(
      this.motion.gradients[termIndex],
      this.motion.listRegressors()[termIndex].spectrum
    )
    addScaledValues(slopes, this.response, this.motion.getRate(termIndex))
  }

  computeTrend(spectrum: Spectrum): void {
    this.computeResponse(this.trend.taps, spectrum)
  }

  applyFit(regression: Regression): void {
    this.motion.applyFit(regression, this.taps)
  }

  correctEarlyPartition(index: i32, observation: Observation): void {
    this.correctResponse(index, observation, this.correction)
    for (let axis = 0; axis < AXIS_COUNT; axis++) {
      this.partitions[index].computeGradientChange(
        axis,
        this.correlation,
        this.change
      )
      this.transform.addToTaps(this.change, index, this.motion.gradients[axis])
    }
    this.reduceVariances(index, observation)
  }

  /** Call after the last `correctEarlyPartition` of a hop. */
  publishEarlyTaps(): void {
    addScaledValues(this.taps, this.correction, 1)
    this.trend.pushCorrection(this.correction)
    this.correction.fill(0)
    this.motion.updateDerivatives(this.taps, this.findDirectTap())
    this.motion.extrapolateTaps(
      this.taps,
      Config.extrapolationHops,
      this.extrapolatedTaps
    )
    this.publishPartitions(this.extrapolatedTaps, 0, EARLY_PARTITION_COUNT)
  }

  /** The analysis window through `taps`. Leaves its samples in `response`. */
  private computeResponse(taps: StaticArray<f32>, spectrum: Spectrum): void {
    this.convolver.addFilter(taps, this.reference.convolverInputs)
    this.convolver.takeSum(this.response)
    this.transform.computeSpectrum(this.response, spectrum)
  }

  /** Far from the loudspeaker, no single tap stands out, but the energy still rises in a step. */
  private findOnsetTap(): i32 {
    let maxEnergy: f32 = 0
    for (let tap = 0; tap < EARLY_TAPS; tap += ONSET_TAPS)
      maxEnergy = Mathf.max(maxEnergy, this.computeWindowEnergy(tap))
    let onsetTap = 0
    while (this.computeWindowEnergy(onsetTap) < Config.onsetRatio * maxEnergy)
      onsetTap += ONSET_TAPS
    return onsetTap
  }

  private computeWindowEnergy(startTap: i32): f32 {
    return computeDotProduct(
      this.taps,
      startTap,
      this.taps,
      startTap,
      ONSET_TAPS
    )
  }
}
