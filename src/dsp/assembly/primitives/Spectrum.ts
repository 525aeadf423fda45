import { addScaledValues } from './arrays'
import {
  addProducts,
  LANE_COUNT,
  loadVector,
  storeVector,
  subtractProducts,
} from './vector'

/** Bins 0 to `fftSize / 2` of a real signal, padded with zeros to whole vectors. */
export class Spectrum {
  readonly real: StaticArray<f32>
  readonly imag: StaticArray<f32>

  constructor(fftSize: i32) {
    this.real = new StaticArray<f32>(fftSize / 2 + LANE_COUNT)
    this.imag = new StaticArray<f32>(fftSize / 2 + LANE_COUNT)
  }

  clearBins(): void {
    this.real.fill(0)
    this.imag.fill(0)
  }

  addScaled(other: Spectrum, factor: f32): void {
    addScaledValues(this.real, other.real, factor)
    addScaledValues(this.imag, other.imag, factor)
  }

  /** Adds the product of `first` and `second`, which convolves their signals. */
  addProduct(first: Spectrum, second: Spectrum): void {
    const real = this.real
    const imag = this.imag
    const firstReal = first.real
    const firstImag = first.imag
    const secondReal = second.real
    const secondImag = second.imag
    for (
      let bin = 0, binCount = real.length;
      bin < binCount;
      bin += LANE_COUNT
    ) {
      const a = loadVector(firstReal, bin)
      const b = loadVector(firstImag, bin)
      const c = loadVector(secondReal, bin)
      const d = loadVector(secondImag, bin)
      storeVector(
        real,
        bin,
        f32x4.add(loadVector(real, bin), subtractProducts(a, c, b, d))
      )
      storeVector(
        imag,
        bin,
        f32x4.add(loadVector(imag, bin), addProducts(a, d, b, c))
      )
    }
  }

  /** Fills `powers`, whose length is a multiple of `LANE_COUNT`, from bin 0. */
  computePowers(powers: StaticArray<f32>): void {
    for (let bin = 0; bin < powers.length; bin += LANE_COUNT) {
      const real = loadVector(this.real, bin)
      const imag = loadVector(this.imag, bin)
      storeVector(powers, bin, addProducts(real, real, imag, imag))
    }
  }
}

export function createSpectra(
  spectrumCount: i32,
  fftSize: i32
): StaticArray<Spectrum> {
  const spectra = new StaticArray<Spectrum>(spectrumCount)
  for (let index = 0; index < spectrumCount; index++)
    spectra[index] = new Spectrum(fftSize)
  return spectra
}
