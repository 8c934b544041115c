import { useContext, useLayoutEffect, useState } from 'react'

import { MapContext } from './mapContext.web.js'

/** A MapLibre marker at a position, with an empty element to render into. */
export function useMarker ({ lat, lon }, options) {
  const { map, Marker } = useContext(MapContext)
  const [marker] = useState(() => new Marker({ element: document.createElement('div'), subpixelPositioning: true, ...options }))

  useLayoutEffect(() => { marker.setLngLat([lon, lat]) }, [marker, lat, lon])

  useLayoutEffect(() => {
    marker.addTo(map)
    return () => { marker.remove() }
  }, [marker, map])

  return marker
}
