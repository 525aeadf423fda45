/**
 * FFT of a real signal, computed as a radix-4 Stockham transform of half the size. A spectrum
 * holds the real and imaginary parts of bins 0 to `size / 2`, interleaved: `size + 2` values.
 */
export class InterleavedFft {
  /** The input of `computeSpectrum` and the output of `computeSamples`. Both overwrite it. */
  readonly samples: StaticArray<f32>
  private readonly scratch: StaticArray<f32>
  /** exp(−2πi·index / size), interleaved. */
  private readonly twiddles: StaticArray<f32>

  /** @param size A power of two, at least 8. */
  constructor(readonly size: i32) {
    const twiddles = new StaticArray<f32>(2 * size)
    for (let index = 0; index < size; index++) {
      const angle = (-2 * Math.PI * f64(index)) / f64(size)
      twiddles[2 * index] = f32(Math.cos(angle))
      twiddles[2 * index + 1] = f32(Math.sin(angle))
    }
    this.twiddles = twiddles
    this.samples = new StaticArray<f32>(size)
    this.scratch = new StaticArray<f32>(size)
  }

  computeSpectrum(spectrum: StaticArray<f32>): void {
    const packed = this.transformComplex(this.samples, this.scratch)
    const twiddles = this.twiddles
    const size = this.size
    for (let low = 0; low <= size >> 1; low += 2) {
      const high = size - low
      const lowReal = packed[low]
      const lowImag = packed[low + 1]
      const highReal = packed[high & (size - 1)]
      const highImag = packed[(high + 1) & (size - 1)]
      const oddReal = lowImag + highImag
      const oddImag = highReal - lowReal
      const cosine = twiddles[low]
      const sine = twiddles[low + 1]
      const rotatedReal = oddReal * cosine - oddImag * sine
      const rotatedImag = oddReal * sine + oddImag * cosine
      spectrum[low] = 0.5 * (lowReal + highReal + rotatedReal)
      spectrum[low + 1] = 0.5 * (lowImag - highImag + rotatedImag)
      spectrum[high] = 0.5 * (lowReal + highReal - rotatedReal)
      spectrum[high + 1] = 0.5 * (highImag - lowImag + rotatedImag)
    }
  }

  /** The inverse of `computeSpectrum`: a forward transform of the packed bins in reverse order. */
  computeSamples(spectrum: StaticArray<f32>): void {
    const twiddles = this.twiddles
    const size = this.size
    const isPassCountEven = (ctz(size) & 2) == 0
    const packed = isPassCountEven ? this.samples : this.scratch
    const scale: f32 = 1 / f32(size)
    for (let low = 0; low <= size >> 1; low += 2) {
      const high = size - low
      const lowReal = scale * spectrum[low]
      const lowImag = scale * spectrum[low + 1]
      const highReal = scale * spectrum[high]
      const highImag = scale * spectrum[high + 1]
      const cosine = twiddles[low]
      const sine = twiddles[low + 1]
      const oddReal =
        (lowReal - highReal) * cosine + (lowImag + highImag) * sine
      const oddImag =
        (lowImag + highImag) * cosine - (lowReal - highReal) * sine
      packed[low] = lowReal + highReal + oddImag
      packed[low + 1] = highImag - lowImag + oddReal
      packed[high & (size - 1)] = lowReal + highReal - oddImag
      packed[(high + 1) & (size - 1)] = lowImag - highImag + oddReal
    }
    this.transformComplex(packed, isPassCountEven ? this.scratch : this.samples)
  }

  /** Each pass writes to the other array. Returns the array that holds the result. */
  private transformComplex(
    input: StaticArray<f32>,
    output: StaticArray<f32>
  ): StaticArray<f32> {
    for (let stride = 2; stride < this.size; stride <<= 2) {
      if (2 * stride == this.size) this.runRadix2Pass(input, output)
      else this.runRadix4Pass(input, output, stride)
      const result = output
      output = input
      input = result
    }
    return input
  }

  private runRadix2Pass(
    input: StaticArray<f32>,
    output: StaticArray<f32>
  ): void {
    const halfSize = this.size >> 1
    for (let index = 0; index < halfSize; index++) {
      const first = input[index]
      const second = input[index + halfSize]
      output[index] = first + second
      output[index + halfSize] = first - second
    }
  }

  private runRadix4Pass(
    input: StaticArray<f32>,
    output: StaticArray<f32>,
    stride: i32
  ): void {
    const twiddles = this.twiddles
    const quarterSize = this.size >> 2
    for (let start = 0; start < quarterSize; start += stride) {
      const cosine1 = twiddles[2 * start]
      const sine1 = twiddles[2 * start + 1]
      const cosine2 = twiddles[4 * start]
      const sine2 = twiddles[4 * start + 1]
      const cosine3 = cosine1 * cosine2 - sine1 * sine2
      const sine3 = cosine1 * sine2 + sine1 * cosine2
      for (let source = start; source < start + stride; source += 2) {
        const real0 = input[source]
        const imag0 = input[source + 1]
        const real1 = input[source + quarterSize]
        const imag1 = input[source + quarterSize + 1]
        const real2 = input[source + 2 * quarterSize]
        const imag2 = input[source + 2 * quarterSize + 1]
        const real3 = input[source + 3 * quarterSize]
        const imag3 = input[source + 3 * quarterSize + 1]
        const target = source + 3 * start
        output[target] = real0 + real2 + (real1 + real3)
        output[target + 1] = imag0 + imag2 + (imag1 + imag3)
        let real = real0 - real2 + (imag1 - imag3)
        let imag = imag0 - imag2 - (real1 - real3)
        output[target + stride] = real * cosine1 - imag * sine1
        output[target + stride + 1] = real * sine1 + imag * cosine1
        real = real0 + real2 - (real1 + real3)
        imag = imag0 + imag2 - (imag1 + imag3)
        output[target + 2 * stride] = real * cosine2 - imag * sine2
        output[target + 2 * stride + 1] = real * sine2 + imag * cosine2
        real = real0 - real2 - (imag1 - imag3)
        imag = imag0 - imag2 + (real1 - real3)
        output[target + 3 * stride] = real * cosine3 - imag * sine3
        output[target + 3 * stride + 1] = real * sine3 + imag * cosine3
      }
    }
  }
}
