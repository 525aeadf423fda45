export interface PickedFile {
  /** Opaque handle that `FileSystem.copyPickedFile` accepts. */
  uri: string
  name: string
  /** Null if the provider reports none. */
  sizeBytes: number | null
}

/** Paths are relative to app storage, because iOS moves the container on update. */
export interface FileSystem {
  /** Succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>
  /** Returns the paths of the files in `directory`. */
  listFiles(directory: string): Promise<string[]>
  copyPickedFile(file: PickedFile, path: string): Promise<void>
  /** `destinationPath` must not exist: iOS cannot replace a file. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>
  /** Succeeds if the file does not exist. */
  deleteFile(path: string): Promise<void>
  /** Returns one character per byte, so that no damaged byte fails the read. */
  readAsciiFile(path: string): Promise<string>
  /** Creates the file if needed. It is not atomic: a failure or a kill can leave part of `text`. */
  appendAsciiFile(path: string, text: string): Promise<void>
  getFileSize(path: string): Promise<number>
  getModificationDate(path: string): Promise<Date>
  getFreeBytes(): Promise<number>
}

export interface FilePicker {
  /** Resolves to an empty array if the user cancels. */
  pickAudioFiles(): Promise<PickedFile[]>
}

export interface Sharing {
  /** Opens the share sheet. Each `fileName` is unique and safe. Resolves if the user cancels. */
  shareFiles(files: { path: string; fileName: string }[]): Promise<void>
}
