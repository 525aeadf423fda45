import {
  type AudioCodec,
  CODEC_SAMPLE_RATE,
  type StereoPcm,
} from '@/services/AudioCodec'
import type { InferenceRuntime } from '@/services/InferenceRuntime'
import { createSegmentProcessor } from './createSegmentProcessor'
import { runWithCleanup } from './runWithCleanup'
import { createStereoTensor, sliceStereoTensor } from './stereoTensor'
import { FFT_SIZE, OVERLAP_LENGTH, SEGMENT_LENGTH } from './tensorContract'

/** Zeros before the song, so that its first samples get a complete overlap-add. */
const PADDING_LENGTH = FFT_SIZE
const MIXTURE_LENGTH = SEGMENT_LENGTH + OVERLAP_LENGTH

export interface RemoveVocalsServices {
  audioCodec: Pick<AudioCodec, 'openReader' | 'openWriter'>
  inferenceRuntime: InferenceRuntime
}

export interface RemoveVocalsOptions {
  inputPath: string
  outputPath: string
  /** Percentage of the vocals' amplitude that stays in the output, 0–100. */
  guideVocalLevel: number
  /**
   * Awaited before each segment, with the duration written so far. The job pauses while the
   * promise is pending, and rejects with its error.
   */
  beforeSegment(processedMs: number): Promise<void>
}

/**
 * Writes the song at `inputPath` to `outputPath` with attenuated vocals and the same length. Holds
 * one segment in memory at a time. After a rejection the caller deletes `outputPath`.
 */
export async function removeVocals(
  { audioCodec, inferenceRuntime }: RemoveVocalsServices,
  options: RemoveVocalsOptions
): Promise<{ durationMs: number }> {
  const { inputPath, outputPath, guideVocalLevel } = options
  if (!(guideVocalLevel >= 0 && guideVocalLevel <= 100)) {
    throw new RangeError(
      `guideVocalLevel must be in [0, 100], got ${guideVocalLevel}`
    )
  }

  return runWithCleanup(async (deferCleanup) => {
    const reader = await audioCodec.openReader(inputPath)
    deferCleanup(() => reader.close())
    const processSegment = await createSegmentProcessor(
      inferenceRuntime,
      1 - guideVocalLevel / 100,
      deferCleanup
    )
    const writer = await audioCodec.openWriter(outputPath)
    deferCleanup(() => writer.close())

    // Sample positions are relative to the start of the song.
    let segmentStart = -PADDING_LENGTH
    let readPosition = 0
    let writePosition = 0
    let isEndOfInput = false
    let bufferedPcm = createSilence(PADDING_LENGTH)

    while (!isEndOfInput || writePosition < readPosition) {
      await options.beforeSegment(convertToMs(writePosition))

      const mixtureEnd = segmentStart + MIXTURE_LENGTH
      const pcm: StereoPcm = isEndOfInput
        ? createSilence(0)
        : await reader.readFrames(mixtureEnd - readPosition)
      readPosition += pcm[0].length
      isEndOfInput = readPosition < mixtureEnd
      if (readPosition === 0) {
        throw new Error(`inputPath "${inputPath}" decodes to 0 samples`)
      }

      const mixture = createStereoTensor(MIXTURE_LENGTH, [bufferedPcm, pcm])
      const outputEnd = Math.min(readPosition - segmentStart, SEGMENT_LENGTH)
      const output = await processSegment(mixture)
      await writer.writeFrames(
        sliceStereoTensor(output, writePosition - segmentStart, outputEnd)
      )

      bufferedPcm = sliceStereoTensor(mixture, SEGMENT_LENGTH, MIXTURE_LENGTH)
      writePosition = segmentStart + outputEnd
      segmentStart += SEGMENT_LENGTH
    }
    return { durationMs: convertToMs(writePosition) }
  })
}

function createSilence(length: number): StereoPcm {
  return [new Float32Array(length), new Float32Array(length)]
}

function convertToMs(sampleCount: number): number {
  return Math.round((sampleCount * 1000) / CODEC_SAMPLE_RATE)
}
