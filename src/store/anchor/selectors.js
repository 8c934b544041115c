import { createSelector } from '@reduxjs/toolkit'

import { describeWatch } from '../../../lib/anchor/watch.js'
import { selectIsLeading } from '../queue/selectors.js'

/** The AnchorWatch that this device keeps, as lib/anchor/watch.js describes it, or null. */
export const selectOwnWatch = createSelector(
  [state => selectIsLeading(state) && state.anchor.watch, state => state.anchor.verdict, state => state.anchor.sight],
  (watch, verdict, sight) => watch ? describeWatch(watch, verdict, sight) : null
)

export const selectIsKeepingWatch = state => selectOwnWatch(state) !== null
