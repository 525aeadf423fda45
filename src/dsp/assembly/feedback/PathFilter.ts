import { scaleValues, shiftValues } from '../primitives/arrays'
import { createSpectra, Spectrum } from '../primitives/Spectrum'
import { BAND_COUNT, BlockPredictor } from './BlockPredictor'
import {
  BIN_COUNT,
  BLOCK_SAMPLES,
  BLOCKS_PER_HOP,
  convertDbToPower,
  EARLY_PARTITION_COUNT,
  EARLY_SEGMENT_COUNT,
  HOP_SECONDS,
  MAX_REVERBERATION_DECAY,
  PARTITIONS_PER_SEGMENT,
  WINDOW_SAMPLES,
} from './dimensions'
import { Observation } from './Observation'
import { Partition } from './Partition'
import { ProcessNoise } from './ProcessNoise'
import { ReferenceChannel } from './ReferenceChannel'
import { Ring } from './Ring'
import { SEGMENT_FFT_SIZE, WindowConvolver } from './WindowConvolver'
import { WindowTransform } from './WindowTransform'

class Config {
  /** Tuned. Above 1, because mapping a correction to taps averages it over neighbouring bins. */
  static readonly stepSize: f32 = 2.5
  static readonly informationScale: f32 = 1.8
  /** Tuned. Late partitions see every second window, and those share less of their noise. */
  static readonly lateStepSize: f32 = 2.4
  static readonly lateInformationScale: f32 = 2.8
  /** The prior decays like the direct sound and first reflections of a living room. */
  static readonly priorDecayDbPerSecond: f32 = 125
  /** Tuned. Later partitions are learnt later, so their measured decay is too steep by this factor. */
  static readonly decayBias: f32 = 1.1
  /** Tuned. The prior of a partition, relative to the power that its predecessor has reached. */
  static readonly earlyPriorRatio: f32 = 0.8
  static readonly latePriorRatio: f32 = 1
  /** Tuned. The most that a late partition inherits of the pessimistic start, relative to the whole path. */
  static readonly maxPriorRatio: f32 = 0.065
}

const FIRST_DIFFUSE_INDEX: i32 = 2

/**
 * The estimated response from one reference channel to the mic: a partitioned frequency-domain
 * Kalman filter whose state is kept as taps. Its late segments adapt on every second hop.
 */
export class PathFilter {
  protected readonly taps: StaticArray<f32>
  protected readonly partitions: Partition[]
  protected readonly reference: ReferenceChannel
  protected readonly correlation: Spectrum = new Spectrum(WINDOW_SAMPLES)
  protected readonly change: Spectrum = new Spectrum(WINDOW_SAMPLES)
  protected readonly response: StaticArray<f32> = new StaticArray<f32>(
    WINDOW_SAMPLES
  )
  private readonly segments: StaticArray<Spectrum>
  private readonly predictor: BlockPredictor
  private readonly information: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private readonly bandPowers: StaticArray<f32> = new StaticArray<f32>(
    BAND_COUNT
  )

  /** @param earlyPartitions The partitions that a subclass adapts on every hop. */
  constructor(
    readonly segmentCount: i32,
    earlyPartitions: Partition[],
    protected readonly transform: WindowTransform,
    protected readonly convolver: WindowConvolver
  ) {
    const partitions = earlyPartitions.slice()
    while (partitions.length < segmentCount * PARTITIONS_PER_SEGMENT)
      partitions.push(new Partition(0, 2))
    this.taps = new StaticArray<f32>(segmentCount * WINDOW_SAMPLES)
    this.partitions = partitions
    this.reference = new ReferenceChannel(
      partitions.length,
      transform,
      convolver
    )
    this.segments = createSpectra(segmentCount, SEGMENT_FFT_SIZE)
    this.predictor = new BlockPredictor(
      partitions.length,
      earlyPartitions.length
    )
  }

  get partitionCount(): i32 {
    return this.partitions.length
  }

  /** Forgets the path. @param variance Its prior power. */
  reset(variance: f32): void {
    this.taps.fill(0)
    for (let index = 0; index < this.partitions.length; index++)
      this.partitions[index].reset(variance * computePriorWeight(index))
    this.publishTaps()
  }

  /** Keeps the path in place when the bulk delay grows by `tapCount`. */
  shiftPath(tapCount: i32): void {
    shiftValues(this.taps, tapCount)
    this.publishTaps()
  }

  pushBlock(samples: StaticArray<f32>, startIndex: i32): void {
    const history = this.reference.history
    for (let offset = 0; offset < BLOCK_SAMPLES; offset++)
      history.setSample(startIndex + offset, samples[offset])
    this.predictor.pushBlock(history, startIndex + BLOCK_SAMPLES)
    this.reference.analyzeBlock(startIndex + BLOCK_SAMPLES)
  }

  startHop(): void {
    this.predictor.startHop()
  }

  addPrediction(hopOffset: i32, output: StaticArray<f32>): void {
    this.predictor.addPrediction(hopOffset, output)
  }

  analyzeWindow(endIndex: i32): void {
    this.reference.analyzeWindow(endIndex)
  }

  /** Adds the feedback in the analysis window to the convolver's sum. */
  convolveWindow(): void {
    for (let index = 0; index < this.segmentCount; index++)
      this.convolver.addSegment(
        this.segments[index],
        index,
        this.reference.convolverInputs
      )
  }

  /** The analysis window of another signal, through the early segments. */
  computeEarlyResponse(inputs: Ring<Spectrum>, spectrum: Spectrum): void {
    for (let index = 0; index < EARLY_SEGMENT_COUNT; index++)
      this.convolver.addSegment(this.segments[index], index, inputs)
    this.convolver.takeSum(this.response)
    this.transform.computeSpectrum(this.response, spectrum)
  }

  addWindowResidualTo(sums: StaticArray<f32>): void {
    for (let index = 0; index < this.partitions.length; index++)
      this.partitions[index].addResidualTo(
        sums,
        this.reference.windowPowers.getItem(index)
      )
  }

  /** The reference's powers that are now reaching the mic through partition `index`. */
  getArrivalPowers(index: i32): StaticArray<f32> {
    return this.reference.arrivalPowers.getItem(index * BLOCKS_PER_HOP)
  }

  addArrivingResidualTo(sums: StaticArray<f32>): void {
    for (let index = 0; index < this.partitions.length; index++)
      this.partitions[index].addResidualTo(sums, this.getArrivalPowers(index))
  }

  addArrivingFeedbackTo(sums: StaticArray<f32>): void {
    for (let index = 0; index < EARLY_PARTITION_COUNT; index++)
      this.partitions[index].addFeedbackTo(sums, this.getArrivalPowers(index))
  }

  /** Adds the power responses and the variances of partitions [`startIndex`, `endIndex`). */
  sumPartitions(
    startIndex: i32,
    endIndex: i32,
    powers: StaticArray<f32>,
    variances: StaticArray<f32>
  ): void {
    for (let index = startIndex; index < endIndex; index++) {
      this.partitions[index].addPowersTo(powers)
      this.partitions[index].addVariancesTo(variances)
    }
  }

  /** Allows for an unknown path of power `variance` in addition to the known one. */
  addVariance(variance: f32): void {
    for (let index = 0; index < this.partitions.length; index++)
      this.partitions[index].addVariance(variance * computePriorWeight(index))
  }

  scaleVariances(bin: i32, factor: f32): void {
    for (let index = 0; index < this.partitions.length; index++)
      this.partitions[index].scaleVariance(bin, factor)
  }

  /** Extends the prior to the reverberation that `source` has found in the same room. */
  raisePriors(source: PathFilter, pathPower: f32): void {
    const decay = source.estimateDecay()
    for (let index = 0; index < this.partitions.length; index++) {
      // The direct sound says nothing about the reflections after it.
      const neighbor =
        source.partitions[index < FIRST_DIFFUSE_INDEX ? index : index - 1]
      if (index < EARLY_PARTITION_COUNT)
        this.partitions[index].raisePrior(
          neighbor,
          Config.earlyPriorRatio,
          0,
          0
        )
      else
        this.partitions[index].raisePrior(
          neighbor,
          Config.latePriorRatio,
          decay,
          Config.maxPriorRatio * pathPower
        )
    }
  }

  scaleTaps(gain: f32): void {
    scaleValues(this.taps, gain)
  }

  scalePartitions(powerFactor: f32, varianceFactor: f32): void {
    for (let index = 0; index < this.partitions.length; index++)
      this.partitions[index].scalePath(powerFactor, varianceFactor)
  }

  adaptLateSegment(
    segmentIndex: i32,
    observation: Observation,
    processNoise: ProcessNoise
  ): void {
    const startIndex = segmentIndex * PARTITIONS_PER_SEGMENT
    const endIndex = startIndex + PARTITIONS_PER_SEGMENT
    for (let index = startIndex; index < endIndex; index++) {
      this.correctResponse(index, observation, this.taps)
      this.reduceVariances(index, observation)
      processNoise.addTo(this.partitions[index])
    }
    this.transformSegment(segmentIndex)
    this.publishPartitions(this.taps, startIndex, endIndex)
  }

  /** Adds partition `index`'s correction to `taps`, and leaves its `correlation`. */
  protected correctResponse(
    index: i32,
    observation: Observation,
    taps: StaticArray<f32>
  ): void {
    const stepSize =
      this.partitions[index].updateHops > 1
        ? Config.lateStepSize
        : Config.stepSize
    observation.computeCorrelation(
      this.reference.windowSpectra.getItem(index),
      stepSize,
      this.correlation
    )
    this.partitions[index].computeResponseChange(this.correlation, this.change)
    this.transform.addToTaps(this.change, index, taps)
  }

  protected reduceVariances(index: i32, observation: Observation): void {
    const scale =
      this.partitions[index].updateHops > 1
        ? Config.lateInformationScale
        : Config.informationScale
    observation.computeInformation(
      this.reference.windowPowers.getItem(index),
      scale,
      this.information
    )
    this.partitions[index].reduceVariances(this.information)
  }

  protected transformSegment(index: i32): void {
    this.convolver.transformSegment(this.taps, index, this.segments[index])
  }

  /** Hands partitions [`startIndex`, `endIndex`) of `taps` to the predictor. */
  protected publishPartitions(
    taps: StaticArray<f32>,
    startIndex: i32,
    endIndex: i32
  ): void {
    for (let index = startIndex; index < endIndex; index++) {
      this.predictor.setPartition(taps, index, this.bandPowers)
      this.partitions[index].updatePowers(this.bandPowers)
    }
  }

  /** Of the early reverberation's power per partition, which is learnt long before the late. */
  private estimateDecay(): f32 {
    const count = (EARLY_PARTITION_COUNT - FIRST_DIFFUSE_INDEX) / 2
    let earlierPower: f32 = 1e-10
    let laterPower: f32 = 0
    for (
      let index = FIRST_DIFFUSE_INDEX;
      index < FIRST_DIFFUSE_INDEX + count;
      index++
    ) {
      earlierPower += this.partitions[index].computeMeanPower(0, BIN_COUNT / 4)
      laterPower += this.partitions[index + count].computeMeanPower(
        0,
        BIN_COUNT / 4
      )
    }
    return Mathf.min(
      MAX_REVERBERATION_DECAY,
      Config.decayBias * Mathf.pow(laterPower / earlierPower, 1 / f32(count))
    )
  }

  /** Applies `taps` at once, to both ends of the predictor's crossfade. */
  private publishTaps(): void {
    for (let index = 0; index < this.segmentCount; index++)
      this.transformSegment(index)
    this.publishPartitions(this.taps, 0, this.partitions.length)
    this.predictor.startHop()
    this.publishPartitions(this.taps, 0, EARLY_PARTITION_COUNT)
    this.predictor.startHop()
  }
}

function computePriorWeight(partitionIndex: i32): f32 {
  const decay = convertDbToPower(-Config.priorDecayDbPerSecond * HOP_SECONDS)
  return (1 - decay) * Mathf.pow(decay, f32(partitionIndex))
}
