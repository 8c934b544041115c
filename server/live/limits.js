import { PING_MS } from '../../lib/live.js'
import { MINUTE_MS, SECOND_MS } from '../../lib/time.js'

// docs/live.md states these. They count per process.
export const LIVE_LIMITS = {
  sockets: 20_000,
  socketsPerAddress: 2000,
  messageBytes: 4096,
  messagesPerPing: 30,
  helloMs: 10 * SECOND_MS,
  pingMs: PING_MS,
  // Events end access at once. This covers a change made by another program, or by a process that died unheard.
  recheckMs: 5 * MINUTE_MS
}
