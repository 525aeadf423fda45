import { type AudioSample, AudioSampleSink } from 'mediabunny'
import type { PcmReader } from '@/services/AudioCodec'
import { getFile } from '../../files/opfs'
import { createPcmReader, type PlanarBlock } from './createPcmReader'
import { openAudioInput } from './openAudioInput'

/** Closes `sample`, and drops encoder priming, which has negative timestamps. */
function convertToBlock(sample: AudioSample): PlanarBlock {
  // The decoded rate, because an HE-AAC track declares half of it.
  const { sampleRate, numberOfChannels, numberOfFrames, timestamp } = sample
  const primingFrameCount = Math.max(0, Math.round(-timestamp * sampleRate))
  const channels = Array.from({ length: numberOfChannels }, (_, planeIndex) => {
    const samples = new Float32Array(numberOfFrames)
    sample.copyTo(samples, { format: 'f32-planar', planeIndex })
    return samples.subarray(primingFrameCount)
  })
  sample.close()
  return { sampleRate, channels }
}

async function* decodeBlocks(file: Blob) {
  const input = openAudioInput(file)
  try {
    const track = await input.getPrimaryAudioTrack()
    if (!track) throw new Error('the file has no audio track')
    for await (const sample of new AudioSampleSink(track).samples()) {
      yield convertToBlock(sample)
    }
  } finally {
    input.dispose()
  }
}

export async function openPcmReader(path: string): Promise<PcmReader> {
  return createPcmReader(decodeBlocks(await getFile(path)))
}
