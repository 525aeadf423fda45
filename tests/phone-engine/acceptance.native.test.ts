import { join } from 'node:path'
import { UNITY_MIC_GAIN } from '@belter/dsp'
import { beforeAll, expect, test } from 'vitest'
import { findExcerptOffset } from '../support/drivers/analyzeMix'
import {
  computePeak,
  computeRmsDb,
  concatenateSignals,
} from '../support/signals'
import { BUILT_IN_MIC_ID } from './createNativeModules'
import { buildPhoneHost } from './startPhoneHost'
import { decodeWithFfmpeg, runFfmpegTool, setUpHarness } from './testHarness'
import {
  launchFeatures,
  measureStems,
  startTestPhone,
  VOICE,
  VOICE_DURATION_MS,
  waitUntil,
} from './testPhone'

setUpHarness()
beforeAll(() => buildPhoneHost())

test('phone acceptance 2: the voice is heard, the meter moves and the lock screen shows it', async () => {
  const phone = await startTestPhone()
  const app = await launchFeatures(phone)
  await app.settings.updateState({
    micGain: UNITY_MIC_GAIN,
    masterVolume: 100,
    voiceCleanup: false,
  })
  expect(computePeak((await phone.captureOutput(200)).left)).toBe(0)
  expect(await app.session.readMeter()).toMatchObject({ level: 0 })

  await app.goLive()
  await phone.waitForAudio(200)
  const { left, right } = await phone.captureOutput(1000)
  const voiceLoop = concatenateSignals(VOICE, VOICE)
  const offset = findExcerptOffset(voiceLoop, left)
  const expected = voiceLoop.subarray(offset, offset + left.length)
  const expectedDb = computeRmsDb(expected)
  const difference = left.map((sample, index) => sample - expected[index])
  expect(Math.abs(computeRmsDb(left) - expectedDb)).toBeLessThan(1.5)
  expect(computeRmsDb(difference)).toBeLessThan(expectedDb - 6)
  expect(right).toEqual(left)

  const levels: number[] = []
  await waitUntil(async () => {
    levels.push((await app.session.readMeter()).level)
    expect(Math.max(...levels)).toBeGreaterThan(
      Math.max(0.6, Math.min(...levels) + 0.03)
    )
  })
  expect(await app.services.systemControls.store.getState()).toMatchObject({
    published: { state: 'live' },
  })
  expect(await phone.readDevice()).toMatchObject({
    inputDeviceId: BUILT_IN_MIC_ID,
    isInputShared: false,
  })
  expect(phone.platformState.audioSession).toBe('mic')
  await app.expectNoErrorReports()
})

test('phone acceptance 3: Reverb is heard at once, and the session does not stop', async () => {
  const phone = await startTestPhone()
  const app = await launchFeatures(phone)
  await app.goLive()
  const states = new Set(['live'])
  await app.session.store.subscribe(({ state }) => void states.add(state))

  // Only the reverberation is stereo, so it is the side signal.
  const dry = measureStems(await phone.captureOutput(VOICE_DURATION_MS))
  await app.effects.selectEffect('reverb')
  const [onset, wet] = await Promise.all(
    [400, VOICE_DURATION_MS].map((durationMs) =>
      phone.captureOutput(durationMs).then(measureStems)
    )
  )

  expect(dry.voiceDb).toBeGreaterThan(-40)
  expect(dry.musicDb).toBeLessThan(-100)
  expect(onset.musicDb - dry.voiceDb).toBeGreaterThan(-30)
  expect(Math.abs(wet.voiceDb - dry.voiceDb)).toBeLessThan(3)
  expect([...states]).toEqual(['live'])
  await app.expectNoErrorReports()
})

test('phone acceptance 7: a recording holds voice and music at the heard balance', async () => {
  const phone = await startTestPhone()
  const app = await launchFeatures(phone, { isPro: true })
  await app.settings.updateState({
    micGain: 65,
    musicVolume: 70,
    masterVolume: 75,
  })
  await app.playAntiphaseSong()
  await app.goLive()

  const { frame: startRequestFrame } = await phone.readDevice()
  await app.recordings.recorder.startRecording()
  const { startFrame, endFrame, sampleRate } = await phone.waitForAudio(10_000)
  await app.recordings.recorder.stopRecording()
  const { frame: savedFrame } = await phone.readDevice()

  const { recordings } = await app.recordings.library.store.getState()
  expect(recordings).toMatchObject([
    { filePath: expect.stringMatching(/\.m4a$/), hadMusic: true },
  ])
  const path = join(phone.storageDirectory, recordings[0].filePath)
  expect(
    JSON.parse(runFfmpegTool('ffprobe', '-of', 'json', '-show_streams', path))
  ).toMatchObject({
    streams: [{ codec_name: 'aac', sample_rate: '44100' }],
  })
  const [left, right] = decodeWithFfmpeg(path)
  const durationSeconds = left.length / 44_100
  expect(durationSeconds).toBeGreaterThanOrEqual(10)
  expect(durationSeconds).toBeLessThan(
    (savedFrame - startRequestFrame) / sampleRate + 0.05
  )
  expect(recordings[0].durationMs / 1000).toBeCloseTo(durationSeconds, 1)

  const heard = measureStems(await phone.readOutput(startFrame, endFrame))
  const saved = measureStems({ left, right })
  expect(Math.min(heard.voiceDb, heard.musicDb)).toBeGreaterThan(-55)
  // The file does not depend on the master volume, whose position 75 is −10 dB.
  expect(saved.voiceDb - heard.voiceDb).toBeCloseTo(10, 0)
  expect(saved.musicDb - heard.musicDb).toBeCloseTo(10, 0)
  await app.expectNoErrorReports()
})

test('phone acceptance 11: a lost speaker ends the session, is named, and nothing more is heard', async () => {
  const phone = await startTestPhone()
  const app = await launchFeatures(phone)
  await app.playAntiphaseSong()
  await app.goLive()
  const before = measureStems(await phone.captureOutput(1000))
  expect(Math.min(before.voiceDb, before.musicDb)).toBeGreaterThan(-55)

  await app.services.audioRouting.disconnectRoute()
  // The library reopens the output on the phone's own speaker.
  const { frame: lossFrame } = await phone.runDeviceCommands([
    'notify-stream-restart',
  ])
  await waitUntil(async () => {
    expect(await phone.readDevice()).toMatchObject({
      isInputOpen: false,
      isOutputOpen: false,
    })
    expect(phone.platformState.audioSession).toBe('inactive')
  })

  const { endFrame } = await phone.waitForAudio(500)
  const { left, right } = await phone.readOutput(lossFrame, endFrame)
  expect([left, right].map(computePeak)).toEqual([0, 0])
  expect(await app.session.store.getState()).toMatchObject({ state: 'idle' })
  expect(await app.music.playback.store.getState()).toMatchObject({
    isPlaying: false,
  })
  expect(JSON.stringify(await app.core.toasts.store.getState())).toContain(
    'Party speaker disconnected'
  )
  await app.expectNoErrorReports()
})
