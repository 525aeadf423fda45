import { MAX_ROUND_TRIP_LATENCY_MS } from '../../src/abi'
import {
  computeSmoothingCoefficient,
  convertDbToGain,
  convertMsToFrames,
  interpolateExponential,
} from '../primitives/math'
import {
  addProducts,
  LANE_COUNT,
  loadVector,
  storeVector,
  sumLanes,
} from '../primitives/vector'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { getBinCount, getStepRate, WeightedSpectrum } from './WeightedSpectrum'

/** Equal steps on the mel scale. A multiple of `LANE_COUNT`. */
const BAND_COUNT: i32 = 16
const MEL_CORNER_HZ: f32 = 700
const FIT_TIME_CONSTANT_MS: f32 = 2000
/** A song's first chord fits many delays, and the recent error corrects a wrong choice sooner. */
const RECENT_TIME_CONSTANT_MS: f32 = 150
/** The output is given this decay, which is that of a room with 1 s of reverberation. */
const DECAY_DB_PER_SECOND: f32 = 60
/** −30 dB: the fraction of the output that the loudspeaker's distortion spreads over all bins. */
const DISTORTION_POWER_RATIO: f32 = 0.001
/** Keeps the fitted gain at 0 for an output under about −100 dBFS. */
const REGULARIZATION_POWER: f32 = 1e-8
/** +40 dB: above the gain from a phone's own loudspeaker to its mic. */
const MAX_GAIN: f32 = 100
/** 5 dB, for the ripple of a room's response within a band. */
const ECHO_POWER_MARGIN: f32 = 3

/**
 * Finds how much of the mic's power is not an echo of the output, with no knowledge of the delay.
 *
 * For every delay it fits one gain per band by least squares on magnitudes, and it predicts the
 * echo from the delay with the least error. The fit includes the current step, so an echo is
 * explained from its first step on. The residual is taken per bin, where the harmonics of another
 * utterance do not match.
 */
export class EchoPredictor {
  private readonly binCount: i32
  private readonly delayCount: i32
  private readonly bandByBin: StaticArray<i32>
  /** Rings of the output's magnitudes, with one row per step. */
  private readonly binHistory: StaticArray<f32>
  private readonly bandHistory: StaticArray<f32>
  /** Leaky sums, with one row of bands per delay. */
  private readonly crossSums: StaticArray<f32>
  private readonly squareSums: StaticArray<f32>
  private readonly gains: StaticArray<f32>
  private readonly errors: StaticArray<f32>
  private readonly recentErrors: StaticArray<f32>
  private readonly micBands: StaticArray<f32> = new StaticArray<f32>(BAND_COUNT)
  private readonly outputPowers: StaticArray<f32>
  private readonly retention: f32
  private readonly recentRetention: f32
  private readonly powerDecay: f32
  private newestRow: i32 = 0

  constructor(grid: SpectralGrid) {
    const stepRate = getStepRate(grid)
    const binCount = getBinCount(grid)
    const delayCount =
      convertMsToFrames(f32(MAX_ROUND_TRIP_LATENCY_MS), stepRate) + 4
    const bandByBin = new StaticArray<i32>(binCount)
    const cornerBin = MEL_CORNER_HZ / grid.binHz
    for (let band = 1; band < BAND_COUNT; band++) {
      const edge = interpolateExponential(
        cornerBin,
        cornerBin + f32(binCount),
        f32(band) / f32(BAND_COUNT)
      )
      bandByBin.fill(band, i32(edge - cornerBin))
    }
    this.binCount = binCount
    this.delayCount = delayCount
    this.bandByBin = bandByBin
    this.binHistory = new StaticArray<f32>(delayCount * binCount)
    this.bandHistory = new StaticArray<f32>(delayCount * BAND_COUNT)
    this.crossSums = new StaticArray<f32>(delayCount * BAND_COUNT)
    this.squareSums = new StaticArray<f32>(delayCount * BAND_COUNT)
    this.gains = new StaticArray<f32>(delayCount * BAND_COUNT)
    this.errors = new StaticArray<f32>(delayCount)
    this.recentErrors = new StaticArray<f32>(delayCount)
    this.outputPowers = new StaticArray<f32>(binCount)
    this.retention =
      1 - computeSmoothingCoefficient(FIT_TIME_CONSTANT_MS, stepRate)
    this.recentRetention =
      1 - computeSmoothingCoefficient(RECENT_TIME_CONSTANT_MS, stepRate)
    this.powerDecay = convertDbToGain((-2 * DECAY_DB_PER_SECOND) / stepRate)
  }

  reset(): void {
    this.bandHistory.fill(0)
    this.crossSums.fill(0)
    this.squareSums.fill(0)
    this.errors.fill(0)
    this.recentErrors.fill(0)
    this.outputPowers.fill(0)
  }

  /** Call once per step. */
  computeResidualPower(mic: WeightedSpectrum, output: WeightedSpectrum): f32 {
    this.pushOutput(output)
    this.computeBandMagnitudes(mic.powers, this.micBands, 0)
    const errors = this.errors
    const recentErrors = this.recentErrors
    let bestDelay = 0
    let bestRecentDelay = 0
    for (let delay = 0; delay < this.delayCount; delay++) {
      const error = this.fitGains(delay)
      errors[delay] = this.retention * errors[delay] + error
      recentErrors[delay] = this.recentRetention * recentErrors[delay] + error
      if (errors[delay] < errors[bestDelay]) bestDelay = delay
      if (recentErrors[delay] < recentErrors[bestRecentDelay])
        bestRecentDelay = delay
    }
    return Mathf.min(
      this.subtractEcho(mic.powers, bestDelay),
      this.subtractEcho(mic.powers, bestRecentDelay)
    )
  }

  private subtractEcho(micPowers: StaticArray<f32>, delay: i32): f32 {
    const gainOffset = delay * BAND_COUNT
    // Reverberation makes the best fit later than the direct sound.
    const binOffset = this.getRow(max(0, delay - 1)) * this.binCount

    // A common factor follows a jump of the loudspeaker's volume at once.
    let crossSum: f32 = 0
    let squareSum: f32 = REGULARIZATION_POWER
    for (let bin = 0; bin < this.binCount; bin++) {
      const echo =
        this.gains[gainOffset + this.bandByBin[bin]] *
        this.binHistory[binOffset + bin]
      crossSum += echo * Mathf.sqrt(micPowers[bin])
      squareSum += echo * echo
    }
    const factor = Mathf.max(1, crossSum / squareSum)

    let residualPower: f32 = 0
    for (let bin = 0; bin < this.binCount; bin++) {
      const gain = factor * this.gains[gainOffset + this.bandByBin[bin]]
      const echo = Mathf.min(gain, MAX_GAIN) * this.binHistory[binOffset + bin]
      residualPower += Mathf.max(
        0,
        micPowers[bin] - ECHO_POWER_MARGIN * echo * echo
      )
    }
    return residualPower
  }

  private getRow(delay: i32): i32 {
    return (this.newestRow - delay + this.delayCount) % this.delayCount
  }

  private pushOutput(output: WeightedSpectrum): void {
    const powers = this.outputPowers
    const row = (this.newestRow + 1) % this.delayCount
    const distortionPower =
      (DISTORTION_POWER_RATIO * output.totalPower) / f32(powers.length)
    for (let bin = 0; bin < powers.length; bin++) {
      powers[bin] = Mathf.max(
        this.powerDecay * powers[bin],
        output.powers[bin] + distortionPower
      )
      this.binHistory[row * powers.length + bin] = Mathf.sqrt(powers[bin])
    }
    this.computeBandMagnitudes(powers, this.bandHistory, row * BAND_COUNT)
    this.newestRow = row
  }

  private computeBandMagnitudes(
    powers: StaticArray<f32>,
    bands: StaticArray<f32>,
    offset: i32
  ): void {
    bands.fill(0, offset, offset + BAND_COUNT)
    for (let bin = 0; bin < powers.length; bin++)
      bands[offset + this.bandByBin[bin]] += powers[bin]
    for (let index = offset; index < offset + BAND_COUNT; index++)
      bands[index] = Mathf.sqrt(bands[index])
  }

  /** Updates the `gains` of `delay`, and returns their error in this step. */
  private fitGains(delay: i32): f32 {
    const retention = f32x4.splat(this.retention)
    const regularization = f32x4.splat(REGULARIZATION_POWER)
    const historyOffset = this.getRow(delay) * BAND_COUNT
    let error = f32x4.splat(0)
    for (let band = 0; band < BAND_COUNT; band += LANE_COUNT) {
      const index = delay * BAND_COUNT + band
      const mic = loadVector(this.micBands, band)
      const output = loadVector(this.bandHistory, historyOffset + band)
      const crossSum = addProducts(
        retention,
        loadVector(this.crossSums, index),
        mic,
        output
      )
      const squareSum = addProducts(
        retention,
        loadVector(this.squareSums, index),
        output,
        output
      )
      const gain = f32x4.div(crossSum, f32x4.add(squareSum, regularization))
      storeVector(this.crossSums, index, crossSum)
      storeVector(this.squareSums, index, squareSum)
      storeVector(this.gains, index, gain)
      error = f32x4.add(
        error,
        f32x4.abs(f32x4.sub(mic, f32x4.mul(gain, output)))
      )
    }
    return sumLanes(error)
  }
}
