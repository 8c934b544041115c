import { Linking } from 'react-native'

import { device } from '../device/index.js'
import { Button } from '../ui/index.js'

/** In a phone's browser, hands the page's `path` (such as i/TOKEN) to the installed app. Nothing elsewhere. */
export function OpenInApp ({ path }) {
  if (device.platform !== 'web' || !/Android|iOS/.test(device.name)) return null
  const url = `btr://${path}?server=${encodeURIComponent(device.defaultServerUrl)}`
  return <Button kind='text' icon='cellphone' label='Open in the app' onPress={() => Linking.openURL(url, '_self')} />
}
