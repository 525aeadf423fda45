import { clampValue } from '../primitives/math'
import { HOP_SAMPLES } from './dimensions'
import { Observation } from './Observation'

// Rates and retentions are per hop.
const CORRELATION_RETENTION: f32 = 0.65
/** Overlapping windows give this much trend correlation in a static room. */
const STATIC_CORRELATION: f32 = 0.11
const MIN_CHANGE_RATE: f32 = 0.0003
const MAX_CHANGE_RATE: f32 = 0.15
const CHANGE_RATE_EXPONENT: f32 = 55
const MAX_MOMENTUM: f32 = 1
const GAIN_STEP_SIZE: f32 = 0.25
/** Smaller gain errors are mostly estimation noise, and are left to the per-bin updates. */
const GAIN_DEAD_ZONE: f32 = 0.1
const DELAY_STEP_SIZE: f32 = 0.05
const DRIFT_STEP_SIZE: f32 = 0.003
const MAX_CLOCK_DRIFT: f32 = 400e-6

/**
 * Estimates how the path is changing, which is the Kalman filter's process model: random change
 * (someone moves), a common gain (the system volume) and a common delay (clock drift).
 */
export class PathDynamics {
  /** Process noise per hop, relative to the path's power. */
  changeRate: f32 = MIN_CHANGE_RATE
  /** Share of the mean recent update that is applied again, to follow a steady movement. */
  momentum: f32 = 0
  /** Factor on all taps in this hop. */
  pathScale: f32 = 1
  /** Growth of the loop delay, in samples per sample. */
  delaySlope: f32 = 0
  /** Factor on absolute prior variances. With more forward gain, a weaker path matters. */
  priorScale: f32 = 1
  /** Trend correlation beyond that of a static room: 0 while the filter matches the path. */
  mismatch: f32 = 0
  private trendCorrelation: f32 = 0
  private clockDrift: f32 = 0

  reset(): void {
    this.changeRate = MIN_CHANGE_RATE
    this.mismatch = 0
    this.trendCorrelation = 0
    this.clockDrift = 0
    this.delaySlope = 0
  }

  analyzeObservation(observation: Observation, hasFeedback: bool): void {
    this.trendCorrelation +=
      (1 - CORRELATION_RETENTION) *
      (observation.trendCorrelation - this.trendCorrelation)
    this.mismatch = clampValue(this.trendCorrelation - STATIC_CORRELATION, 0, 1)
    this.momentum = MAX_MOMENTUM * Mathf.min(1, 10 * this.mismatch)

    const rawGainError = clampValue(observation.gainError, -1, 1)
    const squaredError = rawGainError * rawGainError + 1e-9
    const gainError =
      (rawGainError * squaredError) /
      (squaredError + GAIN_DEAD_ZONE * GAIN_DEAD_ZONE)
    this.pathScale = 1 + GAIN_STEP_SIZE * gainError
    this.changeRate = Mathf.min(
      MAX_CHANGE_RATE,
      MIN_CHANGE_RATE * Mathf.exp(CHANGE_RATE_EXPONENT * this.mismatch) +
        0.5 * gainError * gainError
    )

    const slopeError: f32 = hasFeedback
      ? clampValue(observation.delayErrorSamples, -1, 1) / f32(HOP_SAMPLES)
      : 0
    this.clockDrift = clampValue(
      this.clockDrift + DRIFT_STEP_SIZE * slopeError,
      -MAX_CLOCK_DRIFT,
      MAX_CLOCK_DRIFT
    )
    this.delaySlope = this.clockDrift + DELAY_STEP_SIZE * slopeError
  }
}
