import { formatDistance, formatDuration } from '../../../lib/format.js'
import { MINUTE_MS, SECOND_MS } from '../../../lib/time.js'
import { MODES } from '../../../lib/track/point.js'
import { selectIsVisible } from '../launch/index.js'
import { selectFix } from '../position/selectors.js'
import { selectIsLeading } from '../queue/selectors.js'
import { selectUnits } from '../settings/slice.js'
import { atMostEvery, selectNow, ticked } from '../time/index.js'
import { stopRecording } from './actions.js'
import { selectIsOnDuty, selectPlan, selectRecordingTrip } from './selectors.js'
import { serviceAnswered } from './slice.js'
import { selectRecordingStatus } from './status.js'

const UPDATE_MS = 10 * SECOND_MS

const ASK = { id: 'ask-to-stop', title: 'Stop' }
const CONFIRM = { id: 'stop-recording', title: 'Stop and end the trip' }
const KEEP = { id: 'keep-recording', title: 'Keep recording' }
const QUESTION = { title: 'Stop recording?', body: 'The crew will no longer see the boat.', actions: [KEEP, CONFIRM] }

function describe (state) {
  const plan = selectPlan(state)
  if (!plan) return { title: 'Trip ended', body: 'Sending the last points', actions: [] }
  const { text } = selectRecordingStatus(state)
  const trip = selectRecordingTrip(state)
  if (!trip) return { title: 'Waiting for the boat to move', body: text, actions: [ASK] }
  const elapsedMs = (selectFix(state)?.point.t > trip.startAt ? selectFix(state).point.t : selectNow(state)) - trip.startAt
  const figures = `${formatDuration(elapsedMs)} · ${formatDistance(trip.distanceNm, selectUnits(state))}`
  return { title: `Recording in ${MODES[plan.mode].label} mode`, body: `${figures} · ${text}`, actions: [ASK] }
}

/** Keeps the app running with the screen off, and its standing notification current. */
export function startBackgroundService ({ device, dispatch, getState, listen, watch, until }) {
  let shown = null
  let askedAt = null
  let lastCall = Promise.resolve()

  async function apply () {
    const state = getState()
    const isAsking = selectPlan(state) && askedAt !== null && Math.abs(device.now() - askedAt) < MINUTE_MS
    const notice = selectIsOnDuty(state) ? isAsking ? QUESTION : describe(state) : null
    const text = notice && notice.title + notice.body
    if (text === shown) return
    const isDone = await (notice ? device.service.show(notice) : device.service.stop()).then(() => true, () => false)
    if (isDone) shown = text
    // An update that fails leaves the service running.
    const isRunning = !notice || shown !== null
    if (isRunning === state.recording.isServiceRefused) dispatch(serviceAnswered(isRunning))
  }

  // In turn, so that a slow start is never overtaken by the stop that follows it.
  const update = () => (lastCall = lastCall.then(apply))

  watch(state => `${selectIsOnDuty(state)} ${selectPlan(state)?.mode} ${selectPlan(state)?.tripId} ${selectIsVisible(state)}`, update)
  listen(ticked, atMostEvery(UPDATE_MS, device, update))

  return device.notifications.onAction(async actionId => {
    if (![ASK.id, CONFIRM.id, KEEP.id].includes(actionId)) return
    await until(selectIsLeading)
    askedAt = actionId === ASK.id ? device.now() : null
    if (actionId === CONFIRM.id) await dispatch(stopRecording())
    await update()
  })
}
