import { distanceM, M_PER_NM } from '../geo.js'
import { LEG } from '../track/line.js'
import { between, boatShape, courseOf } from './boatShape.js'
import { topSpeedKn, trackShape } from './trackShape.js'

const vertex = (lon, sogKn, leg = LEG.sailed) => ({ t: 0, lat: 10, lon, sogKn, leg })
const runs = line => trackShape(line, 12).features.map(({ properties, geometry }) =>
  [properties.kind, properties.pace, geometry.coordinates.map(([lon]) => lon)])

describe('a track', () => {
  test('is one feature for as long as its speed looks the same', () => {
    expect(runs([vertex(0, 6), vertex(1, 6.1), vertex(2, 5.9), vertex(3, 18), vertex(4, 18)]))
      .toEqual([['speed', 0.5, [0, 1, 2]], ['speed', 1, [2, 3, 4]]])
  })

  test('marks its gaps, leaves out what is hidden, and makes up no speed', () => {
    expect(runs([vertex(0, 6), vertex(1, 6, LEG.gap), vertex(2, 6, LEG.hidden), vertex(3, null), vertex(4, 3)]))
      .toEqual([['gap', 0, [0, 1]], ['unknown', 0, [2, 3]], ['speed', 0.25, [3, 4]]])
  })

  test('does not join two alike stretches across a hidden one', () => {
    expect(runs([vertex(0, 6), vertex(1, 6), vertex(2, 6, LEG.hidden), vertex(3, 6)]).map(run => run[2])).toEqual([[0, 1], [2, 3]])
  })

  test('crosses 180° by the short way, in both directions', () => {
    expect(runs([178, 179, -179, -178, 179].map(lon => vertex(lon, 6))).map(run => run[2]))
      .toEqual([[178, 179, 181], [-179, -178, -181]])
  })

  test('has a speed scale that a spike does not stretch', () => {
    const steady = Array.from({ length: 100 }, () => vertex(0, 6.5))
    expect(topSpeedKn([...steady, vertex(0, 55)])).toBe(8)
    expect(topSpeedKn([vertex(0, 400)])).toBe(60)
    expect(topSpeedKn([vertex(0, null)])).toBe(4)
  })
})

describe('a boat', () => {
  const boat = { lat: -17, lon: 179.999, sogKn: 7, cogDeg: 90, accuracyM: 300 }
  const coordinatesOf = (shape, kind) => shape.features.find(({ properties }) => properties.kind === kind)?.geometry.coordinates
  const rangeM = ([lon, lat]) => distanceM(boat, { lat, lon })

  test('has a course line of six minutes and an accuracy circle, both whole across 180°', () => {
    const shape = boatShape(boat, true)
    const [, ahead] = coordinatesOf(shape, 'course')
    expect(rangeM(ahead)).toBeCloseTo(0.7 * M_PER_NM)
    expect(ahead[0]).toBeGreaterThan(180)
    for (const point of coordinatesOf(shape, 'accuracy')[0]) {
      expect(rangeM(point)).toBeCloseTo(300)
      expect(point[0]).toBeGreaterThan(179)
    }
  })

  test('has no course when it is barely moving, or reports none', () => {
    expect([{ sogKn: 0.2, cogDeg: 10 }, { sogKn: 5, cogDeg: null }, { sogKn: null, cogDeg: 0 }].map(courseOf)).toEqual([null, null, 0])
    expect(boatShape({ ...boat, sogKn: 0.2, accuracyM: null }, true).features).toEqual([])
    expect(coordinatesOf(boatShape(boat, false), 'course')).toBeUndefined()
  })

  test('glides and turns by the short way, and never past its newest fix', () => {
    const [from, to] = [{ lat: 0, lon: 179, cogDeg: 350 }, { lat: 2, lon: -177, cogDeg: 30 }]
    expect(between(from, to, 0.5)).toEqual({ lat: 1, lon: -179, cogDeg: 10 })
    expect(between(from, to, 1.5)).toBe(to)
  })
})
