import { add } from 'date-fns'
import { createNanoEvents } from 'nanoevents'
import { createStore } from 'zustand'
import type {
  Billing,
  BillingEvents,
  ProductId,
  StoreEntitlement,
} from '@/services/Billing'

export const STORE_OUTCOMES = [
  'success',
  'cancel',
  'pending',
  'failure',
  'delay',
] as const

/** Longer than every timeout in the app. */
const DELAY_MS = 70_000

export interface FakeStoreState {
  outcome: (typeof STORE_OUTCOMES)[number]
  ownedProductId: ProductId | null
  /** Bought on another install: only `restore` finds it. */
  restorableProductId: ProductId | null
}

export function createFakeBilling() {
  const events = createNanoEvents<BillingEvents>()
  const store = createStore<FakeStoreState>(() => ({
    outcome: 'success',
    ownedProductId: null,
    restorableProductId: null,
  }))

  async function contactStore() {
    const { outcome } = store.getState()
    if (outcome === 'failure') throw new Error('fake store: outcome=failure')
    if (outcome === 'delay') {
      await new Promise((resolve) => setTimeout(resolve, DELAY_MS))
    }
  }

  function getOwnedEntitlement(): StoreEntitlement {
    const productId = store.getState().ownedProductId
    const period = productId === 'weekly' ? { weeks: 1 } : { years: 1 }
    const hasExpiry = productId !== null && productId !== 'lifetime'
    return {
      isPro: productId !== null,
      productId,
      expiresAt: hasExpiry ? add(new Date(), period).toISOString() : null,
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
      store.setState({ ownedProductId: productId })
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
      store.setState({ ownedProductId })
      events.emit('updated')
    },
  }
}
