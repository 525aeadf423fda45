import { CLIP_THRESHOLD } from '../constants'
import { convertMsToFrames } from '../primitives/math'
import { MAX_INPUT_MAGNITUDE, sanitizeSample } from './sanitizeSample'

const CLIP_HOLD_MS: f32 = 1000

/** Watches the raw mic samples for clipping and digital silence, and removes non-finite values. */
export class MicInput {
  private readonly clipHoldFrames: i32
  private remainingClipFrames: i32 = 0
  private zeroFrameCount: i64 = 0

  constructor(private readonly sampleRate: f32) {
    this.clipHoldFrames = convertMsToFrames(CLIP_HOLD_MS, sampleRate)
  }

  get isClipping(): bool {
    return this.remainingClipFrames > 0
  }

  get zeroInputMs(): f32 {
    return f32((f64(this.zeroFrameCount) * 1000) / this.sampleRate)
  }

  reset(): void {
    this.remainingClipFrames = 0
    this.zeroFrameCount = 0
  }

  @inline
  processSample(rawSample: f32): f32 {
    this.zeroFrameCount = rawSample == 0 ? this.zeroFrameCount + 1 : 0
    if (Mathf.abs(rawSample) >= CLIP_THRESHOLD)
      this.remainingClipFrames = this.clipHoldFrames
    else if (this.remainingClipFrames > 0) this.remainingClipFrames--
    return sanitizeSample(rawSample, MAX_INPUT_MAGNITUDE)
  }
}
