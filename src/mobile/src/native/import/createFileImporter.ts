import type { AudioCodec, ProbeResult } from '@/services/AudioCodec'
import type { FileSystem } from '@/services/FileSystem'
import type { ByteSource } from './ByteSource'
import { type FileMetadata, readMetadata } from './readMetadata'
import { explainRefusal, findRefusalBySignature } from './refusals'
import { findRemuxableTrack, type RemuxableTrack, remuxTrack } from './remux'

export type DecoderProbe =
  | {
      status: 'ok'
      extension: string
      durationMs: number
      /** The player would misjudge the duration or the positions in this container. */
      needsRemux?: boolean
    }
  | { status: 'protected' | 'not-audio' | 'unsupported-codec' }

export interface ImportPlatform extends Pick<
  FileSystem,
  'getFileSize' | 'moveFile' | 'deleteFile'
> {
  /** The decoder gives the duration, because a truncated file's header overstates it. */
  probeDecoder(path: string): Promise<DecoderProbe>
  readBytes(
    path: string,
    offset: number,
    byteCount: number
  ): Promise<Uint8Array>
  /** Creates the file if it is missing. */
  writeBytes(path: string, offset: number, bytes: Uint8Array): Promise<void>
}

function describeFile(
  probe: DecoderProbe,
  metadata: FileMetadata
): ProbeResult {
  if (probe.status === 'protected') return { status: 'protected' }
  if (probe.status !== 'ok') return explainRefusal(probe.status, metadata)
  return {
    status: 'ok',
    info: {
      extension: probe.extension,
      durationMs: Math.round(probe.durationMs),
      title: metadata.title,
      artist: metadata.artist,
    },
  }
}

/** A remux takes seconds, so an MP4 video that plays stays whole. A MOV file's tags need one. */
function shouldRemux(
  probe: DecoderProbe,
  { container, audioTrackCount }: FileMetadata
) {
  if (probe.status !== 'ok') return probe.status !== 'protected'
  return probe.needsRemux || audioTrackCount > 1 || container === 'MOV'
}

/** The part of `AudioCodec` that the phone and the browser share. */
export function createFileImporter(
  platform: ImportPlatform
): Pick<AudioCodec, 'probeFile' | 'prepareFile'> {
  const openSource = async (path: string): Promise<ByteSource> => ({
    sizeBytes: await platform.getFileSize(path),
    readBytes: (offset, byteCount) =>
      platform.readBytes(path, offset, byteCount),
  })

  async function probeFile(path: string) {
    const metadata = await readMetadata(await openSource(path))
    return describeFile(await platform.probeDecoder(path), metadata)
  }

  /** Resolves to null and keeps the file if the copy does not play. Rejects if storage fails. */
  async function replaceWithTrack(
    path: string,
    track: RemuxableTrack,
    metadata: FileMetadata
  ) {
    const remuxPath = `${path}.remux`
    let lastWrite: Promise<void> | undefined
    try {
      const isComplete = await remuxTrack(
        track,
        metadata,
        ({ position, data }) =>
          (lastWrite = platform.writeBytes(remuxPath, position, data))
      ).then(
        () => lastWrite !== undefined,
        () => false
      )
      await lastWrite
      const result = isComplete ? await probeFile(remuxPath) : null
      if (result?.status !== 'ok') return null
      await platform.deleteFile(path)
      await platform.moveFile(remuxPath, path)
      return result
    } finally {
      await platform.deleteFile(remuxPath)
    }
  }

  return {
    probeFile,

    async prepareFile(path, maxDurationMs) {
      const source = await openSource(path)
      const refusal = await findRefusalBySignature(source)
      if (refusal) return refusal

      const metadata = await readMetadata(source)
      const probe = await platform.probeDecoder(path)
      const track =
        shouldRemux(probe, metadata) &&
        (await findRemuxableTrack(source, metadata).catch(() => undefined))
      if (!track) return describeFile(probe, metadata)
      if (track.durationMs > maxDurationMs) return { status: 'too-long' }
      return (
        (await replaceWithTrack(path, track, metadata)) ??
        describeFile(probe, metadata)
      )
    },
  }
}
