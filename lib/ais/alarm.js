import { MINUTE_MS, SECOND_MS } from '../time.js'

// A threat grows in two ways, each a bit: it will pass closer, or it is nearly there. Neither implies the other.
export const LEVEL = { none: 0, caution: 0b001, danger: 0b011, closeCaution: 0b101, closeDanger: 0b111 }
const CLOSE_BIT = 0b100

const CLOSE_MIN = 3
const REPEAT_MS = { [LEVEL.caution]: 60 * SECOND_MS, [LEVEL.danger]: 20 * SECOND_MS }
/** The traffic is judged about once a second, a little early or late. */
const EARLY_MS = 500
/** A CPA wavers with every wave. A level is over only once the target has stayed below it for this long. */
const LEVEL_LASTS_MS = 2 * MINUTE_MS

/** Whether the alarm sounds for it without a pause. */
export const isClose = ({ danger, tcpaMin }) => danger !== 'none' && tcpaMin < CLOSE_MIN

export const levelOf = target => LEVEL[target.danger] | (isClose(target) ? CLOSE_BIT : 0)

const includes = (level, other) => (level & other) === other

/** Sorts the most pressing and soonest first, and then the nearest. */
export function byUrgency (a, b) {
  const level = levelOf(a)
  return levelOf(b) - level || (level > LEVEL.none ? a.tcpaMin - b.tcpaMin : a.rangeNm - b.rangeNm)
}

/** A level for each MMSI, which sinks once its target has long been below it. */
function createMarks () {
  const marks = new Map()
  const covers = (mmsi, level) => includes(marks.get(mmsi)?.level ?? LEVEL.none, level)
  return {
    covers,
    raise (mmsi, level, nowMs) {
      if (!covers(mmsi, level)) marks.set(mmsi, { level, heldAt: nowMs })
    },
    sink (levels, nowMs) {
      for (const [mmsi, mark] of marks) {
        const level = levels.get(mmsi) ?? LEVEL.none
        if (includes(level, mark.level)) mark.heldAt = nowMs
        else if (Math.abs(nowMs - mark.heldAt) >= LEVEL_LASTS_MS) Object.assign(mark, { level: level & mark.level, heldAt: nowMs })
        if (mark.level === LEVEL.none) marks.delete(mmsi)
      }
    }
  }
}

/** Decides when the collision alarm sounds. It has no timer: `judge` is called with each new look at the traffic. */
export function createCollisionAlarm () {
  const silenced = createMarks()
  const announced = createMarks()
  let soundedAt = -Infinity

  return {
    /** Leaves other targets, and higher levels of this one, to sound. */
    silence: silenced.raise,

    /** `threats` are the targets that are not silenced, gravest first. `isDue` says to sound now, for the first. */
    judge (targets, nowMs) {
      const all = targets.filter(({ danger }) => danger !== 'none')
      const levels = new Map(all.map(target => [target.mmsi, levelOf(target)]))
      silenced.sink(levels, nowMs)
      announced.sink(levels, nowMs)

      const threats = all.filter(({ mmsi }) => !silenced.covers(mmsi, levels.get(mmsi))).sort(byUrgency)
      const isNews = threats.some(({ mmsi }) => !announced.covers(mmsi, levels.get(mmsi)))
      const isRepeat = first => isClose(first) || Math.abs(nowMs - soundedAt) >= REPEAT_MS[levelOf(first)] - EARLY_MS
      const isDue = threats.length > 0 && (isNews || isRepeat(threats[0]))
      if (isDue) soundedAt = nowMs
      for (const { mmsi } of threats) announced.raise(mmsi, levels.get(mmsi), nowMs)
      return { threats, isDue }
    }
  }
}
