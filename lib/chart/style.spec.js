import { createRequire } from 'node:module'

import { boatLayers, endLayers, trackLayers } from './layers.js'
import { CHART_PALETTES } from './palette.js'
import { chartStyle } from './style.js'

const require = createRequire(import.meta.url)
const VALIDATORS = {
  Mapbox: require('@mapbox/mapbox-gl-style-spec').validate,
  MapLibre: require('@maplibre/maplibre-gl-style-spec').validateStyleMin
}

function overlays (colors) {
  const tracks = [{}, { isTail: true }, { isPlain: true }].map(kind => trackLayers(colors, kind))
  return [...tracks, boatLayers(colors.ownBoat, colors), endLayers(colors)]
    .flatMap((layers, i) => layers.map(layer => ({ ...layer, id: `${i}-${layer.id}`, source: 'overlay' })))
}

describe.each(Object.keys(CHART_PALETTES))('the %s style', theme => {
  test.each(Object.keys(VALIDATORS))('is valid for %s, overlays included', library => {
    const style = chartStyle('https://boats.example.org', theme)
    style.sources.overlay = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } }
    style.layers.push(...overlays(CHART_PALETTES[theme]))
    expect(VALIDATORS[library](style).map(({ message }) => message)).toEqual([])
  })

  test('draws boat and track with nothing that comes from the server', () => {
    expect(JSON.stringify(overlays(CHART_PALETTES[theme]))).not.toMatch(/symbol|pattern/)
  })
})

test('a toggle hides its own layers, and never the coast', () => {
  const hiddenBy = hidden => chartStyle('', 'light', { hidden }).layers
    .filter(({ layout, source }) => source && layout?.visibility === 'none').map(layer => layer['source-layer'])
  expect(hiddenBy([])).toEqual([])
  expect(new Set(hiddenBy(['contours', 'zones']))).toEqual(new Set(['contour', 'zone']))
  expect(hiddenBy(['depths', 'contours', 'soundings', 'marks', 'zones'])).not.toContain('land')
})

test('day and night differ only in paint, so the portal can switch without reloading the map', () => {
  const skeleton = theme => chartStyle('', theme).layers.map(layer => ({ ...layer, paint: Object.keys(layer.paint ?? {}) }))
  expect(skeleton('dark')).toEqual(skeleton('light'))
})
