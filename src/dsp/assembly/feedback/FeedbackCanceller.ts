import { CONTROL_BLOCK_FRAMES } from '../constants'
import { Ramp } from '../primitives/Ramp'
import {
  BLOCK_SAMPLES,
  FILTER_TAPS,
  getDecimatedRate,
  getDecimationFactor,
  KERNEL_TAPS,
  STEP_SAMPLES,
} from './dimensions'
import { INPUT_BLOCK_COUNT, PathFilter } from './PathFilter'
import { PathTracker } from './PathTracker'
import { MAX_DELAY_SAMPLES, ReferenceSignal } from './ReferenceSignal'
import { Decimator, Interpolator } from './resampling'
import { SampleHistory } from './SampleHistory'

/** The filter starts at this share of the reported latency, which can be 20% too long. */
const HINT_SHARE: f32 = 0.8
/** The filter is moved to have the direct sound at 6 ms when that leaves the range 1–25 ms. */
const TARGET_DIRECT_TAP: i32 = 96
const MIN_DIRECT_TAP: i32 = 16
const MAX_DIRECT_TAP: i32 = 400
/** An estimate below 40 ms can be a multiple of a pitch period or of a shorter loop delay. */
const MIN_UNAMBIGUOUS_DELAY_SAMPLES: i32 = 640
/** After 2 s with neither feedback nor a correlation peak, the filter returns to the hint. */
const MAX_EMPTY_SCAN_COUNT: i32 = 10
/** A filter that is cancelling is not moved if it would keep less of its energy. */
const MIN_RETAINED_ENERGY_SHARE: f32 = 0.8
const REALIGNED_RELATIVE_VARIANCE: f32 = 0.1
const ENGAGE_RAMP_MS: f32 = 30
/** The host reports zero frames before a block, but they can be anywhere in it. */
const GAP_TOLERANCE_SAMPLES: i32 = 128

/**
 * Subtracts the predicted loudspeaker sound from the mic, frame by frame. The loop's own delay
 * covers the block convolution and the resampling, so the voice is not delayed.
 *
 * Time is counted in frames of the mic stream as it was captured: dropped frames advance that
 * clock and inserted frames do not, so the filter and its input stay aligned across both.
 */
export class FeedbackCanceller {
  readonly tracker: PathTracker
  readonly reference: ReferenceSignal
  private readonly filter: PathFilter
  private readonly predictions: SampleHistory = new SampleHistory(
    2 * BLOCK_SAMPLES
  )
  private readonly micDecimator: Decimator
  private readonly interpolator: Interpolator
  private readonly depth: Ramp
  private readonly factor: i32
  private readonly samplesPerMs: f32
  /** Look-ahead of the interpolator, the block and the fractional delay, plus one pending chunk. */
  private readonly minDelaySamples: i32
  private hintDelaySamples: i32 = 0
  private sampleIndex: i32 = 0
  private phase: i32 = 0
  /** Dropped minus inserted frames. */
  private slipFrames: i32 = 0
  private pendingGapFrames: i32 = 0
  private emptyScanCount: i32 = 0

  constructor(sampleRate: f32) {
    const factor = getDecimationFactor(sampleRate)
    const filter = new PathFilter()
    const reference = new ReferenceSignal(sampleRate)
    this.factor = factor
    this.filter = filter
    this.reference = reference
    this.tracker = new PathTracker(filter, reference)
    this.micDecimator = new Decimator(factor, 2)
    this.interpolator = new Interpolator(factor)
    this.depth = new Ramp(sampleRate, ENGAGE_RAMP_MS, 0)
    this.samplesPerMs = getDecimatedRate(sampleRate) / 1000
    this.minDelaySamples =
      BLOCK_SAMPLES + (3 * KERNEL_TAPS) / 2 + CONTROL_BLOCK_FRAMES / factor + 4
  }

  /** False during inserted frames, and while the filter's input catches up after a jump. */
  get isPredicting(): bool {
    return (
      this.pendingGapFrames == 0 &&
      this.filter.inputEndIndex - this.sampleIndex >= KERNEL_TAPS
    )
  }

  /** While the filter is placed by a hint that is 20% short, the direct sound is this much later. */
  get maxLoopDelaySeconds(): f32 {
    const margin: f32 = this.tracker.delayEstimator.hasPeak
      ? 1
      : 1 / (HINT_SHARE * HINT_SHARE)
    return (
      (margin * f32(this.delaySamples + MAX_DIRECT_TAP)) /
      (1000 * this.samplesPerMs)
    )
  }

  private get delaySamples(): i32 {
    return (
      i32(Math.floor(this.reference.lagSamples)) - this.slipFrames / this.factor
    )
  }

  reset(): void {
    this.filter.reset()
    this.reference.reset()
    this.tracker.reset()
    this.micDecimator.reset()
    this.depth.setTarget(0)
    this.depth.jumpToTarget()
    this.reference.lagSamples = f64(
      max(this.minDelaySamples, this.hintDelaySamples)
    )
    this.sampleIndex = 0
    this.phase = 0
    this.slipFrames = 0
    this.pendingGapFrames = 0
    this.emptyScanCount = 0
    this.advancePrediction()
  }

  /** A filter that is cancelling feedback stays where it is; the delay estimator moves it if need be. */
  setLatencyHintMs(latencyMs: f32): void {
    this.hintDelaySamples = i32(HINT_SHARE * latencyMs * this.samplesPerMs)
    this.emptyScanCount = MAX_EMPTY_SCAN_COUNT
  }

  /** @param frameCount Positive: mic frames dropped. Negative: zero frames about to be inserted. */
  shiftMicStream(frameCount: i32): void {
    const maxFrameCount = MAX_DELAY_SAMPLES * this.factor
    if (
      frameCount > maxFrameCount ||
      frameCount < this.pendingGapFrames - maxFrameCount
    ) {
      this.reset()
      return
    }
    this.tracker.invalidateSamples(GAP_TOLERANCE_SAMPLES)
    this.tracker.delayEstimator.reset()
    // Dropped frames first cancel the inserted frames that have not been processed yet.
    const droppedFrames = max(0, frameCount - this.pendingGapFrames)
    this.pendingGapFrames += droppedFrames - frameCount
    this.slipFrames += droppedFrames
    this.sampleIndex += (this.phase + droppedFrames) / this.factor
    this.phase = (this.phase + droppedFrames) % this.factor
    this.constrainDelay()
    this.advancePrediction()
  }

  @inline
  processFrame(micFrame: f32): f32 {
    if (this.pendingGapFrames > 0) {
      this.pendingGapFrames--
      this.slipFrames--
      return micFrame
    }
    const depth = this.depth.advanceValue()
    const feedback: f32 =
      depth > 0 && this.isPredicting
        ? depth *
          this.interpolator.computeFrame(
            this.predictions,
            this.sampleIndex,
            this.phase
          )
        : 0
    this.micDecimator.pushFrame(micFrame)
    if (++this.phase == this.factor) this.completeSample()
    return micFrame - feedback
  }

  private completeSample(): void {
    const tracker = this.tracker
    tracker.pushSample(
      this.sampleIndex,
      this.micDecimator.computeSample(),
      this.predictions.getSample(this.sampleIndex)
    )
    this.phase = 0
    if (++this.sampleIndex % STEP_SAMPLES == 0) {
      if (tracker.runStep(this.sampleIndex, this.slipFrames / this.factor))
        this.followDelayEstimate(tracker.delayEstimator.delaySamples)
      this.reference.lagSamples +=
        tracker.estimator.dynamics.delaySlope * f32(STEP_SAMPLES)
      this.constrainDelay()
      this.depth.setTarget(tracker.detector.hasFeedback ? 1 : 0)
    }
    this.advancePrediction()
  }

  /** At most one block per call, which spreads the cost of catching up over several milliseconds. */
  private advancePrediction(): void {
    const startIndex = this.filter.inputEndIndex
    if (startIndex - this.sampleIndex >= KERNEL_TAPS) return
    this.reference.alignBlock(startIndex)
    this.filter.pushInputBlock(this.reference.aligned)
    if (startIndex - this.sampleIndex > -BLOCK_SAMPLES)
      this.filter.predictBlock(startIndex, this.predictions)
    else this.tracker.invalidateSamples(0)
  }

  private constrainDelay(): void {
    const delaySamples = this.delaySamples
    if (delaySamples < this.minDelaySamples)
      this.moveFilter(this.minDelaySamples + MIN_DIRECT_TAP)
    else if (delaySamples > MAX_DELAY_SAMPLES)
      this.moveFilter(this.hintDelaySamples)
  }

  private followDelayEstimate(directDelaySamples: i32): void {
    const hasFeedback = this.tracker.detector.hasFeedback
    if (directDelaySamples == 0) {
      if (!hasFeedback && ++this.emptyScanCount >= MAX_EMPTY_SCAN_COUNT)
        this.moveFilter(this.hintDelaySamples)
      return
    }
    this.emptyScanCount = 0
    const directTap = directDelaySamples - this.delaySamples
    const isAmbiguous = directDelaySamples < MIN_UNAMBIGUOUS_DELAY_SAMPLES
    if (
      directTap >= MIN_DIRECT_TAP &&
      (directTap <= MAX_DIRECT_TAP || isAmbiguous)
    )
      return

    const tapCount = directTap - TARGET_DIRECT_TAP
    const discardsPath =
      this.filter.computeEnergy(tapCount, tapCount + FILTER_TAPS) <
      MIN_RETAINED_ENERGY_SHARE * this.filter.computeEnergy(0, FILTER_TAPS)
    if (this.tracker.detector.isCancelling && discardsPath) return
    this.moveFilter(isAmbiguous ? 0 : directDelaySamples - TARGET_DIRECT_TAP)
  }

  /** Changes the bulk delay, and keeps the taps that remain within the filter. */
  private moveFilter(delaySamples: i32): void {
    const tapCount = max(this.minDelaySamples, delaySamples) - this.delaySamples
    if (tapCount == 0) return
    this.reference.lagSamples += f64(tapCount)
    this.filter.shiftTaps(tapCount)
    this.filter.inputEndIndex =
      (this.sampleIndex & ~(BLOCK_SAMPLES - 1)) -
      INPUT_BLOCK_COUNT * BLOCK_SAMPLES
    this.tracker.estimator.restart(REALIGNED_RELATIVE_VARIANCE)
    this.tracker.invalidateSamples(0)
  }
}
