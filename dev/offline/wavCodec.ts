import { type AudioCodec, CODEC_SAMPLE_RATE } from '@/services/AudioCodec'
import { openWavWriter, readWavBlocks } from '../../tests/support/wav'
import { createPcmReader } from '../browser/audio/codec/createPcmReader'

/** The streaming methods of `AudioCodec` for Node, on WAV files and file system paths. */
export const wavCodec: Pick<AudioCodec, 'openReader' | 'openWriter'> = {
  openReader: async (path) => createPcmReader(readWavBlocks(path)),
  async openWriter(path) {
    const { writeBlock, close } = await openWavWriter(path)
    return {
      writeFrames: (channels) =>
        writeBlock({ sampleRate: CODEC_SAMPLE_RATE, channels }),
      close,
    }
  },
}
