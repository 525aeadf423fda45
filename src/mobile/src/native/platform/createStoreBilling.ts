import { createNanoEvents } from 'nanoevents'
import type { NativePurchase, Spec } from '@/native/specs/NativeBilling'
import {
  PRODUCT_IDS,
  type Billing,
  type BillingEvents,
  type ProductId,
  type StoreEntitlement,
} from '@/services/Billing'

const NO_ENTITLEMENT: StoreEntitlement = {
  isPro: false,
  productId: null,
  expiresAt: null,
}

const isSubscription = (productId: ProductId) => productId !== 'lifetime'

/** Lifetime ranks first, then the later expiry date, then the longer period. */
function selectEntitlement(purchases: NativePurchase[]): StoreEntitlement {
  const [best, ...others] = PRODUCT_IDS.flatMap((productId, productIndex) =>
    purchases
      .filter((purchase) => purchase.productId === productId)
      .filter((purchase) => !purchase.isPending)
      .map((purchase) => ({ ...purchase, productId, productIndex }))
  ).sort(
    (a, b) =>
      Number(isSubscription(a.productId)) -
        Number(isSubscription(b.productId)) ||
      (b.expiresAtMs ?? 0) - (a.expiresAtMs ?? 0) ||
      a.productIndex - b.productIndex
  )
  if (!best) return NO_ENTITLEMENT
  const { productId, expiresAtMs, receipt } = best
  const expiresAt = expiresAtMs ? new Date(expiresAtMs).toISOString() : null
  const hasRedundantSubscription =
    !isSubscription(productId) &&
    others.some((other) => isSubscription(other.productId))
  return {
    isPro: true,
    productId,
    expiresAt,
    receipt,
    hasRedundantSubscription,
  }
}

export function createStoreBilling(nativeModule: Spec): Billing {
  const events = createNanoEvents<BillingEvents>()
  nativeModule.onPurchasesUpdated(() => events.emit('updated'))
  nativeModule.startObserving()

  /**
   * Google Play refunds a purchase that is not acknowledged within three days. A failure does not
   * withhold the entitlement: every lookup retries it, and one runs at each launch.
   */
  function processPurchases(purchases: NativePurchase[]): StoreEntitlement {
    const purchaseIds = purchases
      .filter(({ isPending, isAcknowledged }) => !isPending && !isAcknowledged)
      .filter(({ productId }) => PRODUCT_IDS.some((id) => id === productId))
      .map(({ id }) => id)
    void Promise.allSettled(
      [...new Set(purchaseIds)].map((id) =>
        nativeModule.acknowledgePurchase(id)
      )
    )
    return selectEntitlement(purchases)
  }

  return {
    async getProducts() {
      // Google Play accepts one product type per query.
      const results = await Promise.all(
        [false, true].map((areSubscriptions) =>
          nativeModule.getProducts(
            PRODUCT_IDS.filter((id) => isSubscription(id) === areSubscriptions),
            areSubscriptions
          )
        )
      )
      return PRODUCT_IDS.flatMap((id) => {
        const product = results.flat().find(({ productId }) => productId === id)
        return product ? [{ id, localizedPrice: product.localizedPrice }] : []
      })
    },

    async buy(productId) {
      const result = await nativeModule.purchaseProduct(
        productId,
        isSubscription(productId)
      )
      if (result.status !== 'completed') {
        return { ...NO_ENTITLEMENT, status: result.status }
      }
      // The user has paid, so a failed lookup of the other purchases must not fail the call.
      const otherPurchases = await nativeModule.getPurchases().catch(() => [])
      const purchases = [...result.purchases, ...otherPurchases]
      const entitlement = processPurchases(purchases)
      const matches = purchases.filter((item) => item.productId === productId)
      if (matches.length > 0 && matches.every(({ isPending }) => isPending)) {
        return { ...NO_ENTITLEMENT, status: 'pending' }
      }
      if (!entitlement.isPro) {
        throw new Error(`The store lists no purchase of productId ${productId}`)
      }
      return { ...entitlement, status: 'purchased' }
    },

    restore: () => nativeModule.restorePurchases().then(processPurchases),
    getEntitlement: () => nativeModule.getPurchases().then(processPurchases),
    openSubscriptionManagement: () => nativeModule.openSubscriptionManagement(),
    events,
  }
}
