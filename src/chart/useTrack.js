import { useCallback, useEffect, useMemo } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { toLine } from '../../lib/track/line.js'
import { selectOwnLine } from '../store/recording/index.js'
import { selectTrack, trackClosed, trackOpened, viewTrack } from '../store/tracks/index.js'

const NONE = []

/**
 * A trip's line, kept current while the component is mounted: `{ line, isLoaded, error, onView }`. It comes from
 * the server, or from this device while that records it. `trip` may be null.
 * Hand `onView` the bounds that are in view, and the line gets more detail there.
 */
export function useTrack (trip, shareToken) {
  const dispatch = useDispatch()
  const { id: tripId, boatId } = trip ?? {}
  const ownLine = useSelector(state => tripId && selectOwnLine(state)?.tripId === tripId ? selectOwnLine(state) : null)
  const isOwn = !!ownLine
  const { settled = NONE, tail = NONE, isLoaded, error } = useSelector(state => selectTrack(state, { tripId, shareToken })) ?? {}

  useEffect(() => {
    if (!tripId || isOwn) return
    const source = { tripId, boatId, shareToken }
    dispatch(trackOpened(source))
    return () => { dispatch(trackClosed(source)) }
  }, [dispatch, tripId, boatId, shareToken, isOwn])

  const line = useMemo(() => ({ settled, tail: toLine(tail, settled.slice(-2)) }), [settled, tail])
  // Made anew once the line is loaded, so that a view that was already close gets its detail.
  const onView = useCallback(
    bounds => isLoaded && dispatch(viewTrack({ tripId, shareToken }, bounds)),
    [dispatch, tripId, shareToken, isLoaded]
  )

  return { line: ownLine ?? line, isLoaded: isOwn || isLoaded, error, onView }
}
