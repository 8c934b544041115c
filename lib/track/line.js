import { isJump } from './distance.js'
import { MODES } from './point.js'

// A line is a track as it is drawn: vertices `{t, lat, lon, sogKn, leg}` in time order.
// `leg` says how the leg that arrives at the vertex is drawn.
export const LEG = { sailed: 0, gap: 1, hidden: 2 }

const BRISK_STEP_MS = 2500

// A trip can change mode, so the points around a leg tell which mode's silence counts as a gap.
function isGap (before, from, to, after) {
  const stepMs = to.t - from.t
  if (stepMs > MODES.normal.staleMs) return true
  return stepMs > MODES.race.staleMs && !!before && !!after &&
    from.t - before.t <= BRISK_STEP_MS && after.t - to.t <= BRISK_STEP_MS
}

/**
 * The line through `points`, without lone outliers.
 * To continue an earlier line, pass the last points that went into it as `lead`.
 */
export function toLine (points, lead = []) {
  const line = []
  let before = lead.at(-2)
  let from = lead.at(-1)
  for (let i = 0; i < points.length; i++) {
    const to = points[i]
    const after = points[i + 1]
    const jumped = !!from && isJump(from, to)
    if (jumped && after && !isJump(from, after)) continue
    const leg = jumped || (from && isGap(before, from, to, after)) ? LEG.gap : LEG.sailed
    line.push({ t: to.t, lat: to.lat, lon: to.lon, sogKn: to.sogKn ?? null, leg })
    before = from
    from = to
  }
  return line
}

/** The compact form of a vertex, for the wire and for storage. */
export const packVertex = ({ t, lat, lon, sogKn, leg }) => [t, lat, lon, sogKn, leg]
export const unpackVertex = ([t, lat, lon, sogKn, leg]) => ({ t, lat, lon, sogKn, leg })
