import { useDispatch, useSelector } from 'react-redux'

import { levelOf } from '../../lib/ais/alarm.js'
import { BLINDNESS, describeApproach, levelNameOf, nameOf } from '../../lib/ais/words.js'
import { selectBlindness, selectIsCollisionAlarmOn, selectThreats, silenceThreats } from '../store/ais/index.js'
import { selectUnits } from '../store/settings/index.js'
import { Banner, Button } from '../ui/index.js'

/** What the collision alarm sounds for, or why it cannot sound. */
export function CollisionBanner () {
  const dispatch = useDispatch()
  const units = useSelector(selectUnits)
  const threats = useSelector(selectThreats)
  const blindness = useSelector(state => selectIsCollisionAlarmOn(state) && selectBlindness(state))
  const silence = targets => dispatch(silenceThreats(targets.map(target => ({ mmsi: target.mmsi, level: levelOf(target) }))))
  const [gravest] = threats

  return (
    <>
      {!!gravest && (
        <Banner
          tone={gravest.danger}
          title={`${levelNameOf(gravest)}: ${nameOf(gravest)}`}
          message={describeApproach(gravest, units)}
          action={{ label: 'Silence', onPress: () => silence([gravest]) }}
        />
      )}
      {threats.length > 1 && <Button kind='text' label={`Silence all ${threats.length} ships`} onPress={() => silence(threats)} />}
      {!!blindness && <Banner tone='caution' {...BLINDNESS[blindness]} />}
    </>
  )
}
