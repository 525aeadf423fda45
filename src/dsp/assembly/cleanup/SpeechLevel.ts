import { NOMINAL_SPEECH_RMS } from '../constants'

/** The speech-level estimate at one point of the signal path. It changes at control-block boundaries. */
export class SpeechLevel {
  speechRms: f32 = NOMINAL_SPEECH_RMS
  /** False in pauses, and while the estimate is falling toward a quieter talker. */
  isSpeechActive: bool = false
  /** The estimate is still rising quickly toward the speech. */
  isRising: bool = false
  /** Weight that the latest update left to earlier input: below 1 while a louder talker takes over. */
  historyWeight: f32 = 1
  /** Fraction of `speechRms` that separates the softest speech from room noise. */
  relativePauseThreshold: f32 = 0
}
