import { computePeak, computeRmsDb } from '../support/signals'
import { createSongFiles } from './support/createSongFiles'
import { expect, test } from './support/test'

test('acceptance 1: first launch', async ({ app, page }) => {
  await page.goto('/')
  await app.tapButtons('Next', 'Next', 'Continue')
  await expect(app.getText('Tap to go live')).toBeVisible()
  expect(await app.isMicOpen()).toBe(false)

  await app.tapButtons('Recordings')
  await expect(
    app.getText('No recordings yet. Tap Record on the Mic screen.')
  ).toBeVisible()
  await app.tapButtons('Back', 'Music: Off')
  await expect(app.getText('No songs yet')).toBeVisible()
  await app.selectTab('Playlists')
  await expect(app.getText('No playlists yet')).toBeVisible()

  await page.reload()
  await app.goLive()
})

test('acceptance 2: going live on a Bluetooth speaker', async ({
  app,
  page,
}) => {
  await app.launch()
  await app.tapPanelButton('synthetic-voice')
  await app.tapButtons(/^Output: /, 'Choose a speaker or TV')
  await app.tapPanelButton('Party speaker')
  await app.tapButtons('Close')
  await expect(app.getText('Expect some delay · 200 ms')).toBeVisible()

  await app.goLive()
  const { left } = await page.evaluate(() =>
    window.services.audioControls.captureOutput(2000)
  )
  expect(computeRmsDb(left)).toBeGreaterThan(-40)
  const meterPaths = new Set()
  const ticks = app.phone.getByTestId('meter-ticks').first()
  await expect
    .poll(async () => meterPaths.add(await ticks.getAttribute('d')).size, {
      intervals: [50],
    })
    .toBeGreaterThan(3)
  await expect(app.panel.getByText(/Activity: live 0:\d\d/)).toBeVisible()
})

test('acceptance 9: performance lock', async ({ app, page }) => {
  await app.launch()
  await app.goLive()
  const { x, y, width, height } = await app
    .getButton('Stop the mic')
    .boundingBox()
  await app.tapButtons('Lock')
  await expect(app.getText('Screen locked')).toBeVisible()
  for (let index = 0; index < 3; index++) {
    await page.mouse.click(x + width / 2, y + height / 2)
    await app.expectLive()
  }

  await app.slideToUnlock(0.85)
  await expect(app.phone.getByTestId('unlock-thumb')).toHaveCSS(
    'transform',
    'matrix(1, 0, 0, 1, 0, 0)'
  )
  await app.slideToUnlock(0.97)
  await expect(app.getButton('Stop the mic')).toBeVisible()
  expect(await app.isMicOpen()).toBe(true)
  await expect(app.panel.getByText('Haptics: 2')).toBeVisible()
})

test('acceptance 11: losing the output', async ({ app }) => {
  await app.launch()
  await app.selectPanelOption('Route', 'bluetooth')
  await app.goLive()
  await app.tapPanelButton('Disconnect')
  await expect(app.getText('Party speaker disconnected')).toBeVisible()
  await expect(app.getText('Tap to go live')).toBeVisible()
  await expect.poll(() => app.isMicOpen()).toBe(false)
})

test('each system surface starts the mic, and stops it also under the lock', async ({
  app,
}) => {
  await app.launch()
  for (const name of ['Lock screen', 'Control centre', 'Watch']) {
    const surface = app.panel.getByRole('group', { name })
    const toggle = surface.getByRole('switch')
    for (const isLocked of [false, true]) {
      await toggle.click()
      await app.expectLive()
      if (isLocked) await app.tapButtons('Lock')
      await (
        name === 'Lock screen' ? surface.getByRole('button') : toggle
      ).click()
      await expect(app.getText('Your mic is off')).toBeVisible()
      await expect(toggle).not.toBeChecked()
      expect(await app.isMicOpen()).toBe(false)
    }
    await app.slideToUnlock()
  }
})

test('the system surfaces show a mute, and end a session during a call', async ({
  app,
}) => {
  await app.launch()
  await app.goLive()
  const toggle = app.panel
    .getByRole('group', { name: 'Watch' })
    .getByRole('switch')
  await app.tapButtons('Mute')
  await expect(toggle).toHaveText('Mic: muted')
  await app.tapPanelButton('Begin call')
  await expect(toggle).toHaveText('Mic: interrupted')
  await expect(toggle).toBeChecked()
  await toggle.click()
  await app.tapPanelButton('End call')
  await expect(app.getText('Tap to go live')).toBeVisible()
  expect(await app.isMicOpen()).toBe(false)
})

test('a picked phone speaker is silent until the user confirms it', async ({
  app,
  page,
}) => {
  await app.launch()
  await app.tapPanelButton('synthetic-voice')
  await app.goLive()
  const blocked = await page.evaluate(() => {
    window.services.audioRouting.selectRoute('builtin')
    return window.services.audioControls.captureOutput(1000)
  })
  expect(computePeak(blocked.left)).toBe(0)
  await app.tapButtons('Go live anyway')
  const confirmed = await page.evaluate(() =>
    window.services.audioControls.captureOutput(1200)
  )
  expect(computeRmsDb(confirmed.left)).toBeGreaterThan(-45)
})

test("the mic is live on an Android screen cast, over another app's music", async ({
  app,
}) => {
  await app.launch()
  await app.selectPanelOption('Android cast settings', 'available')
  await app.tapButtons(/^Output: /, 'Cast to a TV')
  await app.tapPanelButton('Living room TV')
  await app.tapButtons('Close')
  await expect(app.getButton(/^Output: Living room TV/)).toBeVisible()
  const otherApp = app.panel.getByLabel('Another app plays music')
  await otherApp.check()
  await app.goLive()
  await expect(otherApp).toBeChecked()
})

test('the mic button keeps its position in every state and with music', async ({
  app,
}) => {
  await app.launch()
  const getBox = () => app.getButton(/^(Go live|Stop the mic)$/).boundingBox()
  const idleBox = await getBox()
  await app.goLive()
  expect(await getBox()).toEqual(idleBox)

  await app.tapButtons('Music: Off')
  await app.importFiles(createSongFiles(['Song'], 30))
  await app.tapButtons(/^Song /, 'Back')
  await app.tapPanelButton('Begin call')
  await expect(app.getButton('Music: Paused')).toBeVisible()
  expect(await getBox()).toEqual(idleBox)
  await app.tapButtons('Resume')
  await app.expectLive()
})

test('sliders and switches are stored', async ({ app, page }) => {
  await app.launch()
  const getSlider = (name) => app.phone.getByRole('slider', { name })
  await app.tapButtons('Effect: None')
  await app.dragBy(getSlider('Echo intensity'), 60, 0)
  await app.tapButtons('Close', /^Volume: /)
  await app.dragBy(getSlider('Master output'), -170, 0)
  await app.phone.getByRole('radio', { name: 'Cardioid', exact: true }).click()
  await app.tapButtons('Close', 'Settings')
  await app.phone.getByRole('switch', { name: 'Keep screen awake' }).click()

  await page.reload()
  await app.tapButtons('Effect: Echo')
  await expect(getSlider('Echo intensity')).toHaveAttribute(
    'aria-valuenow',
    '100'
  )
  await app.tapButtons('Close', 'Volume: 0')
  await expect(
    app.phone.getByRole('radio', { checked: true })
  ).toHaveAccessibleName('Cardioid')
  await app.tapButtons('Close')
  await app.goLive()
  await expect(app.panel.getByText('Wake lock: off')).toBeVisible()
})
