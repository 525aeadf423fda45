import { computeMean, computePowerSpectrum, measureBandDb } from './index'
import { interpolateAt } from './interpolateAt'

const FFT_SIZE = 2048
const MAX_HARMONIC_HZ = 12000

const createLogarithmicScale = (start: number, end: number, count: number) =>
  Array.from(
    { length: count },
    (_, index) => start * (end / start) ** (index / (count - 1))
  )

const INPUT_FREQUENCIES_HZ = createLogarithmicScale(300, 4800, 48)
const CANDIDATE_RATIOS = createLogarithmicScale(0.5, 2.3, 300)

/** Level in dB at a frequency in Hz. */
export type Envelope = (frequencyHz: number) => number

/** The spectral envelope around `timeSeconds`, interpolated between the harmonics of `f0Hz`. */
export function measureEnvelope(
  samples: Float32Array,
  sampleRate: number,
  timeSeconds: number,
  f0Hz: number
): Envelope {
  const start = Math.round(timeSeconds * sampleRate) - FFT_SIZE / 2
  const segment = new Float32Array(FFT_SIZE).map(
    (_, index) => samples[start + index] ?? 0
  )
  const spectrum = computePowerSpectrum(segment, sampleRate, FFT_SIZE)
  const levelsDb = Array.from(
    { length: MAX_HARMONIC_HZ / f0Hz + 1 },
    (_, index) =>
      measureBandDb(spectrum, (index + 0.5) * f0Hz, (index + 1.5) * f0Hz)
  )
  return (frequencyHz) =>
    interpolateAt(levelsDb, Math.max(0, frequencyHz / f0Hz - 1))
}

/** The frequency scale that best maps each input envelope to its output, apart from a gain. */
export function estimateEnvelopeRatio(
  pairs: { input: Envelope; output: Envelope }[]
): number {
  const variances = new Float64Array(CANDIDATE_RATIOS.length)
  for (const { input, output } of pairs) {
    const inputLevelsDb = INPUT_FREQUENCIES_HZ.map(input)
    CANDIDATE_RATIOS.forEach((ratio, ratioIndex) => {
      const errorsDb = INPUT_FREQUENCIES_HZ.map(
        (hz, index) => output(ratio * hz) - inputLevelsDb[index]
      )
      const gainDb = computeMean(errorsDb)
      for (const errorDb of errorsDb)
        variances[ratioIndex] += (errorDb - gainDb) ** 2
    })
  }
  if (pairs.length === 0) return NaN
  return CANDIDATE_RATIOS[variances.indexOf(Math.min(...variances))] ?? NaN
}
