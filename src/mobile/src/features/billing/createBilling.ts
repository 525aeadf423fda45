import { createNanoEvents } from 'nanoevents'
import pTimeout from 'p-timeout'
import { createStore } from 'zustand'
import { t } from '@/i18n'
import type { Product } from '@/services/Billing'
import {
  createEntitlementCache,
  type BillingContext,
} from './createEntitlementCache'
import { createPurchaseFlow } from './createPurchaseFlow'
import { isSubscription } from './entitlement'
import { getFailureCause, type StoreFailureCause } from './getFailureCause'

export const STORE_LOOKUP_TIMEOUT_MS = 10_000
/** Restoring waits for the user to authenticate. A later result is still applied. */
const RESTORE_TIMEOUT_MS = 60_000

interface StorefrontState {
  products: Product[] | 'loading' | StoreFailureCause
  isRestoring: boolean
}

export async function createBilling(context: BillingContext) {
  const { services, core } = context
  const { showToast } = core.toasts
  const entitlement = await createEntitlementCache(context)
  const { buyProduct, ...purchase } = await createPurchaseFlow(
    context,
    entitlement
  )
  const events = createNanoEvents<{ upgradeRequired(): void }>()
  const storefront = createStore<StorefrontState>(() => ({
    products: 'loading',
    isRestoring: false,
  }))

  function handleStoreError(error: unknown) {
    core.reportError('billing', 'store-failed', error)
    showToast(t(`billing.failures.${getFailureCause(error)}`))
  }

  const openSubscriptionManagement = () =>
    services.billing.openSubscriptionManagement().catch(handleStoreError)

  async function restoreEntitlement() {
    entitlement.applyStoreResult(await services.billing.restore())
    const { isPro } = entitlement.store.getState()
    showToast(t(isPro ? 'billing.restored' : 'billing.nothingToRestore'))
  }

  // Neither store lets an app cancel a subscription.
  entitlement.store.subscribe(async ({ productId }, previous) => {
    if (productId !== 'lifetime' || !isSubscription(previous.productId)) return
    const answer = await core.confirmations.requestConfirmation({
      title: t('billing.cancelReminder.title'),
      message: t('billing.cancelReminder.message'),
      confirmLabel: t('billing.manage'),
    })
    if (answer) await openSubscriptionManagement()
  })

  return {
    store: entitlement.store,
    accountStore: entitlement.accountStore,
    storefront,
    purchase,
    events,
    buyProduct,
    openSubscriptionManagement,

    /** Returns whether the user has Pro, and asks for the Upgrade screen if not. */
    requirePro(): boolean {
      entitlement.updateStore()
      const { isPro } = entitlement.store.getState()
      if (!isPro) events.emit('upgradeRequired')
      return isPro
    },

    /** Earlier prices stay on screen meanwhile, and with them an outstanding purchase. */
    async loadProducts() {
      if (!Array.isArray(storefront.getState().products)) {
        storefront.setState({ products: 'loading' })
      }
      try {
        const products = await pTimeout(services.billing.getProducts(), {
          milliseconds: STORE_LOOKUP_TIMEOUT_MS,
        })
        storefront.setState({
          products: products.length > 0 ? products : 'product-unavailable',
        })
      } catch (error) {
        core.reportError('billing', 'store-failed', error)
        if (storefront.getState().products === 'loading') {
          storefront.setState({ products: getFailureCause(error) })
        }
      }
    },

    async restorePurchases() {
      if (storefront.getState().isRestoring) return
      storefront.setState({ isRestoring: true })
      await pTimeout(restoreEntitlement(), {
        milliseconds: RESTORE_TIMEOUT_MS,
      }).catch(handleStoreError)
      storefront.setState({ isRestoring: false })
    },
  }
}

export type BillingFeature = Awaited<ReturnType<typeof createBilling>>
