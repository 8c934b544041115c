import { selectActiveBoat } from '../apis/boats.js'
import { selectRemoteWatches } from './remoteSelectors.js'
import { selectOwnWatch } from './selectors.js'

export { dropAnchor, listenToWatch, orderAnchor, weighAnchor } from './actions.js'
export { selectAnchorAlarm, silenceAnchorAlarm } from './alarm.js'
export { isInContact, selectListenedWatch, selectMayOrder, selectRemoteWatches, selectStandbyDevices } from './remoteSelectors.js'
export { anchorHinted } from './remoteSlice.js'
export { selectIsKeepingWatch, selectOwnWatch } from './selectors.js'

/** The watch that this device keeps, which has no `deviceId`, or else another device's on the active boat, or null. */
export function selectShownWatch (state) {
  const boatId = selectActiveBoat(state)?.id
  return selectOwnWatch(state) ?? selectRemoteWatches(state).find(watch => watch.boatId === boatId && !watch.isEnding) ?? null
}
