import { useSelector } from 'react-redux'

import { toIso } from '../../../lib/time.js'
import { selectBoatStatus } from '../../store/live/index.js'
import { selectNow } from '../../store/time/index.js'
import { averageSpeedKn, tripDurationMs } from '../../tools/tripFacts.js'

/** The trip with its `durationMs` and `averageKn`. One that is still recording keeps up with the clock or the live feed. */
export function useLiveTrip (listed) {
  const isOpen = listed.state === 'recording'
  const nowMs = useSelector(state => isOpen && listed.isOnDevice ? selectNow(state) : null)
  const status = useSelector(state => isOpen && !listed.isOnDevice ? selectBoatStatus(state, listed.boatId) : null)

  const trip = { ...listed }
  if (status?.trip?.id === trip.id && status.position && status.trip.distanceNm > trip.distanceNm) {
    Object.assign(trip, { distanceNm: status.trip.distanceNm, lastPointAt: toIso(status.position.t) })
  }
  return { ...trip, durationMs: tripDurationMs(trip, nowMs), averageKn: averageSpeedKn(trip, nowMs) }
}
