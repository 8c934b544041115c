// React Native runs timers on display frames, so even a delay of 0 takes one.
const FRAME_MS = 16

/** The app's JS timers. They run only when the process asks for the next one. */
export function createTimers (clock) {
  const timers = new Map()
  let lastId = 0

  const add = repeats => (callback, delayMs, ...args) => {
    const id = ++lastId
    const periodMs = Math.max(FRAME_MS, delayMs || 0)
    const timer = {
      at: clock.now + periodMs,
      run () {
        if (repeats) timer.at = clock.now + periodMs
        else timers.delete(id)
        callback(...args)
      }
    }
    timers.set(id, timer)
    return id
  }
  const clear = id => { timers.delete(id) }

  return {
    globals: { setTimeout: add(false), setInterval: add(true), clearTimeout: clear, clearInterval: clear },

    next () {
      let first = null
      for (const timer of timers.values()) if (!first || timer.at < first.at) first = timer
      return first
    }
  }
}
