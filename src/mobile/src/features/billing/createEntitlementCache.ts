import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import type { StoreEntitlement } from '@/services/Billing'
import {
  createEntitlement,
  entitlementFormat,
  getRefreshDelayMs,
  isEntitlementActive,
  isSubscription,
} from './entitlement'
import { verifyReceipt } from './verifyReceipt'

export interface BillingContext extends CoreContext {
  /** False while the user's opt-out forbids requests to the backend. */
  isBackendAllowed(): boolean
}

/** The last entitlement that the store confirmed. A failed or slow lookup never changes it. */
export async function createEntitlementCache({
  services,
  core,
  isBackendAllowed,
}: BillingContext) {
  const cache = await core.openStore(entitlementFormat)
  const store = createStore(evaluateEntitlement)
  /** From the store's last answer. It changes before `store` does. */
  const accountStore = createStore(() => ({
    /** False if the entitlement has only expired in the cache. */
    isConfirmedFree:
      !cache.getState().isPro &&
      Date.parse(cache.getState().lastVerifiedAt) > 0,
    hasRedundantSubscription: false,
  }))
  let refreshTimer: ReturnType<typeof setTimeout> | undefined
  let lastSequenceNumber = 0
  let appliedSequenceNumber = 0

  function evaluateEntitlement() {
    const entitlement = cache.getState()
    const isPro = isEntitlementActive(entitlement, new Date())
    return { isPro, productId: isPro ? entitlement.productId : null }
  }

  /** Publishes the entitlement as of now, and schedules the lookup for its expiry. */
  function updateStore() {
    clearTimeout(refreshTimer)
    const delayMs = getRefreshDelayMs(cache.getState(), new Date())
    if (delayMs !== null) refreshTimer = setTimeout(refreshEntitlement, delayMs)
    store.setState(evaluateEntitlement())
  }

  /** Ignores the answer to a lookup that began before the one already applied. */
  function saveEntitlement(result: StoreEntitlement, sequenceNumber: number) {
    if (sequenceNumber < appliedSequenceNumber) return
    appliedSequenceNumber = sequenceNumber
    void cache.updateState(createEntitlement(result, new Date()))
    const { isPro, hasRedundantSubscription = false } = result
    accountStore.setState({ isConfirmedFree: !isPro, hasRedundantSubscription })
    updateStore()
  }

  function applyStoreResult(
    result: StoreEntitlement,
    sequenceNumber = ++lastSequenceNumber
  ) {
    saveEntitlement(result, sequenceNumber)
    const { backendUrl, platform } = services.config
    const { productId, receipt } = result
    if (!isSubscription(productId) || !receipt || platform === 'web') return
    if (!backendUrl || !isBackendAllowed()) return
    verifyReceipt(backendUrl, { platform, productId, receipt }).then(
      (verdict) => {
        // A signed transaction is a snapshot: only StoreKit knows of a billing grace period.
        if (!verdict || (platform === 'ios' && !verdict.isPro)) return
        saveEntitlement(verdict, sequenceNumber)
      },
      (error) => core.reportError('billing', 'verification-failed', error)
    )
  }

  async function refreshEntitlement() {
    updateStore()
    const sequenceNumber = ++lastSequenceNumber
    try {
      applyStoreResult(await services.billing.getEntitlement(), sequenceNumber)
    } catch (error) {
      core.reportError('billing', 'store-failed', error)
    }
  }

  services.billing.events.on('updated', refreshEntitlement)
  services.appLifecycle.events.on('foregroundChanged', (isForeground) => {
    if (isForeground) void refreshEntitlement()
  })
  void refreshEntitlement()

  return { store, accountStore, updateStore, applyStoreResult }
}

export type EntitlementCache = Awaited<
  ReturnType<typeof createEntitlementCache>
>
