import { SECOND_MS } from '../time.js'

// Receivers give a fix about once a second, a little early or late.
const EARLY_MS = 750

export const isDue = (dueT, t) => dueT === null || t >= dueT - EARLY_MS

/** Counts from when the last point was due, not from when it came, so that jitter never adds up to drift. */
export function nextDue (dueT, t, intervalMs) {
  const isAfterGap = dueT === null || t - dueT >= Math.max(intervalMs / 2, SECOND_MS)
  return (isAfterGap ? t : dueT) + intervalMs
}
