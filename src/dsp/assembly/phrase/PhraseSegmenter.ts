import { MAX_PHRASE_MS } from '../../src/abi'
import {
  clampValue,
  convertMsToFrames,
  interpolateLinear,
  roundUpToPowerOfTwo,
} from '../primitives/math'
import { SlidingMinimum } from '../primitives/SlidingMinimum'
import { BackgroundTracker } from './BackgroundTracker'

export const SILENCE_DB: f32 = -100

/** The bottom of the level meter. */
const MIN_VOICE_DB: f32 = -60
const BACKGROUND_MARGIN_DB: f32 = 3
/** Breaths and rustle this far under a phrase's peak do not prolong it. */
const VOICE_RANGE_DB: f32 = 30
/** A level counts only once it has lasted this long, which a tap or a clink does not. */
const MIN_SOUND_MS: f32 = 64
/** Required in addition to `MIN_SOUND_MS`. The shortest words last about 150 ms. */
const MIN_VOICE_MS: f32 = 80

/** The pause that ends a phrase. Noise hides soft syllables, so it is longer in noise. */
const MIN_PAUSE_MS: f32 = 700
const MAX_PAUSE_MS: f32 = 1400
/** A phrase whose peak is this far above the threshold has `MIN_PAUSE_MS`. */
const CLEAR_RANGE_DB: f32 = 20
/** The end of the pause is cut, and its start is kept for a soft last syllable. */
const TRIMMED_PAUSE_MS: f32 = 500
/** A sound that lasts through the pause is no phrase, but a fan or a loudspeaker that was switched on. */
const MIN_DROP_DB: f32 = 6
const MAX_LOUD_PAUSE_FRACTION: f32 = 0.25

/** The first consonant is searched for this long before the voice, down to this far under the peak. */
const MAX_ONSET_MS: f32 = 400
const ONSET_RANGE_DB: f32 = 42
/** Spans the closure of a stop, as in "st". */
const ONSET_GAP_MS: f32 = 96
/** Kept before the onset; more where noise may mask a consonant. A replay must sound within 150 ms. */
const PRE_ROLL_MS: f32 = 48
const MASKED_PRE_ROLL_MS: f32 = 96

/** A stream can start with zeros, and the analysis window takes a while to fill. */
const MAX_LEADING_SILENCE_MS: f32 = 500
const WARM_UP_STEP_COUNT: i32 = 4
/** The background learns from levels of this age, so that a slow onset does not raise it. */
const BACKGROUND_LAG_MS: f32 = 300
/** A voice that is there from the start passes for background until its first gap. */
const INITIAL_LOOKBACK_MS: f32 = 6000

/**
 * Finds phrases in a sequence of levels. Each step scans the history against the current
 * threshold, so what is learnt late about the background also corrects a phrase's start.
 * An age is a number of steps before the latest one.
 */
export class PhraseSegmenter {
  /** The bounds, inclusive, of the phrase for which `findPhrase` returned true. */
  startAge: i32 = 0
  endAge: i32 = 0
  isCapturing: bool = false
  private readonly levelsDb: StaticArray<f32>
  private readonly voiceLevelsDb: StaticArray<f32>
  private readonly sustainedLevel: SlidingMinimum
  private readonly background: BackgroundTracker
  private newestIndex: i32 = 0
  private remainingWarmUpSteps: i32 = 0
  private remainingSilentSteps: i32 = 0
  private remainingLookbackSteps: i32 = 0
  /** Steps since listening last resumed, and those of them that may belong to a phrase. */
  private listenedStepCount: i32 = 0
  private candidateStepCount: i32 = 0

  constructor(private readonly stepRate: f32) {
    const capacity = roundUpToPowerOfTwo(
      convertMsToFrames(
        f32(MAX_PHRASE_MS) + MAX_ONSET_MS + 2 * MASKED_PRE_ROLL_MS,
        stepRate
      )
    )
    this.levelsDb = new StaticArray<f32>(capacity)
    this.voiceLevelsDb = new StaticArray<f32>(capacity)
    this.sustainedLevel = new SlidingMinimum(
      convertMsToFrames(MIN_SOUND_MS, stepRate)
    )
    this.background = new BackgroundTracker(stepRate)
  }

  reset(): void {
    this.remainingWarmUpSteps = WARM_UP_STEP_COUNT
    this.remainingSilentSteps = this.countSteps(MAX_LEADING_SILENCE_MS)
    this.remainingLookbackSteps = this.countSteps(INITIAL_LOOKBACK_MS)
    this.excludeHistory()
  }

  /** No phrase will include the steps so far. */
  excludeHistory(): void {
    this.listenedStepCount = 0
    this.candidateStepCount = 0
    this.isCapturing = false
  }

  /** @param voiceLevelDb The part of `levelDb` that is not an echo of the output. */
  pushLevels(levelDb: f32, voiceLevelDb: f32): void {
    const index = this.getIndex(-1)
    this.newestIndex = index
    this.levelsDb[index] = levelDb
    this.voiceLevelsDb[index] = Mathf.min(
      voiceLevelDb,
      this.sustainedLevel.pushValue(levelDb)
    )
    this.listenedStepCount = min(
      this.listenedStepCount + 1,
      this.levelsDb.length
    )
    this.candidateStepCount =
      min(this.candidateStepCount, this.countSteps(f32(MAX_PHRASE_MS))) + 1
    if (this.remainingWarmUpSteps > 0) {
      this.background.reset(levelDb)
      if (levelDb > SILENCE_DB || --this.remainingSilentSteps <= 0)
        this.remainingWarmUpSteps--
    }
    this.background.updateFloor(levelDb)
  }

  /** Call after `pushLevels`. Returns whether a phrase has ended or reached `maxDurationMs`. */
  findPhrase(maxDurationMs: f32): bool {
    const peakDb = this.findPeakDb()
    const thresholdDb = Mathf.max(
      Mathf.max(MIN_VOICE_DB, peakDb - VOICE_RANGE_DB),
      this.background.peakDb + BACKGROUND_MARGIN_DB
    )
    const clarity = clampValue((peakDb - thresholdDb) / CLEAR_RANGE_DB, 0, 1)
    const pauseSteps = this.countSteps(
      interpolateLinear(MAX_PAUSE_MS, MIN_PAUSE_MS, clarity)
    )
    const voiceStepCount = this.findLatestVoice(thresholdDb, pauseSteps)
    const isInPause = voiceStepCount == 0 || this.endAge >= pauseSteps
    const maxSteps = this.countSteps(maxDurationMs)
    this.isCapturing = voiceStepCount >= this.countSteps(MIN_VOICE_MS)
    if (this.remainingLookbackSteps > 0) this.remainingLookbackSteps--

    if (
      this.isCapturing &&
      (isInPause ? this.hasLevelDropped(peakDb) : this.startAge >= maxSteps)
    ) {
      this.startAge = this.findOnsetAge(peakDb)
      this.endAge = max(
        max(0, this.startAge - maxSteps + 1),
        this.endAge - pauseSteps + this.countSteps(TRIMMED_PAUSE_MS)
      )
      this.remainingLookbackSteps = 0
      return true
    }
    if (isInPause) this.learnBackground(thresholdDb)
    return false
  }

  private countSteps(durationMs: f32): i32 {
    return convertMsToFrames(durationMs, this.stepRate)
  }

  private getIndex(age: i32): i32 {
    return (this.newestIndex - age) & (this.levelsDb.length - 1)
  }

  private findPeakDb(): f32 {
    let peakDb = SILENCE_DB
    for (let age = 0; age < this.candidateStepCount; age++)
      peakDb = Mathf.max(peakDb, this.voiceLevelsDb[this.getIndex(age)])
    return peakDb
  }

  /** Sets the bounds to the latest voice that no pause divides, and returns its step count. */
  private findLatestVoice(thresholdDb: f32, pauseSteps: i32): i32 {
    let voiceStepCount = 0
    for (let age = 0; age < this.candidateStepCount; age++) {
      if (this.voiceLevelsDb[this.getIndex(age)] <= thresholdDb) continue
      if (voiceStepCount == 0) this.endAge = age
      else if (age - this.startAge > pauseSteps) break
      this.startAge = age
      voiceStepCount++
    }
    return voiceStepCount
  }

  private hasLevelDropped(peakDb: f32): bool {
    let loudStepCount = 0
    for (let age = 0; age < this.endAge; age++)
      if (this.levelsDb[this.getIndex(age)] > peakDb - MIN_DROP_DB)
        loudStepCount++
    return f32(loudStepCount) < MAX_LOUD_PAUSE_FRACTION * f32(this.endAge)
  }

  private findOnsetAge(peakDb: f32): i32 {
    const noiseDb = this.background.peakDb + BACKGROUND_MARGIN_DB / 2
    const thresholdDb = Mathf.max(noiseDb, peakDb - ONSET_RANGE_DB)
    const preRollMs =
      noiseDb > peakDb - VOICE_RANGE_DB ? MASKED_PRE_ROLL_MS : PRE_ROLL_MS
    const oldestAge = this.listenedStepCount - 1
    const maxAge = min(oldestAge, this.startAge + this.countSteps(MAX_ONSET_MS))
    const gapSteps = this.countSteps(ONSET_GAP_MS)
    let onsetAge = this.startAge
    for (let age = onsetAge; age <= min(maxAge, onsetAge + gapSteps); age++)
      if (this.levelsDb[this.getIndex(age)] > thresholdDb) onsetAge = age
    return min(oldestAge, onsetAge + this.countSteps(preRollMs))
  }

  private learnBackground(thresholdDb: f32): void {
    const age = this.countSteps(BACKGROUND_LAG_MS)
    if (age < this.listenedStepCount)
      this.background.updatePeak(
        Mathf.min(thresholdDb, this.levelsDb[this.getIndex(age)])
      )
    if (this.remainingLookbackSteps == 0) this.candidateStepCount = 0
  }
}
