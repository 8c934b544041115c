import { formatCount } from '../../../lib/format.js'
import { Refusal } from '../../imports/refusal.js'
import { writeChart } from '../store/write.js'
import { addGeometry } from './geometry.js'
import { lightOf, USUAL_LOOKS } from './marks.js'
import { readOsmNodes } from './osmPbf.js'

const OTHER_TYPES = ['mooring', 'pile', 'rock', 'wreck', 'obstruction']
// A light has one set of tags, or a numbered one for each sector.
const SECTOR_KEY = /^seamark:(light(?::\d+)?):(?:colour|character)$/

const listOf = text => text?.split(';').map(word => word.trim())

function typeOf (seamarkType, light) {
  if (/^(buoy_|light_(float|vessel))/.test(seamarkType)) return 'buoy'
  if (seamarkType.startsWith('beacon_')) return 'beacon'
  if (OTHER_TYPES.includes(seamarkType)) return seamarkType
  if (light || seamarkType.startsWith('light_')) return 'light'
}

function markOf (tags) {
  const tag = (...path) => tags[['seamark', ...path].join(':')]?.slice(0, 120)
  const kind = tag('type')
  const sectors = new Set(Object.keys(tags).flatMap(key => SECTOR_KEY.exec(key)?.[1] ?? []))
  const light = lightOf([...sectors].sort().map(prefix => ({
    rhythm: tag(prefix, 'character'),
    group: tag(prefix, 'group'),
    colours: listOf(tag(prefix, 'colour')) ?? [],
    periodS: Number(tag(prefix, 'period'))
  })))
  const type = typeOf(kind, light)
  // Bollards and the like stand ashore.
  if (!type || (type === 'mooring' && tag(kind, 'category') !== 'buoy')) return null
  const usual = USUAL_LOOKS[kind.endsWith('_cardinal') ? tag(kind, 'category') : kind.replace(/^[a-z]+_/, '')]
  return {
    type,
    name: tag('name') ?? tags.name?.slice(0, 120),
    shape: tag(kind, 'shape'),
    colours: listOf(tag(kind, 'colour')) ?? usual?.colours,
    isStriped: tag(kind, 'colour_pattern') === 'vertical' || usual?.isStriped,
    topmark: usual?.topmark ?? tag('topmark', 'shape'),
    light: light ?? (type === 'light' ? {} : undefined)
  }
}

export const seamarks = {
  title: 'OpenStreetMap PBF',
  maxBytes: 4 * 2 ** 30,
  recognises: ({ head }) => head.startsWith('OSMHeader', 6),
  run: (file, { dataDir, progress }) => writeChart(dataDir, file.name, writer => {
    let found = 0
    readOsmNodes(file, progress, ({ lon, lat, tags }) => {
      if (!tags['seamark:type']) return
      found++
      const mark = markOf(tags)
      if (mark) addGeometry(writer, 'mark', { type: 'Point', coordinates: [lon, lat] }, mark)
    })
    if (!writer.counts.mark) throw new Refusal('It has no buoys, beacons or lights: no such node is tagged seamark:type.')
    const summary = `${formatCount(found, 'seamark')}, with ${formatCount(writer.counts.mark, 'mark')} to draw`
    return { kind: 'marks', minZoom: 0, credit: 'OpenStreetMap contributors', summary }
  })
}
