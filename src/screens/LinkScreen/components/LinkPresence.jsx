import { formatDuration } from '../../../../lib/format.js'
import { presenceOf } from '../../../../lib/presence.js'
import { Banner, PresenceCard } from '../../../ui/index.js'

const OWN_TROUBLE = {
  connecting: { icon: 'autorenew', label: 'Catching up…', detail: 'Fetching the latest news.' },
  unreachable: { icon: 'cloud-off-outline', label: 'This page is offline', detail: 'It is your connection or the server, not the boat.' }
}

/** Without a connection this page can't know whether the boat is silent, so it names its own trouble in place of that. */
export function LinkPresence ({ status, connection, nowMs }) {
  const trouble = OWN_TROUBLE[connection]

  // That a trip has ended stays true.
  if (!trouble || status.trip?.state === 'closed') {
    return (
      <>
        {connection === 'unreachable' && <Banner tone='neutral' icon={trouble.icon} title={trouble.label} />}
        <PresenceCard status={status} nowMs={nowMs} />
      </>
    )
  }

  const { fixAgeMs } = presenceOf(status, nowMs)
  const age = fixAgeMs === null ? '' : ` The position shown is ${formatDuration(fixAgeMs)} old.`
  return <PresenceCard status={status} nowMs={nowMs} instead={{ ...trouble, tone: 'neutral', detail: trouble.detail + age }} />
}
