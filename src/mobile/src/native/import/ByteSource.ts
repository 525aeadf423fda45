/** Random access to a file. */
export interface ByteSource {
  sizeBytes: number
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>
}
