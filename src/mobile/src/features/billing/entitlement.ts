import { add, addHours, type Duration } from 'date-fns'
import { z } from 'zod'
import type { StoredFormat } from '@/features/core/storedFormat'
import {
  PRODUCT_IDS,
  type ProductId,
  type StoreEntitlement,
} from '@/services/Billing'

const GRACE_PERIOD_HOURS = 3 * 24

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

export function isEntitlementActive(
  { isPro, productId, expiresAt }: Entitlement,
  now: Date
): boolean {
  if (!isPro) return false
  if (productId === 'lifetime') return true
  return expiresAt !== null && now < addHours(expiresAt, GRACE_PERIOD_HOURS)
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
