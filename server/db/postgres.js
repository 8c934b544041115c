import { PostgresDriver } from 'kysely'
import pg from 'pg'

import { createKysely } from './kysely.js'

const DEADLOCK = '40P01'
const ATTEMPTS = 3

// Times in ms and counts are bigints, all well within a Number.
const types = {
  getTypeParser: (id, format) => id === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(id, format)
}

export function openPostgres (url) {
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 10_000, keepAlive: true })
  // A lost connection fails the query that uses it, which reports it, and the pool opens another.
  const ignore = () => {}
  pool.on('error', ignore).on('connect', client => client.on('error', ignore))
  const db = createKysely('postgres', new PostgresDriver({ pool }))

  const tasks = new Map()
  async function transact (task, input) {
    if (!tasks.has(task)) tasks.set(task, (await import(task.href)).default)
    for (let attempt = 1; ; attempt++) {
      try {
        return await db.transaction().execute(trx => tasks.get(task)(trx, input))
      } catch (error) {
        if (error.code !== DEADLOCK || attempt === ATTEMPTS) throw error
      }
    }
  }

  return { db, transact, close: () => db.destroy() }
}
