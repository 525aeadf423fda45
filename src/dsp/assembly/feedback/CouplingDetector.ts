import { clampValue } from '../primitives/math'
import { Spectrum } from '../primitives/Spectrum'
import { LANE_COUNT, loadVector, sumLanes } from '../primitives/vector'
import {
  BAND_EDGE_BIN,
  BIN_COUNT,
  computeHopCoefficient,
  HOP_SECONDS,
  LOW_EDGE_BIN,
  MIN_BIN_POWER,
  WINDOW_SAMPLES,
} from './dimensions'
import { Observation } from './Observation'
import { createHannWindow, WindowTransform } from './WindowTransform'

class Config {
  /** Less cancellation than this counts as evidence against feedback. */
  static readonly neutralDb: f32 = 0.15
  /** Twice the most that speech and singing reached with no feedback. */
  static readonly minEvidenceDbSeconds: f32 = 0.064
  static readonly maxEvidenceDbSeconds: f32 = 0.2
  /** Tuned. Coherence with the output counts as this much cancellation, which noisy taps can hide. */
  static readonly dbPerCoherence: f32 = 50
  /** Measured. Vibrato can account for this much, and a note that circles the loop gives more. */
  static readonly maxNoteDb: f32 = 2
  /** From this mean cancellation on, the filter's own taps locate the direct sound. */
  static readonly minCancellingDb: f32 = 0.7
  static readonly cancellationMs: f32 = 90
}

/**
 * Decides whether the loudspeaker reaches the mic, by a cumulative sum of how much the filter
 * lowers the mic. Every band counts alike, except steady partials, which predict themselves.
 */
export class CouplingDetector {
  /** The filter was fitted to the older half of the window, so only the newer half tests it. */
  private readonly window: StaticArray<f32> = createHannWindow(
    WINDOW_SAMPLES,
    WINDOW_SAMPLES / 2
  )
  private readonly spectrum: Spectrum = new Spectrum(WINDOW_SAMPLES)
  private readonly micPowers: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  private readonly errorPowers: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private evidenceDbSeconds: f32 = 0
  private cancellationDb: f32 = 0
  private coherence: f32 = 0
  private isCoupled: bool = false

  constructor(private readonly transform: WindowTransform) {}

  get hasCoupling(): bool {
    return this.isCoupled
  }

  get isCancelling(): bool {
    return this.isCoupled && this.cancellationDb > Config.minCancellingDb
  }

  /** On evidence from elsewhere. */
  assumeCoupling(): void {
    this.isCoupled = true
    this.evidenceDbSeconds = Config.minEvidenceDbSeconds
  }

  /** @param coherence At the delay estimator's peak, or 0 if it has none. */
  setCoherence(coherence: f32): void {
    this.coherence = coherence
  }

  reset(): void {
    this.isCoupled = false
    this.evidenceDbSeconds = 0
    this.cancellationDb = 0
  }

  /** @param isLoopStable Without the filter. Only then may a lack of evidence end the coupling. */
  analyzeWindow(
    mic: StaticArray<f32>,
    error: StaticArray<f32>,
    observation: Observation,
    isLoopStable: bool
  ): void {
    this.computePowers(mic, this.micPowers)
    this.computePowers(error, this.errorPowers)
    let sum: f32 = 0
    for (let bin = LOW_EDGE_BIN; bin < BAND_EDGE_BIN; bin += LANE_COUNT) {
      const micPower = sumLanes(loadVector(this.micPowers, bin))
      const errorPower = sumLanes(loadVector(this.errorPowers, bin))
      // 8.7·(a − b)/(a + b) is a/b in decibels, with large ratios bounded.
      sum +=
        (observation.computeNoisiness(bin) * 8.7 * (micPower - errorPower)) /
        (micPower + errorPower + MIN_BIN_POWER)
    }
    const cancellationDb =
      sum / f32((BAND_EDGE_BIN - LOW_EDGE_BIN) / LANE_COUNT)
    this.cancellationDb +=
      computeHopCoefficient(Config.cancellationMs) *
      (cancellationDb - this.cancellationDb)
    const evidenceDb = this.computeEvidenceDb(
      cancellationDb,
      observation.harmonicity.purity
    )
    this.evidenceDbSeconds = clampValue(
      this.evidenceDbSeconds + HOP_SECONDS * (evidenceDb - Config.neutralDb),
      0,
      Config.maxEvidenceDbSeconds
    )
    if (this.evidenceDbSeconds > Config.minEvidenceDbSeconds)
      this.isCoupled = true
    else if (this.evidenceDbSeconds == 0 && isLoopStable) this.isCoupled = false
  }

  /** A pure note can be cancelled if it is steady, and gives a peak if it has vibrato, but not both. */
  private computeEvidenceDb(cancellationDb: f32, purity: f32): f32 {
    if (this.coherence == 0) return (1 - purity) * cancellationDb
    return Mathf.max(
      cancellationDb - purity * Mathf.min(cancellationDb, Config.maxNoteDb),
      (1 - 2 * purity) * Config.dbPerCoherence * this.coherence
    )
  }

  private computePowers(
    samples: StaticArray<f32>,
    powers: StaticArray<f32>
  ): void {
    this.transform.computeSpectrum(samples, this.spectrum, this.window)
    this.spectrum.computePowers(powers)
  }
}
