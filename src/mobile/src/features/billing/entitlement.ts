import { add, type Duration } from 'date-fns'
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import { z } from 'zod'
import type { StoredFormat } from '@/features/core/storedFormat'
import {
  PRODUCT_IDS,
  type ProductId,
  type StoreEntitlement,
} from '@/services/Billing'

const GRACE_PERIOD_MS = 3 * millisecondsInDay
/** An expiry raises no store event, and `expiresAt` is only an estimate on Android. */
const MAX_REFRESH_INTERVAL_MS = millisecondsInHour

const SUBSCRIPTION_PERIODS = {
  yearly: { years: 1 },
  weekly: { weeks: 1 },
} satisfies Partial<Record<ProductId, Duration>>

const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.enum(PRODUCT_IDS).nullable(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  lastVerifiedAt: z.iso.datetime(),
})

export type Entitlement = z.infer<typeof entitlementSchema>

export const entitlementFormat: StoredFormat<typeof entitlementSchema> = {
  key: 'entitlement',
  schema: entitlementSchema,
  defaults: {
    isPro: false,
    productId: null,
    expiresAt: null,
    lastVerifiedAt: new Date(0).toISOString(),
  },
}

export function isSubscription(
  productId: ProductId | null
): productId is keyof typeof SUBSCRIPTION_PERIODS {
  return productId !== null && productId in SUBSCRIPTION_PERIODS
}

/** A subscriber is offered only Lifetime, and its owner nothing. */
export function isProductOffered(
  productId: ProductId,
  ownedProductId: ProductId | null
): boolean {
  if (ownedProductId === null) return true
  return productId === 'lifetime' && isSubscription(ownedProductId)
}

/** A recent confirmation outranks `expiresAt`, which is on the store's clock and not the phone's. */
export function isEntitlementActive(
  { isPro, productId, expiresAt, lastVerifiedAt }: Entitlement,
  now: Date
): boolean {
  if (!isPro) return false
  if (productId === 'lifetime') return true
  const getElapsedMs = (date: string) => now.getTime() - Date.parse(date)
  return (
    expiresAt !== null &&
    (getElapsedMs(expiresAt) < GRACE_PERIOD_MS ||
      Math.abs(getElapsedMs(lastVerifiedAt)) < GRACE_PERIOD_MS)
  )
}

/** Time until the store must be asked again, or null if the entitlement cannot expire. */
export function getRefreshDelayMs(
  { isPro, expiresAt }: Entitlement,
  now: Date
): number | null {
  if (!isPro || expiresAt === null) return null
  const remainingMs = Date.parse(expiresAt) - now.getTime()
  return Math.min(
    MAX_REFRESH_INTERVAL_MS,
    ...[remainingMs, remainingMs + GRACE_PERIOD_MS].filter((ms) => ms > 0)
  )
}

/** A subscription that the store confirms without an expiry date is trusted for one period. */
export function createEntitlement(
  { isPro, productId, expiresAt }: StoreEntitlement,
  now: Date
): Entitlement {
  return {
    isPro,
    productId,
    expiresAt:
      expiresAt === null && isSubscription(productId)
        ? add(now, SUBSCRIPTION_PERIODS[productId]).toISOString()
        : expiresAt,
    lastVerifiedAt: now.toISOString(),
  }
}
