import type * as Sentry from '@sentry/react-native'
import { scrubEvent } from '@/native/crash-reporting/scrubEvent'
import type { Spec } from '@/native/specs/NativeCrashReporting'
import type { CrashReporter } from '@/services/Device'

/** Tracing, profiling and replay have no sample rate here: even 0 installs their integrations. */
const ERRORS_ONLY_OPTIONS: Sentry.ReactNativeOptions = {
  sendDefaultPii: false,
  sendClientReports: false,
  maxBreadcrumbs: 0,
  attachScreenshot: false,
  attachViewHierarchy: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  enableCaptureFailedRequests: false,
  enableLogs: false,
}

export function createSentryReporter(
  sdk: Pick<typeof Sentry, 'init' | 'close' | 'captureException'>,
  nativeModule: Pick<Spec, 'startSdk'>,
  dsn: string | undefined
): CrashReporter {
  let isStarted = false
  let lastCall: Promise<unknown> = Promise.resolve()

  // `close` is asynchronous, and would shut down the native SDK of an `init` that overtook it.
  function enqueueCall(call: () => unknown) {
    lastCall = lastCall.then(call).catch(console.warn)
  }

  return {
    start() {
      if (isStarted || !dsn) return
      isStarted = true
      enqueueCall(async () => {
        // The native SDK is also the transport of JavaScript events, so it starts first.
        await nativeModule.startSdk(dsn)
        sdk.init({
          ...ERRORS_ONLY_OPTIONS,
          dsn,
          // The default would restart the native SDK without its `beforeSend`.
          autoInitializeNativeSdk: false,
          // `close` flushes the events in progress, which an opt-out must drop instead.
          beforeSend: (event) => (isStarted ? scrubEvent(event) : null),
        })
      })
    },
    stop() {
      if (!isStarted) return
      isStarted = false
      enqueueCall(() => sdk.close())
    },
    captureError(error, tags) {
      if (isStarted) enqueueCall(() => sdk.captureException(error, { tags }))
    },
  }
}
