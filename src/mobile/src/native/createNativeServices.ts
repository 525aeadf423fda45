import { Platform } from 'react-native'
import type { Services } from '@/services/Services'
import { version } from '../../package.json'
import { createNativeAudioServices } from './audio/createNativeAudioServices'
import { createCrashReporter } from './crash-reporting/createCrashReporter'
import { createDeviceServices } from './createDeviceServices'
import { fileServices } from './fileServices'
import { createInferenceRuntime } from './inference/createInferenceRuntime'
import { createPlatformServices } from './platform/createPlatformServices'

/** Babel replaces these variables with their values at bundle time. */
declare const process: {
  env: {
    BELTER_BACKEND_URL?: string
    BELTER_PRIVACY_CONTACT?: string
    BELTER_SENTRY_DSN?: string
  }
}

export function createNativeServices(): Services {
  return {
    ...createDeviceServices(),
    ...createNativeAudioServices(),
    ...createPlatformServices(),
    ...fileServices,
    inferenceRuntime: createInferenceRuntime(),
    crashReporter: createCrashReporter(process.env.BELTER_SENTRY_DSN),
    config: {
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      appVersion: version,
      backendUrl: process.env.BELTER_BACKEND_URL?.replace(/\/$/, '') || null,
      privacyContact: process.env.BELTER_PRIVACY_CONTACT,
    },
  }
}
