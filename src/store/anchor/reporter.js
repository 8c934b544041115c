import { REPORT_MS } from '../../../lib/anchor/watch.js'
import { RULES } from '../../../lib/rules.js'
import { SECOND_MS } from '../../../lib/time.js'
import { isRetryHint } from '../launch/index.js'
import { selectIsLeading } from '../queue/selectors.js'
import { selectIsSignedIn } from '../session/selectors.js'
import { isPassing } from '../session/serverClient.js'
import { selectDeviceId } from '../settings/slice.js'
import { atMostEvery, ticked } from '../time/index.js'
import { announceEnd, carryOut } from './keeping.js'
import { devicesReceived } from './remoteSlice.js'
import { selectOwnWatch } from './selectors.js'
import { toldBoatsChanged } from './slice.js'

/** A request that hangs holds back the news of an alarm for no longer than this. */
const TIMEOUT_MS = 8 * SECOND_MS

function selectNews (state) {
  const { id, lat, lon, radiusM, alarm, silenced, position } = selectOwnWatch(state) ?? {}
  return JSON.stringify([selectIsLeading(state), state.anchor.standbyBoatId, id, lat, lon, radiusM, alarm, silenced, !position])
}

/** Tells the server of this device's watch, at once when it changes, and carries out the orders in the reply. */
export function startAnchorReporter ({ device, dispatch, getState, listen, watch, server }) {
  let doneOrderIds = []
  let isBusy = false
  let isDue = false
  let isStopped = false

  const told = () => getState().anchor.toldBoatIds

  function obey (boatId, orders) {
    const wasKeeping = !!selectOwnWatch(getState())
    for (const order of orders) if (!doneOrderIds.includes(order.id)) dispatch(carryOut(boatId, order))
    doneOrderIds = orders.map(({ id }) => id)
    if (wasKeeping && !selectOwnWatch(getState())) dispatch(announceEnd('It was disarmed from another device.'))
    isDue ||= orders.length > 0
  }

  async function reportOn (boatId) {
    const own = selectOwnWatch(getState())
    const body = {
      deviceName: device.name.slice(0, RULES.deviceName.maxLength),
      isStandingBy: boatId === getState().anchor.standbyBoatId,
      watch: own?.boatId === boatId ? own : null,
      doneOrderIds
    }
    if (body.watch && !told().includes(boatId)) dispatch(toldBoatsChanged([...told(), boatId]))
    const path = `/boats/${boatId}/anchor/${selectDeviceId(getState())}`
    const { data, error } = await server.request({ method: 'PUT', path, body, timeoutMs: TIMEOUT_MS })
    if (isStopped || (error && (isPassing(error) || error.status === 401))) return
    if (!body.watch && told().includes(boatId)) dispatch(toldBoatsChanged(told().filter(id => id !== boatId)))
    if (data?.orders && (body.watch || body.isStandingBy)) obey(boatId, data.orders)
  }

  // One at a time, so that an old report never lands after a newer one.
  async function report () {
    isDue = true
    if (isBusy || isStopped) return
    isBusy = true
    isDue = false
    const state = getState()
    const boatIds = new Set([selectOwnWatch(state)?.boatId, state.anchor.standbyBoatId, ...told()].filter(Boolean))
    if (selectIsLeading(state) && selectIsSignedIn(state)) for (const boatId of boatIds) await reportOn(boatId)
    isBusy = false
    if (isDue) await report()
  }

  watch(selectNews, report)
  listen(isRetryHint, report)
  // Ticks come a little early or late.
  listen(ticked, atMostEvery(REPORT_MS - SECOND_MS, device, report))
  listen(devicesReceived, ({ payload: devices }) => {
    const own = devices.find(({ deviceId }) => deviceId === selectDeviceId(getState()))
    if (own?.orders.length > 0) report()
  })

  return () => { isStopped = true }
}
