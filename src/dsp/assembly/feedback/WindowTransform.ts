import { addValueProducts, copyValues } from '../primitives/arrays'
import { RealFft } from '../primitives/RealFft'
import { Spectrum } from '../primitives/Spectrum'
import {
  addProduct,
  LANE_COUNT,
  loadVector,
  storeVector,
} from '../primitives/vector'
import { HOP_SAMPLES, PARTITION_CENTER_TAP, WINDOW_SAMPLES } from './dimensions'

/** A Hann window over the last `windowLength` of `length` values, after zeros. */
export function createHannWindow(
  length: i32,
  windowLength: i32 = length
): StaticArray<f32> {
  const window = new StaticArray<f32>(length)
  for (let index = 0; index < windowLength; index++)
    window[length - windowLength + index] = f32(
      0.5 - 0.5 * Math.cos((2 * Math.PI * index) / windowLength)
    )
  return window
}

/** Undoes the loss of a windowed correlation at `lag`, up to one hop. */
export function computeOverlapCompensation(lag: i32): f32 {
  const hopCount = f32(lag) / f32(HOP_SAMPLES)
  return 1 + 0.45 * hopCount * hopCount
}

/** The transforms between samples, taps and the bins of one analysis window. Keeps no state. */
export class WindowTransform {
  private readonly fft: RealFft = new RealFft(WINDOW_SAMPLES)
  private readonly window: StaticArray<f32> = createHannWindow(WINDOW_SAMPLES)
  private readonly partitionWindow: StaticArray<f32> = createHannWindow(
    2 * HOP_SAMPLES
  )
  /** No partition precedes the first, so its window has no rising half. */
  private readonly firstPartitionWindow: StaticArray<f32> = createHannWindow(
    2 * HOP_SAMPLES
  ).fill(1, 0, HOP_SAMPLES)

  computeSpectrum(
    samples: StaticArray<f32>,
    spectrum: Spectrum,
    window: StaticArray<f32> = this.window
  ): void {
    addValueProducts(this.fft.samples.fill(0), samples, window)
    this.fft.computeSpectrum(spectrum)
  }

  /** The windowed samples that `spectrum` stands for. */
  computeSamples(spectrum: Spectrum, samples: StaticArray<f32>): void {
    this.fft.computeSamples(spectrum)
    copyValues(this.fft.samples, 0, samples, 0, WINDOW_SAMPLES)
  }

  /** Adds a change of one partition's frequency response to the `taps` around its centre. */
  addToTaps(
    response: Spectrum,
    partitionIndex: i32,
    taps: StaticArray<f32>
  ): void {
    this.fft.computeSamples(response)
    const changes = this.fft.samples
    const window =
      partitionIndex == 0 ? this.firstPartitionWindow : this.partitionWindow
    const centerTap = partitionIndex * HOP_SAMPLES + PARTITION_CENTER_TAP
    const endOffset = min(HOP_SAMPLES, taps.length - centerTap)
    for (
      let offset = -min(HOP_SAMPLES, centerTap);
      offset < endOffset;
      offset += LANE_COUNT
    ) {
      const tap = centerTap + offset
      const change = loadVector(changes, offset & (WINDOW_SAMPLES - 1))
      storeVector(
        taps,
        tap,
        addProduct(
          loadVector(taps, tap),
          change,
          loadVector(window, HOP_SAMPLES + offset)
        )
      )
    }
  }
}
