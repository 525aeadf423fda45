import {
  ADTS,
  BlobSource,
  FLAC,
  Input,
  type InputFormat,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  WAVE,
  WEBM,
} from 'mediabunny'

const READ_CACHE_BYTES = 2 ** 20

export const CONTAINER_EXTENSIONS = new Map<InputFormat, string>([
  [MP4, 'm4a'],
  [QTFF, 'mov'],
  [WEBM, 'webm'],
  [MATROSKA, 'mka'],
  [WAVE, 'wav'],
  [OGG, 'ogg'],
  [FLAC, 'flac'],
  [MP3, 'mp3'],
  [ADTS, 'aac'],
])

/** Detects the container by content. The caller disposes of the result. */
export function openAudioInput(file: Blob): Input {
  return new Input({
    formats: [...CONTAINER_EXTENSIONS.keys()],
    source: new BlobSource(file, { maxCacheSize: READ_CACHE_BYTES }),
  })
}
