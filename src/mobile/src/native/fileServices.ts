import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker'
import * as fs from 'react-native-fs'
import Share from 'react-native-share'
import type { FilePicker, FileSystem, Sharing } from '@/services/FileSystem'
import { resolveStoragePath } from './storagePath'

// Hermes has these globals, and React Native's types omit them.
declare function atob(base64: string): string
declare function btoa(text: string): string

const SHARE_DIRECTORY = `${fs.CachesDirectoryPath}/shared`

async function deleteIfExists(absolutePath: string) {
  if (!(await fs.exists(absolutePath))) return
  await fs.unlink(absolutePath)
  // On Android, unlink ignores the result of the deletion.
  if (await fs.exists(absolutePath)) throw new Error('unlink left the file')
}

const getFileStatus = (path: string) => fs.stat(resolveStoragePath(path))
const getFileSize = async (path: string) => (await getFileStatus(path)).size

const fileSystem: FileSystem = {
  createDirectory: (path) => fs.mkdir(resolveStoragePath(path)),
  async listFiles(directory) {
    const names = await fs.readdir(resolveStoragePath(directory))
    return names.map((name) => `${directory}/${name}`)
  },
  async copyPickedFile({ uri }, path) {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'import' }],
      destination: 'cachesDirectory',
    })
    if (copy.status === 'error') throw new Error(copy.copyError)
    const copyPath = decodeURIComponent(copy.localUri.replace(/^file:\/*/, '/'))
    await fs.moveFile(copyPath, resolveStoragePath(path))
  },
  moveFile: (sourcePath, destinationPath) =>
    fs.moveFile(
      resolveStoragePath(sourcePath),
      resolveStoragePath(destinationPath)
    ),
  deleteFile: (path) => deleteIfExists(resolveStoragePath(path)),
  async readAsciiFile(path) {
    // The library decodes in JavaScript, one character at a time; `atob` is native.
    const base64 = await fs.readFile(resolveStoragePath(path), 'base64')
    // On iOS, readFile resolves to nil for a file that it cannot open.
    if (typeof base64 !== 'string') throw new Error('readFile returned no data')
    return atob(base64)
  },
  async appendAsciiFile(path, text) {
    const absolutePath = resolveStoragePath(path)
    const offset = (await fs.exists(absolutePath)) ? await getFileSize(path) : 0
    await fs.appendFile(absolutePath, btoa(text), 'base64')
    // On iOS, appendFile resolves without writing to a file that it cannot open.
    const byteCount = (await getFileSize(path)) - offset
    if (byteCount !== text.length) {
      throw new Error(
        `appendFile wrote ${byteCount} bytes, expected ${text.length}`
      )
    }
  },
  getFileSize,
  getModificationDate: async (path) =>
    new Date((await getFileStatus(path)).mtime),
  getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,
}

const filePicker: FilePicker = {
  async pickAudioFiles() {
    try {
      // Providers derive the type from the extension, which can be wrong or missing.
      const files = await pick({
        type: [types.allFiles],
        allowMultiSelection: true,
      })
      return files.map(({ uri, name, size }) => ({
        uri,
        name: name ?? '',
        sizeBytes: size,
      }))
    } catch (error) {
      const isCancelled =
        isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED
      if (isCancelled) return []
      throw error
    }
  },
}

const sharing: Sharing = {
  async shareFiles(files) {
    // The receiving app may read the copies after the sheet closes, so the next share deletes them.
    await deleteIfExists(SHARE_DIRECTORY)
    await fs.mkdir(SHARE_DIRECTORY)
    for (const { path, fileName } of files) {
      // On Android, copyFile parses its destination as a URI, which breaks on "#" and "%".
      const copyPath = `${SHARE_DIRECTORY}/copy`
      await fs.copyFile(resolveStoragePath(path), copyPath)
      await fs.moveFile(copyPath, `${SHARE_DIRECTORY}/${fileName}`)
    }
    await Share.open({
      urls: files.map(
        ({ fileName }) =>
          `file://${SHARE_DIRECTORY}/${encodeURIComponent(fileName)}`
      ),
      type: 'audio/mp4',
      failOnCancel: false,
    })
  },
}

export const fileServices = { fileSystem, filePicker, sharing }
