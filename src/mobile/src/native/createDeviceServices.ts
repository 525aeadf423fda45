import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { createNanoEvents } from 'nanoevents'
import { AppState } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import { trigger } from 'react-native-haptic-feedback'
import { getLocales, uses24HourClock } from 'react-native-localize'
import type { AppLifecycle, AppLifecycleEvents } from '@/services/Device'
import type { Services } from '@/services/Services'

function createAppLifecycle(): AppLifecycle {
  const events = createNanoEvents<AppLifecycleEvents>()
  // iOS reports "inactive" under the control centre and permission prompts, where the app still runs.
  const isForeground = () => AppState.currentState !== 'background'
  AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') events.emit('foregroundChanged', isForeground())
  })
  return {
    events,
    isForeground,
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  }
}

export function createDeviceServices() {
  return {
    appLifecycle: createAppLifecycle(),
    keyValueStorage: createAsyncStorage('belter'),
    haptics: {
      trigger: (type) =>
        trigger(type === 'impact' ? 'impactMedium' : 'notificationSuccess'),
    },
    locale: {
      languageTag: getLocales()[0]?.languageTag ?? 'en',
      uses24HourClock: uses24HourClock(),
    },
  } satisfies Partial<Services>
}
