import { BIN_COUNT, createSpectrum, MIN_BIN_POWER } from './dimensions'

/** Per hop. */
const TONALITY_RETENTION: f32 = 0.75
const PENALTY_SCALE: f32 = 2
/** Bounds the penalty of a perfect sinusoid. */
const MIN_INCOHERENCE: f32 = 0.025

/**
 * Finds the bins whose phase advances steadily from hop to hop. A held note correlates with its
 * own delayed copy in the reference, and successive windows of it are not independent evidence, so
 * a filter that trusted those bins would learn to cancel the singer.
 */
export class TonalityTracker {
  /** Factor on each bin's observation noise: 1 for noise, and tens for a steady partial. */
  readonly penalties: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  private readonly previousSpectrum: StaticArray<f32> = createSpectrum()
  private readonly correlations: StaticArray<f32> = createSpectrum()
  private readonly powers: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)

  reset(): void {
    this.previousSpectrum.fill(0)
    this.correlations.fill(0)
    this.powers.fill(0)
  }

  analyzeSpectrum(spectrum: StaticArray<f32>): void {
    const previousSpectrum = this.previousSpectrum
    const correlations = this.correlations
    const powers = this.powers
    const penalties = this.penalties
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
      penalties[bin] =
        1 +
        (PENALTY_SCALE * coherence * coherence) /
          (1 + MIN_INCOHERENCE - coherence)
    }
  }
}
