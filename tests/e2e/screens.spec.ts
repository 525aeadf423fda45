import AxeBuilder from '@axe-core/playwright'
import { expect, test } from './support/test'
import { visitScreens } from './support/visitScreens'

const LAYOUTS = [
  { width: 390, height: 844, textScale: 1, hasAxeScan: true },
  { width: 320, height: 568, textScale: 2 },
  // The remaining sizes run on request, for their screenshots.
  ...(process.env.SCREENSHOT_DIRECTORY
    ? [
        { width: 320, height: 568, textScale: 1 },
        { width: 430, height: 932, textScale: 1 },
      ]
    : []),
]

/** Runs in the page. */
function findLayoutFaults() {
  const faults = []
  const controls = ['button', 'radio', 'tab', 'checkbox', 'slider']
    .map((role) => `[role=${role}]`)
    .join()
  for (const element of document.querySelectorAll(
    `#phone :is(${controls}, [dir=auto])`
  )) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]'))
      continue
    const { left, right, width, height } = element.getBoundingClientRect()
    const name = element.ariaLabel ?? element.textContent
    if (left < 0 || right > innerWidth + 0.5)
      faults.push(`"${name}" spans x=${left}..${right}`)
    if (element.matches(controls) && Math.min(width, height) < 43.5) {
      faults.push(`"${name}" measures ${width}×${height}`)
    }
  }
  return faults
}

for (const { width, height, textScale, hasAxeScan } of LAYOUTS) {
  const layoutName = `${width}x${height}-${textScale * 100}`

  test(`every screen is usable at ${layoutName}% text`, async ({
    app,
    page,
  }) => {
    test.slow()
    await page.setViewportSize({ width, height })
    await visitScreens(app, async (screenName) => {
      // A browser has no system text size. Icons, which are hidden text, do not scale on phones.
      await page.addStyleTag({
        content: `#phone [dir=auto]:not([aria-hidden]) { zoom: ${textScale} }
          #phone [data-testid=limited-text-scale] [dir=auto]:not([aria-hidden]) { zoom: min(1.3, ${textScale}) }`,
      })
      await page.evaluate(() => scrollTo(0, 0))
      await expect
        .configure({ soft: true, timeout: 3000 })
        .poll(() => page.evaluate(findLayoutFaults), screenName)
        .toEqual([])
      if (process.env.SCREENSHOT_DIRECTORY) {
        await page.waitForTimeout(400)
        await page.screenshot({
          path: `${process.env.SCREENSHOT_DIRECTORY}/${layoutName}/${screenName}.png`,
          style:
            screenName === 'mic-interrupted'
              ? ''
              : '[role=status] { display: none !important }',
        })
      }
      if (!hasAxeScan) return
      const { violations } = await new AxeBuilder({ page })
        .include('#phone')
        .setLegacyMode()
        .analyze()
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`)
      expect.soft(seriousViolations, screenName).toEqual([])
    })
  })
}
