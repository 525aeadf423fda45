import type { FileSystem } from '@/services/FileSystem'

/** The format version is in the name, so that no release reads or deletes a later one's files. */
const JOURNAL_DIRECTORY = 'library-v2'
/** Ends a complete snapshot, which makes all earlier generations obsolete. */
const CHECKPOINT = 'checkpoint'

/** Each line starts with its separator, so that it cannot join the remains of a failed append. */
export function serializeLines(values: unknown[]): string {
  return values
    .map((value) => `\n${JSON.stringify(value)}`)
    .join('')
    .replace(
      /[\u0080-\uffff]/g,
      (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`
    )
}

/** Returns `text` itself if it is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return text
  }
}

/**
 * An append-only log in the JSON Lines files `<name>.<generation>.jsonl`. It never rewrites or
 * replaces a file, because the phones' file API can do neither atomically. The caller awaits each
 * write before the next.
 */
export async function openJournal(fileSystem: FileSystem, name: string) {
  const pathPrefix = `${JOURNAL_DIRECTORY}/${name}.`
  const getPath = (suffix: number | string) => `${pathPrefix}${suffix}.jsonl`
  const appendLines = (path: string, values: unknown[]) =>
    fileSystem.appendAsciiFile(path, serializeLines(values))

  await fileSystem.createDirectory(JOURNAL_DIRECTORY)
  const generations = (await fileSystem.listFiles(JOURNAL_DIRECTORY))
    .filter((path) => path.startsWith(pathPrefix))
    .map((path) => parseInt(path.slice(pathPrefix.length), 10))
    .filter(Number.isInteger)
    .sort((first, second) => second - first)
  let currentGeneration = generations[0] ?? 0
  let entries: unknown[] = []
  let hasCheckpoint = false
  const obsoletePaths: string[] = []
  for (const path of generations.map(getPath)) {
    if (hasCheckpoint) {
      obsoletePaths.push(path)
      continue
    }
    const lines = (await fileSystem.readAsciiFile(path)).split('\n')
    entries = lines.filter(Boolean).map(parseJson).concat(entries)
    hasCheckpoint = entries.includes(CHECKPOINT)
  }

  const journal = {
    appendEntry: (entry: unknown) =>
      appendLines(getPath(currentGeneration), [entry]),

    keepInvalidValues: (values: unknown[]) =>
      appendLines(getPath('invalid'), values),

    /** Replaying any part of `snapshot` after the present entries must change nothing. */
    async writeSnapshot(snapshot: unknown[]) {
      const path = getPath(++currentGeneration)
      try {
        await appendLines(path, [...snapshot, CHECKPOINT])
      } catch (error) {
        await fileSystem.deleteFile(path)
        throw error
      }
    },

    /** There is no fsync, so only a snapshot that an earlier launch wrote replaces older files. */
    async deleteObsoleteFiles() {
      for (const path of obsoletePaths) await fileSystem.deleteFile(path)
    },
  }
  return {
    journal,
    hasCheckpoint,
    entries: entries.filter((entry) => entry !== CHECKPOINT),
  }
}

export type Journal = Awaited<ReturnType<typeof openJournal>>['journal']
