import { formatDuration } from '../../../../lib/format.js'
import { presenceOf } from '../../../../lib/presence.js'
import { Banner, PresenceCard } from '../../../ui/index.js'

/**
 * Without a connection this page can't know whether the boat is silent, so it does not say so: it blames itself.
 * That a trip has ended stays true.
 */
export function LinkPresence ({ status, connection, nowMs }) {
  if (connection === 'live') return <PresenceCard status={status} nowMs={nowMs} />

  const { fixAgeMs } = presenceOf(status, nowMs)
  const isClosed = status.trip?.state === 'closed'
  const last = fixAgeMs === null || isClosed ? '' : ` The position shown is ${formatDuration(fixAgeMs)} old.`
  const words = connection === 'unreachable'
    ? { icon: 'cloud-off-outline', title: 'This page is offline', message: `The trouble is your connection or the server, not the boat.${last}` }
    : { icon: 'autorenew', title: 'Catching up…', message: `Fetching the latest news.${last}` }

  return (
    <>
      <Banner tone='neutral' {...words} />
      {isClosed && <PresenceCard status={status} nowMs={nowMs} />}
    </>
  )
}
