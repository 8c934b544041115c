import { useEffect } from 'react'
import { BackHandler, StatusBar } from 'react-native'

import { useKeepAwake } from '../../../device/keepAwake'

/** While rendered, the screen stays on and the system's bar is hidden. `onLeave` is the system's way out. */
export function FullScreen ({ onLeave }) {
  useKeepAwake(true)

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onLeave()
      return true
    })
    return () => back.remove()
  }, [onLeave])

  return <StatusBar hidden />
}
