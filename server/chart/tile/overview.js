import GeoJsonTiles from 'geojson-vt'

import { MAX_TILE_ZOOM } from '../../../lib/chart/style.js'
import { readCoastline } from '../coastline.js'
import { BUFFER, EXTENT } from './frame.js'

const INDEX_OPTIONS = { maxZoom: MAX_TILE_ZOOM, indexMaxZoom: 0, extent: EXTENT, buffer: BUFFER, tolerance: 5 }
// The index keeps every tile that it has cut. Starting afresh bounds its memory.
const MAX_KEPT_TILES = 50_000

let index = null

/** The built-in coastline's `{ land, lake }`. The first call takes seconds. */
export function overviewIn ({ z, x, y }) {
  if (index?.tileCoords.length > MAX_KEPT_TILES) index = null
  index ??= new GeoJsonTiles(readCoastline(), INDEX_OPTIONS)
  const shapes = index.getTile(z, x, y)?.features ?? []
  const shapesOf = layer => shapes.filter(shape => shape.tags.layer === layer).map(shape => ({ ...shape, tags: {} }))
  return { land: shapesOf('land'), lake: shapesOf('lake') }
}
