import { useCallback, useSyncExternalStore } from 'react'
import { useFeatures } from '@/features/FeaturesContext'

export function useIsForeground(): boolean {
  const { appLifecycle } = useFeatures().services
  const subscribeToLifecycle = useCallback(
    (onChange: () => void) =>
      appLifecycle.events.on('foregroundChanged', onChange),
    [appLifecycle]
  )
  return useSyncExternalStore(subscribeToLifecycle, appLifecycle.isForeground)
}
