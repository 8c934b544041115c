import { voyage } from '../../test/support/voyage.js'
import { CSV_HEADER, toCsvRows } from './csv.js'
import { trackNm } from './distance.js'
import { LEG, toLine } from './line.js'
import { toPoint } from './point.js'

const north = (count, stepMs) => [...voyage({ t: 0, lat: 54.5, lon: 10.25 }, [{ count, courseDeg: 0, sogKn: 6, stepMs }])]
const gapTimes = line => line.filter(({ leg }) => leg === LEG.gap).map(({ t }) => t)

test('a point is rounded, and loses readings that cannot be true', () => {
  expect(toPoint({ t: 0.6, lat: 54.123456789, lon: 179.99999999, sogKn: -1, cogDeg: 359.97, depthM: NaN, twsKn: 12.345, accuracyM: 4 }))
    .toEqual({ t: 1, lat: 54.1234568, lon: -180, sogKn: null, cogDeg: 0, twsKn: 12.35 })
})

test('both legs of a jump are left out of the distance, and a lone outlier out of the line', () => {
  const points = north(601)
  expect(trackNm(points)).toBeCloseTo(1, 4)
  points[300].lon += 0.02
  expect(trackNm(points)).toBeCloseTo(598 / 600, 4)
  expect(toLine(points).map(({ t }) => t)).toEqual(points.map(({ t }) => t).filter(t => t !== 300_000))
  expect(gapTimes(toLine(points))).toEqual([])
})

test('a silence is a gap by the pace of the points around it', () => {
  expect(gapTimes(toLine(north(60).filter((_, i) => i < 10 || i >= 30)))).toEqual([30_000])
  expect(gapTimes(toLine(north(20, 60_000).filter((_, i) => i !== 3 && (i < 10 || i >= 14))))).toEqual([14 * 60_000])
})

test('a change of mode makes no gap', () => {
  const legs = [1000, 60_000, 1000].map(stepMs => ({ count: 5, courseDeg: 90, sogKn: 6, stepMs }))
  expect(gapTimes(toLine([...voyage({ t: 0, lat: 0, lon: 1 }, legs)]))).toEqual([])
})

test('CSV leaves unknown readings empty and writes small positions in full', () => {
  expect(CSV_HEADER + toCsvRows([{ t: 0, lat: 1e-7, lon: -3, sogKn: 0, cogDeg: null, depthM: 4.2 }]))
    .toBe('time,lat,lon,sog,cog,tws,twa,depth\n1970-01-01T00:00:00.000Z,0.0000001,-3.0000000,0,,,,4.2\n')
})
