import type { ImportRefusal } from '@/services/AudioCodec'
import type { ByteSource } from './ByteSource'
import type { FileMetadata } from './readMetadata'

/** Covers three MPEG-TS packets. */
const SIGNATURE_BYTES = 380

/** Patterns of the file's first bytes in hexadecimal. */
const REFUSED_FORMATS = [
  ['archive', 'ZIP', /^504b0304/],
  ['archive', 'RAR', /^526172211a07/],
  ['archive', '7z', /^377abcaf271c/],
  ['unsupported-codec', 'AVI', /^52494646.{8}41564920/],
  ['unsupported-codec', 'Video CD', /^52494646.{8}43445841/],
  ['unsupported-codec', 'MPEG video', /^000001b[3a]/],
  ['unsupported-codec', 'MPEG-TS', /^47(.{374}47){2}/],
  ['unsupported-codec', 'FLV', /^464c5601/],
  ['unsupported-codec', 'WMA', /^3026b2758e66/],
  ['unsupported-codec', 'RealMedia', /^2e524d46/],
  ['unsupported-codec', 'Wave64', /^726966662e91/],
  ['unsupported-codec', 'AU', /^2e736e64/],
  ['unsupported-codec', 'AC-3', /^0b77/],
  ['unsupported-codec', 'DTS', /^7ffe8001/],
  ['unsupported-codec', 'MIDI', /^4d546864/],
] as const

/** Formats that play on every platform, so that only damage explains a refusal. */
const PLAYABLE_FORMAT =
  /^(FLAC|ADTS|WAVE\/PCM|MPEG\/.*Layer 3|Ogg\/(Opus|Vorbis)|(MP4|MOV|Matroska)\/.*(AAC|FLAC|Opus|Vorbis))/i

/** Precedes the decoder, which would take the MP3 frames inside a ZIP or AVI file for an MP3 file. */
export async function findRefusalBySignature(
  source: ByteSource
): Promise<ImportRefusal | undefined> {
  const header = Array.from(
    await source.readBytes(0, SIGNATURE_BYTES),
    (byte) => byte.toString(16).padStart(2, '0')
  ).join('')
  const format = REFUSED_FORMATS.find(([, , pattern]) => pattern.test(header))
  return format && { status: format[0], formatName: format[1] }
}

/** Refines the status of the decoder, to which any unknown container is not audio. */
export function explainRefusal(
  decoderStatus: 'not-audio' | 'unsupported-codec',
  { parseStatus, container, codec }: FileMetadata
): ImportRefusal {
  if (parseStatus === 'unrecognised') return { status: 'not-audio' }
  if (parseStatus === 'malformed' || !container) return { status: 'damaged' }
  if (!codec && decoderStatus === 'not-audio') return { status: 'not-audio' }
  const formatName = `${container}/${codec || '?'}`
  return PLAYABLE_FORMAT.test(formatName)
    ? { status: 'damaged' }
    : { status: 'unsupported-codec', formatName }
}
