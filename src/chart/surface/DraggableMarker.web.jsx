import { useEffect, useEffectEvent } from 'react'
import { createPortal } from 'react-dom'

import { toPosition } from './mapEvents.web.js'
import { useMarker } from './useMarker.web.js'

const BUTTON = { display: 'block', padding: 0, border: 0, background: 'none', cursor: 'grab' }

export function DraggableMarker ({ position, label, isSelected, children, ...handlers }) {
  const marker = useMarker(position, { draggable: true })
  const emit = useEffectEvent(name => handlers[name]?.(toPosition(marker.getLngLat())))

  useEffect(() => {
    const element = marker.getElement()
    element.style.zIndex = 3
    // The map would take the click for a press on the chart, and it listens before React does.
    element.onclick = event => {
      event.stopPropagation()
      emit('onPress')
    }
    const subscriptions = [marker.on('drag', () => emit('onDrag')), marker.on('dragend', () => emit('onDragEnd'))]
    return () => subscriptions.forEach(({ unsubscribe }) => unsubscribe())
  }, [marker])

  return createPortal(<button aria-label={label} aria-pressed={isSelected} style={BUTTON}>{children}</button>, marker.getElement())
}
