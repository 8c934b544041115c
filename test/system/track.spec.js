import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { sail, startServer } from '../support/server.js'
import { startTrack } from '../support/trackProcess.js'

const START = Date.UTC(2020, 5, 21, 12)

let server, skipper, boat, folder
beforeAll(async () => {
  server = await startServer()
  skipper = await server.signUp()
})
afterAll(() => server.close())
beforeEach(async () => {
  boat = await server.addBoat(skipper)
  folder = mkdtempSync(join(tmpdir(), 'btr-track-'))
})
afterEach(() => rmSync(folder, { recursive: true }))

function writeLog (text) {
  writeFileSync(join(folder, 'log'), text)
  return join(folder, 'log')
}

const toGpx = points => `<gpx version="1.1"><trk><trkseg>${
  points.map(({ t, lat, lon }) => `<trkpt lat="${lat}" lon="${lon}">${t ? `<time>${t}</time>` : ''}</trkpt>`).join('')
}</trkseg></trk></gpx>`

const replay = (file, args, as = skipper) =>
  startTrack({ server, as, boat, args: ['--data', folder, '--mode', 'race', '--replay', file, ...args] })
const trips = () => server.api(skipper, 'GET', `/boats/${boat.id}/trips`)

test('a replay that is killed goes on where it stopped, in the same trip', async () => {
  const file = writeLog(toGpx(sail(6000, { startAt: START })))
  const first = replay(file, ['--speed', '100'])
  while (!((await trips())[0]?.pointCount > 20)) await sleep(20)
  await first.stop('SIGKILL')

  expect(await replay(file, ['--speed', 'max']).exited).toMatchObject({ code: 0, stdout: expect.stringContaining('6,000 points, 10.0') })
  expect(await trips()).toMatchObject([{ state: 'closed', pointCount: 6000, startAt: new Date(START).toISOString() }])
})

test('a replay at full speed that is shifted to now ends at the present', async () => {
  const before = Date.now()
  await replay(writeLog(toGpx(sail(600, { startAt: START }))), ['--speed', 'max', '--shift-to-now']).exited
  const [{ startAt, endAt }] = await trips()
  expect(Date.parse(endAt) - Date.parse(startAt)).toBe(599_000)
  expect(Date.parse(endAt)).toBeGreaterThanOrEqual(before)
  expect(Date.parse(endAt)).toBeLessThanOrEqual(Date.now())
})

test('each mistake is named, and makes no trip', async () => {
  async function expectRefusal (file, as, message) {
    expect(await replay(file, [], as).exited).toMatchObject({ code: 1, stderr: expect.stringMatching(message) })
  }
  await expectRefusal(writeLog('Shopping list'), skipper, /holds no position/)
  await expectRefusal(writeLog(toGpx([{ lat: 54, lon: 10 }])), skipper, /have no times/)
  const file = writeLog(toGpx(sail(3)))
  await expectRefusal(file, { ...skipper, password: 'not the password' }, /Cannot sign in.*password/)
  await expectRefusal(file, await server.signUp(), /has no boat with the id/)
  await expectRefusal(file, await server.addViewer(boat), /Only its owner/)
  expect(await trips()).toEqual([])
})
