import { createServer } from 'node:http'

import { MINUTE_MS, SECOND_MS } from '../../lib/time.js'
import { testOn } from './aboard.js'
import { without } from './fake/build.js'
import { Phone, PLATFORM } from './fake/phone.js'

let phone, server, serverUrl

beforeAll(async () => {
  server = createServer(({ url }, response) => url === '/log.csv'
    ? response.end('time,lat\n')
    : response.writeHead(429, { 'Retry-After': '7' }).end('{"code":"too_many","message":"Wait a little."}'))
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve))
  serverUrl = `http://127.0.0.1:${server.address().port}`
})
afterEach(() => phone.dispose())
afterAll(() => { server.close().closeAllConnections() })

async function openDevice (phoneOptions) {
  phone = new Phone(phoneOptions)
  await phone.openApp()
  return phone.app.load('src/device/index.js').device
}

async function watchFor (device, durationMs) {
  const heard = []
  const stop = device.location.watch(fix => heard.push(fix), error => heard.push(error))
  await phone.wait(durationMs)
  stop()
  return heard
}

describe(`the device adapters, on ${PLATFORM}`, () => {
  test('fixes come every second in knots, and what is unknown is null while rest is 0', async () => {
    const device = await openDevice()
    const readings = [{ sogKn: 6, cogDeg: 0 }, { sogKn: 0, cogDeg: null }, { sogKn: null, cogDeg: null }]
    phone.gps.fault = (fix, count) => [{ ...fix, ...readings[count - 1] }]
    expect(await watchFor(device, 3 * SECOND_MS)).toMatchObject([{ ...readings[0], sogKn: expect.closeTo(6) }, readings[1], readings[2]])
  })

  testOn('android')('without the patch, an unknown speed would pass for rest', async () => {
    const device = await openDevice({ edits: { androidLocation: without('location.hasSpeed()') } })
    phone.gps.fault = fix => [{ ...fix, sogKn: null }]
    expect(await watchFor(device, SECOND_MS)).toMatchObject([{ sogKn: 0 }])
  })

  test('watchers that come and go in any order leave the others running', async () => {
    const device = await openDevice()
    const stopFirst = device.location.watch(() => {}, () => {})
    const second = jest.fn()
    device.location.watch(second, () => {})
    stopFirst()
    await watchFor(device, SECOND_MS)
    await phone.wait(SECOND_MS)
    expect(second).toHaveBeenCalledTimes(2)
  })

  test('a watch without permission says "denied" and does not prompt', async () => {
    const device = await openDevice({ settings: { location: 'denied' } })
    expect(await watchFor(device, SECOND_MS)).toEqual([{ code: 'denied' }])
    expect(phone.user.prompts).toEqual([])
  })

  test('the guide leads from nothing to "always", by way of an approximate grant', async () => {
    const { readiness } = await openDevice({ settings: { location: 'unasked', hasNotifications: false } })
    const after = async step => phone.finish(readiness.request(step).then(readiness.check))
    expect(await phone.finish(readiness.check())).toMatchObject({ location: 'unasked', isPrecise: null, hasNotifications: false })

    phone.user.grants = ['approximate', 'always', 'notifications']
    expect(await after('location')).toMatchObject({ location: 'whileInUse', isPrecise: false })
    expect(await after('always')).toMatchObject({ location: 'always' })
    expect(await after('notifications')).toMatchObject({ hasNotifications: true })
    expect(phone.user.settingsPages).toEqual([])
  })

  test('once the system will not prompt again, the next request opens its settings', async () => {
    const { readiness } = await openDevice({ settings: { location: 'unasked' } })
    for (let refusals = phone.isAndroid ? 2 : 1; refusals > 0; refusals--) await phone.finish(readiness.request('location'))
    expect(await phone.finish(readiness.check())).toMatchObject({ location: 'denied' })
    expect(phone.user.settingsPages).toEqual([])

    await phone.finish(readiness.request('location'))
    expect(phone.user.settingsPages).toEqual(['application'])
  })

  testOn('android')('with only the Warnings channel switched off, notifications count as off', async () => {
    const { readiness } = await openDevice({ settings: { blockedChannels: ['warnings'] } })
    expect(await phone.finish(readiness.check())).toMatchObject({ hasNotifications: false })
    await phone.finish(readiness.request('notifications'))
    expect(phone.user.settingsPages).toEqual(['notifications'])
  })

  test('every step that the guide can list leads somewhere', async () => {
    const { readiness } = await openDevice()
    const { selectReadinessSteps } = phone.app.load('src/store/readiness/index.js')
    const steps = selectReadinessSteps(phone.app.store.getState()).map(({ step }) => step)
    expect(steps).toHaveLength(phone.isAndroid ? 8 : 6)
    for (const step of steps) await phone.finish(readiness.request(step))
  })

  test('a request gives its status and Retry-After', async () => {
    const { http } = await openDevice()
    const reply = await phone.finish(http({ method: 'POST', url: serverUrl, body: '{}', timeoutMs: SECOND_MS }))
    expect(reply).toMatchObject({ status: 429, retryAfterS: 7 })
  })

  testOn('android')('a hung request times out even while timers are frozen', async () => {
    const { http } = await openDevice()
    await phone.switchScreenOff()
    phone.radio.switchTo('noInternet')
    const timer = jest.fn()
    setTimeout(timer, 0)
    await expect(phone.finish(http({ method: 'GET', url: serverUrl, timeoutMs: MINUTE_MS }))).rejects.toThrow('in time')
    expect(timer).not.toHaveBeenCalled()
  })

  testOn('android')('a service that is stopped and started at once ends up running, and then stops for good', async () => {
    const { service } = await openDevice()
    const notice = { title: 'Recording', body: 'Live' }
    await phone.finish(Promise.all([service.show(notice), service.stop(), service.show(notice)]))
    expect(phone.app.service).toMatchObject({ type: 'location', hasWakeLock: true })

    const running = phone.app.service
    await phone.finish(service.stop())
    expect(phone.app.service).toBeNull()
    expect(running.hasWakeLock).toBe(false)
  })

  test('a pushed message reaches its listeners and the tray, with its text as text', async () => {
    const { push } = await openDevice()
    const listener = jest.fn()
    push.onMessage(listener)
    const message = { id: 'alert', title: '<b>Tom & Jerry', body: 'Trip started' }
    await phone.finish(push.emit(message))
    expect(listener).toHaveBeenCalledWith(message)
    expect(phone.tray.shown).toMatchObject([{ title: phone.isAndroid ? '&lt;b>Tom &amp; Jerry' : message.title }])
  })

  test('saved and downloaded files reach the share sheet whole, under a safe name', async () => {
    const { files } = await openDevice()
    await phone.finish(files.save({ name: '../A/B.csv', mimeType: 'text/csv', chunks: ['a\n', 'b\n'] }))
    await phone.finish(files.download({ name: 'log.csv', mimeType: 'text/csv', url: `${serverUrl}/log.csv` }))
    expect(phone.user.shared).toEqual([{ name: '..-A-B.csv', text: 'a\nb\n' }, { name: 'log.csv', text: 'time,lat\n' }])
  })

  test("a refused download shares nothing and gives the server's reason", async () => {
    const { files } = await openDevice()
    await expect(phone.finish(files.download({ name: 'log.csv', url: serverUrl })))
      .rejects.toMatchObject({ status: 429, code: 'too_many', message: 'Wait a little.' })
    expect(phone.user.shared).toEqual([])
  })

  test('a shared link reaches the share sheet', async () => {
    await openDevice()
    const url = 'https://boats.example.org/s/abc'
    await phone.finish(phone.app.load('src/device/shareText').shareText({ title: 'Marlin', url }))
    expect(phone.user.shared).toEqual([{ text: url }])
  })

  test('ids are UUIDs that owe nothing to Math.random', async () => {
    const { newId } = await openDevice()
    const random = jest.spyOn(Math, 'random').mockReturnValue(0.5)
    const ids = [newId(), newId()]
    random.mockRestore()
    expect(ids[0]).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/)
    expect(ids[0]).not.toBe(ids[1])
  })
})
