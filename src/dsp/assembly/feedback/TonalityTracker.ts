import { DENORMAL_OFFSET } from '../primitives/math'
import { BIN_COUNT, createSpectrum, MIN_BIN_POWER } from './dimensions'

/** 8 dB per second. A tone that grows no faster can be a singer's crescendo. */
export const CRESCENDO_PER_HOP: f32 = 1.03

// Retentions are per hop.
const TONALITY_RETENTION: f32 = 0.7
const PENALTY_SCALE: f32 = 4
/** Bounds the penalty of a perfect sinusoid. */
const MIN_INCOHERENCE: f32 = 0.04
/** Share of a penalty that passes to the next bin. */
const SIDE_LOBE_SHARE: f32 = 0.12

/** A note's attack is over by the time its coherence reaches this value. */
const MIN_TONE_COHERENCE: f32 = 0.5
/** 5 dB beyond a crescendo. */
const MAX_VOICE_GROWTH: f32 = 3
const MIN_PENALTY: f32 = 0.1

/** The penalty of a tone grows with the square of its duration in this unit (0.4 s). */
const SUSTAIN_HOPS: f32 = 25
const MAX_SUSTAIN: f32 = 100
/** Otherwise a howl that grows slowly out of a steady hum would pass as a crescendo. */
const MAX_CRESCENDO_SUSTAIN: f32 = 4
const MIN_PERIODIC_SUSTAIN: f32 = 0.35
const MIN_SUSTAIN_COHERENCE: f32 = 0.7
const SUSTAIN_RETENTION: f32 = 0.7
/** A sound with sustained tones in this share of the bins counts as fully periodic. */
const PERIODIC_BIN_SHARE: f32 = 0.3

/**
 * Finds the bins whose phase advances steadily from hop to hop. A held note correlates with its
 * own delayed copy in the reference, and successive windows of it are not independent evidence, so
 * a filter that trusted those bins would learn to cancel the singer. A tone that keeps growing is
 * an incipient howl instead, and gets extra weight.
 */
export class TonalityTracker {
  /** Factor on each bin's observation noise: 1 for noise, 100 or more for a steady partial. */
  readonly penalties: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  /** Averaged over a few hops. */
  readonly powers: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  /** From 1 down to 0 for a sound so periodic that it biases every average over frequency. */
  aperiodicity: f32 = 1
  private readonly previousSpectrum: StaticArray<f32> = createSpectrum()
  private readonly correlations: StaticArray<f32> = createSpectrum()
  /** The power from which each bin's tone has grown. */
  private readonly baselinePowers: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  /** Duration of each bin's tone, in units of `SUSTAIN_HOPS`. */
  private readonly sustains: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)

  reset(): void {
    this.powers.fill(0)
    this.previousSpectrum.fill(0)
    this.correlations.fill(0)
    this.sustains.fill(0)
  }

  analyzeSpectrum(spectrum: StaticArray<f32>): void {
    this.computeCoherences(spectrum, this.penalties)
    this.convertCoherencesToPenalties()
    this.spreadPenalties(0, 1)
    this.spreadPenalties(BIN_COUNT - 1, -1)
  }

  isGrowing(bin: i32): bool {
    return this.powers[bin] > MAX_VOICE_GROWTH * this.baselinePowers[bin]
  }

  private computeCoherences(
    spectrum: StaticArray<f32>,
    coherences: StaticArray<f32>
  ): void {
    const previousSpectrum = this.previousSpectrum
    const correlations = this.correlations
    const powers = this.powers
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const real = spectrum[2 * bin]
      const imag = spectrum[2 * bin + 1]
      const previousReal = previousSpectrum[2 * bin]
      const previousImag = previousSpectrum[2 * bin + 1]
      const previousPower = powers[bin]
      const power =
        TONALITY_RETENTION * previousPower +
        real * real +
        imag * imag +
        MIN_BIN_POWER
      const correlationReal =
        TONALITY_RETENTION * correlations[2 * bin] +
        real * previousReal +
        imag * previousImag
      const correlationImag =
        TONALITY_RETENTION * correlations[2 * bin + 1] +
        imag * previousReal -
        real * previousImag
      previousSpectrum[2 * bin] = real
      previousSpectrum[2 * bin + 1] = imag
      correlations[2 * bin] = correlationReal
      correlations[2 * bin + 1] = correlationImag
      powers[bin] = power

      // With the larger of the two powers, an attack or a decay counts as incoherent.
      const scale: f32 = 1 / (power > previousPower ? power : previousPower)
      const coherenceReal = scale * correlationReal
      const coherenceImag = scale * correlationImag
      coherences[bin] =
        coherenceReal * coherenceReal +
        coherenceImag * coherenceImag +
        DENORMAL_OFFSET
    }
  }

  private convertCoherencesToPenalties(): void {
    const penalties = this.penalties
    const powers = this.powers
    const baselinePowers = this.baselinePowers
    const sustains = this.sustains
    let sustainedBinCount = 0
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const coherence = penalties[bin]
      const power = powers[bin]
      let sustain = sustains[bin]
      let baselinePower = baselinePowers[bin]
      if (sustain < MAX_CRESCENDO_SUSTAIN) baselinePower *= CRESCENDO_PER_HOP
      if (coherence < MIN_TONE_COHERENCE || power < baselinePower)
        baselinePower = power
      baselinePowers[bin] = baselinePower
      const voiceShare = (MAX_VOICE_GROWTH * baselinePower) / power

      if (coherence < MIN_SUSTAIN_COHERENCE) sustain *= SUSTAIN_RETENTION
      if (sustain < MAX_SUSTAIN) sustain += 1 / SUSTAIN_HOPS
      if (sustain > MIN_PERIODIC_SUSTAIN) sustainedBinCount++
      sustains[bin] = sustain

      const tonality =
        (PENALTY_SCALE * coherence * coherence) /
        (1 + MIN_INCOHERENCE - coherence)
      penalties[bin] =
        voiceShare < 1
          ? Mathf.max(MIN_PENALTY, (1 + tonality) * voiceShare * voiceShare)
          : 1 + tonality * (1 + sustain * sustain)
    }
    this.aperiodicity = Mathf.max(
      0,
      1 - f32(sustainedBinCount) / (PERIODIC_BIN_SHARE * f32(BIN_COUNT))
    )
  }

  /** A tone's side lobes bias the filter as well, although noise hides their coherence. */
  private spreadPenalties(firstBin: i32, direction: i32): void {
    const penalties = this.penalties
    let spreadPenalty: f32 = 0
    for (let step = 0; step < BIN_COUNT; step++) {
      const bin = firstBin + step * direction
      const penalty = penalties[bin]
      spreadPenalty *= SIDE_LOBE_SHARE
      if (penalty >= 1 && penalty < spreadPenalty)
        penalties[bin] = spreadPenalty
      else spreadPenalty = penalty
    }
  }
}
