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
  canOpenCastSettings: boolean
}

export type NativeRouteLoss = {
  lostRoute: NativeRoute
  state: NativeRoutingState
}

export type NativeInterruption = {
  /**
   * `session` is the iOS audio session or Android's audio focus. Android also reports its audio
   * mode as `call` and alarm playback as `alarm`, which need no focus.
   */
  source: 'session' | 'call' | 'alarm'
  isActive: boolean
}

export interface Spec extends TurboModule {
  /** No event is emitted before this call, because emitting to an unbound module crashes. */
  startObserving(): void
  /** Resolves to the hardware sample rate. */
  activate(isMicNeeded: boolean): Promise<number>
  deactivate(): Promise<void>
  setExclusive(isExclusive: boolean): Promise<void>
  getRoutingState(): Promise<NativeRoutingState>
  /**
   * Plays silence, and resolves to one round-trip estimate in milliseconds per output timestamp.
   * Null on iOS, which reports the latency, and while the app is idle in the background.
   */
  sampleLatency(): Promise<number[] | null>
  showRoutePicker(): Promise<void>
  openCastSettings(): Promise<boolean>
  /** A `pattern` that the device does not offer selects the system default. */
  setMicPattern(pattern: string): Promise<void>

  readonly onRoutingChanged: CodegenTypes.EventEmitter<NativeRoutingState>
  readonly onRouteLost: CodegenTypes.EventEmitter<NativeRouteLoss>
  /** The hardware sample rate changed, or iOS reset its media services. */
  readonly onStreamsInvalidated: CodegenTypes.EventEmitter<void>
  readonly onInterruptionChanged: CodegenTypes.EventEmitter<NativeInterruption>
}

export default TurboModuleRegistry.getEnforcing<Spec>('BelterAudioSession')
