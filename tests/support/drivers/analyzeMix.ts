import FFT from 'fft.js'

/** With a mono voice and an antiphase song, the mid signal is the voice and the side is the music. */
export function separateMix(mix: { left: Float32Array; right: Float32Array }) {
  const { left, right } = mix
  return {
    voice: left.map((sample, index) => (sample + right[index]) / 2),
    music: left.map((sample, index) => (sample - right[index]) / 2),
  }
}

/** Returns the offset in `signal` at which it correlates best with `excerpt`. */
export function findExcerptOffset(
  signal: Float32Array,
  excerpt: Float32Array
): number {
  const size = 2 ** Math.ceil(Math.log2(signal.length))
  const fft = new FFT(size)
  const [first, second] = [signal, excerpt].map((samples) => {
    const padded = new Float64Array(size)
    padded.set(samples)
    const spectrum = new Float64Array(2 * size)
    fft.realTransform(spectrum, padded)
    fft.completeSpectrum(spectrum)
    return spectrum
  })
  const crossSpectrum = first.map((_, index) =>
    index % 2 === 0
      ? first[index] * second[index] + first[index + 1] * second[index + 1]
      : first[index] * second[index - 1] - first[index - 1] * second[index]
  )
  const correlation = new Float64Array(2 * size)
  fft.inverseTransform(correlation, crossSpectrum)

  let bestOffset = 0
  for (let offset = 1; offset <= signal.length - excerpt.length; offset++) {
    if (correlation[2 * offset] > correlation[2 * bestOffset]) {
      bestOffset = offset
    }
  }
  return bestOffset
}
