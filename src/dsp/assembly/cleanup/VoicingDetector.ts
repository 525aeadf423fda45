import {
  applySmoothstep,
  computeSmoothingCoefficient,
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

const MAX_FREQUENCY_HZ: f32 = 3000
const HIGHPASS_HZ: f32 = 150
const MIN_LAG_MS: f32 = 2.5
const MAX_LAG_MS: f32 = 14.5
const WINDOW_DECAY_LAG_MS: f32 = 15
const WHITENING_FLOOR: f32 = 0.1
const SMOOTHING_MS: f32 = 12
const UNVOICED_CORRELATION: f32 = 0.16
const VOICED_CORRELATION: f32 = 0.28

export class VoicingDetector {
  voicing: f32 = 0
  correlation: f32 = 0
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
        f32x4.sqrt(f32x4.pmax(snr, f32x4.splat(0.01)))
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
    this.correlation = peak / correlations[0]
    this.voicing = applySmoothstep(
      (this.correlation - UNVOICED_CORRELATION) /
        (VOICED_CORRELATION - UNVOICED_CORRELATION)
    )
  }
}
