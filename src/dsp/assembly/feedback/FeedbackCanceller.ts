import { CLIP_THRESHOLD } from '../constants'
import { Ramp } from '../primitives/Ramp'
import {
  BLOCK_SAMPLES,
  getDecimationFactor,
  STEP_SAMPLES,
  WINDOW_SAMPLES,
} from './dimensions'
import { Harmonicity } from './Harmonicity'
import { OutputHistory } from './OutputHistory'
import { PathTracker } from './PathTracker'
import { Decimator, Interpolator, KERNEL_DELAY } from './resampling'
import { ResidualModel } from './ResidualModel'
import { SampleHistory } from './SampleHistory'
import { SaturationDetector } from './SaturationDetector'

const ENGAGE_RAMP_MS: f32 = 15

/**
 * Subtracts the predicted loudspeaker sound from the mic, frame by frame. The loop's own delay
 * covers the block convolution and the resampling, so the voice is not delayed.
 *
 * Time is counted in frames of the mic as they were captured: dropped frames advance that clock
 * and inserted frames do not, so the filter and its input stay aligned across both.
 */
export class FeedbackCanceller {
  private readonly tracker: PathTracker
  private readonly mic: SampleHistory
  private readonly output: OutputHistory
  private readonly saturation: SaturationDetector
  private readonly decimator: Decimator
  private readonly interpolator: Interpolator
  private readonly prediction: StaticArray<f32> = new StaticArray<f32>(
    BLOCK_SAMPLES
  )
  private readonly depth: Ramp
  private readonly factor: i32
  private readonly samplesPerMs: f32
  /** The newest sample that the interpolator needs, `KERNEL_DELAY` ahead of the present frame. */
  private sampleIndex: i32 = KERNEL_DELAY
  private phase: i32 = 0
  private predictedEndIndex: i32 = 0
  /** Dropped minus inserted frames. */
  private slipFrames: i32 = 0
  private pendingZeroCount: i32 = 0

  constructor(sampleRate: f32) {
    const factor = getDecimationFactor(sampleRate)
    const mic = new SampleHistory(2 * WINDOW_SAMPLES)
    const output = new OutputHistory(factor)
    const saturation = new SaturationDetector(sampleRate)
    this.tracker = new PathTracker(factor, mic, output, saturation)
    this.mic = mic
    this.output = output
    this.saturation = saturation
    this.decimator = new Decimator(factor, 3)
    this.interpolator = new Interpolator(factor)
    this.depth = new Ramp(sampleRate, ENGAGE_RAMP_MS, 0)
    this.factor = factor
    this.samplesPerMs = sampleRate / f32(factor) / 1000
  }

  get residual(): ResidualModel {
    return this.tracker.residual
  }

  get hasCoupling(): bool {
    return this.tracker.hasCoupling
  }

  get harmonicity(): Harmonicity {
    return this.tracker.harmonicity
  }

  get isHowling(): bool {
    return this.tracker.isHowling
  }

  /** 0 while unknown. */
  get measuredRoundTripMs(): f32 {
    return f32(this.tracker.measuredDelaySamples) / this.samplesPerMs
  }

  private get hasPrediction(): bool {
    return (
      u32(this.predictedEndIndex - this.sampleIndex - 1) < u32(BLOCK_SAMPLES)
    )
  }

  setReportedLatencyMs(latencyMs: f32): void {
    this.tracker.setReportedDelay(i32(latencyMs * this.samplesPerMs))
  }

  setForwardPower(power: f32): void {
    this.tracker.setForwardPower(power)
  }

  /** @param frameCount Positive: mic frames dropped. Negative: zero frames about to be inserted. */
  reportDiscontinuity(frameCount: i32): void {
    this.pendingZeroCount -= frameCount
    if (this.pendingZeroCount >= 0) return
    this.slipFrames -= this.pendingZeroCount
    this.skipFrames(-this.pendingZeroCount)
  }

  /** Frames that the mic did not deliver. */
  skipFrames(frameCount: i32): void {
    this.sampleIndex += (this.phase + frameCount) / this.factor
    this.phase = (this.phase + frameCount) % this.factor
    this.pendingZeroCount = 0
    this.tracker.reportGap(this.slipFrames / this.factor)
  }

  /** The phone may have been moved while the mic was closed. */
  reopenMic(): void {
    this.tracker.assumeMotion()
  }

  @inline
  pushOutputFrame(left: f32, right: f32): void {
    this.output.pushFrame(left, right)
  }

  @inline
  processMicFrame(micFrame: f32): f32 {
    if (this.pendingZeroCount > 0 && micFrame == 0) {
      this.pendingZeroCount--
      this.tracker.reportGap(--this.slipFrames / this.factor)
      return 0
    }
    const depth = this.depth.advanceValue()
    const feedback: f32 = depth > 0 ? depth * this.predictFrame(micFrame) : 0
    // Where the feedback alone has clipped the mic, it is the best estimate of the lost frame.
    const isLost =
      Mathf.abs(micFrame) >= CLIP_THRESHOLD &&
      feedback * micFrame > micFrame * micFrame
    const frame = isLost ? feedback : micFrame
    this.saturation.analyzeFrame(micFrame)
    this.decimator.pushFrame(frame)
    if (++this.phase == this.factor) this.finishSample()
    return frame - feedback
  }

  /** While the prediction catches up after a jump, the whole mic counts as feedback. */
  private predictFrame(micFrame: f32): f32 {
    return this.hasPrediction
      ? this.interpolator.computeFrame(
          this.sampleIndex & (BLOCK_SAMPLES - 1),
          this.phase
        )
      : micFrame
  }

  private finishSample(): void {
    this.phase = 0
    const sampleIndex = ++this.sampleIndex
    const micIndex = sampleIndex - 2 * KERNEL_DELAY
    this.mic.setSample(micIndex, this.decimator.computeSample())
    if ((sampleIndex & (STEP_SAMPLES - 1)) != 0 || !this.advancePrediction())
      return
    if (this.tracker.getHopOffset(sampleIndex) == 0)
      this.tracker.startHop(micIndex + 1)
    this.tracker.runStep()
    this.depth.setTarget(this.tracker.hasCoupling ? 1 : 0)
  }

  /** Returns whether the prediction has reached the present. */
  private advancePrediction(): bool {
    const previousBlockIndex =
      (this.sampleIndex & -BLOCK_SAMPLES) - BLOCK_SAMPLES
    if (
      u32(this.predictedEndIndex - previousBlockIndex) > u32(2 * BLOCK_SAMPLES)
    )
      this.predictedEndIndex = previousBlockIndex
    while (!this.hasPrediction) {
      if (!this.tracker.predictBlock(this.predictedEndIndex, this.prediction))
        return false
      this.interpolator.pushBlock(this.prediction)
      this.predictedEndIndex += BLOCK_SAMPLES
    }
    return true
  }
}
