import type { EventSource } from './EventSource'

export type RouteType = 'cast' | 'bluetooth' | 'wired' | 'usb' | 'builtin'

export const MIC_PATTERNS = [
  'front',
  'back',
  'bottom',
  'omnidirectional',
  'cardioid',
  'subcardioid',
] as const
export type MicPattern = (typeof MIC_PATTERNS)[number]

export interface OutputRoute {
  id: string
  type: RouteType
  name: string
  /** The Bluetooth hands-free profile (HFP/SCO), which a speaker can offer beside A2DP. */
  isHandsFree: boolean
}

export interface RoutingState {
  currentRoute: OutputRoute
  /** Every output that the system lists, `currentRoute` included. */
  availableRoutes: OutputRoute[]
  /** Input plus output latency as the system reports it; null if it reports none. */
  roundTripLatencyMs: number | null
  micPatterns: MicPattern[]
  /** The route picker lists no TV, and the system casts to one from a settings screen instead. */
  canOpenCastSettings: boolean
}

export interface AudioRoutingEvents {
  /**
   * The state changed, and the previous output was not lost. If the output has moved to the
   * built-in speaker, the platform has already muted the engine.
   */
  changed(state: RoutingState): void
  /** The output in use disconnected. The platform has already muted the engine. */
  routeLost(lostRoute: OutputRoute, state: RoutingState): void
  /** The hardware sample rate changed or media services were reset. */
  streamsInvalidated(): void
  /** A call or alarm began, or another app took the output while it was exclusive. */
  interruptionBegan(): void
  /** Not guaranteed to follow `interruptionBegan`. */
  interruptionEnded(): void
}

export interface AudioRouting {
  getState(): Promise<RoutingState>
  showRoutePicker(): Promise<void>
  /** Resolves to false if the device has no such screen. */
  openCastSettings(): Promise<boolean>
  /**
   * An exclusive output pauses other apps' audio, and is interrupted by it. Initially the output
   * mixes with it. Rejects if the system refuses, as during a call.
   */
  setExclusive(isExclusive: boolean): Promise<void>
  /** Null selects the system default. The selection persists across mic starts. */
  setMicPattern(pattern: MicPattern | null): Promise<void>
  events: EventSource<AudioRoutingEvents>
}
