import FFT from 'fft.js'

/** Streams one signal through a weighted sum of impulse responses, by partitioned overlap-save. */
export class BlockConvolver {
  private readonly fft: FFT
  private readonly responseSpectra: Float64Array[][]
  /** Newest first. */
  private readonly inputSpectra: Float64Array[] = []
  private readonly inputWindow: Float32Array
  private readonly sum: Float64Array
  private readonly transform: Float64Array

  /** @param responses All of one length. @param blockFrames A power of two. */
  constructor(
    responses: Float32Array[],
    private readonly blockFrames: number
  ) {
    this.fft = new FFT(2 * blockFrames)
    this.inputWindow = new Float32Array(2 * blockFrames)
    this.sum = new Float64Array(4 * blockFrames)
    this.transform = new Float64Array(4 * blockFrames)
    this.responseSpectra = responses.map((response) =>
      Array.from(
        { length: Math.ceil(response.length / blockFrames) },
        (_, index) => {
          const padded = new Float32Array(2 * blockFrames)
          padded.set(
            response.subarray(index * blockFrames, (index + 1) * blockFrames)
          )
          return this.computeSpectrum(padded)
        }
      )
    )
  }

  processBlock(block: Float32Array, weights: number[]): Float32Array {
    const { blockFrames, inputSpectra, inputWindow, sum, transform } = this
    inputWindow.copyWithin(0, blockFrames).set(block, blockFrames)
    inputSpectra.unshift(this.computeSpectrum(inputWindow))
    inputSpectra.splice(this.responseSpectra[0].length)
    sum.fill(0)
    weights.forEach((weight, responseIndex) => {
      if (weight === 0) return
      inputSpectra.forEach((input, age) =>
        accumulateProduct(
          sum,
          input,
          this.responseSpectra[responseIndex][age],
          weight
        )
      )
    })
    this.fft.completeSpectrum(sum)
    this.fft.inverseTransform(transform, sum)
    const output = new Float32Array(blockFrames)
    for (let index = 0; index < blockFrames; index++)
      output[index] = transform[2 * (blockFrames + index)]
    return output
  }

  private computeSpectrum(samples: Float32Array): Float64Array {
    this.fft.realTransform(this.transform, samples)
    return this.transform.slice(0, samples.length + 2)
  }
}

function accumulateProduct(
  sum: Float64Array,
  first: Float64Array,
  second: Float64Array,
  weight: number
): void {
  for (let index = 0; index < first.length; index += 2) {
    const real = weight * first[index]
    const imag = weight * first[index + 1]
    sum[index] += real * second[index] - imag * second[index + 1]
    sum[index + 1] += real * second[index + 1] + imag * second[index]
  }
}
