import { CHART_PALETTES } from './palette.js'

/** Closer views enlarge the tiles of this zoom, which already hold all the detail there is. */
export const MAX_TILE_ZOOM = 10
export const CHART_FONT = 'Noto Sans Regular'
export const CHART_SOURCE = 'chart'
export const CHART_NOTICE = 'Overview only, not for navigation'
export const CHART_CREDITS = '© OpenStreetMap contributors, GeoNames'

/** Where overlays go, from the bottom up. Each is an invisible layer, and an overlay is put just below its own. */
export const LEVELS = { areas: 'level-areas', lines: 'level-lines', marks: 'level-marks', boats: 'level-boats' }

const byZoom = (...stops) => ['interpolate', ['linear'], ['zoom'], ...stops]
const fromTiles = (id, type, sourceLayer, rest) => ({ id, type, source: CHART_SOURCE, 'source-layer': sourceLayer, ...rest })
const level = id => ({ id, type: 'background', layout: { visibility: 'none' } })
const ROUND = { 'line-join': 'round' }

function baseLayers (colors) {
  return [
    // Water comes from the tiles too, so a missing tile shows as grey, never as open sea.
    { id: 'missing', type: 'background', paint: { 'background-color': colors.missing } },
    fromTiles('water', 'fill', 'water', { paint: { 'fill-color': colors.water, 'fill-antialias': false } }),
    fromTiles('graticule', 'line', 'graticule', { paint: { 'line-color': colors.graticule, 'line-width': 0.6 } }),
    fromTiles('graticule-name', 'symbol', 'graticule', {
      minzoom: 4,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 520,
        'text-field': ['get', 'name'],
        'text-font': [CHART_FONT],
        'text-size': 11,
        'text-offset': [0, -0.7]
      },
      paint: { 'text-color': colors.graticuleName }
    }),
    // Both outlines lie under the land, which hides their inner half and the cut along 180°.
    fromTiles('shore', 'line', 'land', {
      layout: ROUND,
      paint: { 'line-color': colors.shore, 'line-width': byZoom(2, 3, 8, 14, 13, 30), 'line-blur': byZoom(2, 2, 8, 7, 13, 14) }
    }),
    fromTiles('coast', 'line', 'land', {
      layout: ROUND,
      paint: { 'line-color': colors.coast, 'line-width': byZoom(2, 1.2, 8, 2.4, 13, 3.2) }
    }),
    fromTiles('land', 'fill', 'land', { paint: { 'fill-color': colors.land } }),
    fromTiles('lake', 'fill', 'lake', { paint: { 'fill-color': colors.lake } }),
    fromTiles('lake-shore', 'line', 'lake', {
      minzoom: 4,
      layout: ROUND,
      paint: { 'line-color': colors.coast, 'line-width': byZoom(4, 0.2, 8, 0.7, 13, 1.2) }
    }),
    level(LEVELS.areas),
    fromTiles('place', 'symbol', 'place', {
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [CHART_FONT],
        'text-size': ['step', ['get', 'population'], 12, 20_000, 13, 200_000, 15],
        'text-max-width': 8,
        'text-padding': 14,
        'symbol-sort-key': ['-', 0, ['get', 'population']]
      },
      paint: { 'text-color': colors.label, 'text-halo-color': colors.labelHalo, 'text-halo-width': 1.2 }
    }),
    level(LEVELS.lines),
    level(LEVELS.marks),
    level(LEVELS.boats)
  ]
}

/**
 * The chart's style, valid for both Mapbox and MapLibre. The app builds it for itself, so that boat and
 * track draw while the server is out of reach. Both themes have the same layers and differ only in paint.
 */
export function chartStyle (serverUrl, theme) {
  return {
    version: 8,
    name: `Boat Tracker overview (${theme})`,
    glyphs: `${serverUrl}/chart/glyphs/{fontstack}/{range}.pbf`,
    sources: {
      [CHART_SOURCE]: {
        type: 'vector',
        tiles: [`${serverUrl}/chart/tiles/{z}/{x}/{y}.pbf`],
        maxzoom: MAX_TILE_ZOOM,
        attribution: `${CHART_NOTICE}. ${CHART_CREDITS}`
      }
    },
    layers: baseLayers(CHART_PALETTES[theme])
  }
}
