import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'

const BTR = fileURLToPath(new URL('../../bin/btr.js', import.meta.url))
const LOG = `$GPRMC,120000,A,5430.000,N,01015.000,E,5.0,90.0,010625,,,A*48
$SDDPT,4.2,0.0*00
$SDDPT,,0.0*79
!AIVDM,1,1,,A,139>Jh@P1s0frsPO;nH3IRh00000,0*76
`

const dir = mkdtempSync(join(tmpdir(), 'btr-decode-'))
afterAll(() => rmSync(dir, { recursive: true }))

const decode = (file, input) => spawnSync(process.execPath, [BTR, 'decode', file], { input, encoding: 'utf8', cwd: dir })

describe('btr decode', () => {
  it('prints a JSON line for each reading, and the counts apart', () => {
    writeFileSync(join(dir, 'short.nmea'), LOG)
    const { status, stdout, stderr } = decode('short.nmea')
    expect(stdout.trim().split('\n').map(line => JSON.parse(line))).toMatchObject([
      { kind: 'fix', t: '2025-06-01T12:00:00.000Z', lat: 54.5, lon: 10.25, sogKn: 5, cogDeg: 90 },
      { kind: 'depth', depthM: null },
      { kind: 'ais', messageType: 1, mmsi: '211000001', sogKn: 12.3 }
    ])
    expect([status, stderr]).toEqual([0, '4 lines: 3 read, 1 with a wrong checksum\n'])
  })

  it('says why it cannot read a file', () => {
    expect(decode('lost.nmea')).toMatchObject({ status: 1, stderr: 'btr: Cannot read lost.nmea: there is no such file.\n' })
    expect(decode('-', '<gpx/>')).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('Found no NMEA 0183') })
  })

  it('stops quietly when its output is closed', async () => {
    writeFileSync(join(dir, 'long.nmea'), LOG.repeat(20_000))
    const child = spawn(process.execPath, [BTR, 'decode', 'long.nmea'], { cwd: dir })
    child.stdout.once('data', () => child.stdout.destroy())
    expect(await Promise.all([text(child.stderr), once(child, 'exit')])).toEqual(['', [0, null]])
  })
})
