import { Spectrum } from './Spectrum'
import {
  addProducts,
  LANE_COUNT,
  loadVector,
  reverseLanes,
  storeVector,
  subtractProducts,
} from './vector'

function interleaveValues(
  first: StaticArray<f32>,
  second: StaticArray<f32>,
  target: StaticArray<f32>
): void {
  for (
    let index = 0, count = target.length / 2;
    index < count;
    index += LANE_COUNT
  ) {
    const even = loadVector(first, index)
    const odd = loadVector(second, index)
    storeVector(target, 2 * index, v128.shuffle<f32>(even, odd, 0, 4, 1, 5))
    storeVector(
      target,
      2 * index + LANE_COUNT,
      v128.shuffle<f32>(even, odd, 2, 6, 3, 7)
    )
  }
}

/** Transposes each 4 × 4 block of the first `count` values. */
function transposeBlocks(values: StaticArray<f32>, count: i32): void {
  for (let index = 0; index < count; index += 16) {
    const row0 = loadVector(values, index)
    const row1 = loadVector(values, index + 4)
    const row2 = loadVector(values, index + 8)
    const row3 = loadVector(values, index + 12)
    const upperLeft = v128.shuffle<f32>(row0, row1, 0, 4, 1, 5)
    const upperRight = v128.shuffle<f32>(row0, row1, 2, 6, 3, 7)
    const lowerLeft = v128.shuffle<f32>(row2, row3, 0, 4, 1, 5)
    const lowerRight = v128.shuffle<f32>(row2, row3, 2, 6, 3, 7)
    storeVector(
      values,
      index,
      v128.shuffle<f32>(upperLeft, lowerLeft, 0, 1, 4, 5)
    )
    storeVector(
      values,
      index + 4,
      v128.shuffle<f32>(upperLeft, lowerLeft, 2, 3, 6, 7)
    )
    storeVector(
      values,
      index + 8,
      v128.shuffle<f32>(upperRight, lowerRight, 0, 1, 4, 5)
    )
    storeVector(
      values,
      index + 12,
      v128.shuffle<f32>(upperRight, lowerRight, 2, 3, 6, 7)
    )
  }
}

/** FFT of a real signal, computed as a radix-4 Stockham transform of half the size in f32x4. */
export class RealFft {
  /** The input of `computeSpectrum`, which leaves it unchanged, and the output of `computeSamples`. */
  readonly samples: StaticArray<f32>
  private readonly packed: Spectrum
  private readonly scratch: Spectrum
  /** −i·exp(−2πi·bin / size) */
  private readonly unpackingTwiddles: Spectrum
  /** For each vector of butterflies in order of use: cosines and sines of its three rotations. */
  private readonly twiddles: StaticArray<f32>

  /** @param size A power of two, at least 32. */
  constructor(readonly size: i32) {
    const unpackingTwiddles = new Spectrum(size)
    for (let bin = 0; bin < size / 2; bin++) {
      const angle = (2 * Math.PI * f64(bin)) / f64(size)
      unpackingTwiddles.real[bin] = f32(-Math.sin(angle))
      unpackingTwiddles.imag[bin] = f32(-Math.cos(angle))
    }
    const twiddles = new StaticArray<f32>(2 * size)
    let twiddleIndex = 0
    for (let stride = 1; 8 * stride <= size; stride *= 4) {
      for (let start = 0; start < size / 8; start += max(stride, LANE_COUNT)) {
        for (
          let rotation = 1;
          rotation < 4;
          rotation++, twiddleIndex += 2 * LANE_COUNT
        ) {
          for (let lane = 0; lane < LANE_COUNT; lane++) {
            const angle =
              (-4 * Math.PI * f64(rotation * ((start + lane) & -stride))) /
              f64(size)
            twiddles[twiddleIndex + lane] = f32(Math.cos(angle))
            twiddles[twiddleIndex + LANE_COUNT + lane] = f32(Math.sin(angle))
          }
        }
      }
    }
    this.unpackingTwiddles = unpackingTwiddles
    this.twiddles = twiddles
    this.samples = new StaticArray<f32>(size)
    this.packed = new Spectrum(size)
    this.scratch = new Spectrum(size)
  }

  computeSpectrum(spectrum: Spectrum): void {
    const samples = this.samples
    const real = this.packed.real
    const imag = this.packed.imag
    const count = this.size / 2
    for (let index = 0; index < count; index += LANE_COUNT) {
      const first = loadVector(samples, 2 * index)
      const second = loadVector(samples, 2 * index + LANE_COUNT)
      storeVector(real, index, v128.shuffle<f32>(first, second, 0, 2, 4, 6))
      storeVector(imag, index, v128.shuffle<f32>(first, second, 1, 3, 5, 7))
    }
    const transformed = this.transformPacked()
    transformed.real[count] = transformed.real[0]
    transformed.imag[count] = transformed.imag[0]
    this.combineMirroredBins(transformed, spectrum.real, spectrum.imag, 0.5, 1)
  }

  /** The inverse of `computeSpectrum`: a forward transform with real and imaginary parts swapped. */
  computeSamples(spectrum: Spectrum): void {
    this.combineMirroredBins(
      spectrum,
      this.packed.imag,
      this.packed.real,
      1 / f32(this.size),
      -1
    )
    const transformed = this.transformPacked()
    interleaveValues(transformed.imag, transformed.real, this.samples)
  }

  /** Converts between the half-size transform and the spectrum. `direction` is 1 toward the spectrum. */
  private combineMirroredBins(
    source: Spectrum,
    real: StaticArray<f32>,
    imag: StaticArray<f32>,
    scale: f32,
    direction: f32
  ): void {
    const sourceReal = source.real
    const sourceImag = source.imag
    const twiddleReal = this.unpackingTwiddles.real
    const twiddleImag = this.unpackingTwiddles.imag
    const scales = f32x4.splat(scale)
    const count = this.size / 2
    for (let low = 0; low <= count / 2; low += LANE_COUNT) {
      const high = count - low - (LANE_COUNT - 1)
      const lowReal = f32x4.mul(scales, loadVector(sourceReal, low))
      const lowImag = f32x4.mul(scales, loadVector(sourceImag, low))
      const highReal = f32x4.mul(
        scales,
        reverseLanes(loadVector(sourceReal, high))
      )
      const highImag = f32x4.mul(
        scales,
        reverseLanes(loadVector(sourceImag, high))
      )
      const evenReal = f32x4.add(lowReal, highReal)
      const evenImag = f32x4.sub(lowImag, highImag)
      const oddReal = f32x4.sub(lowReal, highReal)
      const oddImag = f32x4.add(lowImag, highImag)
      const cosine = loadVector(twiddleReal, low)
      const sine = f32x4.mul(
        f32x4.splat(direction),
        loadVector(twiddleImag, low)
      )
      const rotatedReal = subtractProducts(oddReal, cosine, oddImag, sine)
      const rotatedImag = addProducts(oddReal, sine, oddImag, cosine)
      storeVector(real, low, f32x4.add(evenReal, rotatedReal))
      storeVector(imag, low, f32x4.add(evenImag, rotatedImag))
      storeVector(real, high, reverseLanes(f32x4.sub(evenReal, rotatedReal)))
      storeVector(imag, high, reverseLanes(f32x4.sub(rotatedImag, evenImag)))
    }
  }

  /** Returns whichever of `packed` and `scratch` holds the result. */
  private transformPacked(): Spectrum {
    const count = this.size / 2
    let source = this.packed
    let target = this.scratch
    let twiddleIndex = 0
    for (let stride = 1; stride < count; stride *= 4) {
      if (2 * stride == count) {
        addAndSubtractHalves(source.real, stride)
        addAndSubtractHalves(source.imag, stride)
        break
      }
      twiddleIndex = this.runRadix4Pass(source, target, stride, twiddleIndex)
      if (stride == 1) {
        transposeBlocks(target.real, count)
        transposeBlocks(target.imag, count)
      }
      const result = target
      target = source
      source = result
    }
    return source
  }

  /** Returns the next pass's `twiddleIndex`. With a `stride` of 1, the output is left transposed. */
  private runRadix4Pass(
    source: Spectrum,
    target: Spectrum,
    stride: i32,
    twiddleIndex: i32
  ): i32 {
    const sourceReal = source.real
    const sourceImag = source.imag
    const targetReal = target.real
    const targetImag = target.imag
    const twiddles = this.twiddles
    const quarter = this.size / 8
    const step = max(stride, LANE_COUNT)
    for (
      let start = 0;
      start < quarter;
      start += step, twiddleIndex += 6 * LANE_COUNT
    ) {
      const cosine1 = loadVector(twiddles, twiddleIndex)
      const sine1 = loadVector(twiddles, twiddleIndex + 4)
      const cosine2 = loadVector(twiddles, twiddleIndex + 8)
      const sine2 = loadVector(twiddles, twiddleIndex + 12)
      const cosine3 = loadVector(twiddles, twiddleIndex + 16)
      const sine3 = loadVector(twiddles, twiddleIndex + 20)
      for (let index = start; index < start + step; index += LANE_COUNT) {
        const real0 = loadVector(sourceReal, index)
        const real1 = loadVector(sourceReal, index + quarter)
        const real2 = loadVector(sourceReal, index + 2 * quarter)
        const real3 = loadVector(sourceReal, index + 3 * quarter)
        const evenSumReal = f32x4.add(real0, real2)
        const evenDifferenceReal = f32x4.sub(real0, real2)
        const oddSumReal = f32x4.add(real1, real3)
        const oddDifferenceReal = f32x4.sub(real1, real3)
        const imag0 = loadVector(sourceImag, index)
        const imag1 = loadVector(sourceImag, index + quarter)
        const imag2 = loadVector(sourceImag, index + 2 * quarter)
        const imag3 = loadVector(sourceImag, index + 3 * quarter)
        const evenSumImag = f32x4.add(imag0, imag2)
        const evenDifferenceImag = f32x4.sub(imag0, imag2)
        const oddSumImag = f32x4.add(imag1, imag3)
        const oddDifferenceImag = f32x4.sub(imag1, imag3)

        let targetIndex = index + 3 * start
        storeVector(targetReal, targetIndex, f32x4.add(evenSumReal, oddSumReal))
        storeVector(targetImag, targetIndex, f32x4.add(evenSumImag, oddSumImag))
        let real = f32x4.add(evenDifferenceReal, oddDifferenceImag)
        let imag = f32x4.sub(evenDifferenceImag, oddDifferenceReal)
        targetIndex += step
        this.storeRotated(
          targetReal,
          targetImag,
          targetIndex,
          real,
          imag,
          cosine1,
          sine1
        )
        real = f32x4.sub(evenSumReal, oddSumReal)
        imag = f32x4.sub(evenSumImag, oddSumImag)
        targetIndex += step
        this.storeRotated(
          targetReal,
          targetImag,
          targetIndex,
          real,
          imag,
          cosine2,
          sine2
        )
        real = f32x4.sub(evenDifferenceReal, oddDifferenceImag)
        imag = f32x4.add(evenDifferenceImag, oddDifferenceReal)
        targetIndex += step
        this.storeRotated(
          targetReal,
          targetImag,
          targetIndex,
          real,
          imag,
          cosine3,
          sine3
        )
      }
    }
    return twiddleIndex
  }

  /** Stores (`real` + i·`imag`) · (`cosine` + i·`sine`) at `index`. */
  @inline
  private storeRotated(
    targetReal: StaticArray<f32>,
    targetImag: StaticArray<f32>,
    index: i32,
    real: v128,
    imag: v128,
    cosine: v128,
    sine: v128
  ): void {
    storeVector(targetReal, index, subtractProducts(real, cosine, imag, sine))
    storeVector(targetImag, index, addProducts(real, sine, imag, cosine))
  }
}

/** The radix-2 pass that ends a transform whose size is not a power of four. */
function addAndSubtractHalves(values: StaticArray<f32>, halfCount: i32): void {
  for (let index = 0; index < halfCount; index += LANE_COUNT) {
    const first = loadVector(values, index)
    const second = loadVector(values, index + halfCount)
    storeVector(values, index, f32x4.add(first, second))
    storeVector(values, index + halfCount, f32x4.sub(first, second))
  }
}
