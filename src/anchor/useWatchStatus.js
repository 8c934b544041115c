import { ALARMS, describeDistance } from '../../lib/anchor/words.js'
import { formatDuration } from '../../lib/format.js'
import { useNow } from '../hooks/index.js'
import { isInContact } from '../store/anchor/index.js'

function statusOf (watch, nowMs) {
  const { deviceId, deviceName, state, alarm, silenced, position, pending = [] } = watch
  if (deviceId && !isInContact(watch, nowMs)) {
    const message = `Last heard ${formatDuration(nowMs - watch.contactAt)} ago. Its alarm cannot reach this device.`
    return { tone: 'danger', icon: 'lan-disconnect', title: `No contact with ${deviceName}`, message }
  }
  if (alarm) return { tone: 'danger', title: ALARMS[alarm.kind].title, message: ALARMS[alarm.kind].explain(watch) }
  if (silenced) return { tone: 'danger', title: `${ALARMS[silenced].title}, silenced`, message: 'It sounds again after 5 minutes if nothing has changed.' }
  if (state === 'arming' || !position) {
    const message = pending.length > 0 ? `Waiting for ${deviceName} to confirm.` : 'Waiting for a position good to 30 m.'
    return { tone: 'caution', icon: 'timer-sand', title: 'Not watching yet', message }
  }
  if (pending.length > 0) return { tone: 'caution', icon: 'timer-sand', title: 'Armed', message: `Waiting for ${deviceName} to confirm the change.` }
  return { tone: 'ok', icon: 'anchor', title: 'Armed', message: describeDistance(watch) }
}

/** A Banner's props for a watch. It reads "Armed" only once the device that keeps it is judging fixes. */
export const useWatchStatus = watch => statusOf(watch, useNow())
