import { View } from 'react-native'

import { useStyles } from '../styles/index.js'

const BARS = Array.from({ length: 60 }, (_, index) => index)

/** The chequered minute scale from the border of a paper chart. */
export function Neatline () {
  const styles = useStyles(stylesFor)
  return <View aria-hidden style={styles.line}>{BARS.map(index => <View key={index} style={styles.bar} />)}</View>
}

const stylesFor = ({ colors }) => ({
  line: { flexDirection: 'row', gap: 32, height: 5, paddingVertical: 1, overflow: 'hidden', backgroundColor: colors.bezel },
  bar: { width: 32, backgroundColor: colors.neatline }
})
