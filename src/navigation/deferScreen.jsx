import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'

import { onDemand } from '../tools/onDemand.jsx'
import { Splash } from './Splash.jsx'

/** A screen whose code is a file of its own in the portal, so that a shared link loads only what it shows. */
export function deferScreen ({ load, waitsForFocus }) {
  const { Component: Screen, preload } = onDemand(load, <Splash />)

  function DeferredScreen (props) {
    const [isWanted, setIsWanted] = useState(!waitsForFocus)
    if (useIsFocused() && !isWanted) setIsWanted(true)
    return isWanted && <Screen {...props} />
  }

  return { component: DeferredScreen, preload }
}
