import { copyValues } from '../primitives/arrays'
import { roundUpToPowerOfTwo } from '../primitives/math'

/** The latest samples of a signal, addressed by sample index. Indices may wrap. */
export class SampleHistory {
  private readonly samples: StaticArray<f32>
  private readonly mask: i32

  constructor(minCapacity: i32) {
    const capacity = roundUpToPowerOfTwo(minCapacity)
    this.samples = new StaticArray<f32>(capacity)
    this.mask = capacity - 1
  }

  @inline
  getSample(index: i32): f32 {
    return this.samples[index & this.mask]
  }

  @inline
  setSample(index: i32, sample: f32): void {
    this.samples[index & this.mask] = sample
  }

  /** Fills `target` with the samples that precede `endIndex`. */
  readSamples(endIndex: i32, target: StaticArray<f32>): void {
    const start = (endIndex - target.length) & this.mask
    const firstCount = min(target.length, this.samples.length - start)
    copyValues(this.samples, start, target, 0, firstCount)
    copyValues(this.samples, 0, target, firstCount, target.length - firstCount)
  }
}
