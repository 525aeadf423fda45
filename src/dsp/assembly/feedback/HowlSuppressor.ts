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
const BACKOFF_RELEASE_DB_PER_SECOND: f32 = 8
const HOWL_MEMORY_SECONDS: f32 = 20
const UNCONFIRMED_HOWL_WEIGHT: f32 = 0.2
const MAX_RECENT_HOWL_COUNT: f32 = 5

/**
 * Breaks a howl by ducking the voice until the room has decayed. The duck is also a test: if the
 * mic level falls with it, the sound was feedback, and the gain returns slowly so that the canceller
 * can learn the path. Otherwise the gain returns at once.
 */
export class HowlSuppressor {
  /** Whether the latest completed duck showed the sound to be feedback. */
  wasConfirmed: bool = false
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

  /** Returns whether a duck has just ended. */
  updateControl(micPower: f32, hearsLoudspeaker: bool): bool {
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
      return false
    }
    this.peakMicPower = Mathf.max(this.peakMicPower, micPower)
    this.remainingDuckSeconds -= elapsedSeconds
    const hasDecayed = micPower < DECAYED_POWER_RATIO * this.peakMicPower
    const extensionSeconds: f32 =
      hearsLoudspeaker && !hasDecayed ? MAX_DUCK_EXTENSION_SECONDS : 0
    if (this.remainingDuckSeconds + extensionSeconds > 0) return false

    this.isDucking = false
    // A loud sound can also end during the duck by chance, so one decay alone is no proof.
    this.wasConfirmed = hasDecayed && (hearsLoudspeaker || this.hasRecentHowl)
    if (hasDecayed)
      this.recentHowlCount = Mathf.min(
        MAX_RECENT_HOWL_COUNT,
        this.recentHowlCount + (this.wasConfirmed ? 1 : UNCONFIRMED_HOWL_WEIGHT)
      )
    if (this.wasConfirmed)
      this.backoffDb = Mathf.min(
        MAX_BACKOFF_DB,
        this.backoffDb + BACKOFF_STEP_DB * this.recentHowlCount
      )
    return true
  }
}
