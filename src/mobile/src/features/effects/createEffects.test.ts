import { expect, test, vi } from 'vitest'
import {
  createTestApp,
  flushPromises,
} from '../../../../../dev/fakes/createTestApp'

test('each effect keeps its own intensity, and setting one selects the effect', async () => {
  const { effects, services } = await createTestApp()
  const engine = services.audioEngine.state
  effects.setIntensity('echo', 12)
  expect(engine.parameters).toMatchObject({
    effectId: 'echo',
    effectIntensity: 12,
  })
  effects.selectEffect('monster')
  expect(engine.parameters).toMatchObject({
    effectId: 'monster',
    effectIntensity: 70,
  })
  effects.selectEffect('echo')
  expect(engine.parameters.effectIntensity).toBe(12)
})

test('a free user cannot select or adjust a paid effect', async () => {
  const { effects, billing, services } = await createTestApp()
  const onUpgradeRequired = vi.fn()
  billing.events.on('upgradeRequired', onUpgradeRequired)
  effects.selectEffect('reverb')
  effects.selectEffect('robot')
  effects.setIntensity('girl', 10)
  expect(onUpgradeRequired).toHaveBeenCalledTimes(2)
  expect(services.audioEngine.state.parameters.effectId).toBe('reverb')
  expect(effects.store.getState().intensities.girl).toBe(75)
})

test('a saved paid effect falls back to none after a refund', async () => {
  const { effects, services } = await createTestApp({ isPro: true })
  effects.selectEffect('robot')
  expect(services.audioEngine.state.parameters.effectId).toBe('robot')
  services.billing.setOwnedProduct(null)
  await flushPromises()
  expect(services.audioEngine.state.parameters.effectId).toBe('none')
  expect(effects.store.getState().activeEffectId).toBe('none')
})
