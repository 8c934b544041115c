// Also loaded by Playwright, so no import.meta or top-level await here.
import { spawn } from 'node:child_process'

import { BTR, childEnv } from './serverProcess.js'

/** `btr track` as a child, for the account or the device `as`. `exited` resolves to `{ code, stdout, stderr }`. */
export function startTrack ({ server, as, boat, args, env }) {
  const [who, secret] = as.token ? [[], { BTR_TOKEN: as.token }] : [['--email', as.email], { BTR_PASSWORD: as.password }]
  const child = spawn(process.execPath, [BTR, 'track', '--server', server.url, ...who, '--boat', boat.id, ...args], {
    env: childEnv({ ...secret, ...env }),
    stdio: ['ignore', 'pipe', 'pipe']
  })
  const printed = { stdout: '', stderr: '' }
  for (const name in printed) child[name].on('data', text => { printed[name] += text })
  const exited = new Promise(resolve => child.on('close', code => resolve({ code, ...printed })))
  return { exited, printed, stop: signal => { child.kill(signal); return exited } }
}
