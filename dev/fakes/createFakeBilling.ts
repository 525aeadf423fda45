import { add } from 'date-fns'
import { createNanoEvents } from 'nanoevents'
import { createStore } from 'zustand'
import { isSubscription } from '@/features/billing/entitlement'
import {
  STORE_ERROR_CODES,
  type Billing,
  type BillingEvents,
  type ProductId,
  type StoreEntitlement,
} from '@/services/Billing'

/** `failure` rejects with the code `store-unavailable`, and each other code with itself. */
export const STORE_OUTCOMES = [
  'success',
  'cancel',
  'pending',
  'failure',
  'delay',
  ...STORE_ERROR_CODES.filter((code) => code !== 'store-unavailable'),
] as const

/** Longer than every timeout in the app. */
const DELAY_MS = 70_000

export interface FakeStoreState {
  outcome: (typeof STORE_OUTCOMES)[number]
  ownedProductId: ProductId | null
  /** Bought on another install: only `restore` finds it. */
  restorableProductId: ProductId | null
  hasRedundantSubscription: boolean
}

export function createFakeBilling() {
  const events = createNanoEvents<BillingEvents>()
  const store = createStore<FakeStoreState>(() => ({
    outcome: 'success',
    ownedProductId: null,
    restorableProductId: null,
    hasRedundantSubscription: false,
  }))

  async function contactStore() {
    const { outcome } = store.getState()
    const code =
      outcome === 'failure'
        ? 'store-unavailable'
        : STORE_ERROR_CODES.find((errorCode) => errorCode === outcome)
    if (code) {
      throw Object.assign(new Error(`fake store: outcome=${outcome}`), { code })
    }
    if (outcome === 'delay') {
      await new Promise((resolve) => setTimeout(resolve, DELAY_MS))
    }
  }

  function getOwnedEntitlement(): StoreEntitlement {
    const { ownedProductId: productId, hasRedundantSubscription } =
      store.getState()
    const period = productId === 'weekly' ? { weeks: 1 } : { years: 1 }
    return {
      isPro: productId !== null,
      productId,
      expiresAt: isSubscription(productId)
        ? add(new Date(), period).toISOString()
        : null,
      hasRedundantSubscription,
    }
  }

  const billing: Billing = {
    events,
    async getProducts() {
      await contactStore()
      return [
        { id: 'lifetime', localizedPrice: '$29.99' },
        { id: 'yearly', localizedPrice: '$14.99' },
        { id: 'weekly', localizedPrice: '$2.99' },
      ]
    },
    async buy(productId) {
      const { outcome } = store.getState()
      await contactStore()
      if (outcome === 'cancel' || outcome === 'pending') {
        const status = outcome === 'cancel' ? 'cancelled' : 'pending'
        return { ...getOwnedEntitlement(), status }
      }
      store.setState(({ ownedProductId }) => ({
        ownedProductId: productId,
        hasRedundantSubscription:
          productId === 'lifetime' && isSubscription(ownedProductId),
      }))
      return { ...getOwnedEntitlement(), status: 'purchased' }
    },
    async restore() {
      await contactStore()
      store.setState((state) => ({
        ownedProductId: state.restorableProductId ?? state.ownedProductId,
      }))
      return getOwnedEntitlement()
    },
    async getEntitlement() {
      const entitlement = getOwnedEntitlement()
      await contactStore()
      return entitlement
    },
    openSubscriptionManagement: contactStore,
  }

  return {
    ...billing,
    store,
    /** A change outside the purchase flow: an approved purchase, or with null a refund. */
    setOwnedProduct(ownedProductId: ProductId | null) {
      store.setState({ ownedProductId, hasRedundantSubscription: false })
      events.emit('updated')
    },
  }
}
