// Parts of the File System API that Chromium implements and TypeScript's DOM library omits.

interface FileSystemSyncAccessHandle {
  read(buffer: ArrayBufferView, options: { at: number }): number
  write(buffer: ArrayBufferView, options: { at: number }): number
  getSize(): number
  truncate(size: number): void
  close(): void
}

interface FileSystemFileHandle {
  /** Available only in a dedicated worker. */
  createSyncAccessHandle(): Promise<FileSystemSyncAccessHandle>
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>
}
