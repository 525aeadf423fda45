import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Consumes Android's Back action while the component is mounted. */
export function useHardwareBack(onBack?: () => void) {
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack?.()
        return true
      }
    )
    return () => subscription.remove()
  }, [onBack])
}
