import { createSlice } from '@reduxjs/toolkit'

export const readinessSlice = createSlice({
  name: 'readiness',
  initialState: { checks: null, battery: null },
  reducers: {
    readinessChecked (state, { payload }) { Object.assign(state, payload) }
  }
})

export const { readinessChecked } = readinessSlice.actions
