import {
  type AnalyticsEvent,
  analyticsEventSchema,
  MAX_BATCH_EVENT_COUNT,
} from '@belter/api-schema'
import { millisecondsInWeek } from 'date-fns/constants'
import { z } from 'zod'
import {
  openPersistedStore,
  type StorageErrorCode,
} from '@/features/core/openPersistedStore'
import type { KeyValueStorage } from '@/services/Device'

const MAX_QUEUE_LENGTH = 5000

const entrySchema = z.object({
  event: analyticsEventSchema,
  /** Keeps a refused batch apart, also across launches, so that later events do not join it. */
  refusedBatchId: z.string().optional(),
})
type QueueEntry = z.infer<typeof entrySchema>

export const eventQueueFormat = {
  key: 'analytics-queue',
  schema: z.object({ entries: z.array(entrySchema) }),
  defaults: { entries: [] },
}

/** The events that the backend has not acknowledged, oldest first. */
export async function openEventQueue(
  storage: KeyValueStorage,
  onError: (code: StorageErrorCode, error: unknown) => void
) {
  const store = await openPersistedStore(storage, eventQueueFormat, onError)
  const getEntries = () => store.getState().entries
  const setEntries = (entries: QueueEntry[]) =>
    void store.updateState({ entries })

  function removeEvents(predicate: (event: AnalyticsEvent) => boolean) {
    const entries = getEntries().filter(({ event }) => !predicate(event))
    if (entries.length < getEntries().length) setEntries(entries)
  }

  return {
    subscribe: store.subscribe,

    addEvent: (event: AnalyticsEvent) =>
      setEntries([...getEntries(), { event }].slice(-MAX_QUEUE_LENGTH)),

    getPendingBatches(): AnalyticsEvent[][] {
      const events = getEntries()
        .filter(({ refusedBatchId }) => !refusedBatchId)
        .map(({ event }) => event)
      const batches = []
      while (events.length > 0)
        batches.push(events.splice(0, MAX_BATCH_EVENT_COUNT))
      return batches
    },

    getRefusedBatches(): AnalyticsEvent[][] {
      const batchesById = new Map<string, AnalyticsEvent[]>()
      for (const { event, refusedBatchId } of getEntries()) {
        if (!refusedBatchId) continue
        const batch = batchesById.get(refusedBatchId) ?? []
        batch.push(event)
        batchesById.set(refusedBatchId, batch)
      }
      return [...batchesById.values()]
    },

    settleBatch(batch: AnalyticsEvent[], result: 'acknowledged' | 'refused') {
      const events = new Set(batch)
      if (result === 'acknowledged')
        return removeEvents((event) => events.has(event))
      const refusedBatchId = batch[0]?.id
      setEntries(
        getEntries().map((entry) =>
          events.has(entry.event) ? { ...entry, refusedBatchId } : entry
        )
      )
    },

    /** The absolute age also expires the events of a clock that was set far ahead. */
    removeExpiredEvents: (nowMs: number) =>
      removeEvents(
        (event) => Math.abs(nowMs - event.occurredAtMs) > millisecondsInWeek
      ),

    removeAllEvents: () => removeEvents(() => true),
  }
}

export type EventQueue = Awaited<ReturnType<typeof openEventQueue>>
