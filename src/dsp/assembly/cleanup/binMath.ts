import { addProduct } from '../primitives/vector'
import { SpectralGrid } from '../spectral/SpectralGrid'

export function interpolateVectors(
  start: v128,
  end: v128,
  fraction: v128
): v128 {
  return addProduct(start, f32x4.sub(end, start), fraction)
}

/** The power response of a first-order high-pass filter at each bin. */
export function createHighpassWeights(
  grid: SpectralGrid,
  cutoffHz: f32
): StaticArray<f32> {
  const weights = grid.createBinArray()
  for (let bin = 0; bin < weights.length; bin++) {
    const ratio = (f32(bin) * grid.binHz) / cutoffHz
    weights[bin] = (ratio * ratio) / (1 + ratio * ratio)
  }
  return weights
}
