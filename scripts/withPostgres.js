// Usage: node scripts/withPostgres.js SCRIPT [ARGUMENTS]
// Runs a Node script with TEST_DATABASE_URL set to a throw-away PostgreSQL, unless it is set already.
import { spawn } from 'node:child_process'
import { once } from 'node:events'

import { HAS_POSTGRES, NO_POSTGRES, startPostgres } from '../test/support/postgres.js'

if (!HAS_POSTGRES && !process.env.TEST_DATABASE_URL) {
  console.log(NO_POSTGRES)
  process.exit(process.env.CI ? 1 : 0)
}

// Exiting is what stops PostgreSQL.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1))

process.env.TEST_DATABASE_URL ||= (await startPostgres()).url
const [code] = await once(spawn(process.execPath, process.argv.slice(2), { stdio: 'inherit' }), 'exit')
process.exitCode = code ?? 1
