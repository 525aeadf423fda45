import libsamplerate from '@alexanderolsen/libsamplerate-js'
import { CODEC_SAMPLE_RATE } from '@/services/AudioCodec'

export const MAX_INPUT_SAMPLE_RATE = 192_000

/** Exceeds the look-ahead of the sinc filter at every input rate. */
const FLUSH_FRAME_COUNT = 1024

type Converter = Awaited<ReturnType<typeof libsamplerate.create>>

/**
 * Streaming band-limited conversion of interleaved stereo to `CODEC_SAMPLE_RATE`, with no time
 * shift. mediabunny's own resampler interpolates linearly, which aliases.
 */
export class StereoResampler {
  private inputFrameCount = 0
  private outputFrameCount = 0

  private constructor(private readonly converter: Converter) {}

  static async create(inputSampleRate: number): Promise<StereoResampler> {
    return new StereoResampler(
      await libsamplerate.create(2, inputSampleRate, CODEC_SAMPLE_RATE, {
        converterType: libsamplerate.ConverterType.SRC_SINC_MEDIUM_QUALITY,
      })
    )
  }

  resample(samples: Float32Array): Float32Array {
    const output = this.converter.full(samples)
    this.inputFrameCount += samples.length / 2
    this.outputFrameCount += output.length / 2
    return output
  }

  /** Returns the frames that the filter still holds. The instance is unusable afterwards. */
  flush(): Float32Array {
    const remainingFrameCount =
      Math.round(this.inputFrameCount * this.converter.ratio) -
      this.outputFrameCount
    const output = this.converter.full(new Float32Array(FLUSH_FRAME_COUNT * 2))
    this.converter.destroy()
    return output.subarray(0, remainingFrameCount * 2)
  }
}
