import { getFileHandle } from '../../files/opfs'

const BOX_HEADER_BYTES = 8

/** Returns the end offset of the last complete `mdat` box, or 0 if there is none. */
function findLastFragmentEnd(file: FileSystemSyncAccessHandle): number {
  const fileSize = file.getSize()
  const header = new Uint8Array(BOX_HEADER_BYTES)
  let fragmentEnd = 0
  let offset = 0
  while (file.read(header, { at: offset }) === BOX_HEADER_BYTES) {
    const boxSize = new DataView(header.buffer).getUint32(0)
    offset += boxSize
    if (boxSize < BOX_HEADER_BYTES || offset > fileSize) break
    if (String.fromCharCode(...header.subarray(4)) === 'mdat') {
      fragmentEnd = offset
    }
  }
  return fragmentEnd
}

/** Removes a partly written fragment from the end of an MP4 file. Returns the remaining size. */
export async function truncatePartialFragment(path: string): Promise<number> {
  const file = await (await getFileHandle(path)).createSyncAccessHandle()
  try {
    const size = findLastFragmentEnd(file)
    file.truncate(size)
    return size
  } finally {
    file.close()
  }
}
