import { registerAacEncoder } from '@mediabunny/aac-encoder'
import {
  AudioSample,
  AudioSampleSource,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny'
import pTimeout from 'p-timeout'
import { CODEC_SAMPLE_RATE } from '@/services/AudioCodec'
import type { DiskQuota } from '../../files/DiskQuota'
import { getFileHandle } from '../../files/opfs'
import { createRandom } from '../../../../tests/support/signals/random'

const BITRATE = 192_000

/** Bounds both the audio that a killed page loses and the encoded data held in memory. */
const FRAGMENT_SECONDS = 0.5

/**
 * One step of 16-bit PCM. Without this noise floor, the encoder loops forever on some frames that
 * go from about −130 dBFS to a loud transient, as a word after a filter's decay does.
 */
const DITHER_AMPLITUDE = 2 ** -15

/** A stalled encoder must not keep the file locked and the recording unsaved. */
const ENCODER_TIMEOUT = { milliseconds: 60_000 }

// Chromium on Linux has no AAC encoder.
registerAacEncoder()

export interface AacWriter {
  /** @param samples Interleaved stereo at `CODEC_SAMPLE_RATE`. */
  writeSamples(samples: Float32Array): Promise<void>
  /** Releases the file and the encoder, also if it rejects. */
  close(): Promise<void>
}

/**
 * Writes fragmented MP4 through a synchronous access handle, so every complete fragment is on disk
 * and playable without finalisation. A writable stream would commit nothing until it is closed.
 */
export async function openAacWriter(
  path: string,
  diskQuota: DiskQuota
): Promise<AacWriter> {
  const fileHandle = await getFileHandle(path, { create: true })
  const file = await fileHandle.createSyncAccessHandle()
  diskQuota.releaseBytes(file.getSize())
  file.truncate(0)

  // mediabunny would report a failed write only after one more fragment.
  let writeError: unknown
  const stream = new WritableStream<StreamTargetChunk>({
    write({ data, position }) {
      try {
        diskQuota.reserveBytes(
          Math.max(0, position + data.length - file.getSize())
        )
        file.write(data, { at: position })
      } catch (error) {
        throw (writeError = error)
      }
    },
  })
  const output = new Output({
    format: new Mp4OutputFormat({
      fastStart: 'fragmented',
      minimumFragmentDuration: FRAGMENT_SECONDS,
    }),
    target: new StreamTarget(stream),
  })
  let frameCount = 0
  const source = new AudioSampleSource({
    codec: 'aac',
    quality: new Quality({ bitrate: BITRATE }),
    // Runs before the muxer, and excludes the last packet's padding from the duration.
    onEncodedPacket(packet) {
      const remainingSeconds = frameCount / CODEC_SAMPLE_RATE - packet.timestamp
      const duration = Math.max(0, Math.min(packet.duration, remainingSeconds))
      Object.assign(packet, { duration })
    },
  })
  output.addAudioTrack(source)
  await output.start()
  const getRandom = createRandom(1)
  const addDither = (value: number) =>
    value + DITHER_AMPLITUDE * (getRandom() - getRandom())

  return {
    async writeSamples(samples) {
      if (samples.length === 0) return
      const sample = new AudioSample({
        data: samples.map(addDither),
        format: 'f32',
        numberOfChannels: 2,
        sampleRate: CODEC_SAMPLE_RATE,
        timestamp: frameCount / CODEC_SAMPLE_RATE,
      })
      frameCount += sample.numberOfFrames
      try {
        await pTimeout(source.add(sample), ENCODER_TIMEOUT)
        if (writeError) throw writeError
      } catch (error) {
        // Not awaited, because it waits for the encoder.
        void output.cancel()
        throw error
      } finally {
        sample.close()
      }
    },

    async close() {
      try {
        if (output.state === 'started')
          await pTimeout(output.finalize(), ENCODER_TIMEOUT)
      } finally {
        file.close()
      }
    },
  }
}
