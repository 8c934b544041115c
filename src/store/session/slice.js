import { createSlice } from '@reduxjs/toolkit'

// A user without tokens is a sign-in that has expired: recording goes on, and its points wait.
// `revision` tells browser tabs which of them holds the newer tokens.
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { serverUrl: null, user: null, tokens: null, revision: 0 },
  reducers: {
    sessionChanged (state, { payload }) {
      Object.assign(state, { revision: state.revision + 1 }, payload)
    }
  }
})

export const { sessionChanged } = sessionSlice.actions

/** From the server's reply to a sign-in or a refresh. */
export const sessionGranted = (serverUrl, { user: { id, email, displayName }, accessToken, refreshToken }) =>
  sessionChanged({ serverUrl, user: { id, email, displayName }, tokens: { accessToken, refreshToken } })
