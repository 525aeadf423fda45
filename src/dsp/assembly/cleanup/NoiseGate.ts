import { getControlRate } from '../primitives/ControlClock'
import { clampValue } from '../primitives/math'

/** Takes a loud fan below the noise of the room in which the loudspeaker plays. */
const MAX_ATTENUATION_DB: f32 = 42
/** The low cut's look-ahead, so that the gate is open when an onset arrives. */
const ATTACK_MS: f32 = 2
/** Bridges the gaps between words. */
const MAX_HOLD_MS: f32 = 190
/** A short sound earns a short hold, so that a clink of glasses does not let the crowd in. */
const HOLD_PER_ACTIVE_MS: f32 = 2.5
/** About the decay of a word in a furnished room. */
const RELEASE_MS: f32 = 100

/**
 * A broadband gain for pauses. Unlike spectral gains, which lag by half a window, it opens in time
 * for the start of a note, and so it can close much further.
 */
export class NoiseGate {
  /** From 0 in a pause to 1 while the talker sounds. */
  openness: f32 = 1
  private readonly stepMs: f32
  private remainingHoldMs: f32 = 0

  constructor(sampleRate: f32) {
    this.stepMs = 1000 / getControlRate(sampleRate)
  }

  get gainDb(): f32 {
    return MAX_ATTENUATION_DB * (this.openness - 1)
  }

  /** @param activity In [0, 1]. */
  updateControl(activity: f32): void {
    const stepMs = this.stepMs
    const holdChange = (HOLD_PER_ACTIVE_MS + 1) * activity * activity - 1
    this.remainingHoldMs = clampValue(
      this.remainingHoldMs + holdChange * stepMs,
      0,
      MAX_HOLD_MS
    )
    const maxFall: f32 = this.remainingHoldMs > 0 ? 0 : stepMs / RELEASE_MS
    this.openness = clampValue(
      activity,
      this.openness - maxFall,
      this.openness + stepMs / ATTACK_MS
    )
  }
}
