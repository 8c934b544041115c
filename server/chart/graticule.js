import { latToY, lonToX, yToLat } from '../../lib/chart/view.js'

// Minutes of arc between the lines, by zoom.
const SPACINGS_MIN = [1800, 1800, 1200, 600, 300, 120, 60, 60, 30, 10, 5, 5, 2, 1, 1]

function multiples (stepDeg, fromDeg, toDeg) {
  const first = Math.ceil(fromDeg / stepDeg)
  return Array.from({ length: Math.floor(toDeg / stepDeg) - first + 1 }, (_, i) => (first + i) * stepDeg)
}

function nameOf (deg, width, hemispheres) {
  const minutes = Math.round(Math.abs(deg) * 60)
  const pad = (value, digits) => String(value).padStart(digits, '0')
  return `${pad(Math.floor(minutes / 60), width)}°${minutes % 60 ? `${pad(minutes % 60, 2)}′` : ''}${hemispheres[deg < 0 ? 1 : 0]}`
}

const line = (name, from, to) => ({ type: 2, geometry: [[from, to]], tags: { name } })

/** A tile's meridians and parallels. Out of sight of land, they are what shows that the boat moves. */
export function graticuleIn ({ z, x, y }, extent) {
  const tilesAcross = 2 ** z
  const stepDeg = SPACINGS_MIN[z] / 60
  const toTile = (share, origin) => Math.round((share * tilesAcross - origin) * extent)
  const meridians = multiples(stepDeg, x / tilesAcross * 360 - 180, (x + 1) / tilesAcross * 360 - 180)
  const parallels = multiples(stepDeg, yToLat((y + 1) / tilesAcross), yToLat(y / tilesAcross))
  return [
    ...meridians.map(lon => line(nameOf(lon, 3, 'EW'), ...[extent, 0].map(down => [toTile(lonToX(lon), x), down]))),
    ...parallels.map(lat => line(nameOf(lat, 2, 'NS'), ...[0, extent].map(across => [across, toTile(latToY(lat), y)])))
  ]
}
