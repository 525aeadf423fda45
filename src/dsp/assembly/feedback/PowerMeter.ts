import { CONTROL_BLOCK_FRAMES } from '../constants'
import { getControlRate } from '../primitives/ControlClock'
import {
  computeSmoothingCoefficient,
  DENORMAL_OFFSET,
} from '../primitives/math'

const POWER_TIME_CONSTANT_MS: f32 = 15

/** Short-term mean square, updated once per control block. */
export class PowerMeter {
  private readonly coefficient: f32
  private energy: f64 = 0
  private power: f32 = 0

  constructor(sampleRate: f32) {
    this.coefficient = computeSmoothingCoefficient(
      POWER_TIME_CONSTANT_MS,
      getControlRate(sampleRate)
    )
  }

  reset(): void {
    this.energy = 0
    this.power = 0
  }

  @inline
  addFrame(frame: f32): void {
    this.energy += f64(frame) * f64(frame)
  }

  updatePower(): f32 {
    const blockPower = f32(
      this.energy / f64(CONTROL_BLOCK_FRAMES) + DENORMAL_OFFSET
    )
    this.power += this.coefficient * (blockPower - this.power)
    this.energy = 0
    return this.power
  }
}
