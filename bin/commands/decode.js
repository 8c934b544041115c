import { open } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'

import { formatNumber } from '../../lib/format.js'
import { createNmeaReader } from '../../lib/nmea/reader.js'
import { toIso } from '../../lib/time.js'

const LABELS = {
  read: 'read',
  unused: 'not needed',
  void: 'without valid data',
  malformed: 'malformed',
  badChecksum: 'with a wrong checksum',
  noChecksum: 'without a checksum',
  notNmea: 'not NMEA',
  incompleteAis: 'AIS messages with a part missing'
}

const CAUSES = { ENOENT: 'there is no such file', EISDIR: 'it is a folder', EACCES: 'permission is denied' }

function summarise (counts) {
  const parts = Object.entries(LABELS).filter(([name]) => name === 'read' || counts[name] > 0)
  const figures = parts.map(([name, label]) => `${formatNumber(counts[name])} ${label}`)
  return `${formatNumber(counts.lines)} ${counts.lines === 1 ? 'line' : 'lines'}: ${figures.join(', ')}`
}

async function run (file) {
  let output = ''
  const reader = createNmeaReader(reading => {
    output += `${JSON.stringify(reading.kind === 'fix' ? { ...reading, t: toIso(reading.t) } : reading)}\n`
  })

  async function * toJsonLines (chunks) {
    for await (const chunk of chunks) {
      reader.write(chunk)
      yield output
      output = ''
    }
    reader.end()
    yield output
  }

  try {
    const input = file === '-' ? process.stdin : (await open(file)).createReadStream()
    await pipeline(input.setEncoding('latin1'), toJsonLines, process.stdout, { end: false })
  } catch (error) {
    // The output went to a program that has seen enough, such as head.
    if (error.code === 'EPIPE') return
    throw error.code in CAUSES ? new Error(`Cannot read ${file}: ${CAUSES[error.code]}.`) : error
  }

  const { counts } = reader
  console.error(summarise(counts))
  if (counts.read + counts.unused + counts.void + counts.malformed === 0) {
    throw new Error('Found no NMEA 0183 sentence with a valid checksum. It must be plain text, as the gateway sends it.')
  }
}

export function decode (program) {
  program.command('decode')
    .description('print the readings in an NMEA 0183 log as JSON lines')
    .argument('<file>', 'the log, or - for standard input')
    .action(run)
}
