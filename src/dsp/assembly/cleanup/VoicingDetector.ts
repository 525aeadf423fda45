import {
  applySmoothstep,
  computeSmoothingCoefficient,
  DENORMAL_OFFSET,
  roundUpToPowerOfTwo,
} from '../primitives/math'
import { RealFft } from '../primitives/RealFft'
import { Spectrum } from '../primitives/Spectrum'
import {
  computeDotProduct,
  LANE_COUNT,
  loadVector,
  roundUpToLanes,
  storeVector,
} from '../primitives/vector'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { createHighpassWeights, interpolateVectors } from './binMath'

/** The band in which the analyser resolves harmonics. Below it, rumble would look periodic. */
const HIGHPASS_HZ: f32 = 150
const MAX_FREQUENCY_HZ: f32 = 3000
/** Pitches from 70 Hz. One above 400 Hz has a multiple of its period in this range. */
const MIN_LAG_MS: f32 = 2.5
const MAX_LAG_MS: f32 = 14.5
/** The analysis window halves the correlation at this lag. */
const WINDOW_DECAY_LAG_MS: f32 = 15
/** −10 dB. A noise estimate further below the mean power is ignored, since its shape may be stale. */
const WHITENING_FLOOR: f32 = 0.1
/** Three hops: steadies the peaks of noise, and still follows a glide. */
const SMOOTHING_MS: f32 = 12
/** Measured: steady noise stays under 0.13, a crowd is near 0.2, and a sung note exceeds 0.4. */
const UNVOICED_CORRELATION: f32 = 0.19
const VOICED_CORRELATION: f32 = 0.33

/**
 * Measures periodicity as the peak of a generalised autocorrelation (Tolonen and Karjalainen): the
 * inverse transform of magnitudes, here whitened by the noise so that a known hum does not count.
 */
export class VoicingDetector {
  /** From 0 for noise to 1 for a note, a vowel or a whistle. */
  voicing: f32 = 0
  private readonly fft: RealFft
  private readonly magnitudes: Spectrum
  private readonly weights: StaticArray<f32>
  private readonly binCount: i32
  private readonly lagsPerMs: f32
  private readonly smoothingCoefficient: f32

  constructor(grid: SpectralGrid) {
    const binCount = roundUpToLanes(i32(MAX_FREQUENCY_HZ / grid.binHz))
    const fftSize = roundUpToPowerOfTwo(4 * binCount)
    this.fft = new RealFft(fftSize)
    this.magnitudes = new Spectrum(fftSize)
    this.weights = createHighpassWeights(grid, HIGHPASS_HZ)
    this.binCount = binCount
    this.lagsPerMs = (f32(fftSize) * grid.binHz) / 1000
    this.smoothingCoefficient = computeSmoothingCoefficient(
      SMOOTHING_MS,
      grid.hopsPerSecond
    )
  }

  updateVoicing(powers: StaticArray<f32>, noisePowers: StaticArray<f32>): void {
    const magnitudes = this.magnitudes.real
    const coefficient = f32x4.splat(this.smoothingCoefficient)
    const floor = f32x4.splat(
      (WHITENING_FLOOR *
        computeDotProduct(powers, 0, this.weights, 0, this.binCount)) /
        f32(this.binCount)
    )
    for (let bin = 0; bin < this.binCount; bin += LANE_COUNT) {
      const snr = f32x4.div(
        loadVector(powers, bin),
        f32x4.add(loadVector(noisePowers, bin), floor)
      )
      const magnitude = f32x4.mul(
        loadVector(this.weights, bin),
        f32x4.sqrt(f32x4.pmax(snr, f32x4.splat(DENORMAL_OFFSET)))
      )
      storeVector(
        magnitudes,
        bin,
        interpolateVectors(loadVector(magnitudes, bin), magnitude, coefficient)
      )
    }
    this.fft.computeSamples(this.magnitudes)
    const correlations = this.fft.samples
    const lagScale: f32 = 1 / (WINDOW_DECAY_LAG_MS * this.lagsPerMs)
    const maxLag = i32(MAX_LAG_MS * this.lagsPerMs)
    let peak: f32 = 0
    for (let lag = i32(MIN_LAG_MS * this.lagsPerMs); lag <= maxLag; lag++) {
      const relativeLag = f32(lag) * lagScale
      const correlation = correlations[lag] * (1 + relativeLag * relativeLag)
      if (correlation > peak) peak = correlation
    }
    this.voicing = applySmoothstep(
      (peak / correlations[0] - UNVOICED_CORRELATION) /
        (VOICED_CORRELATION - UNVOICED_CORRELATION)
    )
  }
}
