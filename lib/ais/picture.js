import { assessTarget, positionAt } from './collision.js'
import { createTargetTable, isCurrent } from './targets.js'

const UNASSESSED = { rangeNm: null, cpaNm: null, tcpaMin: null, danger: 'none', isEstimate: false }

function assess (target, other, source, own, nowMs) {
  const { lat, lon, rangeNm, cpaNm, tcpaMin, danger, isEstimate } =
    own ? assessTarget(own, target, nowMs) : { ...UNASSESSED, ...positionAt(target, nowMs) }
  const { mmsi, aisClass, isVirtual, sogKn, cogDeg, headingDeg, seenAt } = target
  // A name comes only every 6 min, and the other source may have heard it.
  const name = target.name ?? other?.name ?? null
  const shipType = target.shipType ?? other?.shipType ?? null
  const lengthM = target.lengthM ?? other?.lengthM ?? null
  // Spelt out, since spreading a thousand objects a second is slow on Hermes.
  return {
    mmsi,
    name,
    shipType,
    lengthM,
    aisClass,
    isVirtual,
    lat,
    lon,
    sogKn,
    cogDeg,
    headingDeg,
    source,
    seenAt,
    rangeNm,
    cpaNm,
    tcpaMin,
    danger,
    isEstimate
  }
}

/**
 * The traffic as the gateway and the portal tell it together. Each ship goes by its newest report, so none is lost
 * when the source changes. All times are on one clock.
 */
export function createPicture () {
  const heard = createTargetTable()
  const fetched = new Map()
  let transponderMmsi = null

  return {
    /** An `ais` reading from the gateway. */
    hear: heard.add,

    /** The MMSI of the transponder aboard, which the portal may hear as any other ship's. */
    setTransponder (mmsi) { transponderMmsi = mmsi },

    /** Targets as `GET /ais` gives them. */
    fetch (targets, nowMs) {
      for (const target of targets) fetched.set(target.mmsi, { ...target, seenAt: nowMs - target.ageMs })
    },

    /** Every target where it is now, and how it passes `own`. Without `own` nothing is a danger. */
    assess (own, ownMmsi, nowMs) {
      const unmatched = new Map()
      for (const [mmsi, target] of fetched) {
        if (!isCurrent(target, nowMs)) fetched.delete(mmsi)
        else if (mmsi !== ownMmsi && mmsi !== transponderMmsi) unmatched.set(mmsi, target)
      }
      const targets = heard.list(nowMs, ownMmsi).map(target => {
        const twin = unmatched.get(target.mmsi)
        unmatched.delete(target.mmsi)
        return twin?.seenAt > target.seenAt
          ? assess(twin, target, 'portal', own, nowMs)
          : assess(target, twin, 'gateway', own, nowMs)
      })
      for (const target of unmatched.values()) targets.push(assess(target, null, 'portal', own, nowMs))
      return targets
    }
  }
}
