import { MAX_TILE_ZOOM } from '../../../lib/chart/style.js'
import { graticuleIn } from '../graticule.js'
import { placesIn } from '../places.js'
import { boundsOfTile, createProjection, EXTENT, LINE, POLYGON, square, toLines } from './frame.js'
import { gridDepths } from './gridDepths.js'
import { markTags, showsAt } from './markTags.js'
import { overviewIn } from './overview.js'
import { createVacancy } from './vacancy.js'

const COAST_LAYERS = ['land', 'lake', 'island']
const WHOLE_TILE = { type: POLYGON, geometry: [square(0, EXTENT)], tags: {} }
const HATCH_STEP = 256
const HATCH = {
  type: LINE,
  geometry: Array.from({ length: 2 * EXTENT / HATCH_STEP + 1 }, (_, i) => i * HATCH_STEP)
    .flatMap(sum => toLines([[sum + EXTENT, -EXTENT], [-EXTENT, sum + EXTENT]])),
  tags: {}
}
// Soundings and piers come this many zooms after the rest of their cell.
const CLOSE_LAYERS = { sounding: 3, structure: 2, danger: 2 }

const plainTags = tags => Object.fromEntries(Object.entries(tags).filter(([, value]) => value || value === 0))

function shapesIn ({ about, open }, tile) {
  // A cell's areas share their edges, and would part if each were thinned by itself.
  const toFeature = createProjection(tile, tile.z === MAX_TILE_ZOOM || about.kind === 'cell')
  const layers = {}
  for (const shape of open().shapes(boundsOfTile(tile), tile.z)) {
    const { layer, properties } = shape
    if (tile.z < about.minZoom + CLOSE_LAYERS[layer] || (layer === 'mark' && !showsAt(tile.z, properties))) continue
    const feature = toFeature({ ...shape, properties: plainTags(layer === 'mark' ? markTags(properties) : properties) })
    if (feature.geometry.length > 0) (layers[layer] ??= []).push(feature)
  }
  return layers
}

/**
 * A tile's features by layer, from the `charts` (`{ about, open() }`) that reach into it. Each source fills only what
 * better ones have left. With `marksUnknown`, water of unknown depth is set apart from deep water.
 */
export function composeTile (tile, charts, marksUnknown) {
  const layers = { water: [WHOLE_TILE], graticule: graticuleIn(tile, EXTENT), place: placesIn(tile, EXTENT) }
  const [coast, sea] = [createVacancy(), createVacancy()]
  const ofKind = (...kinds) => charts.filter(({ about }) => kinds.includes(about.kind))
  function add (features, vacancyOf) {
    for (const [name, list] of Object.entries(features)) layers[name] = [...layers[name] ?? [], ...vacancyOf(name)?.fit(list) ?? list]
  }

  const byWorth = (a, b) => a.about.scale - b.about.scale || b.about.importedAt.localeCompare(a.about.importedAt)
  for (const chart of ofKind('cell', 'coast').sort(byWorth)) {
    const isCell = chart.about.kind === 'cell'
    if (isCell && sea.isGone) continue
    const { coverage = [], ...features } = shapesIn(chart, tile)
    add(features, name => COAST_LAYERS.includes(name) ? coast : isCell ? sea : null)
    coast.take(coverage)
    if (isCell) sea.take(coverage)
  }
  if (!coast.isGone) add(overviewIn(tile), () => coast)

  const grids = ofKind('grid').sort((a, b) => a.about.grid.lonStep - b.about.grid.lonStep)
  if (grids.length > 0 && !sea.isGone) add(gridDepths(grids.map(({ open }) => open), tile), () => sea)
  // A cell has its own marks, but knows nothing of the operator's zones.
  for (const chart of ofKind('marks', 'zones')) add(shapesIn(chart, tile), name => name === 'mark' ? sea : null)

  return marksUnknown ? { ...layers, unknown: [WHOLE_TILE, HATCH] } : layers
}
