import { Fragment, useState } from 'react'

import {
  ChartButton, ChartTrack, ChartView, FitCamera, SpeedLegend, TrackEnds, useCameraMode, useLineBounds
} from '../chart/index.js'
import { ReplayBoat } from './ReplayBoat.jsx'
import { ReplayNotice } from './ReplayNotice.jsx'

export function ReplayChart ({ player, boats, mainIndex, serverUrl }) {
  const { mode, setMode, onGesture } = useCameraMode('all')
  const [is3d, setIs3d] = useState(false)
  const { line } = boats[mainIndex]
  const bounds = useLineBounds(line)

  function show (nextMode, isIn3d) {
    setMode(nextMode)
    setIs3d(isIn3d)
  }

  const buttons = (
    <>
      <ChartButton icon='video-3d' label='3D view' isOn={is3d} onPress={() => show('boat', !is3d)} />
      <ChartButton icon='compass-outline' label='Follow the boat' isOn={mode === 'boat'} onPress={() => show('boat', is3d)} />
      <ChartButton icon='map-marker-path' label='Show the whole trip' isOn={mode === 'all'} onPress={() => show('all', false)} />
    </>
  )

  return (
    <ChartView
      serverUrl={serverUrl}
      buttons={buttons}
      legends={<SpeedLegend line={line} />}
      footer={<ReplayNotice player={player} index={mainIndex} line={line} />}
      onGesture={onGesture}
    >
      {bounds && mode === 'all' && <FitCamera bounds={bounds} />}
      <TrackEnds id='replay' line={line} hasEnd />
      {boats.map((boat, index) => (
        <Fragment key={boat.id}>
          <ChartTrack id={`replay-${boat.id}`} line={boat.line} isPlain={index !== mainIndex} onView={boat.onView} />
          <ReplayBoat
            {...{ player, boat, index, is3d }}
            isMain={index === mainIndex}
            isNamed={boats.length > 1}
            isFollowed={index === mainIndex && mode === 'boat'}
          />
        </Fragment>
      ))}
    </ChartView>
  )
}
