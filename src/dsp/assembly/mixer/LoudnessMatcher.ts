import { Biquad, BUTTERWORTH_Q } from '../primitives/Biquad'
import { getControlRate } from '../primitives/ControlClock'
import {
  clampValue,
  convertDbToGain,
  convertGainToDb,
} from '../primitives/math'
import { OnePole } from '../primitives/OnePole'

const SHORT_TERM_MS: f32 = 30
const AVERAGING_SECONDS: f32 = 3
const MAX_GAIN_DB: f32 = 10
/** −20 dB. Input that the effect rejects by more is out of its band, and must not raise the gain. */
const MIN_POWER_RATIO: f32 = 0.01
/** Until the effect's delay has passed, its output is missing and the ratio means nothing. */
const WARM_UP_SECONDS: f32 = 0.08
const INITIAL_SLEW_DB_PER_SECOND: f32 = 10
/** Too slow to undo a compressor or to be heard as pumping. */
const SETTLED_SLEW_DB_PER_SECOND: f32 = 2
const SETTLING_SECONDS: f32 = 0.8
const RECENT_SECONDS: f32 = 0.25
/** 3 dB. A boost that makes the recent output louder than this was learnt on noise or a tone. */
const MAX_RECENT_POWER_RATIO: f32 = 2
/** Relative to the speech level. A compressor is expected to lift passages quieter than this. */
const MIN_RECENT_DRY_POWER: f32 = 0.25
const MIN_REDUCIBLE_GAIN_DB: f32 = 1
const REDUCTION_SECONDS: f32 = 0.1

/** Short-term mean square behind the K-weighting filter of ITU-R BS.1770. */
class LoudnessDetector {
  readonly meanSquare: OnePole
  private readonly shelfFilter: Biquad
  private readonly highpassFilter: Biquad

  constructor(sampleRate: f32) {
    this.meanSquare = new OnePole(sampleRate)
    this.shelfFilter = new Biquad(sampleRate)
    this.highpassFilter = new Biquad(sampleRate)
    this.meanSquare.setTimeConstant(SHORT_TERM_MS)
    this.shelfFilter.setHighShelf(1500, BUTTERWORTH_Q, 4)
    this.highpassFilter.setHighpass(38, 0.5)
  }

  reset(): void {
    this.meanSquare.reset()
    this.shelfFilter.reset()
    this.highpassFilter.reset()
  }

  @inline
  analyzeSample(sample: f32): void {
    const weighted = this.highpassFilter.processSample(
      this.shelfFilter.processSample(sample)
    )
    this.meanSquare.processLowpass(weighted * weighted)
  }
}

/**
 * Finds the make-up gain that gives an effect's output the K-weighted loudness of its input.
 * No fixed gain can: a telephone band removes most of a bass voice and little of a soprano.
 */
export class LoudnessMatcher {
  gain: f32 = 1
  private readonly dryDetector: LoudnessDetector
  private readonly wetDetector: LoudnessDetector
  private readonly stepSeconds: f32
  private gainDb: f32 = 0
  private dryPower: f32 = 0
  private wetPower: f32 = 0
  private recentDryPower: f32 = 0
  private recentWetPower: f32 = 0
  private isReducingGain: bool = false
  private measuredSeconds: f32 = 0

  constructor(sampleRate: f32) {
    this.dryDetector = new LoudnessDetector(sampleRate)
    this.wetDetector = new LoudnessDetector(sampleRate)
    this.stepSeconds = 1 / getControlRate(sampleRate)
  }

  reset(): void {
    this.dryDetector.reset()
    this.wetDetector.reset()
    this.isReducingGain = false
    this.recentDryPower = 0
    this.recentWetPower = 0
    this.scaleAdaptation(0)
  }

  /** Weights the measurements so far by `weight` in [0, 1], so that the gain adapts sooner. */
  scaleHistory(weight: f32): void {
    this.dryPower *= weight
    this.wetPower *= weight
    this.measuredSeconds *= weight
  }

  /** As `scaleHistory`, and also scales the gain in decibels, which suited another voice. */
  scaleAdaptation(weight: f32): void {
    this.scaleHistory(weight)
    this.gainDb *= weight
    this.gain = convertDbToGain(this.gainDb)
  }

  @inline
  analyzeFrame(drySample: f32, wetSample: f32): void {
    this.dryDetector.analyzeSample(drySample)
    this.wetDetector.analyzeSample(wetSample)
  }

  private reduceExcessGain(dryPower: f32, wetPower: f32): void {
    const coefficient = this.stepSeconds / RECENT_SECONDS
    this.recentDryPower += coefficient * (dryPower - this.recentDryPower)
    this.recentWetPower += coefficient * (wetPower - this.recentWetPower)
    const maxRatio: f32 = this.isReducingGain ? 1 : MAX_RECENT_POWER_RATIO
    const maxPower =
      maxRatio * Mathf.max(this.recentDryPower, MIN_RECENT_DRY_POWER)
    this.isReducingGain =
      this.gainDb > MIN_REDUCIBLE_GAIN_DB &&
      this.gain * this.gain * this.recentWetPower > maxPower
    if (this.isReducingGain)
      this.scaleAdaptation(1 - this.stepSeconds / REDUCTION_SECONDS)
  }

  /** Call once per control block of active speech. */
  adaptGain(speechRms: f32, isLevelRising: bool): void {
    // Without the normalisation, one loud passage would dominate the averages long after it ended.
    const speechPower = speechRms * speechRms
    const dryPower = this.dryDetector.meanSquare.value / speechPower
    const wetPower = this.wetDetector.meanSquare.value / speechPower
    this.reduceExcessGain(dryPower, wetPower)
    // While the level estimate rises, a deficit is temporary, but an excess must be removed at once.
    const minPowerRatio: f32 = isLevelRising ? 1 : MIN_POWER_RATIO
    if (wetPower < minPowerRatio * dryPower) return
    const coefficient = this.stepSeconds / AVERAGING_SECONDS
    this.dryPower += coefficient * (dryPower - this.dryPower)
    this.wetPower += coefficient * (wetPower - this.wetPower)
    this.measuredSeconds = Mathf.min(
      this.measuredSeconds + this.stepSeconds,
      AVERAGING_SECONDS
    )
    if (this.measuredSeconds < WARM_UP_SECONDS) return

    const targetDb = clampValue(
      convertGainToDb(this.dryPower / this.wetPower) / 2,
      -MAX_GAIN_DB,
      MAX_GAIN_DB
    )
    const maxStepDb =
      this.stepSeconds *
      (this.measuredSeconds < SETTLING_SECONDS
        ? INITIAL_SLEW_DB_PER_SECOND
        : SETTLED_SLEW_DB_PER_SECOND)
    this.gainDb += clampValue(targetDb - this.gainDb, -maxStepDb, maxStepDb)
    this.gain = convertDbToGain(this.gainDb)
  }
}
