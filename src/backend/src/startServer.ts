import { MAX_REQUEST_BYTES } from '@belter/api-schema'
import Fastify from 'fastify'
import { validatorCompiler } from 'fastify-type-provider-zod'
import type { ServerConfig } from './config'
import { createDatabase, migrateDatabase } from './database'
import { handleError } from './errors'
import { registerEventRoutes } from './events/registerEventRoutes'
import { scheduleEventDeletion } from './events/scheduleEventDeletion'
import { registerReceiptRoutes } from './receipts/registerReceiptRoutes'
import { registerRateLimit } from './registerRateLimit'

const REQUEST_TIMEOUT_MS = 15_000
const TIMEOUT_CHECK_INTERVAL_MS = 500

export interface RunningServer {
  url: string
  /** Stops listening, and resolves once the requests in progress are answered. */
  close(): Promise<void>
}

/** Migrates the database, then listens. */
export async function startServer(
  config: ServerConfig
): Promise<RunningServer> {
  const requestTimeout = config.requestTimeoutMs ?? REQUEST_TIMEOUT_MS
  const app = Fastify({
    bodyLimit: MAX_REQUEST_BYTES,
    requestTimeout,
    http: {
      // Node applies the larger of its two timeouts to the body, and by default checks every 30 s.
      headersTimeout: requestTimeout,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
    trustProxy: config.trustedProxies,
    logger: {
      level: config.logLevel ?? 'warn',
      // The default serializer logs the client's address.
      serializers: { req: ({ method, url }) => ({ method, url }) },
    },
  })
  await migrateDatabase(config.databaseUrl, app.log)
  const database = createDatabase(config.databaseUrl, app.log)
  app.addHook('onClose', () => database.close())
  // A connection that is busy at shutdown would otherwise stay open until its keep-alive timeout.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) reply.header('connection', 'close')
  })

  app.removeContentTypeParser('text/plain')
  app.setValidatorCompiler(validatorCompiler)
  app.setErrorHandler(handleError)
  await registerRateLimit(app, config.rateLimitPerMinute)

  app.get('/health', { config: { rateLimit: false } }, async () => {
    await database.runQuery('SELECT 1')
    return { status: 'ok' }
  })
  registerEventRoutes(app, database)
  registerReceiptRoutes(app, config)
  scheduleEventDeletion(app, database, config.eventRetentionDays)

  const url = await app.listen({
    host: config.host ?? '127.0.0.1',
    port: config.port,
  })
  return { url, close: () => app.close() }
}
