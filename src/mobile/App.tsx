import { useEffect, type ComponentType, type PropsWithChildren } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { createStore, useStore } from 'zustand'
import { ScreenSlotsContext } from '@/components/ScreenSlotsContext'
import { TextScaleProvider } from '@/components/TextScale'
import { ThemeProvider } from '@/components/ThemeProvider'
import { createFeatures, type Features } from '@/features/createFeatures'
import { FeaturesContext } from '@/features/FeaturesContext'
import { AppNavigator } from '@/navigation/AppNavigator'
import { LaunchFailureScreen } from '@/screens/LaunchFailureScreen'
import { ConfirmationHost } from '@/screens/common/ConfirmationHost'
import { LiveBar } from '@/screens/common/LiveBar'
import { DockedToast, ToastTimers } from '@/screens/common/Toasts'
import type { Services } from '@/services/Services'

const SCREEN_SLOTS = { toasts: <DockedToast />, liveBar: <LiveBar /> }

function AppContent({ features }: { features: Features }) {
  const isLocked = useStore(features.session.store, (state) => state.isLocked)
  return (
    <FeaturesContext value={features}>
      <ThemeProvider isAlwaysDark={isLocked}>
        <ScreenSlotsContext value={SCREEN_SLOTS}>
          <ConfirmationHost>
            <TextScaleProvider>
              <AppNavigator />
            </TextScaleProvider>
          </ConfirmationHost>
        </ScreenSlotsContext>
        <ToastTimers />
      </ThemeProvider>
    </FeaturesContext>
  )
}

/**
 * Returns the root component. The features are created here and not on mount, because the session
 * must outlive the UI: Android destroys the activity while the mic stays live.
 * @param SafeAreaRoot Provides the safe area's frame and insets.
 */
export function createApp(
  services: Services,
  SafeAreaRoot: ComponentType<PropsWithChildren> = SafeAreaProvider
) {
  const launchStore = createStore<{ features?: Features; error?: unknown }>(
    () => ({})
  )
  createFeatures(services).then(
    (features) => launchStore.setState({ features }),
    (error) => {
      console.error(error)
      launchStore.setState({ error })
    }
  )

  return function App() {
    const { features, error } = useStore(launchStore)
    useEffect(() => {
      if (features || error) void services.appLifecycle.hideSplashScreen()
    }, [features, error])

    return (
      <GestureHandlerRootView>
        <SafeAreaRoot>
          {features && <AppContent features={features} />}
          {Boolean(error) && (
            <ThemeProvider>
              <LaunchFailureScreen />
            </ThemeProvider>
          )}
        </SafeAreaRoot>
      </GestureHandlerRootView>
    )
  }
}
