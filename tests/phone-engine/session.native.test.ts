import { beforeAll, expect, test } from 'vitest'
import { buildPhoneHost, type PhoneHost } from './startPhoneHost'
import {
  launchFeatures,
  measureStems,
  startTestPhone,
  waitUntil,
} from './testPhone'

const MIN_AUDIBLE_DB = -60

beforeAll(() => buildPhoneHost())

const waitForOutput = (
  phone: PhoneHost,
  expected: { hasVoice: boolean; hasMusic: boolean }
) =>
  waitUntil(async () => {
    const { voiceDb, musicDb } = measureStems(await phone.captureOutput(500))
    expect({
      hasVoice: voiceDb > MIN_AUDIBLE_DB,
      hasMusic: musicDb > MIN_AUDIBLE_DB,
    }).toEqual(expected)
  })

test('the voice, the song and the recording resume after a call has stopped the output', async () => {
  const phone = await startTestPhone()
  const app = await launchFeatures(phone, { isPro: true })
  await app.playAntiphaseSong()
  await app.recordings.recorder.startRecording()
  await waitForOutput(phone, { hasVoice: true, hasMusic: true })

  await phone.runDeviceCommands(['interrupt-output'])
  await app.services.audioRouting.events.emit('interruptionBegan')
  await waitUntil(async () =>
    expect(await phone.readDevice()).toMatchObject({ isInputOpen: false })
  )
  await app.services.audioRouting.events.emit('interruptionEnded')
  await waitUntil(async () =>
    expect(await app.recordings.recorder.store.getState()).toMatchObject({
      state: 'recording',
    })
  )
  await waitForOutput(phone, { hasVoice: true, hasMusic: true })

  await app.recordings.recorder.stopRecording()
  const { recordings } = await app.recordings.library.store.getState()
  expect(recordings).toHaveLength(2)
  await app.expectNoErrorReports()
})

test('a refused mic start shows the error, and the song continues', async () => {
  const phone = await startTestPhone()
  const app = await launchFeatures(phone)
  await app.playAntiphaseSong()
  await phone.runDeviceCommands(['set-fault', 'input-refused'])
  await app.session.toggleSession()

  expect(await app.session.store.getState()).toMatchObject({
    state: 'error',
    errorCause: 'start-failed',
  })
  expect(await phone.readDevice()).toMatchObject({ isOutputOpen: true })
  expect(phone.platformState.audioSession).toBe('playback')
  await waitForOutput(phone, { hasVoice: false, hasMusic: true })
})

test('a restart that is refused while locked interrupts the session until the foreground', async () => {
  const phone = await startTestPhone()
  const app = await launchFeatures(phone)
  await app.goLive()
  await app.services.deviceStore.setState({ isForeground: false })
  await phone.runDeviceCommands(['set-fault', 'output-refused'])
  await app.services.audioRouting.selectRoute('wired')
  await waitUntil(async () => {
    expect(await app.session.store.getState()).toMatchObject({
      state: 'interrupted',
    })
    expect(phone.platformState.audioSession).toBe('inactive')
  })

  await phone.runDeviceCommands(['set-fault', 'none'])
  await app.services.deviceStore.setState({ isForeground: true })
  await waitForOutput(phone, { hasVoice: true, hasMusic: false })
})

test('an input of only zeros is reopened in shared mode', async () => {
  const phone = await startTestPhone({ micSamples: new Float32Array(1) })
  const app = await launchFeatures(phone)
  await app.goLive()
  await waitUntil(async () =>
    expect(await phone.readDevice()).toMatchObject({
      isInputOpen: true,
      isInputShared: true,
    })
  )
  expect(await app.session.isLive()).toBe(true)
  await app.expectNoErrorReports()
})
