import type { FeatureName } from '@belter/api-schema'
import type { WakeLock } from '@/services/Device'

/** Keeps the screen awake while at least one feature holds the lock. */
export function createWakeLock(wakeLock: WakeLock) {
  const holders = new Set<FeatureName>()
  return {
    setHeld(holder: FeatureName, isHeld: boolean) {
      const wasEnabled = holders.size > 0
      if (isHeld) holders.add(holder)
      else holders.delete(holder)
      const isEnabled = holders.size > 0
      if (isEnabled !== wasEnabled) wakeLock.setEnabled(isEnabled)
    },
  }
}
