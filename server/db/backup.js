// A backup is one SQLite file, whichever database it came from, and can be restored to either.
import { existsSync } from 'node:fs'
import { chmod, copyFile, mkdir, mkdtemp, open, rename, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'

import Database from 'better-sqlite3'

import { copyDatabase, refuseIfFilled } from './copy.js'
import { migrate, readVersion } from './migrate.js'
import { sqliteFileIn, withDatabase } from './open.js'

function withSqlite (file, use) {
  const sqlite = new Database(file, { fileMustExist: true, timeout: 2000 })
  try {
    return use(sqlite)
  } finally {
    sqlite.close()
  }
}

async function withScratchDir (parent, use) {
  const dir = await mkdtemp(join(parent, '.btr-'))
  try {
    return await use(dir)
  } finally {
    await rm(dir, { recursive: true, force: true })
  }
}

/** The copy has the source's version, so that an upgrade can be undone. Its server migrates it at start. */
function copyBetween (sourceConfig, targetConfig) {
  return withDatabase(sourceConfig, source => withDatabase(targetConfig, async target => {
    const [version, targetVersion] = [await readVersion(source), await readVersion(target)]
    if (version.length === 0) throw new Error('The database to be copied is empty. Check DATABASE_URL and --data.')
    if (targetVersion.length > 0) await refuseIfFilled(target)
    if (targetVersion.some(name => !version.includes(name))) {
      throw new Error('A newer version of btr has set up the PostgreSQL database. Use one without tables.')
    }
    await migrate(target, version)
    await copyDatabase(source, target)
  }))
}

/** `write(dir)` makes a database in a scratch folder. It takes the name `file` only once it is whole and on disk. */
function writeWhole (file, write) {
  return withScratchDir(dirname(file), async dir => {
    await write(dir)
    await chmod(sqliteFileIn(dir), 0o600)
    await flush(sqliteFileIn(dir))
    await rename(sqliteFileIn(dir), file)
    await flush(dirname(file))
  })
}

async function flush (path) {
  const handle = await open(path)
  await handle.sync().finally(() => handle.close())
}

function existingFileIn (dataDir) {
  const file = sqliteFileIn(dataDir)
  if (!existsSync(file)) throw new Error(`There is no database in ${dataDir}. Name the server's data folder with --data.`)
  return file
}

function checkBackup (file) {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`)
  try {
    withSqlite(file, sqlite => {
      sqlite.prepare('select name from kysely_migration').all()
      if (sqlite.pragma('integrity_check(1)', { simple: true }) !== 'ok') throw new Error('it fails its integrity check')
    })
  } catch (error) {
    throw new Error(`${file} is damaged, or is not a backup of this server: ${error.message}.`)
  }
}

/** Writes a consistent snapshot to `file`, also while the server runs. */
export async function backUp ({ databaseUrl, dataDir }, file) {
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`)
  const source = databaseUrl ? null : existingFileIn(dataDir)
  await mkdir(dirname(file), { recursive: true, mode: 0o700 })
  await writeWhole(file, async dir => {
    if (databaseUrl) await copyBetween({ databaseUrl }, { dataDir: dir })
    else withSqlite(source, sqlite => sqlite.prepare('vacuum into ?').run(sqliteFileIn(dir)))
  })
}

/** Fills an empty installation from a backup. It never overwrites one. */
export async function restore ({ databaseUrl, dataDir }, file) {
  checkBackup(file)
  if (databaseUrl) {
    // Opening a database changes its journal mode, and the backup must stay as it is.
    return withScratchDir(tmpdir(), async dir => {
      await copyFile(file, sqliteFileIn(dir))
      await copyBetween({ dataDir: dir }, { databaseUrl })
    })
  }
  const target = sqliteFileIn(dataDir)
  const inTheWay = [target, `${target}-wal`].find(existsSync)
  if (inTheWay) throw new Error(`${inTheWay} exists already. Stop the server and move its data folder aside first.`)
  await mkdir(dataDir, { recursive: true, mode: 0o700 })
  await writeWhole(target, dir => copyFile(file, sqliteFileIn(dir)))
}

// What a running server stored after the copy would be left behind.
function refuseIfInUse (file) {
  try {
    withSqlite(file, sqlite => sqlite.exec('pragma locking_mode = exclusive; begin exclusive; commit'))
  } catch (error) {
    throw error.code === 'SQLITE_BUSY' ? new Error(`A server is using ${file}. Stop it first.`) : error
  }
}

/** Copies the data folder's database into an empty PostgreSQL database, and leaves the folder in place. */
export async function moveToPostgres ({ databaseUrl, dataDir }) {
  if (!databaseUrl) throw new Error('Set DATABASE_URL to the empty PostgreSQL database.')
  refuseIfInUse(existingFileIn(dataDir))
  await copyBetween({ dataDir }, { databaseUrl })
}
