import { ScrollView } from 'react-native'

import { useStyles } from '../styles/index.js'
import { EmptyState, Text } from '../ui/index.js'
import { restart } from './restart'

export function CrashNotice ({ error, resetErrorBoundary }) {
  const styles = useStyles(stylesFor)

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon='lifebuoy'
        title='This screen failed'
        message='Recording does not depend on it, and your points are safe.'
        action={{ label: 'Try again', onPress: () => restart(resetErrorBoundary) }}
      />
      <Text selectable variant='bodySmall' style={styles.cause}>{String(error?.message ?? error)}</Text>
    </ScrollView>
  )
}

const stylesFor = ({ colors, faces, space }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingVertical: space(6) },
  cause: { paddingHorizontal: space(3), textAlign: 'center', fontFamily: faces.mono, color: colors.onSurfaceVariant }
})
