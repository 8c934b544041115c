import { DAY_MS, HOUR_MS } from '../../lib/time.js'
import { dumpDatabase } from '../../test/support/dumpDatabase.js'
import { PASSWORD, startServer } from '../../test/support/server.js'
import { LIMITS } from '../limits.js'

let server
beforeAll(async () => { server = await startServer() })
afterAll(() => server.close())

const post = (path, body, headers) => server.request('POST', path, { body, headers })
const meStatus = async as => (await server.request('GET', '/me', { as })).status
const refreshStatus = async ({ refreshToken }) => (await post('/auth/refresh', { refreshToken })).status

test('an address signs in however it is cased or padded, and has one account', async () => {
  const { user } = await server.signUp({ email: ' Anna@Example.org ' })
  expect((await post('/auth/login', { email: 'ANNA@example.org', password: PASSWORD })).body.user).toEqual(user)
  expect(await post('/auth/register', { email: 'anna@example.org', password: PASSWORD, displayName: 'Anna' }))
    .toMatchObject({ status: 409, body: { code: 'email_taken' } })
})

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await server.signUp()
  const wrong = await post('/auth/login', { email, password: 'not the password' })
  const unknown = await post('/auth/login', { email: 'nobody@example.org', password: PASSWORD })
  expect([wrong.status, wrong.body]).toEqual([401, unknown.body])
})

test('a short password is refused with its rule', async () => {
  expect(await post('/auth/register', { email: 'short@example.org', password: 'short', displayName: 'S' }))
    .toMatchObject({ status: 400, body: { message: expect.stringContaining('8 to 256') } })
})

test('an access token lasts an hour, cannot be stretched, and a refresh replaces it', async () => {
  const account = await server.signUp()
  const [id, expiry, signature] = account.accessToken.split('.')
  server.clock.advance(HOUR_MS + 1000)
  expect(await meStatus(account)).toBe(401)
  expect(await meStatus({ accessToken: `${id}.${Number(expiry) + DAY_MS}.${signature}` })).toBe(401)
  expect(await meStatus(await server.refresh(account))).toBe(200)
})

test('a refresh token can be repeated days later, until its successor is used', async () => {
  const first = await server.signUp()
  const second = await server.refresh({ ...first })
  server.clock.advance(10 * DAY_MS)
  expect((await server.refresh({ ...first })).refreshToken).toBe(second.refreshToken)
  expect([await refreshStatus(second), await refreshStatus(first)]).toEqual([200, 401])
})

test('signing out ends both tokens of that device, and no other device', async () => {
  const account = await server.signUp()
  const other = (await post('/auth/login', { email: account.email, password: PASSWORD })).body
  expect(await meStatus(account)).toBe(200)
  await post('/auth/logout', { refreshToken: account.refreshToken })
  expect([await meStatus(account), await refreshStatus(account), await meStatus(other)]).toEqual([401, 401, 200])
})

test('guessing is stopped for one account from one address, and a marina\'s other boats still sign in', async () => {
  const [guessed, neighbour] = [await server.signUp(), await server.signUp()]
  const login = ({ email }, password, address) => post('/auth/login', { email, password }, { 'x-forwarded-for': address })
  for (let i = 0; i < LIMITS.wrongPasswords.perAccountAndAddress; i++) await login(guessed, 'a guess', '192.0.2.1')

  expect(await login(guessed, PASSWORD, '192.0.2.1')).toMatchObject({ status: 429, headers: { 'retry-after': expect.any(String) } })
  expect((await login(neighbour, PASSWORD, '192.0.2.1')).status).toBe(200)
  expect((await login(guessed, PASSWORD, '192.0.2.2')).status).toBe(200)
})

test('theme and units are stored on the account', async () => {
  const account = await server.signUp()
  await server.api(account, 'PATCH', '/me', { theme: 'dark', units: 'metric' })
  expect(await server.api(account, 'GET', '/me')).toMatchObject({ theme: 'dark', units: 'metric', displayName: 'Skipper' })
})

test('the database holds neither passwords nor refresh tokens', async () => {
  const { refreshToken, email } = await server.signUp()
  const dump = JSON.stringify(await dumpDatabase(server.app.db))
  expect([email, refreshToken, PASSWORD].map(text => dump.includes(text))).toEqual([true, false, false])
})

test('sign-up can be closed', async () => {
  const closed = await startServer({ isSignUpOpen: false })
  await expect(closed.signUp().finally(closed.close)).rejects.toThrow(/403.*sign_up_closed/)
})
