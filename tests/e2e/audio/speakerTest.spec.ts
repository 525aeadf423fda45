import { expect, test } from './test'

test('the speaker test finds the delay of the simulated room within 5 ms, and its margin', async ({
  app,
  page,
}) => {
  await app.launch()
  await page.evaluate(() =>
    window.services.audioControls.setMicSource({ type: 'silence' })
  )
  await app.tapButtons(/^Output: /)
  for (const [delayMs, gainDb, expectedAdvice] of [
    [24, 18, /feed back/i],
    [200, -20, 'Room to turn it up'],
    [2000, 0, 'Too late for a live voice'],
  ] as const) {
    await page.evaluate((room) => window.services.roomStore.setState(room), {
      isEnabled: true,
      delayMs,
      gainDb,
    })
    await app.tapButtons(/^Test (this speaker|again)/)
    const result = await app.getText(/^\d+ ms late/).innerText()
    expect(Math.abs(parseInt(result) - delayMs), result).toBeLessThan(5)
    await expect(app.getText(expectedAdvice)).toBeVisible()
  }
  await expect.poll(() => app.isMicOpen()).toBe(false)
})
