import { DelayLine } from '../primitives/DelayLine'
import {
  applySmoothstep,
  convertMsToFrames,
  interpolateLinear,
} from '../primitives/math'

const CROSSFADE_MS: f32 = 30

/** A delay whose length changes by a crossfade between two taps, with no click and no pitch glide. */
export class CrossfadingDelay {
  private readonly delayLine: DelayLine
  private readonly crossfadeFrames: i32
  private targetDelayFrames: i32 = 0
  private delayFrames: i32 = 0
  private previousDelayFrames: i32 = 0
  private remainingCrossfadeFrames: i32 = 0

  constructor(
    private readonly sampleRate: f32,
    maxDelayMs: f32
  ) {
    this.delayLine = new DelayLine(convertMsToFrames(maxDelayMs, sampleRate))
    this.crossfadeFrames = convertMsToFrames(CROSSFADE_MS, sampleRate)
  }

  setDelayMs(delayMs: f32): void {
    this.targetDelayFrames = convertMsToFrames(delayMs, this.sampleRate)
  }

  jumpToTarget(): void {
    this.delayFrames = this.targetDelayFrames
  }

  @inline
  processSample(sample: f32): f32 {
    this.delayLine.writeSample(sample)
    if (this.remainingCrossfadeFrames == 0) {
      if (this.delayFrames == this.targetDelayFrames)
        return this.delayLine.readSample(this.delayFrames)
      this.previousDelayFrames = this.delayFrames
      this.delayFrames = this.targetDelayFrames
      this.remainingCrossfadeFrames = this.crossfadeFrames
    }
    return interpolateLinear(
      this.delayLine.readSample(this.delayFrames),
      this.delayLine.readSample(this.previousDelayFrames),
      applySmoothstep(
        f32(this.remainingCrossfadeFrames--) / f32(this.crossfadeFrames)
      )
    )
  }
}
