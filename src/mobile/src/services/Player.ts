import type { EventSource } from './EventSource'

export interface PlayerEvents {
  /** Emitted by the platform at 2–10 Hz during playback. */
  progress(positionMs: number): void
  /** Emitted by the platform, also with JavaScript timers stopped. */
  ended(): void
  failed(error: Error): void
  /** Only from a player that the system can pause and resume directly, as it can Apple Music. */
  playingChanged(isPlaying: boolean): void
}

export interface LoadOptions {
  /**
   * Linear gain of this file, which may exceed 1; the default is 1. It applies before the music
   * volume and the recording bus. A streaming player ignores it.
   */
  gain?: number
}

/** Streams one source at a time. The caller awaits each call before the next. */
export interface Player {
  /**
   * Replaces the current source, paused at position 0.
   * @param source A path relative to app storage, or the track id for a streaming player.
   */
  load(source: string, options?: LoadOptions): Promise<{ durationMs: number }>
  play(): Promise<void>
  pause(): Promise<void>
  seek(positionMs: number): Promise<void>
  unload(): Promise<void>
  events: EventSource<PlayerEvents>
}
