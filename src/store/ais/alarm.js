import { createCollisionAlarm, isClose, levelOf } from '../../../lib/ais/alarm.js'
import { describeThreats } from '../../../lib/ais/words.js'
import { MINUTE_MS, SECOND_MS } from '../../../lib/time.js'
import { holdDuty } from '../duty/hold.js'
import { announceStop, quietly } from '../duty/notices.js'
import { selectAccount } from '../session/selectors.js'
import { selectUnits } from '../settings/slice.js'
import { playOnce, ring, selectRinging } from '../sound/index.js'
import { switchCollisionAlarm } from './actions.js'
import { selectIsCollisionAlarmOn, selectTargets, selectThreats } from './selectors.js'
import { silenceThreats, threatsChanged, trafficChanged } from './slice.js'

const SOUND = 'collision'
const NOTICE_ID = 'collision'
const SILENCE = 'silence-collision'
/** The notification sounds too, in case the horn's volume is down, but not with each blast of a continuous alarm. */
const RENOTIFY_MS = 10 * SECOND_MS

const STOPPED_AFTER_MS = 3 * MINUTE_MS
const STOPPED = {
  id: 'collision-stopped',
  title: 'Collision alarm stopped',
  body: 'The phone closed Boat Tracker. Open it to keep watch.'
}

function toNotice (threats, units) {
  const { title, message: body } = describeThreats(threats, units)
  // The button names what was shown, so a press cannot silence what came after it.
  const silence = { id: `${SILENCE} ${threats[0].mmsi} ${levelOf(threats[0])}`, title: 'Silence' }
  return { id: NOTICE_ID, title, body, actions: [silence] }
}

/** Sounds for the ships that will pass close, with each new look at the traffic. It has no timer. */
export function startCollisionAlarm (context) {
  const { device, dispatch, getState, listen, watch } = context
  let alarm = null
  let shown = null

  function notify (threats, isDue) {
    if (threats.length === 0) {
      if (shown) quietly(device.notifications.cancel(NOTICE_ID))
      shown = null
      return
    }
    const notice = toNotice(threats, selectUnits(getState()))
    const isShownWrong = !shown || !threats.some(threat => threat.mmsi === shown.mmsi) || (isDue && shown.title !== notice.title)
    if (!isShownWrong && !(isDue && Math.abs(device.now() - shown.at) >= RENOTIFY_MS)) return
    shown = { mmsi: threats[0].mmsi, title: notice.title, at: device.now() }
    quietly(device.notifications.show({ ...notice, isAudible: isDue }))
  }

  function judge () {
    const { threats, isDue } = alarm?.judge(selectTargets(getState()), device.now()) ?? { threats: [] }
    if (threats.length > 0 || selectThreats(getState()).length > 0) dispatch(threatsChanged(Object.freeze(threats)))
    const isContinuous = threats.length > 0 && isClose(threats[0])
    if (isContinuous !== selectRinging(getState()).includes(SOUND)) dispatch(ring({ name: SOUND, isOn: isContinuous }))
    if (isDue && !isContinuous) dispatch(playOnce(SOUND))
    notify(threats, isDue)
  }

  watch(selectIsCollisionAlarmOn, isOn => {
    alarm = isOn ? createCollisionAlarm() : null
    judge()
  })
  listen(trafficChanged, judge)

  listen(silenceThreats, ({ payload: threats }) => {
    for (const { mmsi, level } of threats) alarm?.silence(mmsi, level, device.now())
    judge()
  })

  // After a sign-out there would be no switch for it.
  watch(selectAccount, (account, previous) => {
    if (previous && selectIsCollisionAlarmOn(getState())) dispatch(switchCollisionAlarm(false))
  })

  holdDuty(context, {
    name: 'collision',
    isAlarm: true,
    selectPhase: selectIsCollisionAlarmOn,
    // A browser's place is the boat's only while it records, which is a duty of its own.
    describe: () => ({ title: 'Collision alarm on', isWithoutLocation: device.platform === 'web' })
  })
  announceStop(context, { selectIsOn: selectIsCollisionAlarmOn, notice: STOPPED, afterMs: STOPPED_AFTER_MS })

  return device.notifications.onAction(actionId => {
    const [name, mmsi, level] = actionId.split(' ')
    if (name === SILENCE) dispatch(silenceThreats([{ mmsi, level: Number(level) }]))
  })
}
