import { InterleavedFft } from './InterleavedFft'
import {
  BLOCK_SAMPLES,
  createArrays,
  FILTER_TAPS,
  HOP_SAMPLES,
  PARTITION_TAPS,
  WINDOW_SAMPLES,
} from './dimensions'
import { SampleHistory } from './SampleHistory'

/** Bins of the block transform, 125 Hz apart. */
export const BAND_COUNT: i32 = BLOCK_SAMPLES + 1

/** Enough input blocks to predict a whole analysis window again, up to one hop later. */
export const INPUT_BLOCK_COUNT: i32 =
  (FILTER_TAPS + WINDOW_SAMPLES + HOP_SAMPLES) / BLOCK_SAMPLES

const SEGMENT_COUNT: i32 = FILTER_TAPS / BLOCK_SAMPLES
const SEGMENTS_PER_PARTITION: i32 = PARTITION_TAPS / BLOCK_SAMPLES

/**
 * The estimated loudspeaker-to-mic response, applied by overlap-save convolution in segments of one
 * block. Spectra are stored band by band, so that the inner loop reads consecutive values.
 */
export class PathFilter {
  /** A change takes effect with `transformPartition`. */
  readonly taps: StaticArray<f32> = new StaticArray<f32>(FILTER_TAPS)
  /** Power response of the partition that was transformed last. */
  readonly bandPowers: StaticArray<f32> = new StaticArray<f32>(BAND_COUNT)
  /** Sample index that follows the newest input block. */
  inputEndIndex: i32 = 0
  private readonly fft: InterleavedFft = new InterleavedFft(2 * BLOCK_SAMPLES)
  private readonly spectrum: StaticArray<f32> = new StaticArray<f32>(
    2 * BAND_COUNT
  )
  private readonly tapSpectra: StaticArray<f32> = new StaticArray<f32>(
    2 * BAND_COUNT * SEGMENT_COUNT
  )
  /** Per band, a ring of blocks, newest first. It is stored twice, so that no read wraps. */
  private readonly inputSpectra: StaticArray<f32> = new StaticArray<f32>(
    4 * BAND_COUNT * INPUT_BLOCK_COUNT
  )
  private readonly hopSpectra: StaticArray<StaticArray<f32>> = createArrays(
    4,
    2 * BAND_COUNT
  )
  private newestSlot: i32 = 0

  reset(): void {
    this.taps.fill(0)
    this.tapSpectra.fill(0)
    this.inputSpectra.fill(0)
    this.inputEndIndex = 0
  }

  /** Reads the block of `input` that starts at `inputEndIndex`. */
  pushInputBlock(input: SampleHistory): void {
    const samples = this.fft.samples
    const spectrum = this.spectrum
    const inputSpectra = this.inputSpectra
    const startIndex = this.inputEndIndex - BLOCK_SAMPLES
    for (let offset = 0; offset < 2 * BLOCK_SAMPLES; offset++)
      samples[offset] = input.getSample(startIndex + offset)
    this.fft.computeSpectrum(spectrum)
    const slot = (this.newestSlot + INPUT_BLOCK_COUNT - 1) % INPUT_BLOCK_COUNT
    for (let ring = 0; ring < 2 * BAND_COUNT; ring++) {
      inputSpectra[2 * (ring * INPUT_BLOCK_COUNT + slot)] = spectrum[ring & ~1]
      inputSpectra[2 * (ring * INPUT_BLOCK_COUNT + slot) + 1] =
        spectrum[ring | 1]
    }
    this.newestSlot = slot
    this.inputEndIndex += BLOCK_SAMPLES
  }

  /** Writes the filter's output for the input block that starts at `startIndex`. */
  predictBlock(startIndex: i32, output: SampleHistory): void {
    const tapSpectra = this.tapSpectra
    const inputSpectra = this.inputSpectra
    const spectrum = this.spectrum
    const slot = this.getSlot(startIndex)
    for (let band = 0; band < BAND_COUNT; band++) {
      const tapStart = 2 * band * SEGMENT_COUNT
      const inputStart = 4 * band * INPUT_BLOCK_COUNT + 2 * slot
      let real: f32 = 0
      let imag: f32 = 0
      for (let offset = 0; offset < 2 * SEGMENT_COUNT; offset += 2) {
        const tapReal = tapSpectra[tapStart + offset]
        const tapImag = tapSpectra[tapStart + offset + 1]
        const inputReal = inputSpectra[inputStart + offset]
        const inputImag = inputSpectra[inputStart + offset + 1]
        real += tapReal * inputReal - tapImag * inputImag
        imag += tapReal * inputImag + tapImag * inputReal
      }
      spectrum[2 * band] = real
      spectrum[2 * band + 1] = imag
    }
    this.writeBlock(spectrum, startIndex, output)
  }

  /** Equals four calls of `predictBlock`, with a quarter of their memory reads. */
  predictHop(startIndex: i32, output: SampleHistory): void {
    const slot = this.getSlot(startIndex + 3 * BLOCK_SAMPLES)
    for (let band = 0; band < BAND_COUNT; band++)
      this.convolveHopBand(band, slot)
    for (let age = 0; age < 4; age++)
      this.writeBlock(
        this.hopSpectra[age],
        startIndex + (3 - age) * BLOCK_SAMPLES,
        output
      )
  }

  transformPartition(partitionIndex: i32): void {
    const taps = this.taps
    const samples = this.fft.samples
    const spectrum = this.spectrum
    const tapSpectra = this.tapSpectra
    const bandPowers = this.bandPowers
    const firstSegment = partitionIndex * SEGMENTS_PER_PARTITION
    bandPowers.fill(0)
    for (
      let segment = firstSegment;
      segment < firstSegment + SEGMENTS_PER_PARTITION;
      segment++
    ) {
      for (let offset = 0; offset < BLOCK_SAMPLES; offset++)
        samples[offset] = taps[segment * BLOCK_SAMPLES + offset]
      samples.fill(0, BLOCK_SAMPLES, 2 * BLOCK_SAMPLES)
      this.fft.computeSpectrum(spectrum)
      for (let band = 0; band < BAND_COUNT; band++) {
        const real = spectrum[2 * band]
        const imag = spectrum[2 * band + 1]
        tapSpectra[2 * (band * SEGMENT_COUNT + segment)] = real
        tapSpectra[2 * (band * SEGMENT_COUNT + segment) + 1] = imag
        bandPowers[band] += real * real + imag * imag
      }
    }
  }

  /** Energy of the taps in [`startTap`, `endTap`), which may extend beyond the filter. */
  computeEnergy(startTap: i32, endTap: i32): f32 {
    const taps = this.taps
    let energy: f32 = 0
    for (let tap = max(0, startTap); tap < min(FILTER_TAPS, endTap); tap++)
      energy += taps[tap] * taps[tap]
    return energy
  }

  /** Share of the first partition's treble energy in its largest tap: about 0.02 by chance. */
  measureDirectShare(): f32 {
    const taps = this.taps
    let energy: f32 = 0
    let peakPower: f32 = 0
    for (let tap = 1; tap < PARTITION_TAPS; tap++) {
      const slope = taps[tap] - taps[tap - 1]
      energy += slope * slope
      if (slope * slope > peakPower) peakPower = slope * slope
    }
    return energy > 0 ? peakPower / energy : 0
  }

  /** Moves the response `tapCount` taps toward the start, or toward the end if it is negative. */
  shiftTaps(tapCount: i32): void {
    const taps = this.taps
    for (let step = 0; step < FILTER_TAPS; step++) {
      const target = tapCount > 0 ? step : FILTER_TAPS - 1 - step
      const source = target + tapCount
      taps[target] = source >= 0 && source < FILTER_TAPS ? taps[source] : 0
    }
  }

  private getSlot(startIndex: i32): i32 {
    const ageBlocks = (this.inputEndIndex - startIndex) / BLOCK_SAMPLES - 1
    return (this.newestSlot + ageBlocks) % INPUT_BLOCK_COUNT
  }

  /** Numeric suffixes are ages in blocks, relative to the block in `slot`. */
  private convolveHopBand(band: i32, slot: i32): void {
    const tapSpectra = this.tapSpectra
    const inputSpectra = this.inputSpectra
    const tapStart = 2 * band * SEGMENT_COUNT
    const inputStart = 4 * band * INPUT_BLOCK_COUNT + 2 * slot
    let inputReal0 = inputSpectra[inputStart]
    let inputImag0 = inputSpectra[inputStart + 1]
    let inputReal1 = inputSpectra[inputStart + 2]
    let inputImag1 = inputSpectra[inputStart + 3]
    let inputReal2 = inputSpectra[inputStart + 4]
    let inputImag2 = inputSpectra[inputStart + 5]
    let real0: f32 = 0
    let imag0: f32 = 0
    let real1: f32 = 0
    let imag1: f32 = 0
    let real2: f32 = 0
    let imag2: f32 = 0
    let real3: f32 = 0
    let imag3: f32 = 0
    for (let offset = 0; offset < 2 * SEGMENT_COUNT; offset += 2) {
      const inputReal3 = inputSpectra[inputStart + offset + 6]
      const inputImag3 = inputSpectra[inputStart + offset + 7]
      const tapReal = tapSpectra[tapStart + offset]
      const tapImag = tapSpectra[tapStart + offset + 1]
      real0 += tapReal * inputReal0 - tapImag * inputImag0
      imag0 += tapReal * inputImag0 + tapImag * inputReal0
      real1 += tapReal * inputReal1 - tapImag * inputImag1
      imag1 += tapReal * inputImag1 + tapImag * inputReal1
      real2 += tapReal * inputReal2 - tapImag * inputImag2
      imag2 += tapReal * inputImag2 + tapImag * inputReal2
      real3 += tapReal * inputReal3 - tapImag * inputImag3
      imag3 += tapReal * inputImag3 + tapImag * inputReal3
      inputReal0 = inputReal1
      inputImag0 = inputImag1
      inputReal1 = inputReal2
      inputImag1 = inputImag2
      inputReal2 = inputReal3
      inputImag2 = inputImag3
    }
    this.setHopBand(0, band, real0, imag0)
    this.setHopBand(1, band, real1, imag1)
    this.setHopBand(2, band, real2, imag2)
    this.setHopBand(3, band, real3, imag3)
  }

  private setHopBand(age: i32, band: i32, real: f32, imag: f32): void {
    const spectrum = this.hopSpectra[age]
    spectrum[2 * band] = real
    spectrum[2 * band + 1] = imag
  }

  private writeBlock(
    spectrum: StaticArray<f32>,
    startIndex: i32,
    output: SampleHistory
  ): void {
    this.fft.computeSamples(spectrum)
    const samples = this.fft.samples
    for (let offset = 0; offset < BLOCK_SAMPLES; offset++)
      output.setSample(startIndex + offset, samples[BLOCK_SAMPLES + offset])
  }
}
