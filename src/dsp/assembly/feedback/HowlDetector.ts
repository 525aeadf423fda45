import { getControlRate } from '../primitives/ControlClock'
import { clampValue } from '../primitives/math'
import { PathTracker } from './PathTracker'

/** Just above a full-scale sine. A voice that clips only on its peaks stays below it. */
export const CLIPPED_MIC_POWER: f32 = 0.52
/** A sine that overdrives the mic by 5 dB. */
export const SATURATED_MIC_POWER: f32 = 0.75
/** 9 dB above the voice's recent peaks. */
const MIN_SURGE_RATIO: f32 = 8
/** −26 and −37 dBFS. */
const INITIAL_VOICE_POWER: f32 = 0.0025
const MIN_VOICE_POWER: f32 = 0.0002
const VOICE_PEAK_ATTACK_SECONDS: f32 = 0.2
const VOICE_PEAK_RELEASE_SECONDS: f32 = 4
/** The voice's peak is held through pauses, which are 25 dB below it. */
const PAUSE_POWER_RATIO: f32 = 0.003
/** Expected loop power after cancellation. */
const MIN_UNSTABLE_RESIDUAL_POWER: f32 = 0.5
/** A sine that the output limiter holds has a power of 0.4. */
const LIMITED_TONE_POWER: f32 = 0.3
/** 4 s. Ends a howl whose growth went unnoticed. */
const MAX_LIMITED_TONE_HOPS: i32 = 250
/** −26 dBFS. A weaker tone is left to the canceller. */
const MIN_TONE_POWER: f32 = 0.0025
/** A loop with less mean power (−10 dB) is stable even at its peaks. */
const MIN_UNSTABLE_LOOP_POWER: f32 = 0.1
const LOST_PATH_HOLD_SECONDS: f32 = 0.5
const MIN_RUNAWAY_SECONDS: f32 = 0.04
/** Long enough for the canceller to try first. */
const MIN_TONE_SECONDS: f32 = 0.25
/** After a false alarm, the signs must be absent for this long before they count again. */
const HOLD_OFF_SECONDS: f32 = 0.5
const MAX_TIMER_SECONDS: f32 = 0.5

/**
 * Recognises a howl by one of three signs: a saturated mic, a surge while the canceller has lost
 * the path, or a self-excited tone. Loudness or a held pitch alone is not a sign.
 */
export class HowlDetector {
  private readonly controlSeconds: f32
  private remainingLostSeconds: f32 = 0
  private remainingHoldOffSeconds: f32 = 0
  private voicePeakPower: f32 = INITIAL_VOICE_POWER
  private clippedSeconds: f32 = 0
  private surgeSeconds: f32 = 0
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
    this.clippedSeconds = 0
    this.surgeSeconds = 0
    this.toneSeconds = 0
  }

  /** The howl has raised the estimate of the voice's level, which would hide the next one. */
  confirmHowl(): void {
    this.voicePeakPower = MIN_VOICE_POWER
  }

  reportFalseAlarm(): void {
    this.remainingHoldOffSeconds = HOLD_OFF_SECONDS
    this.tracker.dominantTone.reset()
  }

  /**
   * @param voicePower After cancellation and the forward gain.
   * @param gain The attenuation that feedback control applies at present.
   */
  detectHowl(
    micPower: f32,
    voicePower: f32,
    gain: f32,
    hasRecentHowl: bool
  ): bool {
    const outputPower = gain * gain * voicePower
    const tracker = this.tracker

    const hearsLoudspeaker = tracker.hearsLoudspeaker
    this.remainingLostSeconds = tracker.estimator.dynamics.hasLostPath
      ? LOST_PATH_HOLD_SECONDS
      : this.accumulateSeconds(this.remainingLostSeconds, false)

    const hasLostPath = this.remainingLostSeconds > 0
    if (!hasLostPath) this.trackVoicePeak(voicePower)

    const isClipped =
      micPower >
      (hasLostPath || hearsLoudspeaker
        ? CLIPPED_MIC_POWER
        : SATURATED_MIC_POWER)
    if (this.remainingHoldOffSeconds > 0) {
      this.remainingHoldOffSeconds =
        isClipped && !hearsLoudspeaker
          ? HOLD_OFF_SECONDS
          : this.accumulateSeconds(this.remainingHoldOffSeconds, false)
      return false
    }

    const isSurging =
      (hasLostPath || hasRecentHowl) &&
      outputPower > MIN_SURGE_RATIO * this.voicePeakPower
    const mayBeUnstable =
      hearsLoudspeaker &&
      tracker.estimator.residualLoopPower > MIN_UNSTABLE_RESIDUAL_POWER
    this.clippedSeconds = this.accumulateSeconds(this.clippedSeconds, isClipped)
    this.surgeSeconds = this.accumulateSeconds(this.surgeSeconds, isSurging)
    this.toneSeconds = this.accumulateSeconds(
      this.toneSeconds,
      this.detectTone(outputPower)
    )
    return (
      this.clippedSeconds > MIN_RUNAWAY_SECONDS ||
      (mayBeUnstable &&
        this.surgeSeconds > (hasRecentHowl ? 0 : MIN_RUNAWAY_SECONDS)) ||
      this.toneSeconds > MIN_TONE_SECONDS
    )
  }

  private detectTone(outputPower: f32): bool {
    const tracker = this.tracker
    const tone = tracker.dominantTone
    if (
      !tracker.detector.hasFeedback ||
      tracker.estimator.loopPower < MIN_UNSTABLE_LOOP_POWER
    )
      return false
    return tone.isSelfExcited
      ? outputPower > MIN_TONE_POWER
      : outputPower > LIMITED_TONE_POWER && tone.ageHops > MAX_LIMITED_TONE_HOPS
  }

  /** It rises slowly too, because a howl starts before the canceller reports it. */
  private trackVoicePeak(voicePower: f32): void {
    if (voicePower > this.voicePeakPower)
      this.voicePeakPower *= 1 + this.controlSeconds / VOICE_PEAK_ATTACK_SECONDS
    else if (
      voicePower > PAUSE_POWER_RATIO * this.voicePeakPower &&
      this.voicePeakPower > MIN_VOICE_POWER
    )
      this.voicePeakPower *=
        1 - this.controlSeconds / VOICE_PEAK_RELEASE_SECONDS
  }

  /** Counts up while `isPresent`, and otherwise down to 0. */
  private accumulateSeconds(seconds: f32, isPresent: bool): f32 {
    return clampValue(
      seconds + (isPresent ? this.controlSeconds : -this.controlSeconds),
      0,
      MAX_TIMER_SECONDS
    )
  }
}
