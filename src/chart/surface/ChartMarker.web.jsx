import { useContext, useLayoutEffect, useState } from 'react'
import { createPortal } from 'react-dom'

import { MapContext } from './mapContext.web.js'

export function ChartMarker ({ position: { lat, lon }, isOnTop = false, children }) {
  const { map, Marker } = useContext(MapContext)
  const [marker] = useState(() => new Marker({ element: document.createElement('div'), subpixelPositioning: true }))

  useLayoutEffect(() => { marker.setLngLat([lon, lat]) }, [marker, lat, lon])

  useLayoutEffect(() => {
    marker.addTo(map)
    return () => { marker.remove() }
  }, [marker, map])

  useLayoutEffect(() => {
    Object.assign(marker.getElement().style, { pointerEvents: 'none', zIndex: isOnTop ? 2 : 1 })
  }, [marker, isOnTop])

  return createPortal(children, marker.getElement())
}
