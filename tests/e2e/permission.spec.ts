import { CHROMIUM_LAUNCH_OPTIONS } from '../support/drivers/chromiumLaunchOptions'
import { expect, test } from './support/test'

test.use({
  launchOptions: {
    ...CHROMIUM_LAUNCH_OPTIONS,
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream=deny',
    ],
  },
})

test('a denied microphone disables only the mic button', async ({
  app,
  page,
}) => {
  await page.goto('/')
  await app.tapButtons('Skip')
  await expect(app.getButton('Go live')).toBeDisabled()
  await expect(app.getButton('Open Settings')).toBeVisible()
  await app.tapButtons('Music: Off')
  await expect(app.getButton('Import')).toBeEnabled()
  expect(await app.isMicOpen()).toBe(false)
})
