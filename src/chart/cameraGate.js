const CATCH_UP_MS = 250

/**
 * Keeps the camera's moves from cutting short a gesture or an animation, as they would on both maps.
 * Of the moves asked for meanwhile, the last is made afterwards. `move` takes `{ ..., durationMs }`.
 */
export function createCameraGate (move) {
  let isTouched = false
  let timer = null
  let waiting = null

  function holdFor (ms, catchUpMs = CATCH_UP_MS) {
    clearTimeout(timer)
    timer = setTimeout(() => {
      timer = null
      if (waiting && !isTouched) moveTo({ ...waiting, durationMs: catchUpMs })
    }, ms)
  }

  function moveTo (stop) {
    if (isTouched || (timer && !stop.durationMs)) {
      waiting = { ...waiting, ...stop }
      return
    }
    waiting = null
    if (stop.durationMs) holdFor(stop.durationMs, 0)
    move(stop)
  }

  return {
    moveTo,

    /** The user has moved the chart, and may not have finished. */
    gesture () {
      waiting = null
      holdFor(CATCH_UP_MS)
    },

    touch (isDown) {
      isTouched = isDown
      if (!isDown && waiting) holdFor(CATCH_UP_MS)
    },

    dispose: () => clearTimeout(timer)
  }
}
