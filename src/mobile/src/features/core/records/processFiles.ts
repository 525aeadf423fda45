/** Processes every file, one at a time and also after a failure. Rejects with the first error. */
export async function processFiles<File>(
  files: File[],
  processFile: (file: File) => Promise<unknown>
) {
  const errors: unknown[] = []
  for (const file of files) {
    await processFile(file).catch((error: unknown) => errors.push(error))
  }
  if (errors.length > 0) throw errors[0]
}
