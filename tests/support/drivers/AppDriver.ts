import { expect, type Locator, type Page } from '@playwright/test'
import type { SettingsState } from '../../../src/mobile/src/features/settings/settingsFormat'
import { installTapClock } from './installTapClock'

const DOUBLE_TAP_INTERVAL_MS = 300

/** What the app stored after the first onboarding of this process. Later launches need one page load. */
let onboardedSettings: SettingsState | undefined

export interface LaunchOptions {
  isPro?: boolean
  settings?: Partial<SettingsState>
  /** Version 1 data by storage key. */
  storedData?: Record<string, object>
}

export interface ImportedFile {
  name: string
  buffer: Buffer
}

/** Drives the app as a user does. `window.services` reaches the device behind it. */
export class AppDriver {
  readonly phone: Locator
  readonly panel: Locator

  constructor(readonly page: Page) {
    this.phone = page.locator('#phone')
    this.panel = page.locator('#panel')
  }

  /** From the next page load, no two clicks count as a double tap, except those of `doubleTap`. */
  async installTapClock() {
    await this.page
      .context()
      .addInitScript(installTapClock, DOUBLE_TAP_INTERVAL_MS)
  }

  /** Opens Mic with onboarding done. A later reload keeps what the app stored. */
  async launch({ isPro, settings, storedData }: LaunchOptions = {}) {
    await this.installTapClock()
    onboardedSettings ??= await this.skipOnboarding()
    const storageScript = await this.page.addInitScript(
      (entries) => {
        for (const [key, data] of entries)
          localStorage.setItem(key, JSON.stringify({ version: 1, data }))
      },
      Object.entries({
        settings: { ...onboardedSettings, ...settings },
        ...storedData,
      })
    )
    await this.page.goto('/')
    await this.getButton('Go live').waitFor()
    await storageScript.dispose()
    if (!isPro) return
    await this.page.evaluate(() =>
      window.services.billing.setOwnedProduct('lifetime')
    )
    await expect(this.getButton('Upgrade')).toBeHidden()
  }

  /** Resolves to the settings that the app then stores. */
  private async skipOnboarding(): Promise<SettingsState> {
    await this.page.goto('/')
    await this.tapButtons('Skip')
    await this.getButton('Go live').waitFor()
    return this.page.evaluate(() => JSON.parse(localStorage.settings).data)
  }

  getButton(name: string | RegExp): Locator {
    return this.phone.getByRole('button', { name, exact: true })
  }

  getText(text: string | RegExp): Locator {
    return this.phone.getByText(text).filter({ visible: true })
  }

  /** Taps the buttons with these accessible names, in order. */
  async tapButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.getButton(name).click()
  }

  /**
   * Taps one point twice, at `yFraction` of the height of `target`. The timestamps are `intervalMs`
   * apart under any load, and the second tap meets what the first one rendered.
   */
  async doubleTap(target: Locator, { intervalMs = 250, yFraction = 0.5 } = {}) {
    await target.click({ trial: true })
    const { x, y, width, height } = (await target.boundingBox())!
    const cdpSession = await this.page.context().newCDPSession(this.page)
    await this.page.evaluate((offsetMs) => {
      window.tapClock!.offsetMs += offsetMs
      window.tapClock!.isPaused = true
    }, DOUBLE_TAP_INTERVAL_MS)
    const startMs = Date.now()
    for (const timeMs of [startMs, startMs + intervalMs]) {
      await this.page.waitForTimeout(timeMs - startMs)
      for (const type of ['mousePressed', 'mouseReleased'] as const) {
        await cdpSession.send('Input.dispatchMouseEvent', {
          type,
          x: x + width / 2,
          y: y + height * yFraction,
          button: 'left',
          clickCount: 1,
          timestamp: timeMs / 1000,
        })
      }
    }
    await this.page.evaluate(() => (window.tapClock!.isPaused = false))
    await cdpSession.detach()
  }

  async goLive() {
    await this.tapButtons('Go live')
    await this.expectLive()
  }

  async expectLive() {
    await expect(this.getText(/^Live · /).last()).toBeVisible()
  }

  async selectMode(name: 'Live' | 'Repeat after me') {
    await this.phone.getByRole('radio', { name, exact: true }).click()
  }

  /** On the Effects sheet, or among the recent voices on Mic. */
  async selectEffect(name: string) {
    await this.phone.getByRole('radio', { name }).click()
  }

  async selectTab(name: string) {
    await this.phone.getByRole('tab', { name }).click()
  }

  /** The Music screen must be open. Resolves when the import has ended. */
  async importFiles(files: ImportedFile[]) {
    const fileChooser = this.page.waitForEvent('filechooser')
    await this.tapButtons('Import')
    await (
      await fileChooser
    ).setFiles(
      files.map((file) => ({ ...file, mimeType: 'application/octet-stream' }))
    )
    await expect(
      this.getText(/^Imported \d|n't imported$/).first()
    ).toBeVisible({ timeout: 60_000 })
  }

  async submitName(name: string) {
    await this.phone.getByRole('textbox', { name: 'Name' }).fill(name)
    await this.page.keyboard.press('Enter')
  }

  /** Drags from the centre of `target`, and releases after a pause so that the drag is no fling. */
  async dragBy(target: Locator, deltaX: number, deltaY: number) {
    await target.hover()
    const { x, y, width, height } = (await target.boundingBox())!
    const { mouse } = this.page
    await mouse.down()
    await this.page.waitForTimeout(200)
    await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
      steps: 30,
    })
    await this.page.waitForTimeout(200)
    await mouse.up()
  }

  async slideToUnlock(fraction = 1) {
    const thumb = this.phone.getByTestId('unlock-thumb')
    const trackBox = (await this.getButton('Slide to unlock').boundingBox())!
    const thumbBox = (await thumb.boundingBox())!
    const travel =
      trackBox.width - thumbBox.width - 2 * (thumbBox.x - trackBox.x)
    await this.dragBy(thumb, travel * fraction, 0)
  }

  /** From Mic, as a paid user. */
  async saveRecording() {
    await this.tapButtons('Record')
    await expect(this.getText(/^Recording · (?!0:00)/)).toBeVisible()
    await this.tapButtons('Stop recording')
    await expect(this.getButton('Record')).toBeEnabled()
  }

  async tapPanelButton(name: string) {
    await this.panel.getByRole('button', { name, exact: true }).click()
  }

  async selectPanelOption(label: string, option: string) {
    await this.panel.getByRole('combobox', { name: label }).selectOption(option)
  }

  /** Returns no paths for a directory that does not exist. */
  listFiles(directory: string): Promise<string[]> {
    return this.page.evaluate(async (path) => {
      await window.services.fileSystem.createDirectory(path)
      return window.services.fileSystem.listFiles(path)
    }, directory)
  }

  isMicOpen(): Promise<boolean> {
    return this.page.evaluate(() => window.services.audioControls.isMicOpen())
  }
}
