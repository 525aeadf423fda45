import { type AudioSample, AudioSampleSink } from 'mediabunny'
import type { PcmReader } from '@/services/AudioCodec'
import { getFile } from '../../files/opfs'
import { createPcmReader } from './createPcmReader'
import { openAudioInput } from './openAudioInput'
import { StereoResampler } from './StereoResampler'

/** Mono is duplicated. Channels after the front pair go to both sides, at constant total power. */
function mixToStereo(sample: AudioSample): Float32Array {
  const { numberOfChannels: channelCount, numberOfFrames: frameCount } = sample
  const source = new Float32Array(frameCount * channelCount)
  sample.copyTo(source, { format: 'f32', planeIndex: 0 })
  if (channelCount === 2) return source

  const stereo = new Float32Array(frameCount * 2)
  const rightChannel = Math.min(1, channelCount - 1)
  const gain = Math.min(1, Math.sqrt(2 / channelCount))
  for (let frame = 0; frame < frameCount; frame++) {
    const offset = frame * channelCount
    let centre = 0
    for (let channel = 2; channel < channelCount; channel++) {
      centre += Math.SQRT1_2 * source[offset + channel]
    }
    stereo[frame * 2] = gain * (source[offset] + centre)
    stereo[frame * 2 + 1] = gain * (source[offset + rightChannel] + centre)
  }
  return stereo
}

async function* decodeChunks(sink: AudioSampleSink) {
  let resampler: StereoResampler | undefined
  for await (const sample of sink.samples()) {
    const { sampleRate, timestamp } = sample
    const stereo = mixToStereo(sample)
    sample.close()
    // The decoded rate, because an HE-AAC track declares half of it.
    resampler ??= await StereoResampler.create(sampleRate)
    // Encoder priming has negative timestamps.
    const primingFrameCount = Math.max(0, Math.round(-timestamp * sampleRate))
    yield resampler.resample(stereo.subarray(primingFrameCount * 2))
  }
  if (resampler) yield resampler.flush()
}

export async function openPcmReader(path: string): Promise<PcmReader> {
  const input = openAudioInput(await getFile(path))
  const track = await input.getPrimaryAudioTrack()
  if (!track) {
    input.dispose()
    throw new Error(`path "${path}" has no audio track`)
  }
  return createPcmReader(input, decodeChunks(new AudioSampleSink(track)))
}
