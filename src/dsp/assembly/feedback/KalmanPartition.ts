import { InterleavedFft } from './InterleavedFft'
import {
  BAND_EDGE,
  BIN_COUNT,
  BLOCK_SAMPLES,
  computeBinPower,
  createSpectrum,
  FILTER_TAPS,
  PARTITION_COUNT,
  PARTITION_TAPS,
  WINDOW_SAMPLES,
} from './dimensions'
import { Observation } from './Observation'
import { BAND_COUNT, PathFilter } from './PathFilter'
import { PathDynamics } from './PathDynamics'
import { getWindowWeight } from './WindowedTransform'

/** Before any observation, each partition is expected to hold this share of the previous one's energy. */
const PRIOR_DECAY: f32 = 0.5
/** As a loop power, like `MIN_PROCESS_NOISE`. */
const INITIAL_VARIANCE: f32 = 0.02
/** Windows overlap, so each brings less than a full observation's information. */
const INFORMATION_SHARE: f32 = 0.7
/** Makes up for the window's taper and for the part of an update that falls outside the partition. */
const STEP_SCALE: f32 = 1.55
// Retentions are per hop.
const TREND_RETENTION: f32 = 0.94
/** Process noise per squared trend: a bin whose updates agree is changing. */
const TREND_NOISE_SCALE: f32 = 17
const VELOCITY_RETENTION: f32 = 0.96
/** The direct sound dominates the first partition and changes less than the reflections do. */
const DIRECT_CHANGE_SHARE: f32 = 0.25
/** Share of the mean power that is added to every band, so that a weak band can still change. */
const BROADBAND_CHANGE_SHARE: f32 = 0.1

const MIN_PROCESS_NOISE: f32 = 1e-6
/** Two unrelated responses of equal power differ by twice that power. */
const MAX_RELATIVE_VARIANCE: f32 = 2
/** Fades out a response that no longer exists. In a static room, unobserved bins must keep theirs. */
const LEAKAGE_PER_CHANGE: f32 = 0.15
const MIN_LEAKING_CHANGE_RATE: f32 = 0.01
const BAND_SMOOTHING: f32 = 0.3

const BINS_PER_BAND: i32 = WINDOW_SAMPLES / (2 * BLOCK_SAMPLES)
/** 125 to 2125 Hz, where a voice has most of its power. */
const FIRST_VOICE_BIN: i32 = 8
const VOICE_BIN_COUNT: i32 = 128
const EDGE_BAND: i32 = i32(BAND_EDGE * f32(BLOCK_SAMPLES * 2))
const EDGE_BAND_COUNT: i32 = 12

/**
 * Adapts one partition of the path filter: a Kalman filter with one variance per bin. The update
 * is computed from windowed spectra, which keep the gaps between harmonics free of leakage, and is
 * then windowed onto the taps, so the filter remains an exact linear convolution.
 */
export class KalmanPartition {
  /** Means of the power response: over all bands, and over the 1.5 kHz below the band edge. */
  meanPower: f32 = 0
  edgePower: f32 = 0
  /** Expected squared error of the response at voice frequencies. */
  meanVariance: f32 = 0
  private readonly variances: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  /** Means of recent updates, per bin and per tap. */
  private readonly trend: StaticArray<f32> = createSpectrum()
  private readonly velocities: StaticArray<f32> = new StaticArray<f32>(
    WINDOW_SAMPLES
  )
  /** The windows of all partitions add up to `STEP_SCALE`. */
  private readonly synthesisWindow: StaticArray<f32> = new StaticArray<f32>(
    WINDOW_SAMPLES
  )
  private readonly priorShare: f32

  constructor(
    private readonly index: i32,
    private readonly filter: PathFilter,
    private readonly dynamics: PathDynamics
  ) {
    this.priorShare = Mathf.pow(PRIOR_DECAY, f32(index))
    for (let offset = 0; offset < WINDOW_SAMPLES; offset++) {
      const isOverlapped =
        offset < PARTITION_TAPS ? index > 0 : index < PARTITION_COUNT - 1
      this.synthesisWindow[offset] =
        STEP_SCALE * (isOverlapped ? getWindowWeight(offset) : 1)
    }
  }

  private get changeShare(): f32 {
    return this.index == 0 ? DIRECT_CHANGE_SHARE : 1
  }

  /** Forgets the adaptation history, and takes the current taps with `relativeVariance`. */
  reset(relativeVariance: f32): void {
    this.trend.fill(0)
    this.velocities.fill(0)
    this.variances.fill(
      INITIAL_VARIANCE * this.priorShare * this.dynamics.priorScale
    )
    this.commitTaps(relativeVariance)
  }

  /** @param referenceSpectrum The window of the reference at the delay of the partition's centre. */
  predictResidual(
    referenceSpectrum: StaticArray<f32>,
    observation: Observation
  ): void {
    const variances = this.variances
    const trend = this.trend
    const residualPowers = observation.residualPowers
    const trendSpectrum = observation.trendSpectrum
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const real = referenceSpectrum[2 * bin]
      const imag = referenceSpectrum[2 * bin + 1]
      const trendReal = trend[2 * bin]
      const trendImag = trend[2 * bin + 1]
      residualPowers[bin] += variances[bin] * (real * real + imag * imag)
      trendSpectrum[2 * bin] += trendReal * real - trendImag * imag
      trendSpectrum[2 * bin + 1] += trendReal * imag + trendImag * real
    }
  }

  /** The measurement update. Writes the change of the response to `update`. */
  computeUpdate(
    referenceSpectrum: StaticArray<f32>,
    observation: Observation,
    update: StaticArray<f32>
  ): void {
    const variances = this.variances
    const trend = this.trend
    const errorSpectrum = observation.errorSpectrum
    const precisions = observation.precisions
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const real = referenceSpectrum[2 * bin]
      const imag = referenceSpectrum[2 * bin + 1]
      const errorReal = errorSpectrum[2 * bin]
      const errorImag = errorSpectrum[2 * bin + 1]
      const variance = variances[bin]
      const stepSize = variance * precisions[bin]
      const updateReal = stepSize * (real * errorReal + imag * errorImag)
      const updateImag = stepSize * (real * errorImag - imag * errorReal)
      update[2 * bin] = updateReal
      update[2 * bin + 1] = updateImag
      trend[2 * bin] =
        updateReal + TREND_RETENTION * (trend[2 * bin] - updateReal)
      trend[2 * bin + 1] =
        updateImag + TREND_RETENTION * (trend[2 * bin + 1] - updateImag)
      variances[bin] =
        variance *
        (1 - INFORMATION_SHARE * stepSize * (real * real + imag * imag))
    }
  }

  applyUpdate(update: StaticArray<f32>, fft: InterleavedFft): void {
    fft.computeSamples(update)
    const changes = fft.samples
    const taps = this.filter.taps
    const velocities = this.velocities
    const changeRate = this.dynamics.changeRate
    const momentum = this.dynamics.momentum
    const scale =
      this.dynamics.pathScale -
      LEAKAGE_PER_CHANGE *
        this.changeShare *
        Mathf.max(0, changeRate - MIN_LEAKING_CHANGE_RATE)
    const firstTap = this.index * PARTITION_TAPS
    for (let tap = firstTap; tap < firstTap + PARTITION_TAPS; tap++)
      taps[tap] *= scale
    const synthesisWindow = this.synthesisWindow
    const windowStart = firstTap - PARTITION_TAPS / 2
    const endOffset = min(WINDOW_SAMPLES, FILTER_TAPS - windowStart)
    for (let offset = max(0, -windowStart); offset < endOffset; offset++) {
      const change =
        synthesisWindow[offset] *
        changes[(offset + WINDOW_SAMPLES / 2) & (WINDOW_SAMPLES - 1)]
      const velocity =
        change + VELOCITY_RETENTION * (velocities[offset] - change)
      velocities[offset] = velocity
      taps[windowStart + offset] += change + momentum * velocity
    }
    this.commitTaps(changeRate)
  }

  /** Activates the taps, and adds `relativeChange` times their power to the variances. */
  commitTaps(relativeChange: f32): void {
    this.filter.transformPartition(this.index)
    const powers = this.filter.bandPowers
    const variances = this.variances
    this.meanPower = computeMean(powers, 0, BAND_COUNT)
    this.edgePower = computeMean(
      powers,
      EDGE_BAND - EDGE_BAND_COUNT,
      EDGE_BAND_COUNT
    )
    for (let band = 1; band < BAND_COUNT; band++)
      powers[band] += BAND_SMOOTHING * (powers[band - 1] - powers[band])
    for (let band = BAND_COUNT - 2; band >= 0; band--)
      powers[band] += BAND_SMOOTHING * (powers[band + 1] - powers[band])

    const priorScale = this.dynamics.priorScale
    const broadbandPower = BROADBAND_CHANGE_SHARE * this.meanPower
    const powerShare = relativeChange * this.changeShare
    const unmodeledPower =
      priorScale * this.priorShare * this.dynamics.unmodeledLoopPower
    const minNoise =
      relativeChange * unmodeledPower +
      priorScale * this.priorShare * MIN_PROCESS_NOISE
    const trend = this.trend
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const power = powers[bin / BINS_PER_BAND] + broadbandPower
      const variance = variances[bin]
      const processNoise =
        powerShare * power +
        TREND_NOISE_SCALE * computeBinPower(trend, bin) +
        minNoise
      const headroom =
        MAX_RELATIVE_VARIANCE * power +
        unmodeledPower +
        priorScale * INITIAL_VARIANCE * this.priorShare -
        variance
      if (headroom > 0)
        variances[bin] =
          variance + (processNoise < headroom ? processNoise : headroom)
    }
    this.meanVariance = computeMean(variances, FIRST_VOICE_BIN, VOICE_BIN_COUNT)
  }
}

function computeMean(
  values: StaticArray<f32>,
  startIndex: i32,
  count: i32
): f32 {
  let sum: f32 = 0
  for (let offset = 0; offset < count; offset++)
    sum += values[startIndex + offset]
  return sum / f32(count)
}
