import { DelayLine } from '../primitives/DelayLine'
import {
  applySmoothstep,
  clampValue,
  DENORMAL_OFFSET,
} from '../primitives/math'
import { RealFft } from '../primitives/RealFft'
import { Spectrum } from '../primitives/Spectrum'

const ANALYSIS_RATE_HZ: f32 = 14000
const FFT_SIZE: i32 = 512
const BIN_COUNT: i32 = FFT_SIZE / 2
const WINDOW_PERIODS: f32 = 2.2
const MIN_WINDOW_SECONDS: f32 = 0.01
/** Fraction of the window that lies after its peak. Below 0.5, it weights the newest samples. */
const WINDOW_DECAY_FRACTION: f32 = 0.35

/**
 * Power spectrum of the last few periods, from which a band as wide as the harmonic spacing reads
 * the envelope with no trace of the pitch. The input must be low-pass filtered below 7 kHz.
 */
export class SpectralEnvelope {
  private readonly history: DelayLine
  private readonly fft: RealFft = new RealFft(FFT_SIZE)
  private readonly spectrum: Spectrum = new Spectrum(FFT_SIZE)
  /** Element k is the power below bin k. An f32 would lose the weak high bands. */
  private readonly cumulativePowers: StaticArray<f64> = new StaticArray<f64>(
    BIN_COUNT + 1
  )
  private readonly stride: i32

  constructor(private readonly sampleRate: f32) {
    const stride = i32(sampleRate / ANALYSIS_RATE_HZ)
    this.stride = stride
    this.history = new DelayLine(FFT_SIZE * stride)
  }

  reset(): void {
    this.history.reset()
  }

  @inline
  pushSample(sample: f32): void {
    this.history.writeSample(sample)
  }

  updateSpectrum(periodFrames: f32): void {
    const samples = this.fft.samples.fill(0)
    const windowFrames = Mathf.max(
      WINDOW_PERIODS * periodFrames,
      MIN_WINDOW_SECONDS * this.sampleRate
    )
    const length = min(i32(windowFrames) / this.stride, FFT_SIZE)
    for (let index = 0; index < length; index++) {
      const position = f32(index) / f32(length)
      const weight = applySmoothstep(
        position < WINDOW_DECAY_FRACTION
          ? position / WINDOW_DECAY_FRACTION
          : (1 - position) / (1 - WINDOW_DECAY_FRACTION)
      )
      samples[index] = weight * this.history.readSample(index * this.stride)
    }
    this.fft.computeSpectrum(this.spectrum)
    let sum: f64 = 0
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const real: f64 = this.spectrum.real[bin]
      const imaginary: f64 = this.spectrum.imag[bin]
      sum += real * real + imaginary * imaginary
      this.cumulativePowers[bin + 1] = sum
    }
  }

  /** On an arbitrary scale, which is common to all bands of one spectrum. */
  getBandPower(centerHz: f32, widthHz: f32): f32 {
    return f32(
      DENORMAL_OFFSET +
        this.getPowerBelow(centerHz + widthHz / 2) -
        this.getPowerBelow(centerHz - widthHz / 2)
    )
  }

  private getPowerBelow(frequencyHz: f32): f64 {
    const position = clampValue(
      (frequencyHz * f32(FFT_SIZE * this.stride)) / this.sampleRate + 0.5,
      0,
      f32(BIN_COUNT - 1)
    )
    const bin = i32(position)
    const lower = this.cumulativePowers[bin]
    return (
      lower + (this.cumulativePowers[bin + 1] - lower) * (position - f32(bin))
    )
  }
}
