import { accessSync, constants, statSync } from 'node:fs'
import { rename, rm } from 'node:fs/promises'
import { dirname, join, resolve } from 'node:path'

/** npm runs scripts in the project root and passes the caller's directory in INIT_CWD. */
export function resolvePathArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path)
}

function assertReplaceableOutput(inputPath: string, outputPath: string): void {
  const input = statSync(inputPath)
  const output = statSync(outputPath, { throwIfNoEntry: false })
  // Compares inodes, so that a link to the input is refused too.
  if (input.dev === output?.dev && input.ino === output.ino) {
    throw new Error(`the output would overwrite the input, ${inputPath}`)
  }
  if (output && !output.isFile()) {
    throw new Error(`the output must be a regular file, got ${outputPath}`)
  }
  accessSync(dirname(outputPath), constants.W_OK)
}

/** Replaces `outputPath` only once `writeFile` has succeeded. SIGINT and SIGTERM abort `signal`. */
export async function replaceOutputFile(
  { inputPath, outputPath }: { inputPath: string; outputPath: string },
  writeFile: (temporaryPath: string, signal: AbortSignal) => Promise<unknown>
): Promise<void> {
  assertReplaceableOutput(inputPath, outputPath)
  const interruption = new AbortController()
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () =>
      interruption.abort(new Error(`interrupted by ${signal}`))
    )
  }
  const temporaryPath = join(dirname(outputPath), `.belter-${process.pid}.tmp`)
  try {
    await writeFile(temporaryPath, interruption.signal)
    await rename(temporaryPath, outputPath)
  } finally {
    await rm(temporaryPath, { force: true })
  }
}
