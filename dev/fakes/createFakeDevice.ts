import { createNanoEvents } from 'nanoevents'
import { createStore } from 'zustand'
import type { AppLifecycleEvents } from '@/services/Device'
import type { Services } from '@/services/Services'

/** App lifecycle, haptics, wake lock and crash reporter, with their effects in one store. */
export function createFakeDevice() {
  const events = createNanoEvents<AppLifecycleEvents>()
  const deviceStore = createStore(() => ({
    isForeground: true,
    isWakeLockEnabled: false,
    hapticCount: 0,
    isCrashReporterStarted: false,
    capturedErrors: [] as { error: unknown; feature: string; code: string }[],
  }))
  const { getState, setState } = deviceStore

  deviceStore.subscribe(({ isForeground }, previous) => {
    if (isForeground !== previous.isForeground) {
      events.emit('foregroundChanged', isForeground)
    }
  })

  const services = {
    appLifecycle: {
      events,
      isForeground: () => getState().isForeground,
      hideSplashScreen: async () => {},
    },
    haptics: {
      trigger: () => setState({ hapticCount: getState().hapticCount + 1 }),
    },
    wakeLock: {
      setEnabled: (isWakeLockEnabled) => setState({ isWakeLockEnabled }),
    },
    crashReporter: {
      start: () => setState({ isCrashReporterStarted: true }),
      stop: () => setState({ isCrashReporterStarted: false }),
      captureError(error, tags) {
        const { isCrashReporterStarted, capturedErrors } = getState()
        if (!isCrashReporterStarted) return
        setState({ capturedErrors: [...capturedErrors, { error, ...tags }] })
      },
    },
  } satisfies Partial<Services>

  return { ...services, deviceStore }
}
