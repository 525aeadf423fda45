import { BulkDelay } from './BulkDelay'
import { CouplingDetector } from './CouplingDetector'
import { DelayEstimator } from './DelayEstimator'
import {
  BLOCK_SAMPLES,
  convertDbToPower,
  HOP_SAMPLES,
  HOP_SECONDS,
  STEP_COUNT,
  WINDOW_SAMPLES,
} from './dimensions'
import { Harmonicity } from './Harmonicity'
import { OutputHistory } from './OutputHistory'
import { PathEstimator, REFERENCE_SPAN_SAMPLES } from './PathEstimator'
import { ResidualModel } from './ResidualModel'
import { SampleHistory } from './SampleHistory'
import { SaturationDetector } from './SaturationDetector'
import { WindowTransform } from './WindowTransform'

class Config {
  /** A loudspeaker that has been turned on gives the mic this coherence with the output. */
  static readonly strongCoherence: f32 = 0.07
  /** Above it, a peak may be the voice's own. */
  static readonly maxPeakPurity: f32 = 0.5
  /** A saturated mic that has this coherence with the output is saturated by the loudspeaker. */
  static readonly howlCoherence: f32 = 0.03
  /** Through a weaker loop (−4 dB), even a saturated mic cannot saturate itself. */
  static readonly minSaturatingPower: f32 = 0.4
  /** While it may be doing so, the variance grows, from −13 dB of the path's power to 20 dB. */
  static readonly saturationDbPerSecond: f32 = 38
  static readonly minSaturationRatio: f32 = 0.05
  static readonly maxSaturationDb: f32 = 20
}

/** Catching up after a jump is spread out, so that no block of the host pays for all of it. */
const MAX_BLOCKS_PER_CALL: i32 = 4

/** Aligns the `PathEstimator` with the two streams, runs its hops, and restarts it when it is lost. */
export class PathTracker {
  private readonly estimator: PathEstimator
  private readonly detector: CouplingDetector
  private readonly delayEstimator: DelayEstimator
  private readonly delay: BulkDelay
  private readonly midBlock: StaticArray<f32> = new StaticArray<f32>(
    BLOCK_SAMPLES
  )
  private readonly sideBlock: StaticArray<f32> = new StaticArray<f32>(
    BLOCK_SAMPLES
  )
  private readonly micWindow: StaticArray<f32> = new StaticArray<f32>(
    WINDOW_SAMPLES
  )
  /** In the output: the end of the latest block and window that the estimator has received. */
  private blockEndIndex: i32 = 0
  private windowEndIndex: i32 = 0
  /** In the mic. */
  private micEndIndex: i32 = 0
  private remainingInvalidHops: i32 = 0
  private slipSamples: i32 = 0
  private step: i32 = STEP_COUNT
  private forwardPower: f32 = 1

  constructor(
    factor: i32,
    private readonly mic: SampleHistory,
    private readonly output: OutputHistory,
    private readonly saturation: SaturationDetector
  ) {
    const transform = new WindowTransform()
    const detector = new CouplingDetector(transform)
    this.detector = detector
    this.estimator = new PathEstimator(transform, detector)
    this.delayEstimator = new DelayEstimator(transform, mic, output.mid)
    this.delay = new BulkDelay(factor)
  }

  get residual(): ResidualModel {
    return this.estimator.residual
  }

  get hasCoupling(): bool {
    return this.detector.hasCoupling
  }

  /** The mic is saturated, and the loop may be strong enough to be the cause. */
  get isHowling(): bool {
    if (!this.saturation.isSaturated || !this.hasCoupling) return false
    const maxPathPower =
      this.residual.computePathPower() + this.residual.filterVariance
    return (
      maxPathPower * Mathf.min(1, this.forwardPower) > Config.minSaturatingPower
    )
  }

  get harmonicity(): Harmonicity {
    return this.estimator.harmonicity
  }

  get measuredDelaySamples(): i32 {
    return this.delay.measuredSamples
  }

  setForwardPower(power: f32): void {
    this.forwardPower = power
    this.estimator.setForwardPower(power)
  }

  setReportedDelay(samples: i32): void {
    this.delay.setReportedDelay(samples)
  }

  /** The mic has a gap here. @param slipSamples Dropped minus inserted samples, since the start. */
  reportGap(slipSamples: i32): void {
    this.slipSamples = slipSamples
    this.delay.setSlip(slipSamples)
    this.delayEstimator.reset()
    this.remainingInvalidHops = WINDOW_SAMPLES / HOP_SAMPLES + 1
  }

  assumeMotion(): void {
    this.estimator.assumeMotion()
  }

  /** Hops keep to a grid in the output, so that its analysed windows outlast a small change of delay. */
  getHopOffset(micIndex: i32): i32 {
    return (micIndex - this.delay.lagSamples) & (HOP_SAMPLES - 1)
  }

  /** Writes the feedback in the mic's block from `micIndex`. Returns false if it must be called again. */
  predictBlock(micIndex: i32, prediction: StaticArray<f32>): bool {
    if (this.delay.isInvalid) {
      this.delay.reset()
      this.delayEstimator.reset()
      this.restartEstimator(false)
    }
    const endIndex = micIndex + BLOCK_SAMPLES - this.delay.lagSamples
    if (u32(endIndex - this.blockEndIndex) > u32(2 * REFERENCE_SPAN_SAMPLES))
      this.blockEndIndex = endIndex - REFERENCE_SPAN_SAMPLES
    for (let count = 0; this.blockEndIndex != endIndex; count++) {
      if (count == MAX_BLOCKS_PER_CALL) return false
      this.blockEndIndex += BLOCK_SAMPLES
      this.output.mid.readSamples(this.blockEndIndex, this.midBlock)
      this.output.side.readSamples(this.blockEndIndex, this.sideBlock)
      this.estimator.pushBlock(
        this.midBlock,
        this.sideBlock,
        this.blockEndIndex - BLOCK_SAMPLES
      )
    }
    this.estimator.predictBlock(this.getHopOffset(micIndex), prediction)
    return true
  }

  /** Has no effect while the previous hop is still catching up. */
  startHop(micEndIndex: i32): void {
    if (this.step < STEP_COUNT) return
    this.step = 0
    if (micEndIndex - this.micEndIndex != HOP_SAMPLES)
      this.delayEstimator.reset()
    this.micEndIndex = micEndIndex
    this.mic.readSamples(micEndIndex, this.micWindow)
    this.saturation.finishHop()
    this.remainingInvalidHops = max(0, this.remainingInvalidHops - 1)
  }

  runStep(): void {
    const step = this.step
    if (step == STEP_COUNT) return
    if (step == 0) {
      if (this.analyzeNextWindow()) this.step++
      return
    }
    this.estimator.runStep(
      step,
      this.micWindow,
      this.remainingInvalidHops == 0 && !this.saturation.isSaturated
    )
    if (this.isCancelling) this.delayEstimator.reset()
    else
      this.delayEstimator.runStep(
        step,
        this.micEndIndex,
        this.micEndIndex - this.slipSamples,
        this.delay.expectedSamples
      )
    if (++this.step < STEP_COUNT) return
    this.followDelay()
    this.allowForUnknownPath()
  }

  private get isCancelling(): bool {
    return this.detector.isCancelling && !this.saturation.isSaturated
  }

  /** 0 with no peak. */
  private get peakCoherence(): f32 {
    return this.harmonicity.purity < Config.maxPeakPurity
      ? this.delayEstimator.coherence
      : 0
  }

  /** Returns whether it has reached this hop's window, after any that a jump has skipped. */
  private analyzeNextWindow(): bool {
    const endIndex = this.micEndIndex - this.delay.lagSamples
    const distance = endIndex - this.windowEndIndex
    const maxDistance = REFERENCE_SPAN_SAMPLES - WINDOW_SAMPLES
    if (distance <= 0 || distance > maxDistance)
      this.windowEndIndex = endIndex - maxDistance
    this.windowEndIndex += HOP_SAMPLES
    this.estimator.analyzeWindow(this.windowEndIndex)
    return this.windowEndIndex == endIndex
  }

  /** @param isSameLoudspeaker It is then about as loud as before, and the protection stays on. */
  private restartEstimator(isSameLoudspeaker: bool): void {
    const residual = this.estimator.residual
    this.estimator.reset(
      isSameLoudspeaker
        ? residual.computePathPower() + residual.filterVariance
        : this.estimator.priorPower
    )
    this.detector.reset()
    if (isSameLoudspeaker) this.detector.assumeCoupling()
    this.step = STEP_COUNT
  }

  private followDelay(): void {
    const delay = this.delay
    const previousLag = delay.lagSamples
    let hasJumped: bool = false
    if (this.isCancelling) delay.followDirectTap(this.estimator.directTap)
    else if (this.peakCoherence > 0)
      hasJumped = delay.followPeak(this.delayEstimator.delaySamples)
    else if (!this.hasCoupling) hasJumped = delay.advanceTimeout()
    if (hasJumped) this.restartEstimator(this.hasCoupling)
    else if (delay.lagSamples != previousLag)
      this.estimator.shiftPath(delay.lagSamples - previousLag)
  }

  /** Raises the variance on signs of feedback that do not depend on the filter's own estimate. */
  private allowForUnknownPath(): void {
    const estimator = this.estimator
    const coherence = this.peakCoherence
    this.detector.setCoherence(this.delayEstimator.coherence)
    const isImmediate =
      coherence > 0 &&
      this.delayEstimator.isPeakImmediate &&
      this.delay.measuredSamples == 0
    if (
      !this.hasCoupling &&
      (isImmediate || coherence > Config.strongCoherence)
    ) {
      estimator.raiseVariance(estimator.priorPower)
      if (isImmediate) this.detector.assumeCoupling()
    }

    const pathPower = estimator.residual.computePathPower()
    const variance = estimator.residual.filterVariance
    // The comparison also catches NaN.
    if (!(pathPower + variance < 1e8)) this.restartEstimator(false)
    if (!this.saturation.isSaturated) return
    if (this.isHowling) {
      const grownVariance = Mathf.max(
        variance * convertDbToPower(Config.saturationDbPerSecond * HOP_SECONDS),
        Config.minSaturationRatio * pathPower
      )
      estimator.raiseVariance(
        Mathf.min(
          grownVariance,
          convertDbToPower(Config.maxSaturationDb) / this.forwardPower
        )
      )
    } else if (this.saturation.isHowling || coherence > Config.howlCoherence) {
      estimator.raiseVariance(
        Mathf.max(estimator.priorPower, 2 * Config.minSaturatingPower)
      )
      this.detector.assumeCoupling()
    }
  }
}
