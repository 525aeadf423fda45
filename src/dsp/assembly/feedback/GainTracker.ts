import { clampValue } from '../primitives/math'
import { computeHopCoefficient } from './dimensions'
import { Observation } from './Observation'
import { PathFilter } from './PathFilter'
import { computeExcessSquare, Regression, Regressor } from './Regression'
import { ResidualModel } from './ResidualModel'

/** All tuned. */
class Config {
  /** Prior change of the loudspeaker's gain per hop, and the standard score of a volume step. */
  static readonly gainDeviation: f32 = 0.02
  static readonly volumeStepScore: f32 = 6.8
  /** A gain error beyond this standard score counts as residual feedback, with this weight. */
  static readonly mismatchScore: f32 = 1.6
  static readonly mismatchWeight: f32 = 1.6
  /** The partitions follow a smaller step up by themselves. */
  static readonly minStepGain: f32 = 1.2
  /** A step up scales the variance too, but not beyond this multiple of the path's power. */
  static readonly maxStepVariance: f32 = 4
  /** A gain that has recently fallen below this leaves a variance, relative to the path's power. */
  static readonly fallThreshold: f32 = 0.95
  static readonly variancePerFall: f32 = 2.5
  static readonly fallMs: f32 = 300
}

/**
 * Follows the gain of the whole path. A step up scales the taps' errors with them. A fall can mean
 * that the path has changed and no longer matches the taps, so it adds uncertainty too.
 */
export class GainTracker {
  /** Its spectrum is the predicted feedback. */
  readonly regressor: Regressor = new Regressor(
    Config.gainDeviation,
    0,
    Config.volumeStepScore
  )
  private recentLogGain: f32 = 0

  constructor(
    private readonly filters: PathFilter[],
    private readonly residual: ResidualModel
  ) {}

  /** What the recent fall of the gain implies. */
  get minVariance(): f32 {
    return (
      Config.variancePerFall *
      (Config.fallThreshold - Mathf.exp(this.recentLogGain)) *
      this.residual.computePathPower()
    )
  }

  /** Call before the fit removes the mismatch from the error. */
  reportMismatch(observation: Observation): void {
    const prediction = this.regressor.spectrum
    const errorSquare = computeExcessSquare(
      observation.computeInnerProduct(prediction, observation.error),
      observation.computeInnerProduct(prediction, prediction),
      Config.mismatchScore
    )
    this.residual.reportMismatch(
      Config.mismatchWeight * Mathf.min(1, errorSquare)
    )
  }

  applyFit(regression: Regression): void {
    const gain = clampValue(1 + regression.getEstimate(this.regressor), 0.3, 4)
    this.recentLogGain +=
      Mathf.log(gain) -
      computeHopCoefficient(Config.fallMs) * this.recentLogGain
    for (let index = 0; index < this.filters.length; index++)
      this.filters[index].scaleTaps(gain)
    if (gain < Config.minStepGain) return
    const powerFactor = gain * gain
    const maxVariance =
      Config.maxStepVariance * powerFactor * this.residual.computePathPower()
    const varianceFactor = clampValue(
      maxVariance / this.residual.filterVariance,
      1,
      powerFactor
    )
    for (let index = 0; index < this.filters.length; index++)
      this.filters[index].scalePartitions(powerFactor, varianceFactor)
  }
}
