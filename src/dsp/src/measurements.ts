import { MeasurementId } from './abi'

/** In the order of `FeedbackMarginId`. */
export const FEEDBACK_MARGINS = ['unknown', 'ample', 'low', 'exceeded'] as const
export type FeedbackMargin = (typeof FEEDBACK_MARGINS)[number]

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
  }
}
