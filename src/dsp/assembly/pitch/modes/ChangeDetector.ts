import { clampValue } from '../../primitives/math'
import { PitchHistogram } from './PitchHistogram'

/** Intonation keeps the pitch this far from its median for whole phrases. */
const DRIFT_SEMITONES: f32 = 1.5
/** Limits the effect of creak and of the tracker's octave errors. */
const MAX_DEVIATION_SEMITONES: f32 = 8
/** A change of 8 semitones or more reaches it in 0.5 s of voiced sound, and one of 4 in 1.2 s. */
const THRESHOLD_SEMITONE_SECONDS: f32 = 3

/** One-sided cumulative-sum test (CUSUM) for a lasting change of the median pitch. */
export class ChangeDetector {
  /** The pitches since the most likely start of the change. */
  readonly histogram: PitchHistogram = new PitchHistogram()
  private sum: f32 = 0

  /** @param direction 1 detects a rise, and −1 a fall. */
  constructor(private readonly direction: f32) {}

  reset(): void {
    this.sum = 0
    this.histogram.reset()
  }

  detectChange(pitch: f32, medianPitch: f32, weightSeconds: f32): bool {
    const deviation = clampValue(
      this.direction * (pitch - medianPitch),
      -MAX_DEVIATION_SEMITONES,
      MAX_DEVIATION_SEMITONES
    )
    this.sum += weightSeconds * (deviation - DRIFT_SEMITONES)
    if (this.sum > 0) this.histogram.addPitch(pitch, weightSeconds)
    else this.reset()
    return this.sum > THRESHOLD_SEMITONE_SECONDS
  }
}
