import { BATCH_COUNT, DelayEstimator, LAG_SAMPLES } from './DelayEstimator'
import {
  createSpectrum,
  HOP_SAMPLES,
  KERNEL_TAPS,
  PARTITION_COUNT,
  STEP_SAMPLES,
  WINDOW_SAMPLES,
} from './dimensions'
import { DominantTone } from './DominantTone'
import { FeedbackDetector } from './FeedbackDetector'
import { HumMask } from './HumMask'
import { Observation } from './Observation'
import { PathEstimator } from './PathEstimator'
import { PathFilter } from './PathFilter'
import { ReferenceSignal } from './ReferenceSignal'
import { SampleHistory } from './SampleHistory'
import { TonalityTracker } from './TonalityTracker'
import { WindowedTransform } from './WindowedTransform'

// The first step of each stage. A hop has 32 steps.
const MIC_STEP: i32 = WINDOW_SAMPLES / HOP_SAMPLES
const TONALITY_STEP: i32 = MIC_STEP + 1
const OUTPUT_STEP: i32 = TONALITY_STEP + 1
const REFERENCE_STEP: i32 = OUTPUT_STEP + 1
const RESIDUAL_STEP: i32 = REFERENCE_STEP + 1
const STATISTICS_STEP: i32 = RESIDUAL_STEP + PARTITION_COUNT / 2
const ADAPTATION_STEP: i32 = STATISTICS_STEP + 1
/** After the first partition, the partitions alternate with the delay estimator's lighter batches. */
const DELAY_STEP: i32 = ADAPTATION_STEP + 4

/** Analyses each hop's window and adapts the path filter, a step at a time during the next hop. */
export class PathTracker {
  readonly estimator: PathEstimator
  readonly detector: FeedbackDetector = new FeedbackDetector()
  readonly delayEstimator: DelayEstimator = new DelayEstimator()
  readonly dominantTone: DominantTone = new DominantTone()
  private readonly tonality: TonalityTracker = new TonalityTracker()
  private readonly humMask: HumMask = new HumMask()
  private readonly transform: WindowedTransform
  private readonly observation: Observation
  private readonly micHistory: SampleHistory = new SampleHistory(
    2 * WINDOW_SAMPLES
  )
  private readonly priorErrors: SampleHistory = new SampleHistory(
    2 * WINDOW_SAMPLES
  )
  private readonly errors: SampleHistory = new SampleHistory(WINDOW_SAMPLES)
  private readonly outputSpectrum: StaticArray<f32> = createSpectrum()
  private validSampleCount: i32 = 0
  private isWindowValid: bool = false

  constructor(
    private readonly filter: PathFilter,
    private readonly reference: ReferenceSignal
  ) {
    const transform = new WindowedTransform()
    const observation = new Observation()
    this.transform = transform
    this.observation = observation
    this.estimator = new PathEstimator(
      filter,
      reference,
      observation,
      transform
    )
  }

  /** Can be true before the filter has learnt enough to be applied. */
  get hearsLoudspeaker(): bool {
    return this.detector.hasFeedback || this.delayEstimator.hasPeak
  }

  reset(): void {
    this.micHistory.reset()
    this.priorErrors.reset()
    this.tonality.reset()
    this.humMask.reset()
    this.dominantTone.reset()
    this.detector.reset()
    this.delayEstimator.reset()
    this.estimator.dynamics.reset()
    this.estimator.restart(0)
    this.validSampleCount = WINDOW_SAMPLES
    this.isWindowValid = false
  }

  /** After a howl: applies the filter, and relearns a path of up to `unmodeledLoopPower`. */
  assumeNewPath(unmodeledLoopPower: f32): void {
    this.detector.confirmFeedback()
    this.estimator.raiseVariance(unmodeledLoopPower)
    // The step sizes of the current hop were computed from the old variances.
    this.isWindowValid = false
  }

  /** Excludes every window that holds an earlier sample or one of the next `sampleCount`. */
  invalidateSamples(sampleCount: i32): void {
    this.validSampleCount = min(
      this.validSampleCount,
      -sampleCount - KERNEL_TAPS
    )
    this.isWindowValid = false
  }

  @inline
  pushSample(sampleIndex: i32, micSample: f32, predictedSample: f32): void {
    this.micHistory.setSample(sampleIndex, micSample)
    this.priorErrors.setSample(sampleIndex, micSample - predictedSample)
    if (this.validSampleCount < WINDOW_SAMPLES) this.validSampleCount++
  }

  /**
   * Call it every `STEP_SAMPLES`. Returns whether the delay estimator has a new result.
   *
   * @param slipSamples How far the mic stream's index is ahead of the reference's.
   */
  runStep(sampleIndex: i32, slipSamples: i32): bool {
    const endIndex = sampleIndex & ~(HOP_SAMPLES - 1)
    const step = (sampleIndex - endIndex) / STEP_SAMPLES
    if (step == 0) this.isWindowValid = this.validSampleCount >= WINDOW_SAMPLES
    if (step >= DELAY_STEP && (step - DELAY_STEP) % 2 == 0)
      return this.runDelayStep(endIndex, (step - DELAY_STEP) / 2)

    // The delay estimator needs these spectra for every window, also one that the filter skips.
    const observation = this.observation
    if (step == MIC_STEP) {
      this.transform.computeSpectrum(
        this.micHistory,
        endIndex,
        observation.micSpectrum
      )
    } else if (step == TONALITY_STEP) {
      this.transform.computeSpectrum(
        this.priorErrors,
        endIndex,
        observation.priorErrorSpectrum
      )
      this.tonality.analyzeSpectrum(
        this.detector.hasFeedback
          ? observation.priorErrorSpectrum
          : observation.micSpectrum
      )
      this.humMask.applyMask(observation.micSpectrum, this.tonality)
      this.dominantTone.analyzeHop(
        this.tonality.powers,
        this.estimator.dynamics.trendCorrelation
      )
    } else if (step == OUTPUT_STEP) {
      this.transform.computeSpectrum(
        this.reference.undelayed,
        endIndex - slipSamples,
        this.outputSpectrum
      )
    }
    if (this.isWindowValid) this.runAdaptationStep(endIndex, step, slipSamples)
    return false
  }

  private runAdaptationStep(endIndex: i32, step: i32, slipSamples: i32): void {
    const estimator = this.estimator
    const observation = this.observation
    if (step < MIC_STEP) {
      this.recomputeErrors(endIndex - WINDOW_SAMPLES + step * HOP_SAMPLES)
    } else if (step == MIC_STEP) {
      this.transform.computeSpectrum(
        this.errors,
        endIndex,
        observation.errorSpectrum
      )
    } else if (step == OUTPUT_STEP) {
      this.detector.analyzeHop(
        observation.measureCancellation(this.tonality),
        estimator.loopPower,
        this.delayEstimator.hasPeak || this.dominantTone.isGrowing
          ? 1
          : this.filter.measureDirectShare()
      )
    } else if (step == REFERENCE_STEP) {
      estimator.beginWindow(
        endIndex,
        this.outputSpectrum,
        f32(this.reference.lagSamples - f64(slipSamples))
      )
    } else if (step >= RESIDUAL_STEP && step < STATISTICS_STEP) {
      estimator.predictResidual(endIndex, 2 * (step - RESIDUAL_STEP))
      estimator.predictResidual(endIndex, 2 * (step - RESIDUAL_STEP) + 1)
    } else if (step == STATISTICS_STEP) {
      observation.computeStatistics(this.tonality)
      estimator.dynamics.analyzeObservation(
        observation,
        this.detector.hasFeedback
      )
    } else if (step == ADAPTATION_STEP || (step - ADAPTATION_STEP) % 2 == 1) {
      estimator.adaptPartition(endIndex, (step - ADAPTATION_STEP + 1) / 2)
    }
  }

  /** The filter has changed since these samples arrived, and stale errors would be corrected twice. */
  private recomputeErrors(startIndex: i32): void {
    const errors = this.errors
    const micHistory = this.micHistory
    this.filter.predictHop(startIndex, errors)
    for (let index = startIndex; index != startIndex + HOP_SAMPLES; index++)
      errors.setSample(
        index,
        micHistory.getSample(index) - errors.getSample(index)
      )
  }

  /** One pass of the delay estimator spans two hops. */
  private runDelayStep(endIndex: i32, stepOffset: i32): bool {
    const batchIndex =
      stepOffset + (endIndex % LAG_SAMPLES == 0 ? 0 : BATCH_COUNT / 2)
    if (batchIndex == 0)
      this.delayEstimator.pushWindows(
        this.observation.micSpectrum,
        this.outputSpectrum,
        this.tonality.penalties
      )
    return this.delayEstimator.correlateBatch(batchIndex)
  }
}
