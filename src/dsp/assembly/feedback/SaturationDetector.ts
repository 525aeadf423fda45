import { CLIP_THRESHOLD } from '../constants'
import { computeHopCoefficient, HOP_SECONDS } from './dimensions'

class Config {
  /** With more of its frames clipped, the mic is no longer a linear function of the output. */
  static readonly saturatedFraction: f32 = 0.1
  static readonly averagingMs: f32 = 16
  /** An overdriven voice crosses zero at its first formant, or pauses within a syllable. */
  static readonly howlFraction: f32 = 0.3
  static readonly minHowlHz: f32 = 1800
  static readonly minHowlSeconds: f32 = 0.2
}

/** Watches the raw mic for clipping, and for clipping that no voice can cause. */
export class SaturationDetector {
  private frameCount: i32 = 0
  private clippedCount: i32 = 0
  private crossingCount: i32 = 0
  private wasPositive: bool = false
  private clippedFraction: f32 = 0
  private howlSeconds: f32 = 0

  constructor(private readonly sampleRate: f32) {}

  get isSaturated(): bool {
    return this.clippedFraction > Config.saturatedFraction
  }

  get isHowling(): bool {
    return this.howlSeconds > Config.minHowlSeconds
  }

  @inline
  analyzeFrame(frame: f32): void {
    this.frameCount++
    this.clippedCount += i32(Mathf.abs(frame) >= CLIP_THRESHOLD)
    this.crossingCount += i32(frame > 0 != this.wasPositive)
    this.wasPositive = frame > 0
  }

  finishHop(): void {
    const frameCount = f32(this.frameCount)
    this.clippedFraction +=
      computeHopCoefficient(Config.averagingMs) *
      (f32(this.clippedCount) / frameCount - this.clippedFraction)
    const crossingHz =
      (this.sampleRate * f32(this.crossingCount)) / (2 * frameCount)
    const isHowlLike =
      this.clippedFraction > Config.howlFraction &&
      crossingHz > Config.minHowlHz
    this.howlSeconds = isHowlLike ? this.howlSeconds + HOP_SECONDS : 0
    this.frameCount = 0
    this.clippedCount = 0
    this.crossingCount = 0
  }
}
