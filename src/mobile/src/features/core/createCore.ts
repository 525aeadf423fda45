import type { z } from 'zod'
import { t } from '@/i18n'
import type { Services } from '@/services/Services'
import { createConfirmations } from './createConfirmations'
import { createErrorReports } from './createErrorReports'
import { createToasts } from './createToasts'
import { createWakeLock } from './createWakeLock'
import { openPersistedStore } from './openPersistedStore'
import type { StoredFormat } from './storedFormat'

/** What every feature shares: toasts, confirmations, error reports, the wake lock and persisted stores. */
export function createCore(services: Services) {
  const toasts = createToasts()
  const errorReports = createErrorReports()

  return {
    ...errorReports,
    toasts,
    confirmations: createConfirmations(),
    wakeLock: createWakeLock(services.wakeLock),
    openStore: <Schema extends z.ZodObject>(format: StoredFormat<Schema>) =>
      openPersistedStore(services.keyValueStorage, format, (code, error) => {
        errorReports.reportError('storage', code, error)
        toasts.showToast(t(`storage.${code}`))
      }),
  }
}

export type Core = ReturnType<typeof createCore>

export interface CoreContext {
  services: Services
  core: Core
}
