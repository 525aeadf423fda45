import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context'

const MIN_REGULAR_HEIGHT = 700

/** True if Mic needs its smaller controls to fit the safe area. */
export function useIsShortScreen(): boolean {
  const { top, bottom } = useSafeAreaInsets()
  return useSafeAreaFrame().height - top - bottom < MIN_REGULAR_HEIGHT
}
