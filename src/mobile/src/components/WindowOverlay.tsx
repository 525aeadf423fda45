import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

/** Shows `children` above every screen. iOS presents modal screens above the root view. */
export function WindowOverlay({ children }: { children: ReactNode }) {
  if (Platform.OS !== 'ios') return children
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      {children}
    </FullWindowOverlay>
  )
}
