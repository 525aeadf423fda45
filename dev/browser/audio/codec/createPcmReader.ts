import type { Input } from 'mediabunny'
import type { PcmReader } from '@/services/AudioCodec'

/** @param chunks Interleaved stereo, decoded from `input`. Closing the reader releases both. */
export function createPcmReader(
  input: Input,
  chunks: AsyncGenerator<Float32Array, void>
): PcmReader {
  let chunk: Float32Array = new Float32Array(0)
  let chunkOffset = 0

  return {
    async readFrames(frameCount) {
      const left = new Float32Array(frameCount)
      const right = new Float32Array(frameCount)
      for (let frame = 0; frame < frameCount; frame++) {
        while (chunkOffset === chunk.length) {
          const { value } = await chunks.next()
          if (!value) return [left.slice(0, frame), right.slice(0, frame)]
          chunk = value
          chunkOffset = 0
        }
        left[frame] = chunk[chunkOffset++]
        right[frame] = chunk[chunkOffset++]
      }
      return [left, right]
    },

    async close() {
      await chunks.return()
      input.dispose()
    },
  }
}
