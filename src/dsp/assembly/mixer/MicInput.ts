import { convertMsToFrames } from '../primitives/math'
import { OnePole } from '../primitives/OnePole'
import { MAX_INPUT_MAGNITUDE, sanitizeSample } from './sanitizeSample'

/** −0.1 dBFS: a clipped converter's samples can arrive slightly under full scale. */
const CLIP_THRESHOLD: f32 = 0.989
const CLIP_HOLD_MS: f32 = 1000
const DC_CUTOFF_HZ: f32 = 5

/** Watches the raw mic samples for clipping and digital silence, and removes DC and non-finite values. */
export class MicInput {
  private readonly dcFilter: OnePole
  private readonly clipHoldFrames: i32
  private remainingClipFrames: i32 = 0
  private zeroFrameCount: i64 = 0

  constructor(private readonly sampleRate: f32) {
    this.dcFilter = new OnePole(sampleRate)
    this.clipHoldFrames = convertMsToFrames(CLIP_HOLD_MS, sampleRate)
    this.dcFilter.setCutoff(DC_CUTOFF_HZ)
  }

  get isClipping(): bool {
    return this.remainingClipFrames > 0
  }

  get zeroInputMs(): f32 {
    return f32((f64(this.zeroFrameCount) * 1000) / this.sampleRate)
  }

  reset(): void {
    this.dcFilter.reset()
    this.remainingClipFrames = 0
    this.zeroFrameCount = 0
  }

  @inline
  processSample(rawSample: f32): f32 {
    this.zeroFrameCount = rawSample == 0 ? this.zeroFrameCount + 1 : 0
    if (Mathf.abs(rawSample) >= CLIP_THRESHOLD)
      this.remainingClipFrames = this.clipHoldFrames
    else if (this.remainingClipFrames > 0) this.remainingClipFrames--
    return this.dcFilter.processHighpass(
      sanitizeSample(rawSample, MAX_INPUT_MAGNITUDE)
    )
  }
}
