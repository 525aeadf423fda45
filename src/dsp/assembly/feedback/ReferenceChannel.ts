import { copyValues, createArrays } from '../primitives/arrays'
import { createSpectra, Spectrum } from '../primitives/Spectrum'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { SpectrumAnalyzer } from '../spectral/SpectrumAnalyzer'
import {
  BIN_COUNT,
  BLOCK_SAMPLES,
  BLOCKS_PER_HOP,
  DIRECT_TAP,
  HOP_SAMPLES,
  NOMINAL_RATE,
  PARTITION_CENTER_TAP,
  WINDOW_SAMPLES,
} from './dimensions'
import { KERNEL_DELAY } from './resampling'
import { Ring } from './Ring'
import { SampleHistory } from './SampleHistory'
import { SEGMENT_FFT_SIZE, WindowConvolver } from './WindowConvolver'
import { WindowTransform } from './WindowTransform'

/** From the end of the newest block back to the sample whose direct sound is arriving now. */
const ARRIVAL_OFFSET: i32 = BLOCK_SAMPLES + KERNEL_DELAY + DIRECT_TAP

/** One channel of what the loudspeaker emits, after the bulk delay, and its spectra. */
export class ReferenceChannel {
  readonly history: SampleHistory
  /** Per hop, for `WindowConvolver`. */
  readonly convolverInputs: Ring<Spectrum>
  /** Per hop, so that the age is the index of the partition that the window has reached. */
  readonly windowSpectra: Ring<Spectrum>
  readonly windowPowers: Ring<StaticArray<f32>>
  /** Per block, with the window and the scale of the voice's `SpectrumAnalyzer`. */
  readonly arrivalPowers: Ring<StaticArray<f32>>
  private readonly analyzer: SpectrumAnalyzer = new SpectrumAnalyzer(
    new SpectralGrid(NOMINAL_RATE)
  )
  private readonly block: StaticArray<f32> = new StaticArray<f32>(BLOCK_SAMPLES)
  private readonly window: StaticArray<f32> = new StaticArray<f32>(
    WINDOW_SAMPLES
  )

  /** `arrivalPowers` reaches one partition beyond `partitionCount`, where the reverberation tail starts. */
  constructor(
    partitionCount: i32,
    private readonly transform: WindowTransform,
    private readonly convolver: WindowConvolver
  ) {
    this.history = new SampleHistory(
      (partitionCount + 8) * HOP_SAMPLES + SEGMENT_FFT_SIZE
    )
    this.convolverInputs = new Ring<Spectrum>(
      createSpectra(partitionCount, SEGMENT_FFT_SIZE)
    )
    this.windowSpectra = new Ring<Spectrum>(
      createSpectra(partitionCount, WINDOW_SAMPLES)
    )
    this.windowPowers = new Ring<StaticArray<f32>>(
      createArrays(partitionCount, BIN_COUNT)
    )
    this.arrivalPowers = new Ring<StaticArray<f32>>(
      createArrays(partitionCount * BLOCKS_PER_HOP + 1, BIN_COUNT)
    )
  }

  analyzeBlock(endIndex: i32): void {
    this.history.readSamples(endIndex - ARRIVAL_OFFSET, this.block)
    this.analyzer.pushBlock(this.block, BLOCK_SAMPLES)
    this.analyzer.updatePowers()
    copyValues(
      this.analyzer.powers,
      0,
      this.arrivalPowers.recycleOldest(),
      0,
      BIN_COUNT
    )
  }

  analyzeWindow(endIndex: i32): void {
    const spectrum = this.windowSpectra.recycleOldest()
    this.history.readSamples(endIndex - PARTITION_CENTER_TAP, this.window)
    this.transform.computeSpectrum(this.window, spectrum)
    spectrum.computePowers(this.windowPowers.recycleOldest())
    this.convolver.transformInput(
      this.history,
      endIndex,
      this.convolverInputs.recycleOldest()
    )
  }
}
