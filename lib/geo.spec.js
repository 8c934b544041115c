import fc from 'fast-check'

import { bearingDeg, destination, distanceM, distanceNm, unwrapLon, wrapDeg, wrapLon } from './geo.js'

const between = (min, max) => fc.double({ min, max, noNaN: true })

test('a degree of latitude is sixty miles', () => {
  expect(distanceNm({ lat: 54, lon: 10 }, { lat: 55, lon: 10 })).toBeCloseTo(60.04, 2)
})

test('a leg across 180° is short and runs east', () => {
  const [a, b] = [{ lat: -17, lon: 179 + 59.95 / 60 }, { lat: -17, lon: -(179 + 59.95 / 60) }]
  expect(distanceNm(a, b)).toBeCloseTo(0.0957, 4)
  expect(bearingDeg(a, b)).toBeCloseTo(90, 2)
  expect(unwrapLon(b.lon, a.lon)).toBeCloseTo(180.000833, 6)
})

test('angles wrap into their ranges', () => {
  expect([180, 180.5, -181, 540, 10].map(wrapLon)).toEqual([-180, -179.5, 179, -180, 10])
  expect([360, -10, 725, 87].map(wrapDeg)).toEqual([0, 350, 5, 87])
})

test('a destination lies at the range and bearing asked for', () => {
  fc.assert(fc.property(between(-80, 80), between(-180, 180), between(1, 359), between(10, 1e6), (lat, lon, course, rangeM) => {
    const to = destination({ lat, lon }, course, rangeM)
    expect(distanceM({ lat, lon }, to)).toBeCloseTo(rangeM, 3)
    expect(bearingDeg({ lat, lon }, to)).toBeCloseTo(course, 3)
  }), { seed: 1 })
})
