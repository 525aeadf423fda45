import { MeasurementId } from './abi'

/** In the order of `FeedbackMarginId`. */
export const FEEDBACK_MARGINS = ['unknown', 'ample', 'low', 'exceeded'] as const
export type FeedbackMargin = (typeof FEEDBACK_MARGINS)[number]

/** In the order of `PhraseStateId`. `playing` includes the effect's tail and the route's delay. */
const PHRASE_STATES = ['idle', 'listening', 'capturing', 'playing'] as const
export type PhraseState = (typeof PHRASE_STATES)[number]

/** In the order of `SpeakerTestStateId`. */
const SPEAKER_TEST_STATES = [
  'idle',
  'running',
  'detected',
  'undetected',
] as const

export interface MicUsageStatus {
  phraseState: PhraseState
  /** A phrase is stored and can be replayed. */
  hasPhrase: boolean
  speakerTestState: (typeof SPEAKER_TEST_STATES)[number]
  /** From the output through the room to the mic. Valid in the `detected` state. */
  speakerTestDelayMs: number
  /** Peak over frequency of the gain from the output to the mic. Valid in the `detected` state. */
  speakerTestGainDb: number
}

/** Builds the engine status from a host's accessor for the module's `getMeasurement`. */
export function decodeMeasurements(
  getMeasurement: (id: MeasurementId) => number
) {
  return {
    level: getMeasurement(MeasurementId.Level),
    peakLevel: getMeasurement(MeasurementId.PeakLevel),
    isClipping: getMeasurement(MeasurementId.IsClipping) !== 0,
    isHowling: getMeasurement(MeasurementId.IsHowling) !== 0,
    zeroInputMs: getMeasurement(MeasurementId.ZeroInputMs),
    measuredRoundTripMs:
      getMeasurement(MeasurementId.MeasuredRoundTripMs) || null,
    feedbackMargin:
      FEEDBACK_MARGINS[getMeasurement(MeasurementId.FeedbackMargin)]!,
    phraseState: PHRASE_STATES[getMeasurement(MeasurementId.PhraseState)]!,
    hasPhrase: getMeasurement(MeasurementId.HasPhrase) !== 0,
    // The audio thread writes concurrently, so the state is read before its results.
    speakerTestState:
      SPEAKER_TEST_STATES[getMeasurement(MeasurementId.SpeakerTestState)]!,
    speakerTestDelayMs: getMeasurement(MeasurementId.SpeakerTestDelayMs),
    speakerTestGainDb: getMeasurement(MeasurementId.SpeakerTestGainDb),
  }
}
