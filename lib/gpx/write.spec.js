import fc from 'fast-check'

import { readGpx, writeGpx } from '../../test/support/gpx.js'
import { toGpxRoute, toGpxWaypoints } from './write.js'

const POINT = { t: Date.parse('2025-06-01T12:00:00.250Z'), lat: 54.5000001, lon: -0.0000001, sogKn: null, cogDeg: null }

const nameReadBack = name => readGpx(writeGpx({ name }, [POINT]))[0].track.name

describe('written GPX', () => {
  it('reads back with every reading, and without those that were unknown', () => {
    const points = [{ ...POINT, sogKn: 0, cogDeg: 359.9, twsKn: 12.34, twaDeg: -60.5, depthM: 3.5 }, POINT]
    const track = { name: 'Kiel to Oslo', description: 'Two reefs' }
    expect(readGpx(writeGpx(track, points))).toEqual(points.map(point => ({ ...point, track: { index: 0, ...track } })))
  })

  it('keeps any time to the millisecond and any position to seven decimals', () => {
    const degrees = max => fc.integer({ min: -max * 1e7, max: max * 1e7 - 1 }).map(steps => steps / 1e7)
    const t = fc.oneof(fc.integer({ min: -1e12, max: 4e12 }), fc.integer({ min: POINT.t, max: POINT.t + 90_000 }))
    fc.assert(fc.property(fc.array(fc.record({ t, lat: degrees(90), lon: degrees(180) }), { minLength: 1 }), points => {
      expect(readGpx(writeGpx({}, points))).toMatchObject(points)
    }), { seed: 11 })
  })

  it.each(['Tom & Jerry <1>', '"Ærø" ]]> &amp; 🌊', 'two\r\nlines'])('keeps the name %j', name => {
    expect(nameReadBack(name)).toBe(name)
  })

  it('leaves out the characters that XML cannot hold', () => {
    expect(nameReadBack('A\0\x08\x1bB\uD83C\uFFFFC')).toBe('ABC')
  })

  it.each([[180.5, '-179.5000000'], [180, '-180.0000000'], [179.99999999, '-180.0000000'], [-203, '157.0000000']])(
    'has longitude %s as %s', (lon, text) => {
      const points = [{ ...POINT, lon }]
      for (const file of [writeGpx({}, points), toGpxRoute({ points }), toGpxWaypoints(points)]) {
        expect(file).toContain(`lon="${text}"`)
      }
    }
  )
})
