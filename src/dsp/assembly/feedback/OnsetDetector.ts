import { computeMean, shiftValues } from '../primitives/arrays'
import { clampValue } from '../primitives/math'
import {
  addProduct,
  LANE_COUNT,
  loadVector,
  sumLanes,
} from '../primitives/vector'
import { computeHopCoefficient, EARLY_TAPS } from './dimensions'

class Config {
  /** Tuned. Motion makes single taps come and go, but leaves their mean energy. */
  static readonly averagingMs: f32 = 300
  /** Tuned. The threshold is this multiple of the taps' noise, within these parts of the strongest span. */
  static readonly noiseMargin: f32 = 2.5
  static readonly minThresholdRatio: f32 = 0.08
  static readonly maxThresholdRatio: f32 = 0.45
}

/** 1 ms. */
const CELL_TAPS: i32 = 16
const CELL_COUNT: i32 = EARLY_TAPS / CELL_TAPS
const SPAN_CELLS: i32 = 8
/** Passes 0.8 to 2.6 kHz, where every voice and effect keeps the taps accurate. */
const BANDPASS_KERNEL: StaticArray<f32> = [1, 2, 2, 1, -1, -2, -2, -1]

function computeVoiceBandEnergy(taps: StaticArray<f32>, startTap: i32): f32 {
  let energy = f32x4.splat(0)
  for (let tap = startTap; tap < startTap + CELL_TAPS; tap += LANE_COUNT) {
    let sum = f32x4.splat(0)
    for (let offset = 0; offset < BANDPASS_KERNEL.length; offset++)
      sum = addProduct(
        sum,
        f32x4.splat(BANDPASS_KERNEL[offset]),
        loadVector(taps, tap + offset)
      )
    energy = addProduct(energy, sum, sum)
  }
  return sumLanes(energy)
}

/**
 * Finds where a response starts. Far from the loudspeaker no single tap stands out, but the energy
 * still rises in a step, which lies at the minimum of its cumulative excess over a threshold.
 */
export class OnsetDetector {
  private readonly energies: StaticArray<f32> = new StaticArray<f32>(CELL_COUNT)
  private onsetCell: i32 = 0

  get onsetTap(): i32 {
    return this.onsetCell * CELL_TAPS + CELL_TAPS / 2
  }

  reset(): void {
    this.energies.fill(0)
  }

  shiftPath(tapCount: i32): void {
    shiftValues(this.energies, tapCount / CELL_TAPS)
  }

  /** Call once per hop. */
  analyzeTaps(taps: StaticArray<f32>): void {
    const energies = this.energies
    const coefficient = computeHopCoefficient(Config.averagingMs)
    for (let cell = 0; cell < CELL_COUNT; cell++)
      energies[cell] +=
        coefficient *
        (computeVoiceBandEnergy(taps, cell * CELL_TAPS) - energies[cell])
    let maxEnergy: f32 = 0
    let endCell = 0
    for (let cell = SPAN_CELLS; cell <= CELL_COUNT; cell++) {
      const energy = computeMean(energies, cell - SPAN_CELLS, cell)
      if (energy <= maxEnergy) continue
      maxEnergy = energy
      endCell = cell
    }
    let noiseEnergy = maxEnergy
    for (let cell = 0; cell + 1 < endCell; cell++)
      noiseEnergy = Mathf.min(
        noiseEnergy,
        (energies[cell] + energies[cell + 1]) / 2
      )
    const threshold = clampValue(
      Config.noiseMargin * noiseEnergy,
      Config.minThresholdRatio * maxEnergy,
      Config.maxThresholdRatio * maxEnergy
    )
    let excess: f32 = 0
    for (let cell = 0; cell < endCell; cell++) {
      if (excess == 0) this.onsetCell = cell
      excess = Mathf.max(0, excess + energies[cell] - threshold)
    }
  }
}
