import { Platform } from 'react-native'

import { isLoopback, isPlainHttp } from '../../../tools/serverAddress.js'
import { Banner } from '../../../ui/index.js'

const CONSEQUENCE = Platform.OS === 'web'
  ? 'Your password travels unencrypted, and this browser will not give its position for recording.'
  : 'Your password and position would travel unencrypted, and phones refuse that. Use the server’s https:// address.'

export function PlainHttpBanner ({ serverUrl }) {
  // A browser treats its own machine as secure.
  if (!serverUrl || !isPlainHttp(serverUrl) || (Platform.OS === 'web' && isLoopback(serverUrl))) return null
  return <Banner tone='caution' icon='lock-open-variant-outline' title='This address is plain HTTP' message={CONSEQUENCE} />
}
