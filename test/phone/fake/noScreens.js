// Stands in for src/App.jsx and for Expo's launcher, so that these specs prove that recording needs no screen.
import { AppRegistry } from 'react-native'

export const registerRootComponent = component => AppRegistry.registerComponent('main', () => component)

export default function App () {
  throw new Error('The fake phone mounts no screens')
}
