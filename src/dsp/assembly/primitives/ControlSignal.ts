import { CONTROL_BLOCK_FRAMES } from '../constants'

/** Interpolates a value that is computed once per control block to the sample rate. */
export class ControlSignal {
  private value: f32 = 0
  private target: f32 = 0
  private increment: f32 = 0

  jumpToValue(value: f32): void {
    this.target = value
    this.setTarget(value)
  }

  /** Call at every control-block boundary. The signal reaches `target` at the next one. */
  setTarget(target: f32): void {
    this.value = this.target
    this.increment = (target - this.target) / f32(CONTROL_BLOCK_FRAMES)
    this.target = target
  }

  @inline
  advanceValue(): f32 {
    this.value += this.increment
    return this.value
  }
}
