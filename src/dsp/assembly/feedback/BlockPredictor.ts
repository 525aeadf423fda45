import { addScaledValues, copyValues } from '../primitives/arrays'
import { interpolateLinear } from '../primitives/math'
import { RealFft } from '../primitives/RealFft'
import { createSpectra, Spectrum } from '../primitives/Spectrum'
import { LANE_COUNT } from '../primitives/vector'
import { BLOCK_SAMPLES, BLOCKS_PER_HOP, HOP_SAMPLES } from './dimensions'
import { Ring } from './Ring'
import { SampleHistory } from './SampleHistory'

const FFT_SIZE: i32 = 2 * BLOCK_SAMPLES
/** Bins of the block transform, 125 Hz apart, padded to whole vectors. */
export const BAND_COUNT: i32 = BLOCK_SAMPLES + LANE_COUNT

/**
 * Convolves the reference with the filter a block at a time, by overlap-save. The first
 * `movingPartitionCount` partitions crossfade from one version to the next over each hop, so that
 * they follow a moving path between updates.
 */
export class BlockPredictor {
  private readonly fft: RealFft = new RealFft(FFT_SIZE)
  private readonly inputs: Ring<Spectrum>
  private readonly fixedResponses: StaticArray<Spectrum>
  /** By age: the version being written, the one for the hop's end, and the one for its start. */
  private readonly movingResponses: Ring<StaticArray<Spectrum>>
  private readonly startSum: Spectrum = new Spectrum(FFT_SIZE)
  private readonly endSum: Spectrum = new Spectrum(FFT_SIZE)
  private readonly startSamples: StaticArray<f32> = new StaticArray<f32>(
    BLOCK_SAMPLES
  )
  private readonly powers: StaticArray<f32> = new StaticArray<f32>(BAND_COUNT)
  private readonly movingBlockCount: i32

  constructor(partitionCount: i32, movingPartitionCount: i32) {
    const blockCount = partitionCount * BLOCKS_PER_HOP
    const movingBlockCount = movingPartitionCount * BLOCKS_PER_HOP
    const versions = new StaticArray<StaticArray<Spectrum>>(3)
    for (let index = 0; index < versions.length; index++)
      versions[index] = createSpectra(movingBlockCount, FFT_SIZE)
    this.inputs = new Ring<Spectrum>(createSpectra(blockCount, FFT_SIZE))
    this.fixedResponses = createSpectra(blockCount - movingBlockCount, FFT_SIZE)
    this.movingResponses = new Ring<StaticArray<Spectrum>>(versions)
    this.movingBlockCount = movingBlockCount
  }

  /** Also writes the partition's power response to `bandPowers`. A moving partition waits for `startHop`. */
  setPartition(
    taps: StaticArray<f32>,
    partitionIndex: i32,
    bandPowers: StaticArray<f32>
  ): void {
    const samples = this.fft.samples.fill(0)
    bandPowers.fill(0)
    for (let offset = 0; offset < BLOCKS_PER_HOP; offset++) {
      const age = partitionIndex * BLOCKS_PER_HOP + offset
      const response =
        age < this.movingBlockCount
          ? this.movingResponses.getItem(0)[age]
          : this.fixedResponses[age - this.movingBlockCount]
      copyValues(taps, age * BLOCK_SAMPLES, samples, 0, BLOCK_SAMPLES)
      this.fft.computeSpectrum(response)
      response.computePowers(this.powers)
      addScaledValues(bandPowers, this.powers, 1)
    }
  }

  /** Every moving partition must have been set since the previous call. */
  startHop(): void {
    this.movingResponses.recycleOldest()
  }

  pushBlock(reference: SampleHistory, endIndex: i32): void {
    reference.readSamples(endIndex, this.fft.samples)
    this.fft.computeSpectrum(this.inputs.recycleOldest())
  }

  /** Adds the filter's output for the latest block, which starts `hopOffset` samples into the hop. */
  addPrediction(hopOffset: i32, output: StaticArray<f32>): void {
    this.startSum.clearBins()
    this.addResponses(this.fixedResponses, this.movingBlockCount, this.startSum)
    this.endSum.clearBins()
    this.endSum.addScaled(this.startSum, 1)
    this.addResponses(this.movingResponses.getItem(2), 0, this.startSum)
    this.addResponses(this.movingResponses.getItem(1), 0, this.endSum)

    const samples = this.fft.samples
    this.fft.computeSamples(this.startSum)
    copyValues(samples, BLOCK_SAMPLES, this.startSamples, 0, BLOCK_SAMPLES)
    this.fft.computeSamples(this.endSum)
    for (let offset = 0; offset < BLOCK_SAMPLES; offset++)
      output[offset] += interpolateLinear(
        this.startSamples[offset],
        samples[BLOCK_SAMPLES + offset],
        f32(hopOffset + offset) / f32(HOP_SAMPLES)
      )
  }

  private addResponses(
    responses: StaticArray<Spectrum>,
    firstAge: i32,
    sum: Spectrum
  ): void {
    for (let index = 0; index < responses.length; index++)
      sum.addProduct(responses[index], this.inputs.getItem(firstAge + index))
  }
}
