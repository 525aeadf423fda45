import type { TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

export type NativePermission = 'microphone' | 'musicLibrary' | 'notifications'
export type NativePermissionStatus = 'undetermined' | 'granted' | 'denied'

export interface Spec extends TurboModule {
  getPermission(permission: NativePermission): Promise<NativePermissionStatus>
  requestPermission(
    permission: NativePermission
  ): Promise<NativePermissionStatus>
  setKeepAwake(isEnabled: boolean): void
}

export default TurboModuleRegistry.getEnforcing<Spec>('BelterDevice')
