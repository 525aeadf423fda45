import { NOMINAL_SPEECH_RMS } from '../constants'
import { getControlRate } from '../primitives/ControlClock'
import { clampValue } from '../primitives/math'
import { RmsDetector } from '../primitives/RmsDetector'
import { SHORT_TERM_MS, SpeechLevelEstimator } from './SpeechLevelEstimator'

/** −23 dB, under the softest consonants. */
const MIN_PAUSE_THRESHOLD: f32 = 0.07
/** −12 dB, under unstressed vowels. */
const MAX_PAUSE_THRESHOLD: f32 = 0.25
/** −14 dB: vowels and loud consonants. */
const ACTIVITY_THRESHOLD: f32 = 0.2
/** −4.4 dBFS. Only an overloaded input is louder. */
const OVERLOAD_RMS: f32 = 0.6
/** Until an echo or reverb of the overload has fallen to the level of speech. */
const OVERLOAD_HOLD_SECONDS: f32 = 0.7
/** 9 dB per second. */
const MAX_SETTLED_CHANGE_PER_SECOND: f32 = 1
/** Each 10 dB of faster rise leaves a tenth of the weight of earlier input. */
const FORGETTING_EXPONENT: f32 = 2

/**
 * The speech and noise estimates as they apply after the leveller and the phrase buffer. The values
 * change at control-block boundaries.
 */
export class SpeechLevel {
  speechRms: f32 = NOMINAL_SPEECH_RMS
  /** False in pauses, after an overload, and while the estimate is falling toward a quieter talker. */
  isSpeechActive: bool = false
  /** The estimate is still rising quickly toward the speech. */
  isRising: bool = false
  /** Weight that the latest update left to earlier input: below 1 while a louder talker takes over. */
  historyWeight: f32 = 1
  /** Fraction of `speechRms` that separates the softest speech from room noise. */
  relativePauseThreshold: f32 = MIN_PAUSE_THRESHOLD
  private readonly detector: RmsDetector
  private readonly stepSeconds: f32
  private remainingOverloadSeconds: f32 = 0
  /** The leveller's gain during the latest speech, which a replay of that speech also has. */
  private speechGain: f32 = 1

  constructor(sampleRate: f32) {
    this.stepSeconds = 1 / getControlRate(sampleRate)
    this.detector = new RmsDetector(sampleRate, SHORT_TERM_MS)
  }

  analyzeBlock(samples: StaticArray<f32>, frameCount: i32): void {
    this.detector.analyzeBlock(samples, frameCount)
  }

  updateControl(estimator: SpeechLevelEstimator, levellerGain: f32): void {
    this.remainingOverloadSeconds =
      this.detector.rms > OVERLOAD_RMS
        ? OVERLOAD_HOLD_SECONDS
        : Mathf.max(0, this.remainingOverloadSeconds - this.stepSeconds)
    if (estimator.speechWeight > 0) this.speechGain = levellerGain
    const speechRms = this.speechGain * estimator.speechRms
    const change = speechRms / this.speechRms - 1
    const maxSettledChange = MAX_SETTLED_CHANGE_PER_SECOND * this.stepSeconds
    this.speechRms = speechRms
    this.historyWeight =
      1 / (1 + FORGETTING_EXPONENT * Mathf.max(0, change - maxSettledChange))
    this.relativePauseThreshold = clampValue(
      estimator.noiseCeilingRms / estimator.speechRms,
      MIN_PAUSE_THRESHOLD,
      MAX_PAUSE_THRESHOLD
    )
    this.isRising = change > maxSettledChange
    this.isSpeechActive =
      this.remainingOverloadSeconds == 0 &&
      change > -maxSettledChange &&
      this.detector.rms >
        this.speechGain *
          Mathf.max(
            ACTIVITY_THRESHOLD * estimator.speechRms,
            estimator.noiseCeilingRms
          )
  }
}
