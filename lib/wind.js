import { RAD_PER_DEG } from './geo.js'

const CALM_KN = 0.01

/**
 * True wind `{twsKn, twaDeg}` from the apparent wind and the boat's speed: through the water where known, else over
 * the ground. Angles are off the bow, negative to port. Null if an input is unknown; a calm has no angle.
 */
export function trueWind ({ awsKn, awaDeg }, boatKn) {
  if (awsKn == null || awaDeg == null || boatKn == null) return null
  const aheadKn = awsKn * Math.cos(awaDeg * RAD_PER_DEG) - boatKn
  const abeamKn = awsKn * Math.sin(awaDeg * RAD_PER_DEG)
  const twsKn = Math.hypot(aheadKn, abeamKn)
  return { twsKn, twaDeg: twsKn < CALM_KN ? null : Math.atan2(abeamKn, aheadKn) / RAD_PER_DEG }
}
