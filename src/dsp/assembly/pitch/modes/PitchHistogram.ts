import { copyValues } from '../../primitives/arrays'
import { clampValue } from '../../primitives/math'

/** One bin per semitone, from 55 Hz to above the tracker's range. */
const BIN_COUNT: i32 = 58

/** Weighted distribution of pitches. */
export class PitchHistogram {
  totalWeight: f32 = 0
  private readonly weights: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)

  reset(): void {
    this.weights.fill(0)
    this.totalWeight = 0
  }

  copyFrom(source: PitchHistogram): void {
    copyValues(source.weights, 0, this.weights, 0, BIN_COUNT)
    this.totalWeight = source.totalWeight
  }

  addPitch(pitch: f32, weight: f32): void {
    const position = clampValue(pitch, 0, f32(BIN_COUNT - 2))
    const bin = i32(position)
    const upperWeight = weight * (position - f32(bin))
    this.weights[bin] += weight - upperWeight
    this.weights[bin + 1] += upperWeight
    this.totalWeight += weight
  }

  scaleWeights(factor: f32): void {
    const weights = this.weights
    let totalWeight: f32 = 0
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      // A bin that decayed indefinitely would become denormal.
      weights[bin] = weights[bin] > f32.EPSILON ? factor * weights[bin] : 0
      totalWeight += weights[bin]
    }
    this.totalWeight = totalWeight
  }

  /** `totalWeight` must be positive. */
  computeMedian(): f32 {
    const weights = this.weights
    let remainingWeight = this.totalWeight / 2
    let bin = 0
    while (remainingWeight > weights[bin]) remainingWeight -= weights[bin++]
    return f32(bin) - 0.5 + remainingWeight / weights[bin]
  }
}
