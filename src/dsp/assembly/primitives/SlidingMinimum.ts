import { roundUpToPowerOfTwo } from './math'

/** Minimum of the last `windowLength` values, from a monotonic queue in amortised constant time. */
export class SlidingMinimum {
  private readonly values: StaticArray<f32>
  private readonly timestamps: StaticArray<i32>
  private readonly indexMask: i32
  private headIndex: i32 = 0
  private tailIndex: i32 = 0
  /** Wraps around; only differences are used. */
  private timestamp: i32 = 0

  constructor(private readonly windowLength: i32) {
    const capacity = roundUpToPowerOfTwo(windowLength + 2)
    this.values = new StaticArray<f32>(capacity)
    this.timestamps = new StaticArray<i32>(capacity)
    this.indexMask = capacity - 1
  }

  reset(): void {
    this.headIndex = this.tailIndex
  }

  /** Returns the minimum of the window that ends with `value`. */
  pushValue(value: f32): f32 {
    const indexMask = this.indexMask
    let tailIndex = this.tailIndex
    while (
      tailIndex != this.headIndex &&
      this.values[(tailIndex - 1) & indexMask] >= value
    ) {
      tailIndex = (tailIndex - 1) & indexMask
    }
    this.values[tailIndex] = value
    this.timestamps[tailIndex] = ++this.timestamp
    this.tailIndex = (tailIndex + 1) & indexMask
    if (this.timestamp - this.timestamps[this.headIndex] >= this.windowLength) {
      this.headIndex = (this.headIndex + 1) & indexMask
    }
    return this.values[this.headIndex]
  }
}
