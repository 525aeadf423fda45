import { createSpectra, Spectrum } from '../primitives/Spectrum'
import {
  addProducts,
  LANE_COUNT,
  loadVector,
  storeVector,
  subtractProducts,
} from '../primitives/vector'
import { BIN_COUNT, MIN_BIN_POWER, WINDOW_SAMPLES } from './dimensions'
import { Ring } from './Ring'

/** Predicts each bin from its previous magnitude and phase advance, as a steady partial continues. */
export class PartialPredictor {
  private readonly earlierSpectra: Ring<Spectrum> = new Ring<Spectrum>(
    createSpectra(2, WINDOW_SAMPLES)
  )

  /** Call once per hop. Writes the power of what the prediction misses of `spectrum`. */
  computeMissedPowers(
    spectrum: Spectrum,
    missedPowers: StaticArray<f32>
  ): void {
    const previous = this.earlierSpectra.getItem(0)
    const oldest = this.earlierSpectra.recycleOldest()
    for (let bin = 0; bin < BIN_COUNT; bin += LANE_COUNT) {
      const real = loadVector(previous.real, bin)
      const imag = loadVector(previous.imag, bin)
      const oldestReal = loadVector(oldest.real, bin)
      const oldestImag = loadVector(oldest.imag, bin)
      const cosine = addProducts(real, oldestReal, imag, oldestImag)
      const sine = subtractProducts(imag, oldestReal, real, oldestImag)
      const norm = f32x4.add(
        f32x4.sqrt(addProducts(cosine, cosine, sine, sine)),
        f32x4.splat(MIN_BIN_POWER)
      )
      const missedReal = f32x4.sub(
        loadVector(spectrum.real, bin),
        f32x4.div(subtractProducts(real, cosine, imag, sine), norm)
      )
      const missedImag = f32x4.sub(
        loadVector(spectrum.imag, bin),
        f32x4.div(addProducts(real, sine, imag, cosine), norm)
      )
      storeVector(
        missedPowers,
        bin,
        addProducts(missedReal, missedReal, missedImag, missedImag)
      )
    }
    oldest.clearBins()
    oldest.addScaled(spectrum, 1)
  }
}
