import { SECOND_MS } from './time.js'
import { trueWind } from './wind.js'

/** What a gateway said longer ago than this is no longer shown, recorded or relied on. */
export const STALE_MS = 10 * SECOND_MS

/** A time ahead of the clock counts too, since the clock may have been set back. */
export const isFresh = (at, nowMs) => at != null && Math.abs(nowMs - at) < STALE_MS

const slotOf = reading => reading.kind === 'wind' ? 'awsKn' in reading ? 'apparentWind' : 'trueWind' : reading.kind

/** `latest` with a fix, wind, depth or water reading that came at `at`. It begins as `{}`. */
export function withReading (latest, reading, at) {
  // Gateways send DPT and DBT in turn. Only DPT has the transducer's offset, so DBT would make the depth flicker.
  const isLesserDepth = reading.below === 'transducer' && isFresh(latest.depth?.at, at) && latest.depth.below !== 'transducer'
  return isLesserDepth ? latest : { ...latest, [slotOf(reading)]: { ...reading, at } }
}

/** What the instruments say at `nowMs`, with null for all that is stale. `sogKn` stands in for a missing log. */
export function instrumentsAt (latest, nowMs, sogKn) {
  const fresh = slot => isFresh(latest[slot]?.at, nowMs) ? latest[slot] : {}
  const { awsKn = null, awaDeg = null } = fresh('apparentWind')
  const { depthM = null, below = null } = fresh('depth')
  const sent = fresh('trueWind')
  const derived = sent.twsKn == null ? trueWind({ awsKn, awaDeg }, fresh('water').stwKn ?? sogKn) : null
  const { twsKn = null, twaDeg = null } = derived ?? sent
  return { awsKn, awaDeg, twsKn, twaDeg, isDerived: derived !== null, depthM, below }
}
