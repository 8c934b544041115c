import { dataOption, serverConfig } from '../options.js'

export function backup (program) {
  program.command('backup')
    .description('write the whole database to one file, also while the server runs')
    .argument('<file>', 'the backup to create')
    .addOption(dataOption())
    .action(async (file, options) => {
      const { backUp } = await import('../../server/db/backup.js')
      await backUp(await serverConfig(options), file)
      console.log(`Backed up to ${file}`)
    })
}
