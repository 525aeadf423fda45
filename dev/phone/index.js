import { AppRegistry } from 'react-native'
import { createApp } from '../../src/mobile/App'
import { name } from '../../src/mobile/app.json'
import { createNativeServices } from '../../src/mobile/src/native/createNativeServices'
import { createFakeBilling } from '../fakes/createFakeBilling'
import { createFakeStreamingLibrary } from '../fakes/createFakeStreamingLibrary'

const streamingLibrary = createFakeStreamingLibrary()
streamingLibrary.player.startClock()

const App = createApp({
  ...createNativeServices(),
  billing: createFakeBilling(),
  streamingLibrary,
})

AppRegistry.registerComponent(name, () => App)
