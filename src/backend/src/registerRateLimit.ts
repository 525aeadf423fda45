import { createHmac, randomBytes } from 'node:crypto'
import rateLimit, { normalizeIP } from '@fastify/rate-limit'
import type { FastifyInstance } from 'fastify'
import { HttpError } from './errors'

/**
 * The counters are in memory, because in PostgreSQL they would be a stored record of addresses.
 * The default admits the 25 requests of a full queue from several phones behind one address.
 */
export async function registerRateLimit(
  app: FastifyInstance,
  requestsPerMinute = 120
): Promise<void> {
  const hmacKey = randomBytes(32)
  await app.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: 60_000,
    // `request.ip` is undefined once the client has disconnected.
    keyGenerator: (request) =>
      createHmac('sha256', hmacKey)
        .update(normalizeIP(request.ip ?? ''))
        .digest('base64'),
    errorResponseBuilder: (_request, { max, after }) =>
      new HttpError(
        429,
        `rate limit of ${max} requests per minute exceeded, retry in ${after}`
      ),
  })
}
