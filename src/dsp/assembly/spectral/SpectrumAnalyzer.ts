import { copyValues } from '../primitives/arrays'
import { RealFft } from '../primitives/RealFft'
import { Spectrum } from '../primitives/Spectrum'
import { LANE_COUNT, loadVector, storeVector } from '../primitives/vector'
import { SpectralGrid } from './SpectralGrid'

/** The window peaks this far from its end (5 ms), so that it shows an onset early. */
const FALLING_FRACTION: f64 = 0.125
/** Mean square of each half of a Hann window. */
const WINDOW_MEAN_SQUARE: f64 = 0.375

/** Power spectrum of the latest samples under an asymmetric window, once per hop. Adds no delay. */
export class SpectrumAnalyzer {
  /** Scaled so that the sum over all bins is the signal's mean square. */
  readonly powers: StaticArray<f32>
  private readonly fft: RealFft
  private readonly spectrum: Spectrum
  private readonly window: StaticArray<f32>
  /** The current hop fills the end. */
  private readonly history: StaticArray<f32>
  private remainingFrames: i32

  constructor(private readonly grid: SpectralGrid) {
    const window = new StaticArray<f32>(grid.windowFrames)
    const scale = Math.sqrt(
      2 / (WINDOW_MEAN_SQUARE * f64(window.length * grid.fftSize))
    )
    for (let index = 0; index < window.length; index++) {
      const position = (f64(index) + 0.5) / f64(window.length)
      const height = Math.min(
        position / (1 - FALLING_FRACTION),
        (1 - position) / FALLING_FRACTION
      )
      window[index] = f32(scale * 0.5 * (1 - Math.cos(Math.PI * height)))
    }
    this.window = window
    this.powers = grid.createBinArray()
    this.fft = new RealFft(grid.fftSize)
    this.spectrum = new Spectrum(grid.fftSize)
    this.history = new StaticArray<f32>(grid.windowFrames)
    this.remainingFrames = grid.hopFrames
  }

  reset(): void {
    this.history.fill(0)
    this.powers.fill(0)
    this.remainingFrames = this.grid.hopFrames
  }

  pushBlock(samples: StaticArray<f32>, frameCount: i32): void {
    copyValues(
      samples,
      0,
      this.history,
      this.history.length - this.remainingFrames,
      frameCount
    )
    this.remainingFrames -= frameCount
  }

  /** Call at every control-block boundary. Returns whether a hop has ended and `powers` is new. */
  updatePowers(): bool {
    if (this.remainingFrames > 0) return false
    const history = this.history
    const window = this.window
    const windowed = this.fft.samples
    const windowFrames = window.length
    for (let index = 0; index < windowFrames; index += LANE_COUNT)
      storeVector(
        windowed,
        index,
        f32x4.mul(loadVector(window, index), loadVector(history, index))
      )
    this.fft.computeSpectrum(this.spectrum)
    this.spectrum.computePowers(this.powers)
    const hopFrames = this.grid.hopFrames
    copyValues(history, hopFrames, history, 0, windowFrames - hopFrames)
    this.remainingFrames = hopFrames
    return true
  }
}
