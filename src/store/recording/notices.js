import { MINUTE_MS } from '../../../lib/time.js'
import { announceStop, announceWarnings } from '../duty/notices.js'
import { selectIsLeading } from '../queue/selectors.js'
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

/** Makes sure that recording never stops, or goes blind, without a sound. */
export function startNotices (context) {
  const { device: { notifications }, dispatch, listen, until } = context
  announceStop(context, { selectIsOn: selectPlan, notice: STOPPED, afterMs: STOPPED_AFTER_MS })

  // An end that was saved has been sounded already.
  let isEndNew = false
  listen(endNoted, () => { isEndNew = true })
  announceWarnings(context, selectWarnings, ({ remedy }) => remedy !== 'continue' ? {} : isEndNew ? { actions: [CONTINUE] } : null)

  return notifications.onAction(async actionId => {
    if (actionId !== CONTINUE.id) return
    await until(selectIsLeading)
    await dispatch(continueRecording())
  })
}
