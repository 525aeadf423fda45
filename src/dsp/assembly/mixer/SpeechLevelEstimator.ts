import { SpeechLevel } from '../cleanup/SpeechLevel'
import { getControlRate } from '../primitives/ControlClock'
import { clampValue } from '../primitives/math'
import { RmsDetector } from '../primitives/RmsDetector'
import { MIN_NOISE_FLOOR_RMS, NoiseFloorEstimator } from './NoiseFloorEstimator'

const SHORT_TERM_MS: f32 = 20
/** +8 dB, from the minimum of steady noise to above its maximum. */
const NOISE_MARGIN: f32 = 2.5
const MIN_SPEECH_RMS: f32 = NOISE_MARGIN * MIN_NOISE_FLOOR_RMS
/** −4.4 dBFS. Only an overloaded input is louder. */
const MAX_SPEECH_RMS: f32 = 0.6
const OVERLOAD_HOLD_SECONDS: f32 = 0.2

// Both thresholds follow the noise floor between these limits, which are relative to the estimate.
const MIN_AVERAGING_GATE: f32 = 0.2
const MAX_AVERAGING_GATE: f32 = 0.45
const MIN_PAUSE_THRESHOLD: f32 = 0.07
const MAX_PAUSE_THRESHOLD: f32 = 0.25

const MIN_AVERAGING_SECONDS: f32 = 0.01
const MAX_AVERAGING_SECONDS: f32 = 3
/** The averaging time grows exponentially, and reaches its maximum after about 1 s of speech. */
const AVERAGING_GROWTH_PER_SECOND: f32 = 4
const AVERAGING_OFFSET_SECONDS: f32 = 0.14
const CONFIDENCE_EXPONENT: f32 = 4
/** 9 dB per second. */
const MAX_SETTLED_CHANGE_PER_SECOND: f32 = 1

/** +14 dB, more than a stressed syllable. */
const LOUDER_TALKER_RATIO: f32 = 5
/** Each 4 dB beyond that ratio divides the averaging time by ten. */
const LOUDER_TALKER_EXPONENT: f32 = 5
/** +13 dB over a sound that has never paused replaces the estimate outright. */
const FIRST_TALKER_RATIO: f32 = 4.5
/** +12 dB above the noise floor. */
const QUIETER_TALKER_MARGIN: f32 = 4
const QUIETER_TALKER_AVERAGING_SECONDS: f32 = 0.09
const STRESSED_SYLLABLE_RATIO: f32 = 1.2
/** Ends the descent on a held note, which has no stressed syllable. */
const MAX_DESCENT_SECONDS: f32 = 0.6
const MIN_QUIETER_TALKER_TIMEOUT_SECONDS: f32 = 0.4
const MAX_QUIETER_TALKER_TIMEOUT_SECONDS: f32 = 1.5

/**
 * Estimates the RMS of active speech over about 3 s, frozen in pauses. The averaging time is short
 * for the first word, and again when a much louder or quieter talker takes the mic.
 */
export class SpeechLevelEstimator extends SpeechLevel {
  private readonly detector: RmsDetector
  private readonly noiseFloor: NoiseFloorEstimator
  private readonly stepSeconds: f32
  private averagingSeconds: f32 = 0
  private remainingOverloadSeconds: f32 = 0
  /** Speech since the latest louder talker. */
  private supportingSeconds: f32 = 0
  /** Sound above the noise since the input last came near the estimate. */
  private contradictingSeconds: f32 = 0
  /** Until the input has fallen well below the estimate once, it may be only a noisy room. */
  private hasPaused: bool = false

  constructor(sampleRate: f32) {
    super()
    const controlRate = getControlRate(sampleRate)
    this.detector = new RmsDetector(sampleRate, SHORT_TERM_MS)
    this.noiseFloor = new NoiseFloorEstimator(controlRate)
    this.stepSeconds = 1 / controlRate
  }

  analyzeBlock(samples: StaticArray<f32>, frameCount: i32): void {
    this.detector.analyzeBlock(samples, frameCount)
  }

  updateControl(): void {
    const rms = this.detector.rms
    this.isSpeechActive = false
    this.historyWeight = 1
    if (this.detectOverload(rms)) return
    if (this.averagingSeconds == 0 && rms > MIN_SPEECH_RMS) this.speechRms = rms

    const previousRms = this.speechRms
    if (this.averagingSeconds > 0 && rms < MAX_AVERAGING_GATE * previousRms)
      this.hasPaused = true
    const noiseFloorRms = this.noiseFloor.updateEstimate(rms, previousRms)
    const noiseCeiling = (NOISE_MARGIN * noiseFloorRms) / previousRms
    const gateRms =
      previousRms *
      clampValue(noiseCeiling, MIN_AVERAGING_GATE, MAX_AVERAGING_GATE)
    this.relativePauseThreshold = clampValue(
      noiseCeiling,
      MIN_PAUSE_THRESHOLD,
      MAX_PAUSE_THRESHOLD
    )

    if (this.detectQuieterTalker(rms, noiseFloorRms)) {
      this.averagingSeconds = QUIETER_TALKER_AVERAGING_SECONDS
    } else if (rms <= Mathf.max(gateRms, MIN_SPEECH_RMS)) {
      return
    }
    this.followLouderTalker(rms)
    this.updateAverage(rms)
    const changePerSecond =
      (this.speechRms / previousRms - 1) / this.stepSeconds
    this.isSpeechActive = changePerSecond > -MAX_SETTLED_CHANGE_PER_SECOND
    this.isRising = changePerSecond > MAX_SETTLED_CHANGE_PER_SECOND
  }

  private detectOverload(rms: f32): bool {
    this.remainingOverloadSeconds =
      rms > MAX_SPEECH_RMS
        ? OVERLOAD_HOLD_SECONDS
        : Mathf.max(0, this.remainingOverloadSeconds - this.stepSeconds)
    return this.remainingOverloadSeconds > 0
  }

  /** An estimate with little support, as after a shout or a knock on the mic, times out sooner. */
  private detectQuieterTalker(rms: f32, noiseFloorRms: f32): bool {
    const timeoutSeconds = clampValue(
      this.supportingSeconds / 2,
      MIN_QUIETER_TALKER_TIMEOUT_SECONDS,
      MAX_QUIETER_TALKER_TIMEOUT_SECONDS
    )
    // After the timeout the estimate keeps falling until the stressed syllables exceed it.
    const confirmingRatio =
      this.contradictingSeconds > timeoutSeconds
        ? STRESSED_SYLLABLE_RATIO
        : MAX_AVERAGING_GATE
    if (rms > confirmingRatio * this.speechRms) this.contradictingSeconds = 0
    if (rms <= QUIETER_TALKER_MARGIN * noiseFloorRms) return false
    this.contradictingSeconds += this.stepSeconds
    if (this.contradictingSeconds > timeoutSeconds + MAX_DESCENT_SECONDS)
      this.contradictingSeconds = 0
    return this.contradictingSeconds > timeoutSeconds
  }

  private followLouderTalker(rms: f32): void {
    const maxRatio = this.hasPaused ? LOUDER_TALKER_RATIO : FIRST_TALKER_RATIO
    const excess = rms / (maxRatio * this.speechRms)
    if (excess <= 1) return
    this.speechRms *= excess
    this.historyWeight = this.hasPaused
      ? Mathf.pow(excess, -LOUDER_TALKER_EXPONENT)
      : 0
    this.averagingSeconds *= this.historyWeight
    this.supportingSeconds = 0
  }

  private updateAverage(rms: f32): void {
    const stepSeconds = this.stepSeconds
    // The averaging time stays short while the estimate is still behind a rising first syllable.
    const confidence = Mathf.pow(
      Mathf.min(1, this.speechRms / rms),
      CONFIDENCE_EXPONENT
    )
    const growthRate =
      confidence *
      AVERAGING_GROWTH_PER_SECOND *
      (this.averagingSeconds + AVERAGING_OFFSET_SECONDS)
    this.averagingSeconds = Mathf.min(
      this.averagingSeconds + growthRate * stepSeconds,
      MAX_AVERAGING_SECONDS
    )
    this.speechRms +=
      ((rms - this.speechRms) * stepSeconds) /
      Mathf.max(this.averagingSeconds, MIN_AVERAGING_SECONDS)
    this.supportingSeconds += stepSeconds
  }
}
