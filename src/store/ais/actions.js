import { checkReadiness, requestReadiness } from '../readiness/actions.js'
import { selectCanLocate, selectReadiness } from '../readiness/selectors.js'
import { alarmSwitched } from './slice.js'

// Without these, a phone keeps no watch with the screen off. A refusal leaves the alarm on, with a warning.
const askForPermissions = () => async (dispatch, getState) => {
  await dispatch(checkReadiness())
  if (!selectReadiness(getState())?.canRunInBackground) return
  if (!selectCanLocate(getState())) await dispatch(requestReadiness('location'))
}

export const switchCollisionAlarm = isOn => async (dispatch, getState, { persistence }) => {
  dispatch(alarmSwitched(isOn))
  await persistence.flush()
  if (isOn) await dispatch(askForPermissions())
}
