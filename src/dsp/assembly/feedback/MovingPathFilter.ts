import { addScaledValues, shiftValues } from '../primitives/arrays'
import { Spectrum } from '../primitives/Spectrum'
import { CorrectionTrend } from './CorrectionTrend'
import {
  EARLY_PARTITION_COUNT,
  EARLY_SEGMENT_COUNT,
  EARLY_TAPS,
} from './dimensions'
import { AXIS_COUNT, MotionModel } from './MotionModel'
import { Observation } from './Observation'
import { OnsetDetector } from './OnsetDetector'
import { Partition } from './Partition'
import { PathFilter } from './PathFilter'
import { ProcessNoise } from './ProcessNoise'
import { Regression, Regressor } from './Regression'
import { WindowConvolver } from './WindowConvolver'
import { WindowTransform } from './WindowTransform'

class Config {
  /** A version is fully in use four hops after its window's centre. Less, because rates decay. */
  static readonly extrapolationHops: f32 = 3.6
}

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
  private readonly onsetDetector: OnsetDetector = new OnsetDetector()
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

  get directTap(): i32 {
    return this.onsetDetector.onsetTap
  }

  listRegressors(): Regressor[] {
    return this.motion.listRegressors()
  }

  reset(variance: f32): void {
    super.reset(variance)
    this.motion.reset()
    this.onsetDetector.reset()
    this.trend.reset()
    this.correction.fill(0)
  }

  shiftPath(tapCount: i32): void {
    super.shiftPath(tapCount)
    this.onsetDetector.shiftPath(tapCount)
    this.trend.reset()
    const gradients = this.motion.gradients
    for (let index = 0; index < gradients.length; index++)
      shiftValues(gradients[index], tapCount)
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
    this.onsetDetector.analyzeTaps(this.taps)
    this.motion.updateDerivatives(this.taps, this.directTap)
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
}
