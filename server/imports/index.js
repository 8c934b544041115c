import { setTimeout as sleep } from 'node:timers/promises'

import { createInbox } from './inbox.js'

const SWEEP_MS = 3000

/** Watches the inbox of the data folder. It polls, since change events do not reach every network share or container. */
export async function imports (app) {
  if (app.config.isInMemory) return
  const stopping = new AbortController()
  const { signal } = stopping
  const inbox = createInbox({ dataDir: app.config.dataDir, log: app.log, signal })

  async function watch () {
    let lastFault = null
    while (!signal.aborted) {
      const err = await inbox.sweep().then(() => null, error => error)
      if (err && !signal.aborted && err.message !== lastFault) app.log.error({ err }, 'The inbox cannot be watched')
      lastFault = err?.message
      await sleep(SWEEP_MS, null, { signal }).catch(() => {})
    }
  }

  const watching = watch()
  app.addHook('onClose', async () => {
    stopping.abort()
    await watching
  })
}
