import { convertMsToFrames } from './math'

/** Each of the two poles has this many time constants to settle: the residue is below −90 dB. */
const TIME_CONSTANT_COUNT: f32 = 13.5

/**
 * Moves a value to its target through two equal one-pole filters, and ends exactly on it. The
 * slope stays continuous when the target changes in mid-ramp, as it does while a slider is dragged.
 */
export class Ramp {
  target: f32
  private intermediate: f64
  private smoothed: f64
  private remainingSteps: i32 = 0
  private readonly stepCount: i32
  private readonly coefficient: f64

  constructor(updateRate: f32, durationMs: f32, initialValue: f32) {
    const stepCount = convertMsToFrames(durationMs, updateRate)
    this.stepCount = stepCount
    this.coefficient = -Mathf.expm1(-TIME_CONSTANT_COUNT / f32(stepCount))
    this.target = initialValue
    this.intermediate = initialValue
    this.smoothed = initialValue
  }

  get value(): f32 {
    return f32(this.smoothed)
  }

  setTarget(target: f32): void {
    if (target == this.target) return
    this.target = target
    this.remainingSteps = this.stepCount
  }

  jumpToTarget(): void {
    this.intermediate = this.target
    this.smoothed = this.target
    this.remainingSteps = 0
  }

  @inline
  advanceValue(): f32 {
    if (this.remainingSteps == 0) return this.target
    this.intermediate += this.coefficient * (this.target - this.intermediate)
    this.smoothed += this.coefficient * (this.intermediate - this.smoothed)
    if (--this.remainingSteps == 0) this.jumpToTarget()
    return f32(this.smoothed)
  }
}
