import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices'
import {
  createTestApp,
  flushPromises,
} from '../../../../../dev/fakes/createTestApp'
import {
  STORE_INTERACTION_TIMEOUT_MS,
  STORE_LOOKUP_TIMEOUT_MS,
} from './createBilling'

beforeEach(() => {
  vi.useFakeTimers({
    toFake: ['Date', 'setTimeout', 'clearTimeout'],
    now: new Date('2027-03-01T00:00:00Z'),
  })
})
afterEach(() => {
  vi.useRealTimers()
  vi.unstubAllGlobals()
})

const isPro = (app) => app.billing.store.getState().isPro

async function launchApp(outcome, storedValues?) {
  const services = createFakeServices(storedValues)
  services.billing.store.setState({ outcome })
  return createTestApp({ services })
}

async function storePurchase(productId) {
  const app = await launchApp('success')
  await app.billing.buyProduct(productId)
  await flushPromises()
  return app.services.storedValues
}

describe('cached entitlement', () => {
  test.each([
    ['2027-03-10T23:59:59.999Z', true],
    ['2027-03-11T00:00:00.000Z', false],
  ])(
    'offline at %s, a subscription that expired on 8 March has isPro=%s',
    async (now, expected) => {
      const storedValues = await storePurchase('weekly')
      vi.setSystemTime(now)
      expect(isPro(await launchApp('failure', storedValues))).toBe(expected)
    }
  )

  test('a store timeout keeps a lifetime purchase and shows the retry state', async () => {
    const storedValues = await storePurchase('lifetime')
    vi.setSystemTime('2037-01-01')
    const app = await launchApp('delay', storedValues)
    void app.billing.loadProducts()
    await vi.advanceTimersByTimeAsync(STORE_LOOKUP_TIMEOUT_MS)
    expect(app.billing.storefront.getState().products).toBe('unavailable')
    expect(isPro(app)).toBe(true)
  })

  test('a refund that the store confirms ends it', async () => {
    const storedValues = await storePurchase('lifetime')
    expect(isPro(await launchApp('success', storedValues))).toBe(false)
    expect(isPro(await launchApp('failure', storedValues))).toBe(false)
  })

  test('a slow lookup from before a purchase does not revoke it', async () => {
    const app = await launchApp('delay')
    app.services.billing.store.setState({ outcome: 'success' })
    await app.billing.buyProduct('yearly')
    await vi.runOnlyPendingTimersAsync()
    expect(isPro(app)).toBe(true)
  })
})

describe('purchase', () => {
  test('a double tap on Buy starts one purchase', async () => {
    const app = await launchApp('success')
    const buySpy = vi.spyOn(app.services.billing, 'buy')
    await Promise.all([
      app.billing.buyProduct('yearly'),
      app.billing.buyProduct('yearly'),
    ])
    expect(buySpy).toHaveBeenCalledOnce()
    expect(app.billing.store.getState()).toEqual({
      isPro: true,
      productId: 'yearly',
    })
  })

  test.each([
    ['cancel', []],
    ['pending', [expect.stringContaining('waiting for approval')]],
    ['failure', [expect.stringContaining('try again')]],
  ])(
    'the outcome %s leaves the entitlement unchanged',
    async (outcome, expectedToasts) => {
      const app = await launchApp(outcome)
      await app.billing.buyProduct('lifetime')
      expect(isPro(app)).toBe(false)
      expect(app.getToasts()).toEqual(expectedToasts)
    }
  )

  test('a pending purchase unlocks Pro when it is approved', async () => {
    const app = await launchApp('pending')
    await app.billing.buyProduct('lifetime')
    app.services.billing.setOwnedProduct('lifetime')
    await flushPromises()
    expect(isPro(app)).toBe(true)
  })

  test('a purchase that completes after the timeout still unlocks Pro', async () => {
    const app = await launchApp('delay')
    void app.billing.buyProduct('lifetime')
    await vi.advanceTimersByTimeAsync(STORE_INTERACTION_TIMEOUT_MS)
    expect(app.getToasts()).toEqual([expect.stringContaining('try again')])
    await vi.runOnlyPendingTimersAsync()
    expect(isPro(app)).toBe(true)
  })
})

describe('subscription without an expiry date', () => {
  const ESTIMATED_EXPIRY = '2027-03-08T00:00:00.000Z'
  const ACTIVE_VERDICT = {
    isPro: true,
    productId: 'weekly',
    expiresAt: '2027-03-02T00:00:00.000Z',
  }
  const EXPIRED_VERDICT = { isPro: false, productId: null, expiresAt: null }

  test.each([
    [
      'takes the verified date',
      'android',
      false,
      ACTIVE_VERDICT,
      ACTIVE_VERDICT.expiresAt,
    ],
    ['ends on a negative verdict', 'android', false, EXPIRED_VERDICT, null],
    [
      'keeps what StoreKit confirmed',
      'ios',
      false,
      EXPIRED_VERDICT,
      ESTIMATED_EXPIRY,
    ],
    [
      'lasts one period without verification',
      'android',
      false,
      null,
      ESTIMATED_EXPIRY,
    ],
    [
      'is not sent after the opt-out',
      'android',
      true,
      ACTIVE_VERDICT,
      ESTIMATED_EXPIRY,
    ],
  ])(
    '%s',
    async (_name, platform, analyticsOptOut, verdict, expectedExpiry) => {
      vi.stubGlobal('fetch', async () =>
        Response.json(verdict, { status: verdict ? 200 : 404 })
      )
      const { services, settings, billing } = await launchApp('success')
      Object.assign(services.config, {
        platform,
        backendUrl: 'https://backend.test',
      })
      await settings.updateState({ analyticsOptOut })
      services.billing.restore = async () => ({
        isPro: true,
        productId: 'weekly',
        expiresAt: null,
        receipt: 'token',
      })
      await billing.restorePurchases()
      await flushPromises()
      const { data } = JSON.parse(services.storedValues.get('entitlement'))
      expect(data.expiresAt).toBe(expectedExpiry)
    }
  )
})
