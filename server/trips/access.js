import { LRUCache } from 'lru-cache'

import { findBoat } from '../boats/queries.js'
import { findDeleted, missingError } from '../db/deletedIds.js'
import { notFound, readOnly } from '../http/errors.js'
import { findTrip } from './queries.js'

export function defineTripAccess (app) {
  const { db, access, signedIn, orDevice } = app
  // A trip never changes boat, nor a boat its owner, and an upload finds out for itself that a trip is gone.
  // So nothing that another process does can make this wrong.
  const owners = new LRUCache({ maxSize: 250_000, sizeCalculation: () => 1 })

  /** Sets `request.trip`, and `request.boat` if the user is a member. */
  async function load (request) {
    request.trip = await findTrip(db, request.params.id)
    request.boat = request.trip && await findBoat(db, request.session.userId, request.trip.boatId)
  }

  async function requireOwner ({ boat, params, session }) {
    if (!boat) throw await missingError(db, 'trip', params.id, session.userId)
    if (boat.role !== 'owner') throw readOnly()
    owners.set(params.id, boat.ownerId)
  }

  const tripOwner = request => load(request).then(() => requireOwner(request))

  /** A device token stands in for the owner on its own boat. */
  async function requireOwnBoat ({ device, params }, mayBeNew) {
    const trip = await findTrip(db, params.id)
    if (trip ? trip.boatId === device.boatId : mayBeNew && !await findDeleted(db, params.id)) return
    throw trip ? notFound('trip') : await missingError(db, 'trip', params.id, device.ownerId)
  }

  app.decorateRequest('trip', null)

  access.define('tripMember', signedIn(async request => {
    await load(request)
    if (!request.boat) throw notFound('trip')
  }))

  access.define('tripOwner', signedIn(tripOwner))

  // As tripOwner, but usually without a query, so it may leave `request.trip` and `request.boat` unset.
  access.define('tripRecorder', orDevice(signedIn(request => {
    if (owners.get(request.params.id) !== request.session.userId) return tripOwner(request)
  }), request => requireOwnBoat(request, false)))

  // As tripOwner for an id that has been used. For a new one, the route checks the boat named in the body.
  access.define('tripOwnerOrNew', orDevice(signedIn(async request => {
    await load(request)
    if (request.trip || await findDeleted(db, request.params.id)) await requireOwner(request)
  }), request => requireOwnBoat(request, true)))
}
