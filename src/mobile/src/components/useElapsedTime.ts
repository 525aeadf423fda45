import { useCallback, useSyncExternalStore } from 'react'
import { formatDuration } from './formatDuration'

const POLL_INTERVAL_MS = 250

/** Returns the formatted time since `startedAtMs`. It renders only when the text changes. */
export function useElapsedTime(startedAtMs: number | null): string {
  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      if (startedAtMs === null) return () => {}
      const intervalId = setInterval(onChange, POLL_INTERVAL_MS)
      return () => clearInterval(intervalId)
    },
    [startedAtMs]
  )
  return useSyncExternalStore(subscribeToClock, () =>
    formatDuration(startedAtMs === null ? 0 : Date.now() - startedAtMs)
  )
}
