import { CONTROL_BLOCK_FRAMES } from '../constants'
import { HalfBandFilter } from '../primitives/HalfBandFilter'
import { convertMsToFrames, roundUpToPowerOfTwo } from '../primitives/math'
import { AntiAliasFilter } from './AntiAliasFilter'

/** A read position can pass its limit by one frame before the limit is checked. */
export const MIN_READ_DELAY_FRAMES: f32 = 2

const MAX_DELAY_MS: f32 = 80

/**
 * Delay line for read positions that move at another rate than the input. It removes what a fast
 * read would alias, and stores twice the sample rate to keep the interpolator's images down.
 */
export class ResamplingBuffer {
  private readonly antiAliasFilter: AntiAliasFilter
  private readonly upsampler: HalfBandFilter = new HalfBandFilter()
  private readonly upsampledBlock: StaticArray<f32> = new StaticArray<f32>(
    2 * CONTROL_BLOCK_FRAMES
  )
  private readonly ring: StaticArray<f32>
  private readonly indexMask: i32
  private newestIndex: i32 = 1

  constructor(sampleRate: f32) {
    this.antiAliasFilter = new AntiAliasFilter(sampleRate)
    const length = roundUpToPowerOfTwo(
      convertMsToFrames(MAX_DELAY_MS, 2 * sampleRate)
    )
    this.ring = new StaticArray<f32>(length)
    this.indexMask = length - 1
  }

  reset(): void {
    this.antiAliasFilter.reset()
    this.upsampler.reset()
    this.ring.fill(0)
  }

  /** @param readRate Input frames that a read position passes per output frame. */
  setReadRate(readRate: f32): void {
    this.antiAliasFilter.setStopband(0.5 / readRate)
  }

  /** Filters `samples` in place, and keeps them for `writeFrame`. */
  prepareBlock(samples: StaticArray<f32>, frameCount: i32): void {
    this.antiAliasFilter.processBlock(samples, frameCount)
    this.upsampler.upsampleBlock(samples, this.upsampledBlock, frameCount)
  }

  /** Appends the frame at `index` of the prepared block. */
  @inline
  writeFrame(index: i32): void {
    const newestIndex = (this.newestIndex + 2) & this.indexMask
    this.ring[newestIndex - 1] = this.upsampledBlock[2 * index]
    this.ring[newestIndex] = this.upsampledBlock[2 * index + 1]
    this.newestIndex = newestIndex
  }

  /** Quadratic B-spline interpolation. At 48 kHz, the image of a 10 kHz tone is 56 dB down. */
  @inline
  readSample(delayFrames: f32): f32 {
    const ring = this.ring
    const indexMask = this.indexMask
    const wholeDelay = Mathf.floor(2 * delayFrames)
    const fraction: f32 = 2 * delayFrames - wholeDelay
    const index = this.newestIndex - i32(wholeDelay)
    const middle = ring[(index - 1) & indexMask]
    const newer =
      (ring[index & indexMask] - middle) * (1 - fraction) * (1 - fraction)
    const older = (ring[(index - 2) & indexMask] - middle) * fraction * fraction
    return middle + 0.5 * (newer + older)
  }
}
