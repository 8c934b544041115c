import { PRESENCE } from '../../lib/presence.js'

/** The tone and icon of each state of lib/presence.js. Lost contact is normal at sea, so it is never red. */
export const PRESENCE_LOOKS = {
  [PRESENCE.notStarted]: { tone: 'neutral', icon: 'clock-outline' },
  [PRESENCE.waiting]: { tone: 'info', icon: 'crosshairs-question' },
  [PRESENCE.live]: { tone: 'ok', icon: 'access-point' },
  [PRESENCE.stationary]: { tone: 'info', icon: 'anchor' },
  [PRESENCE.hidden]: { tone: 'info', icon: 'eye-off-outline' },
  [PRESENCE.noFix]: { tone: 'caution', icon: 'crosshairs-off' },
  [PRESENCE.noContact]: { tone: 'caution', icon: 'access-point-off' },
  [PRESENCE.stopped]: { tone: 'neutral', icon: 'flag-checkered' },
  [PRESENCE.ended]: { tone: 'neutral', icon: 'flag-checkered' }
}
