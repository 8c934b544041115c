import { readdir } from 'node:fs/promises'

import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely'

const FOLDER = new URL('./migrations/', import.meta.url)

const NEWER = 'This database was written by a newer version of btr. Upgrade btr, or restore a backup.'

async function loadMigrations () {
  const migrations = {}
  for (const file of await readdir(FOLDER)) {
    const name = /^(\d+-[\w-]+)\.js$/.exec(file)?.[1]
    if (name) migrations[name] = await import(new URL(file, FOLDER).href)
  }
  return migrations
}

/** The names of the migrations that a database has had. One without any holds no installation. */
export async function readVersion (db) {
  const plain = db.withoutPlugins()
  if (!(await plain.introspection.getTables()).some(({ name }) => name === 'users')) return []
  return (await plain.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute()).map(({ name }) => name)
}

/**
 * Runs, in one transaction and in the order of their numbers, the migrations that this database lacks.
 * With a `version` from `readVersion`, only those.
 */
export async function migrate (db, version) {
  const known = await loadMigrations()
  if (version?.some(name => !known[name])) throw new Error(NEWER)
  const getMigrations = async () => version ? Object.fromEntries(version.map(name => [name, known[name]])) : known
  const migrator = new Migrator({ db, provider: { getMigrations }, allowUnorderedMigrations: true })
  const { error } = await migrator.migrateToLatest()
  if (!error) return
  throw /previously executed migration/.test(error.message) ? new Error(NEWER) : error
}
