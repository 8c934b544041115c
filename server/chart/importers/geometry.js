import { Refusal } from '../../imports/refusal.js'
import { STEPS_PER_DEG } from '../store/format.js'

const MIN_POSITIONS = { Point: 1, LineString: 2, Polygon: 4 }

const isPosition = position => Array.isArray(position) &&
  Number.isFinite(position[0]) && Math.abs(position[0]) <= 180 && Number.isFinite(position[1]) && Math.abs(position[1]) <= 90

function listOf (value, type) {
  if (!Array.isArray(value)) throw new Refusal(`A ${type} lacks its list of coordinates.`)
  return value
}

function toPart (positions, type) {
  if (listOf(positions, type).length < MIN_POSITIONS[type]) throw new Refusal(`A ${type} has fewer than ${MIN_POSITIONS[type]} positions.`)
  const part = new Int32Array(positions.length * 2)
  positions.forEach((position, i) => {
    if (!isPosition(position)) {
      throw new Refusal(`${JSON.stringify(position).slice(0, 60)} is not a longitude and a latitude, in WGS 84 degrees.`)
    }
    part[2 * i] = Math.round(position[0] * STEPS_PER_DEG)
    part[2 * i + 1] = Math.round(position[1] * STEPS_PER_DEG)
  })
  if (type === 'Polygon' && (part[0] !== part.at(-2) || part[1] !== part.at(-1))) throw new Refusal('A ring does not end where it began.')
  return part
}

/** A GeoJSON geometry as the store's `{ type, parts }`, one for each member of a multiple one. */
export function shapesOf (geometry) {
  if (geometry?.type === 'GeometryCollection') return listOf(geometry.geometries, geometry.type).flatMap(shapesOf)
  const type = typeof geometry?.type === 'string' && geometry.type.replace(/^Multi/, '')
  if (!Object.hasOwn(MIN_POSITIONS, type)) throw new Refusal('Its geometry is of no GeoJSON type.')
  const members = type === geometry.type ? [geometry.coordinates] : listOf(geometry.coordinates, geometry.type)
  return members.flatMap(coordinates => {
    const lists = { Point: [[coordinates]], LineString: [coordinates], Polygon: coordinates }[type]
    return listOf(lists, type).length > 0 ? [{ type, parts: lists.map(positions => toPart(positions, type)) }] : []
  })
}

export function addGeometry (writer, layer, geometry, properties) {
  for (const { type, parts } of shapesOf(geometry)) writer.add(layer, type, parts, properties)
}

export const rectangle = ([west, south, east, north]) =>
  ({ type: 'Polygon', coordinates: [[[west, south], [east, south], [east, north], [west, north], [west, south]]] })
