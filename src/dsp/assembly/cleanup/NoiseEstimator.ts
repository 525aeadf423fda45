import {
  computeSmoothingCoefficient,
  interpolateLinear,
} from '../primitives/math'
import {
  computeDotProduct,
  LANE_COUNT,
  loadVector,
  storeVector,
  addProduct,
} from '../primitives/vector'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { createHighpassWeights, interpolateVectors } from './binMath'

const MIN_POWER: f32 = 1e-15
const SMOOTHING_MS: f32 = 30
const TRACKING_MS: f32 = 250
const VOICED_TRACKING_MS: f32 = 2000
const PRESENCE_RATIO: f32 = 3
const SUBWINDOW_COUNT: i32 = 5
const SUBWINDOW_SECONDS: f32 = 0.3
const VOICED_SUBWINDOW_SECONDS: f32 = 6
const VOICING_RELEASE_MS: f32 = 60
const MIN_RATIO: f32 = 2.2
const MAX_RATIO: f32 = 30
const RUMBLE_CUTOFF_HZ: f32 = 90

export class NoiseEstimator {
  readonly powers: StaticArray<f32>
  rms: f32 = 0
  private readonly smoothedPowers: StaticArray<f32>
  private readonly subwindowMinima: StaticArray<f32>[] = []
  private readonly earlierMinima: StaticArray<f32>
  private readonly rmsWeights: StaticArray<f32>
  private readonly hopSeconds: f32
  private readonly smoothingCoefficient: f32
  private subwindowIndex: i32 = 0
  private subwindowProgress: f32 = 0
  private heldVoicing: f32 = 0

  constructor(grid: SpectralGrid) {
    this.powers = grid.createBinArray().fill(MIN_POWER)
    this.smoothedPowers = grid.createBinArray().fill(MIN_POWER)
    this.earlierMinima = grid.createBinArray().fill(MIN_POWER)
    this.rmsWeights = createHighpassWeights(grid, RUMBLE_CUTOFF_HZ)
    this.hopSeconds = 1 / grid.hopsPerSecond
    this.smoothingCoefficient = computeSmoothingCoefficient(
      SMOOTHING_MS,
      grid.hopsPerSecond
    )
    for (let index = 0; index < SUBWINDOW_COUNT; index++)
      this.subwindowMinima.push(grid.createBinArray().fill(MIN_POWER))
  }

  updateEstimate(inputPowers: StaticArray<f32>, voicing: f32): void {
    this.heldVoicing = Mathf.max(
      voicing,
      this.heldVoicing - (1000 * this.hopSeconds) / VOICING_RELEASE_MS
    )
    const powers = this.powers
    const smoothedPowers = this.smoothedPowers
    const earlierMinima = this.earlierMinima
    const latestMinima = this.subwindowMinima[this.subwindowIndex]
    const smoothingCoefficient = f32x4.splat(this.smoothingCoefficient)
    const trackingCoefficient = f32x4.splat(
      1000 *
        this.hopSeconds *
        interpolateLinear(
          1 / TRACKING_MS,
          1 / VOICED_TRACKING_MS,
          this.heldVoicing
        )
    )
    for (let bin = 0; bin < powers.length; bin += LANE_COUNT) {
      const input = f32x4.add(
        loadVector(inputPowers, bin),
        f32x4.splat(MIN_POWER)
      )
      const smoothed = interpolateVectors(
        loadVector(smoothedPowers, bin),
        input,
        smoothingCoefficient
      )
      const latestMinimum = f32x4.pmin(loadVector(latestMinima, bin), smoothed)
      const minimum = f32x4.pmin(loadVector(earlierMinima, bin), latestMinimum)
      const noise = loadVector(powers, bin)
      const ratio = f32x4.pmax(
        f32x4.splat(0.01),
        f32x4.pmin(
          f32x4.splat(1000),
          f32x4.div(
            f32x4.pmax(smoothed, f32x4.mul(input, f32x4.splat(INSTANT_WEIGHT))),
            f32x4.mul(noise, f32x4.splat(PRESENCE_RATIO))
          )
        )
      )
      const square = f32x4.mul(ratio, ratio)
      const tracked = interpolateVectors(
        noise,
        f32x4.pmin(input, f32x4.mul(noise, f32x4.splat(100))),
        f32x4.div(
          trackingCoefficient,
          addProduct(f32x4.splat(1), square, square)
        )
      )
      storeVector(smoothedPowers, bin, smoothed)
      storeVector(latestMinima, bin, latestMinimum)
      storeVector(
        powers,
        bin,
        f32x4.pmin(
          f32x4.pmax(tracked, f32x4.mul(minimum, f32x4.splat(MIN_RATIO))),
          f32x4.mul(minimum, f32x4.splat(MAX_RATIO))
        )
      )
    }
    this.rms = Mathf.sqrt(
      computeDotProduct(powers, 0, this.rmsWeights, 0, powers.length)
    )
    this.subwindowProgress +=
      this.hopSeconds *
      interpolateLinear(
        1 / SUBWINDOW_SECONDS,
        1 / VOICED_SUBWINDOW_SECONDS,
        this.heldVoicing
      )
    if (this.subwindowProgress >= 1) this.startSubwindow()
  }

  private startSubwindow(): void {
    this.subwindowProgress = 0
    this.subwindowIndex = (this.subwindowIndex + 1) % SUBWINDOW_COUNT
    this.subwindowMinima[this.subwindowIndex].fill(f32.MAX_VALUE)
    const earlierMinima = this.earlierMinima.fill(f32.MAX_VALUE)
    for (let index = 0; index < SUBWINDOW_COUNT; index++) {
      const minima = this.subwindowMinima[index]
      for (let bin = 0; bin < minima.length; bin += LANE_COUNT)
        storeVector(
          earlierMinima,
          bin,
          f32x4.pmin(loadVector(earlierMinima, bin), loadVector(minima, bin))
        )
    }
  }
}
const INSTANT_WEIGHT: f32 = 0.3
