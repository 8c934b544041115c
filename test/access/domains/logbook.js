import { writeGpx } from '../../support/gpx.js'
import { MEMBERS, OWNER } from '../audiences.js'

export const rules = {
  'GET /trips/:id/export.gpx': { audience: MEMBERS },
  'POST /boats/:id/trips/import': {
    audience: OWNER,
    headers: { 'content-type': 'application/octet-stream' },
    body: () => writeGpx({}, [{ t: Date.UTC(2020, 5, 1), lat: 54.5, lon: 10.25 }])
  }
}
