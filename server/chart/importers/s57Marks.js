import { lightOf, USUAL_LOOKS } from './marks.js'

const fromOne = (...names) => Object.fromEntries(names.map((name, i) => [i + 1, name]))

// By S-57's codes.
const COLOURS = fromOne('white', 'black', 'red', 'green', 'blue', 'yellow', 'grey', 'brown', 'amber', 'violet', 'orange')
const BUOY_SHAPES = fromOne('conical', 'can', 'spherical', 'pillar', 'spar', 'barrel', 'super-buoy')
const BEACON_SHAPES = fromOne('stake', 'withy', 'tower', 'lattice', 'pile', 'cairn')
const CARDINALS = fromOne('north', 'east', 'south', 'west')
const RHYTHMS = {
  ...fromOne('F', 'Fl', 'LFl', 'Q', 'VQ', 'UQ', 'Iso', 'Oc', 'IQ', 'IVQ', 'IUQ', 'Mo', 'FFl', 'Fl+LFl', 'OcFl', 'FLFl', 'Al.Oc', 'Al.LFl', 'Al.Fl'),
  25: 'Q+LFl',
  26: 'VQ+LFl',
  27: 'UQ+LFl',
  28: 'Al'
}
const TOPMARKS = {
  ...fromOne('cone, point up', 'cone, point down', 'sphere', '2 spheres', 'cylinder', 'board', 'x-shape'),
  12: 'rhombus',
  19: 'square',
  24: 'triangle, point up',
  25: 'triangle, point down'
}
const VERTICAL_STRIPES = '2'
const USUAL_KINDS = { ISD: 'isolated_danger', SAW: 'safe_water' }
const OTHER_TYPES = { MORFAC: 'pile', PILPNT: 'pile', LNDARE: 'rock', UWTROC: 'rock', WRECKS: 'wreck', OBSTRN: 'obstruction' }
const MOORING_BUOY = 7

const AIDS = [...['LAT', 'CAR', 'ISD', 'SAW', 'SPP'].flatMap(kind => [`BOY${kind}`, `BCN${kind}`]), 'BOYINB', 'LITFLT', 'LITVES']

const coloursOf = ({ COLOUR }) => COLOUR?.length > 0 ? COLOUR.map(code => COLOURS[code] ?? 'grey') : undefined

function aidOf (objectClass, attributes) {
  const usual = USUAL_LOOKS[CARDINALS[attributes.CATCAM] ?? USUAL_KINDS[objectClass.slice(3)]]
  return {
    type: objectClass.startsWith('BCN') ? 'beacon' : 'buoy',
    name: attributes.OBJNAM,
    shape: BUOY_SHAPES[attributes.BOYSHP] ?? BEACON_SHAPES[attributes.BCNSHP],
    colours: coloursOf(attributes) ?? usual?.colours,
    isStriped: attributes.COLPAT?.includes(VERTICAL_STRIPES) || usual?.isStriped,
    topmark: usual?.topmark
  }
}

const sectorOf = attributes => ({
  rhythm: RHYTHMS[attributes.LITCHR],
  group: /\((.+?)\)/.exec(attributes.SIGGRP ?? '')?.[1],
  colours: coloursOf(attributes) ?? [],
  periodS: attributes.SIGPER
})

/** A cell's `{ geometry, mark }`. S-57 has a buoy, its topmark and each sector of its light as objects in one place. */
export async function readMarks (features) {
  const places = new Map()
  async function eachPoint (objectClasses, visit) {
    for (const objectClass of objectClasses) {
      for (const { geometry, properties } of await features(objectClass)) {
        if (geometry?.type !== 'Point') continue
        const key = geometry.coordinates.join()
        if (!places.has(key)) places.set(key, { geometry, mark: {}, sectors: [] })
        visit(places.get(key), properties, objectClass)
      }
    }
  }

  await eachPoint(Object.keys(OTHER_TYPES), (place, { CATMOR, VALSOU }, objectClass) => {
    place.mark = { type: CATMOR === MOORING_BUOY ? 'mooring' : OTHER_TYPES[objectClass], depthM: VALSOU }
  })
  await eachPoint(AIDS, (place, attributes, objectClass) => { place.mark = aidOf(objectClass, attributes) })
  await eachPoint(['TOPMAR', 'DAYMAR'], ({ mark }, attributes) => {
    mark.type ??= 'beacon'
    mark.topmark ??= TOPMARKS[attributes.TOPSHP]
    mark.colours ??= coloursOf(attributes)
  })
  await eachPoint(['LIGHTS'], ({ mark, sectors }, attributes) => {
    if (!['buoy', 'beacon'].includes(mark.type)) Object.assign(mark, { type: 'light', name: attributes.OBJNAM })
    sectors.push(sectorOf(attributes))
  })
  return [...places.values()].map(({ geometry, mark, sectors }) => ({ geometry, mark: { ...mark, light: lightOf(sectors) } }))
}
