import { DocumentDirectoryPath } from 'react-native-fs'

/** Returns the absolute file-system path (not a URL) of a path relative to app storage. */
export function resolveStoragePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`
}
