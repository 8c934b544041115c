// The stored form of a run of points. README.md describes the format, which must stay readable for ever.
import { POSITION_SCALE, READINGS } from '../../lib/track/point.js'

const VERSION = 1
// With its key, a chunk of this size makes a row of which four fill a page of SQLite and eight one of PostgreSQL.
export const CHUNK_BYTES = 920
const MOST_BYTES_PER_POINT = 8 * (4 + READINGS.length)

const toUnsigned = n => n < 0 ? -2 * n - 1 : 2 * n
const toSigned = n => n % 2 === 1 ? -(n + 1) / 2 : n / 2

const scratch = new Uint8Array(CHUNK_BYTES + MOST_BYTES_PER_POINT)
let length = 0

// Times need more than 32 bits, so the large steps avoid bit operators.
function put (n) {
  for (; n > 0x7fffffff; n = Math.floor(n / 128)) scratch[length++] = n % 128 + 128
  for (; n > 127; n >>>= 7) scratch[length++] = n & 127 | 128
  scratch[length++] = n
}

/** Packs points from `start` on until `maxBytes` are used. Returns the bytes and the index of the first one left. */
function packRun (points, start, maxBytes) {
  const readings = READINGS.map(() => 0)
  let t = 0; let lat = 0; let lon = 0
  let stepT = 0; let stepLat = 0; let stepLon = 0
  let mask = 0
  let end = start
  length = 0
  put(VERSION)
  for (; end < points.length; end++) {
    const point = points[end]
    const lengthBefore = length
    const nextLat = Math.round(point.lat * POSITION_SCALE)
    const nextLon = Math.round(point.lon * POSITION_SCALE)
    let nextMask = 0
    for (let i = 0; i < READINGS.length; i++) if (point[READINGS[i].name] != null) nextMask |= 1 << i

    put(2 * toUnsigned(point.t - t - stepT) + (nextMask === mask ? 0 : 1))
    if (nextMask !== mask) put(mask = nextMask)
    put(toUnsigned(nextLat - lat - stepLat))
    put(toUnsigned(nextLon - lon - stepLon))
    for (let i = 0; i < READINGS.length; i++) {
      if (!(mask & 1 << i)) continue
      const value = Math.round(point[READINGS[i].name] * READINGS[i].scale)
      put(toUnsigned(value - readings[i]))
      readings[i] = value
    }

    if (end > start) {
      if (length > maxBytes) return { bytes: scratch.slice(0, lengthBefore), end }
      stepT = point.t - t; stepLat = nextLat - lat; stepLon = nextLon - lon
    }
    t = point.t; lat = nextLat; lon = nextLon
  }
  return { bytes: scratch.slice(0, length), end }
}

/** Cuts points, in time order, into chunks `{ lastPointAt, points: bytes }` of at most `maxBytes`. */
export function packChunks (points, maxBytes = CHUNK_BYTES) {
  const chunks = []
  for (let start = 0; start < points.length;) {
    const { bytes, end } = packRun(points, start, maxBytes)
    chunks.push({ lastPointAt: points[end - 1].t, points: bytes })
    start = end
  }
  return chunks
}

export const packPoint = point => packRun([point], 0, CHUNK_BYTES).bytes

/** Appends a chunk's points to `points`. */
export function unpack (bytes, points = []) {
  let at = 0
  function take () {
    let n = 0
    for (let weight = 1; at < bytes.length; weight *= 128) {
      const byte = bytes[at++]
      n += (byte & 127) * weight
      if (byte < 128) return n
    }
    throw new Error('A stored chunk of points is cut short.')
  }

  const version = take()
  if (version !== VERSION) throw new Error(`A stored chunk of points has the unknown format ${version}.`)
  const readings = READINGS.map(() => 0)
  let t = 0; let lat = 0; let lon = 0
  let stepT = 0; let stepLat = 0; let stepLon = 0
  let mask = 0
  for (let isFirst = true; at < bytes.length; isFirst = false) {
    const head = take()
    if (head % 2 === 1) mask = take()
    if (mask >> READINGS.length) throw new Error('A stored chunk of points has a reading that this version does not know.')
    t += stepT += toSigned(Math.floor(head / 2))
    lat += stepLat += toSigned(take())
    lon += stepLon += toSigned(take())
    if (isFirst) stepT = stepLat = stepLon = 0

    const point = { t, lat: lat / POSITION_SCALE, lon: lon / POSITION_SCALE, sogKn: null, cogDeg: null }
    for (let i = 0; i < READINGS.length; i++) {
      if (mask & 1 << i) point[READINGS[i].name] = (readings[i] += toSigned(take())) / READINGS[i].scale
    }
    points.push(point)
  }
  return points
}
