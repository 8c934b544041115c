import { Platform } from 'react-native'
import Config from 'react-native-config'
import { getModel } from 'react-native-device-info'

export const identity = {
  platform: Platform.OS,
  // The model, not the name that its owner gave it, since crew see this.
  name: getModel(),
  defaultServerUrl: Config.SERVER_URL || null
}
