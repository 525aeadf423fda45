import {
  type AudioSample,
  AudioSampleSink,
  FilePathSource,
  Input,
  type InputAudioTrack,
  WAVE,
} from 'mediabunny'
import type { PcmReader } from '@/services/AudioCodec'
import { createPcmReader } from '../../browser/audio/codec/createPcmReader'
import {
  MAX_INPUT_SAMPLE_RATE,
  StereoResampler,
} from '../../browser/audio/codec/StereoResampler'

/** Streams integer PCM, float, A-law or μ-law at up to 192 kHz, with any channel count. */
export async function openWavReader(path: string): Promise<PcmReader> {
  const input = new Input({
    formats: [WAVE],
    source: new FilePathSource(path, { maxCacheSize: 2 ** 20 }),
  })
  function throwReadError(cause: Error): never {
    input.dispose()
    throw new Error(`cannot read ${path} as WAV: ${cause.message}`, { cause })
  }
  const [track] = await input.getAudioTracks().catch(throwReadError)
  const reader = createPcmReader(input, decodeTrack(track))
  return {
    ...reader,
    readFrames: (frameCount) =>
      reader.readFrames(frameCount).catch(throwReadError),
  }
}

/** Yields interleaved stereo at `CODEC_SAMPLE_RATE`. */
async function* decodeTrack(track: InputAudioTrack) {
  const sampleRate = await track.getSampleRate()
  if (sampleRate > MAX_INPUT_SAMPLE_RATE) {
    throw new RangeError(
      `sample rate must be at most ${MAX_INPUT_SAMPLE_RATE} Hz, got ${sampleRate}`
    )
  }
  const resampler = await StereoResampler.create(sampleRate)
  for await (const block of new AudioSampleSink(track).samples()) {
    yield resampler.resample(convertToStereo(block))
  }
  yield resampler.flush()
}

/** Closes `block`. Each side gets its front channel plus half of every channel after the front pair. */
function convertToStereo(block: AudioSample): Float32Array {
  const { numberOfChannels, numberOfFrames } = block
  const samples = new Float32Array(numberOfChannels * numberOfFrames)
  block.copyTo(samples, { format: 'f32', planeIndex: 0 })
  block.close()
  if (!samples.every(Number.isFinite)) {
    throw new Error(`non-finite sample near ${block.timestamp.toFixed(1)} s`)
  }
  if (numberOfChannels === 2) return samples
  return new Float32Array(2 * numberOfFrames).map((_, index) => {
    const frameOffset = (index >> 1) * numberOfChannels
    let sum = samples[frameOffset + ((index % 2) % numberOfChannels)]
    for (
      let channelIndex = 2;
      channelIndex < numberOfChannels;
      channelIndex++
    ) {
      sum += samples[frameOffset + channelIndex] / 2
    }
    return sum
  })
}
