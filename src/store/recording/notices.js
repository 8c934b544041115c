import { MINUTE_MS } from '../../../lib/time.js'
import { selectIsLeading } from '../queue/selectors.js'
import { atMostEvery, ticked } from '../time/index.js'
import { continueRecording } from './actions.js'
import { selectPlan } from './selectors.js'
import { endNoted } from './slice.js'
import { selectWarnings } from './warnings.js'

const STOPPED_AFTER_MS = 5 * MINUTE_MS
const STOPPED = {
  id: 'tracking-stopped',
  title: 'Tracking stopped',
  body: 'The phone closed Boat Tracker. Open it to go on recording.'
}
const CONTINUE = { id: 'continue-recording', title: 'Continue', opensApp: true }

// With notifications denied these calls fail, and the banners are what is left.
const quietly = promise => promise.catch(() => {})

/** Makes sure that recording never stops, or goes blind, without a sound. */
export function startNotices ({ device, dispatch, getState, listen, watch, until }) {
  const { notifications } = device

  // The system shows this one unless the running app keeps putting it off, so it outlives a kill or a reboot.
  const postpone = () => quietly(notifications.schedule({ ...STOPPED, at: device.now() + STOPPED_AFTER_MS }))
  const keepPostponing = atMostEvery(MINUTE_MS, device, postpone)
  listen(ticked, () => selectPlan(getState()) && keepPostponing())
  watch(state => selectIsLeading(state) && `${!!selectPlan(state)}`, async isLoaded => {
    if (!isLoaded) return
    await quietly(notifications.cancel(STOPPED.id))
    if (selectPlan(getState())) await postpone()
  })

  // An end that was saved has been sounded already.
  let isEndNew = false
  listen(endNoted, () => { isEndNew = true })

  let sounding = []
  watch(selectWarnings, warnings => {
    const audible = warnings.filter(({ isAudible }) => isAudible)
    for (const id of sounding) if (!audible.some(warning => warning.id === id)) quietly(notifications.cancel(id))
    for (const { id, title, message, remedy } of audible) {
      if (sounding.includes(id) || (remedy === 'continue' && !isEndNew)) continue
      quietly(notifications.show({ id, title, body: message, isAudible: true, actions: remedy === 'continue' ? [CONTINUE] : [] }))
    }
    sounding = audible.map(({ id }) => id)
  })

  return notifications.onAction(async actionId => {
    if (actionId !== CONTINUE.id) return
    await until(selectIsLeading)
    await dispatch(continueRecording())
  })
}
