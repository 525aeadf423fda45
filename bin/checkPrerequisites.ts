import pg from 'pg'
import { findChromium } from '../tests/support/drivers/findChromium'
import { TEST_DATABASE_URL } from '../tests/support/backend/testDatabaseUrl'

if (!findChromium()) {
  console.error(
    'Missing prerequisite: Chromium. Put it on PATH or set CHROMIUM_PATH.'
  )
  process.exitCode = 1
}

const client = new pg.Client({
  connectionString: TEST_DATABASE_URL,
  connectionTimeoutMillis: 5000,
})
try {
  await client.connect()
  await client.end()
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException
  console.error(
    `Missing prerequisite: PostgreSQL at ${client.host}:${client.port} (${message || code}). Start it or set DATABASE_URL.`
  )
  process.exitCode = 1
}
