// Runs in a worker thread: loading the coastline takes seconds, and positions must not wait for it.
import { gzipSync } from 'node:zlib'
import GeoJsonTiles from 'geojson-vt'
import vtPbf from 'vt-pbf'

import { MAX_TILE_ZOOM } from '../../lib/chart/style.js'
import { readCoastline } from './coastline.js'
import { graticuleIn } from './graticule.js'
import { placesIn } from './places.js'

const EXTENT = 4096
// Wide enough to keep the shore's glow along a polygon's cut edge out of the tile.
const BUFFER = 128
const INDEX_OPTIONS = { maxZoom: MAX_TILE_ZOOM, indexMaxZoom: 0, extent: EXTENT, buffer: BUFFER, tolerance: 5 }
// The index keeps every tile that it has cut. Starting afresh bounds its memory.
const MAX_KEPT_TILES = 50_000

const WATER = [{ type: 3, geometry: [[[0, 0], [EXTENT, 0], [EXTENT, EXTENT], [0, EXTENT], [0, 0]]], tags: {} }]

let index = null

/** The gzipped vector tile at `{z, x, y}`. */
export default function makeTile (tile) {
  if (index?.tileCoords.length > MAX_KEPT_TILES) index = null
  index ??= new GeoJsonTiles(readCoastline(), INDEX_OPTIONS)
  const shapes = index.getTile(tile.z, tile.x, tile.y)?.features ?? []
  const shapesOf = layer => shapes.filter(shape => shape.tags.layer === layer).map(shape => ({ ...shape, tags: {} }))
  const layers = {
    water: { features: WATER },
    graticule: { features: graticuleIn(tile, EXTENT) },
    land: { features: shapesOf('land') },
    lake: { features: shapesOf('lake') },
    place: { features: placesIn(tile, EXTENT) }
  }
  return gzipSync(vtPbf.fromGeojsonVt(layers, { version: 2, extent: EXTENT }))
}
