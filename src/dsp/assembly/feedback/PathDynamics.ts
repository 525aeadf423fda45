import { clampValue, DENORMAL_OFFSET } from '../primitives/math'
import { HOP_SAMPLES } from './dimensions'
import { Observation } from './Observation'

// Rates and retentions are per hop.
const CORRELATION_RETENTION: f32 = 0.7
/** Overlapping windows give about this much trend correlation in a static room. */
const STATIC_CORRELATION: f32 = 0.155
const MIN_CHANGE_RATE: f32 = 0.0003
const MAX_CHANGE_RATE: f32 = 0.22
const CHANGE_RATE_EXPONENT: f32 = 70
const MAX_MOMENTUM: f32 = 1
/** From this trend correlation on, the error is mostly feedback and not voice. */
const LOST_CORRELATION: f32 = 0.3
/** While the path is lost, variances that account for less of the error are too small. */
const MIN_LOST_RESIDUAL_SHARE: f32 = 0.35
const MIN_UNMODELED_LOOP_POWER: f32 = 0.005
const MAX_UNMODELED_LOOP_POWER: f32 = 100
const UNMODELED_GROWTH: f32 = 1.5
const UNMODELED_RETENTION: f32 = 0.85
const MIN_PRIOR_FORWARD_POWER: f32 = 0.1
const GAIN_STEP_SIZE: f32 = 0.35
/** Smaller gain errors are mostly estimation noise, and are left to the per-bin updates. */
const GAIN_DEAD_ZONE: f32 = 0.03
/** Proportional and integral gains of the loop that follows the delay. */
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
  /** Power gain from the canceller's output to the reference. */
  forwardPower: f32 = 1
  /** Loop power that the path may have beyond the filter's, as when a loudspeaker is switched on. */
  unmodeledLoopPower: f32 = MIN_UNMODELED_LOOP_POWER
  /** `Observation.trendCorrelation`, averaged over a few hops. */
  trendCorrelation: f32 = 0
  private clockDrift: f32 = 0

  /** Converts a loop power to a path power. With more forward gain, a weaker path matters. */
  get priorScale(): f32 {
    return 1 / Mathf.max(MIN_PRIOR_FORWARD_POWER, this.forwardPower)
  }

  get hasLostPath(): bool {
    return this.trendCorrelation > LOST_CORRELATION
  }

  reset(): void {
    this.changeRate = MIN_CHANGE_RATE
    this.unmodeledLoopPower = MIN_UNMODELED_LOOP_POWER
    this.trendCorrelation = 0
    this.clockDrift = 0
    this.delaySlope = 0
  }

  analyzeObservation(observation: Observation, hasFeedback: bool): void {
    this.trendCorrelation +=
      (1 - CORRELATION_RETENTION) *
      (observation.trendCorrelation + DENORMAL_OFFSET - this.trendCorrelation)
    const mismatch = clampValue(
      this.trendCorrelation - STATIC_CORRELATION,
      0,
      1
    )
    this.momentum = MAX_MOMENTUM * Mathf.min(1, 10 * mismatch)
    const isOverconfident =
      this.hasLostPath && observation.residualShare < MIN_LOST_RESIDUAL_SHARE
    this.unmodeledLoopPower = clampValue(
      this.unmodeledLoopPower *
        (isOverconfident ? UNMODELED_GROWTH : UNMODELED_RETENTION),
      MIN_UNMODELED_LOOP_POWER,
      MAX_UNMODELED_LOOP_POWER
    )

    const rawGainError = clampValue(observation.gainError, -1, 1)
    const gainError =
      rawGainError - clampValue(rawGainError, -GAIN_DEAD_ZONE, GAIN_DEAD_ZONE)
    this.pathScale = 1 + GAIN_STEP_SIZE * gainError
    this.changeRate = Mathf.min(
      MAX_CHANGE_RATE,
      MIN_CHANGE_RATE * Mathf.exp(CHANGE_RATE_EXPONENT * mismatch) +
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
