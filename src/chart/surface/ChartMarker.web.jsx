import { useLayoutEffect } from 'react'
import { createPortal } from 'react-dom'

import { useMarker } from './useMarker.web.js'

export function ChartMarker ({ position, isOnTop = false, children }) {
  const marker = useMarker(position)

  useLayoutEffect(() => {
    Object.assign(marker.getElement().style, { pointerEvents: 'none', zIndex: isOnTop ? 2 : 1 })
  }, [marker, isOnTop])

  return createPortal(children, marker.getElement())
}
