import { PointAnnotation } from '@rnmapbox/maps'
import { useState } from 'react'

import { wrapLon } from '../../../lib/geo.js'

const toPosition = ({ geometry: { coordinates: [lon, lat] } }) => ({ lat, lon: wrapLon(lon) })

/** The map draws the children into a bitmap once, so `look` must change whenever they do. */
export function DraggableMarker ({ id, look, position, label, isSelected, onPress, onDrag, onDragEnd, children }) {
  // The map moves it during a drag. Positions that come back from React are late, and would make it shake.
  const [origin, setOrigin] = useState(null)
  const { lat, lon } = origin ?? position

  function drop (feature) {
    setOrigin(null)
    onDragEnd(toPosition(feature))
  }

  return (
    <PointAnnotation
      key={look}
      id={id}
      title={label}
      coordinate={[lon, lat]}
      draggable
      selected={isSelected}
      onSelected={onPress}
      onDragStart={() => setOrigin(position)}
      onDrag={feature => onDrag?.(toPosition(feature))}
      onDragEnd={drop}
    >
      {children}
    </PointAnnotation>
  )
}
