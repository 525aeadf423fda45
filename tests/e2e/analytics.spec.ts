import { createTestDatabase } from '../support/backend/createTestDatabase'
import { startServer } from '../../src/backend/src/startServer'
import { expect, test } from './support/test'

test('events reach PostgreSQL until the user opts out', async ({
  app,
  page,
}) => {
  const database = await createTestDatabase()
  const server = await startServer({ databaseUrl: database.url, port: 0 })
  let requestCount = 0
  await page.route('**/v1/**', async (route) => {
    requestCount++
    const url = server.url + new URL(route.request().url()).pathname
    await route.fulfill({ response: await route.fetch({ url }) })
  })
  try {
    await page.clock.install()
    await app.launch({ settings: { activeEffectId: 'reverb' } })
    await app.goLive()
    await app.tapButtons('Stop the mic')
    await expect
      .poll(() =>
        database.queryRows('SELECT type FROM events ORDER BY type::text')
      )
      .toEqual([
        { type: 'effect-used' },
        { type: 'session-ended' },
        { type: 'session-started' },
      ])

    await app.goLive()
    await app.tapButtons('Settings')
    await app.phone
      .getByRole('switch', { name: 'Opt out of analytics' })
      .click()
    const requestCountAtOptOut = requestCount
    await expect(app.panel.getByText('Crash reports: off')).toBeVisible()
    await app.tapButtons('Back', 'Stop the mic')
    await page.reload()
    await app.goLive()
    await app.tapButtons('Stop the mic')
    await page.clock.fastForward('01:00:00')
    await page.waitForTimeout(500)
    expect(requestCount).toBe(requestCountAtOptOut)
  } finally {
    await server.close()
    await database.drop()
  }
})
