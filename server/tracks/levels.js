import { boundsContain } from '../../lib/chart/view.js'
import { gapDeg } from './bounds.js'
import { countVertices } from './flatLine.js'

// The last simplification chooses among this many times the vertices that it may keep.
const CHOICE = 4
// A section that only passes through the view has few of its vertices there, so these get far more.
const PASSING_VERTICES = 100_000

function placeOf (bounds, bbox) {
  if (!bbox || boundsContain(bbox, bounds)) return 'inside'
  return gapDeg(bounds, bbox) === 0 ? 'passing' : 'outside'
}

/** The flat lines to draw from: of each digest, the finest level that its share of the allowance permits. */
export function chooseLevels (digests, { bbox, maxVertices }) {
  const allowance = { inside: CHOICE * maxVertices, passing: PASSING_VERTICES, outside: maxVertices }
  const counts = { inside: 0, passing: 0, outside: 0 }
  const places = digests.map(({ bounds }) => placeOf(bounds, bbox))
  for (const place of places) counts[place]++
  return digests.map(({ levels }, i) => {
    const share = allowance[places[i]] / counts[places[i]]
    return levels.find(level => countVertices(level) <= share) ?? levels.at(-1)
  })
}
