// Also loaded by Playwright, so no import.meta or top-level await here.
import { spawn } from 'node:child_process'

import { BTR, childEnv } from './serverProcess.js'

/** `btr track` as a child, for the account `as`. `exited` resolves to `{ code, stdout, stderr }`. */
export function startTrack ({ server, as, boat, args }) {
  const child = spawn(process.execPath, [BTR, 'track', '--server', server.url, '--email', as.email, '--boat', boat.id, ...args], {
    env: childEnv({ BTR_PASSWORD: as.password }),
    stdio: ['ignore', 'pipe', 'pipe']
  })
  const printed = { stdout: '', stderr: '' }
  for (const name in printed) child[name].on('data', text => { printed[name] += text })
  const exited = new Promise(resolve => child.on('close', code => resolve({ code, ...printed })))
  return { exited, stop: signal => { child.kill(signal); return exited } }
}
