import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices'
import {
  createTestApp,
  flushPromises,
} from '../../../../../dev/fakes/createTestApp'

beforeEach(() =>
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'setInterval'] })
)
afterEach(() => vi.useRealTimers())

/** Launches an onboarded app in the background. `prepareDevice` runs before it loads. */
async function launchApp(prepareDevice?) {
  const firstLaunch = await createTestApp()
  await firstLaunch.settings.updateState({ onboardingDone: true })
  const services = createFakeServices(firstLaunch.services.storedValues)
  services.deviceStore.setState({ isForeground: false })
  prepareDevice?.(services)
  return {
    ...(await createTestApp({ services })),
    engine: services.audioEngine.state,
    getSurfaces: services.systemControls.store.getState,
    async sendCommand(action, overrides?) {
      services.systemControls.sendCommand(action, overrides)
      await flushPromises()
    },
    async enterForeground(delayMs) {
      vi.setSystemTime(Date.now() + delayMs)
      services.deviceStore.setState({ isForeground: true })
      await flushPromises()
    },
  }
}

test('commands start and stop the session, also under the lock', async () => {
  const app = await launchApp()
  await app.sendCommand('start')
  expect(app.getSurfaces().published).toEqual({
    state: 'live',
    startedAtMs: Date.now(),
  })
  app.session.setLocked(true)
  await app.sendCommand('stop')
  expect(app.session.store.getState()).toMatchObject({
    state: 'idle',
    isLocked: true,
  })
  expect(app.getSurfaces().published).toEqual({
    state: 'idle',
    startedAtMs: null,
  })
})

test('duplicate starts open the mic once, and a redelivered one does not undo a stop', async () => {
  const app = await launchApp()
  await Promise.all([
    app.sendCommand('start', { id: 'first' }),
    app.sendCommand('start'),
  ])
  await app.sendCommand('stop')
  await app.sendCommand('start', { id: 'first' })
  expect(app.engine).toMatchObject({ openCount: 1, isMicOpen: false })
})

test.each([
  [10_000, 1],
  [10_001, 0],
])(
  'a start issued %i ms before the app loads opens the mic %i times',
  async (ageMs, expectedCount) => {
    const app = await launchApp(({ systemControls }) =>
      systemControls.sendCommand('start', { issuedAtMs: Date.now() - ageMs })
    )
    expect(app.engine.openCount).toBe(expectedCount)
  }
)

test('a start and a stop from before the launch never open the mic', async () => {
  const app = await launchApp(({ systemControls }) => {
    systemControls.sendCommand('start')
    systemControls.sendCommand('stop')
  })
  expect(app.engine.openCount).toBe(0)
})

test('with the permission denied, a start opens the app and not the mic', async () => {
  const app = await launchApp(
    ({ micPermission }) => (micPermission.status = 'denied')
  )
  await app.sendCommand('start')
  await app.enterForeground(0)
  expect(app.engine.openCount).toBe(0)
  expect(app.getSurfaces()).toMatchObject({
    published: { state: 'idle' },
    foregroundRequestCount: 1,
  })
})

test.each([
  [5000, 'live'],
  [11_000, 'idle'],
])(
  'after a refused background start, opening the app %i ms later ends %s',
  async (delayMs, expectedState) => {
    const app = await launchApp()
    app.engine.beforeOpen = vi
      .fn()
      .mockRejectedValueOnce(new Error('not allowed'))
    await app.sendCommand('start')
    expect(app.getSurfaces()).toMatchObject({
      published: { state: 'idle' },
      foregroundRequestCount: 1,
    })
    await app.enterForeground(delayMs)
    expect(app.session.store.getState().state).toBe(expectedState)
  }
)

test('the built-in speaker warning applies to a start command', async () => {
  const app = await launchApp(({ audioRouting }) =>
    audioRouting.selectRoute('builtin')
  )
  await app.sendCommand('start')
  await app.enterForeground(1000)
  expect(app.engine.openCount).toBe(0)
  await app.answerConfirmation(Promise.resolve())
  expect(app.engine.isMicOpen).toBe(true)
})

test('a launch clears the live state that a crash left', async () => {
  const app = await launchApp(({ systemControls }) =>
    systemControls.publishState({ state: 'live', startedAtMs: 1 })
  )
  expect(app.getSurfaces().published.state).toBe('idle')
})

test('the level is published only while a watch is reachable', async () => {
  const app = await launchApp()
  await app.sendCommand('start')
  app.services.audioEngine.emitStatus({ level: 0.5 })
  app.services.systemControls.store.setState({ isWatchReachable: false })
  app.services.audioEngine.emitStatus({ level: 0.9 })
  expect(app.getSurfaces().level).toBe(0.5)
})

test.each([
  ['the user', (app) => app.session.toggleMute()],
  [
    'the speaker rule',
    (app) => app.services.audioRouting.selectRoute('builtin'),
  ],
])(
  'a voice that %s mutes is published as muted, without a level',
  async (_name, muteVoice) => {
    const app = await launchApp()
    await app.sendCommand('start')
    muteVoice(app)
    await flushPromises()
    app.services.audioEngine.emitStatus({ level: 0.5 })
    expect(app.getSurfaces()).toMatchObject({
      published: { state: 'muted', startedAtMs: Date.now() },
      level: 0,
    })
  }
)

test.each(['live', 'starting'])(
  'a stop during a call that began while %s ends the session',
  async (state) => {
    const app = await launchApp()
    const start = app.session.startSession()
    if (state === 'live') await start
    app.services.audioRouting.events.emit('interruptionBegan')
    await flushPromises()
    expect(app.getSurfaces().published.state).toBe('interrupted')
    await app.sendCommand('stop')
    app.services.audioRouting.events.emit('interruptionEnded')
    await flushPromises()
    expect(app.engine.isMicOpen).toBe(false)
  }
)

test('a surface that never answers does not block a stop', async () => {
  const app = await launchApp()
  app.services.systemControls.publishState = () => new Promise(() => {})
  await app.sendCommand('start')
  await app.sendCommand('stop')
  expect(app.session.store.getState().state).toBe('idle')
})
