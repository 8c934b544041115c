import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { toLogbook } from '../logbook.js'
import { MonthHeading } from './MonthHeading.jsx'
import { TripRow } from './TripRow.jsx'

const keyOf = ({ key }) => key
const typeOf = ({ trip }) => trip ? 'trip' : 'month'

// A new trip is added at the top, where it should come into view.
const NO_ANCHORING = { disabled: true }

export function TripList ({ trips, selectedId, onOpen, onRefresh }) {
  const { bottom } = useSafeAreaInsets()
  const entries = useMemo(() => toLogbook(trips), [trips])
  const [isPulled, setIsPulled] = useState(false)

  async function refresh () {
    setIsPulled(true)
    await onRefresh()
    setIsPulled(false)
  }

  const renderEntry = ({ item: { trip, month, count, distanceNm } }) => trip
    ? <TripRow trip={trip} isSelected={trip.id === selectedId} onOpen={onOpen} />
    : <MonthHeading month={month} count={count} distanceNm={distanceNm} />

  return (
    <FlashList
      aria-label='Trips'
      data={entries}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderEntry}
      maintainVisibleContentPosition={NO_ANCHORING}
      contentContainerStyle={{ paddingBottom: bottom }}
      refreshing={isPulled}
      onRefresh={refresh}
    />
  )
}
