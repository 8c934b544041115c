import { createReadStream } from 'node:fs'

import { createGpxReader } from '../../lib/gpx/read.js'
import { createLineSplitter } from '../../lib/nmea/lines.js'
import { createNmeaReader } from '../../lib/nmea/reader.js'

// Positions are replayed apart from the rest, because their times are the clock and may be shifted.
const POSITION = /\$\w\w(RMC|GLL),/

function createNmeaLogReader (onFix) {
  let sentences = ''
  const reader = createNmeaReader(reading => {
    if (reading.kind !== 'fix') return
    onFix({ ...reading, sentences })
    sentences = ''
  })
  const lines = createLineSplitter((text, start, end) => {
    const line = `${text.slice(start, end)}\n`
    if (!POSITION.test(line)) sentences += line
    reader.write(line)
  }, () => {})

  function end () {
    lines.end()
    reader.end()
  }

  return { write: lines.write, end }
}

/** The dated fixes of an NMEA log or a GPX file, in the file's order. A log's have the `sentences` before them. */
export async function readLog (file) {
  const fixes = []
  let undated = 0
  let reader

  for await (const text of createReadStream(file, 'utf8')) {
    reader ??= text.trimStart().startsWith('<')
      ? createGpxReader(point => point.t === null ? undated++ : fixes.push(point))
      : createNmeaLogReader(fix => fixes.push(fix))
    reader.write(text)
  }
  reader?.end()

  if (fixes.length > 0) return fixes
  throw new Error(undated > 0 ? `The track points in ${file} have no times.` : `${file} holds no position. It must be NMEA 0183 or a GPX track.`)
}
