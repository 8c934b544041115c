import { selectActiveBoat } from '../apis/boats.js'
import { selectNow } from '../time/index.js'
import { isInContact, selectRemoteWatches } from './remoteSelectors.js'
import { selectOwnWatch } from './selectors.js'

export { dropAnchor, listenToWatch, orderAnchor, weighAnchor } from './actions.js'
export { selectAnchorAlarm, silenceAnchorAlarm } from './alarm.js'
export { isInContact, selectListenedWatch, selectMayOrder, selectRemoteWatches, selectStandbyDevices } from './remoteSelectors.js'
export { anchorHinted } from './remoteSlice.js'
export { selectIsKeepingWatch, selectOwnWatch } from './selectors.js'

/** The watch that this device keeps, which has no `deviceId`, or else another's on the active boat, first one in contact, or null. */
export function selectShownWatch (state) {
  const boatId = selectActiveBoat(state)?.id
  const others = selectRemoteWatches(state).filter(watch => watch.boatId === boatId && !watch.isEnding)
  return selectOwnWatch(state) ?? others.find(watch => isInContact(watch, selectNow(state))) ?? others[0] ?? null
}
