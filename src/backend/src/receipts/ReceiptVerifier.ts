import type { ReceiptRequest } from '@belter/api-schema'

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.belter.mic'

export interface VerifiedPurchase {
  /** The product that the store says the receipt is for. */
  productId: string | undefined
  /** False if the purchase is refunded, pending, paused or on hold. Expiry is judged separately. */
  isPaid: boolean
  expiresAt: Date | null
}

/** Rejects with an `HttpError`: 422 if the store refuses the receipt, 503 if it gives no verdict. */
export type ReceiptVerifier = (
  request: ReceiptRequest
) => Promise<VerifiedPurchase>
