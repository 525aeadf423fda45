import { mergeConfig } from '@react-native/metro-config'
import appConfig from '../../../src/mobile/metro.config.js'

export default mergeConfig(appConfig, {
  // React Native's InitializeCore needs the native modules of its renderer and networking.
  serializer: { getModulesRunBeforeMainModule: () => [] },
})
