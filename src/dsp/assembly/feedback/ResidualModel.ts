import {
  addScaledValues,
  addValueProducts,
  computeMean,
  scaleValues,
} from '../primitives/arrays'
import {
  BAND_EDGE_BIN,
  BIN_COUNT,
  BLOCKS_PER_HOP,
  computeHopCoefficient,
  LOW_EDGE_BIN,
  MAX_REVERBERATION_DECAY,
} from './dimensions'
import { PathFilter } from './PathFilter'

class Config {
  /** Tuned. */
  static readonly tailWeight: f32 = 0.65
  /** Tuned. About as long as the filter takes to follow a change of gain. */
  static readonly mismatchReleaseMs: f32 = 144
}

/** The tail's decay is measured in bands of 1 kHz, between two groups of the last partitions. */
const TAIL_BAND_BINS: i32 = 64
const TAIL_GROUP_PARTITIONS: i32 = 6
const TAIL_GROUP_SPACING: i32 = 12
const MIN_MISMATCH: f32 = 0.001

/**
 * How much feedback the canceller leaves, per bin: the filter's variances, the reverberation after
 * its last tap, and any present mismatch of its gain. Powers are relative to the output.
 */
export class ResidualModel {
  private readonly pathPowers: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private readonly residualPowers: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private readonly arrivingPowers: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  /** Per block: what the tail gains per unit of the reference's power, and minus the part it loses. */
  private readonly tailGains: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  private readonly tailDecays: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private readonly tailPowers: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private mismatch: f32 = 0
  private meanVariance: f32 = 0

  constructor(
    private readonly midFilter: PathFilter,
    private readonly sideFilter: PathFilter
  ) {}

  /** The mid filter's variance, as a mean over the cancelled band. */
  get filterVariance(): f32 {
    return this.meanVariance
  }

  computePathPower(
    startBin: i32 = LOW_EDGE_BIN,
    endBin: i32 = BAND_EDGE_BIN
  ): f32 {
    return computeMean(this.pathPowers, startBin, endBin)
  }

  computeResidualPower(
    startBin: i32 = LOW_EDGE_BIN,
    endBin: i32 = BAND_EDGE_BIN
  ): f32 {
    return computeMean(this.residualPowers, startBin, endBin)
  }

  getPathPower(bin: i32): f32 {
    return this.pathPowers[bin]
  }

  getResidualPower(bin: i32): f32 {
    return this.residualPowers[bin]
  }

  /** The residual feedback that is now in the voice, on the scale of `SpectrumAnalyzer`. */
  getArrivingPower(bin: i32): f32 {
    return this.arrivingPowers[bin]
  }

  /** @param mismatch The error of the whole prediction, relative to its power. */
  reportMismatch(mismatch: f32): void {
    this.mismatch = Mathf.max(this.mismatch, mismatch)
  }

  /** Call once per hop, and after the filter's variances jump. */
  updateResponses(): void {
    const filter = this.midFilter
    filter.sumPartitions(
      0,
      filter.partitionCount,
      this.pathPowers.fill(0),
      this.residualPowers.fill(0)
    )
    this.meanVariance = this.computeResidualPower()
    addScaledValues(this.residualPowers, this.pathPowers, this.mismatch)
    this.mismatch *=
      this.mismatch > MIN_MISMATCH
        ? 1 - computeHopCoefficient(Config.mismatchReleaseMs)
        : 0
    this.extrapolateTail()
  }

  /** Call once per block. */
  updateArrival(hasSide: bool): void {
    const filter = this.midFilter
    const powers = this.arrivingPowers.fill(0)
    if (this.mismatch > 0) {
      filter.addArrivingFeedbackTo(powers)
      scaleValues(powers, this.mismatch)
    }
    filter.addArrivingResidualTo(powers)
    if (hasSide) this.sideFilter.addArrivingResidualTo(powers)
    addValueProducts(this.tailPowers, this.tailPowers, this.tailDecays)
    addValueProducts(
      this.tailPowers,
      this.tailGains,
      filter.getArrivalPowers(filter.partitionCount)
    )
    addScaledValues(powers, this.tailPowers, 1)
  }

  private extrapolateTail(): void {
    // The last partition is left out, because only one side of it is corrected.
    const endIndex = this.midFilter.partitionCount - 1
    const lastPowers = this.sumGroup(endIndex, this.tailGains)
    const earlierPowers = this.sumGroup(
      endIndex - TAIL_GROUP_SPACING,
      this.tailDecays
    )
    for (let startBin = 0; startBin < BIN_COUNT; startBin += TAIL_BAND_BINS) {
      const endBin = startBin + TAIL_BAND_BINS
      const ratio =
        computeMean(lastPowers, startBin, endBin) /
        computeMean(earlierPowers, startBin, endBin)
      const decay = Mathf.min(
        MAX_REVERBERATION_DECAY,
        Mathf.pow(ratio, 1 / f32(TAIL_GROUP_SPACING))
      )
      const scale =
        (Config.tailWeight *
          Mathf.pow(decay, f32(TAIL_GROUP_PARTITIONS / 2 + 1))) /
        f32(TAIL_GROUP_PARTITIONS)
      for (let bin = startBin; bin < endBin; bin++) {
        const firstHopPower = scale * lastPowers[bin]
        this.residualPowers[bin] += firstHopPower / (1 - decay)
        this.tailGains[bin] = firstHopPower / f32(BLOCKS_PER_HOP)
        this.tailDecays[bin] = (decay - 1) / f32(BLOCKS_PER_HOP)
      }
    }
  }

  /** The expected power of the group that precedes `endIndex`. Never zero. */
  private sumGroup(endIndex: i32, sums: StaticArray<f32>): StaticArray<f32> {
    this.midFilter.sumPartitions(
      endIndex - TAIL_GROUP_PARTITIONS,
      endIndex,
      sums.fill(1e-10),
      sums
    )
    return sums
  }
}
