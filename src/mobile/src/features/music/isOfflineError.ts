import { OFFLINE_ERROR_CODE } from '@/services/StreamingLibrary'

export function isOfflineError(error: unknown): boolean {
  return (error as { code?: unknown } | null)?.code === OFFLINE_ERROR_CODE
}
