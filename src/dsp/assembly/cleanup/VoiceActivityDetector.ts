import { clampValue, convertDbToGain } from '../primitives/math'
import { RmsDetector } from '../primitives/RmsDetector'
import {
  addProduct,
  LANE_COUNT,
  loadVector,
  sumLanes,
} from '../primitives/vector'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { applySoftThreshold } from './applySoftThreshold'
import { createHighpassWeights } from './binMath'

/** From a low pitch to the sibilants. */
const HIGHPASS_HZ: f32 = 100
const MAX_FREQUENCY_HZ: f32 = 8000
/** Auditory bandwidths (Glasberg and Moore), and their number in that range. */
const MIN_ERB_HZ: f32 = 24.7
const ERB_PER_HZ: f32 = 0.108
const ERB_COUNT: f32 = 30
/** +6 dB. A bin of steady noise exceeds this multiple of its RMS 2% of the time. */
const BIN_MARGIN: f32 = 2

/** Tuned: above the peaks of the excess in steady noise. */
const MIN_EXCESS_THRESHOLD: f32 = 0.02
/** Tuned: above the peaks of the excess in a crowd. */
const MAX_EXCESS_THRESHOLD: f32 = 1.4
/** Tuned: the median excess of steady noise. The threshold follows the square of the median. */
const STEADY_EXCESS: f32 = 0.001
/** The threshold rises only if the background is irregular for longer than it is steady. */
const THRESHOLD_RISE_DB_PER_SECOND: f32 = 15
const THRESHOLD_FALL_DB_PER_SECOND: f32 = 18

/** Tuned: −7 dB. This much power above the noise, relative to speech, is the talker in any background. */
const SPEECH_POWER_RATIO: f32 = 0.2
/** Voicing alone is enough in steady noise, and not in a crowd. */
const VOICING_EXCESS: f32 = 0.1
/** The low cut's look-ahead. */
const ONSET_DETECTOR_MS: f32 = 2
/** +10 dB: above the peaks of low-frequency noise in that time. It grows with the threshold. */
const MIN_ONSET_RATIO: f32 = 3
const ONSET_RATIO_PER_EXCESS: f32 = 4

/**
 * Finds the talker from the excess: the magnitude above the noise, relative to the noise and
 * averaged over auditory bands. Its threshold is low in steady noise, so that a whisper passes, and
 * higher in a crowd. A jump of the waveform also counts, and comes 10 ms before the spectrum's.
 */
export class VoiceActivityDetector {
  private readonly onsetDetector: RmsDetector
  private readonly powerWeights: StaticArray<f32>
  private readonly erbWeights: StaticArray<f32>
  private readonly binCount: i32
  private readonly hopSeconds: f32
  private excessThreshold: f32 = MAX_EXCESS_THRESHOLD
  private spectralActivity: f32 = 1

  constructor(grid: SpectralGrid) {
    const erbWeights = createHighpassWeights(grid, HIGHPASS_HZ)
    for (let bin = 0; bin < erbWeights.length; bin++) {
      const erbHz = MIN_ERB_HZ + ERB_PER_HZ * f32(bin) * grid.binHz
      erbWeights[bin] *= grid.binHz / (ERB_COUNT * erbHz)
    }
    this.onsetDetector = new RmsDetector(grid.sampleRate, ONSET_DETECTOR_MS)
    this.powerWeights = createHighpassWeights(grid, HIGHPASS_HZ)
    this.erbWeights = erbWeights
    this.binCount = min(i32(MAX_FREQUENCY_HZ / grid.binHz), grid.fftSize / 2)
    this.hopSeconds = 1 / grid.hopsPerSecond
  }

  analyzeBlock(samples: StaticArray<f32>, frameCount: i32): void {
    this.onsetDetector.analyzeBlock(samples, frameCount)
  }

  analyzeSpectrum(
    powers: StaticArray<f32>,
    noisePowers: StaticArray<f32>,
    speechRms: f32,
    voicing: f32
  ): void {
    const zero = f32x4.splat(0)
    let excessSum = zero
    let powerSum = zero
    for (let bin = 0; bin < this.binCount; bin += LANE_COUNT) {
      const power = loadVector(powers, bin)
      const noisePower = loadVector(noisePowers, bin)
      const excess = f32x4.sub(
        f32x4.sqrt(f32x4.div(power, noisePower)),
        f32x4.splat(BIN_MARGIN)
      )
      const excessPower = addProduct(
        power,
        noisePower,
        f32x4.splat(-BIN_MARGIN * BIN_MARGIN)
      )
      excessSum = addProduct(
        excessSum,
        loadVector(this.erbWeights, bin),
        f32x4.pmax(zero, excess)
      )
      powerSum = addProduct(
        powerSum,
        loadVector(this.powerWeights, bin),
        f32x4.pmax(zero, excessPower)
      )
    }
    const excess = sumLanes(excessSum)
    const speechScore =
      sumLanes(powerSum) / (SPEECH_POWER_RATIO * speechRms * speechRms)
    const excessScore =
      (excess + VOICING_EXCESS * voicing) / this.excessThreshold
    // Before the first word the speech level may be that of the noise, so it cannot decide alone.
    this.spectralActivity = applySoftThreshold(
      excessScore + Mathf.min(speechScore, excess / MIN_EXCESS_THRESHOLD),
      1
    )
    if (excess < MAX_EXCESS_THRESHOLD)
      this.adaptThreshold(excess, Mathf.max(0, 1 - speechScore) * (1 - voicing))
  }

  /** From 0 in a pause to 1 while the talker sounds. */
  getActivity(noiseRms: f32): f32 {
    const onsetRatio =
      MIN_ONSET_RATIO + ONSET_RATIO_PER_EXCESS * this.excessThreshold
    return Mathf.max(
      this.spectralActivity,
      applySoftThreshold(this.onsetDetector.rms, onsetRatio * noiseRms)
    )
  }

  /** Tracks a quantile, which soft speech in a steady background does not move. */
  private adaptThreshold(excess: f32, backgroundWeight: f32): void {
    const medianExcess =
      STEADY_EXCESS * Mathf.sqrt(this.excessThreshold / MIN_EXCESS_THRESHOLD)
    const dbPerSecond =
      excess > medianExcess
        ? backgroundWeight * THRESHOLD_RISE_DB_PER_SECOND
        : -THRESHOLD_FALL_DB_PER_SECOND
    this.excessThreshold = clampValue(
      this.excessThreshold * convertDbToGain(dbPerSecond * this.hopSeconds),
      MIN_EXCESS_THRESHOLD,
      MAX_EXCESS_THRESHOLD
    )
  }
}
