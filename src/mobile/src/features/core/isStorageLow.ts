import type { FileSystem } from '@/services/FileSystem'

/**
 * Also finds the cause of a failed write, because the platforms' errors do not identify a full
 * disk. Unknown free space counts as enough.
 */
export function isStorageLow(
  fileSystem: Pick<FileSystem, 'getFreeBytes'>,
  requiredBytes: number
): Promise<boolean> {
  return fileSystem.getFreeBytes().then(
    (freeBytes) => freeBytes < requiredBytes,
    () => false
  )
}
