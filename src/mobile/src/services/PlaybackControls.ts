import type { EventSource } from './EventSource'

export interface PlaybackInfo {
  title: string
  artist: string | null
  isPlaying: boolean
  positionMs: number
  durationMs: number
}

export interface PlaybackControlsEvents {
  play(): void
  pause(): void
  skip(): void
  seek(positionMs: number): void
}

/** The system's lock-screen media controls. */
export interface PlaybackControls {
  /** Null removes the controls. */
  publish(info: PlaybackInfo | null): Promise<void>
  events: EventSource<PlaybackControlsEvents>
}
