import { createRandom } from './random'

/** Formant frequencies in Hz of an adult male's vowels. */
export const VOWEL_FORMANTS = {
  a: [730, 1090, 2440, 3400],
  e: [530, 1840, 2480, 3500],
  i: [300, 2250, 3000, 3700],
  o: [570, 840, 2410, 3300],
  u: [330, 870, 2240, 3300],
}
export type Vowel = keyof typeof VOWEL_FORMANTS

const FORMANT_BANDWIDTHS_HZ = [90, 110, 160, 250]
const EDGE_SECONDS = 0.03
const FRICATIVE_HZ = 5500
const FRICATIVE_BANDWIDTH_HZ = 2500
const FRICATIVE_RMS = 0.25
const ASPIRATION_GAIN = 0.01
const GLOTTAL_CORNER_HZ = 150
const SOURCE_BANDWIDTH_HZ = 7000

export interface Syllable {
  startSeconds: number
  durationSeconds: number
  /** An unvoiced /s/ if omitted. */
  vowel?: Vowel
  /** Noise excites the vowel in place of the vocal folds. */
  isWhispered?: boolean
  /** Linear, relative to the other syllables. */
  gain: number
  getF0Hz(elapsedSeconds: number): number
}

/** Two-pole resonator with unity gain at DC, in place. */
function applyResonator(
  samples: Float64Array,
  normalizedFrequency: number,
  normalizedBandwidth: number
): void {
  const radius = Math.exp(-Math.PI * normalizedBandwidth)
  const first = 2 * radius * Math.cos(2 * Math.PI * normalizedFrequency)
  const second = -radius * radius
  for (
    let index = 0, previous = 0, older = 0;
    index < samples.length;
    index++
  ) {
    samples[index] =
      (1 - first - second) * samples[index] + first * previous + second * older
    older = previous
    previous = samples[index]
  }
}

/** A band-limited impulse train that falls 6 dB per octave, as radiated glottal flow does. */
function fillGlottalSource(
  samples: Float64Array,
  syllable: Syllable,
  sampleRate: number,
  getNoise: () => number
): void {
  const harmonicCount = Math.floor(SOURCE_BANDWIDTH_HZ / syllable.getF0Hz(0))
  const pole = Math.exp((-2 * Math.PI * GLOTTAL_CORNER_HZ) / sampleRate)
  for (let index = 0, phase = 0.5, flow = 0; index < samples.length; index++) {
    const increment = syllable.getF0Hz(index / sampleRate) / sampleRate
    phase = (phase + increment) % 1
    const denominator = Math.sin(Math.PI * phase)
    const order = 2 * harmonicCount + 1
    const impulse =
      denominator < 1e-6
        ? order
        : Math.sin(order * Math.PI * phase) / denominator
    flow = pole * flow + (impulse - 1) * increment
    samples[index] = flow + ASPIRATION_GAIN * getNoise()
  }
}

/** Adds source-filter speech to `output`. `formantRatio` scales the vocal tract's resonances. */
export function synthesizeSyllables(
  output: Float32Array,
  syllables: Syllable[],
  {
    sampleRate,
    seed,
    formantRatio,
  }: { sampleRate: number; seed: number; formantRatio: number }
): void {
  const getRandom = createRandom(seed)
  const getNoise = () => getRandom() - getRandom()
  for (const syllable of syllables) {
    const samples = new Float64Array(
      Math.round(syllable.durationSeconds * sampleRate)
    )
    if (syllable.vowel) {
      if (syllable.isWhispered) samples.set(samples.map(getNoise))
      else fillGlottalSource(samples, syllable, sampleRate, getNoise)
      VOWEL_FORMANTS[syllable.vowel].forEach((frequencyHz, index) =>
        applyResonator(
          samples,
          (formantRatio * frequencyHz) / sampleRate,
          FORMANT_BANDWIDTHS_HZ[index] / sampleRate
        )
      )
    } else {
      const noise = samples.map(getNoise)
      samples.set(
        noise.map((sample, index) => sample - (noise[index - 1] ?? 0))
      )
      applyResonator(
        samples,
        FRICATIVE_HZ / sampleRate,
        FRICATIVE_BANDWIDTH_HZ / sampleRate
      )
    }
    const rms = Math.sqrt(
      samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length
    )
    const gain = (syllable.gain * (syllable.vowel ? 1 : FRICATIVE_RMS)) / rms
    const destination = output.subarray(
      Math.round(syllable.startSeconds * sampleRate)
    )
    for (
      let index = 0;
      index < Math.min(samples.length, destination.length);
      index++
    ) {
      const edge = Math.min(
        1,
        Math.min(index, samples.length - index) / (EDGE_SECONDS * sampleRate)
      )
      destination[index] += samples[index] * gain * edge * edge * (3 - 2 * edge)
    }
  }
}
