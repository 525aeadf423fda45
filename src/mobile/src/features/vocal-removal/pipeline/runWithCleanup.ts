export type DeferCleanup = (cleanup: () => Promise<void>) => void

/**
 * Runs `task`, then every cleanup that it deferred, newest first and also after a failure.
 * Rejects with the first error, so a failing cleanup does not hide the cause.
 */
export async function runWithCleanup<Result>(
  task: (deferCleanup: DeferCleanup) => Promise<Result>
): Promise<Result> {
  const cleanups: (() => Promise<void>)[] = []
  const errors: unknown[] = []
  const result = task((cleanup) => cleanups.unshift(cleanup))
  await result.catch((error: unknown) => errors.push(error))
  for (const cleanup of cleanups) {
    try {
      await cleanup()
    } catch (error) {
      errors.push(error)
    }
  }
  if (errors.length > 0) throw errors[0]
  return result
}
