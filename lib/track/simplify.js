import { M_PER_DEG, RAD_PER_DEG, wrapLon } from '../geo.js'
import { LEG } from './line.js'

// Douglas-Peucker, with each vertex measured against where the shortcut puts the boat at that
// vertex's time. So a change of speed on a straight course survives, as a turn does.
function weigh (line, first, last, floorM2, weights) {
  const spans = [first, last, Infinity]
  while (spans.length > 0) {
    const ceiling = spans.pop()
    const end = spans.pop()
    const start = spans.pop()
    const a = line[start]
    const b = line[end]
    const latPerMs = (b.lat - a.lat) / (b.t - a.t)
    const lonPerMs = wrapLon(b.lon - a.lon) / (b.t - a.t)
    const eastM = M_PER_DEG * Math.cos(a.lat * RAD_PER_DEG)
    let worstM2 = floorM2
    let worst = -1
    for (let i = start + 1; i < end; i++) {
      const { t, lat, lon } = line[i]
      const north = (lat - a.lat - latPerMs * (t - a.t)) * M_PER_DEG
      const east = wrapLon(lon - a.lon - lonPerMs * (t - a.t)) * eastM
      const offM2 = north * north + east * east
      if (offM2 > worstM2) {
        worstM2 = offM2
        worst = i
      }
    }
    if (worst < 0) continue
    weights[worst] = Math.min(worstM2, ceiling)
    spans.push(start, worst, weights[worst], worst, end, weights[worst])
  }
}

/**
 * Drops the vertices that lie within `toleranceM` of the rest, then the least telling ones until
 * `maxVertices` remain. The ends of the line, of its gaps and of its hidden stretches always stay.
 */
export function simplifyLine (line, { toleranceM = 0, maxVertices = Infinity }) {
  const weights = new Float64Array(line.length)
  let first = 0
  for (let i = 1; i <= line.length; i++) {
    if (i < line.length && line[i].leg === LEG.sailed) continue
    weights[first] = weights[i - 1] = Infinity
    weigh(line, first, i - 1, toleranceM * toleranceM, weights)
    first = i
  }
  const cutoff = line.length > maxVertices ? weights.slice().sort()[line.length - maxVertices - 1] : 0
  return line.filter((_, i) => weights[i] > cutoff || weights[i] === Infinity)
}
