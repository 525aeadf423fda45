import {
  CouldNotDetermineFileTypeError,
  getArtist,
  type IAudioMetadata,
  parseFromTokenizer,
  UnsupportedFileTypeError,
} from 'music-metadata'
import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  type INormalizedReadChunkOptions,
  ReadAheadTokenizer,
} from 'strtok3'
import type { ByteSource } from './ByteSource'

export interface FileMetadata {
  parseStatus: 'complete' | 'malformed' | 'unrecognised'
  /** Such as `MP4` or `Matroska`. */
  container?: string
  /** Absent if the file has no audio track. */
  codec?: string
  audioTrackCount: number
  title: string | null
  artist: string | null
}

class ByteSourceTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: { size: number }
  private readonly source: ByteSource

  constructor(source: ByteSource) {
    super()
    this.source = source
    this.fileInfo = { size: source.sizeBytes }
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: INormalizedReadChunkOptions
  ) {
    const bytes = await this.source.readBytes(position, length)
    if (bytes.length < length && !mayBeLess) throw new EndOfStreamError()
    target.set(bytes)
    return bytes.length
  }
}

/** A control or replacement character means that the text is not in the encoding that it declares. */
function validateTag(text = ''): string | null {
  const trimmedText = text.trim()
  return /^$|[\p{Cc}\ufffd]/u.test(trimmedText) ? null : trimmedText
}

/** The library describes an MP4 file by its brands, such as `isom/iso2/mp41`. */
function simplifyContainerName(name?: string) {
  return name
    ?.replace(/^EBML.*/, 'Matroska')
    .replace(/^qt.*/, 'MOV')
    .replace(/.*(iso|mp4|M4|3g).*/, 'MP4')
    .replace(/\/.*/, '')
}

/** Returns whatever precedes the first error in a malformed or truncated file. */
export async function readMetadata(source: ByteSource): Promise<FileMetadata> {
  let metadata: Pick<IAudioMetadata, 'format' | 'common'> | undefined
  let parseStatus: FileMetadata['parseStatus'] = 'complete'
  try {
    metadata = await parseFromTokenizer(
      new ReadAheadTokenizer(new ByteSourceTokenizer(source)),
      {
        skipCovers: true,
        mkvUseIndex: true,
        // The default splits "AC/DC" into two artists.
        id3v23Separator: '',
        observer: (update) => (metadata = update.metadata),
      }
    )
  } catch (error) {
    parseStatus =
      error instanceof CouldNotDetermineFileTypeError ||
      error instanceof UnsupportedFileTypeError
        ? 'unrecognised'
        : 'malformed'
  }
  return {
    parseStatus,
    container: simplifyContainerName(metadata?.format.container),
    codec:
      metadata?.format.hasAudio === false ? undefined : metadata?.format.codec,
    audioTrackCount:
      metadata?.format.trackInfo.filter(({ audio }) => audio).length ?? 0,
    title: validateTag(metadata?.common.title),
    artist: validateTag(metadata && getArtist(metadata.common)),
  }
}
