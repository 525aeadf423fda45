import pTimeout from 'p-timeout'
import {
  concatenateSignals,
  createSilence,
  createSinging,
  createSpeech,
} from '../../../../tests/support/signals'
import type { AudioGraph } from './createAudioGraph'

/** Only `microphone` needs a device and the browser's permission. A voice or file loops. */
export type MicSource =
  | { type: 'microphone' }
  | { type: 'synthetic-voice' }
  | { type: 'silence' }
  | { type: 'file'; file: Blob }

const MIC_START_TIMEOUT_MS = 8000

const preparedBuffers = new WeakMap<MicSource, AudioBuffer>()

/** The browser's voice processing would alter the signal that the DSP module expects raw. */
export function requestMicStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: {
      echoCancellation: false,
      noiseSuppression: false,
      autoGainControl: false,
    },
  })
}

export function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop()
}

/** A request that never settles would block every later engine call. */
async function requestMicStreamWithTimeout(): Promise<MediaStream> {
  const request = requestMicStream()
  try {
    return await pTimeout(request, { milliseconds: MIC_START_TIMEOUT_MS })
  } catch (error) {
    request.then(stopStream, () => {})
    throw error
  }
}

function createSyntheticVoice(sampleRate: number): AudioBuffer {
  const pause = createSilence({ sampleRate, durationSeconds: 0.8 })
  const samples = concatenateSignals(
    createSinging({ sampleRate, durationSeconds: 4 }),
    pause,
    createSpeech({ sampleRate, durationSeconds: 3 }),
    pause
  )
  const buffer = new AudioBuffer({ length: samples.length, sampleRate })
  buffer.copyToChannel(samples, 0)
  return buffer
}

/** Synthesises or decodes the samples of `source` once per sample rate. Null if it has none. */
export async function prepareMicSource(
  source: MicSource,
  context: AudioContext
): Promise<AudioBuffer | null> {
  if (source.type === 'microphone' || source.type === 'silence') return null
  let buffer = preparedBuffers.get(source)
  if (buffer?.sampleRate !== context.sampleRate) {
    buffer =
      source.type === 'file'
        ? await context.decodeAudioData(await source.file.arrayBuffer())
        : createSyntheticVoice(context.sampleRate)
    preparedBuffers.set(source, buffer)
  }
  return buffer
}

/**
 * Feeds the graph's mic channel from `source`. Returns the function that disconnects and releases it.
 *
 * @param onEnded Called if the microphone is unplugged or its permission is revoked.
 */
export async function connectMicSource(
  source: MicSource,
  { context, micInput }: AudioGraph,
  onEnded: () => void
): Promise<() => void> {
  if (source.type === 'microphone') {
    const stream = await requestMicStreamWithTimeout()
    stream.getAudioTracks()[0].onended = onEnded
    const streamNode = context.createMediaStreamSource(stream)
    streamNode.connect(micInput)
    return () => {
      streamNode.disconnect()
      stopStream(stream)
    }
  }

  const buffer = await prepareMicSource(source, context)
  const bufferNode = new AudioBufferSourceNode(context, { buffer, loop: true })
  bufferNode.connect(micInput)
  bufferNode.start()
  return () => {
    bufferNode.stop()
    bufferNode.disconnect()
  }
}
