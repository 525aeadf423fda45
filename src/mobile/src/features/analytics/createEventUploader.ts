import { type AnalyticsEvent, EVENTS_PATH } from '@belter/api-schema'
import { postJson } from '@/features/core/postJson'
import type { Services } from '@/services/Services'
import { createUploadScheduler } from './createUploadScheduler'
import type { EventQueue } from './openEventQueue'

/** These concern the backend as a whole; any other error status refuses only its batch. */
const UNAVAILABLE_STATUSES = [408, 429, 502, 503, 504]

export function createEventUploader(
  { appLifecycle, audioEngine }: Services,
  backendUrl: string,
  queue: EventQueue
) {
  /** Resolves to whether the backend acknowledged every batch. */
  async function postBatches(
    batches: AnalyticsEvent[][],
    controller: AbortController
  ) {
    let isSuccessful = true
    for (const events of batches) {
      // Being offline is normal, so a network error is not reported.
      const response = await postJson(
        backendUrl + EVENTS_PATH,
        { events },
        controller
      ).catch(() => null)
      if (!response || UNAVAILABLE_STATUSES.includes(response.status))
        return false
      queue.settleBatch(events, response.ok ? 'acknowledged' : 'refused')
      isSuccessful &&= response.ok
    }
    return isSuccessful
  }

  function startScheduler(getBatches: () => AnalyticsEvent[][]) {
    const scheduler = createUploadScheduler(
      () => getBatches().length > 0,
      (controller) => {
        queue.removeExpiredEvents(Date.now())
        return postBatches(getBatches(), controller)
      }
    )
    queue.subscribe(scheduler.scheduleUpload)
    appLifecycle.events.on('foregroundChanged', scheduler.flushBatches)
    audioEngine.events.on('status', scheduler.startOverdueUpload)
    scheduler.scheduleUpload()
    return scheduler
  }

  // Refused batches have their own backoff, so that they do not delay later events.
  const schedulers = [queue.getPendingBatches, queue.getRefusedBatches].map(
    startScheduler
  )

  return {
    flushBatches: () =>
      schedulers.forEach((scheduler) => scheduler.flushBatches()),
    cancelUploads: () =>
      schedulers.forEach((scheduler) => scheduler.cancelUpload()),
  }
}
