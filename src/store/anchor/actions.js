// These resolve to `{error}`, which is absent on success.
import { takeLead } from '../queue/actions.js'
import { checkReadiness, ensureLocation } from '../readiness/actions.js'
import { selectReadiness } from '../readiness/selectors.js'
import { armHere, carryOut } from './keeping.js'
import { listeningChanged, orderPlaced } from './remoteSlice.js'
import { selectOwnWatch } from './selectors.js'

/**
 * Gives a watch an order: `{kind: 'change', lat?, lon?, radiusM?}`, `{kind: 'silence', alarmAt}` or `{kind: 'disarm'}`.
 * This device's own watch obeys at once and offline. Another's does when it next reports.
 */
export const orderAnchor = ({ id: watchId, boatId, deviceId }, details) => async (dispatch, getState, { device, server, persistence }) => {
  const order = { id: device.newId(), watchId, ...details }
  if (!deviceId) {
    dispatch(carryOut(boatId, order))
    await persistence.flush()
    return {}
  }
  const { error } = await server.request({ method: 'POST', path: `/boats/${boatId}/anchor/${deviceId}/orders`, body: order })
  if (error) return { error }
  if (order.kind === 'disarm' && getState().remoteAnchor.listeningTo === watchId) dispatch(listeningChanged(null))
  dispatch(orderPlaced({ deviceId, order }))
  return {}
}

/** Keeps this device awake and connected for another's watch, or with null for none. */
export const listenToWatch = watchId => async (dispatch, getState) => {
  dispatch(listeningChanged(watchId))
  await dispatch(checkReadiness())
  return watchId && selectReadiness(getState())?.canRunInBackground ? dispatch(ensureLocation('Staying awake')) : {}
}

/** Arms this device or, with `deviceId`, asks that one to arm and listens to it. */
export const dropAnchor = ({ boatId, deviceId, ...circle }) => async (dispatch, getState, { device, persistence }) => {
  if (deviceId) {
    const id = device.newId()
    const { error } = await dispatch(orderAnchor({ id, boatId, deviceId }, { kind: 'arm', ...circle }))
    // If location is refused, the watch is kept all the same, and the warnings say why this phone may miss it.
    if (!error) await dispatch(listenToWatch(id))
    return { error }
  }
  const { error } = await dispatch(ensureLocation('Anchor watch'))
  if (error) return { error }
  await dispatch(takeLead())
  if (!selectOwnWatch(getState())) dispatch(armHere({ boatId, ...circle }))
  await persistence.flush()
  return {}
}

/** Disarms this device, and waits up to `withinMs` for the server to hear of it. */
export const weighAnchor = ({ withinMs }) => async (dispatch, getState, { until }) => {
  const watch = selectOwnWatch(getState())
  if (!watch) return
  await dispatch(orderAnchor(watch, { kind: 'disarm' }))
  await until(state => state.anchor.toldBoatIds.length === 0, withinMs)
}
