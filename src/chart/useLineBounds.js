import { useMemo } from 'react'

import { boundsOf } from '../../lib/chart/view.js'

/** The bounds of a line and, if given, of the boat's position with it; null while there is neither. */
export function useLineBounds ({ settled, tail }, position) {
  // Three points along the settled part's bounds stand for it, so a fix does not go through all of it again.
  const outline = useMemo(() => {
    const [west, south, east, north] = boundsOf(settled) ?? []
    return settled.length > 0 ? [{ lat: south, lon: west }, { lat: north, lon: (west + east) / 2 }, { lat: north, lon: east }] : []
  }, [settled])

  return boundsOf([...outline, ...tail, ...position ? [position] : []])
}
