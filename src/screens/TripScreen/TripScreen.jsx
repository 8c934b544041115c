import { useSelector } from 'react-redux'

import { useQuery } from '../../hooks/index.js'
import { useGoBack } from '../../navigation/useGoBack.js'
import { selectActiveBoat, selectBoats } from '../../store/apis/boats.js'
import { getTrip, selectBoatTrips } from '../../store/apis/trips.js'
import { formatTripDate } from '../../tools/tripFacts.js'
import { EmptyState, QueryState, Screen } from '../../ui/index.js'
import { TripDetail } from './components/TripDetail.jsx'

export default function TripScreen ({ route: { params: { tripId } } }) {
  const goBack = useGoBack()
  // The list has the trips that the server lacks, and those that were saved for offline use.
  const listed = useSelector(state => selectBoatTrips(state, selectActiveBoat(state)?.id).find(({ id }) => id === tripId))
  const query = useQuery(getTrip, tripId, { skip: !!listed?.isOnDevice })
  const trip = query.data ?? listed
  const boat = useSelector(selectBoats)?.find(({ id }) => id === trip?.boatId)
  const isGone = [400, 404, 410].includes(query.error?.status)

  return (
    <Screen title={trip && !isGone ? formatTripDate(trip) : 'Trip'} subtitle={boat?.name} isFilled>
      {isGone
        ? (
          <EmptyState
            icon='notebook-remove-outline'
            title='Trip not found'
            message='It was deleted, or its boat is not shared with you.'
            action={{ label: 'Show my trips', onPress: goBack }}
          />
          )
        : <QueryState query={query} data={trip}>{() => <TripDetail trip={trip} boat={boat} onDeleted={goBack} />}</QueryState>}
    </Screen>
  )
}
