import type { FastifyInstance } from 'fastify'
import type { Database } from '../database'
import type { HttpError } from '../errors'

const DELETION_INTERVAL_MS = 3_600_000
/** Keeps each statement far below the statement timeout. */
const BATCH_ROW_COUNT = 10_000

// SKIP LOCKED lets instances delete at the same time.
const DELETE_BATCH = `
  DELETE FROM events WHERE ctid = ANY (ARRAY(
    SELECT ctid FROM events WHERE received_at < now() - make_interval(days => $1)
    LIMIT ${BATCH_ROW_COUNT} FOR UPDATE SKIP LOCKED
  ))`

/** Deletes the events older than `retentionDays`, now and each hour. The app's privacy text states the default. */
export function scheduleEventDeletion(
  app: FastifyInstance,
  database: Database,
  retentionDays = 365
): void {
  async function deleteExpiredEvents() {
    try {
      while (app.server.listening) {
        const { rowCount } = await database.runQuery(DELETE_BATCH, [
          retentionDays,
        ])
        if (rowCount !== BATCH_ROW_COUNT) break
      }
    } catch (error) {
      app.log.error(
        { detail: (error as HttpError).detail },
        'deleting expired events failed'
      )
    }
  }

  let timer: ReturnType<typeof setInterval> | undefined
  app.addHook('onListen', async () => {
    timer = setInterval(deleteExpiredEvents, DELETION_INTERVAL_MS)
    void deleteExpiredEvents()
  })
  app.addHook('onClose', async () => clearInterval(timer))
}
