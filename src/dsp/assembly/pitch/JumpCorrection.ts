import { VoiceAnalyzer } from './VoiceAnalyzer'

/** A larger difference is a change of the tracker's candidate, not of the pitch. */
const MAX_RELATIVE_CORRECTION: f32 = 0.05

/**
 * A splice needs its period before all of that period has arrived, so in a glide the jump is out
 * of date. This measures the same position again later, and spreads the difference over time.
 */
export class JumpCorrection {
  private jumpFrames: f32 = 0
  private centerDelayFrames: f32 = 0
  private waitFrames: i32 = 0
  private remainingFrames: i32 = 0
  private incrementFrames: f32 = 0

  constructor(private readonly analyzer: VoiceAnalyzer) {}

  reset(): void {
    this.remainingFrames = 0
  }

  /** Measures after `waitFrames`, and corrects over the `waitFrames` that follow. */
  scheduleCorrection(
    jumpFrames: f32,
    centerDelayFrames: f32,
    waitFrames: i32
  ): void {
    this.jumpFrames = jumpFrames
    this.centerDelayFrames = centerDelayFrames
    this.waitFrames = waitFrames
    this.remainingFrames = 2 * waitFrames
    this.incrementFrames = 0
  }

  /** Returns the frames to add to the jump. */
  @inline
  advanceFrame(): f32 {
    if (this.remainingFrames == 0) return 0
    if (this.remainingFrames == this.waitFrames) this.measureError()
    this.remainingFrames--
    return this.incrementFrames
  }

  private measureError(): void {
    const waitFrames = f32(this.waitFrames)
    const errorFrames =
      this.analyzer.measurePeriod(this.centerDelayFrames + waitFrames) -
      this.jumpFrames
    if (abs(errorFrames) < MAX_RELATIVE_CORRECTION * this.jumpFrames)
      this.incrementFrames = errorFrames / waitFrames
  }
}
