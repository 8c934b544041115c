import { createContext } from 'react'

/** `{ map, Marker }`: the MapLibre map, and the class that the lazily loaded library makes markers with. */
export const MapContext = createContext(null)
