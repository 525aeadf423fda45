import {
  ADTS,
  type AudioCodec,
  CustomSource,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  FLAC,
  FlacOutputFormat,
  Input,
  type InputAudioTrack,
  Logging,
  LogLevel,
  MATROSKA,
  MP3,
  Mp3OutputFormat,
  MP4,
  Mp4OutputFormat,
  OGG,
  OggOutputFormat,
  Output,
  type OutputFormat,
  QTFF,
  StreamTarget,
  type StreamTargetChunk,
  WAVE,
  WavOutputFormat,
  WEBM,
} from 'mediabunny'
import type { ByteSource } from './ByteSource'
import type { FileMetadata } from './readMetadata'

const INPUT_FORMATS = [MP4, QTFF, MATROSKA, WEBM, WAVE, OGG, FLAC, MP3, ADTS]
/** mediabunny looks this far for the first MP3 frame, but taggers leave longer padding. */
const SYNC_WINDOW_BYTES = 4096
const MAX_SYNC_OFFSET = 4 * 2 ** 20
const WRITE_CHUNK_BYTES = 2 ** 20

// The library warns about each video codec that it cannot decode.
Logging.level = LogLevel.Errors

export interface RemuxableTrack {
  track: InputAudioTrack
  outputCodec: AudioCodec
  outputFormat: OutputFormat
  /** Positive in a capture of a live stream. */
  startSeconds: number
  durationMs: number
}

/** Returns the container in which every player reads `codec`. */
function selectOutputFormat(codec: AudioCodec): OutputFormat | undefined {
  if (codec === 'aac') return new Mp4OutputFormat({ fastStart: false })
  return [
    new Mp3OutputFormat(),
    new OggOutputFormat(),
    new FlacOutputFormat(),
    new WavOutputFormat({ metadataFormat: 'id3' }),
  ].find((format) => format.getSupportedAudioCodecs().includes(codec))
}

async function openInput(file: ByteSource, { container }: FileMetadata) {
  const maxOffset =
    container === 'MPEG' ? Math.min(MAX_SYNC_OFFSET, file.sizeBytes) : 0
  for (let offset = 0; offset <= maxOffset; offset += SYNC_WINDOW_BYTES) {
    const source = new CustomSource({
      getSize: () => file.sizeBytes - offset,
      read: (start, end) => file.readBytes(offset + start, end - start),
      prefetchProfile: 'fileSystem',
    })
    const input = new Input({ formats: INPUT_FORMATS, source })
    if (await input.canRead()) return input
  }
}

/** Finds the default audio track, or another if no player has the default track's codec. */
export async function findRemuxableTrack(
  file: ByteSource,
  metadata: FileMetadata
): Promise<RemuxableTrack | undefined> {
  const input = await openInput(file, metadata)
  const primaryTrack = await input?.getPrimaryAudioTrack()
  if (!input || !primaryTrack) return
  for (const track of [primaryTrack, ...(await input.getAudioTracks())]) {
    // WAV holds only little-endian PCM.
    const outputCodec = (await track.getCodec())?.replace(
      /be$/,
      ''
    ) as AudioCodec
    const outputFormat = selectOutputFormat(outputCodec)
    if (!outputFormat) continue
    const startSeconds = Math.max(0, await track.getFirstTimestamp())
    const durationMs = 1000 * ((await track.computeDuration()) - startSeconds)
    return { track, outputCodec, outputFormat, startSeconds, durationMs }
  }
}

function swapByteOrder(data: Uint8Array, sampleBytes: number): Uint8Array {
  const swapped = new Uint8Array(data.length)
  for (let byteIndex = 0; byteIndex < sampleBytes; byteIndex++) {
    const distance = sampleBytes - 1 - 2 * byteIndex
    for (let index = byteIndex; index < data.length; index += sampleBytes) {
      swapped[index] = data[index + distance]!
    }
  }
  return swapped
}

/** Copies the packets of a track into a file of their own, without decoding them. */
export async function remuxTrack(
  { track, outputCodec, outputFormat, startSeconds }: RemuxableTrack,
  { title, artist }: FileMetadata,
  writeChunk: (chunk: StreamTargetChunk) => Promise<void>
): Promise<void> {
  const output = new Output({
    format: outputFormat,
    target: new StreamTarget(new WritableStream({ write: writeChunk }), {
      chunked: true,
      chunkSize: WRITE_CHUNK_BYTES,
    }),
  })
  const source = new EncodedAudioPacketSource(outputCodec)
  output.addAudioTrack(source)
  // music-metadata does not read the tags of a QuickTime file.
  const inputTags = await track.input.getMetadataTags()
  output.setMetadataTags({
    title: title ?? inputTags.title,
    artist: artist ?? inputTags.artist,
  })
  await output.start()

  const inputConfig = (await track.getDecoderConfig())!
  const bigEndianBits = inputConfig.codec.match(/^pcm-.(\d+)be$/)?.[1]
  const decoderConfig = bigEndianBits
    ? { ...inputConfig, codec: outputCodec }
    : inputConfig
  const sink = new EncodedPacketSink(track)
  let packet = await sink.getFirstPacket()
  for (; packet; packet = await sink.getNextPacket(packet)) {
    const data = bigEndianBits
      ? swapByteOrder(packet.data, Number(bigEndianBits) / 8)
      : packet.data
    const timestamp = packet.timestamp - startSeconds
    await source.add(packet.clone({ data, timestamp }), { decoderConfig })
  }
  await output.finalize()
}
