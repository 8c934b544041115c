import { useEffect, useMemo } from 'react'
import { shallowEqual, useSelector } from 'react-redux'

import { trackLayers } from '../../lib/chart/layers.js'
import { LEVELS } from '../../lib/chart/style.js'
import { trackShape } from '../../lib/chart/trackShape.js'
import { selectTrack } from '../store/tracks/index.js'
import { useChart, useChartColors } from './chartContext.js'
import { ChartSource } from './surface/ChartSource'
import { useTrack } from './useTrack.js'

/** The vertices of each of `trips`, as far as EarlierTracks has loaded them. */
export function useEarlierLines (trips, shareToken) {
  return useSelector(state => trips.map(({ id }) => selectTrack(state, { tripId: id, shareToken })?.settled).filter(Boolean), shallowEqual)
}

function LineLoader ({ trip, shareToken }) {
  const { view } = useChart()
  const { onView } = useTrack(trip, shareToken)
  useEffect(() => { if (view) onView(view.bounds) }, [view, onView])
  return null
}

/** A link's trips before the one in front, drawn plain. They share one source, since a cruise can have hundreds. */
export function EarlierTracks ({ trips, shareToken }) {
  const colors = useChartColors()
  const lines = useEarlierLines(trips, shareToken)
  const layers = useMemo(() => trackLayers(colors, { isPlain: true }), [colors])
  const data = useMemo(() => ({ type: 'FeatureCollection', features: lines.flatMap(line => trackShape(line, Infinity).features) }), [lines])

  return (
    <>
      {trips.map(trip => <LineLoader key={trip.id} trip={trip} shareToken={shareToken} />)}
      <ChartSource id='track-earlier' data={data} layers={layers} level={LEVELS.areas} />
    </>
  )
}
