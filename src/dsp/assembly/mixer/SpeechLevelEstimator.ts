import { NOMINAL_SPEECH_RMS } from '../constants'
import { getControlRate } from '../primitives/ControlClock'
import { clampValue, convertMsToFrames } from '../primitives/math'
import { OnePole } from '../primitives/OnePole'
import { SlidingMinimum } from '../primitives/SlidingMinimum'

const SHORT_TERM_MS: f32 = 20
const MIN_AVERAGING_SECONDS: f32 = 0.01
const MAX_AVERAGING_SECONDS: f32 = 3
/** The averaging time grows exponentially, and reaches its maximum after 0.9 s of speech. */
const AVERAGING_GROWTH_PER_SECOND: f32 = 3.5
const AVERAGING_OFFSET_SECONDS: f32 = 0.14
/** −56 dBFS. Quieter input is never speech. */
const MIN_SPEECH_RMS: f32 = 0.0016
/** −14 dB. Input further below the estimate is a pause, unless it is a quieter talker. */
const MIN_RELATIVE_GATE: f32 = 0.2
/** The gate rises with the noise floor, but only this far: a held note is its own floor. */
const MAX_RELATIVE_GATE: f32 = 0.45
const MIN_PAUSE_THRESHOLD: f32 = 0.07
const MAX_PAUSE_THRESHOLD: f32 = 0.25
/** +14 dB, more than a stressed syllable. Input further above the estimate is a louder talker. */
const MAX_RELATIVE_RMS: f32 = 5
/** 9 dB per second. */
const MAX_TRACKING_RISE_PER_SECOND: f32 = 1
const NOISE_FLOOR_WINDOW_MS: f32 = 1500
/** +8 dB, from the minimum of steady noise to above its maximum. */
const NOISE_MARGIN: f32 = 2.5
/** +12 dB: speech fluctuates by more than this within the window, and room noise does not. */
const MIN_RATIO_TO_NOISE_FLOOR: f32 = 4
const QUIETER_TALKER_TIMEOUT_SECONDS: f32 = 1

/**
 * Estimates the RMS of active speech over about 3 s, frozen in pauses. The averaging time starts
 * short and grows, so the first word is already processed at the right level.
 */
export class SpeechLevelEstimator {
  speechRms: f32 = NOMINAL_SPEECH_RMS
  /** Speech is active, and the estimate is not still catching up with it. */
  isTrackingSpeech: bool = false
  /** Fraction of `speechRms` that separates the softest speech from room noise. */
  relativePauseThreshold: f32 = MIN_PAUSE_THRESHOLD
  private readonly meanSquare: OnePole
  private readonly noiseFloor: SlidingMinimum
  private readonly stepSeconds: f32
  private averagingSeconds: f32 = 0
  private secondsBelowGate: f32 = 0

  constructor(sampleRate: f32) {
    const controlRate = getControlRate(sampleRate)
    this.meanSquare = new OnePole(sampleRate)
    this.noiseFloor = new SlidingMinimum(
      convertMsToFrames(NOISE_FLOOR_WINDOW_MS, controlRate)
    )
    this.stepSeconds = 1 / controlRate
    this.meanSquare.setTimeConstant(SHORT_TERM_MS)
  }

  analyzeBlock(samples: StaticArray<f32>, frameCount: i32): void {
    this.meanSquare.accumulateSquares(samples, frameCount)
  }

  updateControl(): void {
    const rms = Mathf.sqrt(this.meanSquare.value)
    this.isTrackingSpeech = false
    if (!this.detectSpeech(rms)) return
    const previousRms = this.speechRms
    this.updateEstimate(rms)
    this.isTrackingSpeech =
      this.speechRms <
      previousRms * (1 + MAX_TRACKING_RISE_PER_SECOND * this.stepSeconds)
  }

  private updateEstimate(rms: f32): void {
    const excess = rms / (MAX_RELATIVE_RMS * this.speechRms)
    if (excess > 1) {
      this.speechRms *= excess
      this.averagingSeconds /= excess * excess * excess
    }
    const growthRate =
      AVERAGING_GROWTH_PER_SECOND *
      (this.averagingSeconds + AVERAGING_OFFSET_SECONDS)
    this.averagingSeconds = Mathf.min(
      this.averagingSeconds + growthRate * this.stepSeconds,
      MAX_AVERAGING_SECONDS
    )
    this.speechRms +=
      ((rms - this.speechRms) * this.stepSeconds) /
      Mathf.max(this.averagingSeconds, MIN_AVERAGING_SECONDS)
  }

  private detectSpeech(rms: f32): bool {
    const noiseFloorRms = this.noiseFloor.pushValue(rms)
    if (this.averagingSeconds == 0 && rms > MIN_SPEECH_RMS) this.speechRms = rms
    const noiseCeiling = (NOISE_MARGIN * noiseFloorRms) / this.speechRms
    this.relativePauseThreshold = clampValue(
      noiseCeiling,
      MIN_PAUSE_THRESHOLD,
      MAX_PAUSE_THRESHOLD
    )
    const isAboveGate =
      rms >
      this.speechRms *
        clampValue(noiseCeiling, MIN_RELATIVE_GATE, MAX_RELATIVE_GATE)
    this.secondsBelowGate = isAboveGate
      ? 0
      : this.secondsBelowGate + this.stepSeconds
    const isQuieterTalker =
      this.secondsBelowGate > QUIETER_TALKER_TIMEOUT_SECONDS &&
      rms > MIN_RATIO_TO_NOISE_FLOOR * noiseFloorRms
    return rms > MIN_SPEECH_RMS && (isAboveGate || isQuieterTalker)
  }
}
