import { positionForgotten } from '../position/slice.js'
import { tripFinished } from '../queue/slice.js'
import { selectAccount } from '../session/selectors.js'
import { boatLost, selectBoats } from './boats.js'
import { pruneCopies } from './offlineCopies.js'
import { serverApi } from './serverApi.js'

/** Forgets what the account may no longer see, in memory and on the device. */
export function startCacheUpkeep ({ device: { storage }, dispatch, getState, listen, watch }) {
  watch(selectAccount, (account, previous) => {
    if (!previous) return
    dispatch(serverApi.util.resetApiState())
    dispatch(positionForgotten())
    pruneCopies(storage, previous)
  })

  watch(selectBoats, (boats, earlier = []) => {
    for (const { id } of earlier) if (!boats?.some(boat => boat.id === id)) dispatch(boatLost(id))
    if (boats) pruneCopies(storage, selectAccount(getState()), boats)
  })

  listen(boatLost, ({ payload: boatId }) => {
    for (const [queryCacheKey, { originalArgs, data }] of Object.entries(getState().server.queries)) {
      if (![originalArgs, originalArgs?.boatId, data?.boatId].includes(boatId)) continue
      dispatch(serverApi.internalActions.removeQueryResult({ queryCacheKey }))
    }
  })

  listen(tripFinished, () => dispatch(serverApi.util.invalidateTags(['Trips'])))
}
