import { createSlice } from '@reduxjs/toolkit'

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    preferences: { theme: 'auto', units: 'nautical' },
    isUnsent: false,
    activeBoatId: null,
    deviceId: null
  },
  reducers: {
    /** `{theme?, units?}`. It takes effect at once, and reaches the account when the server can be reached. */
    setPreferences (state, { payload }) {
      Object.assign(state.preferences, payload)
      state.isUnsent = true
    },
    preferencesSettled (state, { payload: { theme, units } }) {
      Object.assign(state.preferences, { theme, units })
      state.isUnsent = false
    },
    setActiveBoat (state, { payload }) { state.activeBoatId = payload },
    deviceNamed (state, { payload }) { state.deviceId = payload }
  }
})

export const { setPreferences, preferencesSettled, setActiveBoat, deviceNamed } = settingsSlice.actions

export const selectTheme = state => state.settings.preferences.theme
export const selectUnits = state => state.settings.preferences.units
export const selectDeviceId = state => state.settings.deviceId

export const ensureDeviceId = () => (dispatch, getState, { device }) => selectDeviceId(getState()) || dispatch(deviceNamed(device.newId()))
