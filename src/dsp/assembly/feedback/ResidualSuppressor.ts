import { SpectralGrid } from '../spectral/SpectralGrid'
import {
  BAND_EDGE_BIN,
  convertDbToPower,
  getDecimationFactor,
  WINDOW_SAMPLES,
} from './dimensions'
import { Harmonicity } from './Harmonicity'
import { ResidualModel } from './ResidualModel'

class Config {
  /** Tuned. The limit holds the power of the residual loop near the reciprocal of this weight. */
  static readonly limitWeight: f32 = 0.7
  /** Tuned. Spectral subtraction of the residual that is predicted for the present. */
  static readonly subtractionWeight: f32 = 1.5
  static readonly maxSubtractionDb: f32 = 15
  /** Tuned. With more residual than this, the rest is too uncertain to give the talker's level. */
  static readonly maxResidualFraction: f32 = 0.35
  /** Nothing is cancelled above the band edge, and a room's peaks are this far above its mean. */
  static readonly treblePeakDb: f32 = 6
}

/** From 5 kHz: the part of the cancelled band that stands for everything above it. */
const TREBLE_SAMPLE_BIN: i32 = 320

/** Bins of the canceller per bin of `grid`. */
function computeBinRatio(grid: SpectralGrid): f32 {
  return (
    f32(getDecimationFactor(grid.sampleRate) * WINDOW_SAMPLES) /
    f32(grid.fftSize)
  )
}

/** The first bin of `grid` above the cancelled band. */
export function computeTrebleBin(grid: SpectralGrid): i32 {
  return i32(f32(BAND_EDGE_BIN) / computeBinRatio(grid))
}

/** The power gain that leaves a weak loop alone, and brings a strong one to 1. */
function limitLoop(loopPower: f32): f32 {
  return 1 / Mathf.sqrt(1 + loopPower * loopPower)
}

/** Lowers each bin as far as the feedback that the canceller leaves in it requires. */
export class ResidualSuppressor {
  private readonly binRatio: f32
  private readonly trebleBin: i32
  private residualFraction: f32 = 0

  constructor(
    grid: SpectralGrid,
    private readonly residual: ResidualModel
  ) {
    this.binRatio = computeBinRatio(grid)
    this.trebleBin = computeTrebleBin(grid)
  }

  /** The part of the latest spectrum's power that is not residual feedback, or 0 if that is uncertain. */
  get voiceFraction(): f32 {
    return this.residualFraction > Config.maxResidualFraction
      ? 0
      : 1 - this.residualFraction
  }

  /**
   * @param powers The voice's spectrum, after the canceller.
   * @param forwardPowers Per bin, the power gain from `gains` to the output.
   */
  multiplyGains(
    powers: StaticArray<f32>,
    forwardPowers: StaticArray<f32>,
    harmonicity: Harmonicity,
    gains: StaticArray<f32>
  ): void {
    const residual = this.residual
    const minPowerGain = convertDbToPower(-Config.maxSubtractionDb)
    let totalPower: f32 = 0
    let explainedPower: f32 = 0
    for (let bin = 0; bin < this.trebleBin; bin++) {
      const lowBin = i32(f32(bin) * this.binRatio + 0.25)
      const highBin = i32(f32(bin) * this.binRatio + 0.75)
      const residualPower: f32 =
        0.5 *
        (residual.getResidualPower(lowBin) + residual.getResidualPower(highBin))
      const arrivingPower: f32 =
        0.5 *
        this.binRatio *
        (residual.getArrivingPower(lowBin) + residual.getArrivingPower(highBin))
      const power: f32 =
        0.5 * powers[bin] +
        0.25 * (powers[abs(bin - 1)] + powers[bin + 1]) +
        1e-20
      // What is left of a held note is the same note, and subtracting it only lowers the voice.
      const subtractionWeight =
        Config.subtractionWeight * (1 - harmonicity.getSustainedAt(lowBin))
      const powerGain =
        limitLoop(Config.limitWeight * residualPower * forwardPowers[bin]) *
        Mathf.max(minPowerGain, 1 - (subtractionWeight * arrivingPower) / power)
      gains[bin] *= Mathf.sqrt(powerGain)
      totalPower += power
      explainedPower += Mathf.min(power, arrivingPower)
    }
    this.residualFraction = explainedPower / totalPower

    const treblePower =
      convertDbToPower(Config.treblePeakDb) *
        residual.computePathPower(TREBLE_SAMPLE_BIN) +
      Config.limitWeight * residual.computeResidualPower(TREBLE_SAMPLE_BIN)
    const trebleGain = Mathf.sqrt(
      limitLoop(treblePower * forwardPowers[this.trebleBin])
    )
    for (let bin = this.trebleBin; bin < gains.length; bin++)
      gains[bin] *= trebleGain
  }
}
