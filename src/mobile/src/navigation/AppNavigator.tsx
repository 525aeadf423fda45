import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { use, useEffect, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { InertView } from '@/components/InertView'
import { ColorSchemeContext, usePalette } from '@/components/theme'
import { useFeatures } from '@/features/FeaturesContext'
import { AboutScreen } from '@/screens/AboutScreen'
import { AddSongsScreen } from '@/screens/AddSongsScreen'
import { EffectsScreen } from '@/screens/EffectsScreen'
import { LegalScreen } from '@/screens/LegalScreen'
import { LicencesScreen } from '@/screens/LicencesScreen'
import { LockScreen } from '@/screens/LockScreen'
import { MicScreen } from '@/screens/MicScreen'
import { MusicScreen } from '@/screens/MusicScreen'
import { OnboardingScreen } from '@/screens/OnboardingScreen'
import { OutputScreen } from '@/screens/OutputScreen'
import { PlaylistScreen } from '@/screens/PlaylistScreen'
import { RecordingLibraryScreen } from '@/screens/RecordingLibraryScreen'
import { SettingsScreen } from '@/screens/SettingsScreen'
import { UpgradeScreen } from '@/screens/UpgradeScreen'
import { VocalRemovalScreen } from '@/screens/VocalRemovalScreen'
import { VolumeScreen } from '@/screens/VolumeScreen'
import type { RouteParameters } from './routes'

const Stack = createNativeStackNavigator<RouteParameters>()

const mainScreens = (
  <>
    <Stack.Screen
      name="Mic"
      component={MicScreen}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="Music" component={MusicScreen} />
    <Stack.Screen name="Playlist" component={PlaylistScreen} />
    <Stack.Screen name="AddSongs" component={AddSongsScreen} />
    <Stack.Screen name="VocalRemoval" component={VocalRemovalScreen} />
    <Stack.Screen name="RecordingLibrary" component={RecordingLibraryScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Legal" component={LegalScreen} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
    <Stack.Screen
      name="Upgrade"
      component={UpgradeScreen}
      options={{ presentation: 'fullScreenModal' }}
    />
    <Stack.Group
      screenOptions={{
        presentation: 'transparentModal',
        animation: 'fade',
        animationDuration: 150,
        contentStyle: { backgroundColor: 'transparent' },
      }}
    >
      <Stack.Screen name="Output" component={OutputScreen} />
      <Stack.Screen name="Effects" component={EffectsScreen} />
      <Stack.Screen name="Volume" component={VolumeScreen} />
    </Stack.Group>
  </>
)

/** A route that is covered or leaving takes no input and draws no meter. */
function RouteLayout({ children }: { children: ReactNode }) {
  return (
    <InertView isInert={!useIsFocused()} style={StyleSheet.absoluteFill}>
      {children}
    </InertView>
  )
}

export function AppNavigator() {
  const { settings, session, billing } = useFeatures()
  const isOnboarded = useStore(settings, (state) => state.onboardingDone)
  const isLocked = useStore(session.store, (state) => state.isLocked)
  const navigationRef = useNavigationContainerRef()
  // The native stack takes the appearance of its containers from this theme.
  const theme = {
    ...DefaultTheme,
    dark: use(ColorSchemeContext) === 'dark',
    colors: { ...DefaultTheme.colors, background: usePalette().background },
  }

  useEffect(
    () =>
      billing.events.on('upgradeRequired', () =>
        navigationRef.navigate('Upgrade')
      ),
    [billing, navigationRef]
  )

  // Lock and Onboarding are each the only route while they apply, so no gesture can leave them.
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <RouteLayout>{children}</RouteLayout>}
      >
        {isOnboarded && !isLocked && mainScreens}
        {isLocked && (
          <Stack.Screen
            name="Lock"
            component={LockScreen}
            options={{ animation: 'fade' }}
          />
        )}
        {!isOnboarded && (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
