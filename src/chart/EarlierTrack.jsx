import { useMemo } from 'react'
import { shallowEqual, useSelector } from 'react-redux'

import { selectTrack } from '../store/tracks/index.js'
import { ChartTrack } from './ChartTrack.jsx'
import { TrackEnds } from './TrackEnds.jsx'
import { useTrack } from './useTrack.js'

/** A trip that came before the one in front, drawn plain. */
export function EarlierTrack ({ trip, shareToken }) {
  const { line, onView } = useTrack(trip, shareToken)

  return (
    <>
      <ChartTrack id={trip.id} line={line} onView={onView} isPlain />
      <TrackEnds id={trip.id} line={line} hasEnd />
    </>
  )
}

/** The `line` with the vertices of the earlier `trips` before it, as far as their EarlierTracks have loaded them. */
export function useWholeLine (line, trips, shareToken) {
  const earlier = useSelector(state => trips.map(({ id }) => selectTrack(state, { tripId: id, shareToken })?.settled), shallowEqual)
  const settled = useMemo(() => [...earlier.filter(Boolean), line.settled].flat(), [earlier, line.settled])
  return { settled, tail: line.tail }
}
