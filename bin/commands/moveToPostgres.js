import { dataOption, serverConfig } from '../options.js'

export function moveToPostgres (program) {
  program.command('move-to-postgres')
    .description('copy a stopped server\'s SQLite data into the empty database at DATABASE_URL')
    .addOption(dataOption())
    .action(async options => {
      const { moveToPostgres } = await import('../../server/db/backup.js')
      await moveToPostgres(await serverConfig(options))
      console.log('Copied to PostgreSQL. Start the server with DATABASE_URL set. The SQLite file is still in place.')
    })
}
