import { TimeoutError } from 'p-timeout'
import { OFFLINE_ERROR_CODE } from '@/services/StreamingLibrary'

export const PROVIDER_TIMEOUT_MS = 15_000

/** Returns why the streaming provider as a whole is unavailable, or null for any other error. */
export function getProviderFailure(error: unknown) {
  if (error instanceof TimeoutError) return 'timeout'
  return Object(error).code === OFFLINE_ERROR_CODE ? 'offline' : null
}
