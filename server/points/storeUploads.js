// The transaction of one group commit. It takes the same few statements however many uploads it holds.
import { locked } from '../db/kysely.js'
import { hear, toContact } from './contacts.js'
import { unflatten } from './flat.js'
import { addAnywhere, addToTail, fitsTail } from './merge.js'
import { packChunks, packPoint, unpack } from './packing.js'

const ANNOUNCED_POINTS = 20

async function load (trx, tripIds) {
  const boatIds = trx.selectFrom('trips').select('boatId').where('id', 'in', tripIds)
  const contactRows = await locked(trx, trx.selectFrom('boatContacts').selectAll().where('boatId', 'in', boatIds).orderBy('boatId')).execute()
  const trackRows = await trx.selectFrom('tracks').innerJoin('trips', 'trips.id', 'tracks.tripId')
    .selectAll('tracks').select(['boatId', 'endReason']).where('tripId', 'in', tripIds).execute()
  return {
    contacts: new Map(contactRows.map(row => [row.boatId, toContact(row)])),
    tracks: new Map(trackRows.map(row => [row.tripId, { ...row, points: row.tail ? unpack(row.tail) : [], isChanged: false }]))
  }
}

function upsert (trx, table, key, rows) {
  const columns = Object.keys(rows[0]).filter(column => column !== key)
  const newValues = row => Object.fromEntries(columns.map(column => [column, row.ref(`excluded.${column}`)]))
  return trx.insertInto(table).values(rows).onConflict(row => row.column(key).doUpdateSet(newValues)).execute()
}

async function save (trx, tracks, contacts) {
  const sealed = []
  const trackRows = tracks.map(({ tripId, pointCount, distanceNm, maxSogKn, points }) => {
    const chunks = packChunks(points)
    const { lastPointAt, points: tail } = chunks.pop()
    for (const chunk of chunks) sealed.push({ tripId, ...chunk })
    return { tripId, pointCount, distanceNm, maxSogKn, lastPointAt, tail }
  })
  const contactRows = contacts.map(contact => ({ ...contact, position: contact.position && packPoint(contact.position) }))
  if (sealed.length > 0) await trx.insertInto('trackChunks').values(sealed).execute()
  if (trackRows.length > 0) await upsert(trx, 'tracks', 'tripId', trackRows)
  if (contactRows.length > 0) await upsert(trx, 'boatContacts', 'boatId', contactRows)
}

/** Resolves to one `{ endReason, event }` per upload, or null where its trip is gone. events.js describes `event`. */
export default async function storeUploads (trx, { uploads, flat }) {
  const { tracks, contacts } = await load(trx, [...new Set(uploads.map(upload => upload.tripId))])
  const results = []
  let first = 0
  for (const upload of uploads) {
    const points = unflatten(flat, first, upload.count)
    first += upload.count
    const track = tracks.get(upload.tripId)
    const contact = contacts.get(track?.boatId)
    if (!contact) {
      results.push(null)
      continue
    }

    const seenUntil = Math.max(contact.position?.t ?? -Infinity, track.points.at(-1)?.t ?? -Infinity)
    let added = []
    if (!upload.isLiveOnly && points.length > 0) {
      added = fitsTail(track, points) ? addToTail(track, points) : await addAnywhere(trx, track, points)
      track.isChanged ||= added.length > 0
    }
    const moves = hear(contact, upload, upload.isLiveOnly ? points[0] : added.at(-1) ?? points.at(-1))
    results.push({
      endReason: track.endReason,
      event: {
        boatId: track.boatId,
        tripId: track.tripId,
        position: moves ? contact.position : null,
        points: added.slice(-ANNOUNCED_POINTS),
        addedCount: added.length,
        addedFrom: added[0]?.t ?? null,
        isLate: added[0]?.t < seenUntil,
        distanceNm: track.distanceNm,
        pointCount: track.pointCount,
        maxSogKn: track.maxSogKn,
        lastPointAt: track.points.at(-1)?.t ?? null,
        contactAt: contact.contactAt,
        batteryPercent: contact.batteryPercent,
        stationarySince: contact.stationarySince
      }
    })
  }
  await save(trx, [...tracks.values()].filter(track => track.isChanged), [...contacts.values()])
  return results
}
