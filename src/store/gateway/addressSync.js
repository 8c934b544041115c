import { boatLost, listBoats, selectBoats } from '../apis/boats.js'
import { serverApi } from '../apis/serverApi.js'
import { addressSettled, setGateway } from './slice.js'

/**
 * Makes an address that the owner entered the boat's setting, once the server can be reached. The list of boats
 * is fetched until it can, so its arrival is the moment to try.
 */
export function startGatewayAddressSync ({ dispatch, getState, listen, persistence, server }) {
  async function send (boatId) {
    const body = getState().gateway.addresses[boatId]
    const { data } = await server.request({ method: 'PATCH', path: `/boats/${boatId}`, body })
    if (data?.gatewayHost === body.gatewayHost) dispatch(serverApi.util.invalidateTags(['Boats']))
  }

  const unsent = () =>
    (selectBoats(getState()) ?? []).filter(({ id, role }) => role === 'owner' && getState().gateway.addresses[id])

  listen(setGateway, () => Promise.all([persistence.flush(), ...unsent().map(({ id }) => send(id))]))

  listen(listBoats.matchFulfilled, () => {
    for (const boat of unsent()) {
      const { gatewayHost, gatewayPort } = getState().gateway.addresses[boat.id]
      if (boat.gatewayHost === gatewayHost && boat.gatewayPort === gatewayPort) dispatch(addressSettled(boat.id))
      else send(boat.id)
    }
  })

  listen(boatLost, ({ payload: boatId }) => dispatch(addressSettled(boatId)))
}
