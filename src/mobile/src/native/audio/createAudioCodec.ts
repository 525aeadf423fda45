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

export function createAudioCodec(): AudioCodec {
  return {
    async probeFile(path) {
      const { status, extension, durationMs, title, artist } =
        await NativeAudioCodec.probeFile(resolveStoragePath(path))
      if (status !== 'ok') return { status }
      return {
        status,
        info: {
          extension,
          durationMs: Math.round(durationMs),
          title: title || null,
          artist: artist || null,
        },
      }
    },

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
