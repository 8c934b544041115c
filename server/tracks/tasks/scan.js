import { endOf, startOf } from '../../../lib/privacy.js'
import { MINUTE_MS } from '../../../lib/time.js'
import { readPoints } from '../../points/read.js'
import { digestPoints } from '../digest.js'

const USUAL_POINTS = 3000
const MOST_POINTS = 20_000
// A section's ends show in the drawn line. They fall on round times, so that they don't count out the hidden points.
const ROUND_MS = 20 * MINUTE_MS
// Read beside a section: before it enough for a trip's end at 1 Hz, and after it enough to judge its last leg.
const POINTS_BEFORE = 128
const POINTS_AFTER = 3

const slotOf = point => Math.floor(point.t / ROUND_MS)

/** Where the section that begins at `first` gives way to the next, or undefined if the points end too soon. */
function findCut (points, first) {
  for (let i = first + USUAL_POINTS; i + POINTS_AFTER <= points.length; i++) {
    if (slotOf(points[i]) !== slotOf(points[i - 1]) || i - first === MOST_POINTS) return i
  }
}

function toSection (points, from, to) {
  const span = { from, to, read: { from: points[0].t, to: points.at(-1).t } }
  return { span, digest: digestPoints(points, { from, to, circles: [] }) }
}

/**
 * Cuts a trip's points, up to `to`, into sections `{ span, digest }`. Given the span of the `last` section of an
 * earlier scan, it does only that one and what follows. Also gives the points that count as its `start` and `end`.
 */
export default async function scan ({ tripId, last, to }, { db }) {
  const sections = []
  let points = []
  let from = last?.from
  let start
  for await (const page of readPoints(db, tripId, { from: last?.read.from, to })) {
    points = points.concat(page)
    from ??= points[0].t
    if (points[0].t === from) start ??= startOf(points)
    for (let cut; (cut = findCut(points, points.findIndex(({ t }) => t >= from)));) {
      sections.push(toSection(points.slice(0, cut + POINTS_AFTER), from, points[cut].t - 1))
      from = points[cut].t
      points = points.slice(cut - POINTS_BEFORE)
    }
  }
  if (points.length > 0) sections.push(toSection(points, from, points.at(-1).t))
  return { sections, start, end: endOf(points) }
}
