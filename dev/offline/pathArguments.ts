import { statSync } from 'node:fs'
import { resolve } from 'node:path'

/** npm runs scripts in the project root and passes the caller's directory in INIT_CWD. */
export function resolvePathArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path)
}

/** Compares inodes, so that a link to the input is refused too. */
export function assertDistinctFiles(
  inputPath: string,
  outputPath: string
): void {
  const input = statSync(inputPath)
  const output = statSync(outputPath, { throwIfNoEntry: false })
  if (input.dev === output?.dev && input.ino === output.ino) {
    throw new Error(`the output would overwrite the input, ${inputPath}`)
  }
}
