import { SECOND_MS } from '../../../lib/time.js'
import { atMostEvery, ticked } from '../time/index.js'
import { selectDuties } from './selectors.js'
import { dutyChanged } from './slice.js'

const UPDATE_MS = 10 * SECOND_MS

/**
 * Keeps the app running with the screen off, with the location watch and the gateway, for as long as
 * `selectPhase(state)` is truthy. `describe(state)` gives this duty's part of the standing notification,
 * `{title, body?, actions?}`, with `isWithoutLocation` to leave the location watch off. It is asked at each change of
 * phase, every 10 s, and when the returned function is called.
 * `isAlarm` has the sound made ready, and the user warned of whatever could keep it silent.
 */
export function holdDuty ({ device, dispatch, getState, listen, watch }, { name, selectPhase, describe, isAlarm = false }) {
  function update () {
    const state = getState()
    const duty = selectPhase(state) ? { ...describe(state), isAlarm } : undefined
    if (JSON.stringify(duty) !== JSON.stringify(selectDuties(state)[name])) dispatch(dutyChanged({ name, duty }))
  }

  watch(selectPhase, update)
  listen(ticked, atMostEvery(UPDATE_MS, device, update))
  return update
}
