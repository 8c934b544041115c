import { boundsContain, boundsOf, growBounds } from '../../../lib/chart/view.js'
import { keyOf, selectTrack, trackFocused } from './slice.js'

// The area asked for is twice the view across, so that a pan does not need a new one at once.
const FOCUS_MARGIN = 0.5
// It serves until the view is this many times smaller.
const MAX_FOCUS_VIEWS = 6

const sizeDeg = ([west, south, east, north]) => Math.max(east - west, north - south)

function chooseFocus ({ settled, focus }, view) {
  if (focus && boundsContain(focus, view) && sizeDeg(focus) < MAX_FOCUS_VIEWS * sizeDeg(view)) return focus
  const wanted = growBounds(view, FOCUS_MARGIN)
  return sizeDeg(wanted) < sizeDeg(boundsOf(settled)) ? wanted : null
}

/** Says which area of a line is in view. Where the server has more detail for it, that is fetched. */
export const viewTrack = (source, view) => (dispatch, getState) => {
  const track = selectTrack(getState(), source)
  if (!track?.isPartial || track.settled.length === 0) return
  const focus = chooseFocus(track, view)
  if (focus !== track.focus) dispatch(trackFocused({ key: keyOf(source), focus }))
}
