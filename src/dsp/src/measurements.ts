import { MeasurementId } from './abi'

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
  }
}
