import { isAnyOf } from '@reduxjs/toolkit'

import { backoffMs } from '../../../lib/backoff.js'
import { MINUTE_MS } from '../../../lib/time.js'
import { selectBoats } from '../apis/boats.js'
import { isRetryHint, selectIsVisible } from '../launch/index.js'
import { selectAccount, selectIsSignedIn } from '../session/selectors.js'
import { runRound } from './round.js'
import { selectUnsentCount } from './selectors.js'
import { rowsDropped, syncChanged, syncWanted } from './slice.js'

const REFRESH_MS = 2 * MINUTE_MS

/** Loads the account's items, and syncs them whenever there may be something new on either side. */
export function startSync (context) {
  const { device, dispatch, getState, listen, watch, persistence, itemRows, delayLaunch } = context
  let isRunning = false
  let isWanted = false
  let isStopped = false
  let failures = 0
  let timer

  async function tryRound () {
    const account = selectAccount(getState())
    dispatch(syncChanged({ isSyncing: true }))
    const error = await device.tabs.exclusive('sync', () => runRound(context, account))
      .then(() => null, ({ status, code, message }) => ({ status, code, message }))
    failures = error ? failures + 1 : 0
    if (selectAccount(getState()) !== account) return
    dispatch(syncChanged({ isSyncing: false, error, ...!error && { syncedAt: device.now() } }))
  }

  const isDue = () => !isStopped && isWanted && selectIsSignedIn(getState())

  async function sync () {
    isWanted = true
    if (isRunning) return
    isRunning = true
    clearTimeout(timer)
    while (isDue()) {
      isWanted = false
      await tryRound()
    }
    isRunning = false
    if (!isStopped) timer = setTimeout(syncIfOfUse, failures > 0 ? backoffMs(failures, REFRESH_MS) : REFRESH_MS)
  }

  // With the screen off nobody looks, so only a waiting write is worth the radio.
  const syncIfOfUse = () => (selectIsVisible(getState()) || selectUnsentCount(getState()) > 0) && sync()

  watch(selectAccount, (account, previous) => {
    dispatch(rowsDropped())
    // A failure leaves copies that only this account can open, and its next sign-out tries again.
    if (previous) itemRows.dropCopies(previous).catch(() => {})
    if (account) delayLaunch(persistence.readSurely(() => itemRows.load(account)))
  })
  watch(state => selectIsSignedIn(state) && selectAccount(state), account => account && sync())
  watch(selectBoats, (boats, earlier) => boats && earlier && sync())
  listen(isAnyOf(syncWanted, isRetryHint), sync)

  return () => {
    isStopped = true
    clearTimeout(timer)
  }
}
