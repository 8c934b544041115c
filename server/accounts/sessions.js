import { randomUUID } from 'node:crypto'

import { unauthorized } from '../http/errors.js'
import { LIMITS } from '../limits.js'
import { hashToken, loadSecret, newToken, sign } from '../tokens.js'
import { createAccessTokens } from './accessTokens.js'

const holding = refreshToken => row =>
  row('refreshHash', '=', hashToken(refreshToken)).or('previousRefreshHash', '=', hashToken(refreshToken))

/** A session is one sign-in on one device. */
export async function createSessions (app) {
  const { db, clock, events } = app
  const { issue, recall, authenticate } = createAccessTokens(app, await loadSecret(db, 'accessTokens'))
  const rotationSecret = await loadSecret(db, 'refreshTokens')

  async function start (userId) {
    const id = randomUUID()
    const refreshToken = newToken()
    const now = clock.now()
    await db.insertInto('sessions')
      .values({ id, userId, refreshHash: hashToken(refreshToken), createdAt: now, refreshedAt: now })
      .execute()
    return { accessToken: issue(id), refreshToken }
  }

  // The next token follows from the one presented, and that one stays good until the next is used.
  // So a repeat, after a lost reply or from a second tab, gets the same answer as the first try.
  async function refresh (presented) {
    const refreshToken = sign(rotationSecret, presented)
    const now = clock.now()
    const session = await db.updateTable('sessions')
      .set({ refreshHash: hashToken(refreshToken), previousRefreshHash: hashToken(presented), refreshedAt: now })
      .where(holding(presented))
      .where('refreshedAt', '>', now - LIMITS.idleSessionMs)
      .returning(['id', 'userId'])
      .executeTakeFirst()
    if (!session) throw unauthorized()
    return { userId: session.userId, accessToken: issue(session.id), refreshToken }
  }

  async function end (query) {
    const ended = await query.returning(['id as sessionId', 'userId']).execute()
    for (const session of ended) events.emit('sessionEnded', session)
  }

  return {
    start,
    refresh,
    recall,
    /** Resolves to `{ id, userId, expiresAt }` for a good access token, and rejects with a 401 otherwise. */
    authenticate,
    endByToken: refreshToken => end(db.deleteFrom('sessions').where(holding(refreshToken))),
    endAll: (userId, { exceptId = '' } = {}) =>
      end(db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', exceptId)),
    endIdle: () => end(db.deleteFrom('sessions').where('refreshedAt', '<=', clock.now() - LIMITS.idleSessionMs))
  }
}
