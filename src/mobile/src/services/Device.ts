import type { EventSource } from './EventSource'

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
}

export interface AppLifecycleEvents {
  foregroundChanged(isForeground: boolean): void
}

export interface AppLifecycle {
  isForeground(): boolean
  hideSplashScreen(): Promise<void>
  events: EventSource<AppLifecycleEvents>
}

export interface Haptics {
  trigger(type: 'impact' | 'success'): void
}

export interface WakeLock {
  setEnabled(isEnabled: boolean): void
}

export interface CrashReporter {
  /** Nothing is collected before `start` or after `stop`. */
  start(): void
  stop(): void
  captureError(error: unknown, tags: { feature: string; code: string }): void
}

export interface DeviceLocale {
  /** BCP 47. */
  languageTag: string
  uses24HourClock: boolean
}
