import { connect } from 'node:net'
import { text } from 'node:stream/consumers'
import pg from 'pg'
import { describe, expect, onTestFinished, test } from 'vitest'
import { createTestDatabase } from '../../../tests/support/backend/createTestDatabase'
import {
  createEvent,
  postEvents,
} from '../../../tests/support/backend/requests'
import { startDatabaseProxy } from '../../../tests/support/backend/startDatabaseProxy'
import type { ServerConfig } from './config'
import { startServer } from './startServer'

async function startTestServer(config: Partial<ServerConfig> = {}) {
  const database = await createTestDatabase()
  onTestFinished(database.drop)
  const proxy = await startDatabaseProxy(database.url)
  onTestFinished(proxy.close)
  const { url, close } = await startServer({
    databaseUrl: proxy.url,
    port: 0,
    logLevel: 'silent',
    ...config,
  })
  onTestFinished(close)

  return {
    url,
    database,
    proxy,
    getHealthStatus: async () => (await fetch(`${url}/health`)).status,
    getStoredIds: async () =>
      (await database.queryRows('SELECT id FROM events ORDER BY id')).map(
        ({ id }) => id
      ),
  }
}

test('instances that start together share one database', async () => {
  const database = await createTestDatabase()
  onTestFinished(database.drop)
  const config = { databaseUrl: database.url, port: 0 }
  const servers = await Promise.all([startServer(config), startServer(config)])
  const events = [createEvent()]

  const insertedCounts = []
  for (const server of servers) {
    onTestFinished(server.close)
    insertedCounts.push(
      (await postEvents(server.url, events)).body.insertedCount
    )
  }
  expect(insertedCounts).toEqual([1, 0])
})

test('a table lock gives 503 and leaves no query waiting in PostgreSQL', async () => {
  const { url, database } = await startTestServer()
  const lockClient = new pg.Client(database.url)
  await lockClient.connect()
  onTestFinished(() => lockClient.end())
  await lockClient.query('BEGIN; LOCK TABLE events')

  expect((await postEvents(url, [createEvent()])).status).toBe(503)
  const findWaitingLocks = () =>
    database.queryRows(
      `SELECT 1 FROM pg_locks WHERE relation = 'events'::regclass AND NOT granted`
    )
  await expect.poll(findWaitingLocks, { timeout: 10_000 }).toEqual([])
})

test(
  'a stalled request body ends at the request timeout',
  { timeout: 20_000 },
  async () => {
    const { url } = await startTestServer({ requestTimeoutMs: 200 })
    const socket = connect(Number(new URL(url).port), '127.0.0.1')
    socket.write(
      'POST /v1/events HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: 100\r\n\r\n{'
    )
    expect(await text(socket)).toMatch(/^HTTP\/1.1 408/)
  }
)

test.each([
  [undefined, [29, 31, 364]],
  [30, [29]],
])(
  'eventRetentionDays=%s keeps the events of ages %j',
  async (eventRetentionDays, expectedAges) => {
    const { database } = await startTestServer()
    await database.queryRows(`
    INSERT INTO events (id, type, occurred_at, received_at, platform, app_version, duration_ms)
    SELECT gen_random_uuid(), 'session-ended', now(), now() - age * interval '1 day', 'ios', '1.0.0', age
    FROM unnest(ARRAY[29, 31, 364] || array_fill(366, ARRAY[10001])) AS age`)
    const { close } = await startServer({
      databaseUrl: database.url,
      port: 0,
      eventRetentionDays,
    })
    onTestFinished(close)

    const readAges = async () =>
      (
        await database.queryRows(
          'SELECT DISTINCT duration_ms FROM events ORDER BY 1'
        )
      ).map((row) => row.duration_ms)
    await expect.poll(readAges, { timeout: 20_000 }).toEqual(expectedAges)
  }
)

describe('database connection loss', () => {
  test('the health check follows the connection', async () => {
    const { proxy, getHealthStatus } = await startTestServer()

    expect(await getHealthStatus()).toBe(200)
    proxy.setMode('disconnected')
    expect(await getHealthStatus()).toBe(503)
    proxy.setMode('connected')
    expect(await getHealthStatus()).toBe(200)
  })

  test.each([
    ['disconnected', 0],
    ['disconnect-on-response', 1],
    ['discard-responses', 1],
  ] as const)(
    '%s gives 503, and the retry stores the event once',
    async (mode, committedCount) => {
      const { url, proxy, getHealthStatus, getStoredIds } =
        await startTestServer()
      const event = createEvent()
      // Opens a pooled connection, so that the fault affects the insert and not the handshake.
      await getHealthStatus()

      proxy.setMode(mode)
      expect(await postEvents(url, [event])).toEqual({
        status: 503,
        body: { message: 'database unavailable' },
      })
      expect(await getStoredIds()).toHaveLength(committedCount)

      proxy.setMode('connected')
      expect((await postEvents(url, [event])).status).toBe(200)
      expect(await getStoredIds()).toEqual([event.id])
    }
  )

  test('repeated cuts under load lose and duplicate no acknowledged event', async () => {
    const { url, proxy, getStoredIds } = await startTestServer({
      rateLimitPerMinute: 100_000,
    })
    const acknowledgedIds: string[] = []
    let failureCount = 0

    async function sendBatches() {
      for (let batchIndex = 0; batchIndex < 20; batchIndex++) {
        const events = Array.from({ length: 10 }, () => createEvent())
        while ((await postEvents(url, events)).status !== 200) {
          expect(++failureCount).toBeLessThan(1000)
        }
        acknowledgedIds.push(...events.map(({ id }) => id))
        if (acknowledgedIds.length % 150 === 0) {
          proxy.setMode('disconnected')
          setTimeout(() => proxy.setMode('connected'), 10)
        }
      }
    }
    await Promise.all(Array.from({ length: 4 }, sendBatches))

    expect(failureCount).toBeGreaterThan(0)
    expect(await getStoredIds()).toEqual(acknowledgedIds.toSorted())
  })
})

describe('rate limit', () => {
  test.each([
    {
      name: 'counts per client behind a trusted proxy',
      trustedProxies: ['127.0.0.1'],
      headers: ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'],
      expected: [200, 200, 429],
    },
    {
      name: 'counts an IPv6 /64 as one client',
      trustedProxies: ['127.0.0.0/8'],
      headers: ['2001:db8::1', '2001:db8:1::1', '2001:db8::2'],
      expected: [200, 200, 429],
    },
    {
      name: 'ignores the ports that proxies add',
      trustedProxies: ['127.0.0.0/8'],
      headers: [
        '192.0.2.1:50001, 127.0.0.2:40000',
        '[2001:db8::1]:50002, 127.0.0.2:40000',
        '192.0.2.1:50003',
        '[2001:db8::1]:50004',
        '2001:db8::1:50005',
      ],
      expected: [200, 200, 429, 429, 429],
    },
    {
      name: 'ignores X-Forwarded-For from an untrusted peer',
      trustedProxies: undefined,
      headers: ['192.0.2.1', '192.0.2.2'],
      expected: [200, 429],
    },
  ])('$name', async ({ trustedProxies, headers, expected }) => {
    const { url, getHealthStatus } = await startTestServer({
      rateLimitPerMinute: 1,
      trustedProxies,
    })

    const responses = []
    for (const header of headers) {
      responses.push(
        await postEvents(url, [createEvent()], { 'x-forwarded-for': header })
      )
    }
    expect(responses.map(({ status }) => status)).toEqual(expected)
    expect(responses.at(-1)?.body.message).toMatch(/1 requests per minute/)
    expect(await getHealthStatus()).toBe(200)
  })
})
