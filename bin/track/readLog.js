import { createReadStream } from 'node:fs'

import { createGpxReader } from '../../lib/gpx/read.js'
import { createNmeaReader } from '../../lib/nmea/reader.js'

/** The dated fixes of an NMEA log or a GPX file, in the file's order. */
export async function readLog (file) {
  const fixes = []
  let undated = 0
  let reader

  for await (const text of createReadStream(file, 'utf8')) {
    reader ??= text.trimStart().startsWith('<')
      ? createGpxReader(point => point.t === null ? undated++ : fixes.push(point))
      : createNmeaReader(reading => reading.kind === 'fix' && fixes.push(reading), { now: Date.now })
    reader.write(text)
  }
  reader?.end()

  if (fixes.length > 0) return fixes
  throw new Error(undated > 0 ? `The track points in ${file} have no times.` : `${file} holds no position. It must be NMEA 0183 or a GPX track.`)
}
