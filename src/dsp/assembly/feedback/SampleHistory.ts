/** The latest samples of a stream, addressed by their index in the stream. Indices may wrap. */
export class SampleHistory {
  private readonly buffer: StaticArray<f32>
  private readonly indexMask: i32

  /** @param capacity A power of two. */
  constructor(capacity: i32) {
    this.buffer = new StaticArray<f32>(capacity)
    this.indexMask = capacity - 1
  }

  reset(): void {
    this.buffer.fill(0)
  }

  @inline
  getSample(index: i32): f32 {
    return this.buffer[index & this.indexMask]
  }

  @inline
  setSample(index: i32, sample: f32): void {
    this.buffer[index & this.indexMask] = sample
  }

  /** Multiplies the samples from `startIndex` on by `window`. */
  applyWindow(
    window: StaticArray<f32>,
    startIndex: i32,
    output: StaticArray<f32>
  ): void {
    const buffer = this.buffer
    const indexMask = this.indexMask
    for (let offset = window.length - 1; offset >= 0; offset--)
      output[offset] =
        window[offset] * buffer[(startIndex + offset) & indexMask]
  }

  /** Inner product of `kernel`, whose length is even, with the samples from `startIndex` on. */
  applyKernel(kernel: StaticArray<f32>, startIndex: i32): f32 {
    const buffer = this.buffer
    const indexMask = this.indexMask
    let evenSum: f32 = 0
    let oddSum: f32 = 0
    for (let tap = kernel.length - 2; tap >= 0; tap -= 2) {
      evenSum += kernel[tap] * buffer[(startIndex + tap) & indexMask]
      oddSum += kernel[tap + 1] * buffer[(startIndex + tap + 1) & indexMask]
    }
    return evenSum + oddSum
  }
}
