import {
  BAND_EDGE,
  BIN_COUNT,
  computeBinPower,
  createSpectrum,
  getBinWeight,
  MIN_BIN_POWER,
  WINDOW_SAMPLES,
} from './dimensions'
import { TonalityTracker } from './TonalityTracker'

/** Share of each neighbouring bin in the estimate of the voice's power. */
const NEIGHBOR_WEIGHT: f32 = 0.14
const NOISE_SCALE: f32 = 1.3
/** A tone gets the full update in every bin of its main lobe, and would otherwise overshoot. */
const RESIDUAL_SCALE: f32 = 1.35
/** Bounds the weight of one bin in the broadband regressions. */
const MIN_RELATIVE_ERROR_POWER: f32 = 0.03
/** Pulls a broadband regression to zero while few bins carry feedback. */
const REGRESSION_PRIOR: f32 = 30

/** The trend correlation omits the bins that a band-limited effect leaves out of the reference. */
const MIN_EXCITED_POWER_RATIO: f32 = 0.0002
const MIN_EXCITED_WEIGHT: f32 = 0.3

const EDGE_BIN: i32 = i32(BAND_EDGE * f32(WINDOW_SAMPLES))

/** The spectra of one analysis window, and the statistics that steer adaptation. */
export class Observation {
  readonly micSpectrum: StaticArray<f32> = createSpectrum()
  /** Mic minus the prediction that was made before the filter had seen this window. */
  readonly priorErrorSpectrum: StaticArray<f32> = createSpectrum()
  /** Mic minus the prediction of the current filter. */
  readonly errorSpectrum: StaticArray<f32> = createSpectrum()
  /** Uncancelled feedback that the filter's variances predict. Summed over the partitions. */
  readonly residualPowers: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  /** The reference filtered by the mean of recent updates. Summed over the partitions. */
  readonly trendSpectrum: StaticArray<f32> = createSpectrum()
  /** Reciprocal of each bin's innovation variance. */
  readonly precisions: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  /** Near 0 while the filter keeps up with the path, and toward 1 while its updates lag. */
  trendCorrelation: f32 = 0
  /** Mean share of the innovation variance that the filter's own variances account for. */
  residualShare: f32 = 0
  /** Relative amount by which the whole path is louder than the filter. */
  gainError: f32 = 0
  /** Time by which the whole path is later than the filter. */
  delayErrorSamples: f32 = 0

  /** From −1 to 1: how much the prediction lowers the mic's power, over the bins that are not tonal. */
  measureCancellation(tonality: TonalityTracker): f32 {
    const tonalityPenalties = tonality.penalties
    const micSpectrum = this.micSpectrum
    const priorErrorSpectrum = this.priorErrorSpectrum
    let cancellation: f32 = 0
    for (let bin = 0; bin < EDGE_BIN; bin++) {
      const micPower = computeBinPower(micSpectrum, bin)
      const errorPower = computeBinPower(priorErrorSpectrum, bin)
      const penalty = tonalityPenalties[bin]
      cancellation +=
        (getBinWeight(bin) * (micPower - errorPower)) /
        ((penalty > 1 ? penalty : 1) * (micPower + errorPower + MIN_BIN_POWER))
    }
    return tonality.aperiodicity * cancellation
  }

  /** Call it after every partition has added to `residualPowers` and `trendSpectrum`. */
  computeStatistics(tonality: TonalityTracker): void {
    const tonalityPenalties = tonality.penalties
    const micSpectrum = this.micSpectrum
    const errorSpectrum = this.errorSpectrum
    const trendSpectrum = this.trendSpectrum
    const residualPowers = this.residualPowers
    const precisions = this.precisions
    let trendCorrelation: f32 = 0
    let excitedWeight: f32 = 0
    let residualShare: f32 = 0
    let gainSum: f32 = 0
    let gainNorm = REGRESSION_PRIOR
    let delaySum: f32 = 0
    let delayNorm = REGRESSION_PRIOR
    let lowerPower: f32 = 0
    let errorPower = computeBinPower(errorSpectrum, 0)
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const upperPower = computeBinPower(
        errorSpectrum,
        min(bin + 1, BIN_COUNT - 1)
      )
      const voicePower =
        errorPower +
        NEIGHBOR_WEIGHT * (lowerPower + upperPower - 2 * errorPower)
      const noisePower = tonalityPenalties[bin] * voicePower + MIN_BIN_POWER
      const binWeight = getBinWeight(bin)
      const residualPower = residualPowers[bin]
      const precision: f32 =
        1 / (RESIDUAL_SCALE * residualPower + NOISE_SCALE * noisePower)
      precisions[bin] = precision
      residualShare += binWeight * residualPower * precision

      const errorReal = errorSpectrum[2 * bin]
      const errorImag = errorSpectrum[2 * bin + 1]
      if (residualPower > MIN_EXCITED_POWER_RATIO * voicePower) {
        excitedWeight += binWeight
        const trendReal = f64(trendSpectrum[2 * bin])
        const trendImag = f64(trendSpectrum[2 * bin + 1])
        const trendPower =
          trendReal * trendReal + trendImag * trendImag + 1e-6 * MIN_BIN_POWER
        trendCorrelation +=
          binWeight *
          f32(
            (trendReal * errorReal + trendImag * errorImag) /
              Math.sqrt(trendPower * (errorPower + MIN_BIN_POWER))
          )
      }

      if (bin < EDGE_BIN) {
        const feedbackReal = micSpectrum[2 * bin] - errorReal
        const feedbackImag = micSpectrum[2 * bin + 1] - errorImag
        const feedbackPower =
          feedbackReal * feedbackReal + feedbackImag * feedbackImag
        const weight: f32 =
          1 / (noisePower + MIN_RELATIVE_ERROR_POWER * feedbackPower)
        const radiansPerSample =
          f32(bin) * ((2 * Mathf.PI) / f32(WINDOW_SAMPLES))
        gainSum +=
          weight * (feedbackReal * errorReal + feedbackImag * errorImag)
        gainNorm += weight * feedbackPower
        delaySum +=
          weight *
          radiansPerSample *
          (feedbackImag * errorReal - feedbackReal * errorImag)
        delayNorm +=
          weight * radiansPerSample * radiansPerSample * feedbackPower
      }
      lowerPower = errorPower
      errorPower = upperPower
    }
    this.trendCorrelation =
      (tonality.aperiodicity * trendCorrelation) /
      Mathf.max(MIN_EXCITED_WEIGHT, excitedWeight)
    this.residualShare = RESIDUAL_SCALE * residualShare
    this.gainError = (tonality.aperiodicity * gainSum) / gainNorm
    this.delayErrorSamples = (tonality.aperiodicity * delaySum) / delayNorm
  }
}
