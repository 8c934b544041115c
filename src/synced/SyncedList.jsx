import { useFocusEffect } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useCallback, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { selectSync, syncWanted } from '../store/synced/index.js'
import { useStyles } from '../styles/index.js'
import { Divider, QueryState } from '../ui/index.js'
import { RefusedWrites } from './RefusedWrites.jsx'

const NO_ANCHORING = { disabled: true }

/** Fills a Screen with `items`, each drawn by `renderRow(item)`, and the state of their sync. `empty` is an EmptyState's props. */
export function SyncedList ({ items, empty, renderRow }) {
  const dispatch = useDispatch()
  const styles = useStyles(stylesFor)
  const { bottom } = useSafeAreaInsets()
  const { isSyncing, error, syncedAt } = useSelector(selectSync)
  const [isPulled, setIsPulled] = useState(false)
  if (isPulled && !isSyncing) setIsPulled(false)

  const refetch = useCallback(() => { dispatch(syncWanted()) }, [dispatch])
  useFocusEffect(refetch)

  function pull () {
    refetch()
    setIsPulled(true)
  }

  const query = { data: syncedAt ? items : undefined, error, isFetching: isSyncing, fetchedAt: syncedAt, refetch }

  return (
    <View style={styles.column}>
      <RefusedWrites />
      <QueryState query={query} data={error || items.length > 0 ? items : query.data} empty={empty}>
        {() => (
          <FlashList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => renderRow(item)}
            ItemSeparatorComponent={Divider}
            maintainVisibleContentPosition={NO_ANCHORING}
            contentContainerStyle={{ paddingBottom: bottom }}
            refreshing={isPulled}
            onRefresh={pull}
          />
        )}
      </QueryState>
    </View>
  )
}

const stylesFor = ({ columnWidth }) => ({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: columnWidth }
})
