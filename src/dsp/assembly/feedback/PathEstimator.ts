import { Spectrum } from '../primitives/Spectrum'
import { computeDotProduct } from '../primitives/vector'
import { CouplingDetector } from './CouplingDetector'
import {
  BAND_EDGE_BIN,
  BLOCK_SAMPLES,
  convertDbToPower,
  EARLY_PARTITION_COUNT,
  EARLY_SEGMENT_COUNT,
  HOP_SAMPLES,
  HOP_SECONDS,
  LOW_EDGE_BIN,
  VOICE_END_BIN,
  WINDOW_SAMPLES,
} from './dimensions'
import { GainTracker } from './GainTracker'
import { Harmonicity } from './Harmonicity'
import { LoudspeakerLimiter } from './LoudspeakerLimiter'
import { MOTION_TERM_COUNT } from './MotionModel'
import { MovingPathFilter } from './MovingPathFilter'
import { Observation } from './Observation'
import { PathFilter } from './PathFilter'
import { ProcessNoise } from './ProcessNoise'
import { Regression } from './Regression'
import { ResidualModel } from './ResidualModel'
import { WindowConvolver } from './WindowConvolver'
import { WindowTransform } from './WindowTransform'

/** Loop powers are means over frequency. An unprotected loop howls from about −9 dB. */
class Config {
  /** A loudspeaker that is nearly as loud as the canceller can hold. */
  static readonly priorLoopDb: f32 = 8.2
  /** Even a room with strong resonances is stable below this. */
  static readonly maxStableLoopDb: f32 = -18
  /** Tuned. Lets the filter find a loudspeaker that is turned up from silence. */
  static readonly loopNoiseDbPerSecond: f32 = -15
  static readonly maxLoopNoiseDb: f32 = -8
  /** Tuned. */
  static readonly howlInflationDbPerSecond: f32 = 50
}

/** 512 ms, for a hall. What is only in the side channel does not go round the loop, so less serves. */
const MID_SEGMENT_COUNT: i32 = 8
const SIDE_SEGMENT_COUNT: i32 = 3
/** Everything that an analysis window depends on. */
export const REFERENCE_SPAN_SAMPLES: i32 =
  (MID_SEGMENT_COUNT + 1) * WINDOW_SAMPLES
/** Of a block at −100 dBFS. */
const MIN_SIDE_ENERGY: f32 = 1e-10 * f32(BLOCK_SAMPLES)

/** The first step of each part of a hop's work. A step takes about 1% of a 128-frame block's time. */
enum Step {
  PredictTaps = 1,
  PredictVariances,
  MotionRegressors = PredictVariances + EARLY_PARTITION_COUNT / 2,
  LimiterRegressors = MotionRegressors + MOTION_TERM_COUNT,
  ErrorSpectrum = LimiterRegressors + 1,
  Weights = ErrorSpectrum + 1,
  Fit = Weights + 1,
  EarlyPartitions = Fit + 1,
  MidSegments = EarlyPartitions + EARLY_PARTITION_COUNT,
  SideSegments = MidSegments + (MID_SEGMENT_COUNT - EARLY_SEGMENT_COUNT) / 2,
  Publish = SideSegments + (SIDE_SEGMENT_COUNT + 1) / 2,
  Summarize = Publish + 1,
}

/** Estimates the path from the output's mid and side channels, through the loudspeaker, to the mic. */
export class PathEstimator {
  readonly residual: ResidualModel
  private readonly mid: MovingPathFilter
  private readonly side: PathFilter
  private readonly limiter: LoudspeakerLimiter
  private readonly convolver: WindowConvolver
  private readonly gain: GainTracker
  private readonly regression: Regression
  private readonly observation: Observation
  private readonly processNoise: ProcessNoise = new ProcessNoise()
  private readonly samples: StaticArray<f32> = new StaticArray<f32>(
    WINDOW_SAMPLES
  )
  private readonly slopes: StaticArray<f32> = new StaticArray<f32>(
    WINDOW_SAMPLES
  )
  private readonly trend: Spectrum = new Spectrum(WINDOW_SAMPLES)
  private forwardPower: f32 = 1
  private remainingSideSamples: i32 = 0
  private segmentParity: i32 = 0
  private hasNewTaps: bool = false

  constructor(
    private readonly transform: WindowTransform,
    private readonly detector: CouplingDetector
  ) {
    const convolver = new WindowConvolver()
    const mid = new MovingPathFilter(MID_SEGMENT_COUNT, transform, convolver)
    const side = new PathFilter(SIDE_SEGMENT_COUNT, [], transform, convolver)
    const limiter = new LoudspeakerLimiter(convolver)
    const residual = new ResidualModel(mid, side)
    const gain = new GainTracker([mid, side], residual)
    this.residual = residual
    this.observation = new Observation(transform)
    this.mid = mid
    this.side = side
    this.limiter = limiter
    this.convolver = convolver
    this.gain = gain
    this.regression = new Regression(
      [gain.regressor]
        .concat(mid.listRegressors())
        .concat(limiter.listRegressors())
    )
  }

  get harmonicity(): Harmonicity {
    return this.observation.harmonicity
  }

  get directTap(): i32 {
    return this.mid.directTap
  }

  private get hasSide(): bool {
    return this.remainingSideSamples > 0
  }

  /** The path's power at which the loop has the pessimistic prior. */
  get priorPower(): f32 {
    return convertDbToPower(Config.priorLoopDb) / this.forwardPower
  }

  /** @param power From the mic to the output. It converts the loop powers above to path powers. */
  setForwardPower(power: f32): void {
    this.forwardPower = Mathf.max(power, 0.01)
  }

  /** Forgets the path, and assumes one of about `pathPower`. */
  reset(pathPower: f32): void {
    this.mid.reset(pathPower)
    this.side.reset(0)
    this.limiter.reset()
    this.processNoise.reset()
    this.residual.updateResponses()
    this.hasNewTaps = false
  }

  /** Keeps the path, but allows for one that differs from it by at least `variance`. */
  raiseVariance(variance: f32): void {
    if (variance <= this.residual.filterVariance) return
    this.mid.addVariance(variance - this.residual.filterVariance)
    this.residual.updateResponses()
  }

  /** After a time in which the path could not be observed. */
  assumeMotion(): void {
    this.processNoise.setLevel(0)
  }

  shiftPath(tapCount: i32): void {
    this.mid.shiftPath(tapCount)
    this.side.shiftPath(tapCount)
    this.hasNewTaps = false
  }

  /** Takes the next block of the output after the bulk delay, and overwrites it. */
  pushBlock(
    mid: StaticArray<f32>,
    side: StaticArray<f32>,
    startIndex: i32
  ): void {
    const isStereo =
      computeDotProduct(side, 0, side, 0, BLOCK_SAMPLES) > MIN_SIDE_ENERGY
    this.remainingSideSamples = isStereo
      ? REFERENCE_SPAN_SAMPLES
      : max(0, this.remainingSideSamples - BLOCK_SAMPLES)
    this.limiter.processBlock(mid, side, startIndex)
    this.mid.pushBlock(mid, startIndex)
    if (this.hasSide) this.side.pushBlock(side, startIndex)
  }

  /** The feedback that the latest block causes. */
  predictBlock(hopOffset: i32, output: StaticArray<f32>): void {
    if (hopOffset == 0 && this.hasNewTaps) {
      this.mid.startHop()
      this.hasNewTaps = false
    }
    this.mid.addPrediction(hopOffset, output.fill(0))
    if (this.hasSide) this.side.addPrediction(hopOffset, output)
    this.residual.updateArrival(this.hasSide)
  }

  /** Step 0 of a hop. @param endIndex Of the analysis window, in the blocks that were pushed. */
  analyzeWindow(endIndex: i32): void {
    this.mid.analyzeWindow(endIndex)
    this.limiter.analyzeWindow(endIndex)
    if (this.hasSide) this.side.analyzeWindow(endIndex)
  }

  /** @param isMicValid False if the window of `mic` has a gap or is saturated. */
  runStep(step: i32, mic: StaticArray<f32>, isMicValid: bool): void {
    const mid = this.mid
    const hasCoupling = this.detector.hasCoupling
    if (step == Step.PredictTaps) {
      mid.predictTaps()
      this.slopes.fill(0)
      this.segmentParity ^= 1
    } else if (step < Step.MotionRegressors) {
      const index = 2 * (step - Step.PredictVariances)
      mid.predictVariances(index, this.processNoise)
      mid.predictVariances(index + 1, this.processNoise)
    } else if (step < Step.LimiterRegressors) {
      if (hasCoupling)
        mid.computeMotionRegressor(step - Step.MotionRegressors, this.slopes)
    } else if (step == Step.LimiterRegressors) {
      if (hasCoupling) this.limiter.computeRegressors(mid)
      mid.computeTrend(this.trend)
    } else if (step == Step.ErrorSpectrum) {
      this.computeError(mic)
    } else if (step == Step.Weights) {
      this.weighError(mic)
      if (!isMicValid) this.observation.clearWeights()
    } else if (step == Step.Fit) {
      if (isMicValid) this.fitParameters(mic)
      else this.processNoise.clearGrowth()
    } else if (step < Step.MidSegments) {
      mid.correctEarlyPartition(step - Step.EarlyPartitions, this.observation)
    } else if (step < Step.SideSegments) {
      this.adaptSegmentPair(
        mid,
        EARLY_SEGMENT_COUNT + 2 * (step - Step.MidSegments)
      )
    } else if (step < Step.Publish) {
      if (this.hasSide)
        this.adaptSegmentPair(this.side, 2 * (step - Step.SideSegments))
    } else if (step == Step.Publish) {
      mid.publishEarlyTaps()
      this.hasNewTaps = true
    } else if (step == Step.Summarize) {
      if (hasCoupling) this.inflateHowlingBins()
      // Taps that cancel nothing are mostly noise, and a prior drawn from them would feed on itself.
      if (this.detector.isCancelling) {
        const pathPower = this.residual.computePathPower()
        mid.raisePriors(mid, pathPower)
        this.side.raisePriors(mid, pathPower)
      }
      if (!hasCoupling) this.addLoopNoise()
      this.residual.updateResponses()
    }
  }

  /** Adapts one of the two segments from `firstIndex`, in turn. */
  private adaptSegmentPair(filter: PathFilter, firstIndex: i32): void {
    const index = firstIndex + this.segmentParity
    if (index < filter.segmentCount)
      filter.adaptLateSegment(index, this.observation, this.processNoise)
  }

  /** Predicts the whole window again with the latest taps, and leaves the error in `samples`. */
  private computeError(mic: StaticArray<f32>): void {
    const samples = this.samples
    const slopes = this.slopes
    this.mid.convolveWindow()
    if (this.hasSide) this.side.convolveWindow()
    this.convolver.takeSum(samples)
    this.transform.computeSpectrum(samples, this.gain.regressor.spectrum)
    for (let index = 0; index < WINDOW_SAMPLES; index++) {
      const hopsFromCenter = f32(index - WINDOW_SAMPLES / 2) / f32(HOP_SAMPLES)
      samples[index] =
        mic[index] - samples[index] - hopsFromCenter * slopes[index]
    }
    this.transform.computeSpectrum(samples, this.observation.error)
  }

  private weighError(mic: StaticArray<f32>): void {
    const observation = this.observation
    this.transform.computeSpectrum(mic, observation.mic)
    this.mid.addWindowResidualTo(observation.residualPowers.fill(0))
    if (this.hasSide) this.side.addWindowResidualTo(observation.residualPowers)
    this.harmonicity.analyzeSpectrum(
      this.detector.hasCoupling ? observation.error : observation.mic,
      this.forwardPower *
        this.residual.computeResidualPower(LOW_EDGE_BIN, VOICE_END_BIN)
    )
    observation.updateWeights()
  }

  private fitParameters(mic: StaticArray<f32>): void {
    const observation = this.observation
    this.gain.reportMismatch(observation)
    // Until there is feedback, the taps are noise and only their gain can be fitted.
    if (this.detector.hasCoupling) {
      this.regression.fitError(observation)
      this.mid.applyFit(this.regression)
      this.limiter.applyFit(this.regression)
    } else {
      this.regression.fitError(observation, 1)
    }
    this.gain.applyFit(this.regression)
    if (this.detector.hasCoupling) this.raiseVariance(this.gain.minVariance)
    this.processNoise.updateEstimate(observation, this.trend)
    const loopPower =
      this.forwardPower *
      (this.residual.computePathPower() + this.residual.filterVariance / 16)
    this.detector.analyzeWindow(
      mic,
      this.samples,
      observation,
      loopPower < convertDbToPower(Config.maxStableLoopDb)
    )
  }

  private addLoopNoise(): void {
    const loopVariance =
      this.forwardPower * this.residual.filterVariance +
      convertDbToPower(Config.loopNoiseDbPerSecond) * HOP_SECONDS
    this.raiseVariance(
      Mathf.min(loopVariance, convertDbToPower(Config.maxLoopNoiseDb)) /
        this.forwardPower
    )
  }

  private inflateHowlingBins(): void {
    const factor = convertDbToPower(
      Config.howlInflationDbPerSecond * HOP_SECONDS
    )
    const maxVariance = this.priorPower
    for (let bin = 0; bin < BAND_EDGE_BIN; bin++)
      if (
        this.observation.isVarianceUnderestimated(bin) &&
        this.residual.getResidualPower(bin) < maxVariance
      )
        this.mid.scaleVariances(bin, factor)
  }
}
