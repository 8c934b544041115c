import { useSelector } from 'react-redux'

import { presenceOf } from '../../../../lib/presence.js'
import { selectServerNow } from '../../../store/fleet/index.js'
import { selectPlan } from '../../../store/recording/index.js'
import { useTheme } from '../../../styles/index.js'
import { BatteryLevel, PRESENCE_LOOKS, Row } from '../../../ui/index.js'

const RECORDING_HERE = { label: 'Recording on this device', tone: 'ok', icon: 'record-circle-outline' }

/** One of `selectFleet`, with its presence. */
export function BoatRow ({ entry: { boat, status, isActive }, onPress }) {
  const { colors } = useTheme()
  const presence = presenceOf(status, useSelector(selectServerNow))
  const isRecordingHere = useSelector(selectPlan)?.boatId === boat.id
  const { label, tone, icon } = isRecordingHere ? RECORDING_HERE : { ...presence, ...PRESENCE_LOOKS[presence.state] }

  return (
    <Row
      title={boat.name}
      detail={label}
      icon={icon}
      iconColor={colors[tone]}
      right={status?.trip?.state === 'recording' && <BatteryLevel percent={status.batteryPercent} />}
      isSelected={isActive}
      aria-current={isActive}
      onPress={onPress}
    />
  )
}
