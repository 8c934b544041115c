import { randomUUID } from 'node:crypto'
import { hostname } from 'node:os'

import { tabs } from '../../src/device/tabs.js'
import { createSound } from './sound.js'

const neverChanges = () => () => {}
const notNeeded = async () => {}

async function http ({ method, url, headers, body, timeoutMs }) {
  const reply = await fetch(url, { method, headers, body, signal: AbortSignal.timeout(timeoutMs) })
  return { status: reply.status, text: await reply.text(), retryAfterS: Number(reply.headers.get('retry-after')) || undefined }
}

/** A computer aboard, as the store sees it: always awake, with no screen, battery or permissions. */
export function createNodeDevice ({ storage, location, nmea, now, say }) {
  return {
    platform: 'node',
    name: hostname(),
    defaultServerUrl: null,
    now,
    newId: randomUUID,
    storage,
    http,
    location,
    nmea,
    tabs,
    network: { watch: neverChanges },
    screen: { isVisible: () => false, watch: neverChanges },
    service: { show: notNeeded, stop: notNeeded },
    notifications: {
      show: async ({ title, body }) => say(`${title}. ${body}`),
      schedule: notNeeded,
      cancel: notNeeded,
      onAction: neverChanges
    },
    sound: createSound(),
    readiness: { check: async () => ({ location: 'always' }), request: notNeeded },
    battery: { read: async () => null }
  }
}
