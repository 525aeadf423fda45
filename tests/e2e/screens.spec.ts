import AxeBuilder from '@axe-core/playwright'
import { findLayoutFaults } from './support/findLayoutFaults'
import { expect, test } from './support/test'
import { visitScreens } from './support/visitScreens'

const { SCREENSHOT_DIRECTORY } = process.env

const LAYOUTS = [
  {
    size: '390x844',
    textScale: 1,
    schemes: ['light', 'dark'],
    hasAxeScan: true,
  },
  { size: '320x568', textScale: 2, schemes: ['light'] },
  // The remaining sizes run on request, for their screenshots.
  ...(SCREENSHOT_DIRECTORY
    ? [
        { size: '320x568', textScale: 1, schemes: ['dark'] },
        { size: '430x932', textScale: 1, schemes: ['light'] },
      ]
    : []),
]

test.use({ viewport: { width: 900, height: 980 } })

/** Runs in the page. Returns the boxes of the controls that Mic shows in every state. */
function getMicControlBoxes() {
  const labels =
    /^(Settings|Output: .*|Mode|Go live|Start listening|Stop the mic|(Effect|Music|Volume): .*|Mute|Unmute|Record(, .*)?|Stop recording|Saving…|Lock)$/
  const elements = [...document.querySelectorAll('#phone [aria-label]')].filter(
    (element) => labels.test(element.ariaLabel)
  )
  elements[1].scrollIntoView({ block: 'end' })
  return elements.map((element) => element.getBoundingClientRect().toJSON())
}

/** Only the colours differ in the dark scheme. */
async function findAxeViolations(page, colorScheme) {
  const { violations } = await page.evaluate(
    (options) => window.axe.run('#phone', options),
    {
      resultTypes: ['violations'],
      reporter: 'no-passes',
      ...(colorScheme === 'dark' && { runOnly: ['color-contrast'] }),
    }
  )
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`)
}

for (const { size, textScale, schemes, hasAxeScan } of LAYOUTS) {
  const layoutName = `${size}-${textScale * 100}`

  test(`every screen is usable at ${layoutName}% text`, async ({
    app,
    page,
  }) => {
    test.slow()
    let micControlBoxes
    await page.goto('/')
    await app.selectPanelOption('Screen', size)
    // Injects `window.axe` once. The builder would inject it again for each scan.
    if (hasAxeScan)
      await new AxeBuilder({ page })
        .withRules('document-title')
        .setLegacyMode()
        .analyze()
    // A browser has no system text size. Icons, which are hidden text, do not scale on phones.
    await page.addStyleTag({
      content: `#phone [dir=auto]:not([aria-hidden]) { zoom: ${textScale} }
        #phone [data-testid=limited-text-scale] [dir=auto]:not([aria-hidden]) { zoom: min(1.3, ${textScale}) }`,
    })

    await visitScreens(app, async (screenName) => {
      const softExpect = expect.configure({ soft: true, timeout: 5000 })
      await softExpect
        .poll(() => page.evaluate(findLayoutFaults), screenName)
        .toEqual([])
      if (screenName.startsWith('mic-')) {
        micControlBoxes ??= await page.evaluate(getMicControlBoxes)
        expect(micControlBoxes).toHaveLength(10)
        await softExpect
          .poll(() => page.evaluate(getMicControlBoxes), screenName)
          .toEqual(micControlBoxes)
      }
      // Each screen starts in the scheme that the previous one ended in, which saves a render.
      for (const colorScheme of schemes.reverse()) {
        await page.emulateMedia({ colorScheme })
        await expect(app.phone.getByRole('heading').first()).toHaveCSS(
          'color',
          colorScheme === 'light' && screenName !== 'lock'
            ? 'rgb(26, 23, 38)'
            : /rgb\((255|185),/
        )
        if (SCREENSHOT_DIRECTORY) {
          await app.phone.screenshot({
            path: `${SCREENSHOT_DIRECTORY}/${layoutName}-${colorScheme}/${screenName}.png`,
          })
        }
        if (hasAxeScan) {
          softExpect(
            await findAxeViolations(page, colorScheme),
            `${screenName}, ${colorScheme}`
          ).toEqual([])
        }
      }
    })
  })
}
