import { randomUUID } from 'node:crypto'
import { type AnalyticsEvent, EVENTS_PATH } from '@belter/api-schema'

/** A valid `session-started` event with a new id; `overrides` may make it invalid. */
export function createEvent(overrides: object = {}): AnalyticsEvent {
  return {
    id: randomUUID(),
    occurredAtMs: Date.now(),
    platform: 'android',
    appVersion: '1.0.0',
    type: 'session-started',
    ...overrides,
  }
}

/** Posts `body` unchanged, declared as JSON, and returns the status and the parsed response. */
export async function postBody(
  url: string,
  body: BodyInit,
  headers: Record<string, string> = {}
) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  })
  return { status: response.status, body: await response.json() }
}

export function postEvents(
  serverUrl: string,
  events: unknown[],
  headers?: Record<string, string>
) {
  return postBody(serverUrl + EVENTS_PATH, JSON.stringify({ events }), headers)
}
