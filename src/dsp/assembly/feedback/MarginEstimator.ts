import { FeedbackMarginId } from '../../src/abi'
import { convertGainToDb } from '../primitives/math'
import { convertDbToPower, LOW_EDGE_BIN, VOICE_END_BIN } from './dimensions'
import { ResidualModel } from './ResidualModel'

/** Calibrated on the scenarios of the benchmark. */
class Config {
  /** The margin is low from this loop power before the canceller, or this one after it. */
  static readonly lowPathDb: f32 = 8
  static readonly lowResidualDb: f32 = -9
  /** In a weak loop, a larger residual is only the voice's noise in the estimate. */
  static readonly maxResidualRatio: f32 = 0.2
  /** From there to the point where the voice is audibly lowered. */
  static readonly exceededDb: f32 = 8
  static readonly averagingSeconds: f32 = 1.5
  static readonly hysteresisDb: f32 = 1
  /** Until then, the residual shows how little the filter has learnt, and not what it can hold. */
  static readonly learningSeconds: f32 = 5
  /** With no sign of feedback, a residual below this shows that there is none. */
  static readonly noFeedbackDb: f32 = -3
}

/** Rates the loop gain against the most that feedback control can hold in this room. */
export class MarginEstimator {
  private rating: i32 = FeedbackMarginId.Unknown
  /** Relative to the boundary between an ample and a low margin. */
  private loadDb: f32 = 0
  private coupledSeconds: f32 = 0

  constructor(
    private readonly stepSeconds: f32,
    private readonly residual: ResidualModel
  ) {}

  /** A `FeedbackMarginId`. */
  get margin(): i32 {
    return this.rating
  }

  /** The gain that can be added before the margin is exceeded. */
  get headroomDb(): f32 {
    return Config.exceededDb - this.loadDb
  }

  /** @param forwardPower From the mic to the output. */
  updateMargin(hasCoupling: bool, forwardPower: f32): void {
    const pathPower =
      forwardPower * this.residual.computePathPower(LOW_EDGE_BIN, VOICE_END_BIN)
    const residualPower =
      forwardPower *
      this.residual.computeResidualPower(LOW_EDGE_BIN, VOICE_END_BIN)
    const load =
      pathPower / convertDbToPower(Config.lowPathDb) +
      Mathf.min(residualPower, Config.maxResidualRatio * pathPower) /
        convertDbToPower(Config.lowResidualDb)
    this.loadDb +=
      (this.stepSeconds / Config.averagingSeconds) *
      (convertGainToDb(load + 0.1) / 2 - this.loadDb)
    this.coupledSeconds = hasCoupling
      ? Mathf.min(
          this.coupledSeconds + this.stepSeconds,
          Config.learningSeconds
        )
      : 0
    const isKnown = hasCoupling
      ? this.rating != FeedbackMarginId.Unknown ||
        this.coupledSeconds == Config.learningSeconds ||
        pathPower > convertDbToPower(Config.lowPathDb + Config.exceededDb)
      : residualPower < convertDbToPower(Config.noFeedbackDb)
    if (!isKnown) this.rating = FeedbackMarginId.Unknown
    // With no coupling, the load is only the noise of new taps.
    else this.rating = hasCoupling ? this.rateLoad() : FeedbackMarginId.Ample
  }

  private rateLoad(): i32 {
    if (this.exceedsBoundary(Config.exceededDb, FeedbackMarginId.Exceeded))
      return FeedbackMarginId.Exceeded
    return this.exceedsBoundary(0, FeedbackMarginId.Low)
      ? FeedbackMarginId.Low
      : FeedbackMarginId.Ample
  }

  private exceedsBoundary(boundaryDb: f32, ratingAbove: i32): bool {
    if (this.rating == FeedbackMarginId.Unknown) return this.loadDb > boundaryDb
    return (
      this.loadDb >
      boundaryDb +
        (this.rating >= ratingAbove
          ? -Config.hysteresisDb
          : Config.hysteresisDb)
    )
  }
}
