import { LRUCache } from 'lru-cache'

import { digestBytes } from './digest.js'

const SCAN = new URL('./tasks/scan.js', import.meta.url)
const CACHE_BYTES = 256 * 2 ** 20
const POINT_BYTES = 150

const sum = (list, valueOf) => list.reduce((total, item) => total + valueOf(item), 0)
const outlineBytes = ({ sections, start, end }) =>
  sum(sections, ({ digest }) => digestBytes(digest)) + (1 + start.length + end.length) * POINT_BYTES

/**
 * Returns `outlineOf(trip)`, which resolves to `{ version, sections, start, end }`, at least as new as that Trip.
 * Points are only ever added, so a trip's count is its version, and nothing depends on hearing of a change.
 */
export function createOutlines (workers) {
  const outlines = new LRUCache({ maxSize: CACHE_BYTES, sizeCalculation: outlineBytes })
  const updates = new Map()

  async function update (trip, known) {
    const last = known?.sections.at(-1)?.span
    const { sections: fresh, start, end } = await workers.run(SCAN, { tripId: trip.id, last, to: Date.parse(trip.lastPointAt) })
    const sections = last ? [...known.sections.slice(0, -1), ...fresh] : fresh
    // Points that the last section can't account for have arrived late, somewhere before it.
    if (last && sum(sections, ({ digest }) => digest.pointCount) < trip.pointCount) return update(trip)

    const outline = { version: trip.pointCount, sections, start: start ?? known?.start ?? [], end }
    outlines.set(trip.id, outline)
    return outline
  }

  return async function outlineOf (trip) {
    if (trip.pointCount === 0) return { version: 0, sections: [], start: [], end: [] }
    let outline = outlines.get(trip.id)
    while (!outline || outline.version < trip.pointCount) {
      if (!updates.has(trip.id)) updates.set(trip.id, update(trip, outline).finally(() => updates.delete(trip.id)))
      outline = await updates.get(trip.id)
    }
    return outline
  }
}
