import dayjs from 'dayjs'

import { formatTripDate } from '../tools/tripFacts.js'

/** Wed 13 Jan, 14:05 */
export const formatExpiry = time => dayjs(time).format('ddd D MMM, HH:mm')

export const formatRadius = radiusM => radiusM < 1000 ? `${radiusM} m` : `${radiusM / 1000} km`

export const hostOf = serverUrl => serverUrl.replace(/^https?:\/\//, '')

/** What a link shows. `trip` is the one that it was made for, where that is known. */
export function nameLink ({ tripId, followNextTrips }, trip) {
  if (!tripId) return 'Next trips'
  const name = trip ? `${formatTripDate(trip)}, ${dayjs(trip.startAt).format('HH:mm')}` : 'One trip'
  return followNextTrips ? `${name} and later trips` : name
}

export const describeLink = ({ expiresAt, hideRadiusM }) => [
  expiresAt ? `Works until ${formatExpiry(expiresAt)}` : 'Works until you revoke it',
  hideRadiusM && `Hides ${formatRadius(hideRadiusM)} around start and end`
].filter(Boolean).join(' · ')
