import { createSlice } from '@reduxjs/toolkit'

import { MINUTE_MS } from '../../../lib/time.js'

export const positionSlice = createSlice({
  name: 'position',
  initialState: { fix: null, lastKnown: null, watchingSince: null, error: null, isWantedOnScreen: false },
  reducers: {
    /** The payload is a clean fix, as lib/fixes/filter.js makes them. */
    fixReceived (state, { payload: fix }) {
      if (fix.isJump) return state
      // Saved, so it changes seldom.
      const isSavedFresh = state.lastKnown && Math.abs(fix.point.t - state.lastKnown.t) < MINUTE_MS
      return { ...state, fix, lastKnown: isSavedFresh ? state.lastKnown : fix.point, error: null }
    },
    watchChanged (state, { payload }) { state.watchingSince = payload },
    locationFailed (state, { payload }) { state.error = payload },
    /** A screen that shows this device's position asks for fixes with `true`, and lets go with `false`. */
    wantLocation (state, { payload }) { state.isWantedOnScreen = payload }
  }
})

export const { fixReceived, watchChanged, locationFailed, wantLocation } = positionSlice.actions
