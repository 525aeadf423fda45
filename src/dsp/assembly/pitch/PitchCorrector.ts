import { computeSmoothingCoefficient } from '../primitives/math'
import { convertHzToPitch, convertSemitonesToRatio } from './semitones'

/** A voice leaves its note this far past the midpoint to the next one, so it cannot oscillate. */
const HYSTERESIS_SEMITONES: f32 = 0.2
const MAX_HELD_SEMITONES: f32 = 3
/** The measured period is this much older than the corrected one, so a glide is extrapolated. */
const MEASUREMENT_LAG_PERIODS: f32 = 0.6
/** Per period. A larger change is a leap or a tracking error. */
const MAX_GLIDE_SEMITONES: f32 = 0.5

/** Finds, once per period, the pitch ratio that pulls a voice to the nearest equal-tempered semitone. */
export class PitchCorrector {
  /** Fraction of the error that is corrected. */
  depth: f32 = 1
  retuneMs: f32 = 1
  /** In a glide, each note is held this long, within `MAX_HELD_SEMITONES`: shorter steps blur. */
  minNoteMs: f32 = 0
  private targetNote: f32 = 0
  private previousNote: f32 = Infinity
  private noteDurationMs: f32 = 0
  private correctionSemitones: f32 = 0

  constructor(private readonly sampleRate: f32) {}

  reset(): void {
    this.previousNote = Infinity
    this.correctionSemitones = 0
  }

  computeRatio(periodFrames: f32): f32 {
    const frequencyHz = this.sampleRate / periodFrames
    const measuredNote = convertHzToPitch(frequencyHz)
    const stepSemitones = measuredNote - this.previousNote
    const isLeap = abs(stepSemitones) > MAX_GLIDE_SEMITONES
    const note = isLeap
      ? measuredNote
      : measuredNote + MEASUREMENT_LAG_PERIODS * stepSemitones
    this.previousNote = measuredNote

    this.noteDurationMs += 1000 / frequencyHz
    const maxErrorSemitones =
      this.noteDurationMs < this.minNoteMs
        ? MAX_HELD_SEMITONES
        : 0.5 + HYSTERESIS_SEMITONES
    if (isLeap || abs(note - this.targetNote) > maxErrorSemitones) {
      this.targetNote = nearest<f32>(note)
      this.noteDurationMs = 0
    }
    this.correctionSemitones +=
      computeSmoothingCoefficient(this.retuneMs, frequencyHz) *
      (this.depth * (this.targetNote - note) - this.correctionSemitones)
    return convertSemitonesToRatio(this.correctionSemitones)
  }
}
