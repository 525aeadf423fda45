import type { CodegenTypes, TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

export type NativeMicState = 'idle' | 'live' | 'muted' | 'interrupted'

export type NativeCommand = {
  id: string
  action: 'start' | 'stop'
  issuedAtMs: number
}

export interface Spec extends TurboModule {
  startObserving(): void
  /** @param startedAtMs Unix time in milliseconds; used when `state` is `live` or `muted`. */
  publishState(state: NativeMicState, startedAtMs: number): Promise<void>
  publishLevel(level: number): void
  isWatchReachable(): boolean
  takeCommands(): Promise<NativeCommand[]>
  requestForeground(): Promise<void>

  readonly onCommandQueued: CodegenTypes.EventEmitter<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('BelterSystemControls')
