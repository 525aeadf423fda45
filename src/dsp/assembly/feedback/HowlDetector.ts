import { getControlRate } from '../primitives/ControlClock'
import { PathTracker } from './PathTracker'

/** Just above a full-scale sine. A voice that clips only on its peaks stays below it. */
export const CLIPPED_MIC_POWER: f32 = 0.52
/** A sine that overdrives the mic by 5 dB. */
export const SATURATED_MIC_POWER: f32 = 0.75
/** 9 dB above the voice's recent peaks. */
const MIN_SURGE_RATIO: f32 = 8
/** −20 and −30 dBFS. */
const INITIAL_VOICE_POWER: f32 = 0.01
const MIN_VOICE_POWER: f32 = 0.001
const VOICE_PEAK_ATTACK_SECONDS: f32 = 0.2
const VOICE_PEAK_RELEASE_SECONDS: f32 = 4
/** The voice's peak is held through pauses, which are 25 dB below it. */
const PAUSE_POWER_RATIO: f32 = 0.003
/** Expected loop power after cancellation. */
const MIN_UNSTABLE_RESIDUAL_POWER: f32 = 0.5
/** A sine that the output limiter holds has a power of 0.4. */
const LIMITED_TONE_POWER: f32 = 0.3
const MIN_PURE_TONE_SHARE: f32 = 0.95
const MIN_GROWN_TONE_SHARE: f32 = 0.8
/** A loop with less mean power (−10 dB) is stable even at its peaks. */
const MIN_UNSTABLE_LOOP_POWER: f32 = 0.1
const LOST_PATH_HOLD_SECONDS: f32 = 0.5
const MIN_RUNAWAY_SECONDS: f32 = 0.04
/** Long enough for the canceller to try first. */
const MIN_TONE_SECONDS: f32 = 0.3
/** After a false alarm, the signs must be absent for this long before they count again. */
const HOLD_OFF_SECONDS: f32 = 1

/**
 * Recognises a howl by one of two signs: a runaway level that the canceller cannot explain, or a
 * single tone in a loop that can oscillate. Loudness or a held pitch alone is not a sign.
 */
export class HowlDetector {
  private readonly controlSeconds: f32
  private remainingLostSeconds: f32 = 0
  private remainingHoldOffSeconds: f32 = 0
  private voicePeakPower: f32 = INITIAL_VOICE_POWER
  private runawaySeconds: f32 = 0
  private toneSeconds: f32 = 0

  constructor(
    sampleRate: f32,
    private readonly tracker: PathTracker
  ) {
    this.controlSeconds = 1 / getControlRate(sampleRate)
  }

  reset(): void {
    this.voicePeakPower = INITIAL_VOICE_POWER
    this.clearTimers()
  }

  clearTimers(): void {
    this.remainingLostSeconds = 0
    this.remainingHoldOffSeconds = 0
    this.runawaySeconds = 0
    this.toneSeconds = 0
  }

  reportFalseAlarm(): void {
    this.remainingHoldOffSeconds = HOLD_OFF_SECONDS
  }

  /** @param outputPower Of the voice after all gains, before the limiter. */
  detectHowl(micPower: f32, outputPower: f32, hasRecentHowl: bool): bool {
    const tracker = this.tracker
    const tonality = tracker.tonality
    const hearsLoudspeaker = tracker.hearsLoudspeaker
    this.remainingLostSeconds = tracker.estimator.dynamics.hasLostPath
      ? LOST_PATH_HOLD_SECONDS
      : this.accumulateSeconds(this.remainingLostSeconds, false)

    const hasLostPath = this.remainingLostSeconds > 0
    const mayBeUnstable =
      (hasLostPath || hasRecentHowl) &&
      hearsLoudspeaker &&
      tracker.estimator.residualLoopPower > MIN_UNSTABLE_RESIDUAL_POWER
    if (!hasLostPath) this.trackVoicePeak(outputPower)

    const isRunaway =
      micPower > (hasLostPath ? CLIPPED_MIC_POWER : SATURATED_MIC_POWER) ||
      (mayBeUnstable && outputPower > MIN_SURGE_RATIO * this.voicePeakPower)
    const isTone =
      hearsLoudspeaker &&
      tracker.estimator.loopPower > MIN_UNSTABLE_LOOP_POWER &&
      (tonality.grownToneShare > MIN_GROWN_TONE_SHARE ||
        (outputPower > LIMITED_TONE_POWER &&
          tonality.peakShare > MIN_PURE_TONE_SHARE))
    if (this.remainingHoldOffSeconds > 0) {
      this.remainingHoldOffSeconds =
        isRunaway && !hearsLoudspeaker
          ? HOLD_OFF_SECONDS
          : this.accumulateSeconds(this.remainingHoldOffSeconds, false)
      return false
    }
    this.runawaySeconds = this.accumulateSeconds(this.runawaySeconds, isRunaway)
    this.toneSeconds = this.accumulateSeconds(this.toneSeconds, isTone)
    return (
      this.runawaySeconds > MIN_RUNAWAY_SECONDS ||
      this.toneSeconds > MIN_TONE_SECONDS
    )
  }

  /** It rises slowly too, because a howl starts before the canceller reports it. */
  private trackVoicePeak(outputPower: f32): void {
    if (outputPower > this.voicePeakPower)
      this.voicePeakPower *= 1 + this.controlSeconds / VOICE_PEAK_ATTACK_SECONDS
    else if (
      outputPower > PAUSE_POWER_RATIO * this.voicePeakPower &&
      this.voicePeakPower > MIN_VOICE_POWER
    )
      this.voicePeakPower *=
        1 - this.controlSeconds / VOICE_PEAK_RELEASE_SECONDS
  }

  /** Counts up while `isPresent`, and otherwise down to 0. */
  private accumulateSeconds(seconds: f32, isPresent: bool): f32 {
    return Mathf.max(
      0,
      seconds + (isPresent ? this.controlSeconds : -this.controlSeconds)
    )
  }
}
