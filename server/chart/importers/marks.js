// A stored mark has some of these properties, in the words of OpenStreetMap's seamarks:
//
//   type      buoy, beacon, light, mooring, pile, rock, wreck or obstruction
//   shape     of a buoy or beacon: can, conical, spherical, pillar, spar, barrel, super-buoy, tower...
//   colours   from the top, such as ['black', 'yellow'], or from the left where it `isStriped`
//   topmark   such as '2 cones up'
//   light     { colour, character }, such as 'green' and 'Fl G 4s'
//   depthM    over a rock, wreck or obstruction
//   name

const LETTERS = { white: 'W', red: 'R', green: 'G', blue: 'Bu', yellow: 'Y', amber: 'Am', violet: 'Vi', orange: 'Or' }

/** What a mark of this kind carries by the rules of buoyage, for data that does not say. */
export const USUAL_LOOKS = {
  north: { colours: ['black', 'yellow'], topmark: '2 cones up' },
  east: { colours: ['black', 'yellow', 'black'], topmark: '2 cones base together' },
  south: { colours: ['yellow', 'black'], topmark: '2 cones down' },
  west: { colours: ['yellow', 'black', 'yellow'], topmark: '2 cones point together' },
  isolated_danger: { colours: ['black', 'red', 'black'], topmark: '2 spheres' },
  safe_water: { colours: ['red', 'white'], isStriped: true }
}

/** The `light` of a mark, from its sectors: `{ rhythm, group, colours, periodS }`. */
export function lightOf (sectors) {
  if (sectors.length === 0) return undefined
  const [{ rhythm = '', group, periodS }] = sectors
  const colours = Object.keys(LETTERS).filter(colour => sectors.some(sector => sector.colours.includes(colour)))
  const letters = colours.map(colour => LETTERS[colour]).join('')
  // In Q(6)+LFl, the group belongs to the first rhythm.
  const grouped = group && group !== '1' ? rhythm.replace(/\+|$/, end => `(${group})${end}`) : rhythm
  return {
    colour: colours.length === 1 ? colours[0] : undefined,
    character: [grouped, letters !== 'W' && letters, periodS && `${periodS}s`].filter(Boolean).join(' ')
  }
}
