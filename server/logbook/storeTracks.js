// The transaction of one import. It leaves the boat's contact alone, since a logbook says nothing of where the boat is.
import { lockBoat } from '../points/contacts.js'
import { insertChunks } from '../points/merge.js'
import { unpack } from '../points/packing.js'

const ROWS_PER_INSERT = 500

/** Two tracks of as many points that end at the same time and place are one, whatever file they came in. */
function identityOf ({ pointCount, tail }) {
  const { t, lat, lon } = unpack(tail).at(-1)
  return [pointCount, t, lat, lon].join()
}

async function leaveOutKnown (trx, boatId, tracks) {
  const stored = await trx.selectFrom('tracks').innerJoin('trips', 'trips.id', 'tracks.tripId').select(['pointCount', 'tail'])
    .where('boatId', '=', boatId).where('lastPointAt', 'in', tracks.map(({ totals }) => totals.lastPointAt)).execute()
  const known = new Set(stored.map(identityOf))
  return tracks.filter(({ totals }) => {
    const identity = identityOf(totals)
    return !known.has(identity) && known.add(identity)
  })
}

async function inBatches (rows, insert) {
  for (let i = 0; i < rows.length; i += ROWS_PER_INSERT) await insert(rows.slice(i, i + ROWS_PER_INSERT))
}

/** Resolves to the ids of the trips made, or to null if the boat is gone. */
export default async function storeTracks (trx, { boatId, tracks, now }) {
  if (!await lockBoat(trx, boatId)) return null
  const fresh = await leaveOutKnown(trx, boatId, tracks)
  const trips = fresh.map(({ startAt, note, totals: { tripId: id, lastPointAt: endAt } }) =>
    ({ id, boatId, mode: 'normal', startAt, endAt, endReason: 'manual', note, isImported: 1, createdAt: now }))

  await inBatches(trips, rows => trx.insertInto('trips').values(rows).execute())
  await inBatches(fresh.map(({ totals }) => totals), rows => trx.insertInto('tracks').values(rows).execute())
  await inBatches(fresh.flatMap(({ chunks }) => chunks), rows => insertChunks(trx, rows))
  return trips.map(({ id }) => id)
}
