import { UNITS } from '../format.js'
import { M_PER_NM } from '../geo.js'

function roundDown (value) {
  const magnitude = 10 ** Math.floor(Math.log10(value))
  return Number(([5, 2, 1].find(step => step * magnitude <= value) * magnitude).toPrecision(1))
}

/** The longest round distance that fits in `maxPx`: in the user's units, or in metres when close in. */
export function scaleBar (mPerPx, maxPx, units) {
  const { distance, perNm } = UNITS[units]
  const maxM = mPerPx * maxPx
  const [unit, mPerUnit] = maxM * perNm / M_PER_NM < 0.2 ? ['m', 1] : [distance, M_PER_NM / perNm]
  const length = roundDown(maxM / mPerUnit)
  return { label: `${length} ${unit}`, widthPx: length * mPerUnit / mPerPx }
}
