import { getControlRate } from '../primitives/ControlClock'
import { clampValue, convertGainToDb } from '../primitives/math'
import { SpeechLevelEstimator } from './SpeechLevelEstimator'

/** Speech between these levels keeps its level. They are low because a boost adds to the loop gain. */
const CUT_THRESHOLD_DB: f32 = -32
const BOOST_THRESHOLD_DB: f32 = -34
/** What the mic gain can make up. */
const MAX_CUT_DB: f32 = 18
/** Within the margin of feedback control in most rooms. */
const MAX_BOOST_DB: f32 = 6
/** Hysteresis, so that the gain ignores the estimate's ripple from syllable to syllable. */
const TOLERANCE_DB: f32 = 0.4
/** The whole range within a syllable's attack, and back within a syllable. */
const MAX_FALL_DB_PER_SECOND: f32 = 1000
const MAX_RISE_DB_PER_SECOND: f32 = 150
/** Tuned: the time in which the estimate finds out whether a louder talker has started. */
const BOOST_ATTACK_SECONDS: f32 = 0.08
/** Bridges consonants. */
const BOOST_HOLD_SECONDS: f32 = 0.2
/** Shorter than most loudspeakers' delay, so that a lower limit holds for the next pass of a loop. */
const BOOST_RELEASE_SECONDS: f32 = 0.04

/**
 * A gain that brings each talker to one level. A cut lasts through pauses. A boost applies only to
 * voiced sound near the talker's level, so that it never lifts noise or residual feedback.
 */
export class Leveller {
  private readonly stepSeconds: f32
  private talkerGainDb: f32 = 0
  private maxBoostDb: f32 = MAX_BOOST_DB
  private boostLimitDb: f32 = 0
  private remainingHoldSeconds: f32 = 0

  constructor(sampleRate: f32) {
    this.stepSeconds = 1 / getControlRate(sampleRate)
  }

  get gainDb(): f32 {
    return Mathf.min(this.talkerGainDb, this.boostLimitDb)
  }

  setMaxBoost(maxBoost: f32): void {
    this.maxBoostDb = Mathf.min(
      convertGainToDb(Mathf.max(maxBoost, 1)),
      MAX_BOOST_DB
    )
  }

  updateControl(estimator: SpeechLevelEstimator, voicing: f32): void {
    const levelDb = convertGainToDb(estimator.speechRms)
    const targetDb = clampValue(
      clampValue(levelDb, BOOST_THRESHOLD_DB, CUT_THRESHOLD_DB) - levelDb,
      -MAX_CUT_DB,
      MAX_BOOST_DB
    )
    const errorDb = targetDb - this.talkerGainDb
    const seconds = estimator.speechWeight * this.stepSeconds
    this.talkerGainDb += clampValue(
      errorDb - clampValue(errorDb, -TOLERANCE_DB, TOLERANCE_DB),
      -MAX_FALL_DB_PER_SECOND * seconds,
      MAX_RISE_DB_PER_SECOND * seconds
    )
    this.updateBoostLimit(estimator.speechWeight * voicing)
  }

  private updateBoostLimit(voiceWeight: f32): void {
    const stepSeconds = this.stepSeconds
    this.remainingHoldSeconds = Mathf.max(
      this.remainingHoldSeconds - stepSeconds,
      voiceWeight * BOOST_HOLD_SECONDS
    )
    const stepDb = MAX_BOOST_DB * stepSeconds
    this.boostLimitDb = clampValue(
      this.maxBoostDb *
        Mathf.min(1, this.remainingHoldSeconds / BOOST_RELEASE_SECONDS),
      this.boostLimitDb - stepDb / BOOST_RELEASE_SECONDS,
      this.boostLimitDb + (voiceWeight * stepDb) / BOOST_ATTACK_SECONDS
    )
  }
}
