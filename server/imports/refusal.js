import { formatNumber } from '../../lib/format.js'

/** Why a file is not imported, as a sentence for the operator. */
export class Refusal extends Error {}

export function refuseOver (limit, count, things) {
  if (count > limit) throw new Refusal(`It has more than ${formatNumber(limit)} ${things}, which is the limit. Cut it to your waters.`)
}
