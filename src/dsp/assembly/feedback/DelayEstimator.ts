import { createSpectra, Spectrum } from '../primitives/Spectrum'
import {
  addProduct,
  addProducts,
  LANE_COUNT,
  loadVector,
  storeVector,
  subtractProducts,
} from '../primitives/vector'
import {
  BAND_EDGE_BIN,
  computeHopCoefficient,
  HOP_SAMPLES,
  HOP_SECONDS,
  LOW_EDGE_BIN,
  MIN_BIN_POWER,
  STEP_COUNT,
  WINDOW_SAMPLES,
} from './dimensions'
import { Ring } from './Ring'
import { SampleHistory } from './SampleHistory'
import {
  computeOverlapCompensation,
  createHannWindow,
  WindowTransform,
} from './WindowTransform'

class Config {
  static readonly averagingMs: f32 = 300
  /** Two standard deviations of whitened noise. Unclipped, any two clicks would match perfectly. */
  static readonly clipLevel: f32 = 0.08
  /** Over the largest value of the preceding 3 to 15 ms; about 6.5 standard deviations of chance. */
  static readonly minPeakRatio: f32 = 2.2
  /** A peak elsewhere must be this much higher to replace the present one. */
  static readonly switchRatio: f32 = 1.5
  static readonly immediateSeconds: f32 = 0.2
  /** A shorter delay can be a multiple of a pitch period. */
  static readonly maxPitchAmbiguityMs: f32 = 45
  static readonly minCoherence: f32 = 0.01
}

/** 2.7 s: the longest round trip, and the sound's travel time. */
export const MAX_DELAY_SAMPLES: i32 = 168 * HOP_SAMPLES
const RANGE_COUNT: i32 = MAX_DELAY_SAMPLES / HOP_SAMPLES
/** Lags are resolved in cells of 1 ms. */
const CELL_SAMPLES: i32 = 16
const CELLS_PER_RANGE: i32 = HOP_SAMPLES / CELL_SAMPLES
/** No loop is shorter, and near 0 the output matches the mic that it came from. */
const MIN_CELL: i32 = 6

/** By this step, the host has pushed the output that is as new as the mic's window. */
const FIRST_STEP: i32 = 5
const ACCUMULATION_STEP_COUNT: i32 = 17
const FIRST_SCAN_STEP: i32 = FIRST_STEP + 1 + ACCUMULATION_STEP_COUNT

/**
 * Finds the direct sound's delay by phase-transform cross-correlation of the mic with the output,
 * in ranges of one hop of lags. A voice also correlates with itself, but then a peak has an equal
 * one a pitch period earlier, whereas nothing precedes the direct sound.
 */
export class DelayEstimator {
  private readonly references: Ring<Spectrum> = new Ring<Spectrum>(
    createSpectra(RANGE_COUNT, WINDOW_SAMPLES)
  )
  private readonly crossSpectra: StaticArray<Spectrum> = createSpectra(
    RANGE_COUNT,
    WINDOW_SAMPLES
  )
  private readonly micSpectrum: Spectrum = new Spectrum(WINDOW_SAMPLES)
  private readonly samples: StaticArray<f32> = new StaticArray<f32>(
    WINDOW_SAMPLES
  )
  private readonly window: StaticArray<f32> = createHannWindow(WINDOW_SAMPLES)
  private readonly rectangularWindow: StaticArray<f32> = new StaticArray<f32>(
    WINDOW_SAMPLES
  ).fill(1)
  /** For the range being scanned and the one before it. */
  private readonly cellCoherences: StaticArray<f32> = new StaticArray<f32>(
    2 * CELLS_PER_RANGE
  )
  /** Ranges that the output has had the time to reach since `reset`. */
  private activeRangeCount: i32 = 0
  private expectedRangeOffset: i32 = 0
  private nextRange: i32 = 0
  private peakCell: i32 = 0
  private peakCoherence: f32 = 0
  private isPeakPresent: bool = false

  constructor(
    private readonly transform: WindowTransform,
    private readonly mic: SampleHistory,
    private readonly output: SampleHistory
  ) {}

  /** Only strong feedback shows this soon after it can first have arrived. */
  get isPeakImmediate(): bool {
    const ageHops = this.activeRangeCount - this.peakCell / CELLS_PER_RANGE
    return (
      this.isPeakPresent &&
      f32(ageHops) * HOP_SECONDS < Config.immediateSeconds &&
      f32(this.peakCell) > Config.maxPitchAmbiguityMs
    )
  }

  /** Of the peak in the latest hop, or 0 if there is none. */
  get coherence(): f32 {
    return this.isPeakPresent ? this.peakCoherence : 0
  }

  get delaySamples(): i32 {
    return this.peakCell * CELL_SAMPLES + CELL_SAMPLES / 2
  }

  reset(): void {
    this.activeRangeCount = 0
    this.peakCoherence = 0
    this.isPeakPresent = false
  }

  /**
   * @param micEndIndex With `outputEndIndex`, the same instant in each history.
   * @param expectedDelaySamples Lags within 25% of it are scanned more often.
   */
  runStep(
    step: i32,
    micEndIndex: i32,
    outputEndIndex: i32,
    expectedDelaySamples: i32
  ): void {
    if (step == FIRST_STEP) {
      this.whitenWindow(this.mic, micEndIndex, this.micSpectrum)
      this.whitenWindow(
        this.output,
        outputEndIndex,
        this.references.recycleOldest()
      )
      if (this.activeRangeCount < RANGE_COUNT)
        this.crossSpectra[this.activeRangeCount++].clearBins()
      this.isPeakPresent = false
    }
    if (step <= FIRST_STEP || this.activeRangeCount == 0) return
    if (step < FIRST_SCAN_STEP) {
      for (
        let range = step - FIRST_STEP - 1;
        range < this.activeRangeCount;
        range += ACCUMULATION_STEP_COUNT
      )
        this.accumulateRange(range)
    } else if (step == FIRST_SCAN_STEP) {
      this.scanRange(this.peakCell / CELLS_PER_RANGE)
    } else if ((STEP_COUNT - step) % 2 == 0) {
      const firstRange = (3 * expectedDelaySamples) / 4 / HOP_SAMPLES
      const endRange = (5 * expectedDelaySamples) / 4 / HOP_SAMPLES + 2
      this.expectedRangeOffset =
        (this.expectedRangeOffset + 1) % (endRange - firstRange)
      this.scanRange(firstRange + this.expectedRangeOffset)
    } else {
      this.nextRange = (this.nextRange + 1) % this.activeRangeCount
      this.scanRange(this.nextRange)
    }
  }

  /** Equalises the magnitudes over frequency, and then over time. */
  private whitenWindow(
    history: SampleHistory,
    endIndex: i32,
    spectrum: Spectrum
  ): void {
    const samples = this.samples
    history.readSamples(endIndex, samples)
    this.transform.computeSpectrum(samples, spectrum)
    for (let bin = 0; bin < spectrum.real.length; bin += LANE_COUNT) {
      const real = loadVector(spectrum.real, bin)
      const imag = loadVector(spectrum.imag, bin)
      const magnitude = f32x4.sqrt(
        f32x4.add(
          addProducts(real, real, imag, imag),
          f32x4.splat(MIN_BIN_POWER)
        )
      )
      const gain = f32x4.div(
        f32x4.splat(bin >= LOW_EDGE_BIN && bin < BAND_EDGE_BIN ? 1 : 0),
        magnitude
      )
      storeVector(spectrum.real, bin, f32x4.mul(gain, real))
      storeVector(spectrum.imag, bin, f32x4.mul(gain, imag))
    }
    this.transform.computeSamples(spectrum, samples)
    for (let index = 0; index < WINDOW_SAMPLES; index += LANE_COUNT) {
      const limit = f32x4.mul(
        f32x4.splat(Config.clipLevel),
        loadVector(this.window, index)
      )
      storeVector(
        samples,
        index,
        f32x4.pmax(
          f32x4.neg(limit),
          f32x4.pmin(limit, loadVector(samples, index))
        )
      )
    }
    this.transform.computeSpectrum(samples, spectrum, this.rectangularWindow)
  }

  private accumulateRange(range: i32): void {
    const sumReal = this.crossSpectra[range].real
    const sumImag = this.crossSpectra[range].imag
    const outputReal = this.references.getItem(range).real
    const outputImag = this.references.getItem(range).imag
    const micReal = this.micSpectrum.real
    const micImag = this.micSpectrum.imag
    const retention = f32x4.splat(1 - computeHopCoefficient(Config.averagingMs))
    for (let bin = LOW_EDGE_BIN; bin < BAND_EDGE_BIN; bin += LANE_COUNT) {
      const a = loadVector(outputReal, bin)
      const b = loadVector(outputImag, bin)
      const c = loadVector(micReal, bin)
      const d = loadVector(micImag, bin)
      storeVector(
        sumReal,
        bin,
        addProduct(addProducts(a, c, b, d), retention, loadVector(sumReal, bin))
      )
      storeVector(
        sumImag,
        bin,
        addProduct(
          subtractProducts(a, d, b, c),
          retention,
          loadVector(sumImag, bin)
        )
      )
    }
  }

  private scanRange(range: i32): void {
    if (range >= this.activeRangeCount) return
    const coherences = this.computeCellCoherences(range)
    const firstCell = (range - 1) * CELLS_PER_RANGE
    if (this.peakCell / CELLS_PER_RANGE == range)
      this.peakCoherence = coherences[this.peakCell - firstCell]
    for (
      let index = max(CELLS_PER_RANGE, MIN_CELL - firstCell);
      index < coherences.length;
      index++
    ) {
      let threshold = Config.minCoherence
      for (let distance = 3; distance < CELLS_PER_RANGE; distance++)
        threshold = Mathf.max(
          threshold,
          Config.minPeakRatio * coherences[index - distance]
        )
      const isSamePeak = abs(firstCell + index - this.peakCell) <= 2
      if (
        coherences[index] <
        Mathf.max(
          threshold,
          (isSamePeak ? 1 : Config.switchRatio) * this.peakCoherence
        )
      )
        continue
      this.peakCell = firstCell + index
      this.peakCoherence = coherences[index]
      this.isPeakPresent = true
    }
  }

  private computeCellCoherences(range: i32): StaticArray<f32> {
    const correlations = this.samples
    const coherences = this.cellCoherences
    this.transform.computeSamples(this.crossSpectra[range], correlations)
    for (let index = 0; index < coherences.length; index++) {
      const firstLag = index * CELL_SAMPLES - HOP_SAMPLES
      let peakSquare: f32 = 0
      for (let lag = firstLag; lag < firstLag + CELL_SAMPLES; lag++) {
        const value = correlations[lag & (WINDOW_SAMPLES - 1)]
        peakSquare = value * value > peakSquare ? value * value : peakSquare
      }
      coherences[index] =
        computeHopCoefficient(Config.averagingMs) *
        Mathf.sqrt(peakSquare) *
        computeOverlapCompensation(firstLag + CELL_SAMPLES / 2)
    }
    return coherences
  }
}
