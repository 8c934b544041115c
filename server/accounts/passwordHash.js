import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto'
import { promisify } from 'node:util'

import { busy } from '../http/errors.js'
import { LIMITS } from '../limits.js'

const KEY_BYTES = 32

let waitingCount = 0

async function derive (password, salt, cost) {
  if (waitingCount >= LIMITS.waitingPasswordChecks) throw busy()
  waitingCount++
  try {
    // Keyboards differ in how they compose accented letters.
    return await promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, { ...cost, maxmem: 256 * cost.N * cost.r })
  } finally {
    waitingCount--
  }
}

/** `cost` is the config's `passwordCost`. */
export async function hashPassword (password, cost) {
  const salt = randomBytes(16).toString('base64url')
  const key = await derive(password, salt, cost)
  return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('base64url')].join('$')
}

export async function matchesHash (password, passwordHash) {
  const [, N, r, p, salt, key] = passwordHash.split('$')
  return timingSafeEqual(await derive(password, salt, { N: +N, r: +r, p: +p }), Buffer.from(key, 'base64url'))
}
