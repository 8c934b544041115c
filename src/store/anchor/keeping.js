// What can be done to the watch that this device keeps, whoever asks for it.
import { isSound } from '../../../lib/anchor/judge.js'
import { SECOND_MS } from '../../../lib/time.js'
import { quietly } from '../duty/notices.js'
import { selectFix } from '../position/selectors.js'
import { selectAccount } from '../session/selectors.js'
import { ensureDeviceId } from '../settings/slice.js'
import { playOnce } from '../sound/index.js'
import { selectOwnWatch } from './selectors.js'
import { alarmSilenced, circleChanged, watchArmed, watchEnded } from './slice.js'

const FIX_LASTS_MS = 5 * SECOND_MS

/** Without `lat` and `lon` the anchor is dropped where the boat is, or else at the next good fix. */
export const armHere = ({ id, boatId, lat = null, lon = null, radiusM, armedBy }) => (dispatch, getState, { device }) => {
  const fix = selectFix(getState())
  const isFixGood = fix && isSound(fix) && Math.abs(device.now() - fix.receivedAt) <= FIX_LASTS_MS
  const place = lat === null && isFixGood ? { lat: fix.point.lat, lon: fix.point.lon } : { lat, lon }
  dispatch(ensureDeviceId())
  dispatch(watchArmed({ watch: { id: id ?? device.newId(), account: selectAccount(getState()), boatId, ...place, radiusM, armedBy }, at: device.now() }))
}

/** Says aloud that a watch ended without anyone here asking for it, also where notifications are denied or muted. */
export const announceEnd = body => (dispatch, getState, { device }) => {
  dispatch(playOnce('notice'))
  quietly(device.notifications.show({ id: 'anchor-ended', title: 'Anchor watch ended', body, isAudible: true }))
}

/** Each order names its watch, and a silence its alarm, so that one which comes late cannot touch a newer one. */
export const carryOut = (boatId, { id, kind, watchId, alarmAt, ...circle }) => (dispatch, getState, { device }) => {
  const watch = selectOwnWatch(getState())
  if (kind === 'arm') return watch ? undefined : dispatch(armHere({ id: watchId, boatId, ...circle }))
  if (watch?.id !== watchId) return
  if (kind === 'change') dispatch(circleChanged(circle))
  if (kind === 'silence' && watch.alarm?.at === alarmAt) dispatch(alarmSilenced(device.now()))
  if (kind === 'disarm') dispatch(watchEnded())
}
