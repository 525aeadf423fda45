import { DENORMAL_OFFSET, interpolateLinear } from '../primitives/math'
import { RealFft } from '../primitives/RealFft'
import { Spectrum } from '../primitives/Spectrum'
import { computeSine } from '../primitives/SineOscillator'

export const HARMONIC_COUNT: i32 = 64
const TABLE_SIZE: i32 = 512
/** The phases form a chirp that passes this many harmonics per period, for a low crest factor. */
const CHIRP_HARMONICS: f32 = 40

function readTable(table: StaticArray<f32>, position: f32): f32 {
  const index = i32(position)
  return interpolateLinear(
    table[index],
    table[(index + 1) & (TABLE_SIZE - 1)],
    position - f32(index)
  )
}

/**
 * Wavetable oscillator with an RMS of 1. All its tables have the same phases, so a crossfade
 * between two of them interpolates the amplitude of each harmonic.
 */
export class HarmonicOscillator {
  /** Relative power of each harmonic for the next `updateTable`. Index 0 is the fundamental. */
  readonly harmonicPowers: StaticArray<f32> = new StaticArray<f32>(
    HARMONIC_COUNT
  )
  /** Cycles per frame. */
  phaseIncrement: f32 = 0
  private readonly fft: RealFft = new RealFft(TABLE_SIZE)
  private readonly spectrum: Spectrum = new Spectrum(TABLE_SIZE)
  private table: StaticArray<f32> = new StaticArray<f32>(TABLE_SIZE)
  private previousTable: StaticArray<f32> = new StaticArray<f32>(TABLE_SIZE)
  private phase: f32 = 0

  reset(): void {
    this.table.fill(0)
    this.previousTable.fill(0)
    this.phase = 0
  }

  updateTable(): void {
    const spectrum = this.spectrum
    let totalPower = DENORMAL_OFFSET
    for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
      const power = this.harmonicPowers[harmonic - 1]
      const phase = f32(harmonic * harmonic) / (2 * CHIRP_HARMONICS)
      spectrum.real[harmonic] = Mathf.sqrt(power) * computeSine(phase + 0.25)
      spectrum.imag[harmonic] = -Mathf.sqrt(power) * computeSine(phase)
      totalPower += power
    }
    this.fft.computeSamples(spectrum)
    const table = this.previousTable
    this.previousTable = this.table
    this.table = table
    const gain = f32(TABLE_SIZE / 2) * Mathf.sqrt(2 / totalPower)
    for (let index = 0; index < TABLE_SIZE; index++)
      table[index] = gain * this.fft.samples[index]
  }

  /** @param fadePosition 0 plays the previous table, and 1 the newest. */
  @inline
  generateSample(fadePosition: f32): f32 {
    this.phase += this.phaseIncrement
    if (this.phase >= 1) this.phase -= 1
    const position = this.phase * f32(TABLE_SIZE)
    return interpolateLinear(
      readTable(this.previousTable, position),
      readTable(this.table, position),
      fadePosition
    )
  }
}
