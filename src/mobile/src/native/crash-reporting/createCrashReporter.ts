import * as Sentry from '@sentry/react-native'
import { createSentryReporter } from '@/native/crash-reporting/createSentryReporter'
import NativeCrashReporting from '@/native/specs/NativeCrashReporting'
import type { CrashReporter } from '@/services/Device'

/** Without a `dsn`, the SDK is never initialised. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  return createSentryReporter(Sentry, NativeCrashReporting, dsn)
}
