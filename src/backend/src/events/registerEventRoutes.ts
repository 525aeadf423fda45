import { eventBatchSchema, EVENTS_PATH } from '@belter/api-schema'
import type { FastifyInstance } from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'
import type { Database } from '../database'

// One statement, so a batch commits as a whole. ORDER BY makes overlapping batches lock their
// ids in the same order, which prevents a deadlock between them.
const INSERT_EVENTS = `
  INSERT INTO events
    (id, type, occurred_at, platform, app_version, duration_ms, effect_id, feature, error_code)
  SELECT
    id, type, to_timestamp("occurredAtMs" / 1000), platform, "appVersion",
    "durationMs", "effectId", feature, code
  FROM json_to_recordset($1) AS event(
    id uuid, type text, "occurredAtMs" float8, platform text, "appVersion" text,
    "durationMs" integer, "effectId" text, feature text, code text
  )
  ORDER BY id
  ON CONFLICT (id) DO NOTHING`

export function registerEventRoutes(app: FastifyInstance, database: Database) {
  app
    .withTypeProvider<ZodTypeProvider>()
    .post(
      EVENTS_PATH,
      { schema: { body: eventBatchSchema } },
      async ({ body }) => {
        const { rowCount } = await database.runQuery({
          // A named statement is parsed and planned once per connection.
          name: 'insert-events',
          text: INSERT_EVENTS,
          values: [JSON.stringify(body.events)],
        })
        return { insertedCount: rowCount }
      }
    )
}
