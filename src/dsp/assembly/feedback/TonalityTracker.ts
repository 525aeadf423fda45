import { BIN_COUNT, createSpectrum, MIN_BIN_POWER } from './dimensions'

/** Per hop. */
const TONALITY_RETENTION: f32 = 0.7
const PENALTY_SCALE: f32 = 4
/** Bounds the penalty of a perfect sinusoid. */
const MIN_INCOHERENCE: f32 = 0.04
/** A note's attack is over by the time its coherence reaches this value. */
const MIN_TONE_COHERENCE: f32 = 0.5
/** A crescendo of 8 dB/s, and 5 dB beyond it, are still the singer's. */
const CRESCENDO_PER_HOP: f32 = 1.03
const MAX_VOICE_GROWTH: f32 = 3
const PERIODIC_BIN_SHARE: f32 = 0.3
const SIDE_LOBE_SHARE: f32 = 0.15
const MIN_PENALTY: f32 = 0.07
/** The penalty of a tone grows with the square of its duration in this unit. */
const SUSTAIN_HOPS: f32 = 30
const MAX_SUSTAIN: f32 = 10
const MIN_SUSTAIN_COHERENCE: f32 = 0.7
const SUSTAIN_RETENTION: f32 = 0.7
/** 17 dB. */
const MIN_HOWL_GROWTH: f32 = 50

/**
 * Finds the bins whose phase advances steadily from hop to hop. A held note correlates with its
 * own delayed copy in the reference, and successive windows of it are not independent evidence, so
 * a filter that trusted those bins would learn to cancel the singer. A tone that keeps growing is
 * an incipient howl instead, and gets extra weight.
 */
export class TonalityTracker {
  /** Factor on each bin's observation noise: 1 for noise, and 100 or more for a steady partial. */
  readonly penalties: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  /** Share of the power that is in tones which have grown by `MIN_HOWL_GROWTH`. */
  grownToneShare: f32 = 0
  /** Share of the power that is in the strongest tone's main lobe. */
  peakShare: f32 = 0
  private sustainedBinShare: f32 = 0
  /** Duration of each bin's tone, in units of `SUSTAIN_HOPS`. */
  private readonly sustains: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  /** The power from which each bin's tone has grown. */
  private readonly baselinePowers: StaticArray<f32> = new StaticArray<f32>(
    BIN_COUNT
  )
  private readonly previousSpectrum: StaticArray<f32> = createSpectrum()
  private readonly correlations: StaticArray<f32> = createSpectrum()
  private readonly powers: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)

  /** From 1 down to 0 for a sound so periodic that it biases every average over frequency. */
  get aperiodicity(): f32 {
    return Mathf.max(0, 1 - this.sustainedBinShare / PERIODIC_BIN_SHARE)
  }

  reset(): void {
    this.previousSpectrum.fill(0)
    this.correlations.fill(0)
    this.powers.fill(0)
    this.grownToneShare = 0
    this.peakShare = 0
    this.sustainedBinShare = 0
    this.sustains.fill(0)
  }

  analyzeSpectrum(spectrum: StaticArray<f32>): void {
    const previousSpectrum = this.previousSpectrum
    const correlations = this.correlations
    const powers = this.powers
    const penalties = this.penalties
    const baselinePowers = this.baselinePowers
    const sustains = this.sustains
    let sustainedBinCount = 0
    let totalPower: f32 = 0
    let grownPower: f32 = 0
    let peakPower: f32 = 0
    let peakBin = 0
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

      // With the larger of the two powers, a growing or decaying tone counts as less coherent.
      const scale: f32 = 1 / (power > previousPower ? power : previousPower)
      const coherenceReal = scale * correlationReal
      const coherenceImag = scale * correlationImag
      const coherence =
        coherenceReal * coherenceReal +
        coherenceImag * coherenceImag +
        MIN_BIN_POWER

      let baselinePower = CRESCENDO_PER_HOP * baselinePowers[bin]
      if (coherence < MIN_TONE_COHERENCE || power < baselinePower)
        baselinePower = power
      const voiceShare = (MAX_VOICE_GROWTH * baselinePower) / power
      let sustain = sustains[bin]
      if (coherence < MIN_SUSTAIN_COHERENCE || voiceShare < 1)
        sustain *= SUSTAIN_RETENTION
      if (sustain < MAX_SUSTAIN) sustain += 1 / SUSTAIN_HOPS
      if (sustain > 0.5) sustainedBinCount++
      sustains[bin] = sustain
      let penalty: f32 =
        1 +
        (PENALTY_SCALE * (1 + sustain * sustain) * coherence * coherence) /
          (1 + MIN_INCOHERENCE - coherence)
      if (voiceShare < 1)
        penalty = Mathf.max(MIN_PENALTY, penalty * voiceShare * voiceShare)
      baselinePowers[bin] = baselinePower
      penalties[bin] = penalty
      totalPower += power
      if (power > MIN_HOWL_GROWTH * baselinePower) grownPower += power
      if (power <= peakPower) continue
      peakPower = power
      peakBin = bin
    }
    this.sustainedBinShare = f32(sustainedBinCount) / f32(BIN_COUNT)
    this.grownToneShare = grownPower / totalPower
    this.peakShare = 0
    for (
      let bin = max(0, peakBin - 2);
      bin < min(BIN_COUNT, peakBin + 3);
      bin++
    )
      this.peakShare += powers[bin] / totalPower
    this.spreadPenalties(0, 1)
    this.spreadPenalties(BIN_COUNT - 1, -1)
  }

  /** A tone's side lobes bias the filter as well, although noise hides their coherence. */
  private spreadPenalties(firstBin: i32, direction: i32): void {
    const penalties = this.penalties
    let spreadPenalty: f32 = 0
    for (
      let count = 0, bin = firstBin;
      count < BIN_COUNT;
      count++, bin += direction
    ) {
      const penalty = penalties[bin]
      spreadPenalty *= SIDE_LOBE_SHARE
      if (penalty >= 1 && penalty < spreadPenalty)
        penalties[bin] = spreadPenalty
      else spreadPenalty = penalty
    }
  }
}
