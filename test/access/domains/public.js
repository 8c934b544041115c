import { CHART_FONT } from '../../../lib/chart/style.js'
import { ANYONE } from '../audiences.js'

const open = { audience: ANYONE }

export const rules = {
  'GET /': open,
  'GET /app': open,
  'GET /app/*': { ...open, params: () => ({ '*': 'trips' }) },
  'GET /robots.txt': open,
  'GET /openapi.json': open,
  'GET /health': open,
  'GET /health/reachable': open,
  'GET /server': open,
  'GET /chart/style.json': open,
  'GET /chart/sources.json': open,
  'GET /chart/tiles/:z/:x/:y.pbf': { ...open, params: () => ({ z: 0, x: 0, y: 0 }) },
  'GET /chart/glyphs/:font/:range.pbf': { ...open, params: () => ({ font: CHART_FONT, range: '0-255' }) }
}
