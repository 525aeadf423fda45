import { open } from 'node:fs/promises'
import {
  EncodedAudioPacketSource,
  EncodedPacket,
  Output,
  StreamTarget,
  type StreamTargetChunk,
  WavOutputFormat,
} from 'mediabunny'
import { CODEC_SAMPLE_RATE, type PcmWriter } from '@/services/AudioCodec'
import { interleaveStereo } from '../../browser/audio/codec/interleaveStereo'

/** Float, because subtracting the vocals can raise a peak above full scale. */
const DECODER_CONFIG = {
  codec: 'pcm-f32',
  numberOfChannels: 2,
  sampleRate: CODEC_SAMPLE_RATE,
} as const

export async function openWavWriter(path: string): Promise<PcmWriter> {
  const file = await open(path, 'w')
  const stream = new WritableStream<StreamTargetChunk>({
    async write({ data, position }) {
      const { bytesWritten } = await file.write(data, 0, data.length, position)
      if (bytesWritten < data.length) {
        throw new Error(
          `wrote ${bytesWritten} of ${data.length} bytes to ${path}`
        )
      }
    },
  })
  const output = new Output({
    format: new WavOutputFormat(),
    target: new StreamTarget(stream),
  })
  const source = new EncodedAudioPacketSource(DECODER_CONFIG.codec)
  output.addAudioTrack(source)
  await output.start()
  let frameCount = 0

  return {
    async writeFrames([left, right]) {
      const samples = interleaveStereo(
        left,
        right,
        new Float32Array(2 * left.length)
      )
      const packet = new EncodedPacket(
        new Uint8Array(samples.buffer),
        'key',
        frameCount / CODEC_SAMPLE_RATE,
        left.length / CODEC_SAMPLE_RATE
      )
      frameCount += left.length
      await source.add(packet, { decoderConfig: DECODER_CONFIG })
    },
    close: () => output.finalize().finally(() => file.close()),
  }
}
