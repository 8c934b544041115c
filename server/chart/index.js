import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import { promisify } from 'node:util'
import { gunzip } from 'node:zlib'

import { CHART_PALETTES } from '../../lib/chart/palette.js'
import { CHART_FONT, chartStyle, MAX_TILE_ZOOM } from '../../lib/chart/style.js'
import { notFound } from '../http/errors.js'
import { object, oneOf } from '../http/schemas.js'
import { createTiles } from './tiles.js'

const FONT_DIR = join(dirname(createRequire(import.meta.url).resolve('tileserver-gl-styles/package.json')), 'fonts', CHART_FONT)
const GLYPHS_PER_FILE = 256

const INDEX = { type: 'integer', minimum: 0 }
const ZOOM = { ...INDEX, maximum: MAX_TILE_ZOOM, description: `Tiles go from zoom 0 to ${MAX_TILE_ZOOM}.` }
const RANGE = { type: 'string', pattern: '^[0-9]{1,5}-[0-9]{1,5}$', description: 'Use a range of 256 characters, such as 0-255.' }

// The chart changes only with the server's version. A stale copy is better than a grey one.
const CACHING = 'public, max-age=604800, stale-while-revalidate=31536000, stale-if-error=31536000'

const open = (summary, schema) => ({ config: { access: 'anyone' }, schema: { summary, ...schema } })

/** The overview chart. It holds nothing private, and a trip link needs it, so it asks for no account. */
export async function chart (app) {
  const tiles = createTiles()
  app.addHook('onClose', tiles.close)

  app.get(
    '/chart/style.json',
    open('The chart\'s style, for Mapbox or MapLibre', {
      querystring: object({ theme: { ...oneOf(Object.keys(CHART_PALETTES)), default: 'light' } })
    }),
    async ({ query }) => chartStyle(app.publicUrl(), query.theme)
  )

  app.get(
    '/chart/tiles/:z/:x/:y.pbf',
    open('A vector tile of the overview chart', { params: object({ z: ZOOM, x: INDEX, y: INDEX }) }),
    async ({ params, headers }, reply) => {
      if (Math.max(params.x, params.y) >= 2 ** params.z) throw notFound('tile')
      const tile = await tiles.get(params)
      reply.type('application/vnd.mapbox-vector-tile').headers({ 'cache-control': CACHING, vary: 'accept-encoding' })
      if (!headers['accept-encoding']?.includes('gzip')) return promisify(gunzip)(tile)
      reply.header('content-encoding', 'gzip')
      return tile
    }
  )

  app.get(
    '/chart/glyphs/:font/:range.pbf',
    open('Glyphs for the chart\'s labels', { params: object({ font: oneOf([CHART_FONT]), range: RANGE }) }),
    async ({ params: { range } }, reply) => {
      const [first, last] = range.split('-').map(Number)
      if (first % GLYPHS_PER_FILE !== 0 || last !== first + GLYPHS_PER_FILE - 1 || last > 0xffff) throw notFound('range of glyphs')
      const glyphs = await readFile(join(FONT_DIR, `${first}-${last}.pbf`))
      reply.type('application/x-protobuf').header('cache-control', CACHING)
      return glyphs
    }
  )
}
