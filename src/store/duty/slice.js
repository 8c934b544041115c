import { createSlice } from '@reduxjs/toolkit'

// `held` has, by name, each reason to keep running with the screen off: `{title, body, actions, isAlarm, isWithoutLocation}`.
export const dutySlice = createSlice({
  name: 'duty',
  initialState: { held: {}, isServiceRefused: false },
  reducers: {
    dutyChanged (state, { payload: { name, duty } }) {
      if (duty) state.held[name] = duty
      else delete state.held[name]
    },
    serviceAnswered (state, { payload: isRunning }) { state.isServiceRefused = !isRunning }
  }
})

export const { dutyChanged, serviceAnswered } = dutySlice.actions
