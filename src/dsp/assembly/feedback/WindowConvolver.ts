import { copyValues } from '../primitives/arrays'
import { RealFft } from '../primitives/RealFft'
import { Spectrum } from '../primitives/Spectrum'
import { PARTITIONS_PER_SEGMENT, WINDOW_SAMPLES } from './dimensions'
import { Ring } from './Ring'
import { SampleHistory } from './SampleHistory'

export const SEGMENT_FFT_SIZE: i32 = 2 * WINDOW_SAMPLES

/** Overlap-save convolution that yields one analysis window. It sums its terms until `takeSum`. */
export class WindowConvolver {
  private readonly fft: RealFft = new RealFft(SEGMENT_FFT_SIZE)
  private readonly segment: Spectrum = new Spectrum(SEGMENT_FFT_SIZE)
  private readonly sum: Spectrum = new Spectrum(SEGMENT_FFT_SIZE)

  transformInput(
    history: SampleHistory,
    endIndex: i32,
    spectrum: Spectrum
  ): void {
    history.readSamples(endIndex, this.fft.samples)
    this.fft.computeSpectrum(spectrum)
  }

  transformSegment(
    taps: StaticArray<f32>,
    segmentIndex: i32,
    spectrum: Spectrum
  ): void {
    copyValues(
      taps,
      segmentIndex * WINDOW_SAMPLES,
      this.fft.samples,
      0,
      WINDOW_SAMPLES
    )
    this.fft.samples.fill(0, WINDOW_SAMPLES)
    this.fft.computeSpectrum(spectrum)
  }

  /** @param inputs One spectrum of `transformInput` per hop. */
  addSegment(
    segment: Spectrum,
    segmentIndex: i32,
    inputs: Ring<Spectrum>
  ): void {
    this.sum.addProduct(
      segment,
      inputs.getItem(segmentIndex * PARTITIONS_PER_SEGMENT)
    )
  }

  addFilter(taps: StaticArray<f32>, inputs: Ring<Spectrum>): void {
    for (let index = 0; index < taps.length / WINDOW_SAMPLES; index++) {
      this.transformSegment(taps, index, this.segment)
      this.addSegment(this.segment, index, inputs)
    }
  }

  takeSum(samples: StaticArray<f32>): void {
    this.fft.computeSamples(this.sum)
    copyValues(this.fft.samples, WINDOW_SAMPLES, samples, 0, WINDOW_SAMPLES)
    this.sum.clearBins()
  }
}
