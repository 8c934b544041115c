import { useDispatch, useSelector } from 'react-redux'

import { selectIsCollisionAlarmOn, switchCollisionAlarm } from '../store/ais/index.js'
import { selectReadiness } from '../store/readiness/index.js'
import { SwitchRow } from '../ui/index.js'

export function AlarmRow () {
  const dispatch = useDispatch()
  const isOn = useSelector(selectIsCollisionAlarmOn)
  const isBrowser = useSelector(state => selectReadiness(state)?.canRunInBackground === false)

  return (
    <SwitchRow
      icon={isOn ? 'bell-ring-outline' : 'bell-off-outline'}
      title='Collision alarm'
      detail={`Sounds for any ship that will pass close, ${isBrowser ? 'while this page is open' : 'also with the screen off'}.`}
      value={isOn}
      onChange={value => dispatch(switchCollisionAlarm(value))}
    />
  )
}
