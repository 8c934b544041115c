import { execFile } from 'node:child_process'
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { box, depthGridFile, geoJsonFile } from '../support/chartFiles.js'
import { BTR, childEnv, startServerProcess } from '../support/serverProcess.js'

let dir, server

beforeAll(async () => {
  dir = await mkdtemp(join(tmpdir(), 'btr-import-'))
  server = await startServerProcess({ dataDir: join(dir, 'data') })
})
afterAll(async () => {
  await server.stop()
  await rm(dir, { recursive: true })
})

const btr = (...args) => new Promise(resolve => execFile(process.execPath, [BTR, ...args], { cwd: dir, env: childEnv() },
  (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr })))
const kindsServed = async () => (await server.request('GET', '/chart/sources.json')).body.sources.map(({ kind }) => kind)

test('the operator imports, lists and removes while the server runs, and a bad file stops no other', async () => {
  await writeFile(join(dir, 'bay.nc'), depthGridFile([12, 55, 13, 56], () => -8, { size: 300 }))

  expect(await btr('import', 'lost.nc', 'bay.nc')).toEqual({
    code: 1,
    stdout: expect.stringMatching(/^Imported bay.nc: NetCDF depth grid\n {2}300 × 300 depths.*1 imported, 1 refused.\n$/s),
    stderr: expect.stringMatching(/^Refused lost.nc. There is no such file.\nbay.nc: 25 %/)
  })
  expect(await kindsServed()).toEqual(['grid'])
  expect((await btr('imports')).stdout).toMatch(/^bay.nc, 0.\d MB, imported .*55.00°N to 56.00°N/s)

  expect(await btr('imports', '--remove', '../bay.nc')).toMatchObject({ code: 1, stderr: expect.stringContaining('Nothing is imported under') })
  expect((await btr('imports', '--remove', 'bay.nc')).code).toBe(0)
  expect(await kindsServed()).toEqual([])
})

test('a file dropped in the inbox reaches the chart', async () => {
  await mkdir(join(dir, 'data/inbox'), { recursive: true })
  await writeFile(join(dir, 'data/inbox/zones.geojson'), geoJsonFile([box([1, 2, 3, 4])]))
  while (!(await kindsServed()).includes('zones')) await sleep(250)
})
