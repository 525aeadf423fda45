import fc from 'fast-check'
import { describe, expect, test, vi } from 'vitest'
import type { NativePurchase, Spec } from '@/native/specs/NativeBilling'
import { PRODUCT_IDS } from '@/services/Billing'
import { createFakeTurboModule } from '../../../../../tests/support/createFakeTurboModule'
import { createStoreBilling } from './createStoreBilling'

const FREE = { isPro: false, productId: null, expiresAt: null }

const createPurchase = (
  productId: string,
  fields: Partial<NativePurchase> = {}
): NativePurchase => ({
  id: `${productId}-id`,
  productId,
  receipt: `${productId}-receipt`,
  isPending: false,
  isAcknowledged: true,
  ...fields,
})

function createFixture(owned: NativePurchase[], methods: Partial<Spec> = {}) {
  const fake = createFakeTurboModule<Spec>(
    {
      getPurchases: async () => owned,
      restorePurchases: vi.fn(async () => owned),
      acknowledgePurchase: vi.fn(async () => {}),
      ...methods,
    },
    ['onPurchasesUpdated']
  )
  return { ...fake, billing: createStoreBilling(fake.nativeModule) }
}

const completePurchase = (...purchases: NativePurchase[]) =>
  vi.fn(async () => ({ status: 'completed' as const, purchases }))

const rejectCall = () => Promise.reject(new Error('store unreachable'))

describe('getEntitlement', () => {
  test('ignores pending purchases and unknown products', async () => {
    const { billing } = createFixture([
      createPurchase('lifetime', { isPending: true }),
      createPurchase('monthly'),
    ])
    expect(await billing.getEntitlement()).toEqual(FREE)
  })

  test('selects the subscription that expires last', async () => {
    const { billing } = createFixture([
      createPurchase('yearly', { expiresAtMs: Date.UTC(2030, 0, 2) }),
      createPurchase('weekly', { expiresAtMs: Date.UTC(2030, 0, 5) }),
    ])
    expect(await billing.getEntitlement()).toEqual({
      isPro: true,
      productId: 'weekly',
      expiresAt: '2030-01-05T00:00:00.000Z',
      receipt: 'weekly-receipt',
      hasRedundantSubscription: false,
    })
  })

  test('reports a subscription that is active beside lifetime', async () => {
    const { billing } = createFixture([
      createPurchase('weekly'),
      createPurchase('lifetime'),
    ])
    expect(await billing.getEntitlement()).toMatchObject({
      productId: 'lifetime',
      hasRedundantSubscription: true,
    })
  })

  test('selects the longer period if the store gives no expiry date', async () => {
    const { billing } = createFixture([
      createPurchase('weekly'),
      createPurchase('yearly'),
    ])
    expect(await billing.getEntitlement()).toMatchObject({
      productId: 'yearly',
      expiresAt: null,
    })
  })

  test('rejects if the store fails, so that no refund is assumed', async () => {
    const { billing } = createFixture([], { getPurchases: rejectCall })
    await expect(billing.getEntitlement()).rejects.toThrow('store unreachable')
  })

  test('lifetime outranks subscriptions, and only paid purchases are acknowledged', () => {
    const purchase = fc.record({
      id: fc.uuid(),
      productId: fc.constantFrom(...PRODUCT_IDS),
      receipt: fc.constant('receipt'),
      isPending: fc.boolean(),
      isAcknowledged: fc.boolean(),
      expiresAtMs: fc.option(fc.integer({ min: 1, max: 4e12 }), {
        nil: undefined,
      }),
    })
    const property = fc.asyncProperty(fc.array(purchase), async (owned) => {
      const { billing, nativeModule } = createFixture(owned)
      const { isPro, productId } = await billing.getEntitlement()
      const paid = owned.filter(({ isPending }) => !isPending)
      expect(isPro).toBe(paid.length > 0)
      expect(productId === 'lifetime').toBe(
        paid.some((item) => item.productId === 'lifetime')
      )
      expect(vi.mocked(nativeModule.acknowledgePurchase).mock.calls).toEqual(
        paid.filter((item) => !item.isAcknowledged).map(({ id }) => [id])
      )
    })
    return fc.assert(property, { seed: 1 })
  })

  test.each([
    ['fails', rejectCall],
    ['never settles', () => new Promise<void>(() => {})],
  ])(
    'an acknowledgement that %s grants Pro and is retried by the next lookup',
    async (_, acknowledge) => {
      const acknowledgePurchase = vi.fn(acknowledge)
      const { billing } = createFixture(
        [createPurchase('lifetime', { isAcknowledged: false })],
        { acknowledgePurchase }
      )
      expect((await billing.getEntitlement()).isPro).toBe(true)
      await billing.getEntitlement()
      expect(acknowledgePurchase).toHaveBeenCalledTimes(2)
    }
  )
})

describe('buy', () => {
  test('acknowledges a purchase once although the store lists it twice', async () => {
    const purchase = createPurchase('yearly', { isAcknowledged: false })
    const { billing, nativeModule } = createFixture([purchase], {
      purchaseProduct: completePurchase(purchase),
    })
    expect(await billing.buy('yearly')).toMatchObject({
      status: 'purchased',
      productId: 'yearly',
    })
    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith('yearly', true)
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledExactlyOnceWith(
      'yearly-id'
    )
  })

  test.each(['cancelled', 'pending'] as const)(
    'passes on the status %s',
    async (status) => {
      const { billing } = createFixture([], {
        purchaseProduct: async () => ({ status, purchases: [] }),
      })
      expect(await billing.buy('weekly')).toEqual({ ...FREE, status })
    }
  )

  test('an unpaid Play purchase is pending, also for a subscriber', async () => {
    const { billing, nativeModule } = createFixture(
      [createPurchase('weekly')],
      {
        purchaseProduct: completePurchase(
          createPurchase('lifetime', { isPending: true, isAcknowledged: false })
        ),
      }
    )
    expect((await billing.buy('lifetime')).status).toBe('pending')
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled()
  })

  test.each([
    ['a new subscription', 'weekly', [createPurchase('weekly')]],
    ['an already owned product', 'lifetime', []],
  ] as const)('%s keeps lifetime', async (_, productId, purchases) => {
    const { billing } = createFixture([createPurchase('lifetime')], {
      purchaseProduct: completePurchase(...purchases),
    })
    expect(await billing.buy(productId)).toMatchObject({
      status: 'purchased',
      productId: 'lifetime',
    })
  })

  test('succeeds if the store fails after the payment', async () => {
    const { billing } = createFixture([], {
      purchaseProduct: completePurchase(createPurchase('lifetime')),
      getPurchases: rejectCall,
    })
    expect((await billing.buy('lifetime')).isPro).toBe(true)
  })

  test('rejects if the store completes the flow without a purchase', async () => {
    const { billing } = createFixture([], {
      purchaseProduct: completePurchase(),
    })
    await expect(billing.buy('yearly')).rejects.toThrow('productId yearly')
  })
})

test('only restore synchronises with the store', async () => {
  const { billing, nativeModule } = createFixture([createPurchase('lifetime')])
  await billing.getEntitlement()
  expect(nativeModule.restorePurchases).not.toHaveBeenCalled()
  expect((await billing.restore()).productId).toBe('lifetime')
  expect(nativeModule.restorePurchases).toHaveBeenCalledOnce()
})

test('getProducts queries each type separately and omits missing products', async () => {
  const getProducts = vi.fn(async (productIds: string[]) =>
    productIds
      .filter((productId) => productId !== 'yearly')
      .map((productId) => ({ productId, localizedPrice: '4,99 €' }))
  )
  const { billing } = createFixture([], { getProducts })
  expect(await billing.getProducts()).toEqual([
    { id: 'lifetime', localizedPrice: '4,99 €' },
    { id: 'weekly', localizedPrice: '4,99 €' },
  ])
  expect(getProducts.mock.calls).toEqual([
    [['lifetime'], false],
    [['yearly', 'weekly'], true],
  ])
})

test('reports an update that arrives outside the purchase flow', () => {
  const { billing, emitEvent } = createFixture([])
  const listener = vi.fn()
  billing.events.on('updated', listener)
  emitEvent('onPurchasesUpdated')
  expect(listener).toHaveBeenCalledOnce()
})
