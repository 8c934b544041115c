import { UNKNOWN } from '../format.js'

/** Anchoring is told in metres whatever the units, as the radius is entered. */
export const metresFigure = metres => metres == null ? UNKNOWN : String(Math.round(metres))

export const describeDistance = ({ distanceM, radiusM }) => `${metresFigure(distanceM)} m from the anchor, radius ${radiusM} m`

/** Each kind of alarm: its sound in lib/sounds.js, its title, and what to say of a watch that raises it. */
export const ALARMS = {
  drag: { sound: 'anchor', title: 'Anchor alarm', explain: ({ radiusM }) => `The boat left its ${radiusM} m circle.` },
  gpsLost: { sound: 'gpsLost', title: 'GPS lost', explain: () => 'No usable position for a minute. A drag would go unnoticed.' },
  noContact: {
    sound: 'noContact',
    title: 'Anchor watch out of contact',
    explain: ({ deviceName }) => `Nothing from ${deviceName} for 3 minutes. Its alarm would not sound here.`
  }
}
