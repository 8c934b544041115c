/** The server's time in ms. It keeps running from wherever it is set. */
export function createClock (startAt) {
  let offsetMs = startAt === undefined ? 0 : startAt - Date.now()
  return {
    now: () => Date.now() + offsetMs,
    set (ms) { offsetMs = ms - Date.now() },
    advance (ms) { offsetMs += ms }
  }
}
