import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { between } from '../../lib/chart/boatShape.js'
import { metresPerPx } from '../../lib/chart/view.js'
import { distanceM, unwrapLon } from '../../lib/geo.js'

const GLIDE_MS = 900
const MAX_STEPS = 27
const STEP_PX = 0.75
const STEP_DEG = 2
// Further than this the boat was not seen to sail, and it is put there at once.
const MAX_GLIDE_PX = 400

// Only as many redraws as the eye can tell apart: at the usual zoom, a fix costs one.
function countSteps (from, to, zoom) {
  const px = distanceM(from, to) / metresPerPx(to.lat, zoom)
  if (px > MAX_GLIDE_PX) return 1
  const turnDeg = from.cogDeg == null || to.cogDeg == null ? 0 : Math.abs(unwrapLon(to.cogDeg, from.cogDeg) - from.cogDeg)
  return Math.min(MAX_STEPS, Math.ceil(Math.max(px / STEP_PX, turnDeg / STEP_DEG)))
}

/** `position` (always or never null), reached smoothly from the one before. It trails the newest fix by under a second, and never leads it. */
export function useGlide (position, zoom) {
  const [shown, setShown] = useState(position)
  const reached = useRef(position)
  const stepsTo = useEffectEvent(to => zoom == null ? 1 : Math.max(1, countSteps(reached.current, to, zoom)))

  useEffect(() => {
    if (!position) return
    const from = reached.current
    const steps = stepsTo(position)
    let step = 0
    let timer = null

    function advance () {
      reached.current = between(from, position, ++step / steps)
      setShown(reached.current)
      if (step < steps) timer = setTimeout(advance, GLIDE_MS / steps)
    }

    advance()
    return () => clearTimeout(timer)
  }, [position])

  return shown
}
