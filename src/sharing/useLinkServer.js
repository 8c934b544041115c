import { useSelector } from 'react-redux'

import { device } from '../device/index.js'
import { selectServerUrl } from '../store/session/index.js'
import { toServerUrl } from '../tools/serverAddress.js'

/** The server that an opened link belongs to, or null. A deep link names it; the portal speaks only to its own. */
export function useLinkServer (named) {
  const lastServerUrl = useSelector(selectServerUrl)
  if (device.platform === 'web') return device.defaultServerUrl
  return named ? toServerUrl(String(named)) : lastServerUrl ?? device.defaultServerUrl
}
