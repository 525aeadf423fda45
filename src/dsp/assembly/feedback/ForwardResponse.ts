import { LANE_COUNT, loadVector, sumLanes } from '../primitives/vector'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { SpectrumAnalyzer } from '../spectral/SpectrumAnalyzer'
import { convertDbToPower } from './dimensions'

class Config {
  /** Tuned. */
  static readonly responseMs: f32 = 300
  /** Tuned. More than this comes from distortion or a pitch shift, which do not close the loop. */
  static readonly maxResponseDb: f32 = 3
  /** A smaller loss can be the estimate's own error, or a gate that is about to open. */
  static readonly toleranceDb: f32 = 10
}

/** About 190 Hz. */
const BAND_BINS: i32 = 2 * LANE_COUNT
/** −140 dBFS. Silence has a gain of 1. */
const MIN_POWER: f32 = 1e-14

/** Measures the gain of everything after the spectral filter: the leveller and the effect. */
export class ForwardResponse {
  private readonly analyzer: SpectrumAnalyzer
  private readonly inputPowers: StaticArray<f32>
  private readonly outputPowers: StaticArray<f32>
  private readonly retention: f32

  constructor(grid: SpectralGrid) {
    const bandCount = grid.fftSize / 2 / BAND_BINS
    this.analyzer = new SpectrumAnalyzer(grid)
    this.inputPowers = new StaticArray<f32>(bandCount).fill(MIN_POWER)
    this.outputPowers = new StaticArray<f32>(bandCount).fill(MIN_POWER)
    this.retention = 1 - 1000 / (Config.responseMs * grid.hopsPerSecond)
  }

  pushOutputBlock(samples: StaticArray<f32>, frameCount: i32): void {
    this.analyzer.pushBlock(samples, frameCount)
    this.analyzer.updatePowers()
  }

  /** Call once per hop, with the filter's input spectrum and its gains. */
  updateResponse(powers: StaticArray<f32>, gains: StaticArray<f32>): void {
    for (let band = 0; band < this.inputPowers.length; band++) {
      let inputPower = MIN_POWER + this.retention * this.inputPowers[band]
      let outputPower = MIN_POWER + this.retention * this.outputPowers[band]
      for (
        let bin = band * BAND_BINS;
        bin < (band + 1) * BAND_BINS;
        bin += LANE_COUNT
      ) {
        const gain = loadVector(gains, bin)
        inputPower += sumLanes(
          f32x4.mul(f32x4.mul(gain, gain), loadVector(powers, bin))
        )
        outputPower += sumLanes(loadVector(this.analyzer.powers, bin))
      }
      this.inputPowers[band] = inputPower
      this.outputPowers[band] = outputPower
    }
  }

  /** Writes the power gain per bin from the filter to the output, given the gains that are known. */
  computePowers(
    forwardPower: f32,
    levellerPower: f32,
    powers: StaticArray<f32>
  ): void {
    const maxPower = convertDbToPower(Config.maxResponseDb)
    const tolerance = convertDbToPower(Config.toleranceDb)
    for (let band = 0; band < this.inputPowers.length; band++) {
      const measured =
        this.outputPowers[band] / (levellerPower * this.inputPowers[band])
      const effectPower =
        measured > 1
          ? Mathf.min(measured, maxPower)
          : Mathf.min(1, tolerance * measured)
      powers.fill(
        forwardPower * levellerPower * effectPower,
        band * BAND_BINS,
        (band + 1) * BAND_BINS
      )
    }
  }
}
