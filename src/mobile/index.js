import { AppRegistry } from 'react-native'
import { createApp } from './App'
import { name } from './app.json'
import { createNativeServices } from './src/native/createNativeServices'

const App = createApp(createNativeServices())

AppRegistry.registerComponent(name, () => App)
