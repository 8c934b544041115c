import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'

import { startServerProcess } from './serverProcess.js'

/** Throws unless the `btr` at `btrPath` serves the portal, the chart and the API, and can load its recorder. */
export async function checkInstalledBtr (btrPath, dataDir) {
  const server = await startServerProcess({ btrPath, dataDir, env: { BTR_PORTAL_DIR: '' } })
  try {
    const page = await server.request('GET', '/app/')
    const script = /<script[^>]* src="([^"]+)"/.exec(page.text)?.[1]
    for (const path of [script, '/chart/style.json', '/chart/tiles/5/17/10.pbf']) {
      assert.equal((await server.request('GET', path)).status, 200, path)
    }
    const { id } = await server.addBoat(await server.signUp())
    const track = ['track', '--server', server.url, '--email', 'a@example.org', '--boat', id, '--replay', btrPath]
    assert.throws(() => execFileSync(process.execPath, [btrPath, ...track], { stdio: 'pipe' }), /holds no position/)
  } finally {
    await server.stop()
  }
}
