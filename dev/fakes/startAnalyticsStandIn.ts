import { EVENTS_PATH } from '@belter/api-schema'
import Fastify from 'fastify'
import type { RunningServer } from '../../src/backend/src/startServer'

/**
 * Answers every event batch with 200 and records its body. `GET /v1/events` returns the array of
 * recorded bodies, oldest first. Port 0 selects a free port.
 */
export async function startAnalyticsStandIn({
  port,
}: {
  port: number
}): Promise<RunningServer> {
  const bodies: unknown[] = []
  const app = Fastify({ forceCloseConnections: true })
  app.post(EVENTS_PATH, ({ body }) => {
    bodies.push(body)
    return {}
  })
  app.get(EVENTS_PATH, () => bodies)

  const url = await app.listen({ host: '127.0.0.1', port })
  return { url, close: () => app.close() }
}
