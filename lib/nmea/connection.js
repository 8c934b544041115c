import { backoffMs } from '../backoff.js'
import { SECOND_MS } from '../time.js'

const MAX_WAIT_MS = 10 * SECOND_MS

/**
 * Stays connected to an NmeaSource, which is `{ connect(address, { onOpen, onText, onClose }) -> close }`.
 * A source makes one attempt, and calls `onClose(reason)` when that fails or ends.
 *
 * `onState` gets `{ state: 'open' }`, or `{ state: 'failed', reason }`. A socket that has lost its other end
 * stays open and says nothing, so one that is silent for `stallMs` is replaced.
 */
export function keepConnected (source, address, { stallMs, onText, onState }) {
  let failures = 0
  let timer
  let attempt = null

  function after (delayMs, task) {
    clearTimeout(timer)
    timer = setTimeout(task, delayMs)
  }

  function stop () {
    clearTimeout(timer)
    const ended = attempt
    attempt = null
    ended?.close()
  }

  function fail (reason) {
    stop()
    after(backoffMs(++failures, MAX_WAIT_MS), connect)
    onState({ state: 'failed', reason })
  }

  function connect () {
    const mine = attempt = {}
    const whileCurrent = handler => value => attempt === mine && handler(value)
    const awaitText = () => after(stallMs, () => fail('It sends nothing.'))
    awaitText()
    mine.close = source.connect(address, {
      onOpen: whileCurrent(() => onState({ state: 'open' })),
      onClose: whileCurrent(fail),
      onText: whileCurrent(text => {
        failures = 0
        awaitText()
        onText(text)
      })
    })
  }

  connect()
  return { stop, retryNow: () => attempt ?? connect() }
}
