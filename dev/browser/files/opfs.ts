export function hasErrorName(error: unknown, name: string): boolean {
  return error instanceof Error && error.name === name
}

/** OPFS errors do not name their file. The rethrown error does, and keeps the original `name`. */
async function addPathToError<Result>(
  path: string,
  operation: Promise<Result>
): Promise<Result> {
  try {
    return await operation
  } catch (error) {
    const { message, name } = error as Error
    throw new DOMException(`path "${path}": ${message}`, name)
  }
}

/** OPFS rejects the segments `.` and `..`, so no path leaves app storage. */
export async function getDirectoryHandle(
  path: string,
  options?: FileSystemGetDirectoryOptions
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory()
  for (const name of path.split('/').filter(Boolean)) {
    directory = await addPathToError(
      path,
      directory.getDirectoryHandle(name, options)
    )
  }
  return directory
}

export async function resolvePath(path: string) {
  const nameIndex = path.lastIndexOf('/') + 1
  return {
    directory: await getDirectoryHandle(path.slice(0, nameIndex)),
    name: path.slice(nameIndex),
  }
}

/** As on a phone, `create` does not create the parent directory. */
export async function getFileHandle(
  path: string,
  options?: FileSystemGetFileOptions
): Promise<FileSystemFileHandle> {
  const { directory, name } = await resolvePath(path)
  return addPathToError(path, directory.getFileHandle(name, options))
}

/** The result is a reference to the file on disk; no content is read. */
export async function getFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile()
}

export async function removeFile(path: string): Promise<void> {
  const { directory, name } = await resolvePath(path)
  await addPathToError(path, directory.removeEntry(name))
}
