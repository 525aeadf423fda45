// Hermes has no WritableStream, through which mediabunny writes.
import 'web-streams-polyfill/polyfill'
import { fileServices } from '@/native/fileServices'
import { createFileImporter } from '@/native/import/createFileImporter'
import NativeAudioCodec from '@/native/specs/NativeAudioCodec'
import { resolveStoragePath } from '@/native/storagePath'
import type { AudioCodec, StereoPcm } from '@/services/AudioCodec'

function splitChannels(buffer: ArrayBuffer): StereoPcm {
  const samples = new Float32Array(buffer)
  const frameCount = samples.length / 2
  return [samples.subarray(0, frameCount), samples.subarray(frameCount)]
}

function joinChannels([left, right]: StereoPcm): ArrayBuffer {
  if (left.length !== right.length) {
    throw new RangeError(
      `pcm channels must have equal lengths, got ${left.length} and ${right.length}`
    )
  }
  const samples = new Float32Array(2 * left.length)
  samples.set(left)
  samples.set(right, left.length)
  return samples.buffer
}

const fileImporter = createFileImporter({
  ...fileServices.fileSystem,
  probeDecoder: (path) => NativeAudioCodec.probeFile(resolveStoragePath(path)),
  async readBytes(path, offset, byteCount) {
    const buffer = await NativeAudioCodec.readBytes(
      resolveStoragePath(path),
      offset,
      byteCount
    )
    return new Uint8Array(buffer as ArrayBuffer)
  },
  writeBytes: (path, offset, bytes) =>
    NativeAudioCodec.writeBytes(
      resolveStoragePath(path),
      offset,
      bytes.slice().buffer
    ),
})

export function createAudioCodec(): AudioCodec {
  return {
    ...fileImporter,

    measureLoudness: (path) =>
      NativeAudioCodec.measureLoudness(resolveStoragePath(path)),

    async openReader(path) {
      const handle = await NativeAudioCodec.openReader(resolveStoragePath(path))
      return {
        readFrames: async (frameCount) =>
          splitChannels(
            (await NativeAudioCodec.readFrames(
              handle,
              frameCount
            )) as ArrayBuffer
          ),
        close: () => NativeAudioCodec.closeReader(handle),
      }
    },

    async openWriter(path) {
      const handle = await NativeAudioCodec.openWriter(resolveStoragePath(path))
      return {
        writeFrames: async (pcm) =>
          NativeAudioCodec.writeFrames(handle, joinChannels(pcm)),
        close: () => NativeAudioCodec.closeWriter(handle),
      }
    },
  }
}
