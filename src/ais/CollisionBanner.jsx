import { useDispatch, useSelector } from 'react-redux'

import { levelOf } from '../../lib/ais/alarm.js'
import { BLINDNESS, describeThreats } from '../../lib/ais/words.js'
import { selectBlindness, selectIsCollisionAlarmOn, selectThreats, silenceThreats } from '../store/ais/index.js'
import { selectUnits } from '../store/settings/index.js'
import { Banner, Button } from '../ui/index.js'

/** What the collision alarm sounds for, or why it cannot sound. `canSilenceAll` is for where all are listed. */
export function CollisionBanner ({ canSilenceAll }) {
  const dispatch = useDispatch()
  const units = useSelector(selectUnits)
  const threats = useSelector(selectThreats)
  const blindness = useSelector(state => selectIsCollisionAlarmOn(state) && selectBlindness(state))
  const silence = targets => dispatch(silenceThreats(targets.map(target => ({ mmsi: target.mmsi, level: levelOf(target) }))))
  const [gravest] = threats
  const { title, message } = gravest ? describeThreats(threats, units) : {}

  return (
    <>
      {!!gravest && (
        <Banner
          tone={gravest.danger}
          title={title}
          message={message}
          action={{ label: 'Silence', onPress: () => silence([gravest]) }}
        />
      )}
      {canSilenceAll && threats.length > 1 && (
        <Button kind='text' label={`Silence these ${threats.length} ships`} onPress={() => silence(threats)} />
      )}
      {!!blindness && <Banner tone='caution' {...BLINDNESS[blindness]} />}
    </>
  )
}
