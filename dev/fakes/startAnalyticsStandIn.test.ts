import { EVENTS_PATH } from '@belter/api-schema'
import { expect, onTestFinished, test } from 'vitest'
import { createEvent, postEvents } from '../../tests/support/backend/requests'
import { startAnalyticsStandIn } from './startAnalyticsStandIn'

test('answers 200 and serves the recorded bodies in order', async () => {
  const { url, close } = await startAnalyticsStandIn({ port: 0 })
  onTestFinished(close)
  const bodies = [{ events: [createEvent()] }, { events: [createEvent()] }]

  for (const { events } of bodies) {
    expect((await postEvents(url, events)).status).toBe(200)
  }
  expect(await (await fetch(url + EVENTS_PATH)).json()).toEqual(bodies)
})
