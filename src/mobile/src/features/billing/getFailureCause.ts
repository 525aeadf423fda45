import { TimeoutError } from 'p-timeout'
import { z } from 'zod'
import { STORE_ERROR_CODES, type StoreErrorCode } from '@/services/Billing'

export type StoreFailureCause = StoreErrorCode | 'unknown'

const storeErrorSchema = z.object({ code: z.enum(STORE_ERROR_CODES) })

export function getFailureCause(error: unknown): StoreFailureCause {
  if (error instanceof TimeoutError) return 'store-unavailable'
  return storeErrorSchema.safeParse(error).data?.code ?? 'unknown'
}
