import { toIso } from '../time.js'
import { READINGS, toDecimal } from './point.js'

export const CSV_HEADER = 'time,lat,lon,sog,cog,tws,twa,depth\n'

export function toCsvRows (points) {
  let text = ''
  for (const point of points) {
    text += `${toIso(point.t)},${toDecimal(point.lat)},${toDecimal(point.lon)}`
    for (const { name } of READINGS) text += `,${point[name] ?? ''}`
    text += '\n'
  }
  return text
}
