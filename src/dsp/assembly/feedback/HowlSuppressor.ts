import { getControlRate } from '../primitives/ControlClock'
import { convertDbToGain } from '../primitives/math'

const DUCK_DEPTH_DB: f32 = 50
/** Time after the loop delay in which a room's sound decays clearly. */
const DECAY_SECONDS: f32 = 0.25
/** The tail of an echo or reverb effect keeps the room loud after the voice is ducked. */
const MAX_DUCK_EXTENSION_SECONDS: f32 = 1
/** −6 dB. */
const DECAYED_POWER_RATIO: f32 = 0.25
const DUCK_RELEASE_DB_PER_SECOND: f32 = 100
const BACKOFF_STEP_DB: f32 = 6
const MAX_BACKOFF_DB: f32 = 48
/** After an isolated howl. Recent howls slow it down. */
const BACKOFF_RELEASE_DB_PER_SECOND: f32 = 6
const HOWL_MEMORY_SECONDS: f32 = 20
const UNCONFIRMED_HOWL_WEIGHT: f32 = 0.2
const MAX_RECENT_HOWL_COUNT: f32 = 5

export enum DuckResult {
  /** Also a first decay with no other sign of feedback: the sound can have ended by chance. */
  None,
  FalseAlarm,
  Confirmed,
}

/**
 * Breaks a howl by ducking the voice until the room has decayed. The duck is also a test: if the
 * mic level falls with it, the sound was feedback, and the gain returns slowly so that the canceller
 * can learn the path. Otherwise the gain returns at once.
 */
export class HowlSuppressor {
  isDucking: bool = false
  private readonly controlSeconds: f32
  private remainingDuckSeconds: f32 = 0
  private peakMicPower: f32 = 0
  private depthDb: f32 = 0
  private backoffDb: f32 = 0
  private recentHowlCount: f32 = 0

  constructor(sampleRate: f32) {
    this.controlSeconds = 1 / getControlRate(sampleRate)
  }

  get gain(): f32 {
    return this.depthDb > 0 ? convertDbToGain(-this.depthDb) : 1
  }

  get hasRecentHowl(): bool {
    return this.recentHowlCount > 0
  }

  reset(): void {
    this.isDucking = false
    this.depthDb = 0
    this.backoffDb = 0
    this.recentHowlCount = 0
  }

  startDuck(loopDelaySeconds: f32): void {
    this.remainingDuckSeconds = loopDelaySeconds + DECAY_SECONDS
    this.isDucking = true
    this.peakMicPower = 0
    this.depthDb = DUCK_DEPTH_DB + this.backoffDb
  }

  updateControl(micPower: f32, hearsLoudspeaker: bool): DuckResult {
    const elapsedSeconds = this.controlSeconds
    if (!this.isDucking) {
      const slowdown = Mathf.max(1, this.recentHowlCount * this.recentHowlCount)
      this.recentHowlCount = Mathf.max(
        0,
        this.recentHowlCount - elapsedSeconds / HOWL_MEMORY_SECONDS
      )
      this.backoffDb = Mathf.max(
        0,
        this.backoffDb -
          (BACKOFF_RELEASE_DB_PER_SECOND * elapsedSeconds) / slowdown
      )
      this.depthDb = Mathf.max(
        this.backoffDb,
        this.depthDb - DUCK_RELEASE_DB_PER_SECOND * elapsedSeconds
      )
      return DuckResult.None
    }
    this.peakMicPower = Mathf.max(this.peakMicPower, micPower)
    this.remainingDuckSeconds -= elapsedSeconds
    const hasDecayed = micPower < DECAYED_POWER_RATIO * this.peakMicPower
    const extensionSeconds: f32 =
      hearsLoudspeaker && !hasDecayed ? MAX_DUCK_EXTENSION_SECONDS : 0
    if (this.remainingDuckSeconds + extensionSeconds > 0) return DuckResult.None

    this.isDucking = false
    if (!hasDecayed) return DuckResult.FalseAlarm
    if (!hearsLoudspeaker && !this.hasRecentHowl) {
      this.recentHowlCount = UNCONFIRMED_HOWL_WEIGHT
      this.depthDb = 0
      return DuckResult.None
    }
    this.recentHowlCount = Mathf.min(
      MAX_RECENT_HOWL_COUNT,
      this.recentHowlCount + 1
    )
    this.backoffDb = Mathf.min(
      MAX_BACKOFF_DB,
      this.backoffDb + BACKOFF_STEP_DB * this.recentHowlCount
    )
    return DuckResult.Confirmed
  }
}
