import { useSelector } from 'react-redux'

import { selectNow } from '../store/time/index.js'

/** The store's clock in ms. A coarser `stepMs` rounds it down, and so renders less often. */
export function useNow (stepMs = 1) {
  return useSelector(state => Math.floor(selectNow(state) / stepMs) * stepMs)
}
