import { DAY_MS } from '../../lib/time.js'

const WINDOW = 5
const FAR_MS = 30 * DAY_MS

/** Whether a file's fix has a time of its own: outside those on either side, or far from most of those around it. */
export function isMisdated (fixes, i) {
  const [before, t, after] = [fixes[i - 1]?.t, fixes[i].t, fixes[i + 1]?.t]
  if (before <= after && (t < before || t > after)) return true
  const first = Math.max(0, Math.min(i - (WINDOW >> 1), fixes.length - WINDOW))
  const around = fixes.slice(first, first + WINDOW)
  return around.filter(fix => Math.abs(fix.t - t) > FAR_MS).length > around.length / 2
}
