import { MINUTE_MS } from '../../lib/time.js'
import { bearerToken } from '../accounts/index.js'
import { unauthorized } from '../http/errors.js'
import { createTally } from '../http/tally.js'
import { LIMITS } from '../limits.js'
import { hashToken } from '../tokens.js'

export const TOKEN_PREFIX = 'btrd_'

/**
 * A device token is no session, so every route refuses it unless its rule is made with
 * `app.orDevice(accountRule, deviceRule)`. The device rule finds `request.device`: `{id, name, boatId, ownerId}`.
 */
export function defineDeviceAccess (app) {
  const { db, clock } = app
  const requests = createTally(clock, LIMITS.requestsPerDevicePerMinute, MINUTE_MS)

  // Read each time, so that a revocation holds at once in every process.
  async function authenticate (request, rule) {
    const row = await db.selectFrom('deviceTokens').innerJoin('boats', 'boats.id', 'deviceTokens.boatId')
      .select(['deviceTokens.id', 'deviceTokens.name', 'boatId', 'ownerId', 'usedAt'])
      .where('tokenHash', '=', hashToken(bearerToken(request))).executeTakeFirst()
    if (!row) throw unauthorized()
    const { usedAt, ...device } = row
    requests.spend(device.id)
    request.device = device
    await rule?.(request)
    if (clock.now() - usedAt >= MINUTE_MS) await db.updateTable('deviceTokens').set({ usedAt: clock.now() }).where('id', '=', device.id).execute()
  }

  app.decorateRequest('device', null)
  app.decorate('orDevice', (accountRule, deviceRule) => request =>
    bearerToken(request).startsWith(TOKEN_PREFIX) ? authenticate(request, deviceRule) : accountRule(request))
  app.access.define('device', request => authenticate(request))
}
