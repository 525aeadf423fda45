import { randomBytes } from 'node:crypto'
import pg from 'pg'
import { TEST_DATABASE_URL } from './testDatabaseUrl'

export interface TestDatabase {
  url: string
  queryRows(text: string): Promise<pg.QueryResultRow[]>
  drop(): Promise<void>
}

async function queryRows(databaseUrl: string, text: string) {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  try {
    return (await client.query(text)).rows
  } finally {
    await client.end()
  }
}

/** Creates an empty database with a unique name on the test server. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `belter_test_${randomBytes(8).toString('hex')}`
  const url = new URL(TEST_DATABASE_URL)
  url.pathname = `/${name}`
  await queryRows(TEST_DATABASE_URL, `CREATE DATABASE ${name}`)

  return {
    url: url.href,
    queryRows: (text) => queryRows(url.href, text),
    async drop() {
      await queryRows(TEST_DATABASE_URL, `DROP DATABASE ${name} WITH (FORCE)`)
    },
  }
}
