import pg from 'pg'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { createTestDatabase } from '../../../tests/support/backend/createTestDatabase'
import {
  createEvent,
  postBody,
  postEvents,
} from '../../../tests/support/backend/requests'
import { spawnBackend } from '../../../tests/support/backend/spawnBackend'
import { startDatabaseProxy } from '../../../tests/support/backend/startDatabaseProxy'

const POLL_OPTIONS = { timeout: 20_000 }

const database = await createTestDatabase()
afterAll(database.drop)

test('a missing DATABASE_URL gives one line', async () => {
  expect(await spawnBackend({}).waitForExit()).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^DATABASE_URL: must be set.*\n$/),
  })
})

test('an unreachable DATABASE_URL gives one line', async () => {
  const proxy = await startDatabaseProxy(database.url)
  onTestFinished(proxy.close)
  proxy.setMode('disconnected')

  expect(await spawnBackend({ DATABASE_URL: proxy.url }).waitForExit()).toEqual(
    {
      exitCode: 1,
      output: expect.stringMatching(/^DATABASE_URL: cannot connect.*\n$/),
    }
  )
})

test('no client address is logged, whatever the response', async () => {
  const proxy = await startDatabaseProxy(database.url)
  onTestFinished(proxy.close)
  const backend = spawnBackend({
    DATABASE_URL: proxy.url,
    TRUSTED_PROXIES: '127.0.0.1',
    RATE_LIMIT_PER_MINUTE: '3',
  })
  onTestFinished(() => void backend.terminate())
  const url = await backend.waitForUrl()
  const headers = { 'x-forwarded-for': '192.0.2.77' }

  await postEvents(url, [createEvent()], headers)
  await postEvents(url, [], headers)
  await postBody(`${url}/unknown`, '{}', headers)
  proxy.setMode('disconnect-on-response')
  await postEvents(url, [createEvent()], headers)
  await postEvents(url, [createEvent()], headers)
  const { output } = await backend.terminate()

  expect(output.match(/(?<="statusCode":)\d+/g)?.map(Number)).toEqual([
    200, 400, 404, 503, 429,
  ])
  expect(output.replace(url, '')).not.toMatch(/192\.0\.2\.77|127\.0\.0\.1/)
})

test('SIGTERM to npm, even twice, stops the server after the request in progress', async () => {
  const backend = spawnBackend({ DATABASE_URL: database.url })
  onTestFinished(() => void backend.terminate())
  const url = await backend.waitForUrl()
  const lockClient = new pg.Client(database.url)
  await lockClient.connect()
  onTestFinished(() => lockClient.end())
  await lockClient.query('BEGIN; LOCK TABLE events')

  const response = postEvents(url, [createEvent()])
  // The deletion of expired events at startup can also be waiting for the lock.
  await expect
    .poll(
      () =>
        database.queryRows(
          `SELECT 1 FROM pg_stat_activity WHERE datname = current_database()
           AND wait_event_type = 'Lock' AND query LIKE '%INSERT INTO events%'`
        ),
      POLL_OPTIONS
    )
    .toHaveLength(1)
  const exit = backend.terminate()
  await expect
    .poll(
      () =>
        fetch(`${url}/health`).then(
          ({ ok }) => ok,
          () => false
        ),
      POLL_OPTIONS
    )
    .toBe(false)
  void backend.terminate()
  await lockClient.query('SELECT pg_sleep(0.2); COMMIT')

  expect(await response).toEqual({ status: 200, body: { insertedCount: 1 } })
  expect((await exit).exitCode).toBe(0)
})
