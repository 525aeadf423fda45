import { InterleavedFft } from './InterleavedFft'
import { WINDOW_SAMPLES } from './dimensions'
import { SampleHistory } from './SampleHistory'

export function getWindowWeight(offset: i32): f32 {
  const sine = Mathf.sin((Mathf.PI * (f32(offset) + 0.5)) / f32(WINDOW_SAMPLES))
  return sine * sine
}

/** Normalised autocorrelation of the Hann window: the similarity of two windows of white noise. */
export function computeWindowOverlap(distanceSamples: f32): f32 {
  const fraction = Mathf.abs(distanceSamples) / f32(WINDOW_SAMPLES)
  if (fraction >= 1) return 0
  const angle: f32 = 2 * Mathf.PI * fraction
  return (
    ((1 - fraction) * (2 + Mathf.cos(angle))) / 3 +
    Mathf.sin(angle) / (2 * Mathf.PI)
  )
}

/** Short-time Fourier transform with a Hann window. */
export class WindowedTransform {
  readonly fft: InterleavedFft = new InterleavedFft(WINDOW_SAMPLES)
  private readonly window: StaticArray<f32> = new StaticArray<f32>(
    WINDOW_SAMPLES
  )

  constructor() {
    for (let offset = 0; offset < WINDOW_SAMPLES; offset++)
      this.window[offset] = getWindowWeight(offset)
  }

  /** Transforms the window of `history` that ends before `endIndex`. */
  computeSpectrum(
    history: SampleHistory,
    endIndex: i32,
    spectrum: StaticArray<f32>
  ): void {
    history.applyWindow(
      this.window,
      endIndex - WINDOW_SAMPLES,
      this.fft.samples
    )
    this.fft.computeSpectrum(spectrum)
  }
}
