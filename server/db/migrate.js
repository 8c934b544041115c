import { readdir } from 'node:fs/promises'

import { Migrator } from 'kysely'

const FOLDER = new URL('./migrations/', import.meta.url)

async function getMigrations () {
  const migrations = {}
  for (const file of await readdir(FOLDER)) {
    const name = /^(\d+-[\w-]+)\.js$/.exec(file)?.[1]
    if (name) migrations[name] = await import(new URL(file, FOLDER).href)
  }
  return migrations
}

/** Runs, in one transaction and in the order of their numbers, the migrations that this database lacks. */
export async function migrate (db) {
  const migrator = new Migrator({ db, provider: { getMigrations }, allowUnorderedMigrations: true })
  const { error } = await migrator.migrateToLatest()
  if (!error) return
  if (/previously executed migration/.test(error.message)) {
    throw new Error('This database was written by a newer version of btr. Upgrade btr, or restore a backup.')
  }
  throw error
}
