import { useEffect } from 'react'

import { useKeepAwake } from '../../../device/keepAwake'

// An iPhone has no full screen for pages, and a browser may refuse it. The map still takes the whole page.
const ignore = () => {}

export function FullScreen ({ onLeave }) {
  useKeepAwake(true)

  useEffect(() => {
    const onChange = () => document.fullscreenElement || onLeave()
    document.addEventListener('fullscreenchange', onChange)
    document.documentElement.requestFullscreen?.().catch(ignore)
    return () => {
      document.removeEventListener('fullscreenchange', onChange)
      if (document.fullscreenElement) document.exitFullscreen().catch(ignore)
    }
  }, [onLeave])

  return null
}
