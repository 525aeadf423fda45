import { copyValues } from '../primitives/arrays'
import { NoiseGenerator } from '../primitives/NoiseGenerator'
import { computeDotProduct } from '../primitives/vector'
import { BLOCK_SAMPLES, KERNEL_TAPS } from './dimensions'

/** Delay of the decimator, and look-ahead of the interpolator, in samples. */
export const KERNEL_DELAY: i32 = KERNEL_TAPS / 2

/** Relative to half the decimated rate. */
const CUTOFF_RATIO: f64 = 0.97
/** −165 dBFS. Keeps every power that derives from digital silence out of the denormal range. */
const DITHER_AMPLITUDE: f32 = 1e-8

/** Hamming-windowed sinc at `offset` samples from its centre: aliases are 53 dB down. */
function computeKernel(offset: f64): f32 {
  if (Math.abs(offset) >= KERNEL_DELAY) return 0
  const angle = Math.PI * offset
  const sinc =
    offset == 0 ? CUTOFF_RATIO : Math.sin(CUTOFF_RATIO * angle) / angle
  return f32(sinc * (0.54 + 0.46 * Math.cos(angle / KERNEL_DELAY)))
}

export class Decimator {
  private readonly kernel: StaticArray<f32>
  /** A ring that is stored twice, so that no read wraps. */
  private readonly frames: StaticArray<f32>
  private readonly dither: NoiseGenerator
  private readonly length: i32
  private oldestIndex: i32 = 0

  constructor(factor: i32, ditherSeed: u32) {
    const kernel = new StaticArray<f32>(factor * KERNEL_TAPS)
    for (let index = 0; index < kernel.length; index++)
      kernel[index] =
        computeKernel(f64(index) / factor - KERNEL_DELAY) / f32(factor)
    this.kernel = kernel
    this.frames = new StaticArray<f32>(2 * kernel.length)
    this.dither = new NoiseGenerator(ditherSeed)
    this.length = kernel.length
  }

  @inline
  pushFrame(frame: f32): void {
    const index = this.oldestIndex
    this.frames[index] = frame
    this.frames[index + this.length] = frame
    this.oldestIndex = index + 1 < this.length ? index + 1 : 0
  }

  /** The sample that is `KERNEL_DELAY` samples before the next frame. */
  computeSample(): f32 {
    return (
      computeDotProduct(
        this.kernel,
        0,
        this.frames,
        this.oldestIndex,
        this.length
      ) +
      DITHER_AMPLITUDE * this.dither.generateSample()
    )
  }
}

export class Interpolator {
  /** One kernel for each frame of a sample. */
  private readonly kernels: StaticArray<f32>
  private readonly samples: StaticArray<f32> = new StaticArray<f32>(
    KERNEL_TAPS + BLOCK_SAMPLES
  )

  constructor(factor: i32) {
    const kernels = new StaticArray<f32>(factor * KERNEL_TAPS)
    for (let index = 0; index < kernels.length; index++)
      kernels[index] = computeKernel(
        f64((index % KERNEL_TAPS) + 1 - KERNEL_DELAY) -
          f64(index / KERNEL_TAPS) / factor
      )
    this.kernels = kernels
  }

  pushBlock(block: StaticArray<f32>): void {
    copyValues(this.samples, BLOCK_SAMPLES, this.samples, 0, KERNEL_TAPS)
    copyValues(block, 0, this.samples, KERNEL_TAPS, BLOCK_SAMPLES)
  }

  /** Frame `phase` of the sample that is `KERNEL_DELAY` before `blockOffset` of the latest block. */
  computeFrame(blockOffset: i32, phase: i32): f32 {
    return computeDotProduct(
      this.kernels,
      phase * KERNEL_TAPS,
      this.samples,
      blockOffset + 1,
      KERNEL_TAPS
    )
  }
}
