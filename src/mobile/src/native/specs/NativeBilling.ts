import type { CodegenTypes, TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

export type NativeProduct = {
  productId: string
  localizedPrice: string
}

export type NativePurchase = {
  /** The transaction id (iOS) or purchase token (Android). */
  id: string
  productId: string
  /** The signed transaction (iOS) or purchase token (Android). */
  receipt: string
  isPending: boolean
  isAcknowledged: boolean
  /** Unix time in milliseconds. Absent for a one-time purchase, and on Android. */
  expiresAtMs?: number
}

export type NativePurchaseResult = {
  /** With `completed`, `purchases` may be pending, or empty if the product was already owned. */
  status: 'completed' | 'pending' | 'cancelled'
  purchases: NativePurchase[]
}

export interface Spec extends TurboModule {
  startObserving(): void
  /** Omits the products that the store does not offer. */
  getProducts(
    productIds: string[],
    isSubscription: boolean
  ): Promise<NativeProduct[]>
  /** Omits refunded and expired purchases. */
  getPurchases(): Promise<NativePurchase[]>
  /** As `getPurchases`, after synchronising with the store. On iOS the user must authenticate. */
  restorePurchases(): Promise<NativePurchase[]>
  purchaseProduct(
    productId: string,
    isSubscription: boolean
  ): Promise<NativePurchaseResult>
  acknowledgePurchase(purchaseId: string): Promise<void>
  openSubscriptionManagement(): Promise<void>

  readonly onPurchasesUpdated: CodegenTypes.EventEmitter<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('BelterBilling')
