import sanitizeFileName from 'sanitize-filename'
import truncateUtf8Bytes from 'truncate-utf8-bytes'
import { createNameAllocator } from '@/features/core/names'

/** File systems allow 255 bytes, which must also hold a " (2)" suffix and the extension. */
const MAX_BASE_NAME_BYTES = 230

/** Returns a function that maps recording names to distinct, safe `.m4a` file names. */
export function createFileNameAllocator() {
  const allocateName = createNameAllocator([], Infinity)
  return (name: string): string => {
    const safeName = sanitizeFileName(name, { replacement: '_' })
    // A leading dot would hide the file.
    const baseName = safeName.replace(/^\.+|^$/, '_')
    return `${allocateName(truncateUtf8Bytes(baseName, MAX_BASE_NAME_BYTES))}.m4a`
  }
}
