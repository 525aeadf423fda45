import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library'
import { HttpError } from '../errors'
import { APPLICATION_ID, type ReceiptVerifier } from './ReceiptVerifier'

export interface AppStoreConfig {
  /** DER-encoded. */
  rootCertificate: Buffer
  /** The app's numeric id in App Store Connect. */
  appAppleId: number
  /** Checks certificate revocation with Apple's OCSP responder. */
  enableOnlineChecks: boolean
}

export function createAppStoreVerifier(
  config: AppStoreConfig
): ReceiptVerifier {
  // App Review and TestFlight send sandbox transactions to the production server.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    (environment) =>
      new SignedDataVerifier(
        [config.rootCertificate],
        config.enableOnlineChecks,
        environment,
        APPLICATION_ID,
        config.appAppleId
      )
  )

  return async ({ receipt }) => {
    let status = VerificationStatus.INVALID_ENVIRONMENT
    for (const verifier of verifiers) {
      try {
        const { productId, revocationDate, expiresDate } =
          await verifier.verifyAndDecodeTransaction(receipt)
        return {
          productId,
          isPaid: revocationDate === undefined,
          expiresAt: expiresDate === undefined ? null : new Date(expiresDate),
        }
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error
        status = error.status
        if (status !== VerificationStatus.INVALID_ENVIRONMENT) break
      }
    }
    throw status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
      ? new HttpError(503, 'App Store OCSP responder unavailable')
      : new HttpError(
          422,
          `receipt failed App Store verification: ${VerificationStatus[status]}`
        )
  }
}
