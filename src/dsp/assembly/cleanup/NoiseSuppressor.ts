import {
  computeSmoothingCoefficient,
  convertDbToGain,
} from '../primitives/math'
import { LANE_COUNT, loadVector, storeVector } from '../primitives/vector'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { interpolateVectors } from './binMath'

const MAX_ATTENUATION_DB: f32 = 15
const ATTACK_MS: f32 = 6
const RELEASE_MS: f32 = 15
const OVERSUBTRACTION: f32 = 1
const NOISE_WEIGHT: f32 = 0.7
const NEIGHBOUR_WEIGHT: f32 = 0.3
const FADE_IN_MS: f32 = 25
const GAIN_NEIGHBOUR_WEIGHT: f32 = 0.3
const DD: f32 = 0.3

export class NoiseSuppressor {
  private readonly snrs: StaticArray<f32>
  private readonly binGains: StaticArray<f32>
  private readonly attackCoefficient: f32
  private readonly releaseCoefficient: f32
  private readonly fadeStep: f32
  private strength: f32 = 0

  constructor(grid: SpectralGrid) {
    this.snrs = new StaticArray<f32>(grid.createBinArray().length + 2)
    this.binGains = new StaticArray<f32>(grid.createBinArray().length + 2)
    this.attackCoefficient = computeSmoothingCoefficient(
      ATTACK_MS,
      grid.hopsPerSecond
    )
    this.releaseCoefficient = computeSmoothingCoefficient(
      RELEASE_MS,
      grid.hopsPerSecond
    )
    this.fadeStep = 1000 / (FADE_IN_MS * grid.hopsPerSecond)
  }

  multiplyGains(
    powers: StaticArray<f32>,
    noisePowers: StaticArray<f32>,
    maxStrength: f32,
    gains: StaticArray<f32>
  ): void {
    this.strength = Mathf.min(maxStrength, this.strength + this.fadeStep)
    if (this.strength == 0) return
    const snrs = this.snrs
    const binGains = this.binGains
    const minGain = f32x4.splat(
      convertDbToGain(-MAX_ATTENUATION_DB * this.strength * this.strength)
    )
    for (let bin = 0; bin < gains.length; bin += LANE_COUNT) {
      const snr = f32x4.pmax(
        f32x4.splat(0.01),
        f32x4.div(loadVector(powers, bin), loadVector(noisePowers, bin))
      )
      const previous = f32x4.mul(
        loadVector(snrs, bin + 1),
        interpolateVectors(
          f32x4.splat(1),
          loadVector(binGains, bin + 1),
          f32x4.splat(DD)
        )
      )
      storeVector(
        snrs,
        bin + 1,
        interpolateVectors(
          previous,
          snr,
          v128.bitselect(
            f32x4.splat(this.attackCoefficient),
            f32x4.splat(this.releaseCoefficient),
            f32x4.gt(snr, previous)
          )
        )
      )
    }
    for (let bin = 0; bin < gains.length; bin += LANE_COUNT) {
      const snr = interpolateVectors(
        loadVector(snrs, bin + 1),
        f32x4.mul(
          f32x4.splat(0.5),
          f32x4.add(loadVector(snrs, bin), loadVector(snrs, bin + 2))
        ),
        f32x4.splat(NEIGHBOUR_WEIGHT)
      )
      const voice = f32x4.pmax(
        f32x4.splat(0),
        f32x4.sub(snr, f32x4.splat(OVERSUBTRACTION))
      )
      storeVector(
        binGains,
        bin + 1,
        f32x4.div(voice, f32x4.add(voice, f32x4.splat(NOISE_WEIGHT)))
      )
    }
    for (let bin = 0; bin < gains.length; bin += LANE_COUNT) {
      const gain = interpolateVectors(
        loadVector(binGains, bin + 1),
        f32x4.mul(
          f32x4.splat(0.5),
          f32x4.add(loadVector(binGains, bin), loadVector(binGains, bin + 2))
        ),
        f32x4.splat(GAIN_NEIGHBOUR_WEIGHT)
      )
      storeVector(
        gains,
        bin,
        f32x4.mul(
          loadVector(gains, bin),
          interpolateVectors(minGain, f32x4.splat(1), gain)
        )
      )
    }
  }
}
