import { millisecondsInHour } from 'date-fns/constants'

/** Both the time for which events accumulate into a batch, and the first retry delay. */
const BASE_DELAY_MS = 30_000

/**
 * Runs `uploadBatches`, one call at a time and with exponential backoff, while `hasBatches` is true.
 * `uploadBatches` resolves to whether it succeeded, and never rejects.
 */
export function createUploadScheduler(
  hasBatches: () => boolean,
  uploadBatches: (controller: AbortController) => Promise<boolean>
) {
  let failureCount = 0
  let timer: { id: ReturnType<typeof setTimeout>; dueAtMs: number } | null =
    null
  let activeController: AbortController | null = null

  function scheduleUpload() {
    if (timer || activeController || !hasBatches()) return
    const delayMs = Math.min(
      BASE_DELAY_MS * 2 ** Math.max(failureCount - 1, 0),
      millisecondsInHour
    )
    timer = {
      id: setTimeout(startUpload, delayMs),
      dueAtMs: Date.now() + delayMs,
    }
  }

  function clearTimer() {
    if (timer) clearTimeout(timer.id)
    timer = null
  }

  async function startUpload() {
    clearTimer()
    activeController = new AbortController()
    const isSuccessful = await uploadBatches(activeController)
    activeController = null
    failureCount = isSuccessful || !hasBatches() ? 0 : failureCount + 1
    scheduleUpload()
  }

  /** Replaces the timer, which Android stops in the background. */
  function startOverdueUpload() {
    if (timer && Date.now() >= timer.dueAtMs) void startUpload()
  }

  return {
    scheduleUpload,
    startOverdueUpload,
    /** Skips the batching delay, but not a backoff. */
    flushBatches() {
      if (timer && failureCount === 0) void startUpload()
      else startOverdueUpload()
    },
    cancelUpload() {
      clearTimer()
      failureCount = 0
      activeController?.abort()
    },
  }
}
