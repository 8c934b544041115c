import { letterOf } from '../symbols/shapes.js'

const FIRST_ZOOMS = { light: 9, buoy: 10, beacon: 10, rock: 11, wreck: 11, obstruction: 11, mooring: 13, pile: 14 }
const BUOY_BODIES = { can: 'can', conical: 'cone', spherical: 'sphere', spar: 'spar', barrel: 'barrel', 'super-buoy': 'barrel' }
const TOPMARKS = {
  '2 cones up': 'north',
  '2 cones down': 'south',
  '2 cones base together': 'east',
  '2 cones point together': 'west',
  '2 spheres': 'spheres',
  sphere: 'sphere',
  'cone, point up': 'cone',
  'triangle, point up': 'cone',
  'cone, point down': 'funnel',
  'triangle, point down': 'funnel',
  cylinder: 'can',
  square: 'can',
  board: 'can',
  rhombus: 'diamond',
  'x-shape': 'cross'
}

const pick = (table, key) => Object.hasOwn(table, key) ? table[key] : undefined

function bodyOf ({ type, shape }) {
  if (type === 'beacon') return shape === 'tower' ? 'tower' : 'stake'
  if (type === 'mooring') return 'barrel'
  if (type === 'buoy') return pick(BUOY_BODIES, shape) ?? 'pillar'
}

// "Harbor Channel Lighted Buoy 9" is "9" on a chart.
const shortName = name => /\b(?:buoy|light|daybeacon|beacon) ([\dA-Z]{1,4})$/i.exec(name)?.[1].replace(/.+/, '"$&"') ?? name

export const showsAt = (zoom, { type, light }) => zoom >= FIRST_ZOOMS[light ? 'light' : type]

/** A stored mark as the style draws it: the letters of its parts in the symbol font, their colours, and its label. */
export function markTags (mark) {
  const { type, colours = [], isStriped, light, name, depthM } = mark
  const body = bodyOf(mark)
  const topmark = body && pick(TOPMARKS, mark.topmark)
  const band = colours[1] && colours[1] !== colours[0] && (isStriped ? 'stripe' : colours.length > 2 ? 'middle' : 'foot')
  const stance = type === 'beacon' ? 'upright' : 'leaning'
  return {
    type,
    base: letterOf(body ? 'waterline' : type),
    body: body && letterOf(body),
    band: body && band && letterOf(`${body} ${band}`),
    topmark: topmark && letterOf(`${stance} ${topmark}`),
    flare: light && letterOf('flare'),
    colour: colours[0],
    bandColour: colours[1],
    lightColour: light?.colour,
    label: [name && shortName(name), light?.character, depthM != null && `${depthM} m`].filter(Boolean).join('\n')
  }
}
