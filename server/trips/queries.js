import { toIso } from '../../lib/time.js'
import { isoOrNull } from '../http/schemas.js'

/** Selects rows for `toTrip`. */
export function selectTrips (db) {
  return db.selectFrom('trips')
    .innerJoin('tracks', 'tracks.tripId', 'trips.id')
    .selectAll('trips')
    .select(['tracks.distanceNm', 'tracks.pointCount', 'tracks.maxSogKn', 'tracks.lastPointAt'])
}

/** A Trip as the API sends it. */
export const toTrip = row => ({
  id: row.id,
  boatId: row.boatId,
  mode: row.mode,
  state: row.endAt === null ? 'recording' : 'closed',
  startAt: toIso(row.startAt),
  endAt: isoOrNull(row.endAt),
  endReason: row.endReason,
  deviceId: row.deviceId,
  deviceName: row.deviceName,
  note: row.note,
  distanceNm: row.distanceNm,
  pointCount: row.pointCount,
  maxSogKn: row.maxSogKn,
  lastPointAt: isoOrNull(row.lastPointAt)
})

export async function findTrip (db, id) {
  const row = await selectTrips(db).where('trips.id', '=', id).executeTakeFirst()
  return row && toTrip(row)
}

/** Newest first. */
export async function listTrips (db, boatId) {
  const rows = await selectTrips(db).where('trips.boatId', '=', boatId)
    .orderBy('trips.startAt', 'desc').orderBy('trips.createdAt', 'desc').execute()
  return rows.map(toTrip)
}
