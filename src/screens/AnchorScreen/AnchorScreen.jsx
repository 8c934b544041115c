import { useSelector } from 'react-redux'

import { DropButton, DropFields, useDrop } from '../../anchor/index.js'
import { useNow } from '../../hooks/index.js'
import { isInContact, selectRemoteWatches, selectShownWatch } from '../../store/anchor/index.js'
import { selectActiveBoat } from '../../store/apis/boats.js'
import { Banner, EmptyState, Screen } from '../../ui/index.js'
import { Watching } from './components/Watching.jsx'

function Disarmed ({ boat }) {
  const drop = useDrop(boat, 'phone')
  const nowMs = useNow()
  const ending = useSelector(selectRemoteWatches).find(watch => watch.boatId === boat.id && isInContact(watch, nowMs))
  const status = ending
    ? { tone: 'caution', icon: 'timer-sand', title: 'Disarming', message: `Waiting for ${ending.deviceName} to confirm.` }
    : { tone: 'neutral', icon: 'anchor', title: 'Disarmed', message: 'Drop anchor stores where the boat is. You can drag the point afterwards.' }

  return (
    <Screen title='Anchor watch' subtitle={boat.name} footer={<DropButton drop={drop} />}>
      <Banner {...status} />
      <DropFields drop={drop} />
    </Screen>
  )
}

export default function AnchorScreen () {
  const boat = useSelector(selectActiveBoat)
  const watch = useSelector(selectShownWatch)

  if (watch) return <Watching watch={watch} />
  if (boat?.role === 'owner') return <Disarmed boat={boat} />
  const message = boat ? `When ${boat.ownerName} arms one, you see it here and hear its alarm.` : 'Add a boat first, under Boats & sharing.'
  return <Screen title='Anchor watch' subtitle={boat?.name}><EmptyState icon='anchor' title='No anchor watch' message={message} /></Screen>
}
