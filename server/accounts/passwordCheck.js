import { createTally } from '../http/tally.js'
import { LIMITS } from '../limits.js'
import { hashPassword, matchesHash } from './passwordHash.js'

/** For the `config.rateLimit` of a route that hashes a password. */
export const PASSWORD_RATE_LIMIT = { max: LIMITS.passwordChecksPerAddressPerMinute, timeWindow: '1 minute' }

/**
 * Returns `checkPassword(request, { email, passwordHash }, password)`, which throws a 429 after too many wrong ones.
 * Without a `passwordHash` it says no just as slowly, so that timing does not tell who has an account.
 */
export function createPasswordCheck ({ clock, config }) {
  const { perAccountAndAddress, perAccount, windowMs } = LIMITS.wrongPasswords
  const fromAddress = createTally(clock, perAccountAndAddress, windowMs)
  const fromAnywhere = createTally(clock, perAccount, windowMs)

  return async function checkPassword (request, { email, passwordHash }, password) {
    // Guesses count against one password, so a reset lets its owner in again.
    const target = `${email} ${passwordHash}`
    const pair = `${request.ip} ${target}`
    fromAddress.spend(pair)
    fromAnywhere.spend(target)
    if (!passwordHash) {
      await hashPassword(password, config.passwordCost)
      return false
    }
    if (!await matchesHash(password, passwordHash)) return false
    fromAddress.forget(pair)
    fromAnywhere.forget(target)
    return true
  }
}
