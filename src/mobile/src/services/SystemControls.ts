import type { EventSource } from './EventSource'

export interface SystemControlsState {
  /** In every state except `idle`, a toggle shows on and stops the session. */
  state: 'idle' | 'live' | 'muted' | 'interrupted'
  /** Unix time in milliseconds; null until the session has been live. */
  startedAtMs: number | null
}

export interface SystemCommand {
  /** Unique per user action; a redelivered command repeats it. */
  id: string
  /** For `stop`, the platform has closed the mic before it queues the command. */
  action: 'start' | 'stop'
  /** Unix time in milliseconds. */
  issuedAtMs: number
}

export interface SystemControlsEvents {
  /** `takeCommands` has something to return. */
  commandQueued(): void
}

/** The lock-screen activity or notification, the control-centre toggle or tile, and the watch. */
export interface SystemControls {
  publishState(state: SystemControlsState): Promise<void>
  /** @param level 0–1, for the watch. */
  publishLevel(level: number): void
  isWatchReachable(): boolean
  /** Removes and returns the queued commands, oldest first, including those from before launch. */
  takeCommands(): Promise<SystemCommand[]>
  /** Asks the user to open the app, for a start that cannot complete in the background. */
  requestForeground(): Promise<void>
  events: EventSource<SystemControlsEvents>
}
