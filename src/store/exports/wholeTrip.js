import { toIso } from '../../../lib/time.js'
import { fromWire, joinPoints, MAX_BATCH_POINTS } from '../../../lib/track/point.js'
import { readLocalPoints } from '../queue/actions.js'

const PAGE_POINTS = 5000

/** The server's points in the span (`afterT`, `toT`], with `held` points merged in. It ends early if the server fails. */
async function * readSpan (server, tripId, { afterT, toT }, held) {
  for (let isLast = false; !isLast;) {
    const params = { from: toIso(afterT + 1), to: toT && toIso(toT), limit: PAGE_POINTS }
    const { data = [] } = await server.request({ path: `/trips/${tripId}/points`, params })
    const fetched = data.map(fromWire)
    isLast = fetched.length < PAGE_POINTS
    const own = held.filter(({ t }) => t > afterT && (isLast || t <= fetched.at(-1).t))
    yield joinPoints(fetched, own)
    afterT = fetched.at(-1)?.t
  }
}

/**
 * Arrays of the points of a trip that is still on the device, oldest first. The device drops what the server has
 * acknowledged, even while this reads, so the server is asked for those stretches and for no others.
 */
export async function * readWholeTrip ({ dispatch, server }, { id, pointCount }) {
  let afterT = 0
  let isAfterHole = false
  let unread = pointCount

  for await (const held of dispatch(readLocalPoints(id))) {
    isAfterHole ||= held.length < Math.min(unread, MAX_BATCH_POINTS)
    unread -= MAX_BATCH_POINTS
    if (held.length === 0) continue
    const toT = held.at(-1).t
    if (isAfterHole) yield * readSpan(server, id, { afterT, toT }, held)
    else yield held
    afterT = toT
    // A batch that was short may have lost its end.
    isAfterHole = held.length < MAX_BATCH_POINTS && unread > 0
  }
  if (isAfterHole) yield * readSpan(server, id, { afterT }, [])
}
