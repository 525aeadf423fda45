import { expect, test } from 'vitest'
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices'
import { createTestApp } from '../../../../../dev/fakes/createTestApp'

test('corrupt settings start the app with an error, and without sending analytics', async () => {
  const services = createFakeServices(
    new Map([['settings', '{"version":1,"da']])
  )
  const app = await createTestApp({ services })
  expect(app.getToasts()).toEqual([expect.stringContaining('damaged')])
  expect(app.settings.getState().analyticsOptOut).toBe(true)
  expect(services.audioEngine.state.isMicOpen).toBe(false)
  expect(await app.session.startSession()).toBe(true)
})

test('one invalid setting does not reset the others', async () => {
  const { settings, services } = await createTestApp()
  await settings.updateState({ micGain: 77, musicVolume: 12 })
  const rawValue = services.storedValues.get('settings')
  services.storedValues.set('settings', rawValue.replaceAll(':77', ':900'))
  const app = await createTestApp({
    services: createFakeServices(services.storedValues),
  })
  expect(app.services.audioEngine.state.parameters).toMatchObject({
    micGain: 80,
    musicVolume: 12,
  })
  expect(app.settings.getState().analyticsOptOut).toBe(false)
})
