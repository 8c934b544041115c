import { selectLink } from '../live/selectors.js'
import { selectServerUrl } from '../session/selectors.js'
import { networkChanged, visibilityChanged } from './index.js'

export function startHints ({ device, dispatch, watch, persistence }) {
  dispatch(visibilityChanged(device.screen.isVisible()))
  const stopScreen = device.screen.watch(isVisible => {
    dispatch(visibilityChanged(isVisible))
    if (!isVisible) persistence.flush()
  })

  let stopNetwork
  watch(state => selectServerUrl(state) ?? selectLink(state)?.serverUrl, serverUrl => {
    stopNetwork?.()
    stopNetwork = serverUrl ? device.network.watch(serverUrl, isConnected => dispatch(networkChanged(isConnected))) : null
  })

  return () => {
    stopScreen()
    stopNetwork?.()
  }
}
