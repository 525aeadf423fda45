import type { PickedFile } from '@/services/FileSystem'
import type { Services } from '@/services/Services'
import { createFakeAudioCodec } from './createFakeAudioCodec'
import { createFakeMixRecorder } from './createFakeMixRecorder'
import { createFakePlayer } from './createFakePlayer'
import {
  createTextFile,
  getDurationMs,
  getFile,
  type FakeFile,
} from './fakeFile'

export { createAudioFile, createTextFile, type FakeFile } from './fakeFile'

/** In-memory storage for unit tests, and the services that read and write it. Audio is silent. */
export function createFakeFiles() {
  const disk = {
    files: new Map<string, FakeFile>(),
    /** Files outside app storage, by the name under which the picker returns them. */
    pickableFiles: new Map<string, FakeFile>(),
    sharedFileNames: [] as string[],
    freeBytes: 10e9,
    listAudioPaths: (): string[] =>
      [...files.keys()].filter(
        (path) => getFile(files, path).text === undefined
      ),
  }
  const { files } = disk
  const createPlayer = () =>
    createFakePlayer((path) => getDurationMs(files, path))

  const services = {
    musicPlayer: createPlayer(),
    recordingPlayer: createPlayer(),
    fileSystem: {
      createDirectory: async () => {},
      listFiles: async (directory) =>
        [...files.keys()].filter((path) => path.startsWith(`${directory}/`)),
      async copyPickedFile({ uri }, path) {
        files.set(path, getFile(disk.pickableFiles, uri))
      },
      async moveFile(sourcePath, destinationPath) {
        if (files.has(destinationPath)) {
          throw new Error(`destinationPath=${destinationPath} exists`)
        }
        files.set(destinationPath, getFile(files, sourcePath))
        files.delete(sourcePath)
      },
      deleteFile: async (path) => void files.delete(path),
      readAsciiFile: async (path) => getFile(files, path).text ?? '',
      async appendAsciiFile(path, text) {
        if (/[\u0080-\uffff]/.test(text)) throw new Error('text is not ASCII')
        files.set(path, createTextFile((files.get(path)?.text ?? '') + text))
      },
      getModificationDate: async () => new Date(),
      getFileSize: async (path) => getFile(files, path).sizeBytes,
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
    mixRecorder: createFakeMixRecorder(files),
    audioCodec: createFakeAudioCodec(files),
  } satisfies Partial<Services>

  return { ...services, disk }
}
