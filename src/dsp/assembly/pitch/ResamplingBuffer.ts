import { CONTROL_BLOCK_FRAMES } from '../constants'
import { BiquadCascade } from '../primitives/BiquadCascade'
import { DelayLine } from '../primitives/DelayLine'
import { HalfBandFilter } from '../primitives/HalfBandFilter'
import { convertMsToFrames } from '../primitives/math'

/** The interpolator needs half a frame, and a read position can pass its limit by one frame. */
export const MIN_READ_DELAY_FRAMES: f32 = 2

const MAX_DELAY_MS: f32 = 80
/** Eighth-order Chebyshev low-pass with 0.5 dB of ripple: 51 dB down at 1.5 times its cutoff. */
const SECTION_FREQUENCIES: StaticArray<f32> = [0.2967, 0.5989, 0.861, 1.0059]
const SECTION_QS: StaticArray<f32> = [0.6766, 1.6107, 3.4657, 11.5308]
const STOPBAND_RATIO: f32 = 1.5
const MAX_NORMALIZED_STOPBAND: f32 = 0.479

/**
 * Delay line for read positions that move at another rate than the input. It removes what a fast
 * read would alias, and stores twice the sample rate to keep the cubic interpolator's images down.
 */
export class ResamplingBuffer {
  private readonly antiAliasFilter: BiquadCascade
  private readonly upsampler: HalfBandFilter = new HalfBandFilter()
  private readonly upsampledBlock: StaticArray<f32> = new StaticArray<f32>(
    2 * CONTROL_BLOCK_FRAMES
  )
  private readonly delayLine: DelayLine

  constructor(private readonly sampleRate: f32) {
    this.antiAliasFilter = new BiquadCascade(sampleRate, SECTION_QS.length)
    this.delayLine = new DelayLine(
      convertMsToFrames(MAX_DELAY_MS, 2 * sampleRate)
    )
  }

  reset(): void {
    this.antiAliasFilter.reset()
    this.upsampler.reset()
    this.delayLine.reset()
  }

  /** @param readRate Input frames that a read position passes per output frame. */
  setReadRate(readRate: f32): void {
    const stopband = Mathf.min(0.5 / readRate, MAX_NORMALIZED_STOPBAND)
    const warpedCutoff = Mathf.tan(Mathf.PI * stopband) / STOPBAND_RATIO
    for (let index = 0; index < SECTION_QS.length; index++) {
      this.antiAliasFilter.sections[index].setLowpass(
        (this.sampleRate / Mathf.PI) *
          Mathf.atan(warpedCutoff * SECTION_FREQUENCIES[index]),
        SECTION_QS[index]
      )
    }
  }

  /** Filters `samples` in place, and keeps them for `writeFrame`. */
  prepareBlock(samples: StaticArray<f32>, frameCount: i32): void {
    this.antiAliasFilter.processBlock(samples, frameCount)
    this.upsampler.upsampleBlock(samples, this.upsampledBlock, frameCount)
  }

  /** Appends the frame at `index` of the prepared block. */
  @inline
  writeFrame(index: i32): void {
    this.delayLine.writeSample(this.upsampledBlock[2 * index])
    this.delayLine.writeSample(this.upsampledBlock[2 * index + 1])
  }

  @inline
  readSample(delayFrames: f32): f32 {
    return this.delayLine.readCubic(2 * delayFrames)
  }
}
