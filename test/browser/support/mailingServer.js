import { startServer } from '../../support/server.js'
import { startSmtp } from '../../support/smtp.js'
import { test as base } from './index.js'

export const linkIn = mail => /^http\S+$/m.exec(mail.text)[0]

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its first parameter. */

/** Here `server` sends mail to `smtp`, and runs in the test's own process, so its `clock` can be moved. */
export const test = base.extend({
  smtp: [async ({}, provide) => {
    const smtp = await startSmtp()
    await provide(smtp)
    await smtp.stop()
  }, { scope: 'worker' }],

  server: [async ({ smtp }, provide) => {
    const portal = process.env.BTR_PORTAL_DIR && { portalDir: process.env.BTR_PORTAL_DIR }
    const server = await startServer({ smtpUrl: smtp.url, mailFrom: 'boats@example.org', ...portal })
    await provide(server)
    await server.close()
  }, { scope: 'worker' }]
})
