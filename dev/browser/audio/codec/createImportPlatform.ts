import type { ImportPlatform } from '@/native/import/createFileImporter'
import { createOpfsFileSystem } from '../../files/createOpfsFileSystem'
import type { DiskQuota } from '../../files/DiskQuota'
import { getFile, getFileHandle } from '../../files/opfs'
import { probeDecoder } from './probeDecoder'

export function createImportPlatform(diskQuota: DiskQuota): ImportPlatform {
  return {
    ...createOpfsFileSystem(diskQuota),
    probeDecoder,

    async readBytes(path, offset, byteCount) {
      const blob = (await getFile(path)).slice(offset, offset + byteCount)
      return new Uint8Array(await blob.arrayBuffer())
    },

    async writeBytes(path, offset, bytes) {
      const handle = await getFileHandle(path, { create: true })
      const file = await handle.createSyncAccessHandle()
      try {
        diskQuota.reserveBytes(
          Math.max(0, offset + bytes.length - file.getSize())
        )
        file.write(bytes, { at: offset })
      } finally {
        file.close()
      }
    },
  }
}
