import type { DspParameters, FeedbackMargin } from '@belter/dsp'
import type { EventSource } from './EventSource'

export interface MeterReading {
  /** Voice RMS, with −60..0 dBFS mapped to 0..1. */
  level: number
  /** Maximum of `level` over the last second. */
  peakLevel: number
  /** The raw input reached full scale during the last second. */
  isClipping: boolean
}

export interface EngineStatus extends MeterReading {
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
  /** The engine stopped by itself (DSP trap or device error) and the output is silent. */
  failed(error: Error): void
  /** The platform reopened a stream by itself, which set the route mute. */
  streamsRestarted(): void
}

/** The mic → DSP → output graph. The caller awaits each asynchronous call before the next. */
export interface AudioEngine {
  /** Values persist across `openMic`, `closeMic` and `restartStreams`. */
  setParameters(parameters: Partial<DspParameters>): void
  /** Resolves once audio runs. After a rejection the mic is closed. */
  openMic(): Promise<void>
  /** Fades the voice out and releases the mic; music continues. Idempotent. */
  closeMic(): Promise<void>
  /**
   * Reopens the device streams on the current route, and rebuilds the graph if the hardware sample
   * rate changed or media services were reset. The mic state and loaded files are kept.
   */
  restartStreams(): Promise<void>
  /** Clears the output mute that the platform sets when a route is lost or a stream restarts. */
  clearRouteMute(): void
  /** Synchronous and cheap: called 30 times per second. */
  readMeter(): MeterReading
  events: EventSource<AudioEngineEvents>
}
