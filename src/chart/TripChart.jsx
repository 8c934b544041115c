import { useState } from 'react'

import { ChartButton } from './ChartButton.jsx'
import { FitCamera } from './ChartCamera.jsx'
import { ChartTrack } from './ChartTrack.jsx'
import { ChartView } from './ChartView.jsx'
import { SpeedLegend } from './SpeedLegend.jsx'
import { TrackEnds } from './TrackEnds.jsx'
import { TrackNotice } from './TrackNotice.jsx'
import { useLineBounds } from './useLineBounds.js'
import { useTrack } from './useTrack.js'

/** A trip's line, fitted to the view. With `shareToken` it is a link's trip. The other props go to ChartView. */
export function TripChart ({ trip, shareToken, ...chart }) {
  const track = useTrack(trip, shareToken)
  const bounds = useLineBounds(track.line)
  const [movedTripId, setMovedTripId] = useState(null)
  const isFitted = movedTripId !== trip.id
  const refit = () => setMovedTripId(null)

  return (
    <ChartView
      buttons={bounds && <ChartButton icon='map-marker-path' label='Show the whole trip' isOn={isFitted} onPress={refit} />}
      legends={<SpeedLegend line={track.line} />}
      footer={<TrackNotice track={track} emptyMessage='This trip has no positions.' />}
      onGesture={() => setMovedTripId(trip.id)}
      {...chart}
    >
      {bounds && isFitted && <FitCamera key={trip.id} bounds={bounds} />}
      <ChartTrack id='trip' line={track.line} onView={track.onView} />
      <TrackEnds id='trip' line={track.line} hasEnd />
    </ChartView>
  )
}
