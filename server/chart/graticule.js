import { latToY, lonToX, yToLat } from '../../lib/chart/view.js'

// Minutes of arc between the lines, by zoom.
const SPACINGS_MIN = [1800, 1800, 1200, 600, 300, 120, 60, 60, 30, 10, 5]

function multiples (stepDeg, fromDeg, toDeg) {
  const first = Math.ceil(fromDeg / stepDeg)
  return Array.from({ length: Math.floor(toDeg / stepDeg) - first + 1 }, (_, i) => (first + i) * stepDeg)
}

/** A tile's meridians and parallels. Out of sight of land, they are what shows that the boat moves. */
export function graticuleIn ({ z, x, y }, extent) {
  const tilesAcross = 2 ** z
  const stepDeg = SPACINGS_MIN[z] / 60
  const toTile = (share, origin) => Math.round((share * tilesAcross - origin) * extent)
  const meridians = multiples(stepDeg, x / tilesAcross * 360 - 180, (x + 1) / tilesAcross * 360 - 180)
    .map(lon => toTile(lonToX(lon), x)).map(across => [[across, 0], [across, extent]])
  const parallels = multiples(stepDeg, yToLat((y + 1) / tilesAcross), yToLat(y / tilesAcross))
    .map(lat => toTile(latToY(lat), y)).map(down => [[0, down], [extent, down]])
  return [...meridians, ...parallels].map(line => ({ type: 2, geometry: [line], tags: {} }))
}
