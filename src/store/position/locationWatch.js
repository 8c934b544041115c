import { createFixChooser } from '../../../lib/fixes/chooser.js'
import { instrumentsAt } from '../../../lib/instruments.js'
import { SECOND_MS } from '../../../lib/time.js'
import { selectTrafficNeedsFixes } from '../ais/ownMotion.js'
import { selectDutyNeedsLocation } from '../duty/selectors.js'
import { gatewayHeard } from '../gateway/slice.js'
import { selectIsVisible } from '../launch/index.js'
import { selectReadiness } from '../readiness/selectors.js'
import { atMostEvery, ticked, tickIfDue } from '../time/index.js'
import { selectSilenceMs } from './selectors.js'
import { fixReceived, locationFailed, watchChanged } from './slice.js'

const REWATCH_MS = 30 * SECOND_MS

const selectIsLocationNeeded = state =>
  selectDutyNeedsLocation(state) || selectTrafficNeedsFixes(state) || (state.position.isWantedOnScreen && selectIsVisible(state))

const selectPermission = state => `${selectReadiness(state)?.location} ${selectReadiness(state)?.isLocationOn}`

/** The app's one location watch. Whatever needs fixes listens for `fixReceived`. */
export function startLocationWatch ({ device, dispatch, getState, listen, watch }) {
  const chooser = createFixChooser({ hasOwnReceiver: !!device.location })
  let stop = null

  function take (choose, raw) {
    const { twsKn, twaDeg, depthM } = instrumentsAt(getState().gateway.latest, device.now(), raw.sogKn)
    for (const fix of choose({ twsKn, twaDeg, depthM, ...raw }, device.now())) dispatch(fixReceived(fix))
    dispatch(tickIfDue())
  }

  const onFix = raw => take(chooser.own, raw)

  listen(gatewayHeard, ({ payload: { readings } }) => {
    if (!selectIsLocationNeeded(getState())) return
    for (const reading of readings) if (reading.kind === 'fix') take(chooser.gateway, reading)
  })

  function rewatch () {
    stop?.()
    stop = selectIsLocationNeeded(getState())
      ? device.location?.watch(onFix, ({ code }) => dispatch(locationFailed(code)))
      : null
  }

  watch(selectIsLocationNeeded, isNeeded => {
    dispatch(watchChanged(isNeeded ? device.now() : null))
    rewatch()
  })

  // A watch that began without permission, or with location switched off, stays dead on Android.
  watch(selectPermission, () => stop && rewatch())
  const rewatchAfterSilence = atMostEvery(REWATCH_MS, device, rewatch)
  listen(ticked, () => selectSilenceMs(getState()) >= REWATCH_MS && rewatchAfterSilence())

  return () => stop?.()
}
