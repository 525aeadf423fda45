/** Conversions between `StereoPcm` and [channel, time] tensors. Copies are native block moves. */
import type { StereoPcm } from '@/services/AudioCodec'
import type { FloatTensor } from '@/services/InferenceRuntime'
import { CHANNEL_COUNT } from './tensorContract'

/** Concatenates `chunks`, and pads each channel with zeros to `length` samples. */
export function createStereoTensor(
  length: number,
  chunks: StereoPcm[] = []
): FloatTensor {
  const data = new Float32Array(CHANNEL_COUNT * length)
  let offset = 0
  for (const [left, right] of chunks) {
    data.set(left, offset)
    data.set(right, length + offset)
    offset += left.length
  }
  return { data, dims: [CHANNEL_COUNT, length] }
}

/** Copies the samples [`start`, `end`) of each channel. */
export function sliceStereoTensor(
  { data }: FloatTensor,
  start: number,
  end: number
): StereoPcm {
  const length = data.length / CHANNEL_COUNT
  return [data.slice(start, end), data.slice(length + start, length + end)]
}
