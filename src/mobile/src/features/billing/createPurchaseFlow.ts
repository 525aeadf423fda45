import { z } from 'zod'
import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import { t } from '@/i18n'
import { PRODUCT_IDS, type ProductId } from '@/services/Billing'
import type { EntitlementCache } from './createEntitlementCache'
import { isProductOffered } from './entitlement'
import { getFailureCause, type StoreFailureCause } from './getFailureCause'

export const SLOW_PURCHASE_MS = 10_000

const pendingPurchaseFormat = {
  key: 'pending-purchase',
  schema: z.object({ productId: z.enum(PRODUCT_IDS).nullable() }),
  defaults: { productId: null },
}

interface OutstandingPurchase {
  productId: ProductId
  /** `pending`: the store has answered, and awaits an approval or a payment. */
  stage: 'started' | 'slow' | 'pending'
}

interface PurchaseState {
  outstanding: OutstandingPurchase | null
  failureCause: StoreFailureCause | null
}

/**
 * Allows one outstanding purchase. It has no timeout, because the app cannot cancel a purchase
 * that the store has begun, and a second one would be charged too.
 */
export async function createPurchaseFlow(
  { services, core }: CoreContext,
  entitlement: EntitlementCache
) {
  const { showToast } = core.toasts
  const savedPurchase = await core.openStore(pendingPurchaseFormat)
  const store = createStore<PurchaseState>(() => {
    const { productId } = savedPurchase.getState()
    return {
      outstanding: productId && { productId, stage: 'pending' },
      failureCause: null,
    }
  })

  const isOffered = (productId: ProductId) =>
    isProductOffered(productId, entitlement.store.getState().productId)

  function setOutstanding(outstanding: OutstandingPurchase | null) {
    store.setState({ outstanding })
    const productId =
      outstanding?.stage === 'pending' ? outstanding.productId : null
    if (productId !== savedPurchase.getState().productId) {
      void savedPurchase.updateState({ productId })
    }
  }

  /** The entitlement can arrive from `buy`, a store event, a restore or a later launch. */
  function finishIfOwned() {
    const { outstanding } = store.getState()
    if (!outstanding || isOffered(outstanding.productId)) return
    setOutstanding(null)
    showToast(t('billing.purchased'))
  }

  finishIfOwned()
  entitlement.store.subscribe(finishIfOwned)

  async function buyProduct(productId: ProductId) {
    if (store.getState().outstanding || !isOffered(productId)) return
    function setStage(stage: OutstandingPurchase['stage'] | null) {
      if (store.getState().outstanding?.productId !== productId) return
      setOutstanding(stage && { productId, stage })
    }

    store.setState({ failureCause: null })
    setOutstanding({ productId, stage: 'started' })
    const slowTimer = setTimeout(() => setStage('slow'), SLOW_PURCHASE_MS)
    try {
      const result = await services.billing.buy(productId)
      if (result.status === 'purchased') entitlement.applyStoreResult(result)
      setStage(result.status === 'pending' ? 'pending' : null)
    } catch (error) {
      core.reportError('billing', 'store-failed', error)
      const failureCause = getFailureCause(error)
      // The user may have left the Upgrade screen, which shows `failureCause`.
      if (store.getState().outstanding?.stage === 'slow') {
        showToast(t('billing.purchaseFailed'))
      }
      store.setState({ failureCause })
      setStage(null)
    } finally {
      clearTimeout(slowTimer)
    }
  }

  return {
    store,
    buyProduct,
    dismissFailure: () => store.setState({ failureCause: null }),

    /** The App Store does not report a declined approval, so only the user can end the wait. */
    async abandonPendingPurchase() {
      const answer = await core.confirmations.requestConfirmation({
        title: t('billing.abandon.title'),
        message: t('billing.abandon.message'),
        confirmLabel: t('billing.abandon.confirm'),
      })
      if (answer && store.getState().outstanding?.stage === 'pending') {
        setOutstanding(null)
      }
    },
  }
}
