import { createSongFiles } from './support/createSongFiles'
import { expect, test } from './support/test'

test.beforeEach(({ app }) => app.launch())

test('acceptance 4: paid effect locked', async ({ app }) => {
  await app.tapButtons('Effect: None')
  await app.selectEffect('Echo')
  await app.selectEffect('Robot')
  await expect(app.getButton(/^Buy for/)).toBeVisible()
  await app.tapButtons('Close')

  await app.dragBy(
    app.phone.getByRole('slider', { name: 'Deep intensity' }),
    30,
    0
  )
  await expect(app.getButton(/^Buy for/)).toBeVisible()
  await app.tapButtons('Close')
  await expect(
    app.phone.getByRole('radio', { checked: true })
  ).toHaveAccessibleName('Echo')
})

test('acceptance 5: vocal-removal trial limit', async ({ app }) => {
  await app.goLive()
  await app.tapButtons('Music: Off')
  await app.importFiles(createSongFiles(['A', 'B', 'C', 'D']))
  for (const [title, allowance] of [
    ['A', '2 free removals left'],
    ['B', '1 free removal left'],
    ['C', 'No free removals left'],
  ]) {
    await app.tapButtons(`More options for ${title}`, /^Remove vocals/)
    await expect(app.getText(`Karaoke track ready: ${title}`)).toBeVisible({
      timeout: 60_000,
    })
    await expect(app.getText(allowance)).toBeVisible()
    await app.tapButtons('Back')
  }
  await app.tapButtons('More options for D', /^Remove vocals/)
  await expect(app.getButton(/^Buy for/)).toBeVisible()

  await app.tapButtons('Close')
  await app.selectTab('Karaoke Tracks')
  await expect(app.getButton(/^[ABC] Karaoke · 0:01/)).toHaveCount(3)
  expect(await app.listFiles('songs')).toHaveLength(7)
  await app.tapButtons('Back')
  await app.expectLive()
})

test('acceptance 6: recording locked for free users', async ({ app }) => {
  await app.tapButtons('Record, needs Belter Pro')
  await expect(app.getButton(/^Buy for/)).toBeVisible()
  expect(await app.listFiles('recordings')).toEqual([])
  expect(await app.isMicOpen()).toBe(false)
})

test('acceptance 12: restore purchase', async ({ app, page }) => {
  await app.selectPanelOption('Bought on another install', 'lifetime')
  await app.tapButtons('Upgrade', 'Restore', 'Effect: None')
  await app.selectEffect('Robot')
  await app.tapButtons('Close')
  await expect(app.getButton('Effect: Robot')).toBeVisible()
  const { data } = JSON.parse(
    await page.evaluate(() => localStorage.entitlement)
  )
  expect(data).toMatchObject({ isPro: true, productId: 'lifetime' })
})

test('a free user retries an unreachable store, subscribes and switches to Lifetime', async ({
  app,
}) => {
  await app.selectPanelOption('Outcome', 'failure')
  await app.tapButtons('Upgrade')
  await expect(app.getText("The store isn't answering")).toBeVisible()
  await app.selectPanelOption('Outcome', 'success')
  await app.tapButtons('Try again')
  await app.phone.getByRole('radio', { name: 'Yearly' }).click()
  await expect(
    app.getText('Renews automatically at $14.99 a year')
  ).toBeVisible()
  await app.tapButtons(/^Buy for/, 'Settings')
  await expect(app.getText('Yearly plan is active')).toBeVisible()

  await app.tapButtons('Switch to Lifetime', 'Buy for $29.99')
  await expect(app.getText('Now cancel your subscription')).toBeVisible()
  await app.tapButtons('Manage subscription')
  await expect(app.getText('Lifetime plan is active')).toBeVisible()
  await expect(app.getText('keeps renewing until you cancel')).toBeVisible()
})

test('a slow purchase shows as waiting, and no second one can start', async ({
  app,
  page,
}) => {
  await page.clock.install()
  await app.tapButtons('Upgrade')
  await expect(app.getButton(/^Buy for/)).toBeVisible()
  await app.selectPanelOption('Outcome', 'delay')
  await app.tapButtons('Buy for $29.99')
  await page.clock.fastForward(15_000)
  await app.tapButtons('Close', 'Upgrade', 'Waiting for the store…')
  await expect(
    app.getText('still working on your Lifetime purchase')
  ).toBeVisible()
  await expect(app.phone.getByRole('radio', { name: 'Weekly' })).toBeDisabled()
  await page.clock.fastForward(60_000)
  await app.tapButtons('Settings')
  await expect(app.getText('Lifetime plan is active')).toBeVisible()
})
