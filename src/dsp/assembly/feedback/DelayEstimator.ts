import { InterleavedFft } from './InterleavedFft'
import {
  computeBinPower,
  createArrays,
  MIN_BIN_POWER,
  WINDOW_SAMPLES,
} from './dimensions'
import { computeWindowOverlap } from './WindowedTransform'

/** Distance between the windows that the estimator reads. */
export const LAG_SAMPLES: i32 = WINDOW_SAMPLES / 2
/** Calls of `correlateBatch` that must follow each `pushWindows`. */
export const BATCH_COUNT: i32 = 14

const LAGS_PER_BATCH: i32 = 6
/** 2.67 s. */
const LAG_COUNT: i32 = BATCH_COUNT * LAGS_PER_BATCH
/** Only the lower half of the bins is correlated, which decimates the correlation by two. */
const CORRELATION_SIZE: i32 = WINDOW_SAMPLES / 2
/** 156 Hz. Below it are hum and rumble. */
const FIRST_BIN: i32 = 10
/** Per window: a time constant of about one second. */
const CROSS_SPECTRUM_RETENTION: f32 = 0.97
/** Peak over RMS. Noise reaches about 5 across all lags. */
const MIN_CREST_FACTOR: f32 = 6
/** 14 ms. Shorter lags hold the voice's own pitch period. */
const MIN_PEAK_DELAY_SAMPLES: i32 = 224
const MIN_DISTINCT_RATIO: f32 = 1.6

/**
 * Finds the delay of the direct sound by generalised cross-correlation with phase transform. It
 * averages one cross-spectrum per coarse lag, and searches a few of them for a peak in each pass.
 */
export class DelayEstimator {
  /** Result of the latest scan of all lags; 0 if it found no peak. */
  delaySamples: i32 = 0

  private readonly fft: InterleavedFft = new InterleavedFft(CORRELATION_SIZE)
  private readonly micPhasors: StaticArray<f32> = new StaticArray<f32>(
    CORRELATION_SIZE
  )
  private readonly outputPhasors: StaticArray<StaticArray<f32>> = createArrays(
    LAG_COUNT,
    CORRELATION_SIZE
  )
  private readonly crossSpectra: StaticArray<StaticArray<f32>> = createArrays(
    LAG_COUNT,
    CORRELATION_SIZE + 2
  )
  /** The largest magnitude at each coarse lag. */
  private readonly heights: StaticArray<f32> = new StaticArray<f32>(LAG_COUNT)
  private newestSlot: i32 = 0
  private peakHeight: f32 = 0
  private peakDelaySamples: i32 = 0

  get hasPeak(): bool {
    return this.delaySamples > 0
  }

  reset(): void {
    for (let lag = 0; lag < LAG_COUNT; lag++) {
      this.outputPhasors[lag].fill(0)
      this.crossSpectra[lag].fill(0)
    }
    this.newestSlot = 0
    this.delaySamples = 0

    this.peakHeight = 0
    this.peakDelaySamples = 0
  }

  /** The two windows are simultaneous. */
  pushWindows(
    micSpectrum: StaticArray<f32>,
    outputSpectrum: StaticArray<f32>,
    tonalityPenalties: StaticArray<f32>
  ): void {
    this.newestSlot = (this.newestSlot + 1) % LAG_COUNT
    whitenSpectrum(micSpectrum, tonalityPenalties, this.micPhasors)
    whitenSpectrum(
      outputSpectrum,
      tonalityPenalties,
      this.outputPhasors[this.newestSlot]
    )
  }

  /** Returns whether this batch completed a scan and so renewed `delaySamples`. */
  correlateBatch(batchIndex: i32): bool {
    const firstLag = batchIndex * LAGS_PER_BATCH
    const passIndex = this.newestSlot % LAGS_PER_BATCH
    for (let lag = firstLag; lag < firstLag + LAGS_PER_BATCH; lag++)
      this.accumulateLag(lag)
    this.searchLag(firstLag + passIndex)
    if (batchIndex < BATCH_COUNT - 1 || passIndex > 0) return false
    const isDistinct =
      this.peakHeight > MIN_DISTINCT_RATIO * this.findRivalHeight()
    this.delaySamples = isDistinct ? this.peakDelaySamples : 0
    this.peakHeight = 0
    this.peakDelaySamples = 0
    return true
  }

  /** A periodic sound has peaks at many lags. At long delays, a second loudspeaker's is tolerated. */
  private findRivalHeight(): f32 {
    const peakLag = (this.peakDelaySamples + LAG_SAMPLES / 2) / LAG_SAMPLES
    const toleranceLags = peakLag > 2 ? 1 : 0
    let rivalHeight: f32 = 0
    for (let lag = 1; lag < LAG_COUNT; lag++)
      if (abs(lag - peakLag) > toleranceLags)
        rivalHeight = Mathf.max(rivalHeight, this.heights[lag])
    return rivalHeight
  }

  private accumulateLag(lag: i32): void {
    const micPhasors = this.micPhasors
    const outputPhasors =
      this.outputPhasors[(this.newestSlot + LAG_COUNT - lag) % LAG_COUNT]
    const sums = this.crossSpectra[lag]
    for (let index = 2 * FIRST_BIN; index < CORRELATION_SIZE; index += 2) {
      const micReal = micPhasors[index]
      const micImag = micPhasors[index + 1]
      const outputReal = outputPhasors[index]
      const outputImag = outputPhasors[index + 1]
      const real = CROSS_SPECTRUM_RETENTION * sums[index]
      const imag = CROSS_SPECTRUM_RETENTION * sums[index + 1]
      sums[index] = real + micReal * outputReal + micImag * outputImag
      sums[index + 1] = imag + micImag * outputReal - micReal * outputImag
    }
  }

  private searchLag(lag: i32): void {
    this.fft.computeSamples(this.crossSpectra[lag])
    const correlation = this.fft.samples
    const halfWidth = CORRELATION_SIZE / 4

    let energy: f64 = 0
    let peakPower: f64 = 0
    let peakOffset = 0
    for (let offset = -halfWidth; offset < halfWidth; offset++) {
      const value = f64(correlation[offset & (CORRELATION_SIZE - 1)])
      energy += value * value
      if (value * value <= peakPower) continue
      peakPower = value * value
      peakOffset = 2 * offset
    }
    const delaySamples = lag * LAG_SAMPLES + peakOffset
    const height =
      f32(Math.sqrt(peakPower)) / computeWindowOverlap(f32(peakOffset))
    this.heights[lag] = height
    const isProminent =
      peakPower * f64(halfWidth * 2) >
      MIN_CREST_FACTOR * MIN_CREST_FACTOR * (energy + 1e-3)
    if (
      !isProminent ||
      delaySamples < MIN_PEAK_DELAY_SAMPLES ||
      height <= this.peakHeight
    )
      return
    this.peakHeight = height
    this.peakDelaySamples = delaySamples
  }
}

function whitenSpectrum(
  spectrum: StaticArray<f32>,
  tonalityPenalties: StaticArray<f32>,
  phasors: StaticArray<f32>
): void {
  for (let bin = FIRST_BIN; bin < CORRELATION_SIZE / 2; bin++) {
    const penalty = tonalityPenalties[bin]
    const scale: f32 =
      1 /
      Mathf.sqrt(
        (penalty > 1 ? penalty : 1) *
          (computeBinPower(spectrum, bin) + MIN_BIN_POWER)
      )
    phasors[2 * bin] = scale * spectrum[2 * bin]
    phasors[2 * bin + 1] = scale * spectrum[2 * bin + 1]
  }
}
