// A worker task: turning many points into text would hold up live positions on the main thread.
import { toCsvRows } from '../../lib/track/csv.js'
import { toWire } from '../../lib/track/point.js'
import { listPoints, readPoints } from './read.js'

const FORMATS = {
  json: async (db, tripId, range) => ({ text: JSON.stringify((await listPoints(db, tripId, range)).map(toWire)) }),
  async csvPage (db, tripId, range) {
    const { value: points = [] } = await readPoints(db, tripId, range).next()
    return { text: toCsvRows(points), lastPointAt: points.at(-1)?.t }
  }
}

export default function renderPoints ({ format, tripId, ...range }, { db }) {
  return FORMATS[format](db, tripId, range)
}
