import { hasLeft, nextRest, REST_SHOWS_AFTER_MS, TRIP_ENDS_AFTER_MS } from '../../../lib/fixes/rest.js'
import { isDue, nextDue } from '../../../lib/fixes/schedule.js'
import { REWIND_MS } from '../../../lib/fixes/time.js'
import { MODES } from '../../../lib/track/point.js'
import { fixReceived } from '../position/slice.js'
import { isFull, lastPointOf, withPoint } from '../queue/head.js'
import { encodePage, pageKey, pageOf } from '../queue/pageFormat.js'
import { pointStored } from '../queue/slice.js'
import { selectAccount } from '../session/selectors.js'
import { closeTrip, endRecording, openTrip } from './actions.js'
import { createOutlineRows, outlinePage } from './outline.js'
import { selectPlan, selectStationarySince } from './selectors.js'
import { closedByServer, endNoted, planChanged, restChanged } from './slice.js'

const FIXES_TO_DEPART = 3

/** Turns fixes into stored points, and begins and ends trips by how the boat moves. It uses no timer. */
export function startRecorder ({ device, dispatch, getState, listen, watch, pages, persistence }) {
  const plan = () => selectPlan(getState())
  const head = () => getState().queue.heads[plan().tripId]
  let run = null
  let fixesAway = 0

  watch(state => selectPlan(state)?.tripId, tripId => {
    run = tripId && { tripId, mode: null, dueT: null, rest: null, outlineRow: createOutlineRows(tripId) }
  })

  function store (point, isJump) {
    const { tripId } = run
    const before = head()
    const after = withPoint(before, point, isJump)
    const number = pageOf(before.stored)
    const outline = isFull(before) && before.points.length > 0 ? outlinePage(before, point) : null
    pages.write({
      [pageKey(tripId, number)]: encodePage({ trip: getState().queue.trips[tripId], ...after }),
      ...outline && run.outlineRow(number - 1, outline)
    })
    dispatch(pointStored({ tripId, head: after, outline }))
  }

  function sample ({ point, isJump }) {
    const { mode } = plan()
    const { intervalMs } = MODES[mode]
    const last = lastPointOf(head())
    if (run.mode !== mode) Object.assign(run, { mode, dueT: last && last.t + intervalMs })
    // A minute apart, a jump ashore could pass for sailing. The next good fix takes its place.
    if (point.t <= last?.t || !isDue(run.dueT, point.t) || (isJump && mode === 'normal')) return
    run.dueT = nextDue(run.dueT, point.t, intervalMs)
    store(point, isJump)
  }

  function end (reason, endAt) {
    dispatch(endNoted({ reason, at: device.now(), plan: plan() }))
    dispatch(endRecording(reason, endAt))
  }

  function startOver (endReason, startAt) {
    dispatch(closeTrip(run.tripId, endReason))
    dispatch(openTrip(plan(), { startAt }))
  }

  function pauseAt ({ t, lat, lon }) {
    const ended = plan()
    dispatch(endNoted({ reason: 'stationary', at: device.now(), plan: ended }))
    dispatch(planChanged({ ...ended, tripId: null, restingAt: { lat, lon } }))
    dispatch(closeTrip(ended.tripId, 'stationary', t))
    persistence.flush()
  }

  function noteRest (fix) {
    run.rest = nextRest(run.rest, fix)
    const restMs = run.rest ? fix.point.t - run.rest.since : 0
    const since = restMs >= REST_SHOWS_AFTER_MS ? run.rest.since : null
    if (since !== selectStationarySince(getState())) dispatch(restChanged(since))
    return restMs
  }

  function hasDeparted (fix) {
    fixesAway = !fix.isJump && hasLeft(plan().restingAt, fix) ? fixesAway + 1 : 0
    if (fixesAway < FIXES_TO_DEPART) return false
    fixesAway = 0
    return true
  }

  listen(fixReceived, ({ payload: fix }) => {
    if (!plan()) return
    const { point } = fix
    if (!run) {
      if (!hasDeparted(fix)) return
      dispatch(openTrip(plan(), { startAt: point.t }))
    } else if (point.t < lastPointOf(head())?.t - REWIND_MS) {
      // The clock was set back. In one trip, the new points would interleave with the old.
      startOver('manual', point.t)
    }

    const restMs = fix.isJump ? 0 : noteRest(fix)
    sample(fix)
    if (restMs < TRIP_ENDS_AFTER_MS) return
    if (plan().restartsWhenMoving) pauseAt(point)
    else end('stationary', point.t)
  })

  listen(closedByServer, ({ payload: { tripId, endReason } }) => {
    if (plan()?.tripId !== tripId) return
    // This device's own pause, which a full disk or a kill kept it from saving.
    if (endReason === 'stationary' && plan().restartsWhenMoving) startOver(endReason)
    else end(endReason ?? 'manual')
  })

  // Its points wait for the account that they belong to.
  watch(state => !!selectPlan(state) && selectPlan(state).account !== selectAccount(state), isOrphaned => {
    if (isOrphaned) dispatch(endRecording('manual'))
  })
}
