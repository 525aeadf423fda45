import type { TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

export interface Spec extends TurboModule {
  /**
   * Starts Sentry's native SDK with a `beforeSend` that scrubs native crashes, which the one in
   * JavaScript never receives. `Sentry.close` stops it.
   */
  startSdk(dsn: string): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('BelterCrashReporting')
