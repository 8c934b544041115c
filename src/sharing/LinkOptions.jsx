import { DAY_MS } from '../../lib/time.js'
import { Banner, ChoiceRow, SwitchRow } from '../ui/index.js'
import { formatRadius } from './words.js'

const WEEK_MS = 7 * DAY_MS

export const FIRST_OPTIONS = { lifeMs: WEEK_MS, followNextTrips: false, hideRadiusM: null }

const LIMITED_LIVES = [
  { value: DAY_MS, label: 'After 24 hours' },
  ...[3, 7, 30, 90].map(days => ({ value: days * DAY_MS, label: `After ${days} days` }))
]
const LIVES = [...LIMITED_LIVES, { value: null, label: 'Only when I revoke it' }]

const RADII = [
  { value: null, label: 'Off: show the whole track' },
  ...[200, 500, 1000, 2000].map(value => ({ value, label: `Within ${formatRadius(value)}` }))
]

const NEWEST_POINT = 'On an open trip the end is the newest point, so viewers see the boat some way behind where it is.'

/** What a new link shows, and for how long. Without a `trip` it can only follow the next ones. */
export function LinkOptions ({ trip, options, onChange }) {
  const { lifeMs, followNextTrips, hideRadiusM } = options
  const set = changes => onChange({ ...options, ...changes })
  const showsOpenTrips = followNextTrips || !trip?.endAt

  return (
    <>
      <ChoiceRow
        icon='timer-sand'
        title='Link expires'
        // A link that followed the boat for good would be forgotten, and go on showing it.
        options={followNextTrips ? LIMITED_LIVES : LIVES}
        value={lifeMs}
        onChoose={lifeMs => set({ lifeMs })}
      />
      {!!trip && (
        <SwitchRow
          icon='map-marker-path'
          title='Follow the next trips'
          detail='Until the link expires, so it outlasts a night at anchor.'
          value={followNextTrips}
          onChange={followNextTrips => set({ followNextTrips, lifeMs: lifeMs ?? WEEK_MS })}
        />
      )}
      <ChoiceRow
        icon='eye-off-outline'
        title='Hide start and end'
        message={`Keeps your berth private: at least this much is hidden, in a circle set off centre. ${NEWEST_POINT}`}
        options={RADII}
        value={hideRadiusM}
        onChoose={hideRadiusM => set({ hideRadiusM })}
      />
      {!!hideRadiusM && showsOpenTrips && <Banner tone='neutral' message={NEWEST_POINT} />}
    </>
  )
}
