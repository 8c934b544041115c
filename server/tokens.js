import { createHmac, hash, randomBytes } from 'node:crypto'

/** 192 random bits, safe in a URL. */
export const newToken = () => randomBytes(24).toString('base64url')

/** What is stored in place of a token that need not be shown again. */
export const hashToken = token => hash('sha256', token, 'base64url')

export const sign = (secret, text) => createHmac('sha256', secret).update(text).digest('base64url')

/** The installation's secret of that name, made on first use and the same in every process. */
export async function loadSecret (db, name) {
  await db.insertInto('secrets').values({ name, value: newToken() }).onConflict(row => row.doNothing()).execute()
  const { value } = await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirstOrThrow()
  return value
}
