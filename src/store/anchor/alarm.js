import { createSelector } from '@reduxjs/toolkit'

import { SILENCE_MS } from '../../../lib/anchor/judge.js'
import { ALARMS } from '../../../lib/anchor/words.js'
import { quietly } from '../duty/notices.js'
import { selectIsReady } from '../launch/index.js'
import { ring } from '../sound/index.js'
import { KEEPS_LAST_RESULT, selectNow } from '../time/index.js'
import { orderAnchor } from './actions.js'
import { isInContact, selectMayOrder, selectRemoteWatches } from './remoteSelectors.js'
import { alarmHushed } from './remoteSlice.js'
import { selectOwnWatch } from './selectors.js'

const NOTICE_ID = 'anchor-alarm'
const SILENCE = { id: 'silence-anchor', title: 'Silence' }

// A `key` tells one alarm from the next.
const toAlarm = (watch, kind, at) => ({ watch, kind, key: `${watch.id} ${kind} ${at}` })

// Silenced here alone, a live alarm returns like any other. Lost contact is said once, to a device that relies on it.
function remoteAlarmOf (watch, { listeningTo, hushed }, nowMs) {
  if (watch.isEnding) return null
  const isHeard = isInContact(watch, nowMs)
  const alarm = isHeard
    ? watch.alarm && toAlarm(watch, watch.alarm.kind, watch.alarm.at)
    : watch.id === listeningTo && toAlarm(watch, 'noContact', watch.reportId)
  const hush = hushed[watch.id]
  const isHushed = alarm && hush?.key === alarm.key && (!isHeard || Math.abs(nowMs - hush.at) < SILENCE_MS)
  return isHushed ? null : alarm
}

/** The anchor alarm that sounds on this device, as `{watch, kind, key}`, or null. A drag goes before the others. */
export const selectAnchorAlarm = createSelector(
  [selectOwnWatch, selectRemoteWatches, state => state.remoteAnchor, selectNow],
  (own, others, remote, nowMs) => {
    const alarms = [own?.alarm && toAlarm(own, own.alarm.kind, own.alarm.at), ...others.map(watch => remoteAlarmOf(watch, remote, nowMs))]
    return alarms.find(alarm => alarm?.kind === 'drag') ?? alarms.find(Boolean) ?? null
  },
  KEEPS_LAST_RESULT
)

/** It is quiet here at once. The owner's silence also reaches the device that keeps the watch. */
export const silenceAnchorAlarm = () => (dispatch, getState, { device }) => {
  const alarm = selectAnchorAlarm(getState())
  if (!alarm) return
  const { watch, kind, key } = alarm
  if (watch.deviceId) dispatch(alarmHushed({ watchId: watch.id, key, at: device.now() }))
  if (kind !== 'noContact' && selectMayOrder(getState(), watch)) return dispatch(orderAnchor(watch, { kind: 'silence', alarmAt: watch.alarm.at }))
}

/** Sounds the alarm, with or without a screen or notifications. */
export function startAnchorAlarm ({ device: { notifications }, dispatch, getState, watch, until }) {
  watch(state => selectAnchorAlarm(state)?.key, (key, previousKey) => {
    const alarm = selectAnchorAlarm(getState())
    for (const [kind, { sound }] of Object.entries(ALARMS)) dispatch(ring({ name: sound, isOn: kind === alarm?.kind }))
    if (previousKey) quietly(notifications.cancel(NOTICE_ID))
    if (!alarm) return
    const { title, explain } = ALARMS[alarm.kind]
    quietly(notifications.show({ id: NOTICE_ID, title, body: explain(alarm.watch), isAudible: true, isAlarm: true, actions: [SILENCE] }))
  })

  return notifications.onAction(async actionId => {
    if (actionId !== SILENCE.id) return
    await until(selectIsReady)
    await dispatch(silenceAnchorAlarm())
  })
}
