import { FeedbackMarginId } from '../../src/abi'
import { convertDbToGain } from '../primitives/math'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { FeedbackCanceller } from './FeedbackCanceller'
import { ForwardResponse } from './ForwardResponse'
import { MarginEstimator } from './MarginEstimator'
import { ResidualSuppressor } from './ResidualSuppressor'
import { TrebleGuard } from './TrebleGuard'

class Config {
  /** A saturated mic with this much uncertainty in the loop (9 dB) holds a howl and no voice. */
  static readonly overloadVariance: f32 = 8
  /** Tuned. Near the limit, the canceller needs some noise to follow the phone between words. */
  static readonly lowMarginDepth: f32 = 0.15
  /** Long enough for the user to read the hint. */
  static readonly howlHoldSeconds: f32 = 2
}

/**
 * Keeps the loudspeaker-to-mic loop from howling: an adaptive canceller, then gains per bin for
 * what it leaves. Adds no delay, and changes nothing while it finds no feedback.
 *
 * For each chunk, call `processMicBlock` or `skipMicBlock`, and then `pushOutputBlock`.
 */
export class FeedbackControl {
  private readonly canceller: FeedbackCanceller
  private readonly suppressor: ResidualSuppressor
  private readonly trebleGuard: TrebleGuard
  private readonly marginEstimator: MarginEstimator
  private readonly forwardResponse: ForwardResponse
  private readonly forwardPowers: StaticArray<f32>
  private readonly hopSeconds: f32
  private forwardPower: f32 = 1
  private levellerPower: f32 = 1
  private remainingHowlSeconds: f32 = 0

  constructor(grid: SpectralGrid) {
    const canceller = new FeedbackCanceller(grid.sampleRate)
    this.canceller = canceller
    this.suppressor = new ResidualSuppressor(grid, canceller.residual)
    this.trebleGuard = new TrebleGuard(grid)
    this.marginEstimator = new MarginEstimator(
      1 / grid.hopsPerSecond,
      canceller.residual
    )
    this.forwardResponse = new ForwardResponse(grid)
    this.forwardPowers = grid.createBinArray()
    this.hopSeconds = 1 / grid.hopsPerSecond
  }

  /** The loop has howled, or the voice is being lowered so that it does not. */
  get isHowling(): bool {
    return (
      this.remainingHowlSeconds > 0 || this.margin == FeedbackMarginId.Exceeded
    )
  }

  /** The mic holds a howl, which nothing should store or repeat. */
  get isOverloaded(): bool {
    return (
      this.canceller.isHowling &&
      this.forwardPower * this.canceller.residual.filterVariance >
        Config.overloadVariance
    )
  }

  /** The talker's part of the power that the canceller leaves. */
  get voiceFraction(): f32 {
    return this.canceller.hasCoupling ? this.suppressor.voiceFraction : 1
  }

  /** A `FeedbackMarginId`. */
  get margin(): i32 {
    return this.marginEstimator.margin
  }

  /** 0 while unknown. */
  get measuredRoundTripMs(): f32 {
    return this.canceller.measuredRoundTripMs
  }

  /** The linear gain that a leveller may add to the loop. */
  get maxBoost(): f32 {
    const isProtected =
      this.canceller.hasCoupling || this.margin != FeedbackMarginId.Unknown
    return isProtected ? convertDbToGain(this.marginEstimator.headroomDb) : 1
  }

  /** Until the path is known, room noise in the loop is what the canceller learns it from. */
  get maxSuppressionDepth(): f32 {
    if (this.margin == FeedbackMarginId.Unknown) return 0
    return this.margin == FeedbackMarginId.Ample ? 1 : Config.lowMarginDepth
  }

  /** @param latencyMs As the operating system reports it; 0 if unknown. */
  setReportedLatencyMs(latencyMs: f32): void {
    this.canceller.setReportedLatencyMs(latencyMs)
  }

  /** @param gain Linear mic gain times master volume, without mute and fade. */
  setForwardGain(gain: f32, levellerGain: f32): void {
    this.forwardPower = gain * gain
    this.levellerPower = levellerGain * levellerGain
    this.canceller.setForwardPower(this.forwardPower)
  }

  /** @param frameCount Positive: mic frames dropped. Negative: zero frames about to be inserted. */
  reportDiscontinuity(frameCount: i32): void {
    this.canceller.reportDiscontinuity(frameCount)
  }

  /** What was learnt of the room outlasts a closed mic. */
  reopenMic(): void {
    this.canceller.reopenMic()
  }

  /** While the mic is closed. */
  skipMicBlock(frameCount: i32): void {
    this.canceller.skipFrames(frameCount)
  }

  /** @param samples Finite, and otherwise as the mic delivered them. */
  processMicBlock(samples: StaticArray<f32>, frameCount: i32): void {
    for (let index = 0; index < frameCount; index++)
      samples[index] = this.canceller.processMicFrame(samples[index])
  }

  /** Every chunk of the voice after the effect, and before the gains of `setForwardGain`. */
  pushVoiceBlock(samples: StaticArray<f32>, frameCount: i32): void {
    this.forwardResponse.pushOutputBlock(samples, frameCount)
  }

  /** The final output, from `offset`. */
  pushOutputBlock(
    left: StaticArray<f32>,
    right: StaticArray<f32>,
    offset: i32,
    frameCount: i32
  ): void {
    for (let index = offset; index < offset + frameCount; index++)
      this.canceller.pushOutputFrame(left[index], right[index])
  }

  /** Call once per hop of the grid, with the spectrum of what `processMicBlock` left. */
  multiplySpectralGains(
    powers: StaticArray<f32>,
    gains: StaticArray<f32>
  ): void {
    const canceller = this.canceller
    const hasCoupling = canceller.hasCoupling
    if (hasCoupling) {
      this.forwardResponse.computePowers(
        this.forwardPower,
        this.levellerPower,
        this.forwardPowers
      )
      this.suppressor.multiplyGains(
        powers,
        this.forwardPowers,
        canceller.harmonicity,
        gains
      )
    }
    this.trebleGuard.multiplyGains(powers, hasCoupling, gains)
    this.forwardResponse.updateResponse(powers, gains)
    this.marginEstimator.updateMargin(
      hasCoupling,
      this.forwardPower * Mathf.min(1, this.levellerPower)
    )
    const isHowling = this.trebleGuard.isHowling || canceller.isHowling
    this.remainingHowlSeconds = isHowling
      ? Config.howlHoldSeconds
      : Mathf.max(0, this.remainingHowlSeconds - this.hopSeconds)
  }
}
