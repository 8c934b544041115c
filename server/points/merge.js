// Adds points to a track, whose newest points are `track.points` and whose older ones are sealed in chunks.
import { trackNm } from '../../lib/track/distance.js'
import { CHUNK_BYTES, packChunks, unpack } from './packing.js'

const CHUNKS_AFTER = 3

/** Merges `incoming` into the run `stored`, both in time order, and counts what is new in the track's totals. */
function mergeRun (track, stored, incoming, added) {
  const merged = []
  let i = 0
  for (const point of incoming) {
    while (i < stored.length && stored[i].t <= point.t) merged.push(stored[i++])
    if (merged.at(-1)?.t === point.t) continue
    merged.push(point)
    added.push(point)
    if (point.sogKn !== null) track.maxSogKn = Math.max(track.maxSogKn ?? 0, point.sogKn)
  }
  while (i < stored.length) merged.push(stored[i++])

  // Only the legs from the first new point's predecessor on can have changed.
  const first = Math.max(0, stored.findLastIndex(point => point.t < incoming[0].t))
  track.distanceNm = Math.max(0, track.distanceNm + trackNm(merged.slice(first)) - trackNm(stored.slice(first)))
  track.pointCount += merged.length - stored.length
  return merged
}

// A full chunk beside a nearly empty one would split again at the next late point.
function packEvenly (points) {
  const full = packChunks(points)
  const bytes = full.reduce((sum, chunk) => sum + chunk.points.length, 0)
  const even = packChunks(points, Math.min(CHUNK_BYTES, Math.ceil(bytes / full.length) + 24))
  return even.length > full.length ? full : even
}

/** The chunks around time `t`: the last one wholly before it, and the next few. */
async function chunksAround (trx, tripId, t) {
  const chunks = trx.selectFrom('trackChunks').select(['lastPointAt', 'points']).where('tripId', '=', tripId)
  const before = await chunks.where('lastPointAt', '<', t).orderBy('lastPointAt', 'desc').limit(1).execute()
  const after = await chunks.where('lastPointAt', '>=', t).orderBy('lastPointAt').limit(CHUNKS_AFTER).execute()
  return { chunks: [...before, ...after], reachesTail: after.length < CHUNKS_AFTER }
}

/** Merges the first of `incoming`, and those near it, into the sealed chunks. Returns the rest. */
async function mergeSealed (trx, track, incoming, added) {
  const { tripId } = track
  const { chunks, reachesTail } = await chunksAround(trx, tripId, incoming[0].t)
  let stored = []
  for (const chunk of chunks) unpack(chunk.points, stored)
  if (reachesTail) stored = stored.concat(track.points)
  const near = reachesTail ? incoming : incoming.filter(point => point.t <= stored.at(-1).t)

  const merged = mergeRun(track, stored, near, added)
  if (merged.length > stored.length) {
    if (chunks.length > 0) {
      const keys = chunks.map(chunk => chunk.lastPointAt)
      await trx.deleteFrom('trackChunks').where('tripId', '=', tripId).where('lastPointAt', 'in', keys).execute()
    }
    const packed = reachesTail ? packChunks(merged) : packEvenly(merged)
    if (reachesTail) track.points = unpack(packed.pop().points)
    if (packed.length > 0) await trx.insertInto('trackChunks').values(packed.map(chunk => ({ tripId, ...chunk }))).execute()
  }
  return incoming.slice(near.length)
}

/** Whether `incoming`, in time order, can be added without touching a sealed chunk. */
export const fitsTail = (track, incoming) => track.points.length === track.pointCount || incoming[0].t >= track.points[0].t

/** Both return the points that were new. A track holds one point per time, and the first to arrive stays. */
export function addToTail (track, incoming, added = []) {
  track.points = mergeRun(track, track.points, incoming, added)
  return added
}

export async function addAnywhere (trx, track, incoming) {
  const added = []
  while (incoming.length > 0 && !fitsTail(track, incoming)) incoming = await mergeSealed(trx, track, incoming, added)
  return incoming.length > 0 ? addToTail(track, incoming, added) : added
}
