import type {
  AudioFileInfo,
  ImportResult,
  Loudness,
  ProbeResult,
} from '@/services/AudioCodec'

export interface FakeFile {
  sizeBytes: number
  probeResult: ProbeResult & ImportResult
  loudness?: Loudness
  text?: string
}

export function createAudioFile(info?: Partial<AudioFileInfo>): FakeFile {
  const defaults = { extension: 'mp3', title: null, artist: null }
  return {
    sizeBytes: 1e6,
    probeResult: {
      status: 'ok',
      info: { ...defaults, durationMs: 5000, ...info },
    },
  }
}

export function createTextFile(text: string): FakeFile {
  return { sizeBytes: text.length, probeResult: { status: 'not-audio' }, text }
}

/** An .m4a file that is still being written. */
export const UNFINISHED_FILE: FakeFile = {
  sizeBytes: 1,
  probeResult: { status: 'not-audio' },
}

export function getFile(files: Map<string, FakeFile>, path: string): FakeFile {
  const file = files.get(path)
  if (!file) throw new Error(`path=${path} does not exist`)
  return file
}

export function getDurationMs(
  files: Map<string, FakeFile>,
  path: string
): number {
  const { probeResult } = getFile(files, path)
  if (probeResult.status === 'ok') return probeResult.info.durationMs
  throw new Error(`path=${path} has status=${probeResult.status}`)
}
