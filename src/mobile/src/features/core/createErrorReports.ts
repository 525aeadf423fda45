import type { ErrorCode, FeatureName } from '@belter/api-schema'

export interface ErrorReport {
  feature: FeatureName
  code: ErrorCode
  error: unknown
}

/** Non-fatal errors. Those raised while the app loads are buffered until a handler is set. */
export function createErrorReports() {
  const bufferedReports: ErrorReport[] = []
  let handleReport = (report: ErrorReport): void => {
    bufferedReports.push(report)
  }

  return {
    reportError(feature: FeatureName, code: ErrorCode, error: unknown) {
      handleReport({ feature, code, error })
    },
    setErrorHandler(handler: (report: ErrorReport) => void) {
      handleReport = handler
      bufferedReports.splice(0).forEach((report) => handler(report))
    },
  }
}
