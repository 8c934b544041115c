import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { BTR, childEnv, startServerProcess } from '../support/serverProcess.js'

let dataDir, server

beforeAll(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'btr-reset-'))
  server = await startServerProcess({ dataDir })
})
afterAll(async () => {
  await server.stop()
  await rm(dataDir, { recursive: true })
})

const resetPassword = (...args) => promisify(execFile)(process.execPath, [BTR, 'reset-password', ...args], { env: childEnv() })

test('without mail, the operator prints a link that the running server takes', async () => {
  const { email } = await server.signUp()
  expect((await server.request('POST', '/auth/reset-request', { body: { email } })).body.code).toBe('no_mail')

  const { stdout } = await resetPassword(email, '--data', dataDir, '--public-url', 'https://boats.example.org')
  const [, token] = /^https:\/\/boats\.example\.org\/r\/(\S+)\n$/.exec(stdout)
  await server.api(null, 'POST', '/auth/reset', { token, password: 'a new password' })
  expect((await server.api(null, 'POST', '/auth/login', { email, password: 'a new password' })).user.email).toBe(email)
})

test('it names an unknown address, and a folder without a database', async () => {
  await expect(resetPassword('nobody@example.org', '--data', dataDir)).rejects.toThrow('no account for nobody@example.org')
  await expect(resetPassword('nobody@example.org', '--data', join(dataDir, 'other'))).rejects.toThrow('no database in')
})
