import FFT from 'fft.js'
import { convertGainToDb } from './levels'

/** sin⁴: its side lobes fall 30 dB per octave, so a tone 80 dB below another one is measurable. */
function createWindow(length: number): Float64Array {
  return new Float64Array(length).map((_, index) => {
    const sine = Math.sin((Math.PI * (index + 0.5)) / length)
    return sine * sine * sine * sine
  })
}

export interface PowerSpectrum {
  /** One-sided. The bins add up to the signal's mean square. */
  powers: Float64Array
  binWidthHz: number
}

/** Welch's method. `fftSize` is a power of two, and at most the signal's length. */
export function computePowerSpectrum(
  samples: Float32Array,
  sampleRate: number,
  fftSize = 8192
): PowerSpectrum {
  if (samples.length < fftSize) {
    throw new RangeError(
      `samples.length must be at least fftSize=${fftSize}, got ${samples.length}`
    )
  }
  const fft = new FFT(fftSize)
  const window = createWindow(fftSize)
  const transform = new Float64Array(2 * fftSize)
  const powers = new Float64Array(fftSize / 2)
  let segmentCount = 0
  for (let start = 0; start + fftSize <= samples.length; start += fftSize / 4) {
    fft.realTransform(
      transform,
      window.map((weight, index) => weight * samples[start + index])
    )
    for (let bin = 0; bin < powers.length; bin++) {
      powers[bin] += transform[2 * bin] ** 2 + transform[2 * bin + 1] ** 2
    }
    segmentCount++
  }
  const windowEnergy = window.reduce((sum, weight) => sum + weight ** 2, 0)
  const scale = 2 / (fftSize * windowEnergy * segmentCount)
  return {
    powers: powers.map((power) => power * scale),
    binWidthHz: sampleRate / fftSize,
  }
}

/** RMS in dBFS of the components between `lowHz` and `highHz`. */
export function measureBandDb(
  { powers, binWidthHz }: PowerSpectrum,
  lowHz: number,
  highHz: number
): number {
  const bins = powers.subarray(
    Math.max(0, Math.ceil(lowHz / binWidthHz)),
    Math.floor(highHz / binWidthHz) + 1
  )
  return convertGainToDb(Math.sqrt(bins.reduce((sum, power) => sum + power, 0)))
}

/** RMS in dBFS within the window's main lobe around `frequencyHz`. */
export function measureToneDb(
  spectrum: PowerSpectrum,
  frequencyHz: number
): number {
  const halfWidthHz = 3 * spectrum.binWidthHz
  return measureBandDb(
    spectrum,
    frequencyHz - halfWidthHz,
    frequencyHz + halfWidthHz
  )
}

/** Total harmonic distortion: the RMS of harmonics 2 to 10 as a fraction of the fundamental's. */
export function measureThd(
  spectrum: PowerSpectrum,
  fundamentalHz: number
): number {
  const [fundamental, ...harmonics] = Array.from(
    { length: 10 },
    (_, index) =>
      10 ** (measureToneDb(spectrum, (index + 1) * fundamentalHz) / 20)
  )
  return Math.hypot(...harmonics) / fundamental
}
