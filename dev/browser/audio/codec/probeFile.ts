import { type AudioCodec, AudioSampleSink, type Input } from 'mediabunny'
import type { ProbeResult } from '@/services/AudioCodec'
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

/** AIFF, ASF (WMA), CAF, AMR, Monkey's Audio and WavPack, as Windows-1252 text. */
const UNSUPPORTED_CONTAINER_SIGNATURE =
  /^(FORM.{4}AIF[FC]|0&²u|caff|#!AMR|MAC |wvpk)/s

/** An exact duration needs a scan of an MP3 or FLAC file, so a larger file's header is trusted. */
const MAX_SCANNED_BYTES = 32 * 2 ** 20

async function classifyUnknownContainer(file: File): Promise<ProbeResult> {
  const header = new TextDecoder('windows-1252').decode(
    await file.slice(0, 12).arrayBuffer()
  )
  const isAudio = UNSUPPORTED_CONTAINER_SIGNATURE.test(header)
  return { status: isAudio ? 'unsupported-codec' : 'not-audio' }
}

async function probeInput(input: Input, file: File): Promise<ProbeResult> {
  if (!(await input.canRead())) return classifyUnknownContainer(file)
  const track = await input.getPrimaryAudioTrack()
  if (!track) return { status: 'not-audio' }
  if (PROTECTED_CODEC_IDS.includes(await track.getInternalCodecId())) {
    return { status: 'protected' }
  }
  if (
    !PLAYABLE_CODECS.includes(await track.getCodec()) ||
    !(await track.canDecode())
  ) {
    return { status: 'unsupported-codec' }
  }

  const { value: firstSample } = await new AudioSampleSink(track)
    .samples()
    .next()
  if (!firstSample) return { status: 'not-audio' }
  firstSample.close()

  const headerSeconds =
    file.size > MAX_SCANNED_BYTES ? await track.getDurationFromMetadata() : null
  const durationSeconds = headerSeconds || (await track.computeDuration())
  const { title, artist } = await input.getMetadataTags()
  return {
    status: 'ok',
    info: {
      extension: CONTAINER_EXTENSIONS.get(await input.getFormat())!,
      durationMs: Math.round(durationSeconds * 1000),
      title: title?.trim() || null,
      artist: artist?.trim() || null,
    },
  }
}

export async function probeFile(path: string): Promise<ProbeResult> {
  const file = await getFile(path)
  const input = openAudioInput(file)
  try {
    return await probeInput(input, file)
  } catch {
    // A known signature is followed by data that does not demultiplex or decode.
    return { status: 'not-audio' }
  } finally {
    input.dispose()
  }
}
