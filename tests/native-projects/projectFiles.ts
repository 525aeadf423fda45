import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { globSync } from 'tinyglobby'

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..')
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'src/mobile')

export const resolvePackagePath = (packagePath: string) =>
  path.join(REPOSITORY_DIRECTORY, 'node_modules', packagePath)

/**
 * Reads the native projects. Paths are relative to `MOBILE_DIRECTORY`.
 * @param overrides Replaces the text of files without touching the disk; null removes a file.
 */
export function loadProjectFiles(
  overrides: Record<string, string | null> = {}
) {
  const diskPaths = globSync('{android,cpp,ios}/**', {
    cwd: MOBILE_DIRECTORY,
    ignore: ['**/build/**', '**/Pods/**'],
  })
  const filePaths = [...new Set([...diskPaths, ...Object.keys(overrides)])]
    .filter((filePath) => overrides[filePath] !== null)
    .sort()

  const hasPath = (filePath: string) =>
    filePath in overrides
      ? overrides[filePath] !== null
      : existsSync(path.join(MOBILE_DIRECTORY, filePath))
  /** Returns an empty string for a missing file. */
  const readText = (filePath: string) =>
    hasPath(filePath)
      ? (overrides[filePath] ??
        readFileSync(path.join(MOBILE_DIRECTORY, filePath), 'utf8'))
      : ''
  const listFiles = (pattern: RegExp) =>
    filePaths.filter((filePath) => pattern.test(filePath))

  return {
    hasPath,
    readText,
    listFiles,
    readTexts: (pattern: RegExp) => listFiles(pattern).map(readText),
  }
}

export type ProjectFiles = ReturnType<typeof loadProjectFiles>

/** Yields one message per problem. */
export type Problems = Generator<string>

/** Returns the distinct values of the first capture group. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))]
}

/** Requires each path that `pattern` captures in `filePath` to exist, relative to that file. */
export function* checkRelativePaths(
  files: ProjectFiles,
  filePath: string,
  pattern: RegExp,
  baseDirectory = path.dirname(filePath)
): Problems {
  for (const reference of findCaptures(files.readText(filePath), pattern)) {
    if (!files.hasPath(path.join(baseDirectory, reference))) {
      yield `${filePath}: path ${reference} does not exist`
    }
  }
}
