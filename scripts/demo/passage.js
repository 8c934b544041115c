import { randomUUID } from 'node:crypto'

import { HOUR_MS } from '../../lib/time.js'
import { startSailor } from './sailor.js'

// Round Ven, in the Øresund.
const MARKS = [
  { lat: 55.858, lon: 12.612 },
  { lat: 55.888, lon: 12.662 },
  { lat: 55.908, lon: 12.622 },
  { lat: 55.938, lon: 12.655 },
  { lat: 55.936, lon: 12.715 },
  { lat: 55.902, lon: 12.758 },
  { lat: 55.868, lon: 12.722 }
]

/** A boat that has been under way for an hour and a half, its route, and a link to its trip. */
export async function addPassage ({ skipper, call }) {
  const boat = await call(skipper, 'POST', '/boats', { name: 'Simulated sloop', lengthM: 11.2 })
  const tripId = await startSailor({ ...skipper, boatId: boat.id, marks: MARKS, startAt: Date.now() - 1.5 * HOUR_MS })
  await call(skipper, 'PUT', `/routes/${randomUUID()}`, { boatId: boat.id, name: 'Round Ven', points: MARKS })
  await call(skipper, 'PUT', `/waypoints/${randomUUID()}`, { name: 'Kyrkbacken', symbol: 3, lat: 55.909, lon: 12.672 })
  const link = await call(skipper, 'POST', `/trips/${tripId}/share`, {})
  return `Follow it without an account: ${link.url}`
}
