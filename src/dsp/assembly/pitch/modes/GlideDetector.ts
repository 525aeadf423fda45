import { convertHzToPitch } from '../semitones'

// Outside these, a sound is more likely hum, creak, a whistle or a howl.
const MIN_PITCH = convertHzToPitch(64)
const MAX_PITCH = convertHzToPitch(700)
const MIN_PERIODICITY: f32 = 0.7
/** Per observation. A larger step is a new note or a tracking error. */
const MAX_STEP_SEMITONES: f32 = 1.2
const MIN_GLIDE_STEP_COUNT: i32 = 5
const MIN_GLIDE_SEMITONES: f32 = 0.15
/** Noise and the beats of a chord move the measured pitch in proportion to the aperiodicity. */
const GLIDE_SEMITONES_PER_APERIODICITY: f32 = 8

/**
 * Distinguishes a voice from instruments by its pitch contour: a voice glides within almost every
 * syllable or note, and keyed or fretted notes are flat.
 */
export class GlideDetector {
  /** The latest observation continues a periodic sound. */
  isContinuous: bool = false
  /** That sound has glided since its start. */
  hasGlided: bool = false
  private previousPitch: f32 = Infinity
  // The current run of steps in one direction.
  private stepCount: i32 = 0
  private glideSemitones: f32 = 0
  private aperiodicitySum: f32 = 0

  pushObservation(pitch: f32, periodicity: f32): void {
    const step = pitch - this.previousPitch
    const isPeriodic =
      periodicity > MIN_PERIODICITY && pitch > MIN_PITCH && pitch < MAX_PITCH
    this.previousPitch = isPeriodic ? pitch : Infinity
    this.isContinuous = isPeriodic && abs(step) < MAX_STEP_SEMITONES
    if (!this.isContinuous || step * this.glideSemitones <= 0) {
      this.stepCount = 0
      this.glideSemitones = 0
      this.aperiodicitySum = 0
    }
    this.hasGlided =
      this.isContinuous &&
      (this.hasGlided || this.extendGlide(step, 1 - periodicity))
  }

  /** Returns whether the run is long and wide enough to be a glide. */
  private extendGlide(step: f32, aperiodicity: f32): bool {
    this.glideSemitones += step
    this.aperiodicitySum += aperiodicity
    if (++this.stepCount < MIN_GLIDE_STEP_COUNT) return false
    const meanAperiodicity = this.aperiodicitySum / f32(this.stepCount)
    return (
      abs(this.glideSemitones) >
      MIN_GLIDE_SEMITONES + GLIDE_SEMITONES_PER_APERIODICITY * meanAperiodicity
    )
  }
}
