import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

import { toGpxRoute, toGpxWaypoints } from '../../lib/gpx/write.js'
import { trackNm } from '../../lib/track/distance.js'
import { dataPath, describeWithData, EXPECTED } from '../support/fieldData.js'
import { readGpx, writeGpx } from '../support/gpx.js'

const NAME = 'Tom & Jerry <1> Ærø'
const NOON = Date.parse('2025-06-01T12:00:00Z')
const POINTS = [179.9999, 179.99999999, 180, 180.5, -1e-9].map((lon, i) => ({
  t: NOON + i * 1000, lat: -17, lon, sogKn: 5.7, cogDeg: 90, twsKn: 12, twaDeg: -60, depthM: 31.5
}))
const LONS = [179.9999, -180, -180, -179.5, 0]

const run = (program, args, input) => execFileSync(program, args, { input, encoding: 'utf8', stdio: 'pipe' })
const gpsbabel = (kind, output, input) => run('gpsbabel', [kind, '-i', 'gpx', '-f', '-', '-o', output, '-F', '-'], input)

describeWithData('real GPX tracks', () => {
  it.each(Object.entries(EXPECTED).filter(([name]) => name.endsWith('.gpx')))('%s has its points and distance', (name, expected) => {
    const points = readGpx(readFileSync(dataPath(`boat/${name}`), 'utf8').match(/[^]{1,1000}/g))
    expect(points).toHaveLength(expected.points)
    expect([points[0].t, points.at(-1).t]).toEqual([expected.first, expected.last].map(Date.parse))
    expect(trackNm(points)).toBeCloseTo(expected.nm, 3)
  })
})

describeWithData('GPX and other programs', () => {
  const named = POINTS.map(point => ({ ...point, name: `${NAME}\x07`, symbolName: 'Anchor' }))

  it.each([
    ['a track', '-t', writeGpx({ name: `${NAME}\x07`, description: NAME }, POINTS)],
    ['a route', '-r', toGpxRoute({ name: NAME, points: named })],
    ['a set of waypoints', '-w', toGpxWaypoints(named)]
  ])('%s across 180° is valid, and GPSBabel reads it back', (_, kind, file) => {
    run('xmllint', ['--noout', '--nonet', '--schema', dataPath('boat/schemas/gpx-1.1.xsd'), '-'], file)

    const copy = gpsbabel(kind, 'gpx', file)
    const all = pattern => [...copy.matchAll(pattern)].map(match => match.slice(1).map(Number))
    expect(all(/ lat="(.*?)" lon="(.*?)"/g)).toEqual(LONS.map(lon => [-17, expect.closeTo(lon, 7)]))
    expect(copy).toContain('<name>Tom &amp; Jerry &lt;1&gt; Ærø</name>')
    expect(copy).toContain('<time>2025-06-01T12:00:04Z</time>')
  })

  it('GPX 1.0 that GPSBabel made of an NMEA log has its speeds and courses', () => {
    const log = readFileSync(dataPath('boat/nmea/ijsselmeer-all-instruments.nmea'), 'latin1').match(/^\$GPRMC.*\r?\n/gm)
    const points = readGpx(run('gpsbabel', ['-t', '-i', 'nmea', '-f', '-', '-o', 'gpx,gpxver=1.0', '-F', '-'], log.join('')))
    expect(points.map(point => [point.sogKn, point.cogDeg]))
      .toEqual(log.map(line => line.split(',').slice(7, 9).map(text => expect.closeTo(Number(text)))))
  })
}, ['xmllint', 'gpsbabel'])
