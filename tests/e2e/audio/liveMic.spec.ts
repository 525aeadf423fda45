import {
  computeCents,
  computeMedian,
  computeRmsDb,
  sliceSeconds,
  trackF0,
} from '../../support/signals'
import { analyzeVowels, measurePauseEnvelopeDb } from './analyzeLoop'
import { separateMix } from '../../support/drivers/analyzeMix'
import {
  PLAYED_SONG_RMS_DB,
  UNITY_GAINS,
} from '../../support/drivers/AudioDriver'
import {
  LOOP_MS,
  NOMINAL_TONE,
  PAUSE_SECONDS,
} from '../../support/drivers/micLoop'
import { expect, test } from './test'

const METER_TICK_COUNT = 40

test('the voice passes through unchanged, and the meter follows it', async ({
  app,
  page,
}) => {
  await app.launch({ settings: UNITY_GAINS })
  await app.goLive()

  const { capture, readings } = await page.evaluate(
    async (durationMs) => {
      const { audioControls } = window.services
      const context = await audioControls.getAudioContext()
      const readings: { seconds: number; tickCount: number }[] = []
      const intervalId = setInterval(() => {
        const paths = document.querySelectorAll('[data-testid=meter-ticks]')
        const commands = Array.from(paths, (path) => path.getAttribute('d'))
        const tickCount = commands.join().split('L').length - 1
        readings.push({ seconds: context.currentTime, tickCount })
      }, 20)
      const capture = await audioControls.captureOutput(durationMs)
      clearInterval(intervalId)
      return { capture, readings }
    },
    LOOP_MS + 1000 * PAUSE_SECONDS
  )

  const { shiftsCents, loudnessChangeDb } = analyzeVowels(capture)
  expect(Math.abs(computeMedian(shiftsCents))).toBeLessThan(3)
  expect(Math.abs(loudnessChangeDb)).toBeLessThan(1)
  expect(Math.max(...measurePauseEnvelopeDb(capture).slice(2))).toBeLessThan(
    -60
  )

  const { mic, sampleRate, startFrame } = capture
  /** The median level on screen whenever the mic has been at `rmsDb` for `holdSeconds`. */
  function measureMeterLevel(rmsDb: number, holdSeconds: number) {
    const matchingReadings = readings.filter(({ seconds }) => {
      const end = seconds - startFrame / sampleRate
      if (end < holdSeconds) return false
      const levelDb = computeRmsDb(
        sliceSeconds(mic, sampleRate, end - holdSeconds, end)
      )
      return Math.abs(Math.max(levelDb, -100) - rmsDb) < 0.5
    })
    const tickCounts = matchingReadings.map(({ tickCount }) => tickCount)
    return computeMedian(tickCounts) / METER_TICK_COUNT
  }
  // `toBeCloseTo` allows 0.05, which covers rounding to a tick and the tick of the peak marker.
  expect(measureMeterLevel(-20, 0.15)).toBeCloseTo(1 - 20 / 60, 1)
  expect(measureMeterLevel(-32, 0.15)).toBeCloseTo(1 - 32 / 60, 1)
  expect(measureMeterLevel(-100, 0.75)).toBeLessThan(0.1)
})

test('acceptance 3: a free effect is heard at once while live', async ({
  app,
  audio,
}) => {
  await app.launch({ settings: UNITY_GAINS })
  await app.goLive()
  const watcher = await audio.watchSession()
  await app.tapButtons('Effect: None')

  // Only the reverberation is stereo, so it is the side signal.
  const dry = await audio.captureOutput(1200)
  expect(computeRmsDb(dry.left)).toBeGreaterThan(-50)
  expect(computeRmsDb(separateMix(dry).music)).toBeLessThan(-100)

  await app.selectEffect('Reverb')
  const wet = await audio.captureOutput(LOOP_MS + 1000 * PAUSE_SECONDS)
  const { mic, sampleRate } = wet
  const onsetSeconds =
    mic.findIndex((sample) => Math.abs(sample) > 0.01) / sampleRate
  const [micDb, sideDb] = [mic, separateMix(wet).music].map((samples) =>
    computeRmsDb(
      sliceSeconds(samples, sampleRate, onsetSeconds, onsetSeconds + 0.25)
    )
  )
  expect(sideDb - micDb).toBeGreaterThan(-30)
  const tailDb = measurePauseEnvelopeDb(wet)
  expect(tailDb[10]).toBeGreaterThan(-50)
  expect(tailDb.at(-1)).toBeLessThan(tailDb[10] - 10)

  await app.tapButtons('Close')
  await watcher.expectUninterrupted()
})

test('a sample-rate change keeps the voice, the music and the recording', async ({
  app,
  audio,
}) => {
  // Position 75 is −10 dB, which keeps the mix below the limiter's threshold.
  await app.launch({
    isPro: true,
    settings: { ...UNITY_GAINS, musicVolume: 75 },
  })
  await audio.playAntiphaseSong()
  await app.goLive()
  const watcher = await audio.watchSession()
  await audio.startRecording()
  await audio.waitForAudio(300)

  for (const sampleRate of [96_000, 16_000]) {
    await app.panel.getByLabel('Sample rate').selectOption(String(sampleRate))
    await audio.waitForMusic()
    const capture = await audio.captureOutput(1200)
    const { voice, music } = separateMix(capture)
    expect(capture.sampleRate).toBe(sampleRate)
    expect(computeRmsDb(capture.mic)).toBeGreaterThan(-50)
    expect(
      Math.abs(computeRmsDb(voice) - computeRmsDb(capture.mic))
    ).toBeLessThan(1)
    expect(
      Math.abs(computeRmsDb(music) - (PLAYED_SONG_RMS_DB - 10))
    ).toBeLessThan(1)
  }

  // A wrong rate anywhere between the mic and the file would detune this tone.
  await audio.waitForAudio(LOOP_MS - 1200)
  await audio.stopRecording()
  await watcher.expectUninterrupted()
  const recording = await audio.readRecording()
  expect(recording.sampleRate).toBe(44_100)
  expect(recording.durationSeconds).toBeGreaterThan(1.5 + LOOP_MS / 1000)
  const lastLoop = sliceSeconds(
    separateMix(recording).voice,
    recording.sampleRate,
    recording.durationSeconds - LOOP_MS / 1000
  )
  const toneFrames = trackF0(lastLoop, recording.sampleRate, {
    minHz: 400,
  }).filter(
    (f0Hz) => Math.abs(computeCents(f0Hz, NOMINAL_TONE.frequencyHz)) < 20
  )
  expect(toneFrames.length).toBeGreaterThan(20)
})
