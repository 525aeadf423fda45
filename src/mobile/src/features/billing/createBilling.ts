import { createNanoEvents } from 'nanoevents'
import pTimeout from 'p-timeout'
import { createStore } from 'zustand'
import { t } from '@/i18n'
import type { Product, ProductId } from '@/services/Billing'
import {
  createEntitlementCache,
  type BillingContext,
} from './createEntitlementCache'

export const STORE_LOOKUP_TIMEOUT_MS = 10_000
/** Buying and restoring wait for the user to authenticate. A later result is still applied. */
export const STORE_INTERACTION_TIMEOUT_MS = 60_000

interface StorefrontState {
  products: Product[] | 'loading' | 'unavailable'
  operation: 'buy' | 'restore' | null
}

export async function createBilling(context: BillingContext) {
  const { services, core } = context
  const { showToast } = core.toasts
  const entitlement = await createEntitlementCache(context)
  const events = createNanoEvents<{ upgradeRequired(): void }>()
  const storefront = createStore<StorefrontState>(() => ({
    products: 'loading',
    operation: null,
  }))

  function handleStoreError(error: unknown) {
    core.reportError('billing', 'store-failed', error)
    showToast(t('billing.storeUnavailable'))
  }

  async function runOperation(
    operation: 'buy' | 'restore',
    callStore: () => Promise<void>
  ) {
    if (storefront.getState().operation) return
    storefront.setState({ operation })
    await pTimeout(callStore(), {
      milliseconds: STORE_INTERACTION_TIMEOUT_MS,
    }).catch(handleStoreError)
    storefront.setState({ operation: null })
  }

  return {
    store: entitlement.store,
    storefront,
    events,

    /** Returns whether the user has Pro, and asks for the Upgrade screen if not. */
    requirePro(): boolean {
      const { isPro } = entitlement.store.getState()
      if (!isPro) events.emit('upgradeRequired')
      return isPro
    },

    async loadProducts() {
      storefront.setState({ products: 'loading' })
      try {
        const products = await pTimeout(services.billing.getProducts(), {
          milliseconds: STORE_LOOKUP_TIMEOUT_MS,
        })
        if (products.length === 0) {
          throw new Error('getProducts returned 0 products')
        }
        storefront.setState({ products })
      } catch (error) {
        core.reportError('billing', 'store-failed', error)
        // A concurrent call may have succeeded in the meantime.
        if (storefront.getState().products === 'loading') {
          storefront.setState({ products: 'unavailable' })
        }
      }
    },

    buyProduct: (productId: ProductId) =>
      runOperation('buy', async () => {
        const result = await services.billing.buy(productId)
        if (result.status === 'cancelled') return
        if (result.status === 'purchased') entitlement.applyStoreResult(result)
        showToast(t(`billing.${result.status}`))
      }),

    restorePurchases: () =>
      runOperation('restore', async () => {
        entitlement.applyStoreResult(await services.billing.restore())
        const { isPro } = entitlement.store.getState()
        showToast(t(isPro ? 'billing.restored' : 'billing.nothingToRestore'))
      }),

    openSubscriptionManagement: () =>
      services.billing.openSubscriptionManagement().catch(handleStoreError),
  }
}

export type BillingFeature = Awaited<ReturnType<typeof createBilling>>
