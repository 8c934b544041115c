import { createSelector } from '@reduxjs/toolkit'

import { CONTACT_LASTS_MS } from '../../../lib/anchor/watch.js'
import { selectBoats } from '../apis/boats.js'
import { selectIsLeading } from '../queue/selectors.js'
import { selectDeviceId } from '../settings/slice.js'
import { selectNow } from '../time/index.js'

export const isInContact = ({ contactAt }, nowMs) => nowMs - contactAt < CONTACT_LASTS_MS

// Another tab of this browser has the same id, and is as good as another device.
const selectOtherDevices = createSelector(
  [state => state.remoteAnchor.devices, state => selectIsLeading(state) && selectDeviceId(state)],
  (devices, ownId) => devices.filter(({ deviceId }) => deviceId !== ownId)
)

function toWatch ({ boatId, deviceId, deviceName, contactAt, reportId, watch, orders }) {
  const arming = !watch && orders.find(({ kind }) => kind === 'arm')
  if (!watch && !arming) return []
  const known = watch ?? {
    id: arming.watchId, boatId, lat: null, lon: null, radiusM: arming.radiusM, armedBy: arming.armedBy, state: 'arming', alarm: null
  }
  const pending = orders.filter(({ watchId }) => watchId === known.id)
  return { ...known, deviceId, deviceName, contactAt, reportId, pending, isEnding: pending.some(({ kind }) => kind === 'disarm') }
}

/**
 * The watches that other devices keep or have been asked to, each with `deviceId`, `deviceName`, `contactAt`, and the
 * `pending` orders that it has not confirmed. One that `isEnding` has been asked to disarm.
 */
export const selectRemoteWatches = createSelector([selectOtherDevices], devices => devices.flatMap(toWatch))

/** The boat's own devices that can be armed now. */
export const selectStandbyDevices = (state, boatId) =>
  selectOtherDevices(state).filter(device => device.boatId === boatId && device.isStandingBy && isInContact(device, selectNow(state)))

/** Crew see a watch and hear its alarm, but cannot change it. */
export const selectMayOrder = (state, { boatId, deviceId }) => !deviceId || selectBoats(state)?.find(({ id }) => id === boatId)?.role !== 'viewer'

export const selectListenedWatch = state =>
  selectRemoteWatches(state).find(({ id, isEnding }) => id === state.remoteAnchor.listeningTo && !isEnding) ?? null

/** Whether this device stays awake and connected to repeat another's alarm. */
export const selectIsListening = state => selectListenedWatch(state) !== null
