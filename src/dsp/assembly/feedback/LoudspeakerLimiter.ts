import { clampValue, convertDbToGain } from '../primitives/math'
import { createSpectra, Spectrum } from '../primitives/Spectrum'
import {
  BLOCK_SAMPLES,
  EARLY_TAPS,
  HOP_SAMPLES,
  NOMINAL_RATE,
} from './dimensions'
import { PathFilter } from './PathFilter'
import { Regression, Regressor } from './Regression'
import { Ring } from './Ring'
import { SampleHistory } from './SampleHistory'
import { SEGMENT_FFT_SIZE, WindowConvolver } from './WindowConvolver'

class Config {
  /** Typical of portable loudspeakers. Actual releases of 50 to 500 ms fit nearly as well. */
  static readonly releaseMs: f32 = 150
  /** The threshold stays this far below the recent peak, where the signal says something about it. */
  static readonly minThresholdDb: f32 = -12
  static readonly maxThresholdDb: f32 = -3
  static readonly peakDecayDbPerSecond: f32 = 0.7
  /** Tuned. Prior changes per hop; the threshold's is in nepers. */
  static readonly depthDeviation: f32 = 0.041
  static readonly thresholdDeviation: f32 = 0.12
  /** Tuned. A change applies only to later samples, so the next hops still show the old error. */
  static readonly damping: f32 = 14
}

/** −120 dBFS. */
const MIN_ENVELOPE: f32 = 1e-6

/** The derivative of the limiter's output with respect to one of its parameters. */
class Sensitivity {
  readonly history: SampleHistory = new SampleHistory(
    2 * EARLY_TAPS + SEGMENT_FFT_SIZE
  )
  readonly inputs: Ring<Spectrum> = new Ring<Spectrum>(
    createSpectra(EARLY_TAPS / HOP_SAMPLES, SEGMENT_FFT_SIZE)
  )

  constructor(readonly regressor: Regressor) {}
}

/**
 * Models the loudspeaker's peak limiter ahead of the linear path, so that its gain is predicted
 * and not chased. The threshold and the depth are learnt; depth 0 is a linear loudspeaker.
 */
export class LoudspeakerLimiter {
  private readonly depthSensitivity: Sensitivity = new Sensitivity(
    new Regressor(Config.depthDeviation, Config.damping)
  )
  private readonly thresholdSensitivity: Sensitivity = new Sensitivity(
    new Regressor(Config.thresholdDeviation, Config.damping)
  )
  private envelope: f32 = 0
  private peak: f32 = 0
  private threshold: f32 = 1
  private depth: f32 = 0

  constructor(private readonly convolver: WindowConvolver) {}

  listRegressors(): Regressor[] {
    return [
      this.depthSensitivity.regressor,
      this.thresholdSensitivity.regressor,
    ]
  }

  reset(): void {
    this.depth = 0
  }

  /** Limits a block of both channels in place. */
  processBlock(
    mid: StaticArray<f32>,
    side: StaticArray<f32>,
    startIndex: i32
  ): void {
    const release: f32 = 1 - 1000 / (Config.releaseMs * NOMINAL_RATE)
    const minThresholdRatio = convertDbToGain(Config.minThresholdDb)
    const depth = Mathf.max(0, this.depth)
    for (let offset = 0; offset < BLOCK_SAMPLES; offset++) {
      const sample = mid[offset]
      this.envelope = Mathf.max(
        Mathf.abs(sample) + MIN_ENVELOPE,
        release * this.envelope
      )
      if (this.envelope > this.peak) {
        this.peak = this.envelope
        this.threshold = Mathf.max(
          this.threshold,
          minThresholdRatio * this.peak
        )
      }
      const reduction = Mathf.max(0, 1 - this.threshold / this.envelope)
      mid[offset] *= 1 - depth * reduction
      side[offset] *= 1 - depth * reduction
      this.depthSensitivity.history.setSample(
        startIndex + offset,
        -sample * reduction
      )
      this.thresholdSensitivity.history.setSample(
        startIndex + offset,
        reduction > 0 ? sample * depth * (1 - reduction) : 0
      )
    }
    this.peak *= convertDbToGain(
      (-Config.peakDecayDbPerSecond * f32(BLOCK_SAMPLES)) / NOMINAL_RATE
    )
  }

  analyzeWindow(endIndex: i32): void {
    this.convolver.transformInput(
      this.depthSensitivity.history,
      endIndex,
      this.depthSensitivity.inputs.recycleOldest()
    )
    this.convolver.transformInput(
      this.thresholdSensitivity.history,
      endIndex,
      this.thresholdSensitivity.inputs.recycleOldest()
    )
  }

  computeRegressors(filter: PathFilter): void {
    filter.computeEarlyResponse(
      this.depthSensitivity.inputs,
      this.depthSensitivity.regressor.spectrum
    )
    filter.computeEarlyResponse(
      this.thresholdSensitivity.inputs,
      this.thresholdSensitivity.regressor.spectrum
    )
  }

  applyFit(regression: Regression): void {
    // Below 0 the depth acts as 0, so that noise in the estimate leaves a linear loudspeaker alone.
    this.depth = clampValue(
      this.depth + regression.getEstimate(this.depthSensitivity.regressor),
      -0.2,
      1
    )
    this.threshold = clampValue(
      this.threshold *
        Mathf.exp(regression.getEstimate(this.thresholdSensitivity.regressor)),
      this.peak * convertDbToGain(Config.minThresholdDb),
      this.peak * convertDbToGain(Config.maxThresholdDb)
    )
  }
}
