/** In-place radix-2 transform of `real` and `imaginary`, with no scaling. */
export class Fft {
  readonly real: StaticArray<f32>
  readonly imaginary: StaticArray<f32>
  private readonly cosines: StaticArray<f32>

  /** @param size A power of two. */
  constructor(private readonly size: i32) {
    this.real = new StaticArray<f32>(size)
    this.imaginary = new StaticArray<f32>(size)
    this.cosines = new StaticArray<f32>(size)
    for (let index = 0; index < size; index++) {
      this.cosines[index] = Mathf.cos((2 * Mathf.PI * f32(index)) / f32(size))
    }
  }

  transformForward(): void {
    const real = this.real
    const imaginary = this.imaginary
    const size = this.size
    for (let index = 1, reversed = 0; index < size; index++) {
      reversed ^= size - (size >> (ctz(index) + 1))
      if (index >= reversed) continue
      const swappedReal = real[index]
      const swappedImaginary = imaginary[index]
      real[index] = real[reversed]
      imaginary[index] = imaginary[reversed]
      real[reversed] = swappedReal
      imaginary[reversed] = swappedImaginary
    }
    for (let span = 1, step = size / 2; span < size; span *= 2, step /= 2) {
      for (let offset = 0; offset < span; offset++) {
        const cosine = this.cosines[offset * step]
        const sine = this.cosines[offset * step + size / 4]
        for (let even = offset; even < size; even += 2 * span) {
          const odd = even + span
          const productReal = real[odd] * cosine - imaginary[odd] * sine
          const productImaginary = real[odd] * sine + imaginary[odd] * cosine
          const evenReal = real[even]
          const evenImaginary = imaginary[even]
          real[odd] = evenReal - productReal
          imaginary[odd] = evenImaginary - productImaginary
          real[even] = evenReal + productReal
          imaginary[even] = evenImaginary + productImaginary
        }
      }
    }
  }
}
