import { formatExpiry } from '../../../sharing/index.js'
import { useStyles } from '../../../styles/index.js'
import { Text } from '../../../ui/index.js'

/** The small print: what the link leaves out, and when it ends. */
export function LinkFacts ({ status: { trip, isHiding, expiresAt } }) {
  const styles = useStyles(stylesFor)
  const hiding = trip?.state === 'recording'
    ? 'The skipper hides the start and the newest part of the track, so the boat is further on than shown.'
    : 'The skipper hides the track near its start and end.'
  const facts = [isHiding && hiding, expiresAt && `This link works until ${formatExpiry(expiresAt)}.`]

  return <Text variant='bodySmall' style={styles.facts}>{facts.filter(Boolean).join(' ')}</Text>
}

const stylesFor = ({ colors, space }) => ({
  facts: { paddingHorizontal: space(2), paddingVertical: space(1), color: colors.onSurfaceVariant }
})
