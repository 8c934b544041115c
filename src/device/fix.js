import { KN_PER_MPS } from '../../lib/geo.js'

const PERMISSION_DENIED = 1

// Phones give a negative number for what they do not know, and browsers give null or NaN.
const known = value => Number.isFinite(value) && value >= 0 ? value : null

export function toFix ({ timestamp, coords }) {
  const speedMps = known(coords.speed)
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    sogKn: speedMps === null ? null : speedMps * KN_PER_MPS,
    cogDeg: known(coords.heading),
    accuracyM: known(coords.accuracy) || null
  }
}

export const toLocationError = ({ code }) => ({ code: code === PERMISSION_DENIED ? 'denied' : 'unavailable' })
