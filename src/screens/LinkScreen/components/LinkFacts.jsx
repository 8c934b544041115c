import { formatDayAndTime } from '../../../sharing/index.js'
import { useStyles } from '../../../styles/index.js'
import { Text } from '../../../ui/index.js'

/** The small print: what the link leaves out, and when it ends. */
export function LinkFacts ({ status: { trip, isHiding, expiresAt } }) {
  const styles = useStyles(stylesFor)
  const hiding = trip?.state === 'recording'
    ? 'The track’s start and its newest part are hidden, so the boat is not exactly where shown.'
    : 'The skipper hides the track near its start and end.'
  const facts = [isHiding && hiding, expiresAt && `This link works until ${formatDayAndTime(expiresAt)}.`]

  return <Text variant='bodySmall' style={styles.facts}>{facts.filter(Boolean).join(' ')}</Text>
}

const stylesFor = ({ colors, space }) => ({
  facts: { paddingHorizontal: space(2), paddingVertical: space(1), color: colors.onSurfaceVariant }
})
