import { useDispatch, useSelector } from 'react-redux'

import { ChartBoat, ChartButton } from '../chart/index.js'
import { selectActiveEntry, selectBoatIdAboard, selectFleet } from '../store/fleet/index.js'
import { requestReadiness, selectCanLocate } from '../store/readiness/index.js'
import { useNotice } from '../ui/index.js'

function Boats ({ camera }) {
  const placed = useSelector(selectFleet).filter(({ position }) => position)

  return placed.map(({ boat, position, staleMs, isActive }) => (
    <ChartBoat
      key={boat.id}
      id={boat.id}
      name={boat.name}
      position={position}
      staleMs={staleMs}
      isMain={isActive}
      isNamed={placed.length > 1}
      isFollowed={isActive && camera.mode === 'boat'}
    />
  ))
}

function CompassButton ({ camera }) {
  const dispatch = useDispatch()
  const notify = useNotice()
  const boat = useSelector(state => selectActiveEntry(state)?.boat)
  const hasPosition = useSelector(state => !!selectActiveEntry(state)?.position)
  const isAboard = useSelector(selectBoatIdAboard) === boat?.id
  const canLocate = useSelector(selectCanLocate)

  function centre () {
    camera.setMode('boat')
    if (isAboard && !canLocate) dispatch(requestReadiness('location'))
    else if (!hasPosition) notify(isAboard ? 'Waiting for a GPS fix.' : `${boat.name} shows here once a trip is recorded.`)
  }

  const isFollowing = hasPosition && camera.mode === 'boat'
  return boat && <ChartButton icon='compass-outline' label='Centre on the boat' isOn={isFollowing} onPress={centre} />
}

/** Every boat with a position, the active one on top, and the compass button that goes to it. */
export const boats = { key: 'boats', Layers: Boats, Buttons: CompassButton }
