/** How services and thunks follow the store. A listener that throws is reported, and stops no other. */
export function createHooks (listeners, getState) {
  const timers = new Set()

  const listen = (trigger, effect) =>
    listeners.startListening({ matcher: trigger.match ?? trigger, effect: action => effect(action) })

  function watch (selector, effect) {
    let value = selector(getState())
    const stop = listen(() => selector(getState()) !== value, () => {
      const previous = value
      value = selector(getState())
      return effect(value, previous)
    })
    effect(value, undefined)
    return stop
  }

  const until = (selector, timeoutMs) => new Promise(resolve => {
    if (selector(getState())) return resolve()
    const timer = timeoutMs && setTimeout(finish, timeoutMs)
    const stop = listen(() => selector(getState()), finish)
    timers.add(timer)
    function finish () {
      clearTimeout(timer)
      timers.delete(timer)
      resolve(stop())
    }
  })

  function stopListening () {
    listeners.clearListeners()
    timers.forEach(timer => clearTimeout(timer))
  }

  return { listen, watch, until, stopListening }
}
