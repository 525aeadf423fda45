import type { FileSystem } from '@/services/FileSystem'
import type { DiskQuota } from './DiskQuota'
import {
  getDirectoryHandle,
  getFile,
  getFileHandle,
  hasErrorName,
  removeFile,
  resolvePath,
} from './opfs'

/** As on a phone, an append needs free space only when it starts a new block. */
const BLOCK_BYTES = 4096
const getAllocatedBytes = (sizeBytes: number) =>
  Math.ceil(sizeBytes / BLOCK_BYTES) * BLOCK_BYTES

/** Streams `blob` to `path`. A failed write leaves no file. */
async function writeBlob(blob: Blob, path: string) {
  const handle = await getFileHandle(path, { create: true })
  try {
    await blob.stream().pipeTo(await handle.createWritable())
  } catch (error) {
    await removeFile(path)
    throw error
  }
}

export function createOpfsFileSystem(diskQuota: DiskQuota): FileSystem {
  return {
    async createDirectory(path) {
      await getDirectoryHandle(path, { create: true })
    },

    async listFiles(directory) {
      const paths: string[] = []
      const handle = await getDirectoryHandle(directory)
      for await (const { kind, name } of handle.values()) {
        if (kind === 'file') paths.push(`${directory}/${name}`)
      }
      return paths
    },

    async copyPickedFile({ uri }, path) {
      // The response of an object URL yields the original reference, without reading the file.
      const blob = await (await fetch(uri)).blob()
      diskQuota.reserveBytes(blob.size)
      try {
        await writeBlob(blob, path)
      } catch (error) {
        diskQuota.releaseBytes(blob.size)
        throw error
      }
      URL.revokeObjectURL(uri)
    },

    async moveFile(sourcePath, destinationPath) {
      const { directory, name } = await resolvePath(destinationPath)
      await (await getFileHandle(sourcePath)).move(directory, name)
    },

    async deleteFile(path) {
      try {
        const { size } = await getFile(path)
        await removeFile(path)
        diskQuota.releaseBytes(size)
      } catch (error) {
        if (!hasErrorName(error, 'NotFoundError')) throw error
      }
    },

    async readAsciiFile(path) {
      const bytes = await (await getFile(path)).arrayBuffer()
      return new TextDecoder('latin1').decode(bytes)
    },

    async appendAsciiFile(path, text) {
      const handle = await getFileHandle(path, { create: true })
      const { size } = await handle.getFile()
      diskQuota.reserveBytes(
        getAllocatedBytes(size + text.length) - getAllocatedBytes(size)
      )
      const stream = await handle.createWritable({ keepExistingData: true })
      await stream.write({ type: 'write', position: size, data: text })
      await stream.close()
    },

    async getModificationDate(path) {
      return new Date((await getFile(path)).lastModified)
    },

    async getFileSize(path) {
      return (await getFile(path)).size
    },

    async getFreeBytes() {
      const simulatedBytes = diskQuota.getFreeBytes()
      if (simulatedBytes !== null) return simulatedBytes
      const { quota = 0, usage = 0 } = await navigator.storage.estimate()
      return quota - usage
    },
  }
}
