import {
  computeSmoothingCoefficient,
  convertMsToFrames,
} from '../primitives/math'
import { SlidingMinimum } from '../primitives/SlidingMinimum'

const ATTACK_MS: f32 = 45
const RELEASE_MS: f32 = 4000
const FLOOR_WINDOW_MS: f32 = 3000
/** A crowd's peaks stay within this of its floor. A wider range is that of a near voice. */
const MAX_RANGE_DB: f32 = 16
/** The first level may be a lull in a crowd. */
const INITIAL_MARGIN_DB: f32 = 6
/** Ends the capture of a noise that has started, and leaves a held note some ten seconds. */
const CAPTURE_RISE_DB_PER_SECOND: f32 = 1.5

/**
 * Follows the peak level of the room's noise. A noise floor is too low a reference, because a
 * crowd is usually 10 dB above its own floor.
 */
export class BackgroundTracker {
  peakDb: f32 = 0
  private readonly minimum: SlidingMinimum
  private readonly attackCoefficient: f32
  private readonly releaseCoefficient: f32
  private readonly captureRiseDb: f32

  constructor(updateRate: f32) {
    this.minimum = new SlidingMinimum(
      convertMsToFrames(FLOOR_WINDOW_MS, updateRate)
    )
    this.attackCoefficient = computeSmoothingCoefficient(ATTACK_MS, updateRate)
    this.releaseCoefficient = computeSmoothingCoefficient(
      RELEASE_MS,
      updateRate
    )
    this.captureRiseDb = CAPTURE_RISE_DB_PER_SECOND / updateRate
  }

  reset(levelDb: f32): void {
    this.minimum.reset()
    this.peakDb = levelDb + INITIAL_MARGIN_DB
  }

  /** Call at every step, whatever the level is due to. */
  updateFloor(levelDb: f32): void {
    const floorDb = this.minimum.pushValue(levelDb)
    if (this.peakDb < floorDb) this.peakDb += this.captureRiseDb
    this.peakDb = Mathf.min(this.peakDb, floorDb + MAX_RANGE_DB)
  }

  updatePeak(noiseDb: f32): void {
    const coefficient =
      noiseDb > this.peakDb ? this.attackCoefficient : this.releaseCoefficient
    this.peakDb += coefficient * (noiseDb - this.peakDb)
  }
}
