import type { Page } from '@playwright/test'
import {
  computeCents,
  computeEnvelopeDb,
  computeRmsDb,
  concatenateSignals,
  createSilence,
  createVowel,
  estimateF0,
} from '../../support/signals'
import { encodeWav } from '../../support/wav'
import { expect, test } from './test'

const VOICE_HZ = 180
const VOICE_SECONDS = 0.5
const CHIPMUNK_CENTS = 900
/** What a new user takes to find and tap a control. */
const SECONDS_PER_TAP = 2

/** From each opening of the mic, loops a short vowel and a pause. */
async function setMicPhrase(page: Page, pauseSeconds: number) {
  const sampleRate = 16000
  const samples = concatenateSignals(
    createSilence({ sampleRate, durationSeconds: 0.3 }),
    createVowel({ sampleRate, durationSeconds: VOICE_SECONDS, f0Hz: VOICE_HZ }),
    createSilence({ sampleRate, durationSeconds: pauseSeconds })
  )
  await page.evaluate(
    (bytes) =>
      window.services.audioControls.setMicSource({
        type: 'file',
        file: new Blob([bytes]),
      }),
    new Uint8Array(encodeWav([samples], sampleRate))
  )
}

const measureShiftCents = (samples: Float32Array, sampleRate: number) =>
  computeCents(estimateF0(samples, sampleRate), VOICE_HZ)

test("a new user with only the phone's speaker hears a phrase in an effect, once and within 10 s", async ({
  app,
  page,
}) => {
  await page.goto('/')
  await expect(app.getButton('Skip')).toBeVisible()
  await setMicPhrase(page, 6)
  await page.evaluate(() => {
    window.services.audioRouting.selectRoute('builtin')
    window.services.roomStore.setState({ isEnabled: true, gainDb: 6 })
  })
  await app.tapButtons('Skip')

  await app.selectEffect('Baby Voice')
  await app.tapButtons('Go live')
  const { left, sampleRate } = await app
    .getButton('Use Repeat after me')
    .evaluate((button: HTMLElement) => {
      button.click()
      return window.services.audioControls.captureOutput(4000)
    })
  const tapCount = 3

  const isAudible = computeEnvelopeDb(left, sampleRate / 10).map(
    (levelDb) => levelDb > -45
  )
  const startSeconds = isAudible.indexOf(true) / 10
  const endSeconds = isAudible.lastIndexOf(true) / 10
  expect(startSeconds).toBeGreaterThan(1)
  expect(tapCount * SECONDS_PER_TAP + startSeconds).toBeLessThan(10)
  expect(Math.abs(endSeconds - startSeconds - VOICE_SECONDS)).toBeLessThan(0.2)
  expect(measureShiftCents(left, sampleRate)).toBeGreaterThan(300)
})

test("a free user's preview has the paid effect and their live mic does not, until they buy it", async ({
  app,
  audio,
  page,
}) => {
  async function expectNextShift(expectedCents: number) {
    const { left, sampleRate } = await page.evaluate(async () => {
      const { captureOutput } = window.services.audioControls
      const isAudible = (samples: Float32Array) =>
        samples.some((sample) => sample > 0.01)
      for (;;) {
        const capture = await captureOutput(150)
        const ends = [
          capture.left.subarray(0, 500),
          capture.left.subarray(-500),
        ]
        if (ends.every(isAudible)) return capture
      }
    })
    expect(
      Math.abs(measureShiftCents(left, sampleRate) - expectedCents)
    ).toBeLessThan(30)
  }

  await app.launch()
  await setMicPhrase(page, 0.8)
  await app.goLive()
  await app.selectEffect('Robot')
  await expect(app.getText('Hear yourself as Robot')).toBeVisible()
  await app.selectEffect('Chipmunk')
  await expectNextShift(0)

  // The phrase starts after the tap and inside the capture, so that neither can cut it short.
  await app.tapPanelButton('silence')
  await app.tapButtons('Say something')
  await expect(app.getButton(/^Go ahead/)).toBeVisible()
  const [{ mic, left, sampleRate }] = await Promise.all([
    audio.captureOutput(4500),
    setMicPhrase(page, 6),
  ])
  const phraseEndIndex = mic.findLastIndex((sample) => sample > 0.01)
  expect(computeRmsDb(left.subarray(0, phraseEndIndex))).toBeLessThan(-80)
  expect(
    Math.abs(measureShiftCents(left, sampleRate) - CHIPMUNK_CENTS)
  ).toBeLessThan(30)

  await setMicPhrase(page, 0.8)
  await app.tapButtons('Close')
  await app.expectLive()
  await expectNextShift(0)

  await app.selectEffect('Chipmunk')
  await app.tapButtons('Buy for $29.99')
  await expect(app.getButton('Effect: Chipmunk')).toBeVisible()
  await expectNextShift(CHIPMUNK_CENTS)
})
