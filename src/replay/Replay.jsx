import { useEffect } from 'react'
import { AppState, ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles, useTheme } from '../styles/index.js'
import { Readings } from './Readings.jsx'
import { ReplayChart } from './ReplayChart.jsx'
import { Transport } from './Transport.jsx'

/** Lower than this, a panel under the chart would leave it no room. */
const LOW_SCREEN_DP = 500

/**
 * A `player` (lib/replay/player.js) on the chart, with its controls. `boats` are `{ id, name, line, onView? }`, in the
 * order of its readers. The camera and the instruments go with the boat at `mainIndex`.
 */
export function Replay ({ player, boats, mainIndex = 0, serverUrl }) {
  const { isWide } = useTheme()
  const styles = useStyles(stylesFor)
  const { bottom } = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const isSideways = width > height && height < LOW_SCREEN_DP
  const isInOneRow = isWide && !isSideways

  useEffect(() => {
    const watch = AppState.addEventListener('change', state => state === 'background' && player.pause())
    return () => watch.remove()
  }, [player])

  return (
    <View style={[styles.replay, isSideways && styles.sideways]}>
      <ReplayChart player={player} boats={boats} mainIndex={mainIndex} serverUrl={serverUrl} />
      <ScrollView style={isSideways ? styles.side : styles.foot} contentContainerStyle={{ paddingBottom: bottom }}>
        <View style={styles.panel}>
          <Readings player={player} index={mainIndex} line={boats[mainIndex].line} isInOneRow={isInOneRow} />
          <Transport player={player} isInOneRow={isInOneRow} />
        </View>
      </ScrollView>
    </View>
  )
}

const stylesFor = ({ colors, space }) => ({
  replay: { flex: 1 },
  sideways: { flexDirection: 'row' },
  foot: { flexGrow: 0, maxHeight: '60%', borderTopWidth: 1, borderColor: colors.outlineVariant },
  side: { flexGrow: 0, width: 340, borderLeftWidth: 1, borderColor: colors.outlineVariant },
  panel: { paddingHorizontal: space(2), paddingVertical: space(1.5) }
})
