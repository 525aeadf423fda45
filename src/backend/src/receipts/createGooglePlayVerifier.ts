import { androidpublisher, auth } from '@googleapis/androidpublisher'
import { z } from 'zod'
import { describeError, HttpError } from '../errors'
import {
  APPLICATION_ID,
  type ReceiptVerifier,
  type VerifiedPurchase,
} from './ReceiptVerifier'

const REQUEST_TIMEOUT_MS = 4000
const PURCHASE_STATE_PURCHASED = 0
const PAID_SUBSCRIPTION_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  // Renewal is off, and access lasts until the expiry time.
  'SUBSCRIPTION_STATE_CANCELED',
]
const REFUSED_TOKEN_STATUSES = [400, 404, 410]

/** The fields of a service account's JSON key file that authentication needs. */
export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
})

export interface GooglePlayConfig {
  serviceAccount: z.infer<typeof serviceAccountSchema>
  /** The transport of both the OAuth and the API requests; the library's own if omitted. */
  fetchImplementation?: typeof fetch
}

export function createGooglePlayVerifier({
  serviceAccount,
  fetchImplementation,
}: GooglePlayConfig): ReceiptVerifier {
  const authClient = new auth.JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions: { timeout: REQUEST_TIMEOUT_MS, fetchImplementation },
  })
  // Retries would outlast the app's request timeout.
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: authClient,
    retry: false,
  })

  async function getLifetimePurchase(token: string): Promise<VerifiedPurchase> {
    const { data } = await purchases.products.get({
      packageName: APPLICATION_ID,
      productId: 'lifetime',
      token,
    })
    return {
      // The API can omit the id that the request named.
      productId: data.productId ?? 'lifetime',
      isPaid: data.purchaseState === PURCHASE_STATE_PURCHASED,
      expiresAt: null,
    }
  }

  async function getSubscription(
    token: string,
    productId: string
  ): Promise<VerifiedPurchase> {
    const { data } = await purchases.subscriptionsv2.get({
      packageName: APPLICATION_ID,
      token,
    })
    // During a deferred plan change, the purchase lists both plans.
    const lineItem =
      data.lineItems?.find((item) => item.productId === productId) ??
      data.lineItems?.[0]
    return {
      productId: lineItem?.productId ?? undefined,
      isPaid: PAID_SUBSCRIPTION_STATES.includes(data.subscriptionState ?? ''),
      expiresAt: lineItem?.expiryTime ? new Date(lineItem.expiryTime) : null,
    }
  }

  return async ({ productId, receipt }) => {
    // A separate step, because OAuth refuses a key with 400, which is no verdict on the receipt.
    await authClient.getAccessToken().catch((error: unknown) => {
      throw new HttpError(
        503,
        'Google Play authentication failed',
        describeError(error)
      )
    })
    try {
      return productId === 'lifetime'
        ? await getLifetimePurchase(receipt)
        : await getSubscription(receipt, productId)
    } catch (error) {
      // The error's message and request contain the purchase token, so neither is logged.
      const { status, code } = error as { status?: number; code?: string }
      throw status && REFUSED_TOKEN_STATUSES.includes(status)
        ? new HttpError(
            422,
            `receipt refused by Google Play with status ${status}`
          )
        : new HttpError(503, 'Google Play unavailable', String(status ?? code))
    }
  }
}
