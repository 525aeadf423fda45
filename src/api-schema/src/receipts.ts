import { z } from 'zod'

export const RECEIPT_VERIFICATION_PATH = '/v1/receipts/verify'
/** A signed transaction with its certificate chain has about 6,000 characters. */
const MAX_RECEIPT_LENGTH = 32_768

const productIdSchema = z.enum(['lifetime', 'yearly', 'weekly'])

export const receiptRequestSchema = z.strictObject({
  platform: z.enum(['ios', 'android']),
  productId: productIdSchema,
  /** The signed transaction (iOS) or the purchase token (Android). */
  receipt: z
    .string()
    .max(MAX_RECEIPT_LENGTH)
    // A purchase token becomes a URL path segment, where "." and ".." cannot be escaped.
    .regex(
      /^(?!\.)[!-~]+$/,
      'must be printable ASCII, without spaces or a leading dot'
    ),
})
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>

export const receiptResponseSchema = z.object({
  isPro: z.boolean(),
  productId: productIdSchema.nullable(),
  expiresAt: z.iso.datetime().nullable(),
})
export type ReceiptResponse = z.infer<typeof receiptResponseSchema>
