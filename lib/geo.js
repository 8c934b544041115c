export const EARTH_RADIUS_M = 6_371_008.8
export const M_PER_NM = 1852
export const KN_PER_MPS = 3600 / M_PER_NM
export const RAD_PER_DEG = Math.PI / 180
export const M_PER_DEG = EARTH_RADIUS_M * RAD_PER_DEG

/** Into [-180, 180). */
export function wrapLon (lon) {
  return lon >= -180 && lon < 180 ? lon : lon - 360 * Math.floor((lon + 180) / 360)
}

/** The same meridian as `lon`, within 180° of `nearLon`, so that a line across 180° draws short. */
export function unwrapLon (lon, nearLon) {
  return lon - 360 * Math.round((lon - nearLon) / 360)
}

/** Into [0, 360). */
export function wrapDeg (deg) {
  return deg >= 0 && deg < 360 ? deg : ((deg % 360) + 360) % 360
}

/** Haversine distance between two `{lat, lon}`. */
export function distanceM (a, b) {
  const halfLat = Math.sin((b.lat - a.lat) * RAD_PER_DEG / 2)
  const halfLon = Math.sin((b.lon - a.lon) * RAD_PER_DEG / 2)
  const h = halfLat * halfLat + Math.cos(a.lat * RAD_PER_DEG) * Math.cos(b.lat * RAD_PER_DEG) * halfLon * halfLon
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)))
}

export const distanceNm = (a, b) => distanceM(a, b) / M_PER_NM

/** The true course on which the great circle from `a` to `b` sets out. */
export function bearingDeg (a, b) {
  const latA = a.lat * RAD_PER_DEG
  const latB = b.lat * RAD_PER_DEG
  const dLon = (b.lon - a.lon) * RAD_PER_DEG
  const east = Math.sin(dLon) * Math.cos(latB)
  const north = Math.cos(latA) * Math.sin(latB) - Math.sin(latA) * Math.cos(latB) * Math.cos(dLon)
  return wrapDeg(Math.atan2(east, north) / RAD_PER_DEG)
}

export function destination (from, courseDeg, rangeM) {
  const lat = from.lat * RAD_PER_DEG
  const course = courseDeg * RAD_PER_DEG
  const arc = rangeM / EARTH_RADIUS_M
  const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(course)
  const dLon = Math.atan2(Math.sin(course) * Math.sin(arc) * Math.cos(lat), Math.cos(arc) - Math.sin(lat) * sinLat)
  return { lat: Math.asin(sinLat) / RAD_PER_DEG, lon: wrapLon(from.lon + dLon / RAD_PER_DEG) }
}
