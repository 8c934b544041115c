import { describeBounds } from '../../lib/chart/sources.js'
import { dataOption, serverConfig } from '../options.js'

function describe ({ name, size, about, fault }) {
  const stored = `${name}, ${(size / 2 ** 20).toFixed(1)} MB`
  return (about ? [`${stored}, imported ${about.importedAt.slice(0, 10)}`, about.summary, describeBounds(about.bounds)] : [stored, fault]).join('\n  ')
}

async function run ({ remove, ...options }) {
  const { dataDir } = await serverConfig(options)
  const { listCharts, removeChart } = await import('../../server/chart/store/folder.js')
  if (!remove) return console.log((await listCharts(dataDir)).map(describe).join('\n') || `Nothing is imported in ${dataDir}.`)
  for (const name of remove) {
    await removeChart(dataDir, name)
    console.log(`Removed ${name}`)
  }
}

export function imports (program) {
  program.command('imports')
    .description('list the imported chart data')
    .option('--remove <name...>', 'remove these imports instead')
    .addOption(dataOption())
    .action(run)
}
