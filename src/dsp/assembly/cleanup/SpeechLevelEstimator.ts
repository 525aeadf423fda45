import { NOMINAL_SPEECH_RMS } from '../constants'
import { getControlRate } from '../primitives/ControlClock'
import {
  convertGainToDb,
  interpolateExponential,
  interpolateLinear,
} from '../primitives/math'
import { RmsDetector } from '../primitives/RmsDetector'
import { applySoftThreshold } from './applySoftThreshold'

/** Two periods of a low voice. */
export const SHORT_TERM_MS: f32 = 20
/** −62 dBFS. A sound near this level is far from the mic, however quiet the room. */
const MIN_FLOOR_RMS: f32 = 0.0008
/** +6 dB, from the mean of steady noise to above its peaks. */
const NOISE_MARGIN: f32 = 2
/** −10 dB. Consonants, breaths and a residual echo stay out of the mean. */
const ACTIVE_SPEECH_RATIO: f32 = 0.32
/** Small enough that a new noise is learned before it can pass for a quieter talker. */
const UNVOICED_WEIGHT: f32 = 0.025
/** About one phrase. */
const MAX_AVERAGING_SECONDS: f32 = 3
/** Settles the mean within a second, so that it leaves a stressed word to the effects' compressors. */
const AVERAGING_GROWTH_PER_SECOND: f32 = 0.5

/** Until then, the mean can be that of a crowd which the first voice rises out of. */
const SETTLING_SECONDS: f32 = 0.8

/** Longer than a gap between words, and shorter than handing over a phone. */
const PAUSE_SECONDS: f32 = 0.6
/** −7 dB, which nearly every syllable of a phrase reaches. Sound below it is a soft passage. */
const SYLLABLE_RATIO: f32 = 0.45
/** From one syllable to a soft ending, as the support of the estimate grows. */
const MIN_SOFT_PASSAGE_SECONDS: f32 = 0.2
const MAX_SOFT_PASSAGE_SECONDS: f32 = 1.5
/** +14 dB, more than any stress within a phrase. */
const JUMP_RATIO: f32 = 5
/** +9.5 dB, a stressed syllable. */
const MAX_PEAK_RATIO: f32 = 3

/** Tuned: more than the phrases of one talker differ. */
const TALKER_DIFFERENCE_DB: f32 = 7
/** Tuned: a phrase this short needs twice that difference. Many start softly, and few start loudly. */
const LOUDER_EVIDENCE_SECONDS: f32 = 0.025
const QUIETER_EVIDENCE_SECONDS: f32 = 0.2

/**
 * Estimates the RMS of active speech, frozen in pauses. It averages the current phrase, and pools
 * that with the prior estimate over about 3 s, unless they differ as two talkers do. The choice is
 * continuous and is made again at every update, so a phrase that starts softly leaves no error.
 */
export class SpeechLevelEstimator {
  speechRms: f32 = NOMINAL_SPEECH_RMS
  /** The short-term RMS that separates sound from the room's noise. */
  noiseCeilingRms: f32 = 0
  /** The weight of the current input in the mean, from 0 in pauses to 1. */
  speechWeight: f32 = 0
  private readonly detector: RmsDetector
  private readonly stepSeconds: f32
  // Each level has the duration of the voice that supports it.
  private talkerRms: f32 = NOMINAL_SPEECH_RMS
  private talkerSeconds: f32 = 0
  private priorRms: f32 = NOMINAL_SPEECH_RMS
  private priorSeconds: f32 = 0
  private phraseRms: f32 = MIN_FLOOR_RMS
  private phraseSeconds: f32 = 0
  /** At 1, a pause or a soft passage ends the phrase. */
  private pauseProgress: f32 = 0

  constructor(sampleRate: f32) {
    this.detector = new RmsDetector(sampleRate, SHORT_TERM_MS)
    this.stepSeconds = 1 / getControlRate(sampleRate)
  }

  analyzeBlock(samples: StaticArray<f32>, frameCount: i32): void {
    this.detector.analyzeBlock(samples, frameCount)
  }

  /** Replaces `updateEstimate` while the input is not the talker. */
  holdEstimate(): void {
    this.speechWeight = 0
  }

  updateEstimate(noiseRms: f32, voicing: f32, voiceFraction: f32): void {
    const rms = this.detector.rms * Mathf.sqrt(voiceFraction)
    this.noiseCeilingRms = NOISE_MARGIN * Mathf.max(noiseRms, MIN_FLOOR_RMS)
    const soundWeight = applySoftThreshold(rms, this.noiseCeilingRms)
    if (this.pauseProgress >= 1 || rms > JUMP_RATIO * this.phraseRms)
      this.startPhrase(rms)
    this.speechWeight =
      soundWeight *
      applySoftThreshold(
        rms,
        ACTIVE_SPEECH_RATIO * Mathf.min(this.phraseRms, this.talkerRms)
      )
    this.updatePauseProgress(rms, soundWeight)
    const seconds =
      this.speechWeight *
      interpolateLinear(UNVOICED_WEIGHT, 1, voicing) *
      this.stepSeconds
    if (seconds > 0) {
      this.updatePhraseLevel(rms, seconds)
      this.updateTalkerLevel()
    }
    // A knock, or a louder talker's first syllable, counts at once but only while it lasts.
    this.speechRms = Mathf.max(this.talkerRms, rms / MAX_PEAK_RATIO)
  }

  private startPhrase(rms: f32): void {
    this.priorRms = this.talkerRms
    this.priorSeconds = this.talkerSeconds
    this.phraseRms = rms
    this.phraseSeconds = 0
    this.pauseProgress = 0
  }

  /** An estimate with little support, as after a shout or a howl, gives way to softer sound sooner. */
  private updatePauseProgress(rms: f32, soundWeight: f32): void {
    const softPassageSeconds = interpolateLinear(
      MIN_SOFT_PASSAGE_SECONDS,
      MAX_SOFT_PASSAGE_SECONDS,
      this.talkerSeconds / MAX_AVERAGING_SECONDS
    )
    const timeoutSeconds = interpolateLinear(
      PAUSE_SECONDS,
      softPassageSeconds,
      soundWeight
    )
    const syllableWeight =
      soundWeight * applySoftThreshold(rms, SYLLABLE_RATIO * this.phraseRms)
    this.pauseProgress = Mathf.min(
      this.pauseProgress + this.stepSeconds / timeoutSeconds,
      1 - syllableWeight
    )
  }

  private updatePhraseLevel(rms: f32, seconds: f32): void {
    const phraseSeconds = Mathf.min(
      this.phraseSeconds + seconds,
      MAX_AVERAGING_SECONDS
    )
    const averagingSeconds = Mathf.min(
      phraseSeconds * (1 + AVERAGING_GROWTH_PER_SECOND * phraseSeconds),
      MAX_AVERAGING_SECONDS
    )
    const limitedRms = Mathf.min(rms, MAX_PEAK_RATIO * this.phraseRms)
    const previousRms = this.phraseRms
    this.phraseRms = interpolateLinear(
      this.phraseRms,
      limitedRms,
      seconds / averagingSeconds
    )
    // A far weaker start counts only by its energy.
    const retention: f32 =
      rms > limitedRms && this.talkerSeconds < SETTLING_SECONDS
        ? previousRms / this.phraseRms
        : 1
    this.phraseSeconds = phraseSeconds * retention * retention
  }

  private updateTalkerLevel(): void {
    const phraseSeconds = this.phraseSeconds
    const priorSeconds = Mathf.min(
      this.priorSeconds,
      MAX_AVERAGING_SECONDS -
        (phraseSeconds * phraseSeconds) / MAX_AVERAGING_SECONDS
    )
    const differenceDb = convertGainToDb(this.phraseRms / this.priorRms)
    const evidenceSeconds =
      differenceDb > 0 ? LOUDER_EVIDENCE_SECONDS : QUIETER_EVIDENCE_SECONDS
    const changeProbability = applySoftThreshold(
      Mathf.abs(differenceDb),
      TALKER_DIFFERENCE_DB * (1 + evidenceSeconds / phraseSeconds)
    )
    const pooledRms = interpolateLinear(
      this.priorRms,
      this.phraseRms,
      phraseSeconds / (phraseSeconds + priorSeconds)
    )
    this.talkerRms = interpolateExponential(
      pooledRms,
      this.phraseRms,
      changeProbability
    )
    this.talkerSeconds = Mathf.min(
      MAX_AVERAGING_SECONDS,
      phraseSeconds + (1 - changeProbability) * priorSeconds
    )
  }
}
