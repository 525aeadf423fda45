import type { DspParameters, FeedbackMargin, MicUsageStatus } from '@belter/dsp'
import type { EventSource } from './EventSource'

export interface MeterReading {
  /** Voice RMS, with −60..0 dBFS mapped to 0..1. */
  level: number
  /** Maximum of `level` over the last second. */
  peakLevel: number
  /** The raw input reached full scale during the last second. */
  isClipping: boolean
}

export interface EngineStatus extends MeterReading, MicUsageStatus {
  /** The howl detector is attenuating the voice. */
  isHowling: boolean
  /** Duration of the current run of exactly zero mic samples. */
  zeroInputMs: number
  /** From the output through the room to the mic; null while unknown. */
  measuredRoundTripMs: number | null
  /** How far the loop gain is below the most that feedback control can hold. */
  feedbackMargin: FeedbackMargin
}

export interface AudioEngineEvents {
  /** Emitted at 10 Hz by the platform while the mic is open, also with JavaScript timers stopped. */
  status(status: EngineStatus): void
  /** The engine stopped by itself (DSP trap or device error), closing the mic and pausing the players. */
  failed(error: Error): void
  /** The platform reopened a stream by itself, which set the route mute. */
  streamsRestarted(): void
}

/** `shared` bypasses Android's low-latency input, and so adds delay. */
export type InputSharingMode = 'exclusive' | 'shared'

/** The mic → DSP → output graph. The caller awaits each asynchronous call before the next. */
export interface AudioEngine {
  /** Values persist across `openMic`, `closeMic` and `restartStreams`. */
  setParameters(parameters: Partial<DspParameters>): void
  /** Resolves once audio runs. After a rejection the mic is closed, and music continues. */
  openMic(): Promise<void>
  /** Fades the voice out and releases the mic; music continues. Idempotent. */
  closeMic(): Promise<void>
  /**
   * Sets the route mute and reopens the running streams on the current route, at its sample rate.
   * The mic state, the players and a recording continue. Parameter ramps end before it resolves.
   */
  restartStreams(): Promise<void>
  /**
   * Initially `exclusive`. A change reopens the input of an open mic, and can fail as `openMic`
   * does. Only Android distinguishes the modes.
   */
  setInputSharingMode(mode: InputSharingMode): Promise<void>
  /** Changes each time the route mute is set, when a route is lost or a stream restarts. */
  getRouteMuteGeneration(): number
  /** Unmutes the output, unless the mute has been set again since `generation`. */
  clearRouteMute(generation: number): void
  /** Synchronous and cheap: called 30 times per second. */
  readMeter(): MeterReading
  events: EventSource<AudioEngineEvents>
}
