import { createNanoEvents } from 'nanoevents'
import {
  CODEC_SAMPLE_RATE,
  type AudioFileInfo,
  type ImportResult,
  type Loudness,
  type ProbeResult,
} from '@/services/AudioCodec'
import type { PickedFile } from '@/services/FileSystem'
import type { MixRecorderEvents } from '@/services/MixRecorder'
import type { Services } from '@/services/Services'
import { createFakePlayer } from './createFakePlayer'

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

/** In-memory storage for unit tests, and the services that read and write it. Audio is silent. */
export function createFakeFiles() {
  const disk = {
    files: new Map<string, FakeFile>(),
    /** Files outside app storage, by the name under which the picker returns them. */
    pickableFiles: new Map<string, FakeFile>(),
    sharedFileNames: [] as string[],
    freeBytes: 10e9,
    listAudioPaths: (): string[] =>
      [...files.keys()].filter((path) => getFile(path).text === undefined),
  }
  const { files } = disk
  let recordingPath = ''

  function getFile(path: string, source = files): FakeFile {
    const file = source.get(path)
    if (!file) throw new Error(`path=${path} does not exist`)
    return file
  }

  function getDurationMs(path: string): number {
    const { probeResult } = getFile(path)
    if (probeResult.status === 'ok') return probeResult.info.durationMs
    throw new Error(`path=${path} has status=${probeResult.status}`)
  }

  async function writeIncompleteFile(path: string) {
    files.set(path, { sizeBytes: 1, probeResult: { status: 'not-audio' } })
  }

  async function completeFile(path: string) {
    files.set(path, createAudioFile({ extension: 'm4a' }))
  }

  const services = {
    musicPlayer: createFakePlayer(getDurationMs),
    recordingPlayer: createFakePlayer(getDurationMs),
    fileSystem: {
      createDirectory: async () => {},
      listFiles: async (directory) =>
        [...files.keys()].filter((path) => path.startsWith(`${directory}/`)),
      async copyPickedFile({ uri }, path) {
        files.set(path, getFile(uri, disk.pickableFiles))
      },
      async moveFile(sourcePath, destinationPath) {
        if (files.has(destinationPath)) {
          throw new Error(`destinationPath=${destinationPath} exists`)
        }
        files.set(destinationPath, getFile(sourcePath))
        files.delete(sourcePath)
      },
      deleteFile: async (path) => void files.delete(path),
      readAsciiFile: async (path) => getFile(path).text ?? '',
      async appendAsciiFile(path, text) {
        if (/[\u0080-\uffff]/.test(text)) throw new Error('text is not ASCII')
        files.set(path, createTextFile((files.get(path)?.text ?? '') + text))
      },
      getModificationDate: async () => new Date(),
      getFileSize: async (path) => getFile(path).sizeBytes,
      getFreeBytes: async () => disk.freeBytes,
    },
    filePicker: {
      pickAudioFiles: async () =>
        [...disk.pickableFiles].map(([name, { sizeBytes }]): PickedFile => ({
          uri: name,
          name,
          sizeBytes,
        })),
    },
    sharing: {
      async shareFiles(sharedFiles) {
        disk.sharedFileNames = sharedFiles.map(({ fileName }) => fileName)
      },
    },
    mixRecorder: {
      events: createNanoEvents<MixRecorderEvents>(),
      start: (path) => writeIncompleteFile((recordingPath = path)),
      stop: () => completeFile(recordingPath),
      async recover(path) {
        if (files.has(path)) await completeFile(path)
        return files.has(path)
      },
    },
    audioCodec: {
      probeFile: async (path) => getFile(path).probeResult,
      prepareFile: async (path) => getFile(path).probeResult,
      measureLoudness: async (path) =>
        getFile(path).loudness ?? { integratedLufs: null, peak: 0 },
      async openReader(path) {
        let remainingCount = (getDurationMs(path) * CODEC_SAMPLE_RATE) / 1000
        return {
          async readFrames(maxFrameCount) {
            const frameCount = Math.min(maxFrameCount, remainingCount)
            remainingCount -= frameCount
            return [new Float32Array(frameCount), new Float32Array(frameCount)]
          },
          close: async () => {},
        }
      },
      openWriter: async (path) => ({
        writeFrames: () => writeIncompleteFile(path),
        close: () => completeFile(path),
      }),
    },
  } satisfies Partial<Services>

  return { ...services, disk }
}
