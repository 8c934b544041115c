import { createSlice } from '@reduxjs/toolkit'

import { queueHandedOver } from '../queue/slice.js'

// `plan` is what the skipper asked for: `{account, boatId, mode, restartsWhenMoving, tripId, restingAt}`.
// Between trips, while it waits for the boat to leave `restingAt`, it has no `tripId`.
// `lastEnd` tells of a recording that ended by itself: `{reason, at, plan}`.
const initialState = {
  plan: null,
  lastEnd: null,
  isWindingUp: false,
  stationarySince: null,
  line: { tripId: null, settled: [] }
}

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    planChanged (state, { payload }) { Object.assign(state, { plan: payload, stationarySince: null }) },
    endNoted (state, { payload }) { state.lastEnd = payload },
    windingUp (state, { payload }) { state.isWindingUp = payload },
    restChanged (state, { payload }) { state.stationarySince = payload },
    lineChanged (state, { payload }) { state.line = payload },
    closedByServer () {}
  },
  extraReducers: builder => builder.addCase(queueHandedOver, () => initialState)
})

export const { planChanged, endNoted, windingUp, restChanged, lineChanged, closedByServer } = recordingSlice.actions
