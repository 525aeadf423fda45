import { CONTROL_BLOCK_FRAMES } from '../constants'
import { MAX_DELAY_SAMPLES } from './DelayEstimator'
import {
  BLOCK_SAMPLES,
  DIRECT_TAP,
  HOP_SECONDS,
  KERNEL_TAPS,
} from './dimensions'

class Config {
  /** The filter starts at this part of the reported latency, which can be too long. */
  static readonly reportedRatio: f32 = 0.85
  /** A much shorter delay can be the spacing of two reflections or of a song's notes, so it must first be confirmed. */
  static readonly minPlausibleRatio: f32 = 0.5
  /** A reported latency that changes by more than this belongs to another route. */
  static readonly reportTolerance: f32 = 0.25
  /** Outside these taps (−8 and 25 ms), the direct sound belongs to a path that the filter lacks. */
  static readonly minDirectTap: i32 = -128
  static readonly maxDirectTap: i32 = 400
  /** Half a block, and some hysteresis. */
  static readonly maxTapError: i32 = 36
  /** With no sign of feedback for this long, the filter returns to the reported latency. */
  static readonly timeoutSeconds: f32 = 2
  /** A delay counts as measured once it has stayed within 2 ms for this long. */
  static readonly confirmationSeconds: f32 = 0.5
  static readonly toleranceSamples: i32 = 32
}

const TARGET_TAP: i32 = DIRECT_TAP + BLOCK_SAMPLES / 4

/** Chooses the delay ahead of the filter, in whole blocks, and measures the round trip. */
export class BulkDelay {
  /** The look-ahead of both resamplers and the block, and the output that the host has yet to push. */
  private readonly minDelaySamples: i32
  private lag: i32 = 0
  private slipSamples: i32 = 0
  private reportedSamples: i32 = 0
  private isReportNew: bool = true
  private undetectedSeconds: f32 = 0
  private candidateLag: i32 = 0
  private candidateSeconds: f32 = 0
  private measuredLag: i32 = 0
  private isMeasured: bool = false

  constructor(factor: i32) {
    this.minDelaySamples =
      KERNEL_TAPS +
      BLOCK_SAMPLES +
      (CONTROL_BLOCK_FRAMES + 2 * factor - 2) / factor
  }

  /** From an index of the mic to that of the output at the filter's first tap. Slips do not change it. */
  get lagSamples(): i32 {
    return this.lag
  }

  /** The round trip of the direct sound, or 0 while it is unknown. */
  get measuredSamples(): i32 {
    return this.isMeasured ? this.measuredLag - this.slipSamples : 0
  }

  get expectedSamples(): i32 {
    return this.isMeasured ? this.measuredSamples : this.reportedSamples
  }

  /** The route has changed, or a slip has taken the filter out of the stored output. */
  get isInvalid(): bool {
    const delaySamples = this.lag - this.slipSamples
    return (
      this.isReportNew ||
      delaySamples < this.minDelaySamples ||
      delaySamples > MAX_DELAY_SAMPLES
    )
  }

  setReportedDelay(samples: i32): void {
    if (
      !isWithinTolerance(samples, this.reportedSamples) &&
      !isWithinTolerance(samples, this.expectedSamples)
    )
      this.isReportNew = true
    this.reportedSamples = samples
  }

  /** @param samples Dropped minus inserted samples of the mic, since the start. */
  setSlip(samples: i32): void {
    this.slipSamples = samples
  }

  reset(): void {
    this.jumpToLag(this.computeReportedLag())
    this.isReportNew = false
    this.candidateSeconds = 0
  }

  /** Moves by at most one block, to keep the direct sound a little after `DIRECT_TAP`. */
  followDirectTap(tap: i32): void {
    this.undetectedSeconds = 0
    if (
      !this.confirmLag(this.lag + tap) ||
      abs(tap - TARGET_TAP) <= Config.maxTapError
    )
      return
    this.lag += max(
      -BLOCK_SAMPLES,
      min(BLOCK_SAMPLES, this.computeTargetLag(tap) - this.lag)
    )
  }

  /** Returns whether the filter has jumped to the peak. */
  followPeak(delaySamples: i32): bool {
    if (
      f32(delaySamples) <
      Config.minPlausibleRatio * f32(this.expectedSamples)
    ) {
      this.confirmLag(delaySamples + this.slipSamples)
      return false
    }
    const tap = delaySamples + this.slipSamples - this.lag
    const lag = this.computeTargetLag(tap)
    const isJump =
      lag != this.lag &&
      (tap < Config.minDirectTap || tap > Config.maxDirectTap)
    this.followDirectTap(tap)
    if (isJump) this.jumpToLag(lag)
    return isJump
  }

  /** Call for a hop with no sign of feedback. Returns whether the filter has jumped. */
  advanceTimeout(): bool {
    this.undetectedSeconds += HOP_SECONDS
    const lag = this.computeReportedLag()
    if (
      this.isMeasured ||
      this.undetectedSeconds < Config.timeoutSeconds ||
      abs(lag - this.lag) <= BLOCK_SAMPLES
    )
      return false
    this.jumpToLag(lag)
    return true
  }

  private jumpToLag(lag: i32): void {
    this.lag = lag
    this.isMeasured = false
  }

  private computeTargetLag(directTap: i32): i32 {
    return this.roundLag(this.lag + directTap - TARGET_TAP + BLOCK_SAMPLES / 2)
  }

  private computeReportedLag(): i32 {
    return this.roundLag(
      i32(Config.reportedRatio * f32(this.reportedSamples)) + this.slipSamples
    )
  }

  /** Down to a whole block, but not below the shortest delay. */
  private roundLag(lag: i32): i32 {
    return (
      max(lag, this.minDelaySamples + this.slipSamples + BLOCK_SAMPLES - 1) &
      -BLOCK_SAMPLES
    )
  }

  /** Returns whether `lag` is the best that is known. */
  private confirmLag(lag: i32): bool {
    if (abs(lag - this.candidateLag) > Config.toleranceSamples) {
      this.candidateLag = lag
      this.candidateSeconds = 0
    }
    this.candidateSeconds += HOP_SECONDS
    if (this.candidateSeconds < Config.confirmationSeconds)
      return !this.isMeasured
    this.measuredLag = this.candidateLag
    this.isMeasured = true
    return true
  }
}

function isWithinTolerance(first: i32, second: i32): bool {
  return (
    f32(abs(first - second)) <= Config.reportTolerance * f32(max(first, second))
  )
}
