import { sail } from './serverClient.js'

/**
 * Puts a finished trip on the server, and resolves to it. By default: an hour at 6 kn from 09:00 UTC on
 * Saturday 14 June 2025, in 61 points. `server` has the helpers of serverClient.js.
 */
export async function logTrip (server, as, boat, options = {}) {
  let { startAt = '2025-06-14T09:00:00Z', count = 61, stepMs = 60_000, points, ...fields } = options
  points ??= sail(count, { startAt: Date.parse(startAt), stepMs, lat: 54.55, lon: 10.3 })
  const trip = await server.startTrip(as, boat, { mode: 'normal', startAt: points[0].t, ...fields })
  await server.upload(as, trip, points)
  return server.closeTrip(as, trip, { endAt: points.at(-1).t })
}
