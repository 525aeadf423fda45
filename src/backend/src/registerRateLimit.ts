import { createHmac, randomBytes } from 'node:crypto'
import { isIP } from 'node:net'
import rateLimit, { normalizeIP } from '@fastify/rate-limit'
import type { FastifyInstance } from 'fastify'
import { HttpError } from './errors'

/** Some proxies write `192.0.2.1:51000` or `[2001:db8::1]:51000`, which differs per connection. */
function removePorts(forwardedFor: string): string {
  return forwardedFor
    .split(',')
    .map((entry) => entry.trim())
    .map((entry) => (isIP(entry) ? entry : entry.replace(/:\d+$|[[\]]/g, '')))
    .join()
}

/**
 * The counters are in memory, because in PostgreSQL they would be a stored record of addresses.
 * The default admits the 25 requests of a full queue from several phones behind one address.
 */
export async function registerRateLimit(
  app: FastifyInstance,
  requestsPerMinute = 120
): Promise<void> {
  app.addHook('onRequest', async ({ raw: { headers } }) => {
    headers['x-forwarded-for'] &&= removePorts(
      String(headers['x-forwarded-for'])
    )
  })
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
