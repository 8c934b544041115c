import { boundsOf } from '../../lib/chart/view.js'
import { M_PER_DEG, RAD_PER_DEG, wrapLon } from '../../lib/geo.js'

/** How far `bounds` lies from `view`, in degrees of latitude. It is 0 where they touch. */
export function gapDeg ([west, south, east, north], [viewWest, viewSouth, viewEast, viewNorth]) {
  const apartDeg = Math.abs(wrapLon((west + east - viewWest - viewEast) / 2))
  const lonDeg = Math.max(0, apartDeg - (east - west + viewEast - viewWest) / 2)
  const latDeg = Math.max(0, south - viewNorth, viewSouth - north)
  return Math.hypot(latDeg, lonDeg * Math.cos((viewSouth + viewNorth) / 2 * RAD_PER_DEG))
}

/** The longer side, in degrees of latitude. */
export const sizeDeg = ([west, south, east, north]) =>
  Math.max(north - south, (east - west) * Math.cos((south + north) / 2 * RAD_PER_DEG))

/** Bounds that hold the whole circle, with a little to spare. */
export function circleBounds ({ lat, lon, radiusM }) {
  const latDeg = 1.01 * radiusM / M_PER_DEG
  const farLat = Math.abs(lat) + latDeg
  const lonDeg = farLat < 90 ? Math.min(180, latDeg / Math.cos(farLat * RAD_PER_DEG)) : 180
  return [lon - lonDeg, lat - latDeg, lon + lonDeg, lat + latDeg]
}

/** The bounds of consecutive stretches. Going by way of each middle keeps every step under 180°. */
export const joinBounds = list => boundsOf(list.flatMap(([west, south, east, north]) => {
  const middle = { lat: south, lon: (west + east) / 2 }
  return [middle, { lat: south, lon: west }, middle, { lat: north, lon: east }, middle]
}))
