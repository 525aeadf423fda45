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
/** +6 dB over the floor, above the peaks of steady noise. */
const SOUND_RATIO: f32 = 2
/** −10 dB. Consonants, breaths and a residual echo stay out of the mean. */
const AVERAGING_RATIO: f32 = 0.196
/** Unvoiced sound counts this little, so that a new noise is learned before it passes for a talker. */
const UNVOICED_WEIGHT: f32 = 0.025
const AVERAGING_GROWTH_PER_SECOND: f32 = 0.5
const MAX_AVERAGING_SECONDS: f32 = 3
/** Longer than a gap between words, and shorter than handing over a phone. */
const PAUSE_SECONDS: f32 = 0.6
const MIN_SOFT_PASSAGE_SECONDS: f32 = 0.2
const MAX_SOFT_PASSAGE_SECONDS: f32 = 1.5
const SYLLABLE_RATIO: f32 = 0.45
/** +14 dB, more than a stressed syllable. */
const JUMP_RATIO: f32 = 6.12
const MAX_PEAK_RATIO: f32 = 3
const TALKER_DIFFERENCE_DB: f32 = 6.99
const LOUDER_EVIDENCE_SECONDS: f32 = 0.0232
const QUIETER_EVIDENCE_SECONDS: f32 = 0.219

export class SpeechLevelEstimator {
  speechRms: f32 = NOMINAL_SPEECH_RMS
  /** The RMS of the noise, or a minimum. */
  floorRms: f32 = MIN_FLOOR_RMS
  /** The weight of the current input in the mean, from 0 in pauses to 1. */
  speechWeight: f32 = 0
  private readonly detector: RmsDetector
  private readonly stepSeconds: f32
  private talkerRms: f32 = NOMINAL_SPEECH_RMS
  private talkerSeconds: f32 = 0
  private priorRms: f32 = NOMINAL_SPEECH_RMS
  private priorSeconds: f32 = 0
  private phraseRms: f32 = MIN_FLOOR_RMS
  private phraseSeconds: f32 = 0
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

  updateEstimate(noiseRms: f32, voicing: f32): void {
    const rms = this.detector.rms
    this.floorRms = Mathf.max(noiseRms, MIN_FLOOR_RMS)
    const soundWeight = applySoftThreshold(rms, SOUND_RATIO * this.floorRms)
    if (this.pauseProgress >= 1 || rms > JUMP_RATIO * this.phraseRms)
      this.startPhrase(rms)
    this.speechWeight =
      soundWeight *
      applySoftThreshold(
        rms,
        AVERAGING_RATIO * Mathf.min(this.phraseRms, this.talkerRms)
      )
    this.updatePauseProgress(rms, soundWeight)
    if (this.speechWeight > 0) {
      const seconds =
        this.speechWeight *
        interpolateLinear(UNVOICED_WEIGHT, 1, voicing) *
        this.stepSeconds
      this.phraseSeconds = Mathf.min(
        this.phraseSeconds + seconds,
        MAX_AVERAGING_SECONDS
      )
      this.phraseRms +=
        ((Mathf.min(rms, MAX_PEAK_RATIO * this.phraseRms) - this.phraseRms) *
          seconds) /
        Mathf.min(
          this.phraseSeconds *
            (1 + AVERAGING_GROWTH_PER_SECOND * this.phraseSeconds),
          MAX_AVERAGING_SECONDS
        )
      this.updateTalkerLevel()
    }
    // A knock raises the estimate only while it lasts.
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
