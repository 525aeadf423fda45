import { getControlRate } from '../primitives/ControlClock'
import { clampValue, convertGainToDb } from '../primitives/math'
import { SpeechLevelEstimator } from './SpeechLevelEstimator'

const CUT_THRESHOLD_DB: f32 = -31
const BOOST_THRESHOLD_DB: f32 = -34
const MAX_CUT_DB: f32 = 18
const MAX_BOOST_DB: f32 = 6
const TOLERANCE_DB: f32 = 0.417
const MAX_FALL_DB_PER_SECOND: f32 = 1000
const MAX_RISE_DB_PER_SECOND: f32 = 150
const BOOST_ATTACK_SECONDS: f32 = 0.0789
const BOOST_HOLD_SECONDS: f32 = 0.2
const BOOST_RELEASE_SECONDS: f32 = 0.04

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
