import { getControlRate } from '../primitives/ControlClock'
import { convertDbToGain } from '../primitives/math'

const MIN_HOWL_SECONDS: f32 = 0.06
const DUCK_DEPTH_DB: f32 = 40
/** Time after the loop delay in which a room's sound decays clearly. */
const DECAY_SECONDS: f32 = 0.25
/** −8 dB. */
const DECAYED_POWER_RATIO: f32 = 0.16
const FALSE_ALARM_HOLD_OFF_SECONDS: f32 = 3
const DUCK_RELEASE_DB_PER_SECOND: f32 = 80
const BACKOFF_STEP_DB: f32 = 9
const BACKOFF_RELEASE_DB_PER_SECOND: f32 = 2
const RECURRENCE_SECONDS: f32 = 5

/**
 * Breaks a howl that the canceller did not prevent.
 */
export class HowlSuppressor {
  gain: f32 = 1
  isHowling: bool = false
  private readonly controlSeconds: f32
  private suspectSeconds: f32 = 0
  private remainingDuckSeconds: f32 = 0
  private remainingHoldOffSeconds: f32 = 0
  private remainingRecurrenceSeconds: f32 = 0
  private triggerMicPower: f32 = 0
  private depthDb: f32 = 0
  private backoffDb: f32 = 0

  constructor(sampleRate: f32) {
    this.controlSeconds = 1 / getControlRate(sampleRate)
  }

  reset(): void {
    this.gain = 1
    this.isHowling = false
    this.suspectSeconds = 0
    this.remainingDuckSeconds = 0
    this.remainingHoldOffSeconds = 0
    this.remainingRecurrenceSeconds = 0
    this.depthDb = 0
    this.backoffDb = 0
  }

  /** Returns whether a duck starts now. */
  updateControl(
    isSuspect: bool,
    hasFeedback: bool,
    micPower: f32,
    delaySeconds: f32
  ): bool {
    const elapsedSeconds = this.controlSeconds
    let isTriggered = false
    if (this.remainingDuckSeconds > 0) {
      this.remainingDuckSeconds -= elapsedSeconds
      this.triggerMicPower = Mathf.max(this.triggerMicPower, micPower)
      if (this.remainingDuckSeconds <= 0) {
        if (micPower < DECAYED_POWER_RATIO * this.triggerMicPower) {
          if (hasFeedback || this.remainingRecurrenceSeconds > 0)
            this.backoffDb = Mathf.min(
              DUCK_DEPTH_DB,
              this.backoffDb + BACKOFF_STEP_DB
            )
          this.remainingRecurrenceSeconds = RECURRENCE_SECONDS
        } else if (!hasFeedback)
          this.remainingHoldOffSeconds = FALSE_ALARM_HOLD_OFF_SECONDS
      }
    } else {
      this.remainingHoldOffSeconds = Mathf.max(
        0,
        this.remainingHoldOffSeconds - elapsedSeconds
      )
      this.remainingRecurrenceSeconds = Mathf.max(
        0,
        this.remainingRecurrenceSeconds - elapsedSeconds
      )
      this.backoffDb = Mathf.max(
        0,
        this.backoffDb - BACKOFF_RELEASE_DB_PER_SECOND * elapsedSeconds
      )
      this.depthDb = Mathf.max(
        this.backoffDb,
        this.depthDb - DUCK_RELEASE_DB_PER_SECOND * elapsedSeconds
      )
      this.suspectSeconds = Mathf.max(
        0,
        this.suspectSeconds +
          (isSuspect && (hasFeedback || this.remainingHoldOffSeconds == 0)
            ? elapsedSeconds
            : -0.25 * elapsedSeconds)
      )
      isTriggered = this.suspectSeconds > MIN_HOWL_SECONDS
      if (isTriggered) {
        this.suspectSeconds = 0
        this.triggerMicPower = micPower
        this.depthDb = DUCK_DEPTH_DB + this.backoffDb
        this.remainingDuckSeconds = delaySeconds + DECAY_SECONDS
      }
    }
    this.isHowling = this.remainingDuckSeconds > 0
    this.gain = convertDbToGain(-this.depthDb)
    return isTriggered
  }
}
