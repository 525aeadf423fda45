import type { CodegenTypes, TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

export type NativeRoute = {
  id: string
  type: 'cast' | 'bluetooth' | 'wired' | 'usb' | 'builtin'
  name: string
  isHandsFree: boolean
}

export type NativeRoutingState = {
  currentRoute: NativeRoute
  /** May omit `currentRoute`. */
  routes: NativeRoute[]
  /** Zero if the system reports none. */
  roundTripLatencyMs: number
  micPatterns: string[]
}

export type NativeRouteLoss = {
  lostRoute: NativeRoute
  state: NativeRoutingState
}

export interface Spec extends TurboModule {
  /** No event is emitted before this call, because emitting to an unbound module crashes. */
  startObserving(): void
  /** Resolves to the hardware sample rate. */
  activate(isMicNeeded: boolean): Promise<number>
  deactivate(): Promise<void>
  getRoutingState(): Promise<NativeRoutingState>
  showRoutePicker(): Promise<void>
  /** A `pattern` that the device does not offer selects the system default. */
  setMicPattern(pattern: string): Promise<void>

  readonly onRoutingChanged: CodegenTypes.EventEmitter<NativeRoutingState>
  readonly onRouteLost: CodegenTypes.EventEmitter<NativeRouteLoss>
  /** The hardware sample rate changed, or iOS reset its media services. */
  readonly onStreamsInvalidated: CodegenTypes.EventEmitter<void>
  /** True when an interruption begins, false when it ends. */
  readonly onInterruptionChanged: CodegenTypes.EventEmitter<boolean>
}

export default TurboModuleRegistry.getEnforcing<Spec>('BelterAudioSession')
