import { getControlRate } from '../primitives/ControlClock'
import { clampValue } from '../primitives/math'
import { OnePole } from '../primitives/OnePole'
import {
  addProduct,
  LANE_COUNT,
  loadVector,
  sumLanes,
} from '../primitives/vector'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { applySoftThreshold } from './applySoftThreshold'
import { createHighpassWeights } from './binMath'

const HIGHPASS_HZ: f32 = 200
const ONSET_DETECTOR_MS: f32 = 2
const ONSET_RATIO: f32 = 3.2
const BIN_THRESHOLD: f32 = 4
const MIN_THRESHOLD: f32 = 0.25
const MAX_THRESHOLD: f32 = 1.5
const FLUCTUATION_MARGIN: f32 = 5
const FLUCTUATION_SECONDS: f32 = 0.7
const ATTACK_MS: f32 = 2
const HOLD_MS: f32 = 200
const HOLD_PER_OPEN_MS: f32 = 2
const MAX_ATTENUATION_DB: f32 = 40
const RELEASE_MS: f32 = 100

export class NoiseGate {
  /** From 0 in a pause to 1 while the voice sounds. */
  openness: f32 = 1
  excess: f32 = 0
  fluctuation: f32 = 0
  private readonly highpassFilter: OnePole
  private readonly meanSquare: OnePole
  private readonly weights: StaticArray<f32>
  private readonly stepMs: f32
  private readonly hopSeconds: f32
  private noisePower: f32 = 1
  private spectralPresence: f32 = 1
  private remainingHoldMs: f32 = 0

  constructor(grid: SpectralGrid) {
    this.highpassFilter = new OnePole(grid.sampleRate)
    this.meanSquare = new OnePole(grid.sampleRate)
    this.weights = createHighpassWeights(grid, HIGHPASS_HZ)
    this.stepMs = 1000 / getControlRate(grid.sampleRate)
    this.hopSeconds = 1 / grid.hopsPerSecond
    this.highpassFilter.setCutoff(HIGHPASS_HZ)
    this.meanSquare.setTimeConstant(ONSET_DETECTOR_MS)
  }

  get gainDb(): f32 {
    return MAX_ATTENUATION_DB * (this.openness - 1)
  }

  analyzeBlock(samples: StaticArray<f32>, frameCount: i32): void {
    for (let index = 0; index < frameCount; index++)
      this.meanSquare.accumulateSquare(
        this.highpassFilter.processHighpass(samples[index])
      )
  }

  analyzeSpectrum(
    powers: StaticArray<f32>,
    noisePowers: StaticArray<f32>
  ): void {
    const weights = this.weights
    const zero = f32x4.splat(0)
    let excessSum = zero
    let noiseSum = zero
    for (let bin = 0; bin < powers.length; bin += LANE_COUNT) {
      const weight = loadVector(weights, bin)
      const noise = loadVector(noisePowers, bin)
      const excess = addProduct(
        loadVector(powers, bin),
        noise,
        f32x4.splat(-BIN_THRESHOLD)
      )
      excessSum = addProduct(excessSum, weight, f32x4.pmax(zero, excess))
      noiseSum = addProduct(noiseSum, weight, noise)
    }
    this.noisePower = sumLanes(noiseSum)
    const excess = sumLanes(excessSum) / this.noisePower
    this.excess = excess
    if (excess < MAX_THRESHOLD)
      this.fluctuation +=
        ((excess + 1e-6 - this.fluctuation) * this.hopSeconds) /
        FLUCTUATION_SECONDS
    const threshold = clampValue(
      FLUCTUATION_MARGIN * this.fluctuation,
      MIN_THRESHOLD,
      MAX_THRESHOLD
    )
    this.spectralPresence = applySoftThreshold(
      Mathf.sqrt(excess / threshold),
      1
    )
  }

  updateControl(): void {
    const presence = Mathf.max(
      this.spectralPresence,
      applySoftThreshold(
        Mathf.sqrt(this.meanSquare.value / this.noisePower),
        ONSET_RATIO
      )
    )
    const stepMs = this.stepMs
    this.remainingHoldMs = clampValue(
      this.remainingHoldMs +
        stepMs * ((HOLD_PER_OPEN_MS + 1) * presence * presence - 1),
      0,
      HOLD_MS
    )
    const maxFall: f32 = this.remainingHoldMs > 0 ? 0 : stepMs / RELEASE_MS
    this.openness = clampValue(
      presence,
      this.openness - maxFall,
      this.openness + stepMs / ATTACK_MS
    )
  }
}
