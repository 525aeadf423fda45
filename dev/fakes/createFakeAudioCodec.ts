import { CODEC_SAMPLE_RATE, type AudioCodec } from '@/services/AudioCodec'
import {
  createAudioFile,
  getDurationMs,
  getFile,
  UNFINISHED_FILE,
  type FakeFile,
} from './fakeFile'

/** Every file decodes to silence. */
export function createFakeAudioCodec(files: Map<string, FakeFile>) {
  return {
    probeFile: async (path) => getFile(files, path).probeResult,
    prepareFile: async (path) => getFile(files, path).probeResult,
    measureLoudness: async (path) =>
      getFile(files, path).loudness ?? { integratedLufs: null, peak: 0 },

    async openReader(path) {
      let remainingCount = Math.round(
        (getDurationMs(files, path) * CODEC_SAMPLE_RATE) / 1000
      )
      return {
        async readFrames(maxFrameCount) {
          const frameCount = Math.min(maxFrameCount, remainingCount)
          remainingCount -= frameCount
          return [new Float32Array(frameCount), new Float32Array(frameCount)]
        },
        close: async () => {},
      }
    },

    async openWriter(path) {
      let frameCount = 0
      files.set(path, UNFINISHED_FILE)
      return {
        async writeFrames([left, right]) {
          if (left.length !== right.length) {
            throw new RangeError(
              `pcm channels must have equal lengths, got ${left.length} and ${right.length}`
            )
          }
          frameCount += left.length
        },
        async close() {
          const durationMs = Math.round((1000 * frameCount) / CODEC_SAMPLE_RATE)
          files.set(path, createAudioFile({ extension: 'm4a', durationMs }))
        },
      }
    },
  } satisfies AudioCodec
}
