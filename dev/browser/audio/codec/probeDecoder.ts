import {
  ADTS,
  type AudioCodec,
  AudioSampleSink,
  EncodedPacketSink,
  type Input,
  type InputAudioTrack,
  MATROSKA,
  QTFF,
  WEBM,
} from 'mediabunny'
import type { DecoderProbe } from '@/native/import/createFileImporter'
import { getFile } from '../../files/opfs'
import { CONTAINER_EXTENSIONS, openAudioInput } from './openAudioInput'

/** MP4 sample entries of Common Encryption, FairPlay and Audible. */
const PROTECTED_CODEC_IDS: unknown[] = ['enca', 'drms', 'aavd']

/** Codecs that both mediabunny and Chromium's media element decode. */
const PLAYABLE_CODECS: (AudioCodec | null)[] = [
  'aac',
  'mp3',
  'flac',
  'vorbis',
  'opus',
  'pcm-u8',
  'pcm-s16',
  'pcm-s24',
  'pcm-s32',
  'pcm-f32',
  'ulaw',
  'alaw',
]

/** The media element estimates an ADTS file's duration. The others are remuxed as on a phone. */
const REMUXED_FORMATS: unknown[] = [ADTS, MATROSKA, WEBM, QTFF]
const DURATION_TOLERANCE_SECONDS = 0.06

/** mediabunny calls every MPEG layer MP3, but the media element plays only layer 3. */
async function isMpegLayer1Or2(track: InputAudioTrack): Promise<boolean> {
  if ((await track.getCodec()) !== 'mp3') return false
  const packet = await new EncodedPacketSink(track).getFirstPacket()
  return packet !== null && (packet.data[1] & 0b100) !== 0
}

async function probeInput(input: Input): Promise<DecoderProbe> {
  const track = await input.getPrimaryAudioTrack()
  if (!track) return { status: 'not-audio' }
  if (PROTECTED_CODEC_IDS.includes(await track.getInternalCodecId())) {
    return { status: 'protected' }
  }
  if (
    !PLAYABLE_CODECS.includes(await track.getCodec()) ||
    (await isMpegLayer1Or2(track)) ||
    !(await track.canDecode())
  ) {
    return { status: 'unsupported-codec' }
  }

  const { value: firstSample } = await new AudioSampleSink(track)
    .samples()
    .next()
  if (!firstSample) return { status: 'not-audio' }
  firstSample.close()

  const format = await input.getFormat()
  const endSeconds = await track.computeDuration()
  const durationSeconds =
    endSeconds - Math.max(0, await track.getFirstTimestamp())
  // The media element trusts the header.
  const declaredSeconds = (await track.getDurationFromMetadata()) ?? endSeconds
  return {
    status: 'ok',
    extension: CONTAINER_EXTENSIONS.get(format)!,
    durationMs: durationSeconds * 1000,
    needsRemux:
      REMUXED_FORMATS.includes(format) ||
      Math.abs(declaredSeconds - durationSeconds) > DURATION_TOLERANCE_SECONDS,
  }
}

export async function probeDecoder(path: string): Promise<DecoderProbe> {
  const input = openAudioInput(await getFile(path))
  try {
    return await probeInput(input)
  } catch {
    // The content does not demultiplex or decode.
    return { status: 'not-audio' }
  } finally {
    input.dispose()
  }
}
