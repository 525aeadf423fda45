import { EVENTS_PATH, MAX_SESSION_DURATION_MS } from '@belter/api-schema'
import fc from 'fast-check'
import { afterAll, beforeEach, describe, expect, test } from 'vitest'
import { createTestDatabase } from '../../../../tests/support/backend/createTestDatabase'
import {
  createEvent,
  postBody,
  postEvents,
} from '../../../../tests/support/backend/requests'
import { startServer } from '../startServer'

const database = await createTestDatabase()
const server = await startServer({
  databaseUrl: database.url,
  port: 0,
  rateLimitPerMinute: 10_000,
})
afterAll(async () => {
  await server.close()
  await database.drop()
})
beforeEach(() => database.queryRows('DELETE FROM events'))

function createEvents(eventCount: number) {
  return Array.from({ length: eventCount }, () => createEvent())
}

async function getRowCount() {
  return (await database.queryRows('SELECT id FROM events')).length
}

test('stores every field of each event type, and nothing else', async () => {
  const events = [
    { occurredAtMs: 0, platform: 'ios', appVersion: '2.10.3' },
    {
      occurredAtMs: 1,
      type: 'session-ended',
      durationMs: MAX_SESSION_DURATION_MS,
    },
    { occurredAtMs: 1_799_366_400_123, type: 'effect-used', effectId: 'robot' },
    {
      occurredAtMs: Date.UTC(2100, 0, 1) - 1,
      type: 'feature-error',
      feature: 'music',
      code: 'import-failed',
    },
  ].map(createEvent)

  expect(await postEvents(server.url, events)).toEqual({
    status: 200,
    body: { insertedCount: 4 },
  })
  expect(
    await database.queryRows('SELECT * FROM events ORDER BY occurred_at')
  ).toEqual(
    events.map((event: any) => ({
      id: event.id,
      type: event.type,
      occurred_at: new Date(event.occurredAtMs),
      received_at: expect.any(Date),
      platform: event.platform,
      app_version: event.appVersion,
      duration_ms: event.durationMs ?? null,
      effect_id: event.effectId ?? null,
      feature: event.feature ?? null,
      error_code: event.code ?? null,
    }))
  )
})

test('stores an event once across retries and within a batch', async () => {
  const [first, second] = createEvents(2)
  await postEvents(server.url, [first])

  expect(await postEvents(server.url, [first, second, second])).toEqual({
    status: 200,
    body: { insertedCount: 1 },
  })
  expect(await getRowCount()).toBe(2)
})

test('stores concurrent copies of a full batch once, in any event order', async () => {
  const events = createEvents(200)
  const responses = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      postEvents(server.url, index % 2 ? events : events.toReversed())
    )
  )

  expect(responses.map(({ status }) => status)).toEqual(Array(10).fill(200))
  expect(await getRowCount()).toBe(200)
})

describe('refusals', () => {
  test.each([
    [{ type: 'page-viewed' }, /events\.1\.type: .*got 'page-viewed'/],
    [{ title: 'My song' }, /events\.1: Unrecognized key: "title"/],
    [{ id: "1'; DROP TABLE events" }, /events\.1\.id: Invalid UUID/],
    [{ platform: undefined }, /events\.1\.platform: .*got undefined/],
    [{ appVersion: '1.0.0\0' }, /events\.1\.appVersion: .*got '1\.0\.0\\x00'/],
    [{ appVersion: '1.0.0\n' }, /events\.1\.appVersion/],
    [{ appVersion: '\ud800' }, /events\.1\.appVersion/],
    [{ occurredAtMs: -1 }, /events\.1\.occurredAtMs: .*>=0, got -1/],
    [{ occurredAtMs: 1e300 }, /events\.1\.occurredAtMs: .*got 1e\+300/],
    [
      { type: 'session-ended', durationMs: 2 ** 31 },
      /durationMs: .*<=2147483647, got 2147483648/,
    ],
    [{ type: 'session-ended', durationMs: 0.5 }, /durationMs: .*got 0\.5/],
    [{ type: 'effect-used', effectId: 'none' }, /effectId: .*got 'none'/],
  ])('an event with %j refuses its batch only', async (overrides, expected) => {
    const validEvent = createEvent()

    expect(
      await postEvents(server.url, [validEvent, createEvent(overrides)])
    ).toEqual({
      status: 400,
      body: { message: expect.stringMatching(expected) },
    })
    expect((await postEvents(server.url, [validEvent])).body).toEqual({
      insertedCount: 1,
    })
  })

  test.each([
    ['no content', '', 400, /cannot be empty/],
    ['truncated JSON', '{"events":[', 400, /not valid JSON/],
    ['a raw NUL', '{"events":["\0"]}', 400, /not valid JSON/],
    [
      'invalid UTF-8',
      new Uint8Array([0xff, 0xfe, 0x7b, 0]),
      400,
      /not valid JSON/,
    ],
    ['a __proto__ key', '{"__proto__":{}}', 400, /not valid JSON/],
    ['null', 'null', 400, /^body: .*expected object/],
    ['no events', '{"events":[]}', 400, /events: .*>=1 items/],
    [
      '201 events',
      JSON.stringify({ events: createEvents(201) }),
      400,
      /<=200 items, got an array of length 201/,
    ],
    [
      '30,000 nested arrays',
      `{"events":${'['.repeat(30_000)}${']'.repeat(30_000)}}`,
      400,
      /events\.0: .*expected object/,
    ],
    [
      '5,000 nested objects',
      `${'{"events":'.repeat(5000)}0${'}'.repeat(5000)}`,
      400,
      /events: .*expected array/,
    ],
    [
      'a number that overflows',
      JSON.stringify({ events: [createEvent({ occurredAtMs: 0 })] }).replace(
        ':0,',
        ':1e999,'
      ),
      400,
      /occurredAtMs: .*got Infinity/,
    ],
    ['65,537 bytes', ' '.repeat(65_537), 413, /at most 65536 bytes/],
  ])(
    'a body with %s names the cause',
    async (_name, body, status, expected) => {
      expect(await postBody(server.url + EVENTS_PATH, body)).toEqual({
        status,
        body: { message: expect.stringMatching(expected) },
      })
    }
  )

  test('another content type gets 415', async () => {
    const response = await postEvents(server.url, [createEvent()], {
      'content-type': 'text/plain',
    })

    expect(response.status).toBe(415)
    expect(response.body.message).toMatch(/application\/json, got text\/plain/)
  })

  test('no value of any field causes a server error', async () => {
    const event = createEvent({ type: 'session-ended', durationMs: 1 })
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.keys(event)),
        fc.oneof(
          fc.jsonValue({ stringUnit: 'binary' }),
          fc.maxSafeInteger(),
          fc.nat()
        ),
        async (key, value) => {
          const { status } = await postEvents(server.url, [
            { ...event, [key]: value },
          ])
          expect([200, 400]).toContain(status)
        }
      ),
      { seed: 7, numRuns: 300 }
    )
  })
})
