import { backoffMs } from '../../../lib/backoff.js'
import { PING_MS } from '../../../lib/live.js'
import { SECOND_MS } from '../../../lib/time.js'

const CONNECT_MS = 20 * SECOND_MS
const SILENCE_MS = 2 * PING_MS + 5 * SECOND_MS
const PROBE_MS = 5 * SECOND_MS
// With the probe, this stays under the 15 s after which a racing boat is called out of contact.
const RACE_QUIET_MS = 7 * SECOND_MS

function parse (text) {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

/**
 * Keeps one `/live` socket open until `stop()`. `hello()` gives its first message.
 * `onLost(code)` is awaited before each new attempt, and answers true if it removed the cause.
 * While `showsRace()`, a quiet socket is tested early, so that the viewer's own outage does not pass for the boat's.
 */
export function keepConnected ({ device, serverUrl, hello, onMessage, onLost, showsRace }) {
  let attempt = null
  let timer
  let failures = 0
  let isStopped = false

  function after (ms, task) {
    clearTimeout(timer)
    timer = setTimeout(task, ms)
  }

  function abandon () {
    const { socket } = attempt ?? {}
    attempt = null
    clearTimeout(timer)
    socket?.close()
  }

  async function lose (code) {
    abandon()
    const isCured = await onLost(code)
    if (isStopped || attempt) return
    failures++
    if (isCured && failures === 1) connect()
    else after(backoffMs(failures), connect)
  }

  function probe () {
    attempt.isProbed = true
    if (attempt.isReady) attempt.socket.send(JSON.stringify({ type: 'ping' }))
    after(PROBE_MS, lose)
  }

  function receive (message) {
    if (!message?.type) return
    // A server that greets and then fails must still be retried ever more slowly.
    if (message.type !== 'ready') failures = 0
    Object.assign(attempt, { isReady: true, isProbed: false })
    after(RACE_QUIET_MS, () => showsRace() ? probe() : after(SILENCE_MS - RACE_QUIET_MS, lose))
    onMessage(message)
  }

  function connect () {
    const own = attempt = {}
    // A dead socket can take minutes to close, so its last words are not waited for and not listened to.
    const whileCurrent = handler => value => attempt === own && handler(value)
    after(CONNECT_MS, lose)
    try {
      own.socket = device.openSocket(`${serverUrl.replace(/^http/i, 'ws')}/live`, {
        onOpen: whileCurrent(() => own.socket.send(JSON.stringify(hello()))),
        onMessage: whileCurrent(text => receive(parse(text))),
        onClose: whileCurrent(lose)
      })
    } catch {
      // Browsers throw on an address that they will not open, such as plain ws: from an https: page.
      after(0, lose)
    }
  }

  connect()

  return {
    /** The network may have changed: stop waiting, and make an open socket prove that it still works. */
    retry () {
      if (isStopped) return
      failures = 0
      if (!attempt) connect()
      else if (!attempt.isProbed) probe()
    },

    stop () {
      isStopped = true
      abandon()
    }
  }
}
