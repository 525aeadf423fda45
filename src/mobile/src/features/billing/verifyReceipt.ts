import {
  receiptResponseSchema,
  type receiptRequestSchema,
} from '@belter/api-schema'
import type { z } from 'zod'
import { postJson } from '@/features/core/postJson'
import type { StoreEntitlement } from '@/services/Billing'

/** Resolves to null if the backend gives no verdict, as it does without store credentials. */
export async function verifyReceipt(
  backendUrl: string,
  request: z.input<typeof receiptRequestSchema>
): Promise<StoreEntitlement | null> {
  const response = await postJson(`${backendUrl}/v1/receipts/verify`, request)
  return response.ok ? receiptResponseSchema.parse(await response.json()) : null
}
