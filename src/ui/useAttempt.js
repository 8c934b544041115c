import { useState } from 'react'

import { describeError } from '../tools/describeError.js'

/** Runs a dialog's work, then `onDone`. Work that resolves to `{ error }` leaves its `failure` to be shown instead. */
export function useAttempt (work, onDone) {
  const [{ isBusy, failure }, setState] = useState({ isBusy: false })

  async function attempt (...args) {
    setState({ isBusy: true })
    const { error } = await work(...args) ?? {}
    setState({ isBusy: false, failure: error && describeError(error) })
    if (!error) onDone()
  }

  return { attempt, isBusy, failure }
}
