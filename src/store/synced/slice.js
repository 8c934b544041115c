import { createSlice } from '@reduxjs/toolkit'

const initialState = { account: null, rows: {}, isSyncing: false, error: null, syncedAt: null }

// A mirror of one account's rows on the disk, which rows.js keeps. `account` is set once they are loaded.
export const syncedSlice = createSlice({
  name: 'synced',
  initialState,
  reducers: {
    rowsDropped: () => initialState,
    /** `rows` are by id, and null removes one. */
    rowsChanged (state, { payload: { account, rows } }) {
      state.account = account
      for (const [id, row] of Object.entries(rows)) {
        if (row) state.rows[id] = row
        else delete state.rows[id]
      }
    },
    /** Asks for a round of syncing now. */
    syncWanted () {},
    syncChanged (state, { payload }) { Object.assign(state, payload) }
  }
})

export const { rowsDropped, rowsChanged, syncWanted, syncChanged } = syncedSlice.actions
