import { Clipper64, ClipType, FillRule, PolyTree64 } from 'clipper2-ts'

import { BUFFER, EXTENT, LINE, POINT, square } from './frame.js'

const toPaths = lists => lists.map(points => points.map(([x, y]) => ({ x, y })))
const fromPath = path => path.map(({ x, y }) => [x, y])

// Each outline followed by its holes.
function ringsOf (parent) {
  const childrenOf = node => Array.from({ length: node.count }, (_, i) => node.child(i))
  const ringOf = ({ polygon }) => fromPath([...polygon, polygon[0]])
  return childrenOf(parent).flatMap(outline => {
    const holes = childrenOf(outline)
    return [ringOf(outline), ...holes.map(ringOf), ...holes.flatMap(ringsOf)]
  })
}

function subtract ({ type, geometry }, taken) {
  const clipper = new Clipper64()
  const [polygons, lines] = [new PolyTree64(), []]
  if (type === LINE) clipper.addOpenSubject(toPaths(geometry))
  else clipper.addSubject(toPaths(geometry))
  clipper.addClip(toPaths(taken))
  clipper.execute(ClipType.Difference, FillRule.NonZero, polygons, lines)
  return type === LINE ? lines.map(fromPath) : ringsOf(polygons)
}

function windingRound ([x, y], ring) {
  let winding = 0
  for (let i = 1; i < ring.length; i++) {
    const [[ax, ay], [bx, by]] = [ring[i - 1], ring[i]]
    if ((ay > y) !== (by > y) && x < ax + (bx - ax) * (y - ay) / (by - ay)) winding += Math.sign(by - ay)
  }
  return winding
}

function boxOf (lists) {
  const box = [Infinity, Infinity, -Infinity, -Infinity]
  for (const points of lists) {
    for (const [x, y] of points) {
      box[0] = Math.min(box[0], x)
      box[1] = Math.min(box[1], y)
      box[2] = Math.max(box[2], x)
      box[3] = Math.max(box[3], y)
    }
  }
  return box
}

/** The part of a tile that better data has not taken yet. */
export function createVacancy () {
  const taken = []
  let takenBox = boxOf(taken)

  function geometryLeft (feature) {
    if (taken.length === 0) return feature.geometry
    if (feature.type === POINT) {
      return feature.geometry.filter(point => taken.reduce((sum, ring) => sum + windingRound(point, ring), 0) === 0)
    }
    const box = boxOf(feature.geometry)
    const isApart = box[0] > takenBox[2] || box[1] > takenBox[3] || box[2] < takenBox[0] || box[3] < takenBox[1]
    return isApart ? feature.geometry : subtract(feature, taken)
  }

  const vacancy = {
    isGone: false,

    take (polygons) {
      taken.push(...polygons.flatMap(({ geometry }) => geometry))
      takenBox = boxOf(taken)
      vacancy.isGone = geometryLeft({ geometry: [square(-BUFFER, EXTENT + BUFFER)] }).length === 0
    },

    /** What is left of these features. */
    fit: features => vacancy.isGone
      ? []
      : features.map(feature => ({ type: feature.type, geometry: geometryLeft(feature), tags: feature.tags }))
        .filter(({ geometry }) => geometry.length > 0)
  }
  return vacancy
}
