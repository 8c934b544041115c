import { timingSafeEqual } from 'node:crypto'

import { LRUCache } from 'lru-cache'

import { MINUTE_MS } from '../../lib/time.js'
import { unauthorized } from '../http/errors.js'
import { LIMITS } from '../limits.js'
import { sign } from '../tokens.js'

// Events end a session at once. This bounds how long one that another program deleted still works.
const RECHECK_MS = 5 * MINUTE_MS
const TOKEN = /^([\w-]{36})\.(\d{1,15})\.([\w-]{43})$/

/** An access token is a session's id and an expiry, signed. It works for as long as both last. */
export function createAccessTokens ({ db, clock, events }, secret) {
  const known = new LRUCache({ maxSize: 250_000, sizeCalculation: () => 1 })
  let endedCount = 0

  events.on('sessionEnded', ({ sessionId }) => {
    endedCount++
    known.delete(sessionId)
  })
  events.on('resync', () => {
    endedCount++
    known.clear()
  })

  /** The session of a token that was verified lately, or undefined. */
  function recall (token) {
    const entry = known.get(token.slice(0, 36))
    return entry?.token === token && clock.now() < entry.trustedUntil ? entry.session : undefined
  }

  async function verify (token) {
    const [, id, expiry, signature] = TOKEN.exec(token) ?? []
    const isSigned = id && timingSafeEqual(Buffer.from(signature), Buffer.from(sign(secret, `${id}.${expiry}`)))
    const expiresAt = Number(expiry)
    if (!isSigned || clock.now() >= expiresAt) throw unauthorized()

    const endedBefore = endedCount
    const row = await db.selectFrom('sessions').select('userId').where('id', '=', id).executeTakeFirst()
    if (!row) throw unauthorized()
    const session = { id, userId: row.userId, expiresAt }
    // A session that ended during the read may be this one.
    if (endedCount === endedBefore) known.set(id, { token, session, trustedUntil: Math.min(expiresAt, clock.now() + RECHECK_MS) })
    return session
  }

  return {
    recall,
    authenticate: async token => recall(String(token)) ?? verify(String(token)),
    issue (sessionId) {
      const claim = `${sessionId}.${Math.floor(clock.now()) + LIMITS.accessTokenMs}`
      return `${claim}.${sign(secret, claim)}`
    }
  }
}
