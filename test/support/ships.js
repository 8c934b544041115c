import { destination, M_PER_NM } from '../../lib/geo.js'
import { HOUR_MS, MINUTE_MS } from '../../lib/time.js'

const SHIP_KN = 12

const after = (vessel, ms) => ({ ...vessel, ...destination(vessel, vessel.cogDeg, vessel.sogKn * M_PER_NM * ms / HOUR_MS) })

/**
 * A ship that crosses from starboard, and passes `cpaNm` from `boat` (`{lat, lon, sogKn, cogDeg}`) `tcpaMin` after
 * `nowMs`. Returns a function that gives its report for any time.
 */
export function crossingShip (boat, nowMs, { cpaNm = 0.3, tcpaMin = 8, mmsi = '211000001', name = 'ALPHA' } = {}) {
  // At the closest approach it lies square to their relative motion.
  const relativeDeg = boat.cogDeg + Math.atan2(-SHIP_KN, -boat.sogKn) * 180 / Math.PI
  const closest = destination(after(boat, tcpaMin * MINUTE_MS), relativeDeg + 90, cpaNm * M_PER_NM)
  const ship = { mmsi, name, ...closest, sogKn: SHIP_KN, cogDeg: (boat.cogDeg + 270) % 360 }
  return atMs => after(ship, atMs - nowMs - tcpaMin * MINUTE_MS)
}
