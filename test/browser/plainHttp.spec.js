import { LAUNCH_OPTIONS } from './support/chromium.js'
import { button, expect, signIn, test } from './support/index.js'

// Browsers trust 127.0.0.1. Under another name, the same server is what a boat's own network would offer.
const HOST = 'boat.test'

test.use({
  launchOptions: { ...LAUNCH_OPTIONS, args: [...LAUNCH_OPTIONS.args, `--host-resolver-rules=MAP ${HOST} 127.0.0.1`, '--no-proxy-server'] }
})

test('over plain HTTP, without Web Locks or location, the portal opens and refuses only to record', async ({ page, server, skipper, boat, watchdog }) => {
  watchdog.allow(/Cross-Origin-Opener-Policy header has been ignored/)
  await signIn(page, skipper, `http://${HOST}:${server.port}/app/`)
  expect(await page.evaluate(() => [window.isSecureContext, 'locks' in navigator])).toEqual([false, false])
  await expect(button(page, `${boat.name}: switch boat`)).toBeVisible()

  await button(page, 'Record').click()
  await button(page, 'Start recording').click()
  await expect(page.getByText('A browser tells its location only to pages opened over HTTPS.')).toBeVisible()
})
