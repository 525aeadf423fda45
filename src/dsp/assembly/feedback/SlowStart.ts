import { getControlRate } from '../primitives/ControlClock'
import { convertDbToGain } from '../primitives/math'

class Config {
  /** In a shorter loop, a howl builds up faster than the canceller can find the path. */
  static readonly maxLatencyMs: f32 = 80
  /** About the usable gain. */
  static readonly initialDb: f32 = -20
  /** With the mic's own fade, the voice is at its level within 300 ms. */
  static readonly durationMs: f32 = 250
}

/** Opens the mic gradually on a route with a low latency. */
export class SlowStart {
  private readonly stepFactor: f32
  private gain: f32 = 1

  constructor(sampleRate: f32) {
    this.stepFactor = convertDbToGain(
      (-1000 * Config.initialDb) /
        (Config.durationMs * getControlRate(sampleRate))
    )
  }

  /** @param latencyMs 0 if unknown. */
  reset(latencyMs: f32): void {
    this.gain =
      latencyMs > 0 && latencyMs < Config.maxLatencyMs
        ? convertDbToGain(Config.initialDb)
        : 1
  }

  /** Call once per control block. */
  advanceGain(): f32 {
    this.gain = Mathf.min(1, this.gain * this.stepFactor)
    return this.gain
  }
}
