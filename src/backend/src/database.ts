import { fileURLToPath } from 'node:url'
import type { FastifyBaseLogger } from 'fastify'
import { runner } from 'node-pg-migrate'
import pg from 'pg'
import { describeError, HttpError } from './errors'

// Their sum is below the app's 10 s request timeout, so the app receives the 503.
const CONNECTION_TIMEOUT_MS = 4000
const QUERY_TIMEOUT_MS = 5000
// PostgreSQL cancels first. A query that only the client abandons keeps its server connection.
const STATEMENT_TIMEOUT_MS = 4000

export interface Database {
  /** Runs one auto-committed statement. Any failure rejects with a 503 `HttpError`. */
  runQuery(
    query: string | pg.QueryConfig,
    values?: unknown[]
  ): Promise<pg.QueryResult>
  close(): Promise<void>
}

export async function migrateDatabase(
  databaseUrl: string,
  logger: FastifyBaseLogger
): Promise<void> {
  let client: pg.Client
  try {
    client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    })
    // A lost connection also rejects the current query, which reports it.
    client.on('error', () => {})
    await client.connect()
  } catch (error) {
    throw new Error(
      `DATABASE_URL: cannot connect to PostgreSQL (${describeError(error)})`,
      { cause: error }
    )
  }
  try {
    await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('../migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Instances that start together migrate one after the other.
      advisoryLockMode: 'wait',
      logger,
    })
  } finally {
    await client.end()
  }
}

export function createDatabase(
  databaseUrl: string,
  logger: FastifyBaseLogger
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
  })
  // Without a listener, the loss of an idle connection terminates the process.
  pool.on('error', (error) =>
    logger.warn(`idle PostgreSQL connection lost: ${describeError(error)}`)
  )

  return {
    runQuery: (query, values) =>
      pool.query(query, values).catch((error: unknown) => {
        throw new HttpError(503, 'database unavailable', describeError(error))
      }),
    close: () => pool.end(),
  }
}
