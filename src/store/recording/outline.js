import { packVertex, toLine, unpackVertex } from '../../../lib/track/line.js'
import { simplifyLine } from '../../../lib/track/simplify.js'
import { lineKey } from '../queue/pageFormat.js'

// Pages go once they are uploaded, so a trip's line is kept apart, simplified, for drawing it offline.

const TOLERANCE_M = 4
const ROW_VERTICES = 40
const ROWS_PER_READ = 50
const MAX_VERTICES = 4000

/** The line of a full page. `next`, the point after it, tells whether its last one is an outlier. */
export function outlinePage ({ lead, points }, next) {
  const line = toLine([...points, next], lead).slice(0, -1)
  const joint = toLine(lead.slice(-1))
  return simplifyLine([...joint, ...line], { toleranceM: TOLERANCE_M }).slice(joint.length)
}

/** Returns a function that takes each page's number and outline, and gives the row to write. */
export function createOutlineRows (tripId) {
  let row = null
  return (pageNumber, vertices) => {
    if (!row || row.vertices.length >= ROW_VERTICES) row = { key: lineKey(tripId, pageNumber), vertices: [] }
    row.vertices.push(...vertices.map(packVertex))
    return { [row.key]: JSON.stringify(row.vertices) }
  }
}

/** Joins two lines, and thins the result when it has grown too long to redraw cheaply. */
export function extendOutline (line, vertices) {
  const joined = [...line, ...vertices]
  return joined.length > 2 * MAX_VERTICES ? simplifyLine(joined, { maxVertices: MAX_VERTICES }) : joined
}

export async function readOutline (pages, tripId) {
  const keys = ((await pages.list('line')).get(tripId) ?? []).map(number => lineKey(tripId, number))
  let line = []
  for (let i = 0; i < keys.length; i += ROWS_PER_READ) {
    const rows = await pages.readRows(keys.slice(i, i + ROWS_PER_READ))
    line = extendOutline(line, rows.flatMap(text => JSON.parse(text) ?? []).map(unpackVertex))
  }
  return line
}
