import { View } from 'react-native'

import { useStyles } from '../../styles/index.js'
import { EmptyState } from '../../ui/index.js'

/** Stands in for a map that can't be drawn here. */
export function NoChart ({ reason, inset }) {
  const styles = useStyles(stylesFor)

  return (
    <View style={[styles.ground, { paddingTop: inset.top, paddingBottom: inset.bottom }]}>
      <EmptyState icon='map-marker-off-outline' title='No chart' message={`${reason} Recording and sharing work without it.`} />
    </View>
  )
}

const stylesFor = ({ colors }) => ({
  ground: { flex: 1, backgroundColor: colors.surfaceVariant }
})
