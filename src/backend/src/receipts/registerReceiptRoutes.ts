import {
  RECEIPT_VERIFICATION_PATH,
  receiptRequestSchema,
  type ReceiptRequest,
  type ReceiptResponse,
} from '@belter/api-schema'
import type { FastifyInstance } from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'
import pTimeout from 'p-timeout'
import type { ServerConfig } from '../config'
import { HttpError } from '../errors'
import { createAppStoreVerifier } from './createAppStoreVerifier'
import { createGooglePlayVerifier } from './createGooglePlayVerifier'
import type { VerifiedPurchase } from './ReceiptVerifier'

/** Below the app's 10 s request timeout, so that the app receives the 503. */
const RECEIPT_TIMEOUT_MS = 8500

function getEntitlement(
  productId: ReceiptRequest['productId'],
  purchase: VerifiedPurchase,
  now: Date
): ReceiptResponse {
  if (purchase.productId !== productId) {
    throw new HttpError(
      422,
      `productId is ${productId}, but the receipt is for ${purchase.productId}`
    )
  }
  const { isPaid, expiresAt } = purchase
  const isUnexpired = expiresAt ? expiresAt > now : productId === 'lifetime'
  return isPaid && isUnexpired
    ? { isPro: true, productId, expiresAt: expiresAt?.toISOString() ?? null }
    : { isPro: false, productId: null, expiresAt: null }
}

export function registerReceiptRoutes(
  app: FastifyInstance,
  { appStore, googlePlay, receiptTimeoutMs = RECEIPT_TIMEOUT_MS }: ServerConfig
) {
  const verifiers = {
    ios: appStore && createAppStoreVerifier(appStore),
    android: googlePlay && createGooglePlayVerifier(googlePlay),
  }

  app
    .withTypeProvider<ZodTypeProvider>()
    .post(
      RECEIPT_VERIFICATION_PATH,
      { schema: { body: receiptRequestSchema } },
      async ({ body }) => {
        const verifyReceipt = verifiers[body.platform]
        if (!verifyReceipt) {
          throw new HttpError(
            404,
            `receipt verification is not configured for platform ${body.platform}`
          )
        }
        const purchase = await pTimeout(verifyReceipt(body), {
          milliseconds: receiptTimeoutMs,
          message: new HttpError(
            503,
            `the store gave no verdict within ${receiptTimeoutMs} ms`
          ),
        })
        return getEntitlement(body.productId, purchase, new Date())
      }
    )
}
