import { clampValue } from '../../primitives/math'
import { GlideDetector } from './GlideDetector'

export const OBSERVATION_SECONDS: f32 = 0.01

// Levels are relative to the talker's.
/** The weight rises from 0 to 1 between these. Residual feedback and reverberation lie below. */
const GATE_CLOSED_DB: f32 = -16
const GATE_OPEN_DB: f32 = -10
/** Flat syllables belong to the voice for this long after a glide, down to this level. */
const HANGOVER_SECONDS: f32 = 0.5
const MIN_HANGOVER_DB: f32 = -9
/** After that, a flat sound must be as loud and as periodic as a held vowel. */
const MIN_HELD_VOWEL_DB: f32 = -4
const MIN_HELD_VOWEL_PERIODICITY: f32 = 0.95
/** A sound that is this much louder replaces a voice, or a source that has never glided. */
const VOICE_REPLACEMENT_DB: f32 = 16
const FLAT_SOURCE_REPLACEMENT_DB: f32 = 9

/** Until a voice is found, a flat sound may be one, but the first glides must outweigh it. */
const FLAT_SOURCE_WEIGHT: f32 = 0.05
const MIN_VOICE_SECONDS: f32 = 0.2
const MIN_LEVEL_AVERAGING_SECONDS: f32 = 0.1
const MAX_LEVEL_AVERAGING_SECONDS: f32 = 1
/** The level follows the vowels, not the quiet ends of syllables. */
const LEVEL_RISE_FACTOR: f32 = 2
const MAX_LEVEL_FALL_DB: f32 = 15

/** Weights each pitch observation by how likely it is to come from the person who holds the mic. */
export class TalkerGate {
  /** The latest observation is so loud that the earlier ones were background. */
  isNewSource: bool = false
  private readonly glideDetector: GlideDetector = new GlideDetector()
  private talkerLevelDb: f32 = -Infinity
  private voiceSeconds: f32 = 0
  private sourceSeconds: f32 = 0
  private secondsSinceGlide: f32 = Infinity

  /** False while the source may be music or hum. */
  get isVoice(): bool {
    return this.voiceSeconds > MIN_VOICE_SECONDS
  }

  /** Returns a weight in [0, 1]. Call every `OBSERVATION_SECONDS`. */
  weightObservation(pitch: f32, periodicity: f32, levelDb: f32): f32 {
    const glideDetector = this.glideDetector
    glideDetector.pushObservation(pitch, periodicity)
    this.secondsSinceGlide = glideDetector.hasGlided
      ? 0
      : this.secondsSinceGlide + OBSERVATION_SECONDS
    this.isNewSource =
      glideDetector.isContinuous &&
      levelDb - this.talkerLevelDb >
        (this.isVoice ? VOICE_REPLACEMENT_DB : FLAT_SOURCE_REPLACEMENT_DB)
    if (!glideDetector.isContinuous) return 0
    if (this.isNewSource) {
      this.talkerLevelDb = levelDb
      this.voiceSeconds = 0
      this.sourceSeconds = 0
    }

    const relativeDb = levelDb - this.talkerLevelDb
    const isVoiceLike = this.detectVoice(periodicity, relativeDb)
    if (isVoiceLike) this.voiceSeconds += OBSERVATION_SECONDS
    else if (this.isVoice) return 0
    this.followLevel(relativeDb)
    return (
      (isVoiceLike ? 1 : FLAT_SOURCE_WEIGHT) *
      clampValue(
        (relativeDb - GATE_CLOSED_DB) / (GATE_OPEN_DB - GATE_CLOSED_DB),
        0,
        1
      )
    )
  }

  private detectVoice(periodicity: f32, relativeDb: f32): bool {
    if (this.glideDetector.hasGlided) return true
    if (this.secondsSinceGlide < HANGOVER_SECONDS)
      return relativeDb > MIN_HANGOVER_DB
    return (
      this.isVoice &&
      relativeDb > MIN_HELD_VOWEL_DB &&
      periodicity > MIN_HELD_VOWEL_PERIODICITY
    )
  }

  private followLevel(relativeDb: f32): void {
    this.sourceSeconds += OBSERVATION_SECONDS
    const errorDb =
      relativeDb > 0
        ? LEVEL_RISE_FACTOR * relativeDb
        : Mathf.max(relativeDb, -MAX_LEVEL_FALL_DB)
    this.talkerLevelDb +=
      (errorDb * OBSERVATION_SECONDS) /
      clampValue(
        this.sourceSeconds,
        MIN_LEVEL_AVERAGING_SECONDS,
        MAX_LEVEL_AVERAGING_SECONDS
      )
  }
}
