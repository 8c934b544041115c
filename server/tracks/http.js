import { normalBounds } from '../../lib/chart/view.js'
import { wrapDeg } from '../../lib/geo.js'
import { invalid } from '../http/errors.js'
import { NUMBER, TIME, list, msOrNull, object, orNull } from '../http/schemas.js'

const BBOX_RULE = 'Give west,south,east,north in degrees, with south below north.'

export const BBOX = { type: 'string', maxLength: 200, description: BBOX_RULE }

export const TRACK_QUERY = object({
  bbox: BBOX,
  from: TIME,
  to: TIME,
  maxVertices: { type: 'integer', minimum: 4, maximum: 20_000, default: 3000 }
})

export const TRACK = object({
  vertices: list({ ...list(orNull(NUMBER)), description: 't in ms, lat, lon, sogKn, and leg: 0 sailed, 1 gap, 2 hidden' }),
  bounds: orNull(list(NUMBER))
})

/** Across 180°, east may be given as over 180 or as less than west. */
export function parseBbox (text) {
  const edges = text.split(',').map(part => part.trim() === '' ? NaN : Number(part))
  const [west, south, east, north] = edges
  const isValid = edges.length === 4 && south <= north && Math.max(Math.abs(south), Math.abs(north)) <= 90 &&
    Math.max(Math.abs(west), Math.abs(east)) <= 720
  if (!isValid) throw invalid(`bbox: ${BBOX_RULE}`)
  return normalBounds([west, south, east < west ? west + wrapDeg(east - west) : east, north])
}

export function sendCompressed ({ headers }, reply, { json, gzipped }) {
  reply.type('application/json').header('vary', 'accept-encoding')
  const takesGzip = /\bgzip\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/.test(headers['accept-encoding'])
  return takesGzip ? reply.header('content-encoding', 'gzip').send(gzipped) : reply.send(json)
}

/** Answers a request that TRACK_QUERY has validated, from a track that `app.openTrack` gave. */
export async function sendTrack (request, reply, track) {
  const { bbox, from, to, maxVertices } = request.query
  const drawn = await track.draw({ bbox: bbox && parseBbox(bbox), from: msOrNull(from), to: msOrNull(to), maxVertices })
  return sendCompressed(request, reply, drawn)
}
