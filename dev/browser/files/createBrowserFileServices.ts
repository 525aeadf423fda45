import type { FilePicker, FileSystem, Sharing } from '@/services/FileSystem'
import { createOpfsFileSystem } from './createOpfsFileSystem'
import { DiskQuota } from './DiskQuota'
import { downloadFiles } from './downloadFiles'
import { pickAudioFiles } from './pickAudioFiles'

export interface BrowserFileControls {
  /** Simulates free space, which writes consume and deletions return. Null restores the real value. */
  setFreeBytes(bytes: number | null): void
}

export interface BrowserFileServices {
  fileSystem: FileSystem
  filePicker: FilePicker
  sharing: Sharing
  controls: BrowserFileControls
  /** For the audio workers, which write files without `fileSystem`. */
  diskQuota: DiskQuota
}

/** App storage on the origin private file system (OPFS), with a file input and downloads. */
export function createBrowserFileServices(): BrowserFileServices {
  const diskQuota = new DiskQuota()
  return {
    fileSystem: createOpfsFileSystem(diskQuota),
    filePicker: { pickAudioFiles },
    sharing: { shareFiles: downloadFiles },
    controls: { setFreeBytes: (bytes) => diskQuota.setFreeBytes(bytes) },
    diskQuota,
  }
}
