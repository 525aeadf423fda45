import {
  BIN_COUNT,
  createArrays,
  createSpectrum,
  HOP_SAMPLES,
  PARTITION_COUNT,
  PARTITION_TAPS,
  WINDOW_SAMPLES,
} from './dimensions'
import { KalmanPartition } from './KalmanPartition'
import { Observation } from './Observation'
import { PathDynamics } from './PathDynamics'
import { PathFilter } from './PathFilter'
import { ReferenceSignal } from './ReferenceSignal'
import { computeWindowOverlap, WindowedTransform } from './WindowedTransform'

/** A power of two that covers the filter's length in hops. */
const CACHED_WINDOW_COUNT: i32 = 32
/** No window ends here, because windows end on hop boundaries. */
const INVALID_END_INDEX: i32 = 1

/** The partitioned frequency-domain Kalman filter that adapts the path filter. */
export class PathEstimator {
  readonly dynamics: PathDynamics = new PathDynamics()
  /** Sums of the partitions' values of the same names. */
  meanPower: f32 = 0
  edgePower: f32 = 0
  meanVariance: f32 = 0
  private readonly partitions: StaticArray<KalmanPartition> =
    new StaticArray<KalmanPartition>(PARTITION_COUNT)
  private readonly cachedSpectra: StaticArray<StaticArray<f32>> = createArrays(
    CACHED_WINDOW_COUNT,
    2 * BIN_COUNT
  )
  private readonly cachedEndIndices: StaticArray<i32> = new StaticArray<i32>(
    CACHED_WINDOW_COUNT
  )
  private readonly firstSpectrum: StaticArray<f32> = createSpectrum()
  private readonly update: StaticArray<f32> = createSpectrum()

  constructor(
    filter: PathFilter,
    private readonly reference: ReferenceSignal,
    private readonly observation: Observation,
    private readonly transform: WindowedTransform
  ) {
    for (let index = 0; index < PARTITION_COUNT; index++)
      this.partitions[index] = new KalmanPartition(index, filter, this.dynamics)
  }

  /** Mean power gain of the loop without cancellation. */
  get loopPower(): f32 {
    return this.meanPower * this.dynamics.forwardPower
  }

  /** Expected mean power gain of the loop with cancellation. */
  get residualLoopPower(): f32 {
    return this.meanVariance * this.dynamics.forwardPower
  }

  /** Restarts from the filter's current taps, which are trusted up to `relativeVariance`. */
  restart(relativeVariance: f32): void {
    this.cachedEndIndices.fill(INVALID_END_INDEX)
    for (let index = 0; index < PARTITION_COUNT; index++)
      this.partitions[index].reset(relativeVariance)
    this.sumPartitions()
  }

  /** Assumes that the path has been replaced by one of up to `unmodeledLoopPower`. */
  raiseVariance(unmodeledLoopPower: f32): void {
    this.dynamics.unmodeledLoopPower = unmodeledLoopPower
    for (let index = 0; index < PARTITION_COUNT; index++)
      this.partitions[index].commitTaps(0.5)
    this.sumPartitions()
  }

  /**
   * In a short loop, the first partition's reference window overlaps the output that the observed
   * window itself produced. The shared samples would read as feedback, so they are projected out.
   *
   * @param outputSpectrum The undelayed reference, simultaneous with the observed window.
   */
  beginWindow(
    endIndex: i32,
    outputSpectrum: StaticArray<f32>,
    delaySamples: f32
  ): void {
    this.observation.residualPowers.fill(0)
    this.observation.trendSpectrum.fill(0)
    const delayedSpectrum = this.getDelayedSpectrum(endIndex, 0)
    const firstSpectrum = this.firstSpectrum
    const distanceSamples = delaySamples + f32(PARTITION_TAPS / 2)
    const radiansPerBin: f32 =
      (-2 * Mathf.PI * distanceSamples) / f32(WINDOW_SAMPLES)
    const cosine = Mathf.cos(radiansPerBin)
    const sine = Mathf.sin(radiansPerBin)
    let overlapReal = computeWindowOverlap(distanceSamples)
    let overlapImag: f32 = 0
    for (let index = 0; index < 2 * BIN_COUNT; index += 2) {
      const real = outputSpectrum[index]
      const imag = outputSpectrum[index + 1]
      firstSpectrum[index] =
        delayedSpectrum[index] - (overlapReal * real - overlapImag * imag)
      firstSpectrum[index + 1] =
        delayedSpectrum[index + 1] - (overlapReal * imag + overlapImag * real)
      const nextReal = overlapReal * cosine - overlapImag * sine
      overlapImag = overlapReal * sine + overlapImag * cosine
      overlapReal = nextReal
    }
  }

  predictResidual(endIndex: i32, partitionIndex: i32): void {
    this.partitions[partitionIndex].predictResidual(
      this.getRegressor(endIndex, partitionIndex),
      this.observation
    )
  }

  adaptPartition(endIndex: i32, partitionIndex: i32): void {
    const partition = this.partitions[partitionIndex]
    partition.computeUpdate(
      this.getRegressor(endIndex, partitionIndex),
      this.observation,
      this.update
    )
    partition.applyUpdate(this.update, this.transform.fft)
    this.sumPartitions()
  }

  private sumPartitions(): void {
    this.meanPower = 0
    this.edgePower = 0
    this.meanVariance = 0
    for (let index = 0; index < PARTITION_COUNT; index++) {
      const partition = this.partitions[index]
      this.meanPower += partition.meanPower
      this.edgePower += partition.edgePower
      this.meanVariance += partition.meanVariance
    }
  }

  private getRegressor(endIndex: i32, partitionIndex: i32): StaticArray<f32> {
    return partitionIndex == 0
      ? this.firstSpectrum
      : this.getDelayedSpectrum(endIndex, partitionIndex)
  }

  /** Each window passes through all partitions, so normally only the first one is transformed. */
  private getDelayedSpectrum(
    endIndex: i32,
    partitionIndex: i32
  ): StaticArray<f32> {
    const delayedEndIndex =
      endIndex - partitionIndex * PARTITION_TAPS - PARTITION_TAPS / 2
    const slot = (delayedEndIndex / HOP_SAMPLES) & (CACHED_WINDOW_COUNT - 1)
    if (this.cachedEndIndices[slot] != delayedEndIndex) {
      this.cachedEndIndices[slot] = delayedEndIndex
      this.transform.computeSpectrum(
        this.reference.aligned,
        delayedEndIndex,
        this.cachedSpectra[slot]
      )
    }
    return this.cachedSpectra[slot]
  }
}
