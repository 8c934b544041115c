import { randomBytes } from 'node:crypto'

import pg from 'pg'

async function administer (serverUrl, sql) {
  const client = new pg.Client({ connectionString: serverUrl })
  await client.connect()
  try {
    await client.query(sql)
  } finally {
    await client.end()
  }
}

/** An empty database on the PostgreSQL server at `serverUrl`, as `{ url, drop }`. */
export async function createDatabase (serverUrl = process.env.TEST_DATABASE_URL) {
  const name = `btr_test_${randomBytes(8).toString('hex')}`
  await administer(serverUrl, `create database ${name}`)
  const url = new URL(serverUrl)
  url.pathname = name
  return { url: url.href, drop: () => administer(serverUrl, `drop database ${name} with (force)`) }
}
