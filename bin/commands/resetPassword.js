import { Option } from 'commander'

import { dataOption, serverConfig } from '../options.js'

export function resetPassword (program) {
  program.command('reset-password')
    .description('print a link with which an account can choose a new password')
    .argument('<email>', 'the account\'s e-mail address')
    .addOption(dataOption())
    .addOption(new Option('--public-url <url>', 'the address that the link points to').env('BTR_PUBLIC_URL'))
    .action(async (email, options) => {
      const { makeResetUrl } = await import('../../server/passwords/operatorReset.js')
      console.log(await makeResetUrl(await serverConfig(options), email))
      console.error('The link works once, for 24 hours. Whoever has it can take over the account.')
    })
}
