import type { EventSource } from './EventSource'

export const PRODUCT_IDS = ['lifetime', 'yearly', 'weekly'] as const
export type ProductId = (typeof PRODUCT_IDS)[number]

/** The `code` of a rejection whose cause the store names. */
export const STORE_ERROR_CODES = [
  'offline',
  'store-unavailable',
  'sign-in-incomplete',
  'purchase-not-allowed',
  'payment-failed',
  'product-unavailable',
  'unverified',
] as const
export type StoreErrorCode = (typeof STORE_ERROR_CODES)[number]

export interface Product {
  id: ProductId
  /** Formatted by the store for the user's storefront. */
  localizedPrice: string
}

export interface StoreEntitlement {
  isPro: boolean
  productId: ProductId | null
  /** ISO 8601; null for lifetime, for no product, and on Android, whose client gets no expiry date. */
  expiresAt: string | null
  /** The signed transaction (iOS) or purchase token (Android), for server verification. */
  receipt?: string
  /** A subscription is still active beside the lifetime purchase. */
  hasRedundantSubscription?: boolean
}

export interface PurchaseResult extends StoreEntitlement {
  status: 'purchased' | 'pending' | 'cancelled'
}

export interface BillingEvents {
  /** A renewal, refund or approved pending purchase arrived outside `buy`. */
  updated(): void
}

/** Methods reject if the store fails. A resolved entitlement is confirmed by the store. */
export interface Billing {
  getProducts(): Promise<Product[]>
  /** The entitlement fields are meaningful only with `status: 'purchased'`. */
  buy(productId: ProductId): Promise<PurchaseResult>
  restore(): Promise<StoreEntitlement>
  getEntitlement(): Promise<StoreEntitlement>
  openSubscriptionManagement(): Promise<void>
  events: EventSource<BillingEvents>
}
