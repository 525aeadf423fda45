import { RealFft } from '../primitives/RealFft'
import { Spectrum } from '../primitives/Spectrum'
import {
  addProduct,
  addProducts,
  LANE_COUNT,
  loadVector,
  storeVector,
  subtractProducts,
} from '../primitives/vector'

/** −60 dB. The logarithm below is accurate to 0.04 dB down to this gain. */
const MIN_GAIN: f32 = 0.001
const EXPONENTIAL_SQUARING_COUNT: i32 = 5
const EXPONENTIAL_SERIES_ORDER: i32 = 4

/** ln g = 16·atanh((y − 1) / (y + 1)), where y is the eighth root of g. */
function computeLogarithms(gains: v128): v128 {
  const one = f32x4.splat(1)
  const root = f32x4.sqrt(
    f32x4.sqrt(f32x4.sqrt(f32x4.pmax(f32x4.splat(MIN_GAIN), gains)))
  )
  const ratio = f32x4.div(f32x4.sub(root, one), f32x4.add(root, one))
  const square = f32x4.mul(ratio, ratio)
  const upperTerms = addProduct(
    f32x4.splat(16.0 / 3),
    square,
    f32x4.splat(16.0 / 5)
  )
  return f32x4.mul(ratio, addProduct(f32x4.splat(16), square, upperTerms))
}

/** Replaces each bin by its complex exponential, by scaling and squaring. */
function exponentiateBins(spectrum: Spectrum): void {
  const one = f32x4.splat(1)
  for (let bin = 0; bin < spectrum.real.length; bin += LANE_COUNT) {
    const exponentReal = loadVector(spectrum.real, bin)
    const exponentImag = loadVector(spectrum.imag, bin)
    let real = one
    let imag = f32x4.splat(0)
    for (let order = EXPONENTIAL_SERIES_ORDER; order > 0; order--) {
      const scale = f32x4.splat(1 / f32(order << EXPONENTIAL_SQUARING_COUNT))
      const productReal = subtractProducts(
        real,
        exponentReal,
        imag,
        exponentImag
      )
      imag = f32x4.mul(
        scale,
        addProducts(real, exponentImag, imag, exponentReal)
      )
      real = addProduct(one, scale, productReal)
    }
    for (let count = 0; count < EXPONENTIAL_SQUARING_COUNT; count++) {
      const squareReal = subtractProducts(real, real, imag, imag)
      imag = f32x4.mul(f32x4.add(real, real), imag)
      real = squareReal
    }
    storeVector(spectrum.real, bin, real)
    storeVector(spectrum.imag, bin, imag)
  }
}

/**
 * Writes the minimum-phase `response` whose magnitudes are `gains`, by folding the real cepstrum
 * (Oppenheim and Schafer). Gains that change sharply between neighbouring bins alias in time.
 */
export function designMinimumPhase(
  gains: StaticArray<f32>,
  fft: RealFft,
  response: Spectrum
): void {
  for (let bin = 0; bin < gains.length; bin += LANE_COUNT)
    storeVector(
      response.real,
      bin,
      f32x4.mul(f32x4.splat(2), computeLogarithms(loadVector(gains, bin)))
    )
  response.imag.fill(0)
  fft.computeSamples(response)
  const cepstrum = fft.samples
  cepstrum[0] *= 0.5
  cepstrum[fft.size / 2] *= 0.5
  cepstrum.fill(0, fft.size / 2 + 1)
  fft.computeSpectrum(response)
  exponentiateBins(response)
}
