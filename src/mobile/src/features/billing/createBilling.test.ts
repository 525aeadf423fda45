import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices'
import {
  createTestApp,
  flushPromises,
} from '../../../../../dev/fakes/createTestApp'
import { STORE_LOOKUP_TIMEOUT_MS } from './createBilling'
import { SLOW_PURCHASE_MS } from './createPurchaseFlow'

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

const DAY_MS = 86_400_000

const isPro = (app) => app.billing.store.getState().isPro
const getPurchase = (app) => app.billing.purchase.store.getState()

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
    expect(app.billing.storefront.getState().products).toBe('store-unavailable')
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

  test("a subscription that the store confirms is active with the phone's clock ahead", async () => {
    const app = await launchApp('success')
    app.services.billing.restore = async () => ({
      isPro: true,
      productId: 'weekly',
      expiresAt: '2026-03-01T00:00:00Z',
    })
    await app.billing.restorePurchases()
    expect(isPro(app)).toBe(true)
  })

  test.each([
    ['success', 7],
    ['failure', 10],
  ])(
    'in the foreground with the outcome %s, a weekly subscription ends after %i days',
    async (outcome, dayCount) => {
      const app = await launchApp('success')
      await app.billing.buyProduct('weekly')
      app.services.billing.store.setState({ outcome: 'failure' })
      await vi.advanceTimersByTimeAsync(dayCount * DAY_MS - 1)
      expect(isPro(app)).toBe(true)
      app.services.billing.store.setState({ outcome, ownedProductId: null })
      await vi.advanceTimersByTimeAsync(1)
      expect(isPro(app)).toBe(false)
    }
  )
})

describe('purchase', () => {
  test('a slow purchase waits, blocks a second one and then unlocks Pro', async () => {
    const app = await launchApp('delay')
    const buySpy = vi.spyOn(app.services.billing, 'buy')
    void app.billing.buyProduct('lifetime')
    void app.billing.buyProduct('lifetime')
    await vi.advanceTimersByTimeAsync(65_000)
    void app.billing.buyProduct('weekly')
    expect(buySpy).toHaveBeenCalledOnce()
    expect(getPurchase(app).outstanding).toEqual({
      productId: 'lifetime',
      stage: 'slow',
    })
    await vi.runOnlyPendingTimersAsync()
    expect(app.billing.store.getState().productId).toBe('lifetime')
    expect(getPurchase(app).outstanding).toBe(null)
    expect(app.getToasts()).toEqual(['Welcome to Belter Pro'])
  })

  test('a slow purchase that fails says so on any screen', async () => {
    const app = await launchApp('success')
    app.services.billing.buy = () =>
      new Promise((_, reject) =>
        setTimeout(reject, 2 * SLOW_PURCHASE_MS, new Error('no code'))
      )
    void app.billing.buyProduct('lifetime')
    await vi.advanceTimersByTimeAsync(2 * SLOW_PURCHASE_MS)
    expect(getPurchase(app).failureCause).toBe('unknown')
    expect(app.getToasts()).toEqual(["Your purchase didn't go through"])
  })

  test.each([
    ['cancel', null],
    ['failure', 'store-unavailable'],
    ['offline', 'offline'],
    ['payment-failed', 'payment-failed'],
    ['purchase-not-allowed', 'purchase-not-allowed'],
  ])(
    'the outcome %s has the cause %s, and allows a retry',
    async (outcome, failureCause) => {
      const app = await launchApp(outcome)
      await app.billing.buyProduct('lifetime')
      expect(isPro(app)).toBe(false)
      expect(getPurchase(app)).toEqual({ outstanding: null, failureCause })
      app.services.billing.store.setState({ outcome: 'success' })
      await app.billing.buyProduct('lifetime')
      expect(isPro(app)).toBe(true)
      expect(getPurchase(app).failureCause).toBe(null)
    }
  )

  test('a pending purchase blocks others, also after a relaunch, until it is approved', async () => {
    const { billing, services } = await launchApp('pending')
    await billing.buyProduct('lifetime')
    await flushPromises()
    const app = await launchApp('success', services.storedValues)
    await app.billing.buyProduct('weekly')
    expect(isPro(app)).toBe(false)
    expect(getPurchase(app).outstanding.stage).toBe('pending')
    app.services.billing.setOwnedProduct('lifetime')
    await flushPromises()
    expect(isPro(app)).toBe(true)
    expect(getPurchase(app).outstanding).toBe(null)
  })

  test('the user can stop waiting for a declined purchase', async () => {
    const app = await launchApp('pending')
    await app.billing.buyProduct('lifetime')
    await app.answerConfirmation(app.billing.purchase.abandonPendingPurchase())
    app.services.billing.store.setState({ outcome: 'success' })
    await app.billing.buyProduct('weekly')
    expect(isPro(app)).toBe(true)
  })

  test('a subscriber can buy only Lifetime, and is reminded to cancel', async () => {
    const app = await launchApp('success')
    const manageSpy = vi.spyOn(
      app.services.billing,
      'openSubscriptionManagement'
    )
    await app.billing.buyProduct('weekly')
    await app.billing.buyProduct('yearly')
    expect(app.billing.store.getState().productId).toBe('weekly')
    const reminder = await app.answerConfirmation(
      app.billing.buyProduct('lifetime')
    )
    expect(reminder.title).toBe('Now cancel your subscription')
    expect(manageSpy).toHaveBeenCalledOnce()
    expect(app.billing.store.getState().productId).toBe('lifetime')
    expect(app.billing.accountStore.getState().hasRedundantSubscription).toBe(
      true
    )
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
