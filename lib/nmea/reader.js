import { createAisReader } from '../ais/reader.js'
import { createFixReader } from './fixes.js'
import { readDbt, readDpt, readMwv, readVhw } from './instruments.js'
import { createLineSplitter } from './lines.js'
import { Sentence, typeCode } from './sentence.js'

const BACKSLASH = 92

/**
 * Reads an NMEA 0183 stream, given as text cut anywhere, and calls `onReading` with each fix, wind, depth, water
 * or AIS reading. No input makes it throw: what cannot be used is dropped and counted in `counts`.
 * docs/formats.md describes both. `now` is the wall clock, which dates GLL. `ownMmsi()` is the one that VDO last gave.
 */
export function createNmeaReader (onReading, { now = Date.now } = {}) {
  const counts = {
    lines: 0, read: 0, unused: 0, void: 0, malformed: 0, badChecksum: 0, noChecksum: 0, notNmea: 0, incompleteAis: 0
  }
  const sentence = new Sentence()
  const fixes = createFixReader(onReading, now)
  const ais = createAisReader(onReading, () => counts.incompleteAis++)

  const instrument = read => () => {
    const reading = read(sentence)
    if (reading === null) return 'void'
    onReading(reading)
    return 'read'
  }

  const readers = new Map([
    [typeCode('RMC'), fixes.readRmc],
    [typeCode('GLL'), fixes.readGll],
    [typeCode('MWV'), instrument(readMwv)],
    [typeCode('DPT'), instrument(readDpt)],
    [typeCode('DBT'), instrument(readDbt)],
    [typeCode('VHW'), instrument(readVhw)],
    [typeCode('VDM'), ais.readVdm],
    [typeCode('VDO'), ais.readVdo]
  ])

  function readSentence (tagBlock) {
    if (!sentence.isIntact) return sentence.hasChecksum ? 'badChecksum' : 'noChecksum'
    const read = readers.get(sentence.type())
    return read ? read(sentence, tagBlock) : 'unused'
  }

  function readLine (text, start, end) {
    counts.lines++
    const tagBlock = text.charCodeAt(start) === BACKSLASH ? text.slice(start, end).split('\\', 2)[1] : ''
    let next = sentence.scan(text, start, end)
    if (next < 0) counts.notNmea++
    // A lost line break leaves two sentences on one line.
    for (; next >= 0; next = sentence.scan(text, next, end)) counts[readSentence(tagBlock)]++
  }

  const lines = createLineSplitter(readLine, () => {
    counts.lines++
    counts.notNmea++
  })

  function end () {
    lines.end()
    fixes.release()
    ais.end()
  }

  return { write: lines.write, end, counts, ownMmsi: ais.ownMmsi }
}
