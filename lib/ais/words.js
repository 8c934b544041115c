import { formatCount, formatDistance, UNKNOWN } from '../format.js'
import { LEVEL, levelOf } from './alarm.js'

const LEVEL_NAMES = {
  [LEVEL.caution]: 'Caution',
  [LEVEL.danger]: 'Danger',
  [LEVEL.closeCaution]: 'Caution, close',
  [LEVEL.closeDanger]: 'Danger, close'
}

export const nameOf = ({ name, mmsi }) => name ?? `MMSI ${mmsi}`

/** Undefined for a target that is no threat. */
export const levelNameOf = target => LEVEL_NAMES[levelOf(target)]

/** Minutes, rounded down so that there is never less time than it says. */
export const tcpaFigure = tcpaMin => tcpaMin === null || tcpaMin < 0
  ? UNKNOWN
  : tcpaMin < 10 ? (Math.floor(tcpaMin * 10) / 10).toFixed(1) : String(Math.floor(tcpaMin))

/** CPA 0.30 nm in 8.0 min */
export function describeApproach ({ cpaNm, tcpaMin }, units) {
  if (cpaNm === null) return 'CPA unknown'
  if (tcpaMin === null) return 'Keeping its distance'
  return tcpaMin < 0 ? 'Drawing away' : `CPA ${formatDistance(cpaNm, units)} in ${tcpaFigure(tcpaMin)} min`
}

export function describeThreats ([gravest, ...others], units) {
  const more = others.length > 0 ? `, and ${formatCount(others.length, 'more ship')}` : ''
  return { title: `${levelNameOf(gravest)}: ${nameOf(gravest)}`, message: describeApproach(gravest, units) + more }
}

/** For `selectBlindness`. */
export const BLINDNESS = {
  noAis: { title: 'No AIS', message: 'Ships are not being heard, so the collision alarm cannot warn of new ones.' },
  noPosition: { title: 'No current position', message: 'The collision alarm needs to know where the boat is now.' }
}
